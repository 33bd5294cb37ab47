import {sql} from 'drizzle-orm';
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
import type {Fields, LostRange} from '../../models/api/sync';
import type {Visibility} from '../../models/dive';
import type {Stamp} from '../../models/sync/merge';
import type {RecordTypeName} from '../../models/sync/recordTypes';
import {ownerColumn} from '../accounts/tables';
import {counter, moment} from '../db/columns';

/** Locked by each write, so versions commit in order and a pull skips none. */
export const syncCounters = pgTable('sync_counters', {
  ownerId: ownerColumn().primaryKey(),
  version: counter().notNull().default(0),
  lost: jsonb().$type<LostRange[]>().notNull().default([]),
});

/** Dives, gear and certifications. A deleted one stays as a tombstone. */
export const records = pgTable(
  'records',
  {
    id: uuid().primaryKey(),
    ownerId: ownerColumn(),
    type: text().$type<RecordTypeName>().notNull(),
    version: counter().notNull(),
    data: jsonb().$type<Fields>(),
    deleted: boolean().notNull(),
    stamps: jsonb().$type<Stamp[]>().notNull(),
    /** The last `seq` taken from each device, which makes a repeat harmless. */
    applied: jsonb().$type<Record<string, number>>().notNull(),
    storedAt: moment().notNull(),
    /** Of a dive that is not deleted; null otherwise. */
    visibility: text()
      .$type<Visibility>()
      .generatedAlwaysAs(
        sql`case when not deleted then data ->> 'visibility' end`,
      ),
    startAt: text().generatedAlwaysAs(sql`data ->> 'startAt'`),
  },
  table => [
    uniqueIndex().on(table.ownerId, table.version),
    index('records_to_purge')
      .on(table.storedAt)
      .where(sql`deleted and data is not null`),
    index('dives_by_owner')
      .on(table.ownerId, table.startAt, table.id)
      .where(sql`visibility is not null`),
    index('dives_by_media')
      .using('gin', sql`(data -> 'mediaIds')`)
      .where(sql`data -> 'mediaIds' <> '[]'`),
    index('cards_by_media')
      .on(sql`(data ->> 'cardImageId')`)
      .where(sql`data ->> 'cardImageId' is not null`),
    index('public_dives')
      .on(table.startAt, table.id)
      .where(sql`visibility = 'public'`),
  ],
);

/** Dive profiles, packed. */
export const attachments = pgTable(
  'attachments',
  {
    recordId: uuid()
      .notNull()
      .references(() => records.id, {onDelete: 'cascade'}),
    id: uuid().notNull(),
    content: text().notNull(),
  },
  table => [primaryKey({columns: [table.recordId, table.id]})],
);
