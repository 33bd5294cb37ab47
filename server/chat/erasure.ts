import {eq, inArray, or, sql} from 'drizzle-orm';
import {inboxChanged} from '../../models/api/chat';
import type {Feature} from '../context';
import {announceChange, memberRooms, openRoom} from './audience';
import {conversations, members, messages} from './tables';

/**
 * The account's messages go with it, and leave nothing to fetch. A new edition
 * of each conversation has the other members' devices drop their copies.
 */
export const eraseMessages: Feature['beforeAccountDeleted'] = async (
  {realtime},
  tx,
  accountId,
) => {
  const writtenIn = tx
    .select({id: messages.conversationId})
    .from(messages)
    .where(eq(messages.senderId, accountId));
  const memberOf = tx
    .select({id: members.conversationId})
    .from(members)
    .where(eq(members.diverId, accountId));
  const touched = await tx
    .select({id: conversations.id, kind: conversations.kind})
    .from(conversations)
    .where(
      or(
        inArray(conversations.id, writtenIn),
        inArray(conversations.id, memberOf),
      ),
    )
    .orderBy(conversations.id)
    .for('no key update');
  const ids = touched.map(({id}) => id);
  await tx
    .update(conversations)
    .set({erasures: sql`${conversations.erasures} + 1`})
    .where(inArray(conversations.id, ids));
  const rooms: string[] = [];
  for (const {id, kind} of touched) {
    rooms.push(
      ...(kind === 'room' ? [openRoom(id)] : await memberRooms(tx, id)),
    );
  }
  return () => realtime.emit(rooms, inboxChanged, {});
};

/** A block, or its end, changes which messages each of the two may see. */
export const renewOutlooks: Feature['afterRelationChanged'] = async (
  context,
  {kind, diverId, otherId},
) => {
  if (kind === 'block') {
    await context.db
      .update(members)
      .set({outlook: sql`gen_random_uuid()`})
      .where(inArray(members.diverId, [diverId, otherId]));
    announceChange(context, [diverId, otherId]);
  }
};
