import {durationSeconds, type Dive} from '../dive';
import {DAY, MINUTE, SECOND, wallClockMs} from '../time';

type Ordered = Pick<Dive, 'id' | 'startAt' | 'diveNumber'>;

const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

export const newestFirst = (a: Ordered, b: Ordered) =>
  compareText(b.startAt, a.startAt) ||
  b.diveNumber - a.diveNumber ||
  compareText(a.id, b.id);

/** Where a dive is, or belongs, in a list that is newest first. */
export function positionOf(dives: readonly Ordered[], dive: Ordered) {
  let low = 0;
  let high = dives.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (newestFirst(dives[middle] as Ordered, dive) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export const nextDiveNumber = (dives: readonly Ordered[]) =>
  dives.reduce((highest, dive) => Math.max(highest, dive.diveNumber), 0) + 1;

/** The dives whose number changes when the oldest gets `firstNumber`. */
export const renumberByDate = <Item extends Ordered>(
  dives: readonly Item[],
  firstNumber: number,
) =>
  [...dives]
    .sort((a, b) => newestFirst(b, a))
    .map((dive, index) => ({dive, diveNumber: firstNumber + index}))
    .filter(({dive, diveNumber}) => dive.diveNumber !== diveNumber);

/** After two days at the surface, a dive no longer follows on from the last. */
const LONGEST_INTERVAL = 2 * DAY;

/** Seconds from the end of one dive to the start of the next, if it matters. */
export function surfaceIntervalSec(earlier: Dive, later: Dive) {
  const zoneShiftMin =
    later.utcOffsetMin === undefined || earlier.utcOffsetMin === undefined
      ? 0
      : later.utcOffsetMin - earlier.utcOffsetMin;
  const interval =
    wallClockMs(later.startAt) -
    zoneShiftMin * MINUTE -
    wallClockMs(earlier.startAt) -
    durationSeconds(earlier) * SECOND;
  return interval > 0 && interval <= LONGEST_INTERVAL
    ? interval / SECOND
    : undefined;
}
