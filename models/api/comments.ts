import {z} from 'zod';
import {
  commentPageSchema,
  commentStateSchema,
  commentTextSchema,
  threadActivitySchema,
  threadSchema,
  threadTargetSchema as target,
} from '../comments';
import {
  endpoint,
  nothing,
  queryInt,
  serverEvent,
  socketRequest,
} from './contract';

const id = z.uuid().toLowerCase();
const THREAD = '/threads/:targetType/:targetId';

export const getThread = endpoint({
  method: 'GET',
  path: THREAD,
  summary: 'Open the thread of a dive or a post at its latest comments',
  input: target,
  output: threadSchema,
});

export const listComments = endpoint({
  method: 'GET',
  path: `${THREAD}/comments`,
  summary: 'List earlier top-level comments, or earlier replies to one',
  input: target.extend({parentId: id.optional(), before: queryInt}),
  output: commentPageSchema,
});

export const locateComment = endpoint({
  method: 'GET',
  path: `${THREAD}/comments/:id`,
  summary: 'Read one comment with its parent and the latest replies',
  input: target.extend({id}),
  output: commentPageSchema,
});

export const addComment = endpoint({
  method: 'PUT',
  path: `${THREAD}/comments/:id`,
  summary: 'Add a comment; repeating the call adds nothing more',
  input: target.extend({
    id,
    text: commentTextSchema,
    replyToId: id.optional(),
    tSec: z.int().min(0).optional(),
  }),
  output: commentStateSchema,
});

export const editComment = endpoint({
  method: 'PATCH',
  path: `${THREAD}/comments/:id`,
  summary: "Change the text of the caller's own comment",
  input: target.extend({id, text: commentTextSchema}),
  output: commentStateSchema,
});

export const deleteComment = endpoint({
  method: 'DELETE',
  path: `${THREAD}/comments/:id`,
  summary: "Delete one's own comment, or any on one's own dive or post",
  input: target.extend({id}),
  output: commentStateSchema,
});

export const muteThread = endpoint({
  method: 'PUT',
  path: `${THREAD}/muted`,
  summary: 'Stop or resume notifications from a thread',
  input: target.extend({muted: z.boolean()}),
  output: nothing,
});

export const markThreadRead = endpoint({
  method: 'PUT',
  path: `${THREAD}/read`,
  summary: 'Mark the comments up to a position as read',
  input: target.extend({position: z.int().min(0)}),
  output: nothing,
});

export const listThreadActivity = endpoint({
  method: 'GET',
  path: '/threads/:targetType',
  summary: "Count the comments on each of the caller's own dives or posts",
  input: target.pick({targetType: true}),
  output: z.object({threads: z.array(threadActivitySchema)}),
});

export const watchThread = socketRequest({
  name: 'thread:watch',
  summary: "Get a thread's live events; answers with the thread's counter",
  input: target,
  output: z.object({seq: z.int()}),
});

export const unwatchThread = socketRequest({
  name: 'thread:unwatch',
  summary: "Stop a thread's live events",
  input: target,
  output: nothing,
});

/** A comment was added, edited or deleted. */
export const commentChanged = serverEvent(
  'comment:changed',
  target.extend({comment: commentStateSchema}),
);

/** To the owner, whether or not they are watching. */
export const threadActivity = serverEvent(
  'thread:activity',
  threadActivitySchema,
);
