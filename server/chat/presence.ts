import {and, eq, lt, ne} from 'drizzle-orm';
import {
  answerRequest,
  conversationRead,
  markRead,
  sendTyping,
  setMuted,
  typingHeard,
} from '../../models/api/chat';
import {showsTyping} from '../../models/chat';
import type {Context} from '../context';
import type {Router} from '../http/router';
import {spend} from '../limits';
import {notBlocked} from '../people/blocks';
import {diverRoom} from '../realtime';
import {isMember, requireMembership} from './access';
import {announceChange, memberRooms} from './audience';
import {leave} from './groups';
import {TYPING} from './limits';
import {members} from './tables';

/** A member's own state: accepted, muted, read, typing. */
export function servePresence(context: Context, router: Router) {
  const {db, realtime} = context;

  router.diver(answerRequest, async ({diverId, input: {id, accept}}) => {
    const {kind, status} = await requireMembership(db, id, diverId);
    if (status === 'active') {
      return {};
    }
    if (kind === 'group' && !accept) {
      return leave(context, id, diverId);
    }
    await db
      .update(members)
      .set({status: accept ? 'active' : 'declined'})
      .where(isMember(id, diverId));
    announceChange(context, [diverId]);
    return {};
  });

  router.diver(setMuted, async ({diverId, input: {id, muted}}) => {
    await requireMembership(db, id, diverId);
    await db.update(members).set({muted}).where(isMember(id, diverId));
    announceChange(context, [diverId]);
    return {};
  });

  router.diver(markRead, async ({diverId, input}) => {
    const {id} = input;
    const {seq, kind, status, peerId} = await requireMembership(
      db,
      id,
      diverId,
    );
    const position = Math.min(input.position, seq);
    const moved = await db
      .update(members)
      .set({readPosition: position})
      .where(and(isMember(id, diverId), lt(members.readPosition, position)))
      .returning();
    if (moved.length > 0) {
      // Reading a request must not show the stranger that it was seen.
      const tellsPeer = kind === 'direct' && status === 'active' && peerId;
      const told = tellsPeer ? [diverId, peerId] : [diverId];
      realtime.emit(told.map(diverRoom), conversationRead, {
        id,
        diverId,
        position,
      });
    }
    return {};
  });

  realtime.handle(sendTyping, async ({diverId, input: {id}}) => {
    const member = await requireMembership(db, id, diverId);
    if (showsTyping(member) && (member.seq > 0 || member.kind === 'group')) {
      await spend(context, TYPING, diverId);
      const listening = and(
        ne(members.diverId, diverId),
        eq(members.status, 'active'),
        notBlocked(diverId, members.diverId),
      );
      realtime.emit(await memberRooms(db, id, listening), typingHeard, {
        id,
        diver: member.diver,
      });
    }
    return {};
  });
}
