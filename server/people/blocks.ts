import {and, eq, or, sql, type SQLWrapper} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {Db} from '../db';
import {diverRoom} from '../realtime';
import {blocks} from './tables';

/** A diver's id, or a column that holds one. */
export type DiverRef = string | SQLWrapper;

/** The two columns hold the two divers, in either order. */
export const isPair = (
  [first, second]: [PgColumn, PgColumn],
  a: DiverRef,
  b: DiverRef,
) => or(and(eq(first, a), eq(second, b)), and(eq(first, b), eq(second, a)));

const blockBetween = (a: DiverRef, b: DiverRef) =>
  isPair([blocks.blockerId, blocks.blockedId], a, b);

/** Neither has blocked the other; also true where a column is null. */
export const notBlocked = (a: DiverRef, b: DiverRef) =>
  sql<boolean>`not exists (select from ${blocks} where ${blockBetween(a, b)})`;

export const isBlocked = async (db: Db, a: string, b: string) =>
  (await db.$count(blocks, blockBetween(a, b))) > 0;

const involves = (diver: DiverRef) =>
  or(eq(blocks.blockerId, diver), eq(blocks.blockedId, diver));

const otherThan = (diver: DiverRef) =>
  sql<string>`case when ${eq(blocks.blockerId, diver)} then ${blocks.blockedId} else ${blocks.blockerId} end`;

/** A subquery of everyone the diver has blocked or was blocked by. */
export const blockedWith = (diver: DiverRef) =>
  sql`(select ${otherThan(diver)} from ${blocks} where ${involves(diver)})`;

export async function blockedIds(db: Db, diverId: string) {
  const rows = await db
    .select({id: otherThan(diverId)})
    .from(blocks)
    .where(involves(diverId));
  return rows.map(({id}) => id);
}

/** The rooms to leave out when broadcasting what the diver did. */
export const blockedRooms = async (db: Db, diverId: string) =>
  (await blockedIds(db, diverId)).map(diverRoom);
