import type {SampleRun} from '../samples/run';
import {number} from '../values';
import {attribute, type Element} from '../xml/element';
import {PASCALS_PER_BAR, ZERO_CELSIUS_K} from './vocabulary';

const MAX_MIXES = 20;

/** Gathers one waypoint's children, whether scanned or parsed. */
class Waypoint {
  private tSec?: number;
  private depthM?: number;
  private kelvin?: number;
  private mix?: string;
  private readonly run: SampleRun;

  constructor(run: SampleRun) {
    this.run = run;
  }

  take(name: string, text: string, ref?: string) {
    if (name === 'depth') {
      this.depthM ??= number(text);
    } else if (name === 'divetime') {
      this.tSec ??= number(text);
    } else if (name === 'temperature') {
      this.kelvin ??= number(text);
    } else if (name === 'switchmix') {
      this.mix ??= ref || text.trim();
    } else {
      this.run.hasExtras = true;
      if (name === 'tankpressure') {
        this.run.addPressure(ref ?? '', (number(text) ?? 0) / PASCALS_PER_BAR);
      }
    }
  }

  finish() {
    const {run, tSec, depthM, kelvin = NaN, mix} = this;
    // A waypoint may carry only an event or a pressure.
    if (depthM !== undefined) {
      run.add(tSec ?? NaN, depthM, kelvin - ZERO_CELSIUS_K);
    }
    // Some programs repeat the gas in every waypoint; its first use is enough.
    const {switches} = run;
    if (
      mix &&
      switches.length < MAX_MIXES &&
      !switches.some(one => one.mix === mix)
    ) {
      switches.push({tSec: tSec ?? 0, mix});
    }
  }
}

export function readWaypoint({children}: Element, run: SampleRun) {
  const waypoint = new Waypoint(run);
  for (const child of children) {
    const ref = attribute(child, 'ref') ?? attribute(child, 'tankref');
    waypoint.take(child.name, child.text, ref);
  }
  waypoint.finish();
}

// Anchored and never lazy: a searching pattern is 50 times slower on Hermes.
const OPEN = /\s*<(?:\w+:)?waypoint>/y;
const CLOSE = /\s*<\/(?:\w+:)?waypoint>/y;
const CHILD =
  /\s*<((?:\w+:)?(\w+))(?: ref="([^"<&]*)")?(?: (?!(?:tank)?ref=)\w+="[^"<]*")* ?(?:\/>|>([^<&]*)<\/\1>)/y;

/** A waypoint of simple children in any order; returns its end, or 0. */
function scanChildren(text: string, from: number, run: SampleRun) {
  OPEN.lastIndex = from;
  if (!OPEN.test(text)) {
    return 0;
  }
  const waypoint = new Waypoint(run);
  CLOSE.lastIndex = CHILD.lastIndex = OPEN.lastIndex;
  for (
    let child;
    (child = CHILD.exec(text));
    CLOSE.lastIndex = CHILD.lastIndex
  ) {
    waypoint.take(child[2]!, child[4] ?? '', child[3]?.trim());
  }
  if (!CLOSE.test(text)) {
    return 0;
  }
  waypoint.finish();
  return CLOSE.lastIndex;
}

const PLAIN = String.raw`\s*<waypoint>\s*<depth>([\d.]+)</depth>\s*<divetime>([\d.]+)</divetime>\s*(?:<temperature>([\d.]+)</temperature>\s*)?</waypoint>`;
/** Starting a match costs Hermes as much as a waypoint, so several go at once. */
const PLAIN_PATTERNS = [8, 1].map(
  count => new RegExp(PLAIN.repeat(count), 'y'),
);

function scanPlain(
  pattern: RegExp,
  text: string,
  from: number,
  run: SampleRun,
) {
  const zeroCelsius = ZERO_CELSIUS_K;
  let at = (pattern.lastIndex = from);
  for (let found; (found = pattern.exec(text)); at = pattern.lastIndex) {
    for (let i = 1, {length} = found; i < length; i += 3) {
      run.add(+found[i + 1]!, +found[i]!, +found[i + 2]! - zeroCelsius);
    }
  }
  return at;
}

/**
 * The fast path for waypoints, which are nearly all of a file. It stops at the
 * first that is unusual in any way, and leaves that one to the parser.
 */
export function scanWaypoints(text: string, from: number, run: SampleRun) {
  for (let at = from; ;) {
    at = scanPlain(PLAIN_PATTERNS[0]!, text, at, run);
    at = scanPlain(PLAIN_PATTERNS[1]!, text, at, run);
    const end = scanChildren(text, at, run);
    if (!end) {
      return at;
    }
    at = end;
  }
}
