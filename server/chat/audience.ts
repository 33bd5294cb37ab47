import {and, eq, lt, ne, type SQL} from 'drizzle-orm';
import {inboxChanged} from '../../models/api/chat';
import type {ConversationKind} from '../../models/chat';
import type {Context} from '../context';
import type {Db} from '../db';
import {blockedRooms, notBlocked} from '../people/blocks';
import {diverRoom} from '../realtime';
import {hasAccess} from './access';
import {conversations, members} from './tables';

export const OPEN_ROOM_PREFIX = 'chat:';
export const openRoom = (conversationId: string) =>
  OPEN_ROOM_PREFIX + conversationId;

export async function memberRooms(db: Db, conversationId: string, only?: SQL) {
  const rows = await db
    .select({id: members.diverId})
    .from(members)
    .innerJoin(conversations, hasAccess)
    .where(
      and(
        eq(members.conversationId, conversationId),
        ne(members.status, 'declined'),
        only,
      ),
    );
  return rows.map(({id}) => diverRoom(id));
}

/**
 * Who hears of a message. A private conversation's readers come from the
 * database each time, so access never rests on a socket having left a room.
 */
export async function audienceOf(
  db: Db,
  {conversationId, kind}: {conversationId: string; kind: ConversationKind},
  {position, senderId}: {position: number; senderId: string},
) {
  if (kind === 'room') {
    const except = await blockedRooms(db, senderId);
    return {rooms: [openRoom(conversationId)], except};
  }
  const mayRead = and(
    lt(members.hiddenPosition, position),
    notBlocked(senderId, members.diverId),
  );
  return {rooms: await memberRooms(db, conversationId, mayRead), except: []};
}

/** Has these divers' devices read their Inbox again. */
export const announceChange = ({realtime}: Context, diverIds: string[]) =>
  realtime.emit(diverIds.map(diverRoom), inboxChanged, {});
