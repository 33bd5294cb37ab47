import type {Sample} from '../dive/profile';

/** Round values that cover 0 to `max` in at most about `count` steps. */
export function ticksUpTo(max: number, count: number) {
  const rough = Math.max(1, max / count);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find(each => each * power >= rough) ?? 10);
  return Array.from(
    {length: Math.floor(max / step) + 1},
    (_, index) => index * step,
  );
}

/** At most two samples a column, the least and the most, so that no peak is lost. */
export function thinSamples(
  samples: readonly Sample[],
  columns: number,
  valueOf: (sample: Sample) => number,
) {
  const size = Math.ceil(samples.length / Math.max(1, columns));
  if (size <= 2) {
    return samples;
  }
  const kept = new Set([samples[0] as Sample]);
  for (let start = 0; start < samples.length; start += size) {
    const column = samples.slice(start, start + size);
    const least = column.reduce((a, b) => (valueOf(b) < valueOf(a) ? b : a));
    const most = column.reduce((a, b) => (valueOf(b) > valueOf(a) ? b : a));
    column
      .filter(each => each === least || each === most)
      .forEach(each => kept.add(each));
  }
  return [...kept.add(samples[samples.length - 1] as Sample)];
}

/** The sample nearest to a moment, with the temperature last measured by then. */
export function sampleAt(
  samples: readonly Sample[],
  tSec: number,
): Sample | undefined {
  let nearest: Sample | undefined;
  let tempC: number | undefined;
  for (const sample of samples) {
    if (nearest && sample.tSec - tSec > Math.abs(nearest.tSec - tSec)) {
      break;
    }
    nearest = sample;
    tempC = sample.tempC ?? tempC;
  }
  return nearest && {...nearest, tempC};
}
