import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type {NotificationKind} from '../../models/api/notifications';
import type {Target} from '../../models/target';
import {ownerColumn} from '../accounts/tables';
import {moment} from '../db/columns';

/** One row a group. It holds no content: that is looked up on every read. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipientId: ownerColumn(),
    groupKey: text().notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    about: jsonb().$type<Target>().notNull(),
    isRead: boolean().notNull().default(false),
    updatedAt: moment().notNull(),
    alertedAt: moment(),
  },
  table => [
    uniqueIndex().on(table.recipientId, table.groupKey),
    index().on(table.recipientId, table.updatedAt, table.id),
  ],
);

/** What each diver last did in a group. */
export const notificationActs = pgTable(
  'notification_acts',
  {
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, {onDelete: 'cascade'}),
    actorId: ownerColumn(),
    target: jsonb().$type<Target>().notNull(),
    emoji: text(),
    actedAt: moment().notNull(),
  },
  table => [
    primaryKey({columns: [table.notificationId, table.actorId]}),
    index().on(table.notificationId, table.actedAt),
    index().on(table.actorId),
  ],
);
