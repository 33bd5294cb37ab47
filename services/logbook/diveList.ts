import {durationSeconds, type Dive} from '../../models/dive';
import {newestFirst, positionOf} from '../../models/logbook/order';
import {totalsOf, type Totals} from '../../models/logbook/totals';

export interface DiveList {
  /** Newest first. */
  dives: readonly Dive[];
  totals: Totals;
}

export function listOf(unordered: readonly Dive[]): DiveList {
  return {dives: [...unordered].sort(newestFirst), totals: totalsOf(unordered)};
}

/** The list after one dive was added, changed or removed, without sorting again. */
export function withChange(
  list: DiveList,
  before?: Dive,
  after?: Dive,
): DiveList {
  const dives = list.dives.slice();
  let {bottomTimeSec, deepestM} = list.totals;
  if (before) {
    dives.splice(positionOf(dives, before), 1);
    bottomTimeSec -= durationSeconds(before);
  }
  if (after) {
    dives.splice(positionOf(dives, after), 0, after);
    bottomTimeSec += durationSeconds(after);
    deepestM = Math.max(deepestM, after.maxDepthM);
  }
  const lostDeepest =
    before?.maxDepthM === deepestM && after?.maxDepthM !== deepestM;
  return {
    dives,
    totals: lostDeepest
      ? totalsOf(dives)
      : {count: dives.length, bottomTimeSec, deepestM},
  };
}
