import fc from 'fast-check';
import {emptyLogbook} from '../logbook';
import {divelogsReader} from '../divelogs/reader';
import {Collector} from '../draft';
import {subsurfaceReader} from '../subsurface/reader';
import {uddfReader} from '../uddf/reader';
import {parseElement} from '../xml/element';
import {SampleRun} from './run';

const plain = fc.nat(30_000).map(n => String(n / 100));
const value = fc.oneof(
  {weight: 12, arbitrary: plain},
  fc.constantFrom(
    '',
    ' ',
    ' 7 ',
    '-1.5',
    '1.2E+1',
    '3,5',
    '1.2.3',
    '.',
    'x',
    '&#49;',
    '<![CDATA[4]]>',
  ),
);
const space = fc.constantFrom('', '', '\n  ', '\r\n\t');
const element = (name, attributes = '') =>
  fc
    .tuple(value, space)
    .map(([text, gap]) => `<${name}${attributes}>${text}</${name}>${gap}`);
const someOf = parts =>
  fc
    .tuple(...parts)
    .chain(made =>
      fc.oneof(
        fc.constant(made.slice(0, 2)),
        fc.constant(made.slice(0, 3)),
        fc.subarray(made),
        fc.shuffledSubarray(made),
      ),
    )
    .map(made => made.join(''));

const waypoint = someOf([
  element('depth'),
  element('divetime'),
  element('temperature'),
  element('tankpressure', ' ref="T1"'),
  element('tankpressure', " tankref='T2'"),
  fc.constantFrom(
    '<switchmix ref="a" />',
    '<decostop kind="safety"/>',
    '<!-- <depth>9</depth> -->',
    '<x><depth>9</depth></x>',
  ),
]).map(children => `<waypoint>${children}</waypoint>`);

const sample = fc.constantFrom("'", '"').chain(quote => {
  const attribute = (name, text, unit) =>
    text
      .filter(one => !one.includes('<'))
      .map(one => ` ${name}=${quote}${one}${unit}${quote}`);
  return someOf([
    attribute(
      'time',
      fc.nat(99).map(minutes => `${minutes}:05`),
      ' min',
    ),
    attribute('depth', value, ' m'),
    attribute('temp', value, ' C'),
    attribute('pressure', value, ' bar'),
    attribute('pressure1', value, ' bar'),
    attribute('sensor', fc.constantFrom('0', '2'), ''),
    attribute('cns', plain, '%'),
  ]).map(attributes => `<sample${attributes} />`);
});

const plainWaypoint = fc
  .tuple(plain, plain, fc.constantFrom('', '<temperature>290.5</temperature>'))
  .map(
    ([depth, time, more]) =>
      `\n<waypoint><depth>${depth}</depth><divetime>${time}</divetime>${more}</waypoint>`,
  );

test.each([
  ['UDDF', uddfReader, waypoint],
  ['plain UDDF', uddfReader, plainWaypoint],
  ['Subsurface', subsurfaceReader, sample],
  [
    'Divelogs',
    divelogsReader,
    element('DEPTH').map(depth => `<SAMPLE>${depth}</SAMPLE>`),
  ],
])('the %s scanner reads what the parser reads', (_, create, arbitrary) => {
  const reader = create(new Collector(emptyLogbook(''), 0));
  let scannedCount = 0;
  fc.assert(
    fc.property(fc.array(arbitrary, {maxLength: 30, size: 'max'}), samples => {
      const scanned = new SampleRun();
      const parsed = new SampleRun();
      const text = samples.join('');
      let start = 0;
      let scannedTo = 0;
      for (const xml of samples) {
        reader.readSample(parseElement(xml), parsed);
        if (scannedTo <= start) {
          scannedTo = reader.scanSamples(text, start, scanned);
        }
        if (scannedTo > start) {
          scannedCount++;
        } else {
          reader.readSample(parseElement(xml), scanned);
        }
        start += xml.length;
      }
      expect(scanned).toEqual(parsed);
    }),
    {numRuns: 300},
  );
  expect(scannedCount).toBeGreaterThan(300);
});
