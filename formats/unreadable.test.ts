import fc from 'fast-check';
import {zipSync} from 'fflate';
import {diveSchemaAt} from '../models/dive';
import {isPackedProfile} from '../models/dive/profile';
import {
  DIVELOGS_SAMPLE,
  NOW,
  SUBSURFACE_SAMPLE,
  UDDF_SAMPLE,
  fileOf,
  read,
} from '../testing/logbooks';
import {LIMITS} from './limits';
import {readLogbooks} from './read';

const ZIP = Buffer.from(
  zipSync({'1.xml': Buffer.from(DIVELOGS_SAMPLE, 'latin1')}),
);
const SAMPLES = [
  Buffer.from(UDDF_SAMPLE),
  Buffer.from(SUBSURFACE_SAMPLE),
  Buffer.from(DIVELOGS_SAMPLE, 'latin1'),
  ZIP,
];

function zipClaiming(size) {
  const zip = Buffer.from(zipSync({'1.xml': SAMPLES[0]}, {level: 0}));
  zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test.each([
  ['empty', ''],
  ['notLogbook', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16])],
  ['notLogbook', 'date,depth\n2024-05-04,18'],
  ['otherXml', '<gpx><trk/></gpx>'],
  ['macDive', '<dives><units>Metric</units><schema>2.2.0</schema></dives>'],
  ['truncated', UDDF_SAMPLE.replace('</uddf>', '')],
  ['malformed', UDDF_SAMPLE.replace('</waypoint>', '</waypont>')],
  ['malformed', UDDF_SAMPLE + UDDF_SAMPLE],
  ['encoding', Buffer.from(UDDF_SAMPLE, 'latin1')],
  ['unknownEncoding', UDDF_SAMPLE.replace('UTF-8', 'EBCDIC')],
  ['entities', '<!DOCTYPE uddf [<!ENTITY a "aaaa">]><uddf>&a;</uddf>'],
  ['tooDeep', `<uddf>${'<a>'.repeat(100_000)}`],
  ['recordTooLarge', `<uddf><!--${'x'.repeat(LIMITS.recordLength + 1)}`],
  ['zipTooLarge', zipClaiming(LIMITS.unzippedBytes + 1)],
  ['zipDamaged', zipClaiming(10)],
  ['zipDamaged', ZIP.subarray(0, 200)],
  ['zipWithoutLogbook', zipSync({'photo.jpg': new Uint8Array(9)})],
])('refuses a file as %s', async (code, content) => {
  expect(await read(content)).toEqual({failure: code});
});

test('a failed file stops no other, and an oversized one is not read', async () => {
  const huge = {...fileOf(UDDF_SAMPLE), size: LIMITS.fileBytes + 1};
  const locked = {
    ...fileOf('x'),
    read: () => Promise.reject(new Error('EACCES')),
  };
  const {logbooks, failed} = await readLogbooks(
    [huge, locked, fileOf(UDDF_SAMPLE)],
    {now: NOW},
  );
  expect(failed.map(({failure}) => failure.code)).toEqual([
    'tooLarge',
    'unopenable',
  ]);
  expect(logbooks[0].dives).toHaveLength(1);
});

test('a file cut anywhere gives no dive', async () => {
  for (const bytes of SAMPLES) {
    for (let length = 0; length < bytes.length; length += 3) {
      expect((await read(bytes.subarray(0, length))).failure).toBeDefined();
    }
  }
});

test('a mutated file fails whole, or gives only valid dives', async () => {
  const schema = diveSchemaAt(() => NOW);
  const insert = fc.oneof(
    fc.uint8Array({maxLength: 3}),
    fc.constantFrom(
      '<',
      '>',
      '"',
      '&',
      '-',
      '9e9',
      '<!--',
      '<![CDATA[',
      '</dive>',
      '<__proto__/>',
      '&#0;',
    ),
  );
  const edit = fc.tuple(fc.nat(2000), fc.nat(12), insert);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...SAMPLES),
      fc.array(edit, {minLength: 1, maxLength: 3}),
      async (original, edits) => {
        const bytes = edits.reduce((whole, [place, cut, text]) => {
          const at = (place * 7919) % whole.length;
          return Buffer.concat([
            whole.subarray(0, at),
            Buffer.from(text),
            whole.subarray(at + cut),
          ]);
        }, original);
        const {logbooks, failed} = await readLogbooks([fileOf(bytes)], {
          now: NOW,
        });
        expect(logbooks.length + failed.length).toBe(1);
        for (const {dive, packed} of logbooks.flatMap(one => one.dives)) {
          schema.parse({...dive, diveNumber: dive.diveNumber ?? 1});
          expect(!packed || isPackedProfile(packed)).toBe(true);
        }
      },
    ),
    {numRuns: 2000},
  );
});

test('absurdly long values and lists cost the value, not minutes', async () => {
  const text = SUBSURFACE_SAMPLE.replace(
    '<buddy>',
    `<buddy>${'\0,'.repeat(200_000)}`,
  )
    .replace("mean='", `mean='${'1'.repeat(500_000)} a b`)
    .replace("gps='", `gps='${','.repeat(500_000)}`);
  const {dives, dropped} = await read(text);
  expect(dives).toHaveLength(1);
  expect(dropped).toMatchObject({avgDepthM: 1, buddyNames: 1});
});
