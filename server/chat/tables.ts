import {
  bigserial,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import type {ConversationKind, MemberStatus} from '../../models/chat';
import {accounts, ownerColumn} from '../accounts/tables';
import {counter, moment} from '../db/columns';
import {pageColumn} from '../pages/tables';

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text().$type<ConversationKind>().notNull(),
    /** Keeps a pair of divers, a page and a diver, or a room to one conversation. */
    key: text().unique(),
    name: text(),
    pageId: pageColumn(),
    /** Goes up by one with each message, edit, deletion and reaction. */
    seq: counter().notNull().default(0),
    /** Goes up when messages vanish without a trace, as with their account. */
    erasures: integer().notNull().default(0),
    lastMessageAt: moment(),
  },
  table => [index().on(table.pageId)],
);

const conversationColumn = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, {onDelete: 'cascade'});

export const members = pgTable(
  'conversation_members',
  {
    conversationId: conversationColumn(),
    diverId: ownerColumn(),
    /** The one diver this member talks to; a block between them ends access. */
    peerId: uuid().references(() => accounts.id, {onDelete: 'set null'}),
    asPage: boolean().notNull().default(false),
    status: text().$type<MemberStatus>().notNull().default('active'),
    muted: boolean().notNull().default(false),
    /** Messages up to here are from before the member was added. */
    hiddenPosition: counter().notNull().default(0),
    readPosition: counter().notNull().default(0),
    /** Renewed when a block changes which messages the member may see. */
    outlook: uuid().notNull().defaultRandom(),
    /** The longest-standing member of a group is its admin. */
    joinOrder: bigserial({mode: 'number'}),
    joinedAt: moment().notNull(),
  },
  table => [
    primaryKey({columns: [table.conversationId, table.diverId]}),
    index().on(table.diverId),
    index().on(table.peerId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    conversationId: conversationColumn(),
    position: counter().notNull(),
    seq: counter().notNull(),
    senderId: ownerColumn(),
    asPageId: uuid(),
    text: text().notNull(),
    /** The text through `foldText`. */
    searchText: text().notNull(),
    replyToId: uuid().references((): AnyPgColumn => messages.id, {
      onDelete: 'set null',
    }),
    diveId: uuid(),
    createdAt: moment().notNull(),
    editedAt: moment(),
    /** The emptied row stays, so that a late repeat cannot bring it back. */
    deletedAt: moment(),
  },
  table => [
    uniqueIndex().on(table.conversationId, table.position),
    uniqueIndex().on(table.conversationId, table.seq),
    index().on(table.senderId),
    index().on(table.replyToId),
  ],
);
