import {z} from 'zod';
import {
  chatIdSchema,
  messageBodySchema,
  messageSchema,
  messageTextSchema,
} from '../chat';
import {requiredText, text} from '../text';
import {endpoint, queryInt, serverEvent, socketRequest} from './contract';
import {pageCursor, pageOf} from './paging';

export const HISTORY_PAGE = 50;

const byId = z.object({id: chatIdSchema});
const inConversation = z.object({conversationId: chatIdSchema});

const newMessageSchema = inConversation.extend({
  id: chatIdSchema,
  text: messageTextSchema,
  replyToId: chatIdSchema.optional(),
  diveId: chatIdSchema.optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const sendMessage = socketRequest({
  name: 'message:send',
  summary: 'Send a message; sending the same id again changes nothing',
  input: newMessageSchema,
  output: messageSchema,
});

export const postMessage = endpoint({
  ...sendMessage,
  method: 'POST',
  path: '/conversations/:conversationId/messages',
});

export const editMessage = endpoint({
  method: 'PATCH',
  path: '/messages/:id',
  summary: "Change the text of one's own message",
  input: byId.extend({text: messageTextSchema}),
  output: messageSchema,
});

export const deleteMessage = endpoint({
  method: 'DELETE',
  path: '/messages/:id',
  summary: "Delete one's own message for everyone",
  input: byId,
  output: messageSchema,
});

export const getMessage = endpoint({
  method: 'GET',
  path: '/messages/:id',
  summary: 'Read one message',
  input: byId,
  output: messageSchema,
});

const historySchema = z.object({
  /** Newest first, each as it was at `seq` or later. */
  messages: z.array(messageSchema),
  seq: z.int(),
  edition: z.string(),
  /** Whether the history goes back further than `messages`. */
  more: z.boolean(),
});
export type History = z.infer<typeof historySchema>;

export const getHistory = endpoint({
  method: 'GET',
  path: '/conversations/:conversationId/messages',
  summary: 'Read the page of messages before a position, or the latest',
  input: inConversation.extend({before: queryInt.optional()}),
  output: historySchema,
});

export const getChanges = endpoint({
  method: 'GET',
  path: '/conversations/:conversationId/changes',
  summary:
    'Read the messages that were sent, edited, deleted or reacted to after a counter value',
  input: inConversation.extend({after: queryInt, edition: text(100)}),
  output: historySchema.extend({
    /** The cursor was of no use: this is the latest page, to start again from. */
    afresh: z.boolean(),
  }),
});

export const searchMessages = endpoint({
  method: 'GET',
  path: '/conversations/:conversationId/search',
  summary: 'Search a conversation, newest first; a page may be empty',
  input: inConversation.extend({query: requiredText(200), ...pageCursor}),
  output: pageOf(messageSchema),
});

export const messageCreated = serverEvent('message:new', messageBodySchema);

/** An edit or a deletion. */
export const messageChanged = serverEvent('message:changed', messageBodySchema);
