import type {Db} from '../db';
import {readAttachments} from '../sync/queries';
import type {VisibleDive} from './visibility';

export async function readPackedProfile(db: Db, {dive, owner}: VisibleDive) {
  const [packed] = dive.profile
    ? await readAttachments(db, owner.id, [
        {recordId: dive.id, id: dive.profile.id},
      ])
    : [];
  return packed ?? null;
}
