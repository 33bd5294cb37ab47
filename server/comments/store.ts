import {and, eq, sql} from 'drizzle-orm';
import {notFound} from '../../models/api/refusal';
import {threadIdOf, type ThreadTarget} from '../../models/comments';
import {diverColumns, profiles} from '../accounts/tables';
import type {Db} from '../db';
import {clearReactions} from '../reactions/queries';
import type {OpenThread} from './hosts';
import {comments, threads, type CommentRow} from './tables';

export const EMPTIED = {deleted: true, text: '', tSec: null};

/** Comments with their authors and threads, whoever may see them. */
export const selectStored = (db: Db) =>
  db
    .select({
      row: comments,
      author: diverColumns,
      target: {targetType: threads.targetType, targetId: threads.targetId},
      ownerId: threads.ownerId,
    })
    .from(comments)
    .innerJoin(threads, eq(threads.id, comments.threadId))
    .leftJoin(profiles, eq(profiles.id, comments.authorId));
export type Stored = Awaited<ReturnType<typeof selectStored>>[number];

export const findStored = async (db: Db, id: string) =>
  (await selectStored(db).where(eq(comments.id, id))).at(0);

export async function requireStored(db: Db, target: ThreadTarget, id: string) {
  const stored = await findStored(db, id);
  if (stored?.row.threadId !== threadIdOf(target)) {
    throw notFound('comment');
  }
  return stored;
}

/** Creates the thread's row if this is its first use, and holds it until the commit. */
export async function lockThread(tx: Db, {id, target, ownerId}: OpenThread) {
  await tx
    .insert(threads)
    .values({id, ...target, ownerId})
    .onConflictDoUpdate({target: threads.id, set: {ownerId}});
}

/** Takes the thread's next number for a change that adds `added` comments. */
export async function nextSeq(tx: Db, threadId: string, added: -1 | 0 | 1) {
  const [thread] = await tx
    .update(threads)
    .set({
      seq: sql`${threads.seq} + 1`,
      commentCount: sql`${threads.commentCount} + ${added}`,
    })
    .where(eq(threads.id, threadId))
    .returning({seq: threads.seq});
  if (!thread) {
    throw notFound('thread');
  }
  return thread.seq;
}

/** Resolves to nothing when the comment is deleted already. */
export async function changeComment(
  tx: Db,
  {id, threadId}: CommentRow,
  change: typeof EMPTIED | {text: string; edited: true},
) {
  const version = await nextSeq(tx, threadId, 0);
  const [row] = await tx
    .update(comments)
    .set({...change, version})
    .where(and(eq(comments.id, id), eq(comments.deleted, false)))
    .returning();
  if (row?.deleted) {
    await nextSeq(tx, threadId, -1);
    await clearReactions(tx, 'comment', [id]);
  }
  return row;
}

/** For dives or posts that are gone for good. */
export async function deleteThreads(
  tx: Db,
  targetType: ThreadTarget['targetType'],
  ids: string[],
) {
  for (const targetId of ids) {
    const threadId = threadIdOf({targetType, targetId});
    const removed = await tx
      .delete(comments)
      .where(eq(comments.threadId, threadId))
      .returning({id: comments.id});
    await clearReactions(
      tx,
      'comment',
      removed.map(({id}) => id),
    );
    await tx.delete(threads).where(eq(threads.id, threadId));
  }
}
