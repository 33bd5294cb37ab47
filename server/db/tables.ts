import {
  bigserial,
  customType,
  pgTable,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

/** Values that every server process shares, such as the signing secret. */
export const settings = pgTable('settings', {
  name: text().primaryKey(),
  value: text().notNull(),
});

const bytes = customType<{data: Buffer}>({dataType: () => 'bytea'});

/** Where Socket.IO's adapter passes events that are too large for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({mode: 'number'}).unique(),
  createdAt: timestamp({withTimezone: true}).defaultNow(),
  payload: bytes(),
});
