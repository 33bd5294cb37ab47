import type {Diver} from '../../models/account';
import type {Message} from '../../models/chat';
import {NO_REACTIONS} from '../../models/reaction';
import {MINUTE} from '../../models/time';
import type {OutboxItem} from '../outbox';
import type {MessageAction} from './queue';
import type {ConversationState} from './store';

export type QueuedAction = OutboxItem<MessageAction>;

const RUN_GAP = 5 * MINUTE;

export interface MessageRow {
  message: Message;
  /** The diver's latest action on it that the server has not confirmed. */
  queued?: QueuedAction;
  startsDay: boolean;
  startsUnread: boolean;
  /** The first of one sender's messages in a row. */
  startsRun: boolean;
  seen: boolean;
}

export const isUnsent = (message: Message) => message.position === 0;

function withQueued(messages: Message[], queued: QueuedAction[], me: Diver) {
  const byId = new Map<string, Pick<MessageRow, 'message' | 'queued'>>(
    [...messages].reverse().map(message => [message.id, {message}]),
  );
  for (const item of queued) {
    const {payload, createdAt} = item;
    const {id, conversationId} = payload;
    const known = byId.get(id)?.message;
    if (payload.action === 'send' && !known) {
      const message = {
        id,
        conversationId,
        createdAt,
        position: 0,
        seq: 0,
        sender: me,
        asPageId: null,
        text: payload.text,
        replyTo: payload.replyTo ?? null,
        diveId: payload.diveId ?? null,
        deleted: false,
        edited: false,
        reactions: NO_REACTIONS,
      };
      byId.set(id, {message, queued: item});
    } else if (payload.action !== 'send' && known) {
      const change =
        payload.action === 'edit'
          ? {text: payload.text, edited: true}
          : {deleted: !item.refusal};
      byId.set(id, {message: {...known, ...change}, queued: item});
    }
  }
  return [...byId.values()];
}

const dayOf = ({createdAt}: Message) => new Date(createdAt).toDateString();

/** What the screen lists, newest first, with the outbox laid over the history. */
export function messageRows(
  {transcript, conversation, opened}: ConversationState,
  queued: QueuedAction[],
  me: Diver,
): MessageRow[] {
  const messages = transcript?.messages ?? [];
  const firstUnread = messages
    .filter(
      ({position, sender}) =>
        opened &&
        position > opened.readPosition &&
        position <= opened.seq &&
        sender.id !== me.id,
    )
    .at(-1);
  const seenTo =
    conversation?.kind === 'direct' ? conversation.seenPosition : 0;
  return withQueued(messages, queued, me)
    .map((row, index, all) => {
      const {message} = row;
      const before = all[index - 1]?.message;
      const startsDay = !before || dayOf(before) !== dayOf(message);
      const startsUnread = message.id === firstUnread?.id;
      return {
        ...row,
        startsDay,
        startsUnread,
        startsRun:
          startsDay ||
          startsUnread ||
          before.sender.id !== message.sender.id ||
          Date.parse(message.createdAt) - Date.parse(before.createdAt) >
            RUN_GAP,
        seen: !isUnsent(message) && message.position <= seenTo,
      };
    })
    .reverse();
}
