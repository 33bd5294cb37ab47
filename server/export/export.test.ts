import {get} from 'node:http';
import {eq} from 'drizzle-orm';
import {SAMPLES, pushDive} from '../../testing/dives';
import {faultsIn, read} from '../../testing/logbooks';
import {startServer} from '../../testing/server';
import {attachments} from '../sync/tables';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.close());

const signedIn = diver => ({
  authorization: `Bearer ${diver.credentials.accessToken()}`,
});
const download = (diver, query = '') =>
  fetch(`${server.url}/api/export${query}`, {
    headers: diver && signedIn(diver),
  });

test("streams the caller's own dives with their profiles, and no deleted one", async () => {
  const [diver, other] = [
    await server.createDiver(),
    await server.createDiver(),
  ];
  await pushDive(diver.api, {notes: 'Mine <3'}, {samples: SAMPLES});
  await pushDive(diver.api, {notes: 'Deleted'}, {deleted: true});
  await pushDive(other.api, {notes: 'Theirs', visibility: 'public'});
  const response = await download(diver);
  expect(response.headers.get('content-disposition')).toMatch(
    /dive-log-[\d-]+\.uddf/,
  );
  expect(response.headers.get('x-dive-count')).toBe('1');
  const text = await response.text();
  expect(await faultsIn(text)).toEqual([]);
  expect((await read(text)).dives).toMatchObject([
    {notes: 'Mine <3', samples: SAMPLES},
  ]);
  expect((await download()).status).toBe(401);
});

test('a missing profile is refused unless the caller accepts that', async () => {
  const diver = await server.createDiver();
  const {id} = await pushDive(diver.api, {}, {samples: SAMPLES});
  await server.context.db
    .delete(attachments)
    .where(eq(attachments.recordId, id));
  expect((await download(diver)).status).toBe(409);
  const accepted = await download(diver, '?withoutMissingProfiles=true');
  expect((await read(await accepted.text())).dives).toHaveLength(1);
});

test('a large file arrives whole, also after another download was abandoned', async () => {
  const diver = await server.createDiver();
  const samples = Array.from({length: 20_000}, (_, tSec) => ({
    tSec,
    depthM: tSec % 17,
  }));
  for (let i = 0; i < 5; i++) {
    await pushDive(diver.api, {}, {samples});
  }
  await new Promise(resolve =>
    get(
      `${server.url}/api/export`,
      {agent: false, headers: signedIn(diver)},
      response => resolve(response.destroy()),
    ),
  );
  const {dives} = await read(await (await download(diver)).text());
  expect(dives.map(dive => dive.samples.length)).toEqual(Array(5).fill(20_000));
});
