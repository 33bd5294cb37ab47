import {eq} from 'drizzle-orm';
import {deleteMessage, editMessage} from '../../models/api/messages';
import {forbidden, notFound} from '../../models/api/refusal';
import type {Message} from '../../models/chat';
import {foldText} from '../../models/text';
import type {Context} from '../context';
import type {Db} from '../db';
import type {Router} from '../http/router';
import {spend} from '../limits';
import {clearReactions} from '../reactions/queries';
import {advance, lockMembership} from './access';
import {prepareBroadcast} from './broadcast';
import {WRITES} from './limits';
import {readMessage} from './queries';
import {messages} from './tables';

type Identity = Pick<Message, 'id' | 'conversationId'> & {senderId: string};

async function identify(db: Db, id: string): Promise<Identity> {
  const [row] = await db.select().from(messages).where(eq(messages.id, id));
  if (!row) {
    throw notFound('message');
  }
  return row;
}

/** Gives the message a new text, or deletes it when there is none. */
async function rewrite(
  context: Context,
  tx: Db,
  {id, conversationId, senderId}: Identity,
  text?: string,
) {
  const now = new Date(context.now());
  const {seq, kind} = await advance(tx, conversationId);
  const change = text
    ? {text, searchText: foldText(text), editedAt: now}
    : {text: '', searchText: '', diveId: null, replyToId: null, deletedAt: now};
  await tx
    .update(messages)
    .set({...change, seq})
    .where(eq(messages.id, id));
  if (!text) {
    await clearReactions(tx, 'message', [id]);
  }
  const message = await readMessage(tx, senderId, id);
  if (!message) {
    throw notFound('message');
  }
  const broadcast = await prepareBroadcast(context, tx, kind, message);
  return {message, broadcast};
}

async function revise(
  context: Context,
  diverId: string,
  {id, text}: {id: string; text?: string},
) {
  const {message, broadcast} = await context.db.transaction(async tx => {
    const identity = await identify(tx, id);
    await lockMembership(tx, identity.conversationId, diverId);
    if (identity.senderId !== diverId) {
      throw forbidden('Only its sender may change a message.');
    }
    const current = await readMessage(tx, diverId, id);
    if (!current || (current.deleted && text)) {
      throw notFound('message');
    }
    if (current.deleted || current.text === text) {
      return {message: current, broadcast: undefined};
    }
    await spend(context, WRITES, diverId, tx);
    return rewrite(context, tx, identity, text);
  });
  broadcast?.();
  return message;
}

/** The operator's removal, which members see as a deletion. */
export async function removeMessage(context: Context, id: string) {
  const {broadcast} = await context.db.transaction(async tx =>
    rewrite(context, tx, await identify(tx, id)),
  );
  broadcast();
}

export function serveRevisions(context: Context, router: Router) {
  router.diver(editMessage, ({diverId, input}) =>
    revise(context, diverId, input),
  );
  router.diver(deleteMessage, ({diverId, input}) =>
    revise(context, diverId, input),
  );
}
