import {z} from 'zod';
import {accountSchema} from '../account';
import {MEDIA_KINDS, MEDIA_SIZES, mediaSchema} from '../media';
import {endpoint, nothing} from './contract';

/** Carries the media pass: a header from a phone, a cookie from a browser. */
export const MEDIA_PASS = 'media-pass';

const id = z.uuid().toLowerCase();
const ownMediaSchema = mediaSchema.extend({storageKey: z.string()});

export const uploadMedia = endpoint({
  method: 'PUT',
  path: '/media/:id',
  summary:
    "Upload one file, under an id whose first two groups are the caller's own; safe to repeat",
  input: z.object({id, kind: z.enum(MEDIA_KINDS)}),
  output: ownMediaSchema,
});

export const findUpload = endpoint({
  method: 'GET',
  path: '/media/:id',
  summary: "Ask whether one of the caller's own uploads has arrived",
  input: z.object({id}),
  output: z.object({media: ownMediaSchema.nullable()}),
});

export const readMedia = endpoint({
  method: 'GET',
  path: '/media/:id/:size',
  summary: 'Read a file, or a range of it, with a media pass or a bearer token',
  input: z.object({id, size: z.enum(MEDIA_SIZES)}),
  output: z.unknown(),
});

export const issueMediaPass = endpoint({
  method: 'POST',
  path: '/media-pass',
  summary: 'Get a token that only reads media, also set as a cookie',
  input: nothing,
  output: z.object({pass: z.string()}),
});

export const setAvatar = endpoint({
  method: 'PUT',
  path: '/account/avatar',
  summary: 'Use an uploaded photo as the avatar, or none',
  input: z.object({mediaId: id.nullable()}),
  output: accountSchema,
});
