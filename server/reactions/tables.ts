import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type {EmojiCount} from '../../models/reaction';
import type {ReactableType} from '../../models/target';
import {ownerColumn} from '../accounts/tables';

const targetColumns = () => ({
  targetType: text().$type<ReactableType>().notNull(),
  targetId: uuid().notNull(),
});

/** A target's counts, so that reading them costs the same however many react. */
export const reactionTallies = pgTable(
  'reaction_tallies',
  {
    ...targetColumns(),
    version: integer().notNull(),
    counts: jsonb().$type<EmojiCount[]>().notNull(),
  },
  table => [primaryKey({columns: [table.targetType, table.targetId]})],
);

export const reactions = pgTable(
  'reactions',
  {
    ...targetColumns(),
    diverId: ownerColumn(),
    emoji: text().notNull(),
    /** The target's author, for taking reactions back after a block. */
    authorId: uuid(),
    /** The tally's version that this reaction made. */
    version: integer().notNull(),
  },
  table => [
    primaryKey({
      name: 'reactions_pk',
      columns: [table.targetType, table.targetId, table.diverId, table.emoji],
    }),
    uniqueIndex().on(table.targetType, table.targetId, table.version),
    index().on(table.diverId, table.authorId),
  ],
);
