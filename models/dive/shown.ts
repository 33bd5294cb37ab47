import type {z} from 'zod';
import {VISIBILITIES, diveFields, type Visibility} from '.';

/**
 * All that another diver ever gets of a dive. It lists what is shown, so a
 * field added to dives later stays private until it is named here.
 */
export const shownDiveSchema = diveFields.pick({
  id: true,
  diveNumber: true,
  startAt: true,
  siteId: true,
  siteNameFree: true,
  maxDepthM: true,
  avgDepthM: true,
  durationMin: true,
  durationSec: true,
  waterTempC: true,
  visibilityM: true,
  current: true,
  entry: true,
  gasO2Pct: true,
  startBar: true,
  endBar: true,
  tanks: true,
  weightKg: true,
  marineLife: true,
  rating: true,
  mediaIds: true,
  profile: true,
  visibility: true,
  commentsOff: true,
});
export type ShownDive = z.output<typeof shownDiveSchema>;

export const showDive = (dive: unknown) => shownDiveSchema.parse(dive);

export const isNarrower = (a: Visibility, b: Visibility) =>
  VISIBILITIES.indexOf(a) < VISIBILITIES.indexOf(b);
