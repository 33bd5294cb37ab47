import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  sql,
} from 'drizzle-orm';
import {notFound} from '../../models/api/refusal';
import {foldText} from '../../models/text';
import type {Db} from '../db';
import {pagesStaffedBy} from './roles';
import {pageFollows, pageStaff, pages} from './tables';

const SEARCH_RESULTS = 50;
const MAX_TERMS = 8;

const selectPages = (db: Db, viewerId: string) =>
  db
    .select({
      ...getTableColumns(pages),
      role: pageStaff.role,
      following: isNotNull(pageFollows.pageId).mapWith(Boolean),
    })
    .from(pages)
    .leftJoin(
      pageStaff,
      and(eq(pageStaff.pageId, pages.id), eq(pageStaff.diverId, viewerId)),
    )
    .leftJoin(
      pageFollows,
      and(
        eq(pageFollows.pageId, pages.id),
        eq(pageFollows.followerId, viewerId),
      ),
    );

export async function readPage(db: Db, viewerId: string, id: string) {
  const [page] = await selectPages(db, viewerId).where(eq(pages.id, id));
  if (!page) {
    throw notFound('page');
  }
  const followerCount = await db.$count(
    pageFollows,
    eq(pageFollows.pageId, id),
  );
  return {...page, followerCount};
}

export function pagesOf(db: Db, diverId: string) {
  const followed = db
    .select({id: pageFollows.pageId})
    .from(pageFollows)
    .where(eq(pageFollows.followerId, diverId));
  return selectPages(db, diverId)
    .where(inArray(pages.id, pagesStaffedBy(db, diverId).union(followed)))
    .orderBy(pages.searchText);
}

/** Pages whose name holds every word; an earlier first word ranks higher. */
export function findPages(db: Db, viewerId: string, query: string) {
  const places = foldText(query)
    .split(/\s+/, MAX_TERMS)
    .map(term => sql`strpos(${pages.searchText}, ${term})`);
  return selectPages(db, viewerId)
    .where(and(...places.map(place => sql`${place} > 0`)))
    .orderBy(...places.slice(0, 1), desc(pages.createdAt))
    .limit(SEARCH_RESULTS);
}
