import {and, eq, gt, inArray, lt, lte, sql} from 'drizzle-orm';
import type {AttachmentRef} from '../../models/api/sync';
import {DAY} from '../../models/time';
import {accounts} from '../accounts/tables';
import type {Job} from '../context';
import type {Db} from '../db';
import {attachments, records, syncCounters} from './tables';

const TOMBSTONE_DATA_LIFETIME = 30 * DAY;

export async function changesAfter(
  db: Db,
  ownerId: string,
  after: number,
  limit: number,
) {
  const [counter = {version: 0, lost: []}] = await db
    .select()
    .from(syncCounters)
    .where(eq(syncCounters.ownerId, ownerId));
  const {type, id, version, deleted, data} = records;
  const page = await db
    .select({type, id, version, deleted, data})
    .from(records)
    .where(
      and(
        eq(records.ownerId, ownerId),
        gt(version, after),
        lte(version, counter.version),
      ),
    )
    .orderBy(version)
    .limit(limit);
  const cursor = page[limit - 1]?.version ?? counter.version;
  return {
    records: page,
    cursor,
    more: cursor < counter.version,
    accountId: ownerId,
    lost: counter.lost,
  };
}

/** The contents of one owner's attachments, in order; null where there is none. */
export async function readAttachments(
  db: Db,
  ownerId: string,
  wanted: AttachmentRef[],
) {
  const rows = await db
    .select({
      recordId: attachments.recordId,
      id: attachments.id,
      content: attachments.content,
    })
    .from(attachments)
    .innerJoin(records, eq(records.id, attachments.recordId))
    .where(
      and(
        eq(records.ownerId, ownerId),
        inArray(
          attachments.recordId,
          wanted.map(({recordId}) => recordId),
        ),
        inArray(
          attachments.id,
          wanted.map(({id}) => id),
        ),
      ),
    );
  const contents = new Map(
    rows.map(row => [row.recordId + row.id, row.content]),
  );
  return wanted.map(({recordId, id}) => contents.get(recordId + id) ?? null);
}

/**
 * After a restore, moves each counter past any version that was given out
 * since the backup, and notes the gap so that devices send it again.
 */
export async function markLostVersions(tx: Db, now: number) {
  // No account saves a thousand records a millisecond.
  const upTo = now * 1000;
  await tx.execute(sql`
    insert into ${syncCounters} (owner_id) select id from ${accounts} on conflict do nothing`);
  await tx.update(syncCounters).set({
    version: upTo,
    lost: sql`${syncCounters.lost} || jsonb_build_object('after', ${syncCounters.version}, 'upTo', ${upTo}::bigint)`,
  });
}

export const purgeTombstones: Job = {
  name: 'purge deleted records',
  everyMs: DAY,
  async run({db, now}) {
    const isDue = and(
      sql`${records.deleted} and ${records.data} is not null`,
      lt(records.storedAt, new Date(now() - TOMBSTONE_DATA_LIFETIME)),
    );
    await db.transaction(async tx => {
      const due = tx
        .select({id: records.id})
        .from(records)
        .where(isDue)
        .for('update');
      await tx.delete(attachments).where(inArray(attachments.recordId, due));
      await tx.update(records).set({data: null, stamps: []}).where(isDue);
    });
  },
};
