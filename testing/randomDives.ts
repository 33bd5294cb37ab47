import fc from 'fast-check';
import {CURRENTS, ENTRIES, diveSchema, durationFields} from '../models/dive';
import {gasFields, tankSchema} from '../models/dive/tank';
import {GEAR_TYPES, gearSchema} from '../models/gear';

const AWKWARD = [
  '&',
  '<a>',
  ']]>',
  '"',
  "'",
  '\n',
  '\r\n',
  '\t',
  '  ',
  ' ',
  '🐢',
  'שונית',
  'غوص',
  '007',
  'null',
  '&amp;',
  ',',
  'é',
  '</dive>',
  '\u0085',
];

const words = fc
  .array(fc.constantFrom('Reef', ...AWKWARD), {minLength: 1, maxLength: 5})
  .map(parts => parts.join('').trim())
  .filter(Boolean);

const between = (min, max, steps = 100) =>
  fc.oneof(
    fc.constant(Math.max(0, min)),
    fc.integer({min: min * steps, max: max * steps}).map(n => n / steps),
  );

const some = (fields, requiredKeys = []) =>
  fc.record(fields, {requiredKeys, noNullPrototype: true});

const aTank = some({
  volumeL: between(1, 100),
  o2Pct: between(1, 100, 10),
  hePct: between(0, 60),
  startBar: between(1, 500, 10_000),
  endBar: between(0, 200),
}).filter(
  tank => Object.keys(tank).length && tankSchema.safeParse(tank).success,
);

const updatedAt = '2025-01-01T00:00:00.000Z';

export const aRandomDive = some(
  {
    id: fc.uuid({version: 4}),
    diveNumber: fc.integer({min: 1, max: 999_999}),
    start: fc.integer({min: 0, max: 1_700_000_000}),
    maxDepthM: between(0, 350, 10_000),
    seconds: fc.integer({min: 1, max: 86_400}),
    tanks: fc.array(aTank, {maxLength: 3}),
    utcOffsetMin: fc.constantFrom(-720, -210, 0, 345, 840),
    site: some({siteNameFree: words, siteId: fc.uuid({version: 4})}, [
      'siteNameFree',
    ]),
    mark: some({lat: between(-90, 90, 1e7), lng: between(-180, 180, 1e7)}, [
      'lat',
      'lng',
    ]),
    avgDepthM: between(0, 30),
    waterTempC: between(-5, 60),
    visibilityM: between(0, 200),
    current: fc.constantFrom(...CURRENTS),
    entry: fc.constantFrom(...ENTRIES),
    weightKg: between(0, 100),
    buddyNames: fc.array(words, {maxLength: 3}),
    marineLife: fc.array(words, {maxLength: 3}),
    notes: words,
    rating: fc.integer({min: 1, max: 5}),
  },
  ['id', 'diveNumber', 'start', 'maxDepthM', 'seconds', 'tanks'],
)
  .map(
    ({start, seconds, tanks, site, mark, ...fields}) =>
      diveSchema.safeParse({
        ...fields,
        ...site,
        ...mark,
        ...durationFields(seconds),
        ...gasFields(tanks),
        startAt: new Date(start * 1000).toISOString().slice(0, 19),
        updatedAt,
      }).data,
  )
  .filter(Boolean);

export const randomSamples = fc
  .array(
    some(
      {
        tSec: fc.nat(86_400),
        depthM: between(0, 350, 1000),
        tempC: between(-5, 40),
      },
      ['tSec', 'depthM'],
    ),
    {maxLength: 6},
  )
  .map(samples => samples.sort((a, b) => a.tSec - b.tSec));

export const aRandomGearItem = some(
  {
    id: fc.uuid({version: 4}),
    type: fc.constantFrom(...GEAR_TYPES),
    brand: words,
    model: words,
    serial: words,
    purchasedOn: fc.constant('2020-02-29'),
    serviceDueOn: fc.constant('2030-12-31'),
    retired: fc.boolean(),
    removed: fc.constant(true),
  },
  ['id', 'type'],
)
  .map(fields => gearSchema.safeParse({...fields, updatedAt}).data)
  .filter(Boolean);
