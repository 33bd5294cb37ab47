import {foldText} from '../text';
import type {DiveShape} from './duplicates';
import type {Dive} from './index';
import {gasFields, tankSchema, type Tank} from './tank';

/** A dive from anywhere: a file or a buddy's offer lacks a record's fields. */
export type DiveDetails = DiveShape & Partial<Dive>;

const TANK_FIELDS = [
  'volumeL',
  'o2Pct',
  'hePct',
  'startBar',
  'endBar',
] as const;

/** Each group is filled whole, and only when all of it is empty. */
const FILLED_TOGETHER = [
  ['diveNumber'],
  ['siteNameFree', 'siteId'],
  ['lat', 'lng'],
  ['waterTempC'],
  ['visibilityM'],
  ['current'],
  ['entry'],
  ['weightKg'],
  ['gearIds'],
  ['buddyNames', 'buddyProfileIds'],
  ['marineLife'],
  ['notes'],
  ['rating'],
  ['profile'],
  ['sourceFingerprint'],
] as const satisfies (keyof Dive)[][];

/** How far two programs' roundings of one value can lie apart. */
const TOLERANCES = {
  diveNumber: 0,
  startAt: 0,
  siteNameFree: 0,
  maxDepthM: 0.06,
  avgDepthM: 0.06,
  durationMin: 0,
  waterTempC: 0.06,
  visibilityM: 0.06,
  current: 0,
  entry: 0,
  gasO2Pct: 0,
  startBar: 1,
  endBar: 1,
  weightKg: 0.06,
  buddyNames: 0,
  marineLife: 0,
  notes: 0,
  rating: 0,
};
export type ComparedField = keyof typeof TOLERANCES | 'tanks';

const isEmpty = (value: unknown) =>
  value === undefined || (Array.isArray(value) && value.length === 0);

export const isBlankTank = (tank: Tank) =>
  TANK_FIELDS.every(field => tank[field] === undefined);

/** A dive's tanks, also when only the first one's summary fields are filled. */
export const tanksOf = (
  dive: Partial<Pick<Dive, 'tanks' | 'gasO2Pct' | 'startBar' | 'endBar'>>,
): Tank[] =>
  (dive.tanks?.length
    ? dive.tanks
    : [{o2Pct: dive.gasO2Pct, startBar: dive.startBar, endBar: dive.endBar}]
  ).filter(tank => !isBlankTank(tank));

const agreeOn = (fields: readonly (keyof Tank)[], a: Tank, b: Tank) =>
  fields.every(field => {
    const tolerance = field.endsWith('Bar') ? 1 : 0.5;
    return !(Math.abs((a[field] ?? NaN) - (b[field] ?? NaN)) > tolerance);
  });

function fillTank(kept: Tank, incoming: Tank) {
  let filled = kept;
  for (const field of TANK_FIELDS) {
    if (kept[field] === undefined && incoming[field] !== undefined) {
      const attempt = {...filled, [field]: incoming[field]};
      filled = tankSchema.safeParse(attempt).success ? attempt : filled;
    }
  }
  return filled;
}

/** With several tanks, values cross only between two that do not disagree. */
function mergeTanks(kept: Tank[], incoming: Tank[]) {
  const onlyOneEach = kept.length === 1 && incoming.length === 1;
  const unpaired = [...incoming];
  const merged = kept.map(tank => {
    const twin = unpaired.findIndex(
      other => onlyOneEach || agreeOn(TANK_FIELDS, tank, other),
    );
    return twin < 0 ? tank : fillTank(tank, unpaired.splice(twin, 1)[0]!);
  });
  const missing = incoming.length - kept.length;
  return missing > 0 ? [...merged, ...unpaired.slice(-missing)] : merged;
}

/**
 * Fills what `kept` leaves empty and changes nothing else. When there is
 * nothing to fill, the result is `kept` itself.
 */
export function mergeDives<Kept extends DiveDetails>(
  kept: Kept,
  incoming: DiveDetails,
): Kept {
  const filled: Partial<Record<keyof Dive, unknown>> = {};
  for (const group of FILLED_TOGETHER) {
    // A dive at a catalogue site already has a position.
    const isPlaced = group[0] === 'lat' && kept.siteId !== undefined;
    if (!isPlaced && group.every(field => isEmpty(kept[field]))) {
      for (const field of group) {
        if (!isEmpty(incoming[field])) {
          filled[field] = incoming[field];
        }
      }
    }
  }
  const average = incoming.avgDepthM ?? Infinity;
  if (kept.avgDepthM === undefined && average <= kept.maxDepthM) {
    filled.avgDepthM = average;
  }
  const keptTanks = tanksOf(kept);
  const tanks = mergeTanks(keptTanks, tanksOf(incoming));
  if (tanks.some((tank, i) => tank !== keptTanks[i])) {
    Object.assign(filled, gasFields(tanks));
  }
  // A fingerprint alone is not worth an edit that every device must sync.
  const changed = Object.keys(filled).some(key => key !== 'sourceFingerprint');
  return changed ? {...kept, ...filled} : kept;
}

function comparable(dive: DiveDetails, field: keyof typeof TOLERANCES) {
  const value = dive[field];
  if (Array.isArray(value)) {
    return value.map(foldText).sort().join('\n') || undefined;
  }
  return field === 'startAt' ? dive.startAt.slice(0, 16) : value;
}

const plainText = (text: string) => foldText(text).replace(/\s+/g, ' ');

/** The fields that both dives fill, with values that disagree. */
export function conflictsBetween(kept: DiveDetails, incoming: DiveDetails) {
  const fields = Object.keys(TOLERANCES) as (keyof typeof TOLERANCES)[];
  const conflicts: ComparedField[] = fields.filter(field => {
    const a = comparable(kept, field);
    const b = comparable(incoming, field);
    if (a === b || a === undefined || b === undefined) {
      return false;
    }
    return typeof a === 'number'
      ? Math.abs(a - Number(b)) > TOLERANCES[field]
      : plainText(a) !== plainText(String(b));
  });
  // The first tank's oxygen and pressures were compared above.
  const others = tanksOf(incoming);
  const tanksDisagree = tanksOf(kept).some(
    (tank, i) =>
      !agreeOn(i ? TANK_FIELDS : ['volumeL', 'hePct'], tank, others[i] ?? {}),
  );
  return tanksDisagree ? [...conflicts, 'tanks' as const] : conflicts;
}
