import {isBlankTank} from '../../models/dive/merge';
import type {Tank} from '../../models/dive/tank';
import {breathedFirst, isAtStart, withReadings} from '../samples/gas';
import type {SampleRun} from '../samples/run';
import {nonZero, number, scaled} from '../values';
import {all, attribute, textAt, type Element} from '../xml/element';
import type {Definitions, Mix} from './definitions';
import {LITRES_PER_CUBIC_METRE, PASCALS_PER_BAR} from './vocabulary';

/** No tank holds more, so a larger figure was written in litres. */
const MAX_CUBIC_METRES = 0.1;

export const linksOf = (parent?: Element) =>
  all(parent, 'link').flatMap(link => attribute(link, 'ref') ?? []);

export function readTankData(element: Element, definitions: Definitions) {
  const bar = (name: string) =>
    scaled(number(textAt(element, name)), 1 / PASCALS_PER_BAR);
  const volume = nonZero(number(textAt(element, 'tankvolume')));
  const inLitres = (volume ?? 0) > MAX_CUBIC_METRES;
  return {
    id: attribute(element, 'id'),
    links: linksOf(element),
    tank: {
      volumeL: scaled(volume, inLitres ? 1 : LITRES_PER_CUBIC_METRE),
      startBar: nonZero(bar('tankpressurebegin')),
      endBar: definitions.stated(bar('tankpressureend')),
    } as Tank,
  };
}
export type TankData = ReturnType<typeof readTankData>;
export type GasReadings = Pick<SampleRun, 'pressures' | 'switches'> & {
  firstSec: number;
};

const hasPressure = (tank: Tank) =>
  tank.startBar !== undefined || tank.endBar !== undefined;

function addPressures(listed: TankData[], {pressures}: GasReadings) {
  const tanks = listed.map(({tank}) => tank);
  const isStated = tanks.some(hasPressure);
  const owners = [...pressures.keys()].map(sensor =>
    listed.findIndex(({id, links}) => id === sensor || links.includes(sensor)),
  );
  // Sensors that name no tank are taken in order, unless that could mix a
  // reading with another tank's stated pressure.
  const inOrder =
    owners.every(owner => owner < 0) &&
    (!isStated || (tanks.length === 1 && owners.length === 1));
  [...pressures.values()].forEach((span, i) => {
    const index = inOrder ? i : owners[i]!;
    if (index >= 0) {
      tanks[index] = withReadings(tanks[index] ?? {}, span);
    }
  });
  return tanks;
}

const holds = (tank: Tank, mix: Mix) =>
  tank.o2Pct === mix.o2Pct && tank.hePct === mix.hePct;

/** A dive's tanks, beginning with the one that it started on. */
export function resolveTanks(
  listed: TankData[],
  readings: GasReadings | undefined,
  {mixes}: Definitions,
) {
  const stated = listed
    .map(data => {
      const mix = data.links.map(link => mixes.get(link)).find(Boolean);
      return {...data, tank: {...data.tank, ...mix}};
    })
    .filter(({id, tank}) => id !== undefined || !isBlankTank(tank));
  if (!readings) {
    return stated.map(({tank}) => tank);
  }
  let tanks = addPressures(stated, readings);
  readings.switches.forEach(({tSec, mix: id}, i) => {
    const mix = mixes.get(id);
    if (!mix) {
      return;
    }
    const startsDive =
      i === 0 && (mixes.size === 1 || isAtStart(tSec, readings.firstSec));
    let index = tanks.findIndex(tank => holds(tank, mix));
    if (index < 0) {
      // Only the first tank can safely be given a gas that it does not name.
      const fitsFirst = startsDive && tanks[0]?.o2Pct === undefined;
      index = fitsFirst ? 0 : tanks.length;
      tanks[index] = {...tanks[index], ...mix};
    }
    tanks = startsDive ? breathedFirst(tanks, index) : tanks;
  });
  return tanks;
}
