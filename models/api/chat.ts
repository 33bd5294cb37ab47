import {z} from 'zod';
import {diverSchema} from '../account';
import {
  MAX_GROUP_MEMBERS,
  WORLDWIDE,
  chatIdSchema,
  conversationSchema,
  groupNameSchema,
} from '../chat';
import {isCountryCode} from '../country';
import {rule} from '../problem';
import {text} from '../text';
import {
  endpoint,
  nothing,
  queryInt,
  serverEvent,
  socketRequest,
} from './contract';

export const INBOX_PAGE = 100;
export const MAX_INBOX = 5000;

const byId = z.object({id: chatIdSchema});
const diverIds = z
  .array(chatIdSchema)
  .min(1)
  .max(MAX_GROUP_MEMBERS - 1);

export const getInbox = endpoint({
  method: 'GET',
  path: '/conversations',
  summary: 'List conversations and requests, the most recently active first',
  input: z.object({limit: queryInt.min(1).max(MAX_INBOX).default(INBOX_PAGE)}),
  output: z.object({items: z.array(conversationSchema), more: z.boolean()}),
});

export const getConversation = endpoint({
  method: 'GET',
  path: '/conversations/:id',
  summary: 'Read one conversation',
  input: byId,
  output: conversationSchema,
});

export const openDirect = endpoint({
  method: 'POST',
  path: '/conversations/direct',
  summary: 'Find or start the direct conversation with a diver',
  input: z.object({diverId: chatIdSchema}),
  output: conversationSchema,
});

export const openPageConversation = endpoint({
  method: 'POST',
  path: '/conversations/page',
  summary:
    'Find or start a conversation with a page or, given diverId, as the page',
  input: z.object({pageId: chatIdSchema, diverId: chatIdSchema.optional()}),
  output: conversationSchema,
});

export const createGroup = endpoint({
  method: 'POST',
  path: '/conversations/group',
  summary: 'Start a group; the id comes from the client',
  input: byId.extend({name: groupNameSchema, diverIds}),
  output: conversationSchema,
});

export const renameGroup = endpoint({
  method: 'PUT',
  path: '/conversations/:id/name',
  summary: 'Rename a group, as its admin',
  input: byId.extend({name: groupNameSchema}),
  output: nothing,
});

export const listMembers = endpoint({
  method: 'GET',
  path: '/conversations/:id/members',
  summary: 'List or search the members of a conversation, up to 100',
  input: byId.extend({query: text(60).default('')}),
  output: z.object({
    items: z.array(diverSchema),
    adminId: z.uuid().nullable(),
  }),
});

export const addMembers = endpoint({
  method: 'POST',
  path: '/conversations/:id/members',
  summary: 'Add divers to a group',
  input: byId.extend({diverIds}),
  output: nothing,
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/conversations/:id/members/:diverId',
  summary: 'Leave a group or room, or remove a member as the admin',
  input: byId.extend({diverId: chatIdSchema}),
  output: nothing,
});

export const answerRequest = endpoint({
  method: 'PUT',
  path: '/conversations/:id/answer',
  summary: 'Accept or decline a conversation; the other side is not told',
  input: byId.extend({accept: z.boolean()}),
  output: nothing,
});

export const setMuted = endpoint({
  method: 'PUT',
  path: '/conversations/:id/muted',
  summary: 'Mute or unmute a conversation',
  input: byId.extend({muted: z.boolean()}),
  output: nothing,
});

export const markRead = endpoint({
  method: 'PUT',
  path: '/conversations/:id/read',
  summary: 'Move the read pointer forward',
  input: byId.extend({position: z.int().min(0)}),
  output: nothing,
});

export const listRooms = endpoint({
  method: 'GET',
  path: '/rooms',
  summary: 'Count the members of each open room that has any',
  input: nothing,
  output: z.object({members: z.record(z.string(), z.int())}),
});

export const joinRoom = endpoint({
  method: 'PUT',
  path: '/rooms/:key/membership',
  summary: 'Join the Worldwide room (`world`) or a country room (`ID`)',
  input: z.object({
    key: z
      .string()
      .refine(
        key => key === WORLDWIDE || isCountryCode(key),
        rule('unknownRoom', 'must be "world" or a two-letter country code'),
      ),
  }),
  output: conversationSchema,
});

export const subscribeToRooms = socketRequest({
  name: 'rooms:subscribe',
  summary: 'Receive on this socket the events of the rooms that were joined',
  input: nothing,
  output: nothing,
});

export const sendTyping = socketRequest({
  name: 'typing:send',
  summary: 'Tell the other members that the diver is typing',
  input: byId,
  output: nothing,
});

export const typingHeard = serverEvent(
  'typing:new',
  byId.extend({diver: diverSchema}),
);

export const conversationRead = serverEvent(
  'conversation:read',
  byId.extend({diverId: chatIdSchema, position: z.int()}),
);

/** Something that the counter does not cover: members, name, mute, access. */
export const inboxChanged = serverEvent('inbox:changed', nothing);
