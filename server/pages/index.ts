import {and, eq, inArray} from 'drizzle-orm';
import type {Feature} from '../context';
import type {TargetKind} from '../targets';
import {dropPage, servePageDetails} from './details';
import {servePageDives} from './dives';
import {refuseIfOwner, servePageStaff} from './staff';
import {pageStaff, pages} from './tables';

const pageTarget: TargetKind = {
  async find(db, _viewerId, ids) {
    const rows = await db
      .select({page: pages, ownerId: pageStaff.diverId})
      .from(pages)
      .innerJoin(
        pageStaff,
        and(eq(pageStaff.pageId, pages.id), eq(pageStaff.role, 'owner')),
      )
      .where(inArray(pages.id, ids));
    return rows.map(({page, ownerId}) => ({
      id: page.id,
      authorId: ownerId,
      text: page.name,
      path: `/pages/${page.id}`,
      snapshot: page,
    }));
  },
  async remove(context, id) {
    const announce = await context.db.transaction(tx =>
      dropPage(context, tx, id),
    );
    await announce();
  },
};

export const pagesFeature: Feature = {
  serve(context, router) {
    servePageDetails(context, router);
    servePageStaff(context, router);
    servePageDives(context, router);
  },
  targets: {page: pageTarget},
  beforeAccountDeleted: (_context, tx, accountId) =>
    refuseIfOwner(tx, accountId),
};
