import type {SampleRun} from '../samples/run';
import {measure, number} from '../values';
import type {Element} from '../xml/element';

/** `119:55 min` is minutes and seconds, `1:02:03` begins with hours. */
export function seconds(text?: string) {
  if (!text?.trim()) {
    return undefined;
  }
  const parts = text.replace(/min/i, '').split(':');
  const total = parts.reduce(
    (sum, part) => sum * 60 + (number(part) ?? NaN),
    0,
  );
  return parts.length === 1 ? total * 60 : total;
}

/** A sample repeats no value that is unchanged, not even the depth. */
const lastDepth = (run: SampleRun) => run.depthM[run.length - 1] ?? 0;

const PRESSURE = /^pressure(\d*)$/;

function addOther(name: string, value: string | undefined, run: SampleRun) {
  run.hasExtras = true;
  const sensor = PRESSURE.exec(name)?.[1];
  if (sensor !== undefined) {
    run.addPressure(sensor || run.sensor, measure(value) ?? NaN);
  }
}

export function readSample({attributes}: Element, run: SampleRun) {
  const {time, depth, temp, sensor, cylinderindex, ...others} = attributes;
  run.sensor = (sensor ?? cylinderindex)?.trim() ?? run.sensor;
  for (const name of Object.keys(others)) {
    addOther(name, others[name], run);
  }
  run.add(
    seconds(time) ?? NaN,
    measure(depth) ?? lastDepth(run),
    measure(temp) ?? NaN,
  );
}

const DECIMAL = String.raw`-?\d+(?:\.\d+)?`;

function samplePattern(quote: string) {
  const attribute = (name: string, value: string) =>
    ` ${name}=${quote}${value}${quote}`;
  const isRead = '(?:time|depth|temp|sensor|cylinderindex|pressure)';
  return new RegExp(
    String.raw`\s*<(?:[\w.-]+:)?sample` +
      attribute('time', String.raw`(\d+):(\d\d) min`) +
      attribute('depth', `(${DECIMAL}) m`) +
      `(?:${attribute('temp', `(${DECIMAL}) C`)})?` +
      `(?:${attribute('pressure(\\d*)', `(${DECIMAL}) bar`)})?` +
      `(?:${attribute('pressure(\\d+)', `(${DECIMAL}) bar`)})?` +
      `((?:${attribute(`(?!${isRead}\\d*=)\\w+`, `[^<${quote}]*`)})*) ?/>`,
    'y',
  );
}
const PATTERNS = [samplePattern("'"), samplePattern('"')];

/** The fast path: samples exactly as Subsurface writes them. */
export function scanSamples(text: string, from: number, run: SampleRun) {
  let scanned = from;
  for (const pattern of PATTERNS) {
    pattern.lastIndex = scanned;
    for (let found; (found = pattern.exec(text)); scanned = pattern.lastIndex) {
      run.add(+found[1]! * 60 + +found[2]!, +found[3]!, +found[4]!);
      if (found[6]) {
        run.addPressure(found[5] || run.sensor, +found[6]);
      }
      if (found[8]) {
        run.addPressure(found[7]!, +found[8]);
      }
      if (found[6] || found[9]) {
        run.hasExtras = true;
      }
    }
  }
  return scanned;
}
