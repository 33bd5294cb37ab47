import {z} from 'zod';
import {offerSchema} from '../share';
import {MAX_GROUPS, linkIdsSchema} from './buddies';
import {endpoint, nothing, serverEvent} from './contract';

export const MAX_OFFERS_LISTED = 200;

const byId = z.object({id: z.uuid()});

export const shareDive = endpoint({
  method: 'POST',
  path: '/shares',
  summary: 'Offer a copy of a dive to buddies and groups, one to each diver',
  input: z.object({
    diveId: z.uuid(),
    linkIds: linkIdsSchema.default([]),
    groupIds: z.array(z.uuid()).max(MAX_GROUPS).default([]),
  }),
  output: z.object({offered: z.int(), held: z.int()}),
});

export const listOffers = endpoint({
  method: 'GET',
  path: '/shares',
  summary: `List the newest ${MAX_OFFERS_LISTED} dives that wait for an answer`,
  input: nothing,
  output: z.object({offers: z.array(offerSchema)}),
});

export const getOffer = endpoint({
  method: 'GET',
  path: '/shares/:id',
  summary: 'Read a waiting offer with its packed profile',
  input: byId,
  output: offerSchema.extend({packedProfile: z.string().nullable()}),
});

export const answerOffer = endpoint({
  method: 'POST',
  path: '/shares/:id/answer',
  summary: 'Close an offer; syncing a dive with its `copyId` also accepts it',
  input: byId.extend({status: z.enum(['accepted', 'declined'])}),
  output: nothing,
});

export const shareNew = serverEvent('share:new', offerSchema);

export const shareClosed = serverEvent('share:closed', nothing);
