import {index, integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import type {MediaKind, MediaSize} from '../../models/media';
import {ownerColumn} from '../accounts/tables';
import {counter, moment} from '../db/columns';

export type BytesBySize = Partial<Record<MediaSize, number>>;

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    ownerId: ownerColumn(),
    kind: text().$type<MediaKind>().notNull(),
    storageKey: text().notNull(),
    contentType: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSec: integer(),
    bytesBySize: jsonb().$type<BytesBySize>().notNull(),
    totalBytes: counter().notNull(),
    createdAt: moment().notNull(),
    /** When the clean-up first found that nothing names it. */
    unusedSince: moment(),
  },
  table => [index().on(table.ownerId)],
);

/** Selects a row as `Media`. */
export const mediaColumns = {
  id: media.id,
  kind: media.kind,
  width: media.width,
  height: media.height,
  durationSec: media.durationSec,
};

/** Files that no row owns. The store cannot join a transaction; this can. */
export const mediaTrash = pgTable('media_trash', {
  storageKey: text().primaryKey(),
  dueAt: moment().notNull(),
});

export const fileKey = (storageKey: string, size: MediaSize) =>
  `${storageKey}.${size}`;
