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

/** Samples as three lists of equal length; NaN is a missing temperature. */
export interface SampleColumns {
  tSec: number[];
  depthM: number[];
  tempC: number[];
}

const columnsOf = (samples: Sample[]): SampleColumns => ({
  tSec: samples.map(sample => sample.tSec),
  depthM: samples.map(sample => sample.depthM),
  tempC: samples.map(sample => sample.tempC ?? NaN),
});

function differences(values: number[], scale: number) {
  const steps: (number | null)[] = [];
  let last = 0;
  for (let i = 0, {length} = values; i < length; i++) {
    const value = values[i]! * scale;
    // No call and no global here: on Hermes each costs more than the rest.
    if (value >= 0 || value < 0) {
      const whole = (value + (value < 0 ? -0.5 : 0.5)) | 0;
      steps[i] = whole - last;
      last = whole;
    } else {
      steps[i] = null;
    }
  }
  return steps;
}

const packColumns = ({tSec, depthM, tempC}: SampleColumns) =>
  JSON.stringify([
    differences(tSec, 1),
    differences(depthM, 1000),
    differences(tempC, 100),
  ]);

export const packSamples = (samples: Sample[]) =>
  packColumns(columnsOf(samples));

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

function outlineOf({tSec, depthM}: SampleColumns) {
  const span = Math.max(1, tSec[tSec.length - 1] ?? 0);
  const stepsPerSecond = (OUTLINE_POINTS - 1) / span;
  const deepestInStep = new Array<number>(OUTLINE_POINTS).fill(-1);
  for (let i = 0, {length} = tSec; i < length; i++) {
    const step = (tSec[i]! * stepsPerSecond + 0.5) | 0;
    if (depthM[i]! > deepestInStep[step]!) {
      deepestInStep[step] = depthM[i]!;
    }
  }
  const deepest = Math.max(0.1, ...deepestInStep);
  let held = 0;
  return deepestInStep.map(depth => {
    held = depth < 0 ? held : Math.round((depth / deepest) * 100);
    return held;
  });
}

export const profileFromColumns = (columns: SampleColumns) => ({
  profile: {id: uuid(), outline: outlineOf(columns)} satisfies ProfileRef,
  packed: packColumns(columns),
});

/** Samples in time order, as a dive's `profile` and the text stored under it. */
export const createProfile = (samples: Sample[]) =>
  profileFromColumns(columnsOf(samples));
