import {randomUUID} from 'node:crypto';
import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import fc from 'fast-check';
import sharp from 'sharp';
import {uploadMedia} from '../../models/api/media';
import {newMediaId} from '../../models/media';
import type {TestDiver} from '../../testing/divers';
import {
  aPhoto,
  bytesOf,
  download,
  upload,
  videoPath,
} from '../../testing/media';
import {startServer, type TestServer} from '../../testing/server';

let server: TestServer;
let diver: TestDiver;
beforeAll(async () => {
  server = await startServer();
  diver = await server.createDiver();
});
afterAll(() => server.close());

const video = (name?: string) => readFileSync(videoPath(name));
const refusal = (code: string) => ({body: {code}});
const PLACE = /Tulamben|GPS|115\.59|loci|\xa9xyz|ISO6709/;

test('a photo comes back upright, in three sizes, without its position', async () => {
  const original = await aPhoto({width: 4000, height: 3000, orientation: 6});
  expect(original.toString('latin1')).toMatch(PLACE);
  const stored = await upload(diver, original);
  expect(stored).toMatchObject({kind: 'photo', width: 1920, height: 2560});
  for (const [size, height] of Object.entries({
    full: 2560,
    medium: 1280,
    thumb: 360,
  })) {
    const served = await bytesOf(download(diver, stored.id, size));
    const facts = await sharp(served).metadata();
    expect(facts).toMatchObject({format: 'jpeg', height});
    expect([facts.exif, facts.xmp, facts.iptc]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
    expect(served.includes('Tulamben')).toBe(false);
  }
});

test.each([
  ['located.mp4', 'video/mp4', 160, 120],
  ['located.mov', 'video/quicktime', 120, 160],
  ['fragmented.mp4', 'video/mp4', 160, 120],
])('%s comes back without its position', async (name, type, width, height) => {
  const original = video(name);
  expect(original.toString('latin1')).toMatch(PLACE);
  const stored = await upload(diver, original, 'video');
  expect(stored).toMatchObject({width, height, durationSec: 2});
  const response = await download(diver, stored.id);
  const served = await bytesOf(response);
  expect(response.headers.get('content-type')).toBe(type);
  expect(served.toString('latin1')).not.toMatch(PLACE);
  const frames = original.indexOf('mdat') + 200;
  expect(served.subarray(frames, frames + 1000)).toEqual(
    original.subarray(frames, frames + 1000),
  );
});

test("a camera's own boxes and raw trailer go too", async () => {
  const box = Buffer.from('\0\0\0\x10sefdTulamben', 'latin1');
  const original = Buffer.concat([
    video(),
    box,
    Buffer.from('GPS -8.27 115.59'),
  ]);
  const {id} = await upload(diver, original, 'video');
  expect((await bytesOf(download(diver, id))).toString('latin1')).not.toMatch(
    PLACE,
  );
});

test('ranges are served', async () => {
  const {id} = await upload(diver, video(), 'video');
  const whole = await bytesOf(download(diver, id));
  const part = await download(diver, id, 'full', {range: 'bytes=100-199'});
  expect(part.status).toBe(206);
  expect(part.headers.get('content-range')).toBe(
    `bytes 100-199/${whole.length}`,
  );
  expect(await bytesOf(part)).toEqual(whole.subarray(100, 200));
  expect(
    await bytesOf(download(diver, id, 'full', {range: 'bytes=-9'})),
  ).toEqual(whole.subarray(-9));
  expect(
    (await download(diver, id, 'full', {range: 'bytes=99999-'})).status,
  ).toBe(416);
});

test('a repeat keeps the first file', async () => {
  const first = await upload(diver);
  expect(
    await upload(diver, await aPhoto({width: 10}), 'photo', first.id),
  ).toEqual(first);
});

test('what is not what it claims, or is over a limit, is refused by name', async () => {
  const photo = await aPhoto();
  const huge = Buffer.from(await sharp(photo).jpeg().toBuffer());
  const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
  huge.writeUInt16BE(20_000, frame + 5);
  huge.writeUInt16BE(20_000, frame + 7);
  const svg = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  );
  for (const [content, kind, code] of [
    [svg, 'photo', 'notAPhoto'],
    [Buffer.alloc(0), 'photo', 'notAPhoto'],
    [photo.subarray(0, photo.length / 2), 'photo', 'notAPhoto'],
    [video(), 'photo', 'notAPhoto'],
    [huge, 'photo', 'tooManyPixels'],
    [photo, 'video', 'notAVideo'],
    [video('located.mov').subarray(0, 9000), 'video', 'notAVideo'],
    [video('too-long.mp4'), 'video', 'videoTooLong'],
    [Buffer.alloc(50_000_001), 'photo', 'fileTooLarge'],
  ] as const) {
    await expect(upload(diver, content, kind)).rejects.toMatchObject(
      refusal(code),
    );
  }
  await expect(
    upload(diver, photo, 'photo', randomUUID()),
  ).rejects.toMatchObject(refusal('forbidden'));
  await expect(
    diver.api.call(
      uploadMedia,
      {id: newMediaId(diver.id), kind: 'photo'},
      {data: {}},
    ),
  ).rejects.toMatchObject(refusal('badRequest'));
  expect(readdirSync(join(server.dataDir, 'incoming'))).toEqual([]);
});

test('a damaged video is taken or refused, never a server error', async () => {
  const original = video('located.mov');
  const damage = fc.array(
    fc.tuple(fc.nat(original.indexOf('mdat')), fc.nat(255)),
    {minLength: 1, maxLength: 12},
  );
  await fc.assert(
    fc.asyncProperty(damage, async changes => {
      const damaged = Buffer.from(original);
      changes.forEach(([at, value]) => (damaged[at] = value));
      const status = await upload(diver, damaged, 'video').then(
        () => 200,
        error => error.body.status,
      );
      expect(status).toBeLessThan(500);
    }),
    {numRuns: 30},
  );
});

test('a full account takes no more', async () => {
  const full = await server.createDiver();
  await upload(full);
  const quota = jest.replaceProperty(
    server.context.config,
    'MEDIA_QUOTA_MB',
    0.001,
  );
  await expect(upload(full)).rejects.toMatchObject(refusal('mediaQuota'));
  quota.restore();
});
