import {spawn, spawnSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {openMediaStore, type MediaStore} from '.';
import {readConfig} from '../../config';

const WEED = process.env.WEED_PATH ?? 'weed';
const hasWeed = !spawnSync(WEED, ['version']).error;
const folder = mkdtempSync(join(tmpdir(), 'dive-log-store-'));
afterAll(() => rmSync(folder, {recursive: true, force: true, maxRetries: 3}));

async function keysOf(store: MediaStore) {
  const listed = [];
  for await (const file of store.list()) {
    listed.push(file);
  }
  return listed.sort((a, b) => a.key.localeCompare(b.key));
}

async function checkContract(store: MediaStore) {
  const content = randomBytes(300_000);
  expect(await keysOf(store)).toEqual([]);
  await store.put('ab/one.full', Readable.from([content]), content.length);
  await store.put('cd/two.thumb', Readable.from([Buffer.from('two')]), 3);
  expect((await buffer(await store.read('ab/one.full'))).equals(content)).toBe(
    true,
  );
  const part = await buffer(
    await store.read('ab/one.full', {start: 10, end: 19}),
  );
  expect([...part]).toEqual([...content.subarray(10, 20)]);
  expect(await keysOf(store)).toEqual([
    {key: 'ab/one.full', bytes: 300_000},
    {key: 'cd/two.thumb', bytes: 3},
  ]);
  await store.delete('ab/one.full');
  await store.delete('ab/one.full');
  expect(await store.read('ab/one.full')).toBeUndefined();
  expect(await keysOf(store)).toHaveLength(1);
}

test('a folder stores, reads ranges, lists and deletes', async () => {
  const store = openMediaStore(readConfig({DATA_DIR: folder}));
  await checkContract(store);
  await expect(store.read('../secret')).rejects.toThrow('leads out');
});

test('an S3 store needs its keys', () => {
  expect(() => readConfig({S3_URL: 'https://s3.example/media'})).toThrow(
    'S3_ACCESS_KEY_ID',
  );
});

async function freePorts(count: number) {
  const servers = Array.from({length: count}, () =>
    createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

(hasWeed ? test : test.skip)(
  'SeaweedFS does the same through S3 (skipped without `weed` or WEED_PATH)',
  async () => {
    const credentials = [{accessKey: 'diver', secretKey: 'bubbles'}];
    const identities = [
      {name: 'app', credentials, actions: ['Admin', 'Read', 'Write', 'List']},
    ];
    writeFileSync(join(folder, 's3.json'), JSON.stringify({identities}));
    const names = ['s3', 'master', 'volume', 'filer'].flatMap(part => [
      `${part}.port`,
      `${part}.port.grpc`,
    ]);
    const ports = await freePorts(names.length);
    const weed = spawn(
      WEED,
      [
        'server',
        '-s3',
        '-dir=.',
        '-ip=127.0.0.1',
        '-ip.bind=127.0.0.1',
        '-s3.config=s3.json',
        '-master.volumeSizeLimitMB=16',
        '-s3.port.iceberg=0',
        '-master.telemetry=false',
        ...names.map((name, i) => `-${name}=${ports[i]}`),
      ],
      {cwd: folder, stdio: 'ignore'},
    );
    const exited = once(weed, 'exit');
    const open = (secret: string) =>
      openMediaStore(
        readConfig({
          S3_URL: `http://127.0.0.1:${ports[0]}/media`,
          S3_ACCESS_KEY_ID: 'diver',
          S3_SECRET_ACCESS_KEY: secret,
        }),
      );
    try {
      const store = open('bubbles');
      // The first write also creates the bucket.
      const write = () =>
        store.put('first', Readable.from([Buffer.from('1')]), 1).then(
          () => true,
          () => false,
        );
      for (let tries = 0; tries < 180 && !(await write()); tries++) {
        await sleep(500);
      }
      await store.delete('first');
      await checkContract(store);
      await expect(open('wrong').read('cd/two.thumb')).rejects.toThrow('403');
    } finally {
      weed.kill('SIGKILL');
      await exited;
    }
  },
  120_000,
);
