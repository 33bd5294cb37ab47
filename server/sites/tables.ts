import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type {Evidence, SiteType} from '../../models/site';
import {accounts} from '../accounts/tables';
import {counter, moment} from '../db/columns';

/** A removed site stays, so that devices hear of it and no import revives it. */
export const sites = pgTable(
  'sites',
  {
    id: uuid().primaryKey(),
    version: counter().notNull().unique(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    country: text().notNull(),
    type: text().$type<SiteType>().notNull(),
    evidence: text().$type<Evidence>().notNull(),
    approximate: boolean().notNull(),
    minDepthM: doublePrecision(),
    maxDepthM: doublePrecision(),
    description: text().notNull(),
    source: text().notNull(),
    /** The row's id at its source. */
    sourceRef: text().notNull(),
    credit: text().notNull(),
    licence: text().notNull(),
    removed: boolean().notNull(),
    createdById: uuid().references(() => accounts.id, {onDelete: 'set null'}),
    createdAt: moment().notNull(),
  },
  table => [index().on(table.lat), index().on(table.createdById)],
);
export type SiteRow = typeof sites.$inferSelect;

/** One row a write, with the last version that it gave out. */
export const siteRevisions = pgTable('site_revisions', {
  id: uuid().primaryKey().defaultRandom(),
  version: counter().notNull().unique(),
});
