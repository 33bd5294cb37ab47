import {and, eq, inArray, ne, sql} from 'drizzle-orm';
import * as api from '../../models/api/buddies';
import {Refusal, notFound} from '../../models/api/refusal';
import type {Context} from '../context';
import type {Db} from '../db';
import type {Router} from '../http/router';
import {buddyGroupMembers, buddyGroups, buddyLinks} from './tables';

const {groupId, linkId} = buddyGroupMembers;

export const readGroups = (db: Db, ownerId: string) =>
  db
    .select({
      id: buddyGroups.id,
      name: buddyGroups.name,
      memberLinkIds: sql<
        string[]
      >`array_remove(array_agg(${linkId}::text), null)`,
    })
    .from(buddyGroups)
    .leftJoin(buddyGroupMembers, eq(groupId, buddyGroups.id))
    .where(eq(buddyGroups.ownerId, ownerId))
    .groupBy(buddyGroups.id)
    .orderBy(buddyGroups.name);

async function saveGroup(tx: Db, ownerId: string, group: api.BuddyGroup) {
  const {id, name, memberLinkIds} = group;
  const isOwn = eq(buddyGroups.ownerId, ownerId);
  const limit = api.MAX_GROUPS;
  if (
    (await tx.$count(buddyGroups, and(isOwn, ne(buddyGroups.id, id)))) >= limit
  ) {
    throw new Refusal(409, 'tooMany', `At most ${limit} groups.`, {limit});
  }
  const [saved] = await tx
    .insert(buddyGroups)
    .values({id, ownerId, name})
    .onConflictDoUpdate({target: buddyGroups.id, set: {name}, setWhere: isOwn})
    .returning();
  if (!saved) {
    throw notFound('group');
  }
  await tx.delete(buddyGroupMembers).where(eq(groupId, id));
  await tx.insert(buddyGroupMembers).select(
    tx
      .select({groupId: sql`${id}::uuid`.as('group_id'), linkId: buddyLinks.id})
      .from(buddyLinks)
      .where(
        and(
          eq(buddyLinks.ownerId, ownerId),
          inArray(buddyLinks.id, memberLinkIds),
        ),
      ),
  );
}

export function serveGroups({db}: Context, router: Router) {
  router.diver(api.saveBuddyGroup, async ({input, diverId}) => {
    await db.transaction(tx => saveGroup(tx, diverId, input));
    return {};
  });

  router.diver(api.deleteBuddyGroup, async ({input, diverId}) => {
    await db
      .delete(buddyGroups)
      .where(
        and(eq(buddyGroups.id, input.id), eq(buddyGroups.ownerId, diverId)),
      );
    return {};
  });
}
