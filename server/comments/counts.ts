import {
  and,
  eq,
  exists,
  gt,
  inArray,
  ne,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import {threadIdOf, type ThreadTarget} from '../../models/comments';
import type {Db} from '../db';
import {hiddenAuthors, isShown} from './shown';
import {comments, threadReaders, threads} from './tables';

/** For a row of `threads`. It costs as much as is hidden, not as is shown. */
export const countFor = (db: Db, viewerId: string) =>
  sql`${threads.commentCount} - ${db.$count(
    comments,
    and(
      eq(comments.threadId, threads.id),
      not(comments.deleted),
      sql`${comments.authorId} = any(array${hiddenAuthors(viewerId, threads.ownerId)})`,
    ),
  )}`.mapWith(Number);

export const readerIs = (diverId: string) =>
  and(
    eq(threadReaders.threadId, threads.id),
    eq(threadReaders.diverId, diverId),
  );

/** Counts for dives or posts that the caller has found the viewer may see. */
export async function commentCounts(
  db: Db,
  viewerId: string,
  targetType: ThreadTarget['targetType'],
  ids: string[],
) {
  const rows = await db
    .select({id: threads.targetId, count: countFor(db, viewerId)})
    .from(threads)
    .leftJoin(threadReaders, readerIs(viewerId))
    .where(
      inArray(
        threads.id,
        ids.map(targetId => threadIdOf({targetType, targetId})),
      ),
    );
  const counts = new Map(rows.map(({id, count}) => [id, count]));
  return (id: string) => counts.get(id) ?? 0;
}

/** The state of those of an owner's threads that meet a condition. */
export function readActivity(db: Db, ownerId: string, condition?: SQL) {
  const unread = db
    .select({id: comments.id})
    .from(comments)
    .where(
      and(
        eq(comments.threadId, threads.id),
        gt(comments.position, sql`coalesce(${threadReaders.readPosition}, 0)`),
        ne(comments.authorId, ownerId),
        isShown({viewerId: ownerId, ownerId}, comments),
      ),
    );
  return db
    .select({
      targetType: threads.targetType,
      targetId: threads.targetId,
      count: countFor(db, ownerId),
      unread: exists(unread).mapWith(Boolean),
    })
    .from(threads)
    .leftJoin(threadReaders, readerIs(ownerId))
    .where(and(eq(threads.ownerId, ownerId), condition));
}
