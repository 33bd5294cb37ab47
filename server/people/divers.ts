import {and, desc, eq, inArray, isNull, ne, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {PublicProfile} from '../../models/api/people';
import {notFound} from '../../models/api/refusal';
import {foldText} from '../../models/text';
import {accounts, diverColumns, profiles} from '../accounts/tables';
import {isOnBuddyList} from '../buddies/links';
import type {Db} from '../db';
import type {TargetKind} from '../targets';
import {notBlocked} from './blocks';
import {blocks, diverFollows} from './tables';

const MAX_MATCHES = 30;

const asTyped = (handle: string) => foldText(handle).replace(/^@/, '');

export const hasHandle = (handle: string) =>
  eq(profiles.handle, asTyped(handle));

/** Divers whom the viewer can find: not suspended, and no block between them. */
export const reachableDivers = (db: Db, viewerId: string, which?: SQL) =>
  db
    .select(diverColumns)
    .from(profiles)
    .innerJoin(accounts, eq(accounts.id, profiles.id))
    .where(
      and(
        which,
        isNull(accounts.suspendedAt),
        notBlocked(viewerId, profiles.id),
      ),
    );

export function matchDivers(db: Db, viewerId: string, query: string) {
  const words = query.split(/\s+/).map(asTyped);
  const [first = ''] = words;
  const {searchText, handle, id} = profiles;
  return reachableDivers(
    db,
    viewerId,
    and(
      ne(id, viewerId),
      ...words.map(word => sql`strpos(${searchText}, ${word}) > 0`),
    ),
  )
    .orderBy(
      desc(eq(handle, first)),
      desc(isOnBuddyList(viewerId, id)),
      desc(sql`strpos(' ' || ${searchText}, ${` ${first}`}) > 0`),
      handle,
    )
    .limit(MAX_MATCHES);
}

export async function readPublicProfile(
  db: Db,
  viewerId: string,
  idOrHandle: string,
): Promise<PublicProfile> {
  const isId = z.uuid().safeParse(idOrHandle).success;
  const {followerId, diverId} = diverFollows;
  const {blockerId, blockedId} = blocks;
  const [row] = await db
    .select({
      diver: diverColumns,
      joinedAt: profiles.createdAt,
      followerCount: db.$count(diverFollows, eq(diverId, profiles.id)),
      followingCount: db.$count(diverFollows, eq(followerId, profiles.id)),
      ownFollows: db.$count(
        diverFollows,
        and(eq(followerId, viewerId), eq(diverId, profiles.id)),
      ),
      ownBlocks: db.$count(
        blocks,
        and(eq(blockerId, viewerId), eq(blockedId, profiles.id)),
      ),
      isBuddy: isOnBuddyList(viewerId, profiles.id),
      isReachable: notBlocked(viewerId, profiles.id),
    })
    .from(profiles)
    .innerJoin(accounts, eq(accounts.id, profiles.id))
    .where(
      and(
        isId ? eq(profiles.id, idOrHandle) : hasHandle(idOrHandle),
        isNull(accounts.suspendedAt),
      ),
    );
  if (!row || !(row.isReachable || row.ownBlocks)) {
    throw notFound('diver');
  }
  return {
    ...row,
    joinedAt: row.joinedAt.toISOString(),
    isFollowed: row.ownFollows > 0,
    isBlocked: row.ownBlocks > 0,
  };
}

export const diverTarget: TargetKind = {
  async find(db, viewerId, ids) {
    const found = await reachableDivers(
      db,
      viewerId,
      inArray(profiles.id, ids),
    );
    return found.map(diver => ({
      id: diver.id,
      authorId: diver.id,
      text: `@${diver.handle}`,
      path: `/divers/${diver.id}`,
      snapshot: diver,
    }));
  },
};
