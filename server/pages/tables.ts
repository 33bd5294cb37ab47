import {sql} from 'drizzle-orm';
import {
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type {PageKind, PageRole} from '../../models/page';
import {ownerColumn} from '../accounts/tables';
import {moment} from '../db/columns';
import {records} from '../sync/tables';

export const pages = pgTable('pages', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  /** The name through `foldText`. */
  searchText: text().notNull(),
  kind: text().$type<PageKind>().notNull(),
  description: text().notNull(),
  phone: text(),
  email: text(),
  website: text(),
  address: text(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  createdAt: moment().notNull(),
});

/** Selects a page as a `PageSummary`. */
export const pageSummaryColumns = {
  id: pages.id,
  name: pages.name,
  kind: pages.kind,
};

/** A column for the page that a row belongs to; the row goes with the page. */
export const pageColumn = () =>
  uuid().references(() => pages.id, {onDelete: 'cascade'});

/** Everyone who may act as a page, the owner included. */
export const pageStaff = pgTable(
  'page_staff',
  {
    pageId: pageColumn().notNull(),
    diverId: ownerColumn(),
    role: text().$type<PageRole>().notNull(),
    addedAt: moment().notNull(),
  },
  table => [
    primaryKey({columns: [table.pageId, table.diverId]}),
    index().on(table.diverId),
    uniqueIndex('one_owner_a_page')
      .on(table.pageId)
      .where(sql`role = 'owner'`),
  ],
);

export const pageFollows = pgTable(
  'page_follows',
  {
    followerId: ownerColumn(),
    pageId: pageColumn().notNull(),
    createdAt: moment().notNull(),
  },
  table => [
    primaryKey({columns: [table.followerId, table.pageId]}),
    index().on(table.pageId),
  ],
);

export const pageDives = pgTable(
  'page_dives',
  {
    pageId: pageColumn().notNull(),
    diveId: uuid()
      .notNull()
      .references(() => records.id, {onDelete: 'cascade'}),
  },
  table => [
    primaryKey({columns: [table.pageId, table.diveId]}),
    index().on(table.diveId),
  ],
);
