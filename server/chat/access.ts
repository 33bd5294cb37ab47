import {and, eq, gt, sql, type SQLWrapper} from 'drizzle-orm';
import {notFound} from '../../models/api/refusal';
import {diverColumns, profiles} from '../accounts/tables';
import type {Db} from '../db';
import {pageStaff} from '../pages/tables';
import {notBlocked} from '../people/blocks';
import {conversations, members, messages} from './tables';

export const isMember = (conversationId: string, diverId: string) =>
  and(eq(members.conversationId, conversationId), eq(members.diverId, diverId));

export const ofConversation = eq(members.conversationId, conversations.id);

/**
 * Joins `members` to `conversations` for those who have access now. Blocks and
 * a page's staff are read here, so no clean-up has to happen in time.
 */
export const hasAccess = and(
  ofConversation,
  sql`(${members.peerId} is null or ${notBlocked(members.diverId, members.peerId)})`,
  sql`(not ${members.asPage} or exists (select from ${pageStaff} where ${and(
    eq(pageStaff.pageId, conversations.pageId),
    eq(pageStaff.diverId, members.diverId),
  )}))`,
)!;

export const edition = sql<string>`${conversations.erasures} || ':' || ${members.outlook}`;

/** The messages of its conversation that a member may see. */
export const visibleTo = (member: {
  conversationId: string | SQLWrapper;
  diverId: string | typeof members.diverId;
  hiddenPosition: number | SQLWrapper;
}) =>
  and(
    eq(messages.conversationId, member.conversationId),
    gt(messages.position, member.hiddenPosition),
    notBlocked(member.diverId, messages.senderId),
  )!;

const selectMembership = (db: Db, conversationId: string, diverId: string) =>
  db
    .select({
      conversationId: conversations.id,
      kind: conversations.kind,
      pageId: conversations.pageId,
      seq: conversations.seq,
      edition,
      diverId: members.diverId,
      diver: diverColumns,
      peerId: members.peerId,
      asPage: members.asPage,
      status: members.status,
      hiddenPosition: members.hiddenPosition,
    })
    .from(members)
    .innerJoin(conversations, hasAccess)
    .innerJoin(profiles, eq(profiles.id, members.diverId))
    .where(isMember(conversationId, diverId));

export type Membership = Awaited<ReturnType<typeof selectMembership>>[number];

export async function requireMembership(
  db: Db,
  conversationId: string,
  diverId: string,
) {
  const [member] = await selectMembership(db, conversationId, diverId);
  if (!member) {
    throw notFound('conversation');
  }
  return member;
}

/**
 * Holds the conversation until `tx` ends, so that its changes commit in the
 * order of its counter. Access is read after the wait: a removal may have won.
 */
export async function lockMembership(
  tx: Db,
  conversationId: string,
  diverId: string,
) {
  await tx
    .select({id: conversations.id})
    .from(conversations)
    .where(eq(conversations.id, conversationId))
    .for('no key update');
  return requireMembership(tx, conversationId, diverId);
}

/** Takes the conversation's next counter value, and its lock. */
export async function advance(tx: Db, id: string, lastMessageAt?: Date) {
  const [conversation] = await tx
    .update(conversations)
    .set({seq: sql`${conversations.seq} + 1`, lastMessageAt})
    .where(eq(conversations.id, id))
    .returning({
      conversationId: conversations.id,
      kind: conversations.kind,
      seq: conversations.seq,
    });
  if (!conversation) {
    throw notFound('conversation');
  }
  return conversation;
}
