import {and, eq, inArray, isNull, sql} from 'drizzle-orm';
import {DAY} from '../../models/time';
import type {Job} from '../context';
import type {Db} from '../db';
import {clearReactions} from '../reactions/queries';
import {records} from '../sync/tables';
import {EMPTIED, deleteThreads} from './store';
import {comments, threads} from './tables';

/** A deleted dive keeps its thread for as long as its own data is kept. */
export const purgeThreads: Job = {
  name: 'delete the comments of purged dives',
  everyMs: DAY,
  async run({db}) {
    const purged = await db
      .select({id: records.id})
      .from(threads)
      .innerJoin(records, eq(records.id, threads.targetId))
      .where(and(eq(threads.targetType, 'dive'), isNull(records.data)));
    for (const {id} of purged) {
      await db.transaction(async tx => {
        await deleteThreads(tx, 'dive', [id]);
        await clearReactions(tx, 'dive', [id]);
      });
    }
  },
};

/** Empties a diver's comments; others' replies to them stay. */
export async function emptyCommentsOf(tx: Db, authorId: string) {
  const isTheirs = and(
    eq(comments.authorId, authorId),
    eq(comments.deleted, false),
  );
  await tx
    .update(threads)
    .set({
      commentCount: sql`${threads.commentCount} - ${tx.$count(comments, and(isTheirs, eq(comments.threadId, threads.id)))}`,
    })
    .where(
      inArray(
        threads.id,
        tx.select({id: comments.threadId}).from(comments).where(isTheirs),
      ),
    );
  await tx.update(comments).set(EMPTIED).where(isTheirs);
}
