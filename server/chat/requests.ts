import {and, eq, ne, sql, type SQL} from 'drizzle-orm';
import {Refusal} from '../../models/api/refusal';
import {MAX_REQUEST_MESSAGES, type MemberStatus} from '../../models/chat';
import {isOnBuddyList} from '../buddies/links';
import type {Context} from '../context';
import type {Db} from '../db';
import {spend} from '../limits';
import {pageFollows} from '../pages/tables';
import {diverFollows} from '../people/tables';
import {isMember, type Membership} from './access';
import {APPROACHES} from './limits';
import {members, messages} from './tables';

const statusWhen = (isWelcome: SQL) =>
  sql<MemberStatus>`case when ${isWelcome} then 'active' else 'requested' end`;

/** A diver is no stranger to a member who follows them or lists them as a buddy. */
export const statusWhenApproachedBy = (diverId: string) =>
  statusWhen(
    sql`${isOnBuddyList(members.diverId, diverId)} or exists (select from ${diverFollows} where ${and(
      eq(diverFollows.followerId, members.diverId),
      eq(diverFollows.diverId, diverId),
    )})`,
  );

const statusWhenApproachedByPage = (pageId: string) =>
  statusWhen(
    sql`exists (select from ${pageFollows} where ${and(
      eq(pageFollows.followerId, members.diverId),
      eq(pageFollows.pageId, pageId),
    )})`,
  );

/** Applies the rules for strangers to a message that is about to be stored. */
export async function admitMessage(
  context: Context,
  tx: Db,
  sender: Membership,
) {
  const {conversationId, diverId, peerId, pageId, seq} = sender;
  if (sender.status !== 'active') {
    await tx
      .update(members)
      .set({status: 'active'})
      .where(isMember(conversationId, diverId));
  }
  if (!peerId) {
    return;
  }
  const isPeer = isMember(conversationId, peerId);
  if (seq === 0) {
    await spend(context, APPROACHES, diverId, tx);
    const status = pageId
      ? statusWhenApproachedByPage(pageId)
      : statusWhenApproachedBy(diverId);
    await tx.update(members).set({status}).where(isPeer);
  } else if (
    (await tx.$count(members, and(isPeer, ne(members.status, 'active')))) > 0 &&
    (await tx.$count(messages, eq(messages.conversationId, conversationId))) >=
      MAX_REQUEST_MESSAGES
  ) {
    // The same answer after a decline, which the sender is not told of.
    throw new Refusal(
      403,
      'awaitingAcceptance',
      'You can send more once this diver accepts your request.',
    );
  }
}
