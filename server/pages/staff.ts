import {and, desc, eq} from 'drizzle-orm';
import {
  addPageManager,
  listPageStaff,
  removePageManager,
  transferPage,
} from '../../models/api/pages';
import {Refusal, fieldRefusal} from '../../models/api/refusal';
import type {PageRole} from '../../models/page';
import {DAY} from '../../models/time';
import {accounts, diverColumns, profiles} from '../accounts/tables';
import type {Context, Feature} from '../context';
import type {Db} from '../db';
import type {Router} from '../http/router';
import {rateLimit, spend} from '../limits';
import {notify} from '../notifications/notify';
import {notBlocked} from '../people/blocks';
import {changePage, isOnStaff, requireStaff, staffIds} from './roles';
import {pageStaff} from './tables';

const MAX_MANAGERS = 50;
const NEW_MANAGERS = rateLimit('add page manager', 100, DAY);

export const announceStaffChange: Required<Feature>['afterPageStaffChanged'] =
  async (context, change) => {
    for (const feature of context.features) {
      await feature.afterPageStaffChanged?.(context, change);
    }
  };

/** Nobody deletes their account and leaves a page without its owner. */
export async function refuseIfOwner(tx: Db, diverId: string) {
  // The locks make a transfer or a new page finish first, or fail.
  await tx
    .select({id: accounts.id})
    .from(accounts)
    .where(eq(accounts.id, diverId))
    .for('update');
  const roles = await tx
    .select()
    .from(pageStaff)
    .where(eq(pageStaff.diverId, diverId))
    .for('update');
  if (roles.some(({role}) => role === 'owner')) {
    throw new Refusal(
      409,
      'ownsPages',
      'Transfer or delete the pages that you own first.',
    );
  }
}

const setRole = (tx: Db, pageId: string, diverId: string, role: PageRole) =>
  tx
    .update(pageStaff)
    .set({role})
    .where(isOnStaff(pageId, diverId))
    .returning();

export function servePageStaff(context: Context, router: Router) {
  const {db} = context;

  router.diver(listPageStaff, async ({input: {id}, diverId}) => {
    await requireStaff(db, id, diverId);
    const staff = await db
      .select({diver: diverColumns, role: pageStaff.role})
      .from(pageStaff)
      .innerJoin(profiles, eq(profiles.id, pageStaff.diverId))
      .where(eq(pageStaff.pageId, id))
      .orderBy(desc(pageStaff.role), pageStaff.addedAt);
    return {staff};
  });

  router.diver(addPageManager, async ({input: {id, handle}, diverId}) => {
    const added = await changePage(
      db,
      {id, diverId, needs: 'owner'},
      async tx => {
        const [diver] = await tx
          .select({id: profiles.id})
          .from(profiles)
          .where(
            and(eq(profiles.handle, handle), notBlocked(diverId, profiles.id)),
          );
        if (!diver) {
          throw fieldRefusal(
            404,
            'handle',
            'noSuchHandle',
            'No diver has that handle.',
          );
        }
        const staff = await staffIds(tx, id);
        if (staff.includes(diver.id)) {
          return [];
        }
        if (staff.length > MAX_MANAGERS) {
          throw new Refusal(
            409,
            'tooManyManagers',
            `A page has at most ${MAX_MANAGERS} managers.`,
            {limit: MAX_MANAGERS},
          );
        }
        await spend(context, NEW_MANAGERS, diverId, tx);
        await tx.insert(pageStaff).values({
          pageId: id,
          diverId: diver.id,
          role: 'manager',
          addedAt: new Date(context.now()),
        });
        return [diver.id];
      },
    );
    await announceStaffChange(context, {pageId: id, added, removed: []});
    await notify(context, {
      kind: 'pageManager',
      to: added,
      actorId: diverId,
      about: {type: 'page', id},
    });
    return {};
  });

  router.diver(removePageManager, async ({input, diverId}) => {
    const {id} = input;
    const isSelf = input.diverId === diverId;
    const gone = await changePage(
      db,
      {id, diverId, needs: isSelf ? 'manager' : 'owner'},
      (tx, role) => {
        if (isSelf && role === 'owner') {
          throw new Refusal(
            409,
            'ownerStays',
            'Transfer the page before you leave it.',
          );
        }
        return tx
          .delete(pageStaff)
          .where(isOnStaff(id, input.diverId))
          .returning();
      },
    );
    await announceStaffChange(context, {
      pageId: id,
      added: [],
      removed: gone.map(row => row.diverId),
    });
    return {};
  });

  router.diver(transferPage, async ({input, diverId}) => {
    const {id} = input;
    await changePage(db, {id, diverId, needs: 'owner'}, async tx => {
      await setRole(tx, id, diverId, 'manager');
      const promoted = await setRole(tx, id, input.diverId, 'owner');
      if (promoted.length === 0 || input.diverId === diverId) {
        throw new Refusal(
          409,
          'notAManager',
          'The new owner must be a manager of the page.',
        );
      }
    });
    await notify(context, {
      kind: 'pageOwner',
      to: [input.diverId],
      actorId: diverId,
      about: {type: 'page', id},
    });
    return {};
  });
}
