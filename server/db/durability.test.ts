import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {createTestDatabase} from '../../testing/database';
import {createDiver} from '../../testing/divers';
import {SAMPLES, pushDive} from '../../testing/dives';
import {CLI, spawnServer} from '../../testing/serverProcess';
import {syncingDevice} from '../../testing/syncingDevice';

const hasStrace = spawnSync('strace', ['true']).status === 0;
const embeddedTest = process.env.TEST_DATABASE_URL ? test.skip : test;

let DATA_DIR;
let server;
beforeAll(() => (DATA_DIR = mkdtempSync(join(tmpdir(), 'dive-log-'))));
afterEach(() => server?.stop());
afterAll(() => rmSync(DATA_DIR, {recursive: true}));

test('twenty kills in mid-write lose no acknowledged dive', async () => {
  const database = await createTestDatabase();
  const env = {DATA_DIR, DATABASE_URL: database?.url};
  server = await spawnServer(env);
  const diver = await createDiver(server.url);
  const acknowledged = [];
  async function writeUntilKilled() {
    for (;;) {
      acknowledged.push((await pushDive(diver.api, {}, {samples: SAMPLES})).id);
    }
  }

  for (let kills = 0; kills < 20; kills++) {
    acknowledged.push((await pushDive(diver.api, {}, {samples: SAMPLES})).id);
    const writers = Promise.allSettled([
      writeUntilKilled(),
      writeUntilKilled(),
    ]);
    await sleep(20 + kills * 7);
    await server.kill();
    await writers;
    server = await spawnServer({...env, PORT: server.port});
  }

  const device = syncingDevice(diver);
  await device.sync();
  await device.attachments.prefetch(acknowledged);
  expect([
    ...(await device.attachments.readStored(acknowledged)).keys(),
  ]).toEqual(acknowledged);
  expect(await server.stop()).toBe(0);
  await database?.drop();
}, 400_000);

embeddedTest('a second server on the same folder is refused', async () => {
  server = await spawnServer({DATA_DIR});
  const second = spawnSync(process.execPath, [CLI, 'serve'], {
    env: {DATA_DIR, PORT: '0'},
    encoding: 'utf8',
  });
  expect(second.status).toBe(1);
  expect(second.stderr).toContain('Another process is using the database');
});

(hasStrace ? embeddedTest : test.skip)(
  'every commit is flushed to the disk (needs strace)',
  async () => {
    const trace = join(DATA_DIR, 'trace');
    // -D keeps the server as our own child, so that stopping it works.
    const strace = ['strace', '-D', '-y', '-e', 'trace=fsync', '-o', trace];
    server = await spawnServer({DATA_DIR}, strace);
    const diver = await createDiver(server.url);
    const flushes = () =>
      readFileSync(trace, 'utf8').match(/pg_wal\//g)?.length ?? 0;
    const before = flushes();
    for (let i = 0; i < 10; i++) {
      await pushDive(diver.api);
    }
    expect(flushes() - before).toBeGreaterThanOrEqual(10);
  },
  120_000,
);
