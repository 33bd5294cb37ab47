import {and, eq} from 'drizzle-orm';
import {forbidden, notFound} from '../../models/api/refusal';
import type {PageRole} from '../../models/page';
import type {Db} from '../db';
import {pageFollows, pageStaff, pageSummaryColumns, pages} from './tables';

export const isOnStaff = (pageId: string, diverId: string) =>
  and(eq(pageStaff.pageId, pageId), eq(pageStaff.diverId, diverId));

/** The page, with the diver's role in it or null. Refuses an unknown page. */
export async function pageWithRole(db: Db, pageId: string, diverId: string) {
  const [page] = await db
    .select({...pageSummaryColumns, role: pageStaff.role})
    .from(pages)
    .leftJoin(pageStaff, isOnStaff(pageId, diverId))
    .where(eq(pages.id, pageId));
  if (!page) {
    throw notFound('page');
  }
  return page;
}

/** The page, if the diver may act as it. */
export async function requireStaff(db: Db, pageId: string, diverId: string) {
  const page = await pageWithRole(db, pageId, diverId);
  if (!page.role) {
    throw forbidden('Only the owner and managers may act for this page.');
  }
  return page;
}

export async function staffIds(db: Db, pageId: string) {
  const staff = await db
    .select({id: pageStaff.diverId})
    .from(pageStaff)
    .where(eq(pageStaff.pageId, pageId));
  return staff.map(({id}) => id);
}

/** A subquery of the ids of the pages that a diver may act as. */
export const pagesStaffedBy = (db: Db, diverId: string) =>
  db
    .select({id: pageStaff.pageId})
    .from(pageStaff)
    .where(eq(pageStaff.diverId, diverId));

export const isPageFollow = (pageId: string, diverId: string) =>
  and(eq(pageFollows.pageId, pageId), eq(pageFollows.followerId, diverId));

export const followsPage = async (db: Db, pageId: string, diverId: string) =>
  (await db.$count(pageFollows, isPageFollow(pageId, diverId))) > 0;

/**
 * Runs a change with the page locked, so that the caller's role, which is read
 * after the lock, cannot change before it commits.
 */
export const changePage = <Result>(
  db: Db,
  {id, diverId, needs}: {id: string; diverId: string; needs: PageRole},
  change: (tx: Db, role: PageRole) => Promise<Result>,
) =>
  db.transaction(async tx => {
    await tx
      .select({id: pages.id})
      .from(pages)
      .where(eq(pages.id, id))
      .for('no key update');
    const {role} = await requireStaff(tx, id, diverId);
    if (needs === 'owner' && role !== 'owner') {
      throw forbidden('Only the owner of the page may do that.');
    }
    return change(tx, role!);
  });
