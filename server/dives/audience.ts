import type {Visibility} from '../../models/dive';
import {buddyIdsOf} from '../buddies/links';
import type {Audience} from '../comments/audience';
import type {Db} from '../db';

/** `diveVisibleTo` from the other side: whom a live event about a dive may reach. */
export async function diveAudience(
  db: Db,
  ownerId: string,
  visibility: Visibility,
): Promise<Audience> {
  if (visibility === 'public') {
    return {ownerId, divers: 'all'};
  }
  const buddies = visibility === 'buddies' ? await buddyIdsOf(db, ownerId) : [];
  return {ownerId, divers: [ownerId, ...buddies]};
}
