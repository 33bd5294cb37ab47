import type {Dive} from '../dive';
import type {Tank} from '../dive/tank';
import {tanksOf} from '../dive/merge';
import {
  UNITS,
  roundTo,
  type Quantity,
  type Unit,
  type UnitSystem,
} from '../units';

/** The dive that the editor opens: a whole one, or the start of a new one. */
export type DiveStart = Partial<Dive> &
  Pick<Dive, 'id' | 'diveNumber' | 'startAt'>;

/** The fields that are typed as numbers, and what each measures. */
export const DIVE_NUMBERS = {
  diveNumber: undefined,
  lat: undefined,
  lng: undefined,
  maxDepthM: 'depth',
  avgDepthM: 'depth',
  waterTempC: 'temperature',
  visibilityM: 'depth',
  weightKg: 'weight',
} satisfies {[Field in keyof Dive]?: Quantity};

export const TANK_NUMBERS = {
  volumeL: undefined,
  o2Pct: undefined,
  hePct: undefined,
  startBar: 'pressure',
  endBar: 'pressure',
} satisfies {[Field in keyof Tank]?: Quantity};

export type NumberFields<Field extends string> = Record<
  Field,
  Quantity | undefined
>;

export type TankValues = Record<keyof Tank, string> & {
  /** Which of the opened dive's tanks this was. */
  source?: number;
};

/** Named as the dive's fields, but numbers are text in the diver's own units. */
export type DiveFormValues = Record<keyof typeof DIVE_NUMBERS, string> &
  Pick<
    Dive,
    | 'siteId'
    | 'current'
    | 'entry'
    | 'gearIds'
    | 'buddyProfileIds'
    | 'buddyNames'
    | 'marineLife'
    | 'rating'
    | 'mediaIds'
    | 'visibility'
    | 'commentsOff'
  > & {
    date?: string;
    time?: string;
    siteNameFree: string;
    durationMin: string;
    tanks: TankValues[];
    notes: string;
    /** Typed but not yet added to their lists; saving adds them. */
    typedBuddy: string;
    typedSpecies: string;
  };

/** A value that was typed in this unit reads back as typed; others are rounded. */
function numberText(metric: number | undefined, unit?: Unit) {
  if (metric === undefined) {
    return '';
  }
  if (!unit) {
    return String(roundTo(metric, 6));
  }
  const value = unit.fromMetric(metric);
  const typed = roundTo(value, 3);
  return String(
    Math.abs(typed - value) < 1e-7 ? typed : roundTo(value, unit.decimals),
  );
}

export function numberTexts<Field extends string>(
  fields: NumberFields<Field>,
  source: Partial<Record<NoInfer<Field>, number>>,
  system: UnitSystem,
) {
  const texts = (Object.keys(fields) as Field[]).map(field => {
    const quantity: Quantity | undefined = fields[field];
    return [
      field,
      numberText(source[field], quantity && UNITS[system][quantity]),
    ];
  });
  return Object.fromEntries(texts) as Record<Field, string>;
}

export const EMPTY_TANK: TankValues = numberTexts(TANK_NUMBERS, {}, 'metric');

export function formValuesOf(
  dive: DiveStart,
  system: UnitSystem,
): DiveFormValues {
  const tanks = tanksOf(dive).map((tank, source) => ({
    ...numberTexts(TANK_NUMBERS, tank, system),
    source,
  }));
  return {
    ...numberTexts(DIVE_NUMBERS, dive, system),
    date: dive.startAt.slice(0, 10),
    time: dive.startAt.slice(11, 16),
    siteId: dive.siteId,
    siteNameFree: dive.siteNameFree ?? '',
    durationMin: numberText(dive.durationMin),
    current: dive.current,
    entry: dive.entry,
    tanks: tanks.length > 0 ? tanks : [EMPTY_TANK],
    gearIds: dive.gearIds ?? [],
    buddyProfileIds: dive.buddyProfileIds ?? [],
    buddyNames: dive.buddyNames ?? [],
    marineLife: dive.marineLife ?? [],
    notes: dive.notes ?? '',
    rating: dive.rating,
    mediaIds: dive.mediaIds ?? [],
    visibility: dive.visibility ?? 'private',
    commentsOff: dive.commentsOff,
    typedBuddy: '',
    typedSpecies: '',
  };
}

/** What carries over to the next dive: the place, the company and the kit. */
export const anotherLike = (dive: Dive): Partial<Dive> => ({
  siteId: dive.siteId,
  siteNameFree: dive.siteNameFree,
  lat: dive.lat,
  lng: dive.lng,
  entry: dive.entry,
  weightKg: dive.weightKg,
  gearIds: dive.gearIds,
  buddyNames: dive.buddyNames,
  buddyProfileIds: dive.buddyProfileIds,
  tanks: tanksOf(dive).map(({volumeL, o2Pct, hePct}) => ({
    volumeL,
    o2Pct,
    hePct,
  })),
});
