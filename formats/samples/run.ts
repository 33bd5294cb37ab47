import {MAX_DEPTH_M} from '../../models/dive';
import {
  MAX_PACKED_PROFILE_LENGTH,
  profileFromColumns,
  type SampleColumns,
} from '../../models/dive/profile';
import {MAX_PRESSURE_BAR} from '../../models/dive/tank';
import {attribute, type Element} from '../xml/element';

const MAX_SENSORS = 20;
const MAX_TIME_SEC = 7 * 24 * 3600;
/** Sensors read a little above the surface. */
const MIN_DEPTH_M = -3;
const MIN_TEMP_C = -50;
const MAX_TEMP_C = 70;
// On Hermes a global or an import is looked up at each use, for each sample.
const NO_TEMP = NaN;
const DEEPEST_M = MAX_DEPTH_M;

export interface PressureSpan {
  startBar: number;
  endBar: number;
}

/** One dive computer's samples while they are being read. */
export class SampleRun implements SampleColumns {
  tSec: number[] = [];
  depthM: number[] = [];
  tempC: number[] = [];
  length = 0;
  lostSamples = false;
  /** Whether the samples hold more than a profile here keeps. */
  hasExtras = false;
  /** Each sensor's first and last reading, never mixed with another's. */
  readonly pressures = new Map<string, PressureSpan>();
  readonly switches: {tSec: number; mix: string}[] = [];
  /** Subsurface names the pressure sensor only when it changes. */
  sensor = '0';
  /** Divelogs times its samples by counting them. */
  seen = 0;

  /** NaN stands for a missing temperature. */
  add(tSec: number, depthM: number, tempC: number) {
    if (
      tSec >= 0 &&
      tSec <= MAX_TIME_SEC &&
      depthM >= MIN_DEPTH_M &&
      depthM <= DEEPEST_M
    ) {
      const index = this.length++;
      this.tSec[index] = tSec;
      this.depthM[index] = depthM > 0 ? depthM : 0;
      this.tempC[index] =
        tempC >= MIN_TEMP_C && tempC <= MAX_TEMP_C ? tempC : NO_TEMP;
    } else {
      this.lostSamples = true;
    }
  }

  /** Zero and readings beyond any tank stand for "no signal". */
  addPressure(sensor: string, bar: number) {
    if (bar > 0 && bar <= MAX_PRESSURE_BAR) {
      const span = this.pressures.get(sensor);
      if (span) {
        span.endBar = bar;
      } else if (this.pressures.size < MAX_SENSORS) {
        this.pressures.set(sensor, {startBar: bar, endBar: bar});
      }
    }
  }
}

/** The run that the splitter put in place of these samples. */
export const runOf = (sample: Element | undefined, runs: SampleRun[]) =>
  runs[Number(attribute(sample, 'run'))];

const picked = (columns: SampleColumns, indexes: number[]): SampleColumns => ({
  tSec: indexes.map(i => columns.tSec[i]!),
  depthM: indexes.map(i => columns.depthM[i]!),
  tempC: indexes.map(i => columns.tempC[i]!),
});

/** A run as a stored profile, with the figures that a file may leave out. */
export function summarise(run?: SampleRun) {
  if (!run?.length) {
    return undefined;
  }
  const {tSec, depthM, tempC} = run;
  let inOrder = true;
  let lastSec = 0;
  let deepestM = 0;
  let coldestC = Infinity;
  for (let i = 0, {length} = tSec; i < length; i++) {
    if (tSec[i]! < lastSec) {
      inOrder = false;
    } else {
      lastSec = tSec[i]!;
    }
    if (depthM[i]! > deepestM) {
      deepestM = depthM[i]!;
    }
    if (tempC[i]! < coldestC) {
      coldestC = tempC[i]!;
    }
  }
  const indexes = (columns: SampleColumns) => columns.tSec.map((_, i) => i);
  let columns = inOrder
    ? run
    : picked(
        run,
        indexes(run).sort((a, b) => tSec[a]! - tSec[b]! || a - b),
      );
  let stored = profileFromColumns(columns);
  let lostSamples = run.lostSamples;
  while (stored.packed.length > MAX_PACKED_PROFILE_LENGTH) {
    columns = picked(
      columns,
      indexes(columns).filter(i => i % 2 === 0),
    );
    stored = profileFromColumns(columns);
    lostSamples = true;
  }
  return {
    ...stored,
    lastSec,
    deepestM,
    coldestC:
      coldestC < Infinity ? Math.round(coldestC * 100) / 100 : undefined,
    lostSamples,
  };
}
export type ProfileSummary = NonNullable<ReturnType<typeof summarise>>;
