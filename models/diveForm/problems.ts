import type {z} from 'zod';
import {problemsByField, type Problem} from '../problem';
import {UNITS, type UnitSystem} from '../units';
import {
  DIVE_NUMBERS,
  TANK_NUMBERS,
  type DiveFormValues,
  type NumberFields,
} from './values';

const NUMBERS: NumberFields<string> = {
  ...DIVE_NUMBERS,
  ...TANK_NUMBERS,
  durationMin: undefined,
};
const REQUIRED: Problem = {code: 'required', message: 'is required'};

/** These only summarise the first tank, whose own problem is shown. */
const SUMMARIES = ['gasO2Pct', 'startBar', 'endBar', 'durationSec'];

function inOwnUnits(
  problem: Problem,
  field: string,
  system: UnitSystem,
): Problem {
  const quantity = NUMBERS[field];
  if (problem.code === 'invalid' && field in NUMBERS) {
    return {
      ...problem,
      code: field === 'diveNumber' ? 'notWhole' : 'notANumber',
    };
  }
  if (!quantity || problem.limit === undefined) {
    return problem;
  }
  const limit = UNITS[system][quantity].fromMetric(problem.limit);
  return {
    ...problem,
    limit: problem.code === 'tooBig' ? Math.floor(limit) : Math.ceil(limit),
  };
}

/** The dive schema's problems at the form's fields, with limits in the diver's units. */
export function formProblems(
  {lat, lng}: {lat?: unknown; lng?: unknown},
  values: DiveFormValues,
  error: z.ZodError | undefined,
  system: UnitSystem,
) {
  const problems: Record<string, Problem> = {};
  for (const [path, problem] of Object.entries(
    error ? problemsByField(error) : {},
  )) {
    const [first = '', , tankField] = path.split('.');
    if (tankField) {
      problems[path] = inOwnUnits(problem, tankField, system);
    } else if (first === 'startAt') {
      problems[values.date && !values.time ? 'time' : 'date'] =
        values.date && values.time ? problem : REQUIRED;
    } else if (!SUMMARIES.includes(first)) {
      problems[first] ??= inOwnUnits(problem, first, system);
    }
  }
  if ((lat === undefined) !== (lng === undefined)) {
    problems[lat === undefined ? 'lat' : 'lng'] ??= REQUIRED;
  }
  return problems;
}
