import {z} from 'zod';
import {diverSchema} from '../account';
import {shownDiveSchema} from '../dive/shown';
import {endpoint, serverEvent} from './contract';
import {pageCursor, pageOf} from './paging';

const id = z.uuid().toLowerCase();

/** A dive as a row or a card. */
export const diveCardSchema = shownDiveSchema
  .pick({
    id: true,
    diveNumber: true,
    startAt: true,
    siteNameFree: true,
    maxDepthM: true,
    durationMin: true,
    profile: true,
    visibility: true,
  })
  .extend({owner: diverSchema, commentCount: z.int()});
export type DiveCard = z.infer<typeof diveCardSchema>;

export const getDive = endpoint({
  method: 'GET',
  path: '/dives/:id',
  summary: 'Read a dive as others see it, with its packed profile',
  input: z.object({id}),
  output: z.object({
    dive: shownDiveSchema,
    owner: diverSchema,
    packedProfile: z.string().nullable(),
  }),
});

export const getDiveCard = endpoint({
  method: 'GET',
  path: '/dives/:id/card',
  summary: 'Read the summary of a dive',
  input: z.object({id}),
  output: diveCardSchema,
});

export const listRecentDives = endpoint({
  method: 'GET',
  path: '/dives',
  summary: 'List public dives worldwide, latest first',
  input: z.object(pageCursor),
  output: pageOf(diveCardSchema),
});

export const listDiverDives = endpoint({
  method: 'GET',
  path: '/divers/:id/dives',
  summary: 'List the dives that a diver shows to the caller, latest first',
  input: z.object({id, ...pageCursor}),
  output: pageOf(diveCardSchema),
});

/** These dives changed or were withdrawn: read again whatever shows them. */
export const divesChanged = serverEvent(
  'dives:changed',
  z.object({ids: z.array(z.uuid())}),
);
