import {and, eq, inArray} from 'drizzle-orm';
import {
  postMessage,
  sendMessage,
  type NewMessage,
} from '../../models/api/messages';
import {Refusal, notFound} from '../../models/api/refusal';
import {isAbandoned, type Message} from '../../models/chat';
import {NO_REACTIONS} from '../../models/reaction';
import {mentionedHandles} from '../../models/richText';
import {foldText} from '../../models/text';
import {profiles} from '../accounts/tables';
import type {Context} from '../context';
import type {Db} from '../db';
import type {Router} from '../http/router';
import {spend} from '../limits';
import {notify} from '../notifications/notify';
import {advance, lockMembership, visibleTo, type Membership} from './access';
import {prepareBroadcast} from './broadcast';
import {WRITES} from './limits';
import {readExcerpts, readMessage, toBody} from './queries';
import {admitMessage} from './requests';
import {members, messages} from './tables';

async function store(
  context: Context,
  tx: Db,
  sender: Membership,
  {id, conversationId, text, replyToId, diveId}: NewMessage,
): Promise<Message> {
  if (isAbandoned({...sender, peer: sender.peerId})) {
    throw notFound('diver');
  }
  await spend(context, WRITES, sender.diverId, tx);
  await admitMessage(context, tx, sender);
  // A reply written offline still goes when what it quotes has gone meanwhile.
  const [replyTo] = (
    await readExcerpts(tx, replyToId ? [replyToId] : [], visibleTo(sender))
  ).values();
  const createdAt = new Date(context.now());
  const {seq} = await advance(tx, conversationId, createdAt);
  const [row] = await tx
    .insert(messages)
    .values({
      id,
      conversationId,
      position: seq,
      seq,
      senderId: sender.diverId,
      asPageId: sender.asPage ? sender.pageId : null,
      text,
      searchText: foldText(text),
      replyToId: replyTo?.id,
      diveId,
      createdAt,
    })
    .onConflictDoNothing()
    .returning();
  if (!row) {
    throw idInUse();
  }
  return {...toBody(row, sender.diver, replyTo), reactions: NO_REACTIONS};
}

const idInUse = () =>
  new Refusal(409, 'conflict', 'Another message has this id.');

/** In groups and rooms, which are often muted, tells those who are addressed. */
async function notifyAddressed(context: Context, message: Message) {
  const {id, conversationId, text, sender, replyTo} = message;
  const handles = mentionedHandles(text);
  const mentioned =
    handles.length > 0
      ? await context.db
          .select({id: profiles.id})
          .from(profiles)
          .innerJoin(members, eq(members.diverId, profiles.id))
          .where(
            and(
              inArray(profiles.handle, handles),
              eq(members.conversationId, conversationId),
              eq(members.status, 'active'),
            ),
          )
      : [];
  const to = mentioned.map(diver => diver.id);
  const event = {actorId: sender.id, about: {type: 'message', id}} as const;
  if (to.length > 0) {
    await notify(context, {...event, kind: 'mention', to});
  }
  if (replyTo && !to.includes(replyTo.sender.id)) {
    await notify(context, {...event, kind: 'reply', to: [replyTo.sender.id]});
  }
}

async function send(context: Context, diverId: string, input: NewMessage) {
  const sent = await context.db.transaction(async tx => {
    const sender = await lockMembership(tx, input.conversationId, diverId);
    const earlier = await readMessage(tx, diverId, input.id);
    if (
      earlier &&
      (earlier.sender.id !== diverId ||
        earlier.conversationId !== input.conversationId)
    ) {
      throw idInUse();
    }
    const message = earlier ?? (await store(context, tx, sender, input));
    return {
      message,
      // A repeat is broadcast again: the first server may have died before it could.
      broadcast:
        message.seq === message.position
          ? await prepareBroadcast(context, tx, sender.kind, message)
          : undefined,
      notifies: !earlier && ['group', 'room'].includes(sender.kind),
    };
  });
  sent.broadcast?.();
  if (sent.notifies) {
    await notifyAddressed(context, sent.message);
  }
  return sent.message;
}

export function serveSending(context: Context, router: Router) {
  const handle = ({diverId, input}: {diverId: string; input: NewMessage}) =>
    send(context, diverId, input);
  router.diver(postMessage, handle);
  context.realtime.handle(sendMessage, handle);
}
