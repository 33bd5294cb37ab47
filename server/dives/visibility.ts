import {and, eq, inArray, sql} from 'drizzle-orm';
import {showDive} from '../../models/dive/shown';
import {accounts, diverColumns, profiles} from '../accounts/tables';
import {isOnBuddyList} from '../buddies/links';
import type {Db} from '../db';
import {notBlocked} from '../people/blocks';
import {records} from '../sync/tables';

const {ownerId, visibility} = records;

/** Who may see a dive, as a condition on `records`. A deleted dive has no visibility. */
export const diveVisibleTo = (viewerId: string) =>
  sql`(${eq(records.type, 'dive')} and ${visibility} is not null and (
    ${eq(ownerId, viewerId)} or (
      (${visibility} = 'public'
        or (${visibility} = 'buddies' and ${isOnBuddyList(ownerId, viewerId)}))
      and ${notBlocked(viewerId, ownerId)}
      and (select ${accounts.suspendedAt} is null from ${accounts}
        where ${accounts.id} = ${ownerId})
    )
  ))`;

/** Dives with their owners. Pass each row through `shownRow` before it leaves. */
export const selectDives = (db: Db) =>
  db
    .select({data: records.data, owner: diverColumns})
    .from(records)
    .innerJoin(profiles, eq(profiles.id, ownerId));

export const shownRow = ({
  data,
  owner,
}: Awaited<ReturnType<typeof selectDives>>[number]) => ({
  dive: showDive(data),
  owner,
});
export type VisibleDive = ReturnType<typeof shownRow>;

/** Those of the dives that the viewer may see, as others see them. */
export async function findVisibleDives(
  db: Db,
  viewerId: string,
  ids: string[],
) {
  const rows =
    ids.length === 0
      ? []
      : await selectDives(db).where(
          and(inArray(records.id, ids), diveVisibleTo(viewerId)),
        );
  return rows.map(shownRow);
}

export const findVisibleDive = async (db: Db, viewerId: string, id: string) =>
  (await findVisibleDives(db, viewerId, [id])).at(0);
