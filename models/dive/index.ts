import {z} from 'zod';
import {rule} from '../problem';
import {lostTextSchema, syncedFields} from '../sync/record';
import {requiredText} from '../text';
import {HOUR, MINUTE, wallClockMs, wallClockSchema} from '../time';
import {profileRefSchema} from './profile';
import {
  AIR_O2_PCT,
  END_ABOVE_START,
  MAX_PRESSURE_BAR,
  endsBelowStart,
  tankSchema,
} from './tank';

export const CURRENTS = ['none', 'light', 'moderate', 'strong'] as const;
export const ENTRIES = ['shore', 'boat', 'other'] as const;
export const VISIBILITIES = ['private', 'buddies', 'public'] as const;
export const IMPORT_SOURCES = [
  'manual',
  'uddf',
  'subsurface',
  'divelogs',
  'buddyShare',
] as const;

export const MAX_DEPTH_M = 350;
export const MAX_DURATION_MIN = 1440;
export const MAX_NAME_LENGTH = 200;
export const MAX_PHOTOS = 50;
export const MAX_NOTES_LENGTH = 20_000;

const EARLIEST_ZONE_OFFSET = 14 * HOUR;

const depth = z.number().min(0).max(MAX_DEPTH_M);
const pressure = z.int().min(0).max(MAX_PRESSURE_BAR).optional();
const name = requiredText(MAX_NAME_LENGTH);
const list = <Item extends z.ZodType>(item: Item, maxLength: number) =>
  z
    .array(item)
    .max(maxLength)
    .default(() => []);

/** Each field's own limits. An unknown value is absent, never zero. */
export const diveFields = z.object({
  ...syncedFields,
  diveNumber: z.int().min(1).max(999_999),
  startAt: wallClockSchema,
  utcOffsetMin: z.int().min(-720).max(840).optional(),
  siteId: z.uuid().optional(),
  /** Also set beside `siteId`, so that the dive reads without the catalogue. */
  siteNameFree: name.optional(),
  lat: z.number().min(-90).max(90).optional(),
  lng: z.number().min(-180).max(180).optional(),
  maxDepthM: depth,
  avgDepthM: depth.optional(),
  durationMin: z.int().min(1).max(MAX_DURATION_MIN),
  durationSec: z
    .int()
    .min(1)
    .max(MAX_DURATION_MIN * 60 + 29)
    .optional(),
  waterTempC: z.number().min(-5).max(60).optional(),
  visibilityM: z.number().min(0).max(200).optional(),
  current: z.enum(CURRENTS).optional(),
  entry: z.enum(ENTRIES).optional(),
  gasO2Pct: z.int().min(AIR_O2_PCT).max(100).optional(),
  startBar: pressure,
  endBar: pressure,
  tanks: list(tankSchema, 20),
  weightKg: z.number().min(0).max(100).optional(),
  gearIds: list(z.uuid(), 100),
  /** The accounts behind the first names of `buddyNames`, in the same order. */
  buddyProfileIds: list(z.uuid(), 100),
  buddyNames: list(name, 100),
  marineLife: list(name, 300),
  notes: requiredText(MAX_NOTES_LENGTH).optional(),
  rating: z.int().min(1).max(5).optional(),
  mediaIds: list(z.uuid(), MAX_PHOTOS),
  profile: profileRefSchema.optional(),
  sourceFingerprint: requiredText(100).optional(),
  importSource: z.enum(IMPORT_SOURCES).default('manual'),
  visibility: z.enum(VISIBILITIES).default('private'),
  commentsOff: z.boolean().optional(),
  lostText: lostTextSchema.optional(),
});
export type Dive = z.output<typeof diveFields>;
export type Visibility = Dive['visibility'];

/** Without an offset, any time that has come somewhere on Earth is past. */
export function startsInFuture(
  {startAt, utcOffsetMin}: Pick<Dive, 'startAt' | 'utcOffsetMin'>,
  now: number,
) {
  const offset =
    utcOffsetMin === undefined ? EARLIEST_ZONE_OFFSET : utcOffsetMin * MINUTE;
  return wallClockMs(startAt) - offset > now;
}

/** A whole dive with the rules between its fields, judged by the given clock. */
export const diveSchemaAt = (now: () => number) =>
  diveFields
    .refine(
      dive => dive.avgDepthM === undefined || dive.avgDepthM <= dive.maxDepthM,
      rule('averageAboveMax', 'must not exceed the maximum depth', 'avgDepthM'),
    )
    .refine(endsBelowStart, END_ABOVE_START)
    .refine(
      dive => !startsInFuture(dive, now()),
      rule('inFuture', 'must not be in the future', 'startAt'),
    );

export const diveSchema = diveSchemaAt(() => Date.now());

export const durationFields = (durationSec: number) => ({
  durationSec: Math.round(durationSec),
  durationMin: Math.max(1, Math.round(Math.round(durationSec) / 60)),
});

export const durationSeconds = (
  dive: Pick<Dive, 'durationMin' | 'durationSec'>,
) => dive.durationSec ?? dive.durationMin * 60;
