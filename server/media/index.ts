import {eq} from 'drizzle-orm';
import type {Feature} from '../context';
import {serveAvatar} from './avatar';
import {discardMedia, emptyTrash, removeUnusedMedia} from './cleanUp';
import {removeStaleIncoming} from './incoming';
import {serveMediaPass} from './pass';
import {serveFiles} from './read';
import {media} from './tables';
import {serveUploads} from './upload';

export const mediaFeature: Feature = {
  async serve(context, router) {
    await removeStaleIncoming(context);
    await serveUploads(context, router);
    serveMediaPass(context, router);
    serveFiles(context, router);
    serveAvatar(context, router);
  },
  jobs: [removeUnusedMedia],
  async beforeAccountDeleted(context, tx, accountId) {
    await discardMedia(context, tx, eq(media.ownerId, accountId));
    return () => emptyTrash(context);
  },
};
