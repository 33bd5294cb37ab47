import {and, eq, inArray} from 'drizzle-orm';
import {openPageConversation} from '../../models/api/chat';
import {Refusal} from '../../models/api/refusal';
import type {Context, Feature} from '../context';
import type {Router} from '../http/router';
import {pageWithRole, requireStaff, staffIds} from '../pages/roles';
import {ofConversation} from './access';
import {announceChange} from './audience';
import {openByKey, requireReachable} from './opening';
import {conversations, members} from './tables';

const SEATS_PER_INSERT = 1000;

export function servePageConversations(context: Context, router: Router) {
  const {db} = context;
  router.diver(openPageConversation, async ({diverId: callerId, input}) => {
    const diverId = input.diverId ?? callerId;
    const findPage = diverId === callerId ? pageWithRole : requireStaff;
    const {id: pageId} = await findPage(db, input.pageId, callerId);
    await requireReachable(db, callerId, [diverId]);
    const staff = await staffIds(db, pageId);
    if (staff.includes(diverId)) {
      throw new Refusal(
        400,
        'messagingOwnPage',
        'A page and its own managers cannot message each other.',
      );
    }
    const key = `page:${pageId}:${diverId}`;
    return openByKey(context, callerId, {kind: 'page', key, pageId}, () => [
      {diverId},
      ...staff.map(id => ({diverId: id, peerId: diverId, asPage: true})),
    ]);
  });
}

/** Gives new managers the page's conversations, and takes them from former ones. */
export const reseatStaff: Feature['afterPageStaffChanged'] = async (
  context,
  {pageId, added, removed},
) => {
  const {db} = context;
  const ofPage = eq(conversations.pageId, pageId);
  await db
    .delete(members)
    .where(
      and(
        eq(members.asPage, true),
        inArray(members.diverId, removed),
        inArray(
          members.conversationId,
          db.select({id: conversations.id}).from(conversations).where(ofPage),
        ),
      ),
    );
  const talks = await db
    .select({
      conversationId: conversations.id,
      readPosition: conversations.seq,
      peerId: members.diverId,
      joinedAt: members.joinedAt,
    })
    .from(conversations)
    .innerJoin(members, and(ofConversation, eq(members.asPage, false)))
    .where(ofPage);
  const seats = added.flatMap(diverId =>
    talks.map(talk => ({...talk, diverId, asPage: true})),
  );
  for (let from = 0; from < seats.length; from += SEATS_PER_INSERT) {
    await db
      .insert(members)
      .values(seats.slice(from, from + SEATS_PER_INSERT))
      .onConflictDoNothing();
  }
  announceChange(context, [...added, ...removed]);
};
