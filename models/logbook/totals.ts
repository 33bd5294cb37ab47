import {durationSeconds, type Dive} from '../dive';

export interface Totals {
  count: number;
  bottomTimeSec: number;
  deepestM: number;
}

export function totalsOf(dives: readonly Dive[]): Totals {
  let bottomTimeSec = 0;
  let deepestM = 0;
  dives.forEach(dive => {
    bottomTimeSec += durationSeconds(dive);
    deepestM = dive.maxDepthM > deepestM ? dive.maxDepthM : deepestM;
  });
  return {count: dives.length, bottomTimeSec, deepestM};
}
