import {AIR_O2_PCT, type Tank} from '../../models/dive/tank';
import {breathedFirst, isAtStart, withReadings} from '../samples/gas';
import type {SampleRun} from '../samples/run';
import {measure, nonZero} from '../values';
import {all, attribute, type Element} from '../xml/element';
import {seconds} from './samples';

function readCylinder(cylinder: Element): Tank {
  const value = (name: string) => nonZero(measure(attribute(cylinder, name)));
  // Subsurface omits the oxygen of air, but a bare element says nothing.
  const isDescribed = Object.keys(cylinder.attributes).length > 0;
  return {
    volumeL: value('size'),
    o2Pct: value('o2') ?? (isDescribed ? AIR_O2_PCT : undefined),
    hePct: value('he'),
    startBar: value('start'),
    endBar: value('end'),
  };
}

function startingTank(tanks: Tank[], computer: Element, run?: SampleRun) {
  const change = all(computer, 'event').find(
    event => attribute(event, 'name') === 'gaschange',
  );
  const tSec = seconds(attribute(change, 'time')) ?? 0;
  if (!change || !isAtStart(tSec, run?.tSec[0])) {
    return 0;
  }
  const index = attribute(change, 'cylinder');
  // Older files name only the gas, with oxygen in the low half of `value`.
  const o2Pct =
    measure(attribute(change, 'o2')) ??
    Number(attribute(change, 'value')) & 0xffff;
  return index
    ? Number(index)
    : tanks.findIndex(tank => Math.abs((tank.o2Pct ?? NaN) - o2Pct) <= 0.5);
}

/** A dive's tanks, beginning with the one that it started on. */
export function readTanks(dive: Element, computer: Element, run?: SampleRun) {
  const tanks = all(dive, 'cylinder').map(readCylinder);
  const mappings = all(computer, 'tanksensormapping');
  run?.pressures.forEach((span, sensor) => {
    const mapping = mappings.find(one => attribute(one, 'sensorid') === sensor);
    const index = Number(attribute(mapping, 'cylinderindex') ?? sensor);
    if (tanks[index] || index === tanks.length) {
      tanks[index] = withReadings(tanks[index] ?? {}, span);
    }
  });
  return breathedFirst(tanks, startingTank(tanks, computer, run));
}
