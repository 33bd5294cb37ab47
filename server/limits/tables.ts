import {integer, pgTable, text} from 'drizzle-orm/pg-core';
import {moment} from '../db/columns';

export const rateWindows = pgTable('rate_windows', {
  key: text().primaryKey(),
  used: integer().notNull(),
  endsAt: moment().notNull(),
});
