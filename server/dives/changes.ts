import isEqual from 'fast-deep-equal';
import {divesChanged} from '../../models/api/dives';
import {isNarrower, showDive} from '../../models/dive/shown';
import {diversIn, watchersIn} from '../comments/audience';
import type {ChangedRecord, Context} from '../context';
import {diveAudience} from './audience';

const SHOWN = ['buddies', 'public'] as const;

/**
 * A withdrawn dive may be in any list or card, so all who could see it are
 * told. Any other change that shows goes only to those who have it open.
 */
export async function announceDiveChanges(
  {db, realtime}: Context,
  ownerId: string,
  records: ChangedRecord[],
) {
  const changes = records
    .filter(({type}) => type === 'dive')
    .map(({id, before, after}) => ({
      id,
      before: before && showDive(before),
      after: after && showDive(after),
    }));

  for (const visibility of SHOWN) {
    const withdrawn = changes.filter(
      ({before, after}) =>
        before?.visibility === visibility &&
        isNarrower(after?.visibility ?? 'private', visibility),
    );
    const edited = changes.filter(
      ({before, after}) =>
        after?.visibility === visibility && !isEqual(before, after),
    );
    if (withdrawn.length + edited.length === 0) {
      continue;
    }
    const audience = await diveAudience(db, ownerId, visibility);
    const {rooms, except} = await diversIn(db, audience);
    if (withdrawn.length > 0) {
      realtime.emit(
        rooms,
        divesChanged,
        {ids: withdrawn.map(({id}) => id)},
        except,
      );
    }
    for (const {id} of edited) {
      const watchers = watchersIn(audience, {targetType: 'dive', targetId: id});
      realtime.emit(watchers, divesChanged, {ids: [id]}, except);
    }
  }
}
