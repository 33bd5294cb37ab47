import {execFile} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {text} from 'node:stream/consumers';
import {promisify} from 'node:util';
import {createTestDatabase} from '../../testing/database';
import {createDevice, openDevice} from '../../testing/device';
import {PASSWORD, createDiver} from '../../testing/divers';
import {SAMPLES, aDive, pushDive} from '../../testing/dives';
import {eventually} from '../../testing/eventually';
import {CLI, spawnServer} from '../../testing/serverProcess';
import {syncingDevice} from '../../testing/syncingDevice';
import {folderStore} from '../media/store/folder';

const cli = (env, ...args) =>
  promisify(execFile)(process.execPath, [CLI, ...args], {env});
const mediaOf = ({DATA_DIR}) => folderStore(join(DATA_DIR, 'media'));

const root = mkdtempSync(join(tmpdir(), 'dive-log-backup-'));
const devices = [];
let server;
let database;
afterAll(async () => {
  await Promise.all(devices.map(device => device.close()));
  await server?.stop();
  await database?.drop();
  rmSync(root, {recursive: true});
});

// With TEST_DATABASE_URL, this also moves the embedded database to PostgreSQL.
test('after a restore, devices send again what the backup lacked', async () => {
  const first = {DATA_DIR: join(root, 'first')};
  server = await spawnServer(first);
  const diver = await createDiver(server.url);
  const notes = 'Line one\n"two" \\ 🐙';
  const old = await pushDive(diver.api, {notes, rating: 3}, {samples: SAMPLES});
  const doomed = await pushDive(diver.api);
  await mediaOf(first).put('a/photo', Readable.from([Buffer.from('jpeg')]), 4);
  const backup = join(root, 'backup');
  await cli(first, 'backup', backup);

  const phone = syncingDevice(diver);
  const recent = await pushDive(diver.api, {}, {samples: SAMPLES});
  await phone.sync();
  const packed = await phone.attachments.read(recent.id);
  await phone.dives.update(old.id, {rating: undefined, weightKg: 6});
  await phone.dives.remove(doomed.id);
  await phone.sync();
  const latecomer = await createDiver(server.url, 'Latecomer');
  const tablet = await openDevice(latecomer);
  devices.push(tablet);
  await tablet.workspace.records.of('dive').save(aDive());
  await tablet.workspace.sync.run();
  await server.stop();

  await expect(cli(first, 'restore', backup)).rejects.toThrow('empty database');
  database = await createTestDatabase();
  const second = {DATA_DIR: join(root, 'second'), DATABASE_URL: database?.url};
  await cli(second, 'restore', backup);
  server = await spawnServer({...second, PORT: server.port});
  expect(await text(await mediaOf(second).read('a/photo'))).toBe('jpeg');

  await phone.sync();
  const fresh = syncingDevice(diver);
  await fresh.sync();
  expect(fresh.dives.all()).toHaveLength(2);
  expect(fresh.dives.get(old.id)).toMatchObject({notes, weightKg: 6});
  expect(fresh.dives.get(old.id).rating).toBeUndefined();
  expect(await fresh.attachments.read(old.id)).toBe(packed);
  expect(await fresh.attachments.read(recent.id)).toBe(packed);

  // The backup lacked this account: signing up again brings its dives back.
  await eventually(() =>
    expect(tablet.session.state.getState().status).toBe('signedOut'),
  );
  const login = {email: latecomer.email, password: PASSWORD};
  await tablet.session.signUp(login);
  await tablet.session.saveProfile(latecomer);
  await tablet.workspace.sync.run();
  const laptop = createDevice(server.url);
  devices.push(laptop);
  await laptop.session.signIn(login);
  await laptop.workspace.sync.run();
  expect(laptop.workspace.records.of('dive').all()).toHaveLength(1);
}, 240_000);
