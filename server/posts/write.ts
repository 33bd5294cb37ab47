import {and, eq, inArray, type SQL} from 'drizzle-orm';
import type {NewPost} from '../../models/api/posts';
import {Refusal, notFound} from '../../models/api/refusal';
import {HOUR} from '../../models/time';
import {deleteThreads} from '../comments/store';
import type {Context} from '../context';
import type {Db} from '../db';
import {findVisibleDive} from '../dives/visibility';
import {rateLimit, spend} from '../limits';
import {discardIfUnused, emptyTrash} from '../media/cleanUp';
import {media} from '../media/tables';
import {requireStaff} from '../pages/roles';
import {clearReactions} from '../reactions/queries';
import {posts} from './tables';

const POSTS = rateLimit('posts', 60, HOUR);
const BATCH = 1000;

async function checkParts(tx: Db, writerId: string, post: NewPost) {
  const {pageId, diveId, mediaIds} = post;
  if (pageId) {
    await requireStaff(tx, pageId, writerId);
  }
  if (
    diveId &&
    (await findVisibleDive(tx, writerId, diveId))?.owner.id !== writerId
  ) {
    throw notFound('dive');
  }
  // The update also keeps the clean-up off them until the post is committed.
  const uploaded = await tx
    .update(media)
    .set({unusedSince: null})
    .where(and(inArray(media.id, mediaIds), eq(media.ownerId, writerId)))
    .returning({id: media.id});
  if (uploaded.length < mediaIds.length) {
    throw new Refusal(409, 'mediaMissing', 'Upload all of the media first.');
  }
}

export function publish(context: Context, writerId: string, post: NewPost) {
  return context.db.transaction(async tx => {
    // First, as it makes one diver's requests take turns.
    await spend(context, POSTS, writerId, tx);
    const [earlier] = await tx
      .select()
      .from(posts)
      .where(eq(posts.id, post.id));
    if (!earlier) {
      await checkParts(tx, writerId, post);
      await tx
        .insert(posts)
        .values({...post, writerId, createdAt: new Date(context.now())});
    } else if (earlier.writerId !== writerId) {
      throw new Refusal(409, 'conflict', 'Another post has this id.');
    }
  });
}

/** With their comments, reactions and media. Call `emptyTrash` after the commit. */
export async function deletePosts(context: Context, tx: Db, which: SQL) {
  const gone = await tx.delete(posts).where(which).returning();
  for (let i = 0; i < gone.length; i += BATCH) {
    const batch = gone.slice(i, i + BATCH);
    const ids = batch.map(({id}) => id);
    await deleteThreads(tx, 'post', ids);
    await clearReactions(tx, 'post', ids);
    await discardIfUnused(
      context,
      tx,
      batch.flatMap(({mediaIds}) => mediaIds),
    );
  }
}

export async function removePost(context: Context, id: string) {
  await context.db.transaction(tx =>
    deletePosts(context, tx, eq(posts.id, id)),
  );
  await emptyTrash(context);
}
