import {setAvatar} from '../../models/api/media';
import type {PickedMedia} from '../../models/media';
import {Unreachable} from '../api/errors';
import type {Workspace} from '../workspace';
import {uploadsOf} from './uploads';

/** Needs a connection. Without a photo, it removes the avatar. */
export async function changeAvatar(workspace: Workspace, photo?: PickedMedia) {
  const uploads = uploadsOf(workspace);
  const mediaId = photo ? await uploads.keep(photo) : null;
  if (mediaId) {
    const outcome = await uploads.send(mediaId);
    await uploads.forget([mediaId]);
    if (outcome.phase !== 'sent') {
      throw 'error' in outcome ? outcome.error : new Unreachable('offline');
    }
  }
  await workspace.api.call(setAvatar, {mediaId});
  void workspace.queries.invalidateQueries();
}
