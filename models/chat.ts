import {z} from 'zod';
import {diverSchema} from './account';
import {pageSummarySchema} from './page';
import {reactionSummarySchema} from './reaction';
import {requiredText} from './text';
import {instantSchema} from './time';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_GROUP_MEMBERS = 100;
/** What a stranger may send before the request is accepted. */
export const MAX_REQUEST_MESSAGES = 5;
/** Counting stops here, so a neglected room costs no more than a read one. */
export const MAX_UNREAD = 100;
export const EXCERPT_LENGTH = 140;

/** The key of the Worldwide room; every other room's is its country's code. */
export const WORLDWIDE = 'world';

/** Ids are compared as text and name socket rooms, so they have one spelling. */
export const chatIdSchema = z.uuid().toLowerCase();
export const messageTextSchema = requiredText(MAX_MESSAGE_LENGTH);
export const groupNameSchema = requiredText(60);

/** A message in short: what a quote and an Inbox row show. */
export const excerptSchema = z.object({
  id: z.uuid(),
  /** The conversation's counter when it was sent, which orders the history. */
  position: z.int(),
  /** The counter at its last change. */
  seq: z.int(),
  sender: diverSchema,
  asPageId: z.uuid().nullable(),
  /** Empty once deleted. */
  text: z.string(),
  deleted: z.boolean(),
  createdAt: instantSchema,
});
export type Excerpt = z.infer<typeof excerptSchema>;

/** The part of a message that is the same for every reader. */
export const messageBodySchema = excerptSchema.extend({
  conversationId: z.uuid(),
  replyTo: excerptSchema.nullable(),
  diveId: z.uuid().nullable(),
  edited: z.boolean(),
});
export type MessageBody = z.infer<typeof messageBodySchema>;

export const messageSchema = messageBodySchema.extend({
  reactions: reactionSummarySchema,
});
export type Message = z.infer<typeof messageSchema>;

export type ConversationKind = Conversation['kind'];
export type MemberStatus = Conversation['status'];

/** A conversation as one member sees it. */
export const conversationSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['direct', 'group', 'room', 'page']),
  /** A group's name or a room's key. */
  name: z.string().nullable(),
  /** The other diver: in a direct conversation, or for a page's staff. */
  peer: diverSchema.nullable(),
  page: pageSummarySchema.nullable(),
  /** This member writes as the page. */
  asPage: z.boolean(),
  status: z.enum(['active', 'requested', 'declined']),
  muted: z.boolean(),
  seq: z.int(),
  /** Changes when a device must drop the messages that it has kept. */
  edition: z.string(),
  readPosition: z.int(),
  /** How far the peer of a direct conversation has read. */
  seenPosition: z.int(),
  unread: z.int(),
  last: excerptSchema.nullable(),
  activeAt: instantSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

export const excerptOf = (message: Excerpt): Excerpt => ({
  id: message.id,
  position: message.position,
  seq: message.seq,
  sender: message.sender,
  asPageId: message.asPageId,
  text: Array.from(message.text.slice(0, 2 * EXCERPT_LENGTH))
    .slice(0, EXCERPT_LENGTH)
    .join(''),
  deleted: message.deleted,
  createdAt: message.createdAt,
});

/** The diver at the other end has deleted their account. */
export const isAbandoned = (
  member: Pick<Conversation, 'kind' | 'asPage'> & {peer: unknown},
) => (member.kind === 'direct' || member.asPage) && !member.peer;

/** Typing is shown where the members know each other, so not in rooms. */
export const showsTyping = (member: Pick<Conversation, 'kind' | 'status'>) =>
  member.status === 'active' &&
  (member.kind === 'direct' || member.kind === 'group');

export const chatPath = (conversationId: string, messageId?: string) =>
  `/chats/${conversationId}${messageId ? `?messageId=${messageId}` : ''}`;
