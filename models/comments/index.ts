import {z} from 'zod';
import {diverSchema} from '../account';
import {reactionSummarySchema} from '../reaction';
import {requiredText} from '../text';
import {instantSchema} from '../time';

export const MAX_COMMENT_LENGTH = 1000;

export const commentTextSchema = requiredText(MAX_COMMENT_LENGTH);

/** What a thread of comments is about. */
export const threadTargetSchema = z.object({
  targetType: z.enum(['dive', 'post']),
  targetId: z.uuid().toLowerCase(),
});
export type ThreadTarget = z.infer<typeof threadTargetSchema>;

export const threadIdOf = ({targetType, targetId}: ThreadTarget) =>
  `${targetType}:${targetId}`;

/** The part of a comment that is the same for all who may see it. */
export const commentStateSchema = z.object({
  id: z.uuid(),
  /** Always a top-level comment: replies are one level deep. */
  parentId: z.uuid().nullable(),
  /** The thread's counter when the comment was added. */
  position: z.int(),
  /** The thread's counter when the comment last changed. */
  version: z.int(),
  createdAt: instantSchema,
  /** Null once deleted, and where a block hides it. */
  content: z
    .object({
      author: diverSchema,
      text: z.string(),
      /** The moment of the dive that it is pinned to. */
      tSec: z.int().nullable(),
      edited: z.boolean(),
    })
    .nullable(),
});
export type CommentState = z.infer<typeof commentStateSchema>;

export const commentSchema = commentStateSchema.extend({
  reactions: reactionSummarySchema,
});
export type Comment = z.infer<typeof commentSchema>;

/** A thread is one list of top-level comments, and a list of replies for each. */
export const TOP_LEVEL = 'top';
export const listOf = ({parentId}: {parentId?: string | null}) =>
  parentId ?? TOP_LEVEL;

export const commentPageSchema = z.object({
  comments: z.array(commentSchema),
  /** For each list that has earlier comments, the position to read `before`. */
  earlier: z.record(z.string(), z.int()),
});
export type CommentPage = z.infer<typeof commentPageSchema>;

export const threadSchema = commentPageSchema.extend({
  /** The thread's counter when it was read. */
  seq: z.int(),
  count: z.int(),
  /** The latest pinned comments, whether or not they are in `comments`. */
  pins: z.array(z.object({id: z.uuid(), tSec: z.int()})),
  /** On the dive or the post itself. */
  reactions: reactionSummarySchema,
  closed: z.boolean(),
  mayModerate: z.boolean(),
  muted: z.boolean(),
});
export type Thread = z.infer<typeof threadSchema>;

/** What the owner's list shows of a thread. */
export const threadActivitySchema = threadTargetSchema.extend({
  count: z.int(),
  unread: z.boolean(),
});
export type ThreadActivity = z.infer<typeof threadActivitySchema>;
