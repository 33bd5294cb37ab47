import {and, eq, inArray} from 'drizzle-orm';
import {
  listPageDives,
  publishDive,
  unpublishDive,
} from '../../models/api/pages';
import {Refusal, notFound} from '../../models/api/refusal';
import type {Context} from '../context';
import type {Db} from '../db';
import {listDiveCards} from '../dives/cards';
import type {Router} from '../http/router';
import {records} from '../sync/tables';
import {changePage, pageWithRole, requireStaff} from './roles';
import {pageDives} from './tables';

async function ownDive(db: Db, diverId: string, diveId: string) {
  const [dive] = await db
    .select({visibility: records.visibility})
    .from(records)
    .where(
      and(
        eq(records.id, diveId),
        eq(records.ownerId, diverId),
        eq(records.type, 'dive'),
      ),
    );
  return dive;
}

export function servePageDives({db}: Context, router: Router) {
  router.diver(listPageDives, async ({input: {id, cursor}, diverId}) => {
    await pageWithRole(db, id, diverId);
    const published = db
      .select({id: pageDives.diveId})
      .from(pageDives)
      .where(eq(pageDives.pageId, id));
    const shown = and(
      inArray(records.id, published),
      eq(records.visibility, 'public'),
    );
    return listDiveCards(db, diverId, shown, cursor);
  });

  router.diver(publishDive, ({input: {id, diveId}, diverId}) =>
    changePage(db, {id, diverId, needs: 'manager'}, async tx => {
      const dive = await ownDive(tx, diverId, diveId);
      if (!dive?.visibility) {
        throw notFound('dive');
      }
      if (dive.visibility !== 'public') {
        throw new Refusal(
          409,
          'pageDiveNotPublic',
          'Only a public dive can be published.',
        );
      }
      await tx
        .insert(pageDives)
        .values({pageId: id, diveId})
        .onConflictDoNothing();
      return {};
    }),
  );

  router.diver(unpublishDive, async ({input: {id, diveId}, diverId}) => {
    if (!(await ownDive(db, diverId, diveId))) {
      await requireStaff(db, id, diverId);
    }
    await db
      .delete(pageDives)
      .where(and(eq(pageDives.pageId, id), eq(pageDives.diveId, diveId)));
    return {};
  });
}
