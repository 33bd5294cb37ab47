import {durationSeconds, type Dive} from '../dive';
import {wallClockMs} from '../time';
import type {UnitSystem} from '../units';
import {DEPTH_STEP, DURATION_STEP_MIN, depthBand, durationBand} from './facets';
import {totalsOf} from './totals';

export interface Bar {
  /** The start of the band, or the year, month (1–12), weekday (Monday is 0) or hour. */
  value: number;
  count: number;
}

/** Counts for each step, empty ones too, from `range` or the least value to the most. */
function histogram(
  values: number[],
  step: number,
  range: number[] = [],
): Bar[] {
  const counts = new Map<number, number>();
  values.forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1));
  const ends = [...counts.keys(), ...range];
  const first = Math.min(...ends);
  const length = ends.length ? (Math.max(...ends) - first) / step + 1 : 0;
  return Array.from({length}, (_, index) => {
    const value = first + index * step;
    return {value, count: counts.get(value) ?? 0};
  });
}

/** The dive with the highest score; one with no score never wins. */
function recordBy(
  dives: readonly Dive[],
  score: (dive: Dive) => number | undefined,
) {
  let best = -Infinity;
  let holder: Dive | undefined;
  dives.forEach(dive => {
    const value = score(dive);
    if (value !== undefined && value >= best) {
      best = value;
      holder = dive;
    }
  });
  return holder;
}

export function statisticsOf(dives: readonly Dive[], system: UnitSystem) {
  const totals = totalsOf(dives);
  const count = Math.max(1, totals.count);
  const digits = (from: number, to: number) =>
    dives.map(dive => Number(dive.startAt.slice(from, to)));
  const weekdays = dives.map(
    dive => (new Date(wallClockMs(dive.startAt)).getUTCDay() + 6) % 7,
  );
  return {
    totals,
    averageDurationSec: totals.bottomTimeSec / count,
    averageMaxDepthM:
      dives.reduce((sum, dive) => sum + dive.maxDepthM, 0) / count,
    records: {
      deepest: recordBy(dives, dive => dive.maxDepthM),
      longest: recordBy(dives, durationSeconds),
      coldest: recordBy(dives, ({waterTempC}) =>
        waterTempC === undefined ? undefined : -waterTempC,
      ),
      warmest: recordBy(dives, dive => dive.waterTempC),
    },
    charts: {
      depth: histogram(
        dives.map(dive => depthBand(dive, system)),
        DEPTH_STEP[system],
        [0],
      ),
      duration: histogram(dives.map(durationBand), DURATION_STEP_MIN, [0]),
      weekday: histogram(weekdays, 1, [0, 6]),
      month: histogram(digits(5, 7), 1, [1, 12]),
      year: histogram(digits(0, 4), 1),
      hour: histogram(digits(11, 13), 1, [0, 23]),
    },
  };
}

export type Statistics = ReturnType<typeof statisticsOf>;
