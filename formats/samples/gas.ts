import type {Tank} from '../../models/dive/tank';
import {tidy} from '../values';
import type {PressureSpan} from './run';

const START_WINDOW_SEC = 60;

/** A gas change this early names the gas that the dive began on. */
export const isAtStart = (tSec: number, firstSampleSec = 0) =>
  tSec <= firstSampleSec + START_WINDOW_SEC;

export const breathedFirst = (tanks: Tank[], index: number) =>
  tanks[index] ? [tanks[index], ...tanks.filter((_, i) => i !== index)] : tanks;

/** Fills the pressures that a tank does not state from its own sensor. */
export function withReadings(tank: Tank, span?: PressureSpan): Tank {
  if (!span) {
    return tank;
  }
  const startBar = tank.startBar ?? tidy(span.startBar);
  // An unused tank warms up and reads higher at the end: no end pressure then.
  const lastReading = span.endBar < startBar ? tidy(span.endBar) : undefined;
  return {...tank, startBar, endBar: tank.endBar ?? lastReading};
}
