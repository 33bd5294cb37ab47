import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {sql} from 'drizzle-orm';
import type {TargetType} from '../../models/target';
import {accounts} from '../accounts/tables';
import {moment} from '../db/columns';

export const reports = pgTable(
  'reports',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    reporterId: uuid().references(() => accounts.id, {onDelete: 'set null'}),
    /** The snapshot is the author's content, so it goes with their account. */
    authorId: uuid().references(() => accounts.id, {onDelete: 'cascade'}),
    targetType: text().$type<TargetType>().notNull(),
    targetId: uuid().notNull(),
    reason: text().notNull(),
    note: text().notNull(),
    snapshot: jsonb().$type<{text: string; details?: unknown}>().notNull(),
    createdAt: moment().notNull(),
    closedAt: moment(),
  },
  table => [
    uniqueIndex('open_reports')
      .on(table.targetId, table.reporterId)
      .where(sql`closed_at is null`),
    index().on(table.reporterId),
    index().on(table.authorId),
  ],
);
