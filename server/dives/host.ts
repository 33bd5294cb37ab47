import {eq} from 'drizzle-orm';
import {unpackSamples} from '../../models/dive/profile';
import type {ThreadHost} from '../comments/hosts';
import {records} from '../sync/tables';
import {diveAudience} from './audience';
import {readPackedProfile} from './profile';
import {findVisibleDive, findVisibleDives} from './visibility';

export const divePath = (id: string) => `/dives/${id}`;

export const diveHost: ThreadHost = {
  async find(db, viewerId, ids) {
    const found = await findVisibleDives(db, viewerId, ids);
    return found.map(each => ({
      id: each.dive.id,
      ownerId: each.owner.id,
      path: divePath(each.dive.id),
      mayModerate: each.owner.id === viewerId,
      closed: !!each.dive.commentsOff,
    }));
  },

  async audience(db, id) {
    const [dive] = await db
      .select({ownerId: records.ownerId, visibility: records.visibility})
      .from(records)
      .where(eq(records.id, id));
    return dive?.visibility
      ? diveAudience(db, dive.ownerId, dive.visibility)
      : undefined;
  },

  async lastMomentSec(db, viewerId, id) {
    const found = await findVisibleDive(db, viewerId, id);
    const packed = found && (await readPackedProfile(db, found));
    return packed ? unpackSamples(packed).at(-1)?.tSec : undefined;
  },
};
