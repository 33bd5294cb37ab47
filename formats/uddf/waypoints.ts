import type {SampleRun} from '../samples/run';
import {number} from '../values';
import {all, attribute, textAt, type Element} from '../xml/element';
import {PASCALS_PER_BAR, ZERO_CELSIUS_K} from './vocabulary';

const KEPT = ['depth', 'divetime', 'temperature', 'switchmix'];
const EXTRA_TAG = new RegExp(`<(?!/|([\\w.-]+:)?(${KEPT.join('|')})\\b)`);
const PLAIN_PRESSURE = /^(?: ref="([^"&\s]*)")?>([^<&,]+)<\//;

export function readWaypoint(waypoint: Element, run: SampleRun) {
  const tSec = number(textAt(waypoint, 'divetime'));
  const depthM = number(textAt(waypoint, 'depth'));
  const kelvin = number(textAt(waypoint, 'temperature')) ?? NaN;
  // A waypoint may carry only an event or a pressure.
  if (depthM !== undefined) {
    run.add(tSec ?? NaN, depthM, kelvin - ZERO_CELSIUS_K);
  }
  for (const pressure of all(waypoint, 'tankpressure')) {
    run.addPressure(
      attribute(pressure, 'ref') ?? attribute(pressure, 'tankref') ?? '',
      (number(pressure.text) ?? NaN) / PASCALS_PER_BAR,
    );
  }
  for (const change of all(waypoint, 'switchmix')) {
    const mix = attribute(change, 'ref') ?? change.text;
    run.switches.push({tSec: tSec ?? 0, mix});
  }
  if (run.length <= 1) {
    run.hasExtras ||= waypoint.children.some(({name}) => !KEPT.includes(name));
  }
}

/** Reads a waypoint's pressures, unless one is not plainly written. */
function scanPressures(waypoint: string, opener: string, run: SampleRun) {
  const readings = waypoint
    .split(opener)
    .slice(1)
    .map(rest => PLAIN_PRESSURE.exec(rest));
  if (readings.includes(null)) {
    return false;
  }
  for (const reading of readings) {
    run.addPressure(reading![1] ?? '', +reading![2]! / PASCALS_PER_BAR);
  }
  return true;
}

const NOWHERE = 2 ** 29;
/** Scanning a bounded window keeps each search for an absent tag short. */
const WINDOW = 32_768;

/**
 * The fast path for waypoints, which are nearly all of a file. It stops at the
 * first one that is unusual in any way and leaves that to the parser. Each
 * `…At` is the next place of that tag, so no text is searched twice.
 */
export function scanWaypoints(
  source: string,
  from: number,
  prefix: string,
  run: SampleRun,
) {
  const text = source.slice(from, from + WINDOW);
  const find = (tag: string, at: number) => {
    const found = text.indexOf(tag, at);
    return found < 0 ? NOWHERE : found;
  };
  const open = `<${prefix}waypoint>`;
  const close = `</${prefix}waypoint>`;
  const depthOpen = `<${prefix}depth>`;
  const depthClose = `</${prefix}depth>`;
  const timeOpen = `<${prefix}divetime>`;
  const timeClose = `</${prefix}divetime>`;
  const tempOpen = `<${prefix}temperature`;
  const tempClose = `</${prefix}temperature>`;
  const pressureOpen = `<${prefix}tankpressure`;

  const switchAt = find(`<${prefix}switchmix`, 0);
  const limit = Math.min(switchAt, find('<!', 0), find('<?', 0));
  let depthAt = find(depthOpen, 0);
  let timeAt = find(timeOpen, 0);
  let tempAt = find(tempOpen, 0);
  let pressureAt = find(pressureOpen, 0);
  let at = 0;
  let scanned = 0;
  while (text.startsWith(open, at)) {
    const end = text.indexOf(close, at);
    if (end < 0 || end > limit || depthAt > end || timeAt > end) {
      break;
    }
    const depthEnd = text.indexOf(depthClose, depthAt);
    const timeEnd = text.indexOf(timeClose, timeAt);
    const depth = text.slice(depthAt + depthOpen.length, depthEnd);
    const time = text.slice(timeAt + timeOpen.length, timeEnd);
    const depthM = +depth;
    const tSec = +time;
    let kelvin = NaN;
    if (tempAt < end) {
      const tempEnd = text.indexOf(tempClose, tempAt);
      kelvin = +text.slice(tempAt + tempOpen.length + 1, tempEnd);
      tempAt = find(tempOpen, tempEnd);
      if (!(kelvin > 0) || tempAt < end) {
        break;
      }
    }
    depthAt = text.indexOf(depthOpen, depthEnd) >>> 0;
    timeAt = text.indexOf(timeOpen, timeEnd) >>> 0;
    const isPlain =
      (depthM > 0 || (depthM === 0 && depth.trim())) &&
      (tSec > 0 || (tSec === 0 && time.trim())) &&
      depthAt > end &&
      timeAt > end;
    if (!isPlain) {
      break;
    }
    if (pressureAt < end) {
      if (!scanPressures(text.slice(pressureAt, end), pressureOpen, run)) {
        break;
      }
      pressureAt = find(pressureOpen, end);
    }
    if (run.length === 0) {
      run.hasExtras ||= EXTRA_TAG.test(text.slice(at + open.length, end));
    }
    run.add(tSec, depthM, kelvin - ZERO_CELSIUS_K);
    scanned = end + close.length;
    at = text.indexOf('<', scanned) >>> 0;
  }
  return from + scanned;
}
