import {and, eq, sql} from 'drizzle-orm';
import type {Db} from '../db';
import type {DiverRef} from '../people/blocks';
import {buddyLinks} from './tables';

const {ownerId, buddyId} = buddyLinks;

/** One way only: a diver who lists the owner gains nothing by it. */
export const isOnBuddyList = (owner: DiverRef, diver: DiverRef) =>
  sql<boolean>`exists (select from ${buddyLinks} where ${and(eq(ownerId, owner), eq(buddyId, diver))})`;

export async function buddyIdsOf(db: Db, owner: string) {
  const links = await db
    .select({buddyId})
    .from(buddyLinks)
    .where(eq(ownerId, owner));
  return links.flatMap(link => link.buddyId ?? []);
}
