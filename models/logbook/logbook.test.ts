import fc from 'fast-check';
import {SAMPLES, aDive} from '../../testing/dives';
import {sampleAt, thinSamples} from './chart';
import {browseGroups, groupDives, suggest} from './facets';
import {surfaceGasRate} from './gas';
import {renumberByDate, surfaceIntervalSec} from './order';
import {searchDives} from './search';
import {statisticsOf} from './statistics';

const island = aDive({
  diveNumber: 7,
  siteNameFree: 'Île Verte',
  buddyNames: ['Guide Zoë'],
  waterTempC: 0,
  maxDepthM: 31,
});
const reef = aDive({
  diveNumber: 3,
  startAt: '2022-01-03T22:00:00',
  buddyNames: ['guide zoe'],
  marineLife: ['Manta'],
  notes: 'Große Strömung',
  waterTempC: 28,
});
const dives = [island, reef];

test.each([
  ['ILE', [island]],
  ['zoe', dives],
  ['manta zoë', [reef]],
  ['grosse', [reef]],
  ['#7', [island]],
  ['3', [reef]],
  ['.*', []],
  ['  ', dives],
])('searching for %j', (query, found) => {
  expect(searchDives(dives, query)).toEqual(found);
});

test('spellings of one name make one group, and depth bands follow the units', () => {
  expect(browseGroups(dives, 'buddy', 'metric')).toMatchObject([
    {value: 'Guide Zoë', dives},
  ]);
  expect(
    browseGroups(dives, 'depth', 'imperial').map(group => group.value),
  ).toEqual(['40', '100']);
});

test('suggestions begin with the typed text first, and skip what is taken', () => {
  const sites = groupDives(
    [
      aDive(),
      aDive({siteNameFree: 'Reef End'}),
      aDive({siteNameFree: 'Reefer'}),
    ],
    'site',
  );
  expect(suggest(sites, 'ree', ['reefer']).map(group => group.value)).toEqual([
    'Reef End',
    'House Reef',
  ]);
});

test('statistics count 0 °C and use the wall clock', () => {
  const {records, charts} = statisticsOf([...dives, aDive()], 'metric');
  expect(records).toMatchObject({
    coldest: island,
    warmest: reef,
    deepest: island,
  });
  expect(charts.year.map(bar => bar.count)).toEqual([1, 0, 2]);
  expect(charts.weekday.map(bar => bar.count)).toEqual([1, 0, 0, 0, 0, 2, 0]);
  expect(charts.hour[22].count).toBe(1);
});

test('renumbering changes only the dives that are out of order', () => {
  expect(renumberByDate(dives, 3)).toEqual([{dive: island, diveNumber: 4}]);
});

test('the surface interval allows for a change of zone, and ends after two days', () => {
  const first = aDive({utcOffsetMin: 0});
  expect(
    surfaceIntervalSec(
      first,
      aDive({startAt: '2024-05-04T12:15:00', utcOffsetMin: 60}),
    ),
  ).toBe(3600);
  expect(surfaceIntervalSec(reef, island)).toBeUndefined();
});

test('gas use is known only when every breathed tank has a size', () => {
  const tank = {volumeL: 12, startBar: 200, endBar: 50};
  expect(surfaceGasRate(aDive({avgDepthM: 10, tanks: [tank]}))).toBe(20);
  expect(surfaceGasRate(aDive({tanks: [tank]}), SAMPLES)).toBeCloseTo(40 / 2.1);
  expect(surfaceGasRate(aDive({tanks: [tank]}))).toBeUndefined();
  expect(
    surfaceGasRate(
      aDive({avgDepthM: 10, tanks: [tank, {startBar: 200, endBar: 150}]}),
    ),
  ).toBeUndefined();
});

test('thinning a profile keeps its order and its deepest point', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(100), {minLength: 1, size: 'large'}),
      depths => {
        const thin = thinSamples(
          depths.map((depthM, tSec) => ({tSec, depthM})),
          10,
          each => each.depthM,
        );
        expect(Math.max(...thin.map(each => each.depthM))).toBe(
          Math.max(...depths),
        );
        expect(thin).toEqual([...thin].sort((a, b) => a.tSec - b.tSec));
      },
    ),
  );
});

test('a moment reads the nearest depth and the last measured temperature', () => {
  const samples = [
    {tSec: 0, depthM: 0, tempC: 20},
    {tSec: 60, depthM: 9},
    {tSec: 120, depthM: 12, tempC: 15},
  ];
  expect(sampleAt(samples, 80)).toEqual({tSec: 60, depthM: 9, tempC: 20});
});
