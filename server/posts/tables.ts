import {sql} from 'drizzle-orm';
import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {ownerColumn} from '../accounts/tables';
import {moment} from '../db/columns';
import {pageColumn} from '../pages/tables';

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    /** Also of a page's post, whose media is this diver's. */
    writerId: ownerColumn(),
    pageId: pageColumn(),
    /** The page or diver in whose name it stands, and whom readers follow. */
    sourceId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(page_id, writer_id)`),
    caption: text().notNull(),
    mediaIds: uuid().array().notNull(),
    diveId: uuid(),
    createdAt: moment().notNull(),
  },
  table => [
    index('posts_by_source').on(table.sourceId, table.createdAt, table.id),
    index().on(table.writerId),
    index().on(table.pageId),
    index('posts_by_media').using('gin', table.mediaIds),
  ],
);
