import {MINUTE, SECOND, wallClockFromMs, wallClockMs} from '../time';
import {durationSeconds, type Dive} from './index';

export type DiveShape = Pick<
  Dive,
  'startAt' | 'maxDepthM' | 'durationMin' | 'durationSec'
>;

export const DUPLICATE_CHOICES = ['merge', 'keepBoth', 'skip'] as const;
export type DuplicateChoice = (typeof DUPLICATE_CHOICES)[number];

const START_WINDOW = 10 * MINUTE;
// The excess absorbs binary fractions: 18.6 - 18.1 is a little over 0.5.
const DEPTH_WINDOW_M = 0.500001;
const DURATION_WINDOW_MIN = 2;
/** Bounds the work when a faulty file gives thousands of dives one start. */
const MAX_NEIGHBOURS = 25;

export function fingerprint({startAt, maxDepthM, durationMin}: DiveShape) {
  const minute = Math.round(wallClockMs(startAt) / MINUTE) * MINUTE;
  const start = wallClockFromMs(minute).slice(0, 16);
  return `${start}|${Math.round(maxDepthM * 10) / 10}|${durationMin}`;
}

const startGap = (a: DiveShape, b: DiveShape) =>
  wallClockMs(b.startAt) - wallClockMs(a.startAt);

export const isDuplicate = (a: DiveShape, b: DiveShape) =>
  Math.abs(a.maxDepthM - b.maxDepthM) <= DEPTH_WINDOW_M &&
  Math.abs(a.durationMin - b.durationMin) <= DURATION_WINDOW_MIN &&
  Math.abs(startGap(a, b)) <= START_WINDOW;

/** Short training dives can meet the rule, yet one ends before the next. */
export function suggestedChoice(a: DiveShape, b: DiveShape): DuplicateChoice {
  const gap = startGap(a, b);
  const earlier = gap >= 0 ? a : b;
  return Math.abs(gap) < durationSeconds(earlier) * SECOND
    ? 'merge'
    : 'keepBoth';
}

export const byStart = (a: {startAt: string}, b: {startAt: string}) =>
  a.startAt < b.startAt ? -1 : Number(a.startAt > b.startAt);

function firstFrom(sorted: DiveShape[], dive: DiveShape) {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle]!.startAt < dive.startAt) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function neighbours<Kept extends DiveShape>(sorted: Kept[], dive: DiveShape) {
  const found: Kept[] = [];
  const next = firstFrom(sorted, dive);
  for (const step of [-1, 1]) {
    for (let i = 0; i < MAX_NEIGHBOURS; i++) {
      const other = sorted[step > 0 ? next + i : next - 1 - i];
      if (!other || Math.abs(startGap(dive, other)) > START_WINDOW) {
        break;
      }
      found.push(other);
    }
  }
  return found;
}

/**
 * Pairs incoming dives with the kept dives that they duplicate, one to one:
 * equal fingerprints first, then the nearest starts.
 */
export function matchDives<Kept extends DiveShape, New extends DiveShape>(
  kept: readonly Kept[],
  incoming: readonly New[],
) {
  const matches = new Map<New, Kept>();
  const taken = new Set<Kept>();
  const pair = (dive: New, other?: Kept) => {
    if (other && !taken.has(other) && !matches.has(dive)) {
      matches.set(dive, other);
      taken.add(other);
    }
  };
  const exactKey = ({startAt, maxDepthM, durationMin}: DiveShape) =>
    `${startAt}|${maxDepthM}|${durationMin}`;
  // Identical values are the usual case (a file read again) and cost least.
  for (const keyOf of [exactKey, fingerprint]) {
    const open = incoming.filter(dive => !matches.has(dive));
    const free = kept.filter(other => !taken.has(other));
    if (!open.length || !free.length) {
      return matches;
    }
    const byKey = new Map<string, Kept[]>();
    for (const other of free.reverse()) {
      const key = keyOf(other);
      byKey.get(key)?.push(other) ?? byKey.set(key, [other]);
    }
    open.forEach(dive => pair(dive, byKey.get(keyOf(dive))?.pop()));
  }

  const free = kept.filter(other => !taken.has(other)).sort(byStart);
  incoming
    .filter(dive => !matches.has(dive))
    .flatMap(dive =>
      neighbours(free, dive)
        .filter(other => isDuplicate(dive, other))
        .map(other => ({dive, other, gap: Math.abs(startGap(dive, other))})),
    )
    .sort((a, b) => a.gap - b.gap)
    .forEach(({dive, other}) => pair(dive, other));
  return matches;
}

/** The dive of a logbook that one incoming dive duplicates, if any. */
export const findDuplicate = <Kept extends DiveShape>(
  kept: readonly Kept[],
  dive: DiveShape,
) =>
  matchDives(
    kept.filter(other => isDuplicate(dive, other)),
    [dive],
  ).get(dive);
