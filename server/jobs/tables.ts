import {pgTable, text} from 'drizzle-orm/pg-core';
import {moment} from '../db/columns';

export const jobSchedule = pgTable('job_schedule', {
  name: text().primaryKey(),
  dueAt: moment().notNull(),
});
