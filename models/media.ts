import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {Refusal} from './api/refusal';

export const MEDIA_KINDS = ['photo', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** The copies made of a photo. A video has only `full`. */
export const MEDIA_SIZES = ['thumb', 'medium', 'full'] as const;
export type MediaSize = (typeof MEDIA_SIZES)[number];

export const MEGABYTE = 1_000_000;
export const MAX_MEGABYTES = {photo: 50, video: 1000};
export const MAX_MEGAPIXELS = {photo: 210, video: 36};
export const MAX_VIDEO_SEC = 60;

export const mediaSchema = z.object({
  id: z.uuid(),
  kind: z.enum(MEDIA_KINDS),
  width: z.int(),
  height: z.int(),
  durationSec: z.int().nullable(),
});
export type Media = z.infer<typeof mediaSchema>;

/** A file on the device that the diver chose. */
export interface PickedMedia {
  uri: string;
  kind: MediaKind;
  bytes?: number;
  durationSec?: number;
}

/** `denied` when the diver has not let the app see their photos. */
export type MediaPicker = (options: {
  limit: number;
  videos?: boolean;
}) => Promise<PickedMedia[] | 'denied'>;

const OWNER_PART = 'xxxxxxxx-xxxx-'.length;

/**
 * Others can read an id on a dive before its file is up. It starts like its
 * owner's id, so that nobody else can upload under it first.
 */
export const newMediaId = (ownerId: string) =>
  ownerId.slice(0, OWNER_PART) + uuid().slice(OWNER_PART);

export const isMediaIdOf = (ownerId: string, id: string) =>
  id.startsWith(ownerId.slice(0, OWNER_PART));

export function fileTooLarge(kind: MediaKind) {
  const limit = MAX_MEGABYTES[kind];
  const message = `A ${kind} may be ${limit} MB at most.`;
  return new Refusal(413, 'fileTooLarge', message, {limit});
}

export function checkPixels(kind: MediaKind, width: number, height: number) {
  const limit = MAX_MEGAPIXELS[kind];
  if (width * height > limit * 1e6) {
    const message = `A ${kind} may have ${limit} megapixels at most.`;
    throw new Refusal(422, 'tooManyPixels', message, {limit});
  }
}

/** Refuses what is known to be over a limit. */
export function checkLimits(file: Omit<PickedMedia, 'uri'>) {
  const {kind, bytes = 0, durationSec = 0} = file;
  if (bytes > MAX_MEGABYTES[kind] * MEGABYTE) {
    throw fileTooLarge(kind);
  }
  // Rounded, since a clip trimmed to a minute often runs a few frames over.
  if (Math.round(durationSec) > MAX_VIDEO_SEC) {
    const message = `A video may last ${MAX_VIDEO_SEC} seconds at most.`;
    throw new Refusal(422, 'videoTooLong', message, {limit: MAX_VIDEO_SEC});
  }
}
