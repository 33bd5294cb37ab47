import {and, inArray} from 'drizzle-orm';
import {notFound} from '../../models/api/refusal';
import type {Db} from '../db';
import type {TargetKind} from '../targets';
import {HOSTS} from './hosts';
import {reachWatchers} from './live';
import {isShown} from './shown';
import {findStored, selectStored} from './store';
import {comments, threads} from './tables';
import {removeComment} from './write';

async function existing(db: Db, id: string) {
  const stored = await findStored(db, id);
  if (!stored) {
    throw notFound('comment');
  }
  return stored;
}

/** Lets a comment be reacted to, reported, removed and notified of. */
export const commentTarget: TargetKind = {
  async find(db, viewerId, ids) {
    const stored = await selectStored(db).where(
      and(
        inArray(comments.id, ids),
        isShown({viewerId, ownerId: threads.ownerId}, comments),
      ),
    );
    const paths = new Map<string, string>();
    for (const [type, host] of Object.entries(HOSTS)) {
      const targetIds = stored.flatMap(({target}) =>
        target.targetType === type ? target.targetId : [],
      );
      const hosted =
        targetIds.length > 0 ? await host.find(db, viewerId, targetIds) : [];
      hosted.forEach(({id, path}) => paths.set(type + id, path));
    }
    return stored.flatMap(({row: {id, authorId, text}, target}) => {
      const path = paths.get(target.targetType + target.targetId);
      return path ? {id, authorId, text, path: `${path}?commentId=${id}`} : [];
    });
  },

  async remove(context, id) {
    await removeComment(context, await existing(context.db, id));
  },

  async onReaction(_context, tx, id) {
    const {target, row} = await existing(tx, id);
    return reachWatchers(tx, target, row.authorId);
  },
};
