import {z} from 'zod';
import {diverSchema} from '../account';
import {mediaSchema} from '../media';
import {pageSummarySchema} from '../page';
import {rule} from '../problem';
import {reactionSummarySchema} from '../reaction';
import {text} from '../text';
import {instantSchema} from '../time';
import {endpoint, nothing} from './contract';
import {diveCardSchema} from './dives';
import {pageCursor, pageOf} from './paging';

export const MAX_CAPTION_LENGTH = 2000;
export const MAX_POST_MEDIA = 10;

const id = z.uuid().toLowerCase();

export const postSchema = z.object({
  id,
  /** Null for a page's post: who on its staff wrote it is not told. */
  author: diverSchema.nullable(),
  page: pageSummarySchema.nullable(),
  caption: z.string(),
  media: z.array(mediaSchema),
  /** Null too while the reader may not see the dive. */
  dive: diveCardSchema.nullable(),
  reactions: reactionSummarySchema,
  commentCount: z.int(),
  mayDelete: z.boolean(),
  createdAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;

export const newPostSchema = z
  .object({
    id,
    pageId: id.optional(),
    caption: text(MAX_CAPTION_LENGTH).default(''),
    mediaIds: z
      .array(id)
      .max(MAX_POST_MEDIA)
      .overwrite(ids => [...new Set(ids)])
      .default(() => []),
    diveId: id.optional(),
  })
  .refine(
    ({caption, mediaIds, diveId}) => caption || mediaIds.length > 0 || diveId,
    rule('emptyPost', 'is needed without a photo, video or dive', 'caption'),
  );
export type NewPost = z.output<typeof newPostSchema>;

export const publishPost = endpoint({
  method: 'PUT',
  path: '/posts/:id',
  summary: 'Publish a post whose media is all uploaded; safe to repeat',
  input: newPostSchema,
  output: postSchema,
});

export const getPost = endpoint({
  method: 'GET',
  path: '/posts/:id',
  summary: 'Read a post',
  input: z.object({id}),
  output: postSchema,
});

export const deletePost = endpoint({
  method: 'DELETE',
  path: '/posts/:id',
  summary: "Delete one's own post, or one of a page that one runs",
  input: z.object({id}),
  output: nothing,
});

export const listFeed = endpoint({
  method: 'GET',
  path: '/feed',
  summary: "List one's own posts and those of followed divers and pages",
  input: z.object(pageCursor),
  output: pageOf(postSchema),
});

export const listPosts = endpoint({
  method: 'GET',
  path: '/posts',
  summary: 'List the posts of the diver or page whose id is `by`',
  input: z.object({by: id, ...pageCursor}),
  output: pageOf(postSchema),
});
