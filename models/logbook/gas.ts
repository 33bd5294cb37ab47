import {durationSeconds, type Dive} from '../dive';
import {tanksOf} from '../dive/merge';
import type {Sample} from '../dive/profile';
import type {Tank} from '../dive/tank';

const METRES_PER_BAR = 10;

export const usedBar = ({startBar, endBar}: Tank) =>
  startBar === undefined || endBar === undefined
    ? undefined
    : startBar - endBar;

/** The mean depth over time, for dives whose computer gave none. */
export function meanDepthM(samples: readonly Sample[]) {
  let area = 0;
  samples.forEach((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    area +=
      ((sample.depthM + previous.depthM) / 2) * (sample.tSec - previous.tSec);
  });
  const span =
    (samples[samples.length - 1]?.tSec ?? 0) - (samples[0]?.tSec ?? 0);
  return span > 0 ? area / span : undefined;
}

/** The samples up to the final surfacing: computers record on for some minutes. */
function underwater(samples: readonly Sample[], durationSec: number) {
  return samples.filter(sample => sample.tSec <= durationSec);
}

/**
 * Litres a minute at the surface, as an ideal gas. Unknown without an average
 * depth, or if a tank was breathed from whose size is unknown.
 */
export function surfaceGasRate(
  dive: Parameters<typeof tanksOf>[0] &
    Pick<Dive, 'avgDepthM' | 'durationMin' | 'durationSec'>,
  samples: readonly Sample[] = [],
) {
  const seconds = durationSeconds(dive);
  const depthM = dive.avgDepthM ?? meanDepthM(underwater(samples, seconds));
  const litres = tanksOf(dive)
    .filter(usedBar)
    .reduce(
      (sum, tank) => sum + (usedBar(tank) ?? 0) * (tank.volumeL ?? NaN),
      0,
    );
  return depthM !== undefined && litres > 0
    ? litres / (seconds / 60) / (1 + depthM / METRES_PER_BAR)
    : undefined;
}

/** How divers name a mix; undefined when the oxygen is unknown. */
export function mixOf({o2Pct, hePct = 0}: Tank) {
  if (o2Pct === undefined) {
    return undefined;
  }
  const o2 = Math.round(o2Pct);
  const he = Math.round(hePct);
  if (he > 0) {
    return {kind: 'trimix', o2, he} as const;
  }
  const kind =
    o2 === 21 ? 'air' : o2 === 100 ? 'oxygen' : o2 > 21 ? 'nitrox' : 'hypoxic';
  return {kind, o2, he} as const;
}
