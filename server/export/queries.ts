import {and, eq, inArray, not, sql} from 'drizzle-orm';
import type {Dive} from '../../models/dive';
import type {Gear} from '../../models/gear';
import type {Db} from '../db';
import {sites} from '../sites/tables';
import {readAttachments} from '../sync/queries';
import {attachments, records} from '../sync/tables';

/** One statement, so the file shows the logbook at a single moment. */
export async function readLogbook(db: Db, ownerId: string) {
  const rows = await db
    .select({type: records.type, data: records.data, profileId: attachments.id})
    .from(records)
    .leftJoin(
      attachments,
      and(
        eq(attachments.recordId, records.id),
        sql`${attachments.id}::text = ${records.data} -> 'profile' ->> 'id'`,
      ),
    )
    .where(
      and(
        eq(records.ownerId, ownerId),
        inArray(records.type, ['dive', 'gear']),
        not(records.deleted),
      ),
    );
  const dives: Dive[] = [];
  const gear: Gear[] = [];
  let missingProfiles = 0;
  for (const {type, data, profileId} of rows) {
    if (type === 'gear') {
      gear.push(data as Gear);
    } else if (data?.profile && !profileId) {
      missingProfiles++;
      dives.push({...(data as Dive), profile: undefined});
    } else {
      dives.push(data as Dive);
    }
  }
  return {dives, gear, missingProfiles};
}

export async function readProfiles(db: Db, ownerId: string, dives: Dive[]) {
  const wanted = dives.flatMap(({id, profile}) =>
    profile ? {recordId: id, id: profile.id} : [],
  );
  const contents = await readAttachments(db, ownerId, wanted);
  return new Map(wanted.map(({recordId}, i) => [recordId, contents[i] ?? '']));
}

export async function readSitePositions(db: Db, ownerId: string) {
  const visited = db
    .select({id: sql`(${records.data} ->> 'siteId')::uuid`})
    .from(records)
    .where(eq(records.ownerId, ownerId));
  const rows = await db
    .select({id: sites.id, lat: sites.lat, lng: sites.lng})
    .from(sites)
    .where(inArray(sites.id, visited));
  return new Map(rows.map(site => [site.id, site]));
}
