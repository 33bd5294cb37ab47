import {and, eq, isNotNull} from 'drizzle-orm';
import * as api from '../../models/api/buddies';
import {Refusal, fieldRefusal, notFound} from '../../models/api/refusal';
import {HOUR} from '../../models/time';
import {diverColumns, profiles} from '../accounts/tables';
import type {Context} from '../context';
import type {Db} from '../db';
import type {Router} from '../http/router';
import {rateLimit, spend} from '../limits';
import {notify} from '../notifications/notify';
import {hasHandle, reachableDivers} from '../people/divers';
import {announceRelation, refuseSelf} from '../people/relations';
import {readGroups} from './groups';
import {buddyLinks} from './tables';

const ADDITIONS = rateLimit('buddy additions', 100, HOUR);

const isOwnLink = (ownerId: string, id: string) =>
  and(eq(buddyLinks.id, id), eq(buddyLinks.ownerId, ownerId));

export async function requireRoomOnList(db: Db, ownerId: string) {
  const limit = api.MAX_BUDDIES;
  if ((await db.$count(buddyLinks, eq(buddyLinks.ownerId, ownerId))) >= limit) {
    const message = `A buddy list holds at most ${limit} entries.`;
    throw new Refusal(409, 'tooMany', message, {limit});
  }
}

export async function announceBuddy(
  context: Context,
  diverId: string,
  otherId: string,
) {
  await announceRelation(context, {kind: 'buddy', diverId, otherId, on: true});
  await notify(context, {
    kind: 'buddy',
    to: [otherId],
    actorId: diverId,
    about: {type: 'diver', id: diverId},
  });
}

async function readLinks(db: Db, ownerId: string): Promise<api.BuddyLink[]> {
  const rows = await db
    .select({link: buddyLinks, diver: diverColumns})
    .from(buddyLinks)
    .leftJoin(profiles, eq(profiles.id, buddyLinks.buddyId))
    .where(eq(buddyLinks.ownerId, ownerId))
    .orderBy(profiles.displayName, buddyLinks.inviteEmail);
  return rows.map(({link, diver}) => ({
    ...link,
    diver,
    status: diver ? 'active' : 'invited',
    invitedAt: link.invitedAt?.toISOString() ?? null,
  }));
}

export function serveBuddyList(context: Context, router: Router) {
  const {db} = context;

  router.diver(api.listBuddies, async ({diverId}) => ({
    links: await readLinks(db, diverId),
    groups: await readGroups(db, diverId),
  }));

  router.diver(api.addBuddy, async ({input, diverId}) => {
    await spend(context, ADDITIONS, diverId);
    const [buddy] = await reachableDivers(db, diverId, hasHandle(input.handle));
    if (!buddy) {
      throw fieldRefusal(404, 'handle', 'unknownHandle', 'No such diver.');
    }
    refuseSelf(diverId, buddy.id);
    await requireRoomOnList(db, diverId);
    const [link] = await db
      .insert(buddyLinks)
      .values({ownerId: diverId, buddyId: buddy.id})
      .onConflictDoUpdate({
        target: [buddyLinks.ownerId, buddyLinks.buddyId],
        set: {buddyId: buddy.id},
      })
      .returning();
    await announceBuddy(context, diverId, buddy.id);
    return link!;
  });

  router.diver(api.setDefaultBuddy, async ({input, diverId}) => {
    const [link] = await db
      .update(buddyLinks)
      .set({isDefault: input.isDefault})
      .where(and(isOwnLink(diverId, input.id), isNotNull(buddyLinks.buddyId)))
      .returning();
    if (!link) {
      throw notFound('buddy');
    }
    return {};
  });

  router.diver(api.removeBuddy, async ({input, diverId}) => {
    const [link] = await db
      .delete(buddyLinks)
      .where(isOwnLink(diverId, input.id))
      .returning();
    const otherId = link?.buddyId;
    if (otherId) {
      await announceRelation(context, {
        kind: 'buddy',
        diverId,
        otherId,
        on: false,
      });
    }
    return {};
  });
}
