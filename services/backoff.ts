import {Refusal} from '../models/api/refusal';
import {MINUTE, SECOND} from '../models/time';

/** How long to wait after `failures` in a row, or as long as the server asks. */
export function retryDelay(failures: number, error?: unknown) {
  const asked = error instanceof Refusal && error.body.retryAfterSec;
  const longest = Math.min(MINUTE, SECOND * 2 ** (failures - 1));
  // Spread out, so that devices do not all return at once after an outage.
  return asked ? asked * SECOND : longest * (0.5 + Math.random() / 2);
}
