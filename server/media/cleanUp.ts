import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  lte,
  not,
  type SQL,
} from 'drizzle-orm';
import {MEDIA_SIZES} from '../../models/media';
import {DAY} from '../../models/time';
import type {Context, Job} from '../context';
import type {Db} from '../db';
import {removeStaleIncoming} from './incoming';
import {openMediaStore} from './store';
import {fileKey, media, mediaTrash} from './tables';
import {isInUse} from './uses';

export const UNUSED_MEDIA_LIFETIME = 30 * DAY;
const BATCH = 1000;

/** Deletes rows; call `emptyTrash` for their files once `tx` is committed. */
export async function discardMedia({now}: Context, tx: Db, which: SQL) {
  const gone = await tx
    .delete(media)
    .where(which)
    .returning({storageKey: media.storageKey});
  const dueAt = new Date(now());
  for (let i = 0; i < gone.length; i += BATCH) {
    await tx
      .insert(mediaTrash)
      .values(gone.slice(i, i + BATCH).map(row => ({...row, dueAt})));
  }
}

/** For media that a deleted post or a replaced avatar named. */
export const discardIfUnused = (context: Context, tx: Db, ids: string[]) =>
  discardMedia(context, tx, and(inArray(media.id, ids), not(isInUse(tx)))!);

/** Never rejects: what fails stays in the trash for the next time. */
export async function emptyTrash({db, now, config, log}: Context) {
  const store = openMediaStore(config);
  try {
    const due = await db
      .select()
      .from(mediaTrash)
      .where(lte(mediaTrash.dueAt, new Date(now())));
    for (const {storageKey} of due) {
      await Promise.all(
        MEDIA_SIZES.map(size => store.delete(fileKey(storageKey, size))),
      );
      await db.delete(mediaTrash).where(eq(mediaTrash.storageKey, storageKey));
    }
  } catch (error) {
    log.error({err: error}, 'media files were not deleted');
  }
}

export const removeUnusedMedia: Job = {
  name: 'remove unused media',
  everyMs: DAY,
  async run(context) {
    const {db, now} = context;
    const {unusedSince} = media;
    await db
      .update(media)
      .set({unusedSince: null})
      .where(and(isNotNull(unusedSince), isInUse(db)));
    await db
      .update(media)
      .set({unusedSince: new Date(now())})
      .where(and(isNull(unusedSince), not(isInUse(db))));
    const isDue = lte(unusedSince, new Date(now() - UNUSED_MEDIA_LIFETIME));
    await db.transaction(tx =>
      discardMedia(context, tx, and(isDue, not(isInUse(tx)))!),
    );
    await emptyTrash(context);
    await removeStaleIncoming(context);
  },
};
