import {and, desc, eq, inArray, type SQL} from 'drizzle-orm';
import type {Diver} from '../../models/account';
import {
  excerptOf,
  type Excerpt,
  type Message,
  type MessageBody,
} from '../../models/chat';
import {diverColumns, profiles} from '../accounts/tables';
import type {Db} from '../db';
import {notBlocked} from '../people/blocks';
import {readReactions} from '../reactions/queries';
import {messages} from './tables';

export type MessageRow = typeof messages.$inferSelect;

export const toBody = (
  row: MessageRow,
  sender: Diver,
  replyTo: Excerpt | null = null,
): MessageBody => ({
  id: row.id,
  conversationId: row.conversationId,
  position: row.position,
  seq: row.seq,
  sender,
  asPageId: row.asPageId,
  text: row.text,
  replyTo,
  diveId: row.diveId,
  edited: row.editedAt !== null,
  deleted: row.deletedAt !== null,
  createdAt: row.createdAt.toISOString(),
});

const selectMessages = (db: Db, which: SQL | undefined) =>
  db
    .select({row: messages, sender: diverColumns})
    .from(messages)
    .innerJoin(profiles, eq(profiles.id, messages.senderId))
    .where(which);

export async function readExcerpts(db: Db, ids: string[], only?: SQL) {
  const found =
    ids.length > 0
      ? await selectMessages(db, and(inArray(messages.id, ids), only))
      : [];
  return new Map(
    found.map(({row, sender}) => [row.id, excerptOf(toBody(row, sender))]),
  );
}

/** Newest first, with quotes and reactions as the viewer may see them. */
export async function readMessages(
  db: Db,
  viewerId: string,
  which: SQL | undefined,
  limit?: number,
): Promise<Message[]> {
  const query = selectMessages(db, which).orderBy(desc(messages.position));
  const found = await (limit ? query.limit(limit) : query);
  if (found.length === 0) {
    return [];
  }
  const quotes = await readExcerpts(
    db,
    found.flatMap(({row}) => row.replyToId ?? []),
    notBlocked(viewerId, messages.senderId),
  );
  const reactionsOf = await readReactions(
    db,
    viewerId,
    'message',
    found.map(({row}) => row.id),
  );
  return found.map(({row, sender}) => ({
    ...toBody(row, sender, quotes.get(row.replyToId ?? '')),
    reactions: reactionsOf(row.id),
  }));
}

export async function readMessage(db: Db, viewerId: string, id: string) {
  const [message] = await readMessages(db, viewerId, eq(messages.id, id));
  return message;
}
