import {and, desc, eq, gt, isNull, ne, or, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {getConversation, getInbox} from '../../models/api/chat';
import {notFound} from '../../models/api/refusal';
import {MAX_UNREAD, type Conversation} from '../../models/chat';
import {diverColumns, profiles} from '../accounts/tables';
import type {Context} from '../context';
import type {Db} from '../db';
import type {Router} from '../http/router';
import {pageSummaryColumns, pages} from '../pages/tables';
import {edition, hasAccess, isMember, visibleTo} from './access';
import {readExcerpts} from './queries';
import {conversations, members, messages} from './tables';

const peers = alias(members, 'peers');

const activeAt = sql`greatest(${conversations.lastMessageAt}, ${members.joinedAt})`;

const lastMessageId = sql<string | null>`(
  select ${messages.id} from ${messages} where ${visibleTo(members)}
  order by ${messages.position} desc limit 1)`;

// Inside CASE, so that the planner cannot take it for rare and sort the whole
// conversation instead of walking the index.
const isFromAnother = sql`case when ${and(ne(messages.senderId, members.diverId), isNull(messages.deletedAt))} then true end`;

const unread = sql<number>`(
  select count(*)::int from (
    select from ${messages} where ${and(
      visibleTo(members),
      gt(messages.position, members.readPosition),
      isFromAnother,
    )} order by ${messages.position} desc limit ${sql.raw(String(MAX_UNREAD))}
  ) as unread)`;

/** One statement, so that each row's counter, count and last message agree. */
async function readConversations(
  db: Db,
  which: SQL | undefined,
  limit: number,
): Promise<Conversation[]> {
  const rows = await db
    .select({
      id: conversations.id,
      kind: conversations.kind,
      name: conversations.name,
      seq: conversations.seq,
      peer: diverColumns,
      page: pageSummaryColumns,
      asPage: members.asPage,
      status: members.status,
      muted: members.muted,
      readPosition: members.readPosition,
      seenPosition: peers.readPosition,
      edition,
      unread,
      lastMessageId,
      activeAt: sql`${activeAt}`.mapWith(members.joinedAt),
    })
    .from(members)
    .innerJoin(conversations, hasAccess)
    .leftJoin(profiles, eq(profiles.id, members.peerId))
    .leftJoin(pages, eq(pages.id, conversations.pageId))
    .leftJoin(
      peers,
      and(
        eq(conversations.kind, 'direct'),
        eq(peers.conversationId, conversations.id),
        eq(peers.diverId, members.peerId),
        eq(peers.status, 'active'),
      ),
    )
    .where(which)
    .orderBy(desc(activeAt), conversations.id)
    .limit(limit);
  const excerpts = await readExcerpts(
    db,
    rows.flatMap(row => row.lastMessageId ?? []),
  );
  return rows.map(row => ({
    ...row,
    seenPosition: row.seenPosition ?? 0,
    last: excerpts.get(row.lastMessageId ?? '') ?? null,
    activeAt: row.activeAt.toISOString(),
  }));
}

export async function readConversation(db: Db, id: string, diverId: string) {
  const [conversation] = await readConversations(db, isMember(id, diverId), 1);
  if (!conversation) {
    throw notFound('conversation');
  }
  return conversation;
}

export function serveInbox({db}: Context, router: Router) {
  router.diver(getInbox, async ({diverId, input: {limit}}) => {
    const isListed = and(
      eq(members.diverId, diverId),
      ne(members.status, 'declined'),
      // Opening a conversation with someone shows nowhere until it has a message.
      or(
        gt(conversations.seq, 0),
        sql`${conversations.kind} in ('group', 'room')`,
      ),
    );
    const found = await readConversations(db, isListed, limit + 1);
    return {items: found.slice(0, limit), more: found.length > limit};
  });

  router.diver(getConversation, ({diverId, input}) =>
    readConversation(db, input.id, diverId),
  );
}
