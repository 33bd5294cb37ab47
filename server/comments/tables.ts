import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type {ThreadTarget} from '../../models/comments';
import {accounts, ownerColumn} from '../accounts/tables';
import {counter, moment} from '../db/columns';

/** Locked by each write, so that a thread's changes commit in order. */
export const threads = pgTable(
  'threads',
  {
    /** From `threadIdOf`. */
    id: text().primaryKey(),
    targetType: text().$type<ThreadTarget['targetType']>().notNull(),
    targetId: uuid().notNull(),
    /** Null when the target belongs to a page. */
    ownerId: uuid().references(() => accounts.id, {onDelete: 'cascade'}),
    seq: counter().notNull().default(0),
    /** Comments that are not deleted, kept so that no read has to count them. */
    commentCount: integer().notNull().default(0),
  },
  table => [index().on(table.ownerId)],
);

const threadColumn = () =>
  text()
    .notNull()
    .references(() => threads.id, {onDelete: 'cascade'});

/** A deleted comment stays, emptied, so that its id is never taken again. */
export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    threadId: threadColumn(),
    parentId: uuid(),
    authorId: uuid().references(() => accounts.id, {onDelete: 'set null'}),
    position: counter().notNull(),
    version: counter().notNull(),
    text: text().notNull(),
    tSec: integer(),
    edited: boolean().notNull().default(false),
    deleted: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  table => [
    index().on(table.threadId, table.position),
    index().on(table.authorId, table.threadId),
    index('top_level_comments')
      .on(table.threadId, table.position)
      .where(sql`parent_id is null`),
    index('comment_replies')
      .on(table.parentId, table.position)
      .where(sql`parent_id is not null and not deleted`),
    index('pinned_comments')
      .on(table.threadId, table.position)
      .where(sql`t_sec is not null`),
  ],
);
export type CommentRow = typeof comments.$inferSelect;

export const threadReaders = pgTable(
  'thread_readers',
  {
    threadId: threadColumn(),
    diverId: ownerColumn(),
    readPosition: counter().notNull().default(0),
    muted: boolean().notNull().default(false),
  },
  table => [
    primaryKey({columns: [table.threadId, table.diverId]}),
    index().on(table.diverId),
  ],
);
