import equal from 'fast-deep-equal';
import {parseDecimal} from '../decimal';
import {diveSchemaAt, durationFields, type Dive} from '../dive';
import {gasFields} from '../dive/tank';
import {tanksOf} from '../dive/merge';
import type {Problem} from '../problem';
import {storable} from '../text';
import {UNITS, type Quantity, type UnitSystem} from '../units';
import {withName} from './buddies';
import {formProblems} from './problems';
import {
  DIVE_NUMBERS,
  TANK_NUMBERS,
  formValuesOf,
  numberTexts,
  type DiveFormValues,
  type DiveStart,
  type NumberFields,
} from './values';

const THOUSANDS = /^\s*([1-9])[.,\s](\d{3})\s*$/;
const MINUTES_AND_SECONDS = /^\s*(\d+):([0-5]\d)\s*$/;

function metricValue(text: string, system: UnitSystem, quantity?: Quantity) {
  // "3,000" psi is a full tank, never three pounds.
  const isPsi = quantity === 'pressure' && system === 'imperial';
  const value = parseDecimal(isPsi ? text.replace(THOUSANDS, '$1$2') : text);
  return value === undefined || !quantity
    ? value
    : UNITS[system][quantity].toMetric(value);
}

/** Each number as typed, or exactly as it was where its text is untouched. */
function readNumbers<Field extends string>(
  fields: NumberFields<Field>,
  texts: Record<NoInfer<Field>, string>,
  opened: Partial<Record<NoInfer<Field>, number>>,
  system: UnitSystem,
) {
  const shown = numberTexts(fields, opened, system);
  const numbers = (Object.keys(fields) as Field[]).map(field => [
    field,
    texts[field] === shown[field]
      ? opened[field]
      : metricValue(texts[field], system, fields[field]),
  ]);
  return Object.fromEntries(numbers) as Partial<Record<Field, number>>;
}

function readDuration(text: string) {
  const [, whole, seconds] = MINUTES_AND_SECONDS.exec(text) ?? [];
  const minutes = whole
    ? Number(whole) + Number(seconds) / 60
    : parseDecimal(text);
  if (
    minutes !== undefined &&
    minutes > 1 &&
    minutes < 1440 &&
    minutes % 1 !== 0
  ) {
    return durationFields(minutes * 60);
  }
  return {durationMin: minutes && Math.floor(minutes), durationSec: undefined};
}

const optionalText = (text: string) => storable(text).trim() || undefined;

const schema = diveSchemaAt(() => Date.now());

export type FormReading =
  | {dive: Dive; problems?: undefined}
  | {dive?: undefined; problems: Record<string, Problem>};

/** The opened dive with the form's changes and no others, or what is wrong by field. */
export function readDiveForm(
  values: DiveFormValues,
  opened: DiveStart,
  system: UnitSystem,
): FormReading {
  const {date, time, durationMin, tanks, typedBuddy, typedSpecies, ...plain} =
    values;
  const shown = formValuesOf(opened, system);
  const openedTanks = tanksOf(opened);
  const readTanks = tanks.map(tank =>
    readNumbers(
      TANK_NUMBERS,
      tank,
      openedTanks[tank.source ?? -1] ?? {},
      system,
    ),
  );
  const tanksKept = equal(tanks, shown.tanks);
  const candidate = {
    updatedAt: new Date().toISOString(),
    ...opened,
    // A draft is stored as JSON, which drops the fields that were emptied.
    ...{
      siteId: undefined,
      current: undefined,
      entry: undefined,
      rating: undefined,
      commentsOff: undefined,
    },
    ...plain,
    ...readNumbers(DIVE_NUMBERS, values, opened, system),
    ...((date !== shown.date || time !== shown.time) && {
      startAt: `${date}T${time}:00`,
    }),
    ...(durationMin !== shown.durationMin && readDuration(durationMin)),
    ...(!tanksKept && gasFields(readTanks)),
    siteNameFree: optionalText(values.siteNameFree),
    notes: optionalText(values.notes),
    buddyNames: withName(values.buddyNames, typedBuddy),
    marineLife: withName(values.marineLife, typedSpecies),
  };
  const {data, error} = schema.safeParse(candidate);
  const problems = formProblems(candidate, values, error, system);
  if (!data || Object.keys(problems).length > 0) {
    return {problems};
  }
  // Empty tanks go only now, so that a problem names the tank as it is shown.
  const dive =
    tanksKept && 'updatedAt' in opened
      ? data
      : {...data, ...gasFields(tanksOf(data))};
  return {dive};
}
