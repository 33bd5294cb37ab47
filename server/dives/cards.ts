import {and, desc, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import {diveCardSchema} from '../../models/api/dives';
import {wallClockSchema} from '../../models/time';
import {commentCounts} from '../comments/counts';
import type {Db} from '../db';
import {readCursor, toPage} from '../http/paging';
import {records} from '../sync/tables';
import {
  diveVisibleTo,
  findVisibleDives,
  selectDives,
  shownRow,
  type VisibleDive,
} from './visibility';

const PAGE_SIZE = 20;
const positionSchema = z.tuple([wallClockSchema, z.uuid()]);

async function toCards(db: Db, viewerId: string, dives: VisibleDive[]) {
  const countOf = await commentCounts(
    db,
    viewerId,
    'dive',
    dives.map(({dive}) => dive.id),
  );
  return dives.map(({dive, owner}) =>
    diveCardSchema.parse({...dive, owner, commentCount: countOf(dive.id)}),
  );
}

/** The cards, by id, of those dives that the viewer may see. */
export async function diveCardsFor(db: Db, viewerId: string, ids: string[]) {
  const cards = await toCards(
    db,
    viewerId,
    await findVisibleDives(db, viewerId, ids),
  );
  return new Map(cards.map(card => [card.id, card]));
}

/** A page of the dives that meet a condition on `records`, latest first. */
export async function listDiveCards(
  db: Db,
  viewerId: string,
  condition: SQL | undefined,
  cursor?: string,
) {
  const after = readCursor(cursor, positionSchema);
  const rows = await selectDives(db)
    .where(
      and(
        condition,
        diveVisibleTo(viewerId),
        after &&
          sql`(${records.startAt}, ${records.id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(records.startAt), desc(records.id))
    .limit(PAGE_SIZE + 1);
  const {items, next} = toPage(rows.map(shownRow), PAGE_SIZE, ({dive}) => [
    dive.startAt,
    dive.id,
  ]);
  return {items: await toCards(db, viewerId, items), next};
}
