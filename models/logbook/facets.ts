import type {Dive} from '../dive';
import {foldText} from '../text';
import {UNITS, roundTo, type UnitSystem} from '../units';

export const FACETS = [
  'year',
  'month',
  'buddy',
  'site',
  'species',
  'depth',
  'duration',
] as const;
export type Facet = (typeof FACETS)[number];

export const DEPTH_STEP: Record<UnitSystem, number> = {metric: 5, imperial: 20};
export const DURATION_STEP_MIN = 10;

const floorTo = (value: number, step: number) =>
  Math.floor(value / step) * step;

/** The start of the band that a dive falls in, as its depth is shown. */
export const depthBand = (dive: Dive, system: UnitSystem) =>
  floorTo(
    roundTo(UNITS[system].depth.fromMetric(dive.maxDepthM), 1),
    DEPTH_STEP[system],
  );

export const durationBand = (dive: Dive) =>
  floorTo(dive.durationMin, DURATION_STEP_MIN);

const VALUES: Record<Facet, (dive: Dive, system: UnitSystem) => string[]> = {
  year: dive => [dive.startAt.slice(0, 4)],
  month: dive => [dive.startAt.slice(0, 7)],
  buddy: dive => dive.buddyNames,
  site: dive => (dive.siteNameFree ? [dive.siteNameFree] : []),
  species: dive => dive.marineLife,
  depth: (dive, system) => [String(depthBand(dive, system))],
  duration: dive => [String(durationBand(dive))],
};

export const isNameFacet = (facet: Facet) =>
  ['buddy', 'site', 'species'].includes(facet);

export interface Group {
  /** The first spelling met, of those that differ only in case and accents. */
  value: string;
  key: string;
  dives: Dive[];
}

/** Groups in the order in which the given dives first meet them. */
export function groupDives(
  dives: readonly Dive[],
  facet: Facet,
  system: UnitSystem = 'metric',
) {
  const byKey = new Map<string, Group>();
  const bySpelling = new Map<string, Group>();
  const groupOf = (value: string) => {
    const key = foldText(value);
    const group = byKey.get(key) ?? {value, key, dives: []};
    byKey.set(key, group);
    bySpelling.set(value, group);
    return group;
  };
  dives.forEach(dive =>
    VALUES[facet](dive, system).forEach(value => {
      const members = (bySpelling.get(value) ?? groupOf(value)).dives;
      if (members[members.length - 1] !== dive) {
        members.push(dive);
      }
    }),
  );
  return [...byKey.values()];
}

/** Groups as they are browsed: dates newest first, bands upward, names by count. */
export function browseGroups(
  dives: readonly Dive[],
  facet: Facet,
  system: UnitSystem,
) {
  const groups = groupDives(dives, facet, system);
  if (isNameFacet(facet)) {
    return groups.sort(
      (a, b) => b.dives.length - a.dives.length || (a.key < b.key ? -1 : 1),
    );
  }
  return facet === 'depth' || facet === 'duration'
    ? groups.sort((a, b) => Number(a.value) - Number(b.value))
    : groups.sort((a, b) => (a.key < b.key ? 1 : -1));
}

export function divesInGroup(
  dives: readonly Dive[],
  facet: Facet,
  value: string,
  system: UnitSystem,
) {
  const key = foldText(value);
  return (
    groupDives(dives, facet, system).find(group => group.key === key)?.dives ??
    []
  );
}

const MAX_SUGGESTIONS = 6;

/** Names that hold the typed text; those that begin with it first, then the latest. */
export function suggest(
  groups: readonly Group[],
  typed: string,
  taken: readonly string[] = [],
) {
  const text = foldText(typed.trim());
  const takenKeys = new Set(taken.map(foldText));
  const matches = groups.filter(
    ({key}) => key.includes(text) && !takenKeys.has(key),
  );
  return [
    ...matches.filter(({key}) => key.startsWith(text)),
    ...matches.filter(({key}) => !key.startsWith(text)),
  ].slice(0, MAX_SUGGESTIONS);
}
