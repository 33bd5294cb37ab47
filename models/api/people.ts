import {z} from 'zod';
import {diverSchema} from '../account';
import {targetSchema} from '../target';
import {requiredText, text} from '../text';
import {instantSchema} from '../time';
import {endpoint, nothing, serverEvent} from './contract';

const switchFor = z.object({id: z.uuid(), on: z.boolean()});

export const publicProfileSchema = z.object({
  diver: diverSchema,
  joinedAt: instantSchema,
  followerCount: z.int(),
  followingCount: z.int(),
  isFollowed: z.boolean(),
  isBuddy: z.boolean(),
  /** By the viewer. A diver who blocked the viewer is not found at all. */
  isBlocked: z.boolean(),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const searchDivers = endpoint({
  method: 'GET',
  path: '/divers',
  summary: 'Find other divers by handle or name, best matches first',
  input: z.object({query: requiredText(100)}),
  output: z.object({divers: z.array(diverSchema)}),
});

export const getDiver = endpoint({
  method: 'GET',
  path: '/divers/:id',
  summary: 'Read a public profile, by id or by handle',
  input: z.object({id: requiredText(36)}),
  output: publicProfileSchema,
});

export const setFollow = endpoint({
  method: 'PUT',
  path: '/divers/:id/follow',
  summary: 'Follow a diver, or stop',
  input: switchFor,
  output: nothing,
});

export const setBlock = endpoint({
  method: 'PUT',
  path: '/divers/:id/block',
  summary: 'Block a diver, or lift the block',
  input: switchFor,
  output: nothing,
});

export const listBlocked = endpoint({
  method: 'GET',
  path: '/blocks',
  summary: 'List the divers one has blocked',
  input: nothing,
  output: z.object({divers: z.array(diverSchema)}),
});

/** What the diver may see has changed; it does not say why. */
export const accessChanged = serverEvent('access:changed', nothing);

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'unsafe',
  'inappropriate',
  'other',
] as const;

export const reportFields = z.object({
  reason: z.enum(REPORT_REASONS),
  note: text(1000).default(''),
});

export const fileReport = endpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Report content, a diver or a page to the operator',
  input: reportFields.extend({target: targetSchema}),
  output: nothing,
});
