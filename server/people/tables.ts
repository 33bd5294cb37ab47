import {index, pgTable, primaryKey} from 'drizzle-orm/pg-core';
import {ownerColumn} from '../accounts/tables';
import {moment} from '../db/columns';

export const diverFollows = pgTable(
  'diver_follows',
  {followerId: ownerColumn(), diverId: ownerColumn()},
  table => [
    primaryKey({columns: [table.followerId, table.diverId]}),
    index().on(table.diverId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: ownerColumn(),
    blockedId: ownerColumn(),
    createdAt: moment().notNull(),
  },
  table => [
    primaryKey({columns: [table.blockerId, table.blockedId]}),
    index().on(table.blockedId, table.blockerId),
  ],
);
