import fc from 'fast-check';
import {distanceM} from '../geo';
import {areSimilarNames} from './names';
import {packSites, unpackSites} from './packed';
import {SiteIndex} from './siteIndex';

const site = (name, more = {}) => ({
  id: name,
  name,
  lat: 0,
  lng: 0,
  country: 'EG',
  type: 'reef',
  evidence: 'diveSite',
  approximate: false,
  minDepthM: null,
  maxDepthM: null,
  description: '',
  source: 'osm',
  credit: '',
  licence: '',
  ...more,
});
function indexOf(sites) {
  const index = new SiteIndex();
  index.apply(
    unpackSites(JSON.parse(JSON.stringify(packSites({sites, removed: []})))),
  );
  return index;
}
const ids = sites => sites.map(each => each.id);

const index = indexOf([
  site('Blue Hole', {id: 'charted', evidence: 'feature'}),
  site('Blue Hole', {id: 'dahab', lat: 28, lng: 34}),
  site('Blue Hole', {id: 'gozo', lat: 36, lng: 14, country: 'MT'}),
  site('Trou de l’Enfer', {id: 'enfer', country: 'FR'}),
  site('Grüner See', {id: 'see', country: 'AT'}),
  site('Karpata', {country: 'BQ'}),
]);

test.each([
  ['blue ho', ['dahab', 'gozo', 'charted']],
  ['blue malta', ['gozo']],
  ['GRUNER', ['see']],
  ['Österreich', ['see']],
  ['bonaire', ['Karpata']],
  ['enfer', ['enfer']],
  ["l'enfer", ['enfer']],
  ['frnace', ['enfer']],
  ['zzzz', []],
  ['?!', []],
])('%s finds %j', (query, expected) => {
  expect(ids(index.search(query))).toEqual(expected);
});

test('equal matches come nearest first', () => {
  expect(index.search('blue hole', {lat: 35, lng: 15})[0].id).toBe('gozo');
});

test('any one slip in a name is forgiven', () => {
  const letter = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
  fc.assert(
    fc.property(
      fc.string({unit: letter, minLength: 5, maxLength: 12}),
      fc.nat(),
      letter,
      (name, n, wrong) => {
        const at = n % name.length;
        const [before, after] = [name.slice(0, at), name.slice(at + 1)];
        const swapped = before + after.charAt(0) + name[at] + after.slice(1);
        for (const typed of [
          before + after,
          before + wrong + after,
          before + wrong + name[at] + after,
          swapped,
        ]) {
          expect(ids(indexOf([site(name)]).search(typed))).toEqual([name]);
          expect(areSimilarNames(name + 'x', typed + 'x')).toBe(true);
        }
      },
    ),
  );
});

const position = fc.record({
  lat: fc.integer({min: -80, max: 80}),
  lng: fc.integer({min: -180, max: 180}),
});
const scatter = fc
  .array(position, {minLength: 1, maxLength: 60})
  .map(all => all.map((at, n) => site(`s${n}`, at)));

test('the nearest site is the nearest on the globe', () => {
  fc.assert(
    fc.property(scatter, position, (sites, from) => {
      const least = Math.min(...sites.map(each => distanceM(from, each)));
      expect(distanceM(from, indexOf(sites).nearest(from, 1)[0])).toBeCloseTo(
        least,
        -1,
      );
    }),
  );
});

test('a world map counts every site once, and no removed one', () => {
  fc.assert(
    fc.property(scatter, position, (sites, {lng}) => {
      const all = indexOf(sites);
      all.apply({sites: sites.slice(-1), removed: ['s0']});
      const markers = all.markersIn(
        {lat: 0, lng, latSpan: 170, lngSpan: 360},
        6,
      );
      expect(markers.reduce((sum, {count}) => sum + count, 0)).toBe(
        sites.length - 1,
      );
    }),
  );
});

test('a map on the date line shows both sides', () => {
  const fiji = indexOf([
    site('east', {lng: 179.5}),
    site('west', {lng: -179.5}),
    site('far'),
  ]);
  const markers = fiji.markersIn(
    {lat: 0, lng: -179.9, latSpan: 2, lngSpan: 2},
    6,
  );
  expect(markers.map(marker => marker.site.id).sort()).toEqual([
    'east',
    'west',
  ]);
});
