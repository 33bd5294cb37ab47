import {and, eq, inArray, isNull} from 'drizzle-orm';
import {notFound} from '../../models/api/refusal';
import {chatPath} from '../../models/chat';
import type {Db} from '../db';
import type {TargetKind} from '../targets';
import {advance, hasAccess, visibleTo} from './access';
import {audienceOf} from './audience';
import {removeMessage} from './revise';
import {conversations, members, messages} from './tables';

/** Those of the messages that the viewer may see and that are not deleted. */
export async function findVisible(db: Db, viewerId: string, ids: string[]) {
  const found = await db
    .select({message: messages})
    .from(members)
    .innerJoin(conversations, hasAccess)
    .innerJoin(messages, visibleTo(members))
    .where(
      and(
        eq(members.diverId, viewerId),
        inArray(messages.id, ids),
        isNull(messages.deletedAt),
      ),
    );
  return found.map(({message}) => message);
}

/** Messages as things to react to, report and be notified of. */
export const messageTarget: TargetKind = {
  async find(db, viewerId, ids) {
    const found = await findVisible(db, viewerId, ids);
    return found.map(({id, senderId, text, conversationId}) => ({
      id,
      authorId: senderId,
      text,
      path: chatPath(conversationId, id),
    }));
  },

  remove: removeMessage,

  async onReaction(_context, tx, id) {
    const isStanding = and(eq(messages.id, id), isNull(messages.deletedAt));
    const [known] = await tx.select().from(messages).where(isStanding);
    const conversation = known && (await advance(tx, known.conversationId));
    const [message] = conversation
      ? await tx
          .update(messages)
          .set({seq: conversation.seq})
          .where(isStanding)
          .returning()
      : [];
    if (!conversation || !message) {
      throw notFound('message');
    }
    return {
      ...(await audienceOf(tx, conversation, message)),
      position: {streamId: message.conversationId, seq: message.seq},
    };
  },
};
