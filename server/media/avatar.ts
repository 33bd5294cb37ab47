import {eq} from 'drizzle-orm';
import {setAvatar} from '../../models/api/media';
import {notFound} from '../../models/api/refusal';
import {announceAccountChange, readAccount} from '../accounts/queries';
import {profiles} from '../accounts/tables';
import type {Context} from '../context';
import type {Router} from '../http/router';
import {discardIfUnused, emptyTrash} from './cleanUp';
import {findOwnMedia} from './upload';

export function serveAvatar(context: Context, router: Router) {
  router.diver(setAvatar, async ({input: {mediaId}, diverId}) => {
    await context.db.transaction(async tx => {
      const isOwn = eq(profiles.id, diverId);
      const [old] = await tx.select().from(profiles).where(isOwn).for('update');
      const photo = mediaId && (await findOwnMedia(tx, diverId, mediaId));
      if (mediaId && (!photo || photo.kind !== 'photo')) {
        throw notFound('photo');
      }
      await tx.update(profiles).set({avatarMediaId: mediaId}).where(isOwn);
      if (old?.avatarMediaId) {
        await discardIfUnused(context, tx, [old.avatarMediaId]);
      }
    });
    await emptyTrash(context);
    await announceAccountChange(context, diverId);
    return readAccount(context.db, diverId);
  });
}
