import {and, eq, inArray} from 'drizzle-orm';
import {mentionedHandles} from '../../models/richText';
import {profiles} from '../accounts/tables';
import type {Context} from '../context';
import type {Db} from '../db';
import {notify} from '../notifications/notify';
import type {OpenThread} from './hosts';
import {threadReaders, type CommentRow} from './tables';

type Reason = 'mention' | 'reply' | 'comment';
type Recipient = [diverId: string | null | undefined, reason: Reason];

const handlesIn = ({text}: CommentRow) => mentionedHandles(text);

async function mentioned(db: Db, handles: string[]) {
  const rows =
    handles.length === 0
      ? []
      : await db
          .select({id: profiles.id})
          .from(profiles)
          .where(inArray(profiles.handle, handles));
  return rows.map(({id}): Recipient => [id, 'mention']);
}

/**
 * Each diver gets one notification, for the last of their reasons. `notify`
 * leaves out whoever may not see the comment, so a mention reveals nothing.
 */
async function notifyOnce(
  context: Context,
  thread: OpenThread,
  comment: CommentRow,
  recipients: Recipient[],
) {
  const reasons = new Map(
    recipients.flatMap(([id, reason]) => (id ? [[id, reason] as const] : [])),
  );
  const muted = await context.db
    .select({id: threadReaders.diverId})
    .from(threadReaders)
    .where(
      and(
        eq(threadReaders.threadId, thread.id),
        inArray(threadReaders.diverId, [...reasons.keys()]),
        eq(threadReaders.muted, true),
      ),
    );
  muted.forEach(({id}) => reasons.delete(id));
  for (const kind of new Set(reasons.values())) {
    await notify(context, {
      kind,
      to: [...reasons.keys()].filter(id => reasons.get(id) === kind),
      actorId: thread.viewerId,
      about: {type: thread.target.targetType, id: thread.target.targetId},
      at: {type: 'comment', id: comment.id},
    });
  }
}

export const notifyOfComment = async (
  context: Context,
  thread: OpenThread,
  comment: CommentRow,
  answered?: CommentRow,
) =>
  notifyOnce(context, thread, comment, [
    [thread.ownerId, 'comment'],
    ...(await mentioned(context.db, handlesIn(comment))),
    [answered?.deleted ? undefined : answered?.authorId, 'reply'],
  ]);

export async function notifyOfEdit(
  context: Context,
  thread: OpenThread,
  before: CommentRow,
  after: CommentRow,
) {
  const known = handlesIn(before);
  const added = handlesIn(after).filter(handle => !known.includes(handle));
  await notifyOnce(context, thread, after, await mentioned(context.db, added));
}
