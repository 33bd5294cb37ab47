import {unpackSamples} from '../../models/dive/profile';

/** A logbook repeats a few thousand values, so each is formatted once. */
function remembered(scale: number, format: (value: number) => string) {
  const texts = new Map<number, string>();
  return (value: number) => {
    const key = Math.round(value * scale);
    let text = texts.get(key);
    if (text === undefined) {
      texts.set(key, (text = format(value)));
    }
    return text;
  };
}

const time = remembered(1, value => `{"tSec":${value}`);
const depth = remembered(1000, value => `,"depthM":${value}`);
const temperature = remembered(100, value => `,"tempC":${value}`);

/** What JSON.stringify gives for the samples, which are nearly all the output. */
export function samplesJson(packed: string) {
  let text = '';
  for (const {tSec, depthM, tempC} of unpackSamples(packed)) {
    text += time(tSec) + depth(depthM);
    text += tempC === undefined ? '},' : `${temperature(tempC)}},`;
  }
  return `[${text.slice(0, -1)}]`;
}
