import {z} from 'zod';
import {rule} from '../problem';

export const MAX_PRESSURE_BAR = 500;
export const AIR_O2_PCT = 21;

const pressure = z.number().min(0).max(MAX_PRESSURE_BAR).optional();

export const endsBelowStart = (gas: {startBar?: number; endBar?: number}) =>
  gas.startBar === undefined ||
  gas.endBar === undefined ||
  gas.endBar <= gas.startBar;

export const END_ABOVE_START = rule(
  'endAboveStartPressure',
  'must not exceed the start pressure',
  'endBar',
);

export const tankSchema = z
  .object({
    volumeL: z.number().min(0.1).max(100).optional(),
    o2Pct: z.number().min(1).max(100).optional(),
    hePct: z.number().min(0).max(99).optional(),
    startBar: pressure,
    endBar: pressure,
  })
  .refine(endsBelowStart, END_ABOVE_START)
  .refine(
    ({o2Pct = 0, hePct = 0}) => o2Pct + hePct <= 100,
    rule('mixOver100', 'oxygen and helium exceed 100%', 'hePct'),
  );
export type Tank = z.infer<typeof tankSchema>;

const rounded = (value?: number) =>
  value === undefined ? undefined : Math.round(value);

/** A dive's gas fields, which summarise its first tank in whole numbers. */
export function gasFields(tanks: Tank[]) {
  const [first] = tanks;
  const o2Pct = rounded(first?.o2Pct);
  return {
    tanks,
    gasO2Pct: o2Pct !== undefined && o2Pct >= AIR_O2_PCT ? o2Pct : undefined,
    startBar: rounded(first?.startBar),
    endBar: rounded(first?.endBar),
  };
}
