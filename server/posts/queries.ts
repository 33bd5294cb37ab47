import {
  and,
  desc,
  eq,
  inArray,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import {z} from 'zod';
import type {Post} from '../../models/api/posts';
import {instantSchema} from '../../models/time';
import {diverColumns, profiles} from '../accounts/tables';
import {commentCounts} from '../comments/counts';
import type {Db} from '../db';
import {diveCardsFor} from '../dives/cards';
import {readCursor, toPage} from '../http/paging';
import {media, mediaColumns} from '../media/tables';
import {pageFollows, pageSummaryColumns, pages} from '../pages/tables';
import {pagesStaffedBy} from '../pages/roles';
import {diverFollows} from '../people/tables';
import {readReactions} from '../reactions/queries';
import {posts} from './tables';
import {mayDelete, postVisibleTo, sourceVisibleTo} from './visibility';

const PAGE_SIZE = 20;
const positionSchema = z.tuple([instantSchema.regex(/^[1-9]/), z.uuid()]);

const selectPosts = (db: Db, viewerId: string, condition: SQL | undefined) =>
  db
    .select({
      post: posts,
      writer: diverColumns,
      page: pageSummaryColumns,
      mayDelete: mayDelete(db, viewerId),
    })
    .from(posts)
    .innerJoin(profiles, eq(profiles.id, posts.writerId))
    .leftJoin(pages, eq(pages.id, posts.pageId))
    .where(condition);
type Row = Awaited<ReturnType<typeof selectPosts>>[number];

export const findVisiblePosts = (db: Db, viewerId: string, ids: string[]) =>
  selectPosts(
    db,
    viewerId,
    and(inArray(posts.id, ids), postVisibleTo(viewerId)),
  );

/** The same few queries for one row or a page of them. */
export async function toPosts(db: Db, viewerId: string, rows: Row[]) {
  const ids = rows.map(({post}) => post.id);
  const [files, dives, reactionsOf, commentCountOf] = await Promise.all([
    db
      .select(mediaColumns)
      .from(media)
      .where(
        inArray(
          media.id,
          rows.flatMap(({post}) => post.mediaIds),
        ),
      ),
    diveCardsFor(
      db,
      viewerId,
      rows.flatMap(({post}) => post.diveId ?? []),
    ),
    readReactions(db, viewerId, 'post', ids),
    commentCounts(db, viewerId, 'post', ids),
  ]);
  const filesById = new Map(files.map(file => [file.id, file]));
  return rows.map(({post, writer, ...row}): Post => ({
    ...row,
    id: post.id,
    author: row.page ? null : writer,
    caption: post.caption,
    media: post.mediaIds.flatMap(id => filesById.get(id) ?? []),
    dive: (post.diveId && dives.get(post.diveId)) || null,
    reactions: reactionsOf(post.id),
    commentCount: commentCountOf(post.id),
    createdAt: post.createdAt.toISOString(),
  }));
}

/** A subquery of the ids of everyone whose posts are in a diver's feed. */
export const feedSources = (db: Db, diverId: string) => sql`
  select ${diverId}::uuid
  union select ${diverFollows.diverId} from ${diverFollows} where ${eq(diverFollows.followerId, diverId)}
  union select ${pageFollows.pageId} from ${pageFollows} where ${eq(pageFollows.followerId, diverId)}
  union ${pagesStaffedBy(db, diverId)}`;

/**
 * A page can only hold posts of the sources with the newest posts. So it reads
 * one index entry a source, then a page from each of those few: the cost does
 * not grow with the number of posts.
 */
export async function listPostsOf(
  db: Db,
  viewerId: string,
  sources: SQL,
  cursor?: string,
) {
  const after = readCursor(cursor, positionSchema);
  const size = sql.raw(String(PAGE_SIZE + 1));
  const newestOf = (source: SQLWrapper, limit: SQL) => sql`lateral (
    select ${posts.id}, ${posts.createdAt} from ${posts}
    where ${and(
      eq(posts.sourceId, source),
      postVisibleTo(viewerId),
      after &&
        sql`(${posts.createdAt}, ${posts.id}) < (${after[0]}, ${after[1]})`,
    )}
    order by ${posts.createdAt} desc, ${posts.id} desc limit ${limit}) newest`;
  const firstPage = sql`order by newest.created_at desc, newest.id desc limit ${size}`;
  const recentSources = sql`
    select source.id from (${sources}) source(id), ${newestOf(sql`source.id`, sql`1`)}
    where ${sourceVisibleTo(viewerId, sql`source.id`)} ${firstPage}`;
  const ids = sql`
    select newest.id from (${recentSources}) recent, ${newestOf(sql`recent.id`, size)} ${firstPage}`;

  const rows = await selectPosts(
    db,
    viewerId,
    sql`${posts.id} = any(array(${ids}))`,
  ).orderBy(desc(posts.createdAt), desc(posts.id));
  const {items, next} = toPage(rows, PAGE_SIZE, ({post}) => [
    post.createdAt,
    post.id,
  ]);
  return {items: await toPosts(db, viewerId, items), next};
}
