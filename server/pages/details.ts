import {eq} from 'drizzle-orm';
import {
  createPage,
  deletePage,
  getPage,
  listMyPages,
  searchPages,
  setPageFollow,
  updatePage,
} from '../../models/api/pages';
import {Refusal} from '../../models/api/refusal';
import {foldText} from '../../models/text';
import {DAY} from '../../models/time';
import type {Context} from '../context';
import type {Db} from '../db';
import type {Router} from '../http/router';
import {rateLimit, spend} from '../limits';
import {emptyTrash} from '../media/cleanUp';
import {posts} from '../posts/tables';
import {deletePosts} from '../posts/write';
import {findPages, pagesOf, readPage} from './queries';
import {changePage, isPageFollow, pageWithRole, staffIds} from './roles';
import {announceStaffChange} from './staff';
import {pageFollows, pageStaff, pages} from './tables';

const NEW_PAGES = rateLimit('create page', 10, DAY);

/** Resolves to what is left to do once `tx` has committed. */
export async function dropPage(context: Context, tx: Db, pageId: string) {
  const removed = await staffIds(tx, pageId);
  await deletePosts(context, tx, eq(posts.pageId, pageId));
  await tx.delete(pages).where(eq(pages.id, pageId));
  return async () => {
    await announceStaffChange(context, {pageId, added: [], removed});
    await emptyTrash(context);
  };
}

export function servePageDetails(context: Context, router: Router) {
  const {db} = context;

  router.diver(searchPages, async ({input, diverId}) => ({
    pages: await findPages(db, diverId, input.query),
  }));
  router.diver(listMyPages, async ({diverId}) => ({
    pages: await pagesOf(db, diverId),
  }));
  router.diver(getPage, ({input, diverId}) => readPage(db, diverId, input.id));

  router.diver(createPage, async ({input, diverId}) => {
    const now = new Date(context.now());
    const pageId = input.id;
    await db.transaction(async tx => {
      const created = await tx
        .insert(pages)
        .values({...input, searchText: foldText(input.name), createdAt: now})
        .onConflictDoNothing()
        .returning();
      if (created.length > 0) {
        await spend(context, NEW_PAGES, diverId, tx);
        await tx
          .insert(pageStaff)
          .values({pageId, diverId, role: 'owner', addedAt: now});
        await tx
          .insert(pageFollows)
          .values({pageId, followerId: diverId, createdAt: now});
      } else if ((await pageWithRole(tx, pageId, diverId)).role !== 'owner') {
        throw new Refusal(409, 'conflict', 'Another page has that id.');
      }
    });
    await announceStaffChange(context, {pageId, added: [diverId], removed: []});
    return readPage(db, diverId, pageId);
  });

  router.diver(updatePage, ({input: {id, ...details}, diverId}) =>
    changePage(db, {id, diverId, needs: 'manager'}, async tx => {
      await tx
        .update(pages)
        .set({...details, searchText: foldText(details.name)})
        .where(eq(pages.id, id));
      return readPage(tx, diverId, id);
    }),
  );

  router.diver(deletePage, async ({input: {id}, diverId}) => {
    const announce = await changePage(db, {id, diverId, needs: 'owner'}, tx =>
      dropPage(context, tx, id),
    );
    await announce();
    return {};
  });

  router.diver(setPageFollow, ({input: {id, on}, diverId}) =>
    db.transaction(async tx => {
      const found = await tx
        .select({id: pages.id})
        .from(pages)
        .where(eq(pages.id, id))
        .for('key share');
      if (on && found.length > 0) {
        const createdAt = new Date(context.now());
        await tx
          .insert(pageFollows)
          .values({pageId: id, followerId: diverId, createdAt})
          .onConflictDoNothing();
      } else {
        await tx.delete(pageFollows).where(isPageFollow(id, diverId));
      }
      return readPage(tx, diverId, id);
    }),
  );
}
