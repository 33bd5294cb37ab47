import {and, eq, gt, sql} from 'drizzle-orm';
import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';
import * as api from '../../models/api/comments';
import type {Feature} from '../context';
import type {Db} from '../db';
import {emptyCommentsOf, purgeThreads} from './cleanUp';
import {readActivity} from './counts';
import {openThread, type OpenThread} from './hosts';
import {announceActivity, serveWatching} from './live';
import {readAround, readPage, readThread} from './read';
import {lockThread} from './store';
import {threadReaders, threads} from './tables';
import {commentTarget} from './target';
import {addComment, deleteComment, editComment} from './write';

const updateReader = (
  db: Db,
  thread: OpenThread,
  change: PgUpdateSetSource<typeof threadReaders>,
) =>
  db.transaction(async tx => {
    const reader = {threadId: thread.id, diverId: thread.viewerId};
    await lockThread(tx, thread);
    await tx.insert(threadReaders).values(reader).onConflictDoNothing();
    await tx
      .update(threadReaders)
      .set(change)
      .where(
        and(
          eq(threadReaders.threadId, reader.threadId),
          eq(threadReaders.diverId, reader.diverId),
        ),
      );
  });

export const commentsFeature: Feature = {
  serve(context, router) {
    const {db} = context;
    serveWatching(context);

    router.diver(api.getThread, async ({input, diverId}) =>
      readThread(db, await openThread(db, diverId, input)),
    );
    router.diver(api.listComments, async ({input, diverId}) =>
      readPage(db, await openThread(db, diverId, input), input),
    );
    router.diver(api.locateComment, async ({input, diverId}) =>
      readAround(db, await openThread(db, diverId, input), input.id),
    );
    router.diver(api.listThreadActivity, async ({input, diverId}) => ({
      threads: await readActivity(
        db,
        diverId,
        and(
          eq(threads.targetType, input.targetType),
          gt(threads.commentCount, 0),
        ),
      ),
    }));

    router.diver(api.addComment, ({input, diverId}) =>
      addComment(context, diverId, input),
    );
    router.diver(api.editComment, ({input, diverId}) =>
      editComment(context, diverId, input),
    );
    router.diver(api.deleteComment, ({input, diverId}) =>
      deleteComment(context, diverId, input),
    );

    router.diver(api.muteThread, async ({input, diverId}) => {
      await updateReader(db, await openThread(db, diverId, input), {
        muted: input.muted,
      });
      return {};
    });
    router.diver(api.markThreadRead, async ({input, diverId}) => {
      const thread = await openThread(db, diverId, input);
      const latest = db
        .select({seq: threads.seq})
        .from(threads)
        .where(eq(threads.id, thread.id));
      await updateReader(db, thread, {
        readPosition: sql`greatest(${threadReaders.readPosition}, least(${input.position}, ${latest}))`,
      });
      await announceActivity(context, diverId, thread.target);
      return {};
    });
  },
  targets: {comment: commentTarget},
  jobs: [purgeThreads],
  beforeAccountDeleted: (_context, tx, accountId) =>
    emptyCommentsOf(tx, accountId),
};
