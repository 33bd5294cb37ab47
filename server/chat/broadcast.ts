import {inboxChanged} from '../../models/api/chat';
import {messageChanged, messageCreated} from '../../models/api/messages';
import type {ConversationKind, MessageBody} from '../../models/chat';
import type {Context} from '../context';
import type {Db} from '../db';
import {blockedRooms} from '../people/blocks';
import {audienceOf} from './audience';

/** Reads the audience inside `tx`, and returns the broadcast for after its commit. */
export async function prepareBroadcast(
  {realtime}: Context,
  tx: Db,
  kind: ConversationKind,
  message: MessageBody,
) {
  const {conversationId, position, sender, replyTo} = message;
  const {rooms, except} = await audienceOf(
    tx,
    {conversationId, kind},
    {position, senderId: sender.id},
  );
  // Those with a block against the quoted diver fetch the message, unquoted.
  const mustFetch = (
    replyTo ? await blockedRooms(tx, replyTo.sender.id) : []
  ).filter(room => kind === 'room' || rooms.includes(room));
  const event = message.seq === position ? messageCreated : messageChanged;
  return () => {
    realtime.emit(rooms, event, message, [...except, ...mustFetch]);
    realtime.emit(mustFetch, inboxChanged, {}, except);
  };
}
