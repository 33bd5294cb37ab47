import {and, desc, eq, inArray, sql} from 'drizzle-orm';
import {
  addMembers,
  createGroup,
  listMembers,
  removeMember,
  renameGroup,
} from '../../models/api/chat';
import {Refusal, forbidden} from '../../models/api/refusal';
import {MAX_GROUP_MEMBERS} from '../../models/chat';
import {foldText} from '../../models/text';
import {diverColumns, profiles} from '../accounts/tables';
import type {Context} from '../context';
import type {Db} from '../db';
import type {Router} from '../http/router';
import {spend} from '../limits';
import {notBlocked} from '../people/blocks';
import {diverRoom} from '../realtime';
import {
  isMember,
  lockMembership,
  requireMembership,
  type Membership,
} from './access';
import {announceChange, openRoom} from './audience';
import {readConversation} from './inbox';
import {GROUP_CHANGES} from './limits';
import {requireReachable} from './opening';
import {statusWhenApproachedBy} from './requests';
import {conversations, members} from './tables';

/** A group's members, its admin first: the longest-standing one who accepted. */
async function rosterOf(db: Db, conversationId: string) {
  const roster = await db
    .select({id: members.diverId})
    .from(members)
    .where(eq(members.conversationId, conversationId))
    .orderBy(desc(eq(members.status, 'active')), members.joinOrder);
  return roster.map(({id}) => id);
}

async function seat(
  context: Context,
  tx: Db,
  {conversationId, diverId, seq}: Membership,
  diverIds: string[],
) {
  await requireReachable(tx, diverId, diverIds);
  const joinedAt = new Date(context.now());
  const from = {hiddenPosition: seq, readPosition: seq, joinedAt};
  const seated = await tx
    .insert(members)
    .values(diverIds.map(id => ({...from, conversationId, diverId: id})))
    .onConflictDoNothing()
    .returning({id: members.diverId});
  const inGroup = eq(members.conversationId, conversationId);
  if ((await tx.$count(members, inGroup)) > MAX_GROUP_MEMBERS) {
    const limit = MAX_GROUP_MEMBERS;
    const message = `A group holds at most ${limit} divers.`;
    throw new Refusal(400, 'groupFull', message, {limit});
  }
  const newIds = seated.map(({id}) => id);
  await tx
    .update(members)
    .set({status: statusWhenApproachedBy(diverId)})
    .where(and(inGroup, inArray(members.diverId, newIds)));
}

/** Runs a change to a group, then tells everyone who was or is in it. */
async function changeGroup(
  context: Context,
  {id, diverId, asAdmin}: {id: string; diverId: string; asAdmin?: boolean},
  change: (tx: Db, member: Membership) => Promise<unknown>,
) {
  await spend(context, GROUP_CHANGES, diverId);
  const concerned = await context.db.transaction(async tx => {
    const member = await lockMembership(tx, id, diverId);
    if (member.kind !== 'group' || member.status !== 'active') {
      throw forbidden('Only the members of a group may change it.');
    }
    const before = await rosterOf(tx, id);
    if (asAdmin && before[0] !== diverId) {
      throw forbidden("Only the group's admin may do this.");
    }
    await change(tx, member);
    return [...before, ...(await rosterOf(tx, id))];
  });
  announceChange(context, concerned);
  return {};
}

export async function leave(context: Context, id: string, diverId: string) {
  const remaining = await context.db.transaction(async tx => {
    const {kind} = await lockMembership(tx, id, diverId);
    if (kind !== 'group' && kind !== 'room') {
      throw forbidden('Only a group or a room can be left.');
    }
    await tx.delete(members).where(isMember(id, diverId));
    const roster = kind === 'group' ? await rosterOf(tx, id) : [];
    if (kind === 'group' && roster.length === 0) {
      await tx.delete(conversations).where(eq(conversations.id, id));
    }
    return roster;
  });
  context.realtime.io.in(diverRoom(diverId)).socketsLeave(openRoom(id));
  announceChange(context, [diverId, ...remaining]);
  return {};
}

export function serveGroups(context: Context, router: Router) {
  const {db} = context;

  router.diver(createGroup, async ({diverId, input: {id, name, diverIds}}) => {
    await spend(context, GROUP_CHANGES, diverId);
    await db.transaction(async tx => {
      const [created] = await tx
        .insert(conversations)
        .values({id, name, kind: 'group'})
        .onConflictDoNothing()
        .returning();
      if (created) {
        const joinedAt = new Date(context.now());
        await tx
          .insert(members)
          .values({conversationId: id, diverId, joinedAt});
        const founder = await requireMembership(tx, id, diverId);
        await seat(context, tx, founder, diverIds);
      }
    });
    const group = await readConversation(db, id, diverId);
    announceChange(context, [diverId, ...diverIds]);
    return group;
  });

  router.diver(addMembers, ({diverId, input: {id, diverIds}}) =>
    changeGroup(context, {id, diverId}, (tx, member) =>
      seat(context, tx, member, diverIds),
    ),
  );

  router.diver(renameGroup, ({diverId, input: {id, name}}) =>
    changeGroup(context, {id, diverId, asAdmin: true}, tx =>
      tx.update(conversations).set({name}).where(eq(conversations.id, id)),
    ),
  );

  router.diver(removeMember, ({diverId, input}) =>
    input.diverId === diverId
      ? leave(context, input.id, diverId)
      : changeGroup(context, {id: input.id, diverId, asAdmin: true}, tx =>
          tx.delete(members).where(isMember(input.id, input.diverId)),
        ),
  );

  router.diver(listMembers, async ({diverId, input: {id, query}}) => {
    const {kind} = await requireMembership(db, id, diverId);
    const items = await db
      .select(diverColumns)
      .from(members)
      .innerJoin(profiles, eq(profiles.id, members.diverId))
      .where(
        and(
          eq(members.conversationId, id),
          eq(members.asPage, false),
          notBlocked(diverId, members.diverId),
          sql`strpos(${profiles.searchText}, ${foldText(query)}) > 0`,
        ),
      )
      .orderBy(members.joinOrder)
      .limit(MAX_GROUP_MEMBERS);
    const [adminId = null] = kind === 'group' ? await rosterOf(db, id) : [];
    return {items, adminId};
  });
}
