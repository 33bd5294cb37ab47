import {zipSync} from 'fflate';
import {
  DIVELOGS_SAMPLE,
  SUBSURFACE_SAMPLE,
  UDDF_SAMPLE,
  read,
  uddf,
  uddfDive,
  waypoints,
} from '../testing/logbooks';

const first = async content => (await read(content)).dives[0];
const oneDive = (parts, definitions?) =>
  first(uddf(uddfDive(parts), definitions));
const MIXES =
  '<gasdefinitions><mix id="deco"><o2>0.5</o2></mix><mix id="back"><o2>0.18</o2><he>0.45</he></mix></gasdefinitions>';

describe('each format', () => {
  test('UDDF', async () => {
    expect(await first(UDDF_SAMPLE)).toMatchObject({
      diveNumber: 7,
      startAt: '2024-05-04T09:30:00',
      siteNameFree: 'Écueil',
      lat: 43.2,
      buddyNames: ['Reef Diver'],
      notes: 'Très calme & clair\n007',
      waterTempC: 24,
      visibility: 'private',
      tanks: [{volumeL: 12, o2Pct: 32, startBar: 200, endBar: 50}],
      samples: [{tSec: 0}, {tSec: 600, depthM: 18, tempC: 24}, {tSec: 2700}],
    });
  });

  test("Subsurface, with one computer's profile and each tank's own pressures", async () => {
    const {dives, gear, notKept} = await read(SUBSURFACE_SAMPLE);
    expect(dives[0]).toMatchObject({
      durationSec: 7195,
      durationMin: 120,
      maxDepthM: 24.7,
      waterTempC: 0,
      weightKg: 5.5,
      current: 'strong',
      entry: 'boat',
      rating: 4,
      siteNameFree: 'Écueil',
      buddyNames: ['Reef Diver', 'Wall Diver'],
      tanks: [
        {o2Pct: 21, startBar: 200, endBar: 80},
        {o2Pct: 50, startBar: 190, endBar: 120},
      ],
    });
    expect(dives[0].samples).toHaveLength(3);
    expect(gear).toMatchObject([{type: 'tank', model: 'Steel 12'}]);
    expect(notKept).toContain('otherComputers');
  });

  test('Divelogs, bare or zipped, where a damaged entry costs only itself', async () => {
    const bytes = Buffer.from(DIVELOGS_SAMPLE, 'latin1');
    const dive = await first(bytes);
    expect(dive).toMatchObject({
      startAt: '2024-05-06T08:05:00',
      siteNameFree: 'Grüner See – Süd',
      visibilityM: 15,
      waterTempC: undefined,
      tanks: [{volumeL: 14, o2Pct: 32, startBar: 210, endBar: 60}, {o2Pct: 50}],
      samples: [{tSec: 0}, {tSec: 60, depthM: 21.5}],
    });
    const zipped = await read(
      zipSync({
        '1.xml': bytes,
        '2.xml': bytes.subarray(0, 300),
        'a.jpg': bytes,
      }),
    );
    expect(zipped.dives).toEqual([dive]);
    expect(zipped.skipped).toMatchObject([{label: '2.xml', reason: 'damaged'}]);
  });

  test('UDDF 2 without a duration, and the earliest Subsurface files', async () => {
    const old = `<dive><date><year>2011</year><month>5</month><day>7</day></date>
      <time><hour>9</hour><minute>1</minute></time><notes><text>Cold</text></notes>
      ${waypoints([0, 0], [60, 12], [1920, 0])}</dive>`;
    expect(await first(uddf(old))).toMatchObject({
      startAt: '2011-05-07T09:01:00',
      maxDepthM: 12,
      durationMin: 32,
      notes: 'Cold',
    });
    const early = `<dives><program name='subsurface'/><dive date='2011-01-01' time='9:00' duration='30:00 min'>
      <depth max='30.0 m'/><location>Quarry</location><sample time='1:00 min' depth='5.0 m'/><sample time='2:00 min'/></dive></dives>`;
    expect(await first(early)).toMatchObject({
      siteNameFree: 'Quarry',
      samples: [{depthM: 5}, {tSec: 120, depthM: 5}],
    });
  });
});

describe('faults that divers report in other logbooks', () => {
  test('the mix that was breathed comes first, not the first listed', async () => {
    const samples = waypoints(
      [0, 0, '<switchmix ref="back"/>'],
      [1500, 21, '<switchmix ref="deco"/>'],
    );
    const tank = (link, bar) =>
      `<tankdata>${link}<tankpressurebegin>${bar}00000</tankpressurebegin></tankdata>`;
    const unlinked = await oneDive(
      {middle: tank('', 220) + tank('', 0) + samples},
      MIXES,
    );
    expect(unlinked.tanks).toEqual([
      {o2Pct: 18, hePct: 45, startBar: 220},
      {o2Pct: 50},
    ]);
    expect(unlinked.gasO2Pct).toBeUndefined();
    const linked =
      tank('<link ref="deco"/>', 180) + tank('<link ref="back"/>', 220);
    expect(await oneDive({middle: linked + samples}, MIXES)).toMatchObject({
      startBar: 220,
      tanks: [{o2Pct: 18}, {o2Pct: 50, startBar: 180}],
    });
    const onStage = SUBSURFACE_SAMPLE.replace(
      '<depth max',
      "<event time='0:10 min' name='gaschange' cylinder='1' /><depth max",
    );
    expect(await first(onStage)).toMatchObject({gasO2Pct: 50, startBar: 190});
  });

  test("two tanks' pressures are not blended, and fillers are ignored", async () => {
    const bar = (ref, value) =>
      `<tankpressure ref="${ref}">${value}00000</tankpressure>`;
    const middle = waypoints(
      [0, 0, bar('T1', 200) + bar('T2', 180) + bar('T3', 562)],
      [900, 18, bar('T1', 90)],
      [2700, 0, bar('T1', 0) + bar('T2', 140)],
    );
    expect((await oneDive({middle})).tanks).toEqual([
      {startBar: 200, endBar: 90},
      {startBar: 180, endBar: 140},
    ]);
  });

  test.each([
    ['2024-05-04T11:22:00Z', undefined],
    ['2024-05-04T11:22:00-04:00', -240],
    ['2024-05-04T11:22:00.250+5', undefined],
    ['2024-05-04 11:22', undefined],
    ['20240504T1122', undefined],
  ])('%s stays 11:22', async (start, utcOffsetMin) => {
    expect(await oneDive({start})).toMatchObject({
      startAt: '2024-05-04T11:22:00',
      utcOffsetMin,
    });
  });

  test('what a file does not give stays empty', async () => {
    const dive = await oneDive(
      {
        after:
          '<rating><ratingvalue/></rating><averagedepth>0</averagedepth><notes><para>null</para></notes>',
      },
      MIXES,
    );
    for (const field of [
      'rating',
      'avgDepthM',
      'notes',
      'gasO2Pct',
      'current',
      'samples',
    ]) {
      expect(dive[field]).toBeUndefined();
    }
  });
});

test('a bad dive is skipped with its reason, and a bad value costs only itself', async () => {
  const {dives, skipped, dropped} = await read(
    uddf([
      '<dive id="previous_dive"/>',
      uddfDive({start: '2024-02-30T09:00:00'}),
      uddfDive({start: '01/02/2024 09:00'}),
      uddfDive({start: '2031-01-01T09:00:00'}),
      uddfDive({depth: 351}),
      uddfDive({seconds: 0}),
      uddfDive({
        depth: '18,5',
        after: `<averagedepth>30</averagedepth><lowesttemperature>24</lowesttemperature><notes><para>${'x'.repeat(20_001)}</para></notes>`,
      }),
    ]),
  );
  expect(skipped.map(({reason}) => reason).join()).toBe(
    'noDate,badDate,badDate,inFuture,badDepth,noDuration',
  );
  expect(dives).toMatchObject([{maxDepthM: 18.5, notes: 'x'.repeat(20_000)}]);
  expect(dropped).toEqual({avgDepthM: 1, waterTempC: 1, notes: 1});
});

test('a site may be defined after the dive that names it', async () => {
  const late = uddf(uddfDive({before: '<link ref="s"/>'})).replace(
    '</uddf>',
    '<divesite><site id="s"><name>Late Reef</name></site></divesite></uddf>',
  );
  expect((await first(late)).siteNameFree).toBe('Late Reef');
});

describe.each([
  ['UDDF', UDDF_SAMPLE],
  ['Subsurface', SUBSURFACE_SAMPLE],
])('%s reads the same with', (_, text) => {
  const declared = encoding => text.replace('UTF-8', encoding);
  test.each([
    ['a byte-order mark', `\ufeff${text}`],
    ['CRLF', text.replace(/\n/g, '\r\n')],
    ['no declaration', text.replace(/<\?.*\?>/, '')],
    ['ISO-8859-1', Buffer.from(declared('ISO-8859-1'), 'latin1')],
    ['UTF-16 LE', Buffer.from(`\ufeff${declared('UTF-16')}`, 'utf16le')],
    [
      'UTF-16 BE',
      Buffer.from(`\ufeff${declared('UTF-16')}`, 'utf16le').swap16(),
    ],
    ['namespace prefixes', text.replace(/<(\/?)(?=\w)/g, '<$1ns:')],
    ['comments', text.replace(/>/g, '><!-- <dive> </samples> -->')],
    ['a DOCTYPE', text.replace('?>', '?><!DOCTYPE x [<!ELEMENT x ANY>]>')],
    [
      'character references',
      text.replace(/É/g, '&#201;').replace(/è/g, '&#xE8;'),
    ],
  ])('%s, in chunks of any size', async (__, variant) => {
    const {dives} = await read(text);
    for (const chunkBytes of [1, 7, 100_000]) {
      expect((await read(variant, {chunkBytes})).dives).toEqual(dives);
    }
  });
});
