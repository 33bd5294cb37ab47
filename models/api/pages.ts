import {z} from 'zod';
import {diverSchema, handleSchema} from '../account';
import {latitudeSchema, longitudeSchema} from '../geo';
import {
  HALF_A_POSITION,
  hasWholePosition,
  pageDetailsSchema,
  pageRoleSchema,
  pageSummarySchema,
} from '../page';
import {text} from '../text';
import {endpoint, nothing} from './contract';
import {diveCardSchema} from './dives';
import {pageCursor, pageOf} from './paging';

const byId = z.object({id: z.uuid()});
const withDiver = byId.extend({diverId: z.uuid()});
const withDive = byId.extend({diveId: z.uuid()});
const optionalText = z.string().nullable();

const pageInput = pageDetailsSchema
  .extend({
    ...byId.shape,
    lat: latitudeSchema.nullable().default(null),
    lng: longitudeSchema.nullable().default(null),
  })
  .refine(hasWholePosition, HALF_A_POSITION);

const listedPageSchema = pageSummarySchema.extend({
  address: optionalText,
  role: pageRoleSchema.nullable(),
  following: z.boolean(),
});
export type ListedPage = z.infer<typeof listedPageSchema>;
const pageList = z.object({pages: z.array(listedPageSchema)});

export const pageSchema = listedPageSchema.extend({
  description: z.string(),
  phone: optionalText,
  email: optionalText,
  website: optionalText,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  followerCount: z.int(),
});
export type Page = z.infer<typeof pageSchema>;

export const searchPages = endpoint({
  method: 'GET',
  path: '/pages',
  summary: 'Find pages by name; with no query, the newest',
  input: z.object({query: text(200).default('')}),
  output: pageList,
});

export const listMyPages = endpoint({
  method: 'GET',
  path: '/my-pages',
  summary: 'The pages that the diver runs or follows',
  input: nothing,
  output: pageList,
});

export const createPage = endpoint({
  method: 'POST',
  path: '/pages',
  summary: 'Create a page; the id comes from the client',
  input: pageInput,
  output: pageSchema,
});

export const getPage = endpoint({
  method: 'GET',
  path: '/pages/:id',
  summary: 'One page',
  input: byId,
  output: pageSchema,
});

export const updatePage = endpoint({
  method: 'PUT',
  path: '/pages/:id',
  summary: 'Replace a page’s details (owner or manager)',
  input: pageInput,
  output: pageSchema,
});

export const deletePage = endpoint({
  method: 'DELETE',
  path: '/pages/:id',
  summary: 'Delete a page with its posts and conversations (owner)',
  input: byId,
  output: nothing,
});

export const setPageFollow = endpoint({
  method: 'PUT',
  path: '/pages/:id/follow',
  summary: 'Follow a page, or stop',
  input: byId.extend({on: z.boolean()}),
  output: pageSchema,
});

export const listPageStaff = endpoint({
  method: 'GET',
  path: '/pages/:id/staff',
  summary: 'The owner and the managers (owner or manager)',
  input: byId,
  output: z.object({
    staff: z.array(z.object({diver: diverSchema, role: pageRoleSchema})),
  }),
});

export const addPageManager = endpoint({
  method: 'POST',
  path: '/pages/:id/staff',
  summary: 'Add a manager by handle (owner)',
  input: byId.extend({
    handle: z
      .string()
      .trim()
      .overwrite(typed => typed.replace(/^@/, ''))
      .pipe(handleSchema),
  }),
  output: nothing,
});

export const removePageManager = endpoint({
  method: 'DELETE',
  path: '/pages/:id/staff/:diverId',
  summary: 'Remove a manager (owner), or step down (manager)',
  input: withDiver,
  output: nothing,
});

export const transferPage = endpoint({
  method: 'PUT',
  path: '/pages/:id/owner',
  summary: 'Make a manager the owner; the old owner becomes a manager',
  input: withDiver,
  output: nothing,
});

export const listPageDives = endpoint({
  method: 'GET',
  path: '/pages/:id/dives',
  summary: 'The dives that a page published',
  input: byId.extend(pageCursor),
  output: pageOf(diveCardSchema),
});

export const publishDive = endpoint({
  method: 'PUT',
  path: '/pages/:id/dives/:diveId',
  summary: 'Publish one of the caller’s public dives to a page that they run',
  input: withDive,
  output: nothing,
});

export const unpublishDive = endpoint({
  method: 'DELETE',
  path: '/pages/:id/dives/:diveId',
  summary: 'Take a dive off a page (its diver, the owner or a manager)',
  input: withDive,
  output: nothing,
});
