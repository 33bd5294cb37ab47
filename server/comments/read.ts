import {
  and,
  desc,
  eq,
  exists,
  isNotNull,
  isNull,
  lt,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {notFound} from '../../models/api/refusal';
import {listOf, type CommentPage, type Thread} from '../../models/comments';
import {NO_REACTIONS} from '../../models/reaction';
import {diverColumns, profiles} from '../accounts/tables';
import type {Db} from '../db';
import {readReactions} from '../reactions/queries';
import {countFor, readerIs} from './counts';
import type {OpenThread} from './hosts';
import {isShown, toCommentState} from './shown';
import {comments, threadReaders, threads} from './tables';

export const PAGE_SIZE = 20;
export const FIRST_REPLIES = 3;
export const MAX_PINS = 50;

const replies = alias(comments, 'replies');

/** Newest first. A comment that is not shown gets no author. */
const selectComments = (
  db: Db,
  thread: OpenThread,
  ...conditions: (SQL | undefined)[]
) =>
  db
    .select({row: comments, author: diverColumns})
    .from(comments)
    .leftJoin(
      profiles,
      and(eq(profiles.id, comments.authorId), isShown(thread, comments)),
    )
    .where(and(eq(comments.threadId, thread.id), ...conditions))
    .orderBy(desc(comments.position));
type Selected = Awaited<ReturnType<typeof selectComments>>;

const latestReplies = (
  db: Db,
  thread: OpenThread,
  parentId: typeof comments.id | SQL,
) =>
  db
    .select({id: replies.id})
    .from(replies)
    .where(and(eq(replies.parentId, parentId), isShown(thread, replies)))
    .orderBy(desc(replies.position))
    .limit(FIRST_REPLIES + 1);

function firstRepliesTo(db: Db, thread: OpenThread, parents: Selected) {
  const parentIds = sql.param(parents.map(({row}) => row.id));
  return selectComments(
    db,
    thread,
    sql`${comments.id} = any(array(
      select latest.id from unnest(${parentIds}::uuid[]) as parent(id),
        lateral ${latestReplies(db, thread, sql`parent.id`)} as latest))`,
  );
}

/** Keeps `size` of each list in rows fetched with one more, noting the lists that go on. */
function trim(rows: Selected, size: number) {
  const lists = new Map<string, Selected>();
  const earlier: CommentPage['earlier'] = {};
  for (const each of rows) {
    const list = lists.get(listOf(each.row)) ?? [];
    lists.set(listOf(each.row), list);
    if (list.length < size) {
      list.push(each);
    } else {
      earlier[listOf(each.row)] = list.at(-1)!.row.position;
    }
  }
  return {rows: [...lists.values()].flat(), earlier};
}

async function pageWithReplies(
  db: Db,
  thread: OpenThread,
  {rows, earlier}: ReturnType<typeof trim>,
) {
  const first = trim(await firstRepliesTo(db, thread, rows), FIRST_REPLIES);
  const all = new Map(
    [...rows, ...first.rows].map(each => [each.row.id, each]),
  );
  const reactionsOf = await readReactions(db, thread.viewerId, 'comment', [
    ...all.keys(),
  ]);
  return {
    comments: [...all.values()].map(({row, author}) => ({
      ...toCommentState(row, author),
      reactions: author ? reactionsOf(row.id) : NO_REACTIONS,
    })),
    earlier: {...earlier, ...first.earlier},
  };
}

export async function readPage(
  db: Db,
  thread: OpenThread,
  {parentId, before}: {parentId?: string; before?: number} = {},
): Promise<CommentPage> {
  const shown = isShown(thread, comments);
  const rows = await selectComments(
    db,
    thread,
    before === undefined ? undefined : lt(comments.position, before),
    parentId
      ? and(eq(comments.parentId, parentId), shown)
      : and(
          isNull(comments.parentId),
          or(shown, exists(latestReplies(db, thread, comments.id))),
        ),
  ).limit(PAGE_SIZE + 1);
  return pageWithReplies(db, thread, trim(rows, PAGE_SIZE));
}

export async function readAround(
  db: Db,
  thread: OpenThread,
  id: string,
): Promise<CommentPage> {
  const [found] = await selectComments(db, thread, eq(comments.id, id));
  if (!found?.author) {
    throw notFound('comment');
  }
  const {parentId} = found.row;
  const parents = parentId
    ? await selectComments(db, thread, eq(comments.id, parentId))
    : [];
  return pageWithReplies(db, thread, {rows: [...parents, found], earlier: {}});
}

async function readWhole(db: Db, thread: OpenThread): Promise<Thread> {
  const {viewerId, target, closed, mayModerate} = thread;
  const [{seq = 0, count = 0, muted = false} = {}] = await db
    .select({
      seq: threads.seq,
      count: countFor(db, viewerId),
      muted: threadReaders.muted,
    })
    .from(threads)
    .leftJoin(threadReaders, readerIs(viewerId))
    .where(eq(threads.id, thread.id));
  const page = await readPage(db, thread);
  const pins = await db
    .select({id: comments.id, tSec: sql<number>`${comments.tSec}`})
    .from(comments)
    .where(
      and(
        eq(comments.threadId, thread.id),
        isNotNull(comments.tSec),
        isShown(thread, comments),
      ),
    )
    .orderBy(desc(comments.position))
    .limit(MAX_PINS);
  const reactionsOf = await readReactions(db, viewerId, target.targetType, [
    target.targetId,
  ]);
  return {
    ...page,
    seq,
    count,
    pins,
    closed,
    mayModerate,
    muted: !!muted,
    reactions: reactionsOf(target.targetId),
  };
}

/** From one snapshot, so that `seq` says exactly which changes the rest includes. */
export const readThread = (db: Db, thread: OpenThread) =>
  db.transaction(tx => readWhole(tx, thread), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
