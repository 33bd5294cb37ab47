import type {Sample} from '../../../models/dive/profile';
import {thinSamples, ticksUpTo} from '../../../models/logbook/chart';
import type {Unit} from '../../../models/units';

const MARGIN = {left: 30, right: 10, top: 8, bottom: 20};
const HEADROOM = 1.08;

const pathThrough = (points: number[][]) =>
  points
    .map(
      ([x, y], index) =>
        `${index ? 'L' : 'M'}${x?.toFixed(1)} ${y?.toFixed(1)}`,
    )
    .join('');

const highest = (values: number[]) =>
  values.reduce((a, b) => Math.max(a, b), -Infinity);

/** Where everything on a profile chart of the given size goes, as SVG paths and ticks. */
export function profileGeometry(
  samples: readonly Sample[],
  width: number,
  height: number,
  depthUnit: Unit,
) {
  const {left, top} = MARGIN;
  const right = width - MARGIN.right;
  const bottom = height - MARGIN.bottom;
  const spanSec = Math.max(1, samples[samples.length - 1]?.tSec ?? 0);
  const floorM =
    Math.max(1, highest(samples.map(each => each.depthM))) * HEADROOM;
  const x = (tSec: number) =>
    left + (Math.min(tSec, spanSec) / spanSec) * (right - left);
  const y = (depthM: number) =>
    top + (Math.max(0, depthM) / floorM) * (bottom - top);

  const depthLine = pathThrough(
    thinSamples(samples, width, each => each.depthM).map(each => [
      x(each.tSec),
      y(each.depthM),
    ]),
  );

  const measured = samples.filter(each => each.tempC !== undefined);
  const tempOf = (sample: Sample) => sample.tempC ?? 0;
  const warmestC = highest(measured.map(tempOf));
  const coldestC = -highest(measured.map(each => -tempOf(each)));
  // In the lower third, which a dive's shallow second half leaves clear.
  const tempY = (tempC: number) =>
    bottom -
    (bottom - top) *
      (0.06 + (0.26 * (tempC - coldestC)) / Math.max(3, warmestC - coldestC));

  const depthTicks = ticksUpTo(depthUnit.fromMetric(floorM), height / 36).map(
    value => ({
      value,
      at: y(depthUnit.toMetric(value)),
    }),
  );
  const timeTicks = ticksUpTo(spanSec / 60, width / 44).map(value => ({
    value,
    at: x(value * 60),
  }));

  return {
    left,
    right,
    top,
    bottom,
    spanSec,
    x,
    y,
    timeAt: (pointX: number) => ((pointX - left) / (right - left)) * spanSec,
    depthTicks,
    timeTicks,
    depthLine,
    depthArea: `${depthLine}L${right} ${top}L${x(samples[0]?.tSec ?? 0)} ${top}Z`,
    temperatureLine: pathThrough(
      thinSamples(measured, width, tempOf).map(each => [
        x(each.tSec),
        tempY(tempOf(each)),
      ]),
    ),
    temperatureRange: measured.length > 0 ? {coldestC, warmestC} : undefined,
    grid: [
      ...depthTicks.map(({at}) => `M${left} ${at}H${right}`),
      ...timeTicks.map(({at}) => `M${at} ${top}V${bottom}`),
    ].join(''),
  };
}

export type ProfileGeometry = ReturnType<typeof profileGeometry>;
