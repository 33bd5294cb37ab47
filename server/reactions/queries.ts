import {and, eq, inArray, sql} from 'drizzle-orm';
import {NO_REACTIONS, type ReactionSummary} from '../../models/reaction';
import type {ReactableType} from '../../models/target';
import type {Db} from '../db';
import {reactionTallies as tallies, reactions} from './tables';

export const isOn = (
  table: typeof tallies | typeof reactions,
  type: ReactableType,
  ids: string[],
) => and(eq(table.targetType, type), inArray(table.targetId, ids));

/** One query for a page of targets, which the caller knows to be visible. */
export async function readReactions(
  db: Db,
  viewerId: string,
  type: ReactableType,
  ids: string[],
) {
  const isOwn = and(
    eq(reactions.targetType, type),
    eq(reactions.targetId, tallies.targetId),
    eq(reactions.diverId, viewerId),
  );
  const rows = await db
    .select({
      id: tallies.targetId,
      version: tallies.version,
      counts: tallies.counts,
      own: sql<string[]>`array(select emoji from ${reactions} where ${isOwn})`,
    })
    .from(tallies)
    .where(isOn(tallies, type, ids));
  const summaries = new Map(
    rows.map(({id, version, counts, own}) => [
      id,
      {
        version,
        chips: counts.map(each => ({...each, mine: own.includes(each.emoji)})),
      },
    ]),
  );
  return (id: string): ReactionSummary => summaries.get(id) ?? NO_REACTIONS;
}

/** For targets that are gone for good. */
export async function clearReactions(
  tx: Db,
  type: ReactableType,
  ids: string[],
) {
  await tx.delete(tallies).where(isOn(tallies, type, ids));
  await tx.delete(reactions).where(isOn(reactions, type, ids));
}
