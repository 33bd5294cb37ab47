import {z} from 'zod';
import {diveFields} from '../../models/dive';
import type {KeyValueStore} from '../../models/platform';
import type {DiveList} from './diveList';

const KEY = 'logbookSnapshot';
const ROWS = 20;

const rowSchema = diveFields.pick({
  id: true,
  diveNumber: true,
  startAt: true,
  siteNameFree: true,
  maxDepthM: true,
  durationMin: true,
  profile: true,
});
export type DiveSummary = z.infer<typeof rowSchema>;

const snapshotSchema = z.object({
  rows: z.array(rowSchema).min(1),
  totals: z.object({
    count: z.number(),
    bottomTimeSec: z.number(),
    deepestM: z.number(),
  }),
});

/** The Logbook's first screen, shown while the dives themselves load. */
export type Snapshot = z.infer<typeof snapshotSchema>;

export async function readSnapshot(cache: KeyValueStore) {
  return snapshotSchema.safeParse(
    JSON.parse((await cache.getItem(KEY)) ?? 'null'),
  ).data;
}

export function writeSnapshot(cache: KeyValueStore, {dives, totals}: DiveList) {
  const {data} = snapshotSchema.safeParse({rows: dives.slice(0, ROWS), totals});
  return data
    ? cache.setItem(KEY, JSON.stringify(data))
    : cache.removeItem(KEY);
}
