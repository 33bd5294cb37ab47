import {v4 as uuid} from 'uuid';
import {z} from 'zod';

export interface Sample {
  tSec: number;
  depthM: number;
  tempC?: number;
}

/** Keeps a stored profile under the size that Android can read back. */
export const MAX_PACKED_PROFILE_LENGTH = 1_000_000;
export const OUTLINE_POINTS = 24;

/**
 * What a dive holds of its profile. The samples are stored apart under `id`
 * and never change. `outline` is the depth at even steps, in % of the deepest.
 */
export const profileRefSchema = z.object({
  id: z.uuid(),
  outline: z.array(z.int().min(0).max(100)).max(OUTLINE_POINTS),
});
export type ProfileRef = z.infer<typeof profileRefSchema>;

// Three columns of differences: seconds, millimetres, hundredths of a degree.
type Columns = [number[], number[], (number | null)[]];

export function packSamples(samples: Sample[]) {
  const columns: Columns = [[], [], []];
  const [times, depths, temperatures] = columns;
  let lastTime = 0;
  let lastDepth = 0;
  let lastTemperature = 0;
  for (const {tSec, depthM, tempC} of samples) {
    const time = Math.round(tSec);
    const depth = Math.round(depthM * 1000);
    times.push(time - lastTime);
    depths.push(depth - lastDepth);
    lastTime = time;
    lastDepth = depth;
    if (tempC === undefined) {
      temperatures.push(null);
    } else {
      const temperature = Math.round(tempC * 100);
      temperatures.push(temperature - lastTemperature);
      lastTemperature = temperature;
    }
  }
  return JSON.stringify(columns);
}

export function unpackSamples(packed: string): Sample[] {
  const [times, depths, temperatures] = JSON.parse(packed) as Columns;
  let tSec = 0;
  let depth = 0;
  let temperature = 0;
  return times.map((step, i) => {
    tSec += step;
    depth += depths[i] ?? 0;
    const change = temperatures[i] ?? null;
    if (change === null) {
      return {tSec, depthM: depth / 1000};
    }
    temperature += change;
    return {tSec, depthM: depth / 1000, tempC: temperature / 100};
  });
}

const NUMBER_LISTS = /^\[\[[-\d,]+\],\[[-\d,]+\],\[[-\d,nul]+\]\]$/;

export function isPackedProfile(packed: string) {
  if (packed.length > MAX_PACKED_PROFILE_LENGTH || !NUMBER_LISTS.test(packed)) {
    return false;
  }
  try {
    const columns = JSON.parse(packed) as Columns;
    return columns.every(
      column =>
        column.length === columns[0].length &&
        column.every(step => Math.abs(step ?? 0) < 2 ** 31),
    );
  } catch {
    return false;
  }
}

function outlineOf(samples: Sample[]) {
  const span = Math.max(1, samples[samples.length - 1]?.tSec ?? 0);
  const deepestInStep = new Array<number>(OUTLINE_POINTS).fill(-1);
  for (const {tSec, depthM} of samples) {
    const step = Math.round((tSec / span) * (OUTLINE_POINTS - 1));
    if (depthM > (deepestInStep[step] ?? Infinity)) {
      deepestInStep[step] = depthM;
    }
  }
  const deepest = Math.max(0.1, ...deepestInStep);
  let held = 0;
  return deepestInStep.map(depth => {
    held = depth < 0 ? held : Math.round((depth / deepest) * 100);
    return held;
  });
}

/** Samples in time order, as a dive's `profile` and the text stored under it. */
export const createProfile = (samples: Sample[]) => ({
  profile: {id: uuid(), outline: outlineOf(samples)} satisfies ProfileRef,
  packed: packSamples(samples),
});
