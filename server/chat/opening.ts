import {and, eq, inArray, isNull} from 'drizzle-orm';
import {openDirect} from '../../models/api/chat';
import {Refusal, notFound} from '../../models/api/refusal';
import {accounts, profiles} from '../accounts/tables';
import type {Context} from '../context';
import type {Db} from '../db';
import type {Router} from '../http/router';
import {spend} from '../limits';
import {notBlocked} from '../people/blocks';
import {isMember} from './access';
import {readConversation} from './inbox';
import {OPENINGS} from './limits';
import {conversations, members} from './tables';

type NewMember = Omit<
  typeof members.$inferInsert,
  'conversationId' | 'joinedAt'
>;

/** Refuses unless the diver may write to every one of the others. */
export async function requireReachable(
  db: Db,
  diverId: string,
  otherIds: string[],
) {
  const reachable = await db
    .select({id: profiles.id})
    .from(profiles)
    .innerJoin(accounts, eq(accounts.id, profiles.id))
    .where(
      and(
        inArray(profiles.id, otherIds),
        isNull(accounts.suspendedAt),
        notBlocked(diverId, profiles.id),
      ),
    );
  if (reachable.length < new Set(otherIds).size) {
    throw notFound('diver');
  }
}

/** Finds or makes the one conversation with this key, and seats the missing members. */
export async function openByKey(
  context: Context,
  diverId: string,
  values: typeof conversations.$inferInsert & {key: string},
  seats: (seq: number) => NewMember[],
) {
  await spend(context, OPENINGS, diverId);
  const id = await context.db.transaction(async tx => {
    const [conversation] = await tx
      .insert(conversations)
      .values(values)
      .onConflictDoUpdate({target: conversations.key, set: {kind: values.kind}})
      .returning();
    const {id: conversationId, seq} = conversation!;
    const joinedAt = new Date(context.now());
    await tx
      .insert(members)
      .values(seats(seq).map(seat => ({...seat, conversationId, joinedAt})))
      .onConflictDoNothing();
    // Whoever comes back to what they declined is asked again.
    await tx
      .update(members)
      .set({status: 'requested'})
      .where(
        and(isMember(conversationId, diverId), eq(members.status, 'declined')),
      );
    return conversationId;
  });
  return readConversation(context.db, id, diverId);
}

export const messagingOneself = () =>
  new Refusal(400, 'messagingOneself', 'You cannot message yourself.');

export function serveDirect(context: Context, router: Router) {
  router.diver(openDirect, async ({diverId, input}) => {
    const peerId = input.diverId;
    if (peerId === diverId) {
      throw messagingOneself();
    }
    await requireReachable(context.db, diverId, [peerId]);
    const key = ['direct', ...[diverId, peerId].sort()].join(':');
    return openByKey(context, diverId, {kind: 'direct', key}, () => [
      {diverId, peerId},
      {diverId: peerId, peerId: diverId},
    ]);
  });
}
