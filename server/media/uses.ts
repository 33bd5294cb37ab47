import {and, eq, exists, or, sql, type SQL} from 'drizzle-orm';
import {profiles} from '../accounts/tables';
import type {Db} from '../db';
import {diveVisibleTo} from '../dives/visibility';
import {posts} from '../posts/tables';
import {postVisibleTo} from '../posts/visibility';
import {records} from '../sync/tables';
import {media} from './tables';

// Each use must be by the media's owner: naming an id grants nothing.

const inRecord = (db: Db, condition: SQL | undefined) =>
  exists(
    db
      .select({id: records.id})
      .from(records)
      .where(and(eq(records.ownerId, media.ownerId), condition)),
  );

// Spelled as the indexes on `records` are.
const onDive = sql`${records.data} -> 'mediaIds' <> '[]' and ${records.data} -> 'mediaIds' ? ${media.id}::text`;
const onCard = sql`${records.data} ->> 'cardImageId' = ${media.id}::text`;

const asAvatar = (db: Db) =>
  exists(
    db
      .select({id: profiles.id})
      .from(profiles)
      .where(
        and(
          eq(profiles.id, media.ownerId),
          eq(profiles.avatarMediaId, media.id),
        ),
      ),
  );

const inPost = (db: Db, condition?: SQL) =>
  exists(
    db
      .select({id: posts.id})
      .from(posts)
      .where(
        and(
          eq(posts.writerId, media.ownerId),
          sql`${posts.mediaIds} @> array[${media.id}]`,
          condition,
        ),
      ),
  );

/** A condition on `media`. A deleted record counts while it can be restored. */
export const isInUse = (db: Db) =>
  or(asAvatar(db), inPost(db), inRecord(db, onDive), inRecord(db, onCard))!;

/** Whether the viewer may see something that shows another diver's media. */
export async function isShownTo(db: Db, viewerId: string, id: string) {
  const shown = or(
    asAvatar(db),
    inPost(db, postVisibleTo(viewerId)),
    inRecord(db, and(onDive, diveVisibleTo(viewerId))),
  );
  return (await db.$count(media, and(eq(media.id, id), shown))) > 0;
}
