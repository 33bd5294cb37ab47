import {signOut} from '../../models/api/accounts';
import {MINUTE} from '../../models/time';
import {createDevice, openDevice} from '../../testing/device';
import {PASSWORD} from '../../testing/divers';
import {SAMPLES, aDive, pushDive} from '../../testing/dives';
import {eventually} from '../../testing/eventually';
import {startFaultyProxy} from '../../testing/faultyProxy';
import {memoryDisk} from '../../testing/memoryStorage';
import {startServer} from '../../testing/server';
import {syncingDevice} from '../../testing/syncingDevice';

let server;
let proxy;
let devices = [];
beforeAll(async () => {
  server = await startServer();
  proxy = await startFaultyProxy(server.url);
});
afterEach(async () => {
  await Promise.all(devices.map(device => device.close()));
  devices = [];
  proxy.faultFor = () => 'none';
});
afterAll(() => {
  proxy.close();
  return server.close();
});

function kept(device) {
  devices.push(device);
  return device;
}
const statusOf = device => device.session.state.getState().status;
const divesOf = device => device.workspace.records.of('dive');
const goOffline = () => (proxy.faultFor = () => 'lostRequest');
const goOnline = () => (proxy.faultFor = () => 'none');

test('a new diver signs up, picks a handle, and has the dive after an offline restart', async () => {
  const first = kept(createDevice(proxy.url));
  await first.session.restore();
  await first.session.signUp({email: 'new@divers.example', password: PASSWORD});
  expect(statusOf(first)).toBe('needsProfile');
  await first.session.saveProfile({
    handle: 'newcomer',
    displayName: 'Newcomer',
  });
  goOffline();
  const dive = aDive();
  await divesOf(first).save(dive);
  await first.close();

  const second = kept(createDevice(proxy.url, {disk: first.disk}));
  await second.session.restore();
  await second.workspace.records.ready();
  expect(divesOf(second).syncState(dive.id)).toBe('pending');
  await eventually(() =>
    expect(second.workspace.connectivity.getState().online).toBe(false),
  );
  goOnline();
  await eventually(() =>
    expect(divesOf(second).syncState(dive.id)).toBe('synced'),
  );
});

test('a second device gets a dive and its profile without being asked', async () => {
  const diver = await server.createDiver();
  const device = kept(await openDevice(diver));
  await eventually(() =>
    expect(device.workspace.realtime.connected).toBe(true),
  );
  const {id} = await pushDive(diver.api, {}, {samples: SAMPLES});
  await eventually(async () =>
    expect((await device.workspace.attachments.readStored([id])).size).toBe(1),
  );
});

test('a lost refresh reply does not end the session', async () => {
  const diver = await server.createDiver();
  const device = kept(await openDevice(diver, {address: proxy.url}));
  await device.workspace.sync.run();
  server.advanceClock(16 * MINUTE);
  proxy.faultFor = ({path}) =>
    path.endsWith('/refresh') ? 'lostReply' : 'none';
  await expect(device.workspace.sync.run()).rejects.toThrow(
    'cannot be reached',
  );
  goOnline();
  await device.workspace.sync.run();
  expect(statusOf(device)).toBe('signedIn');
});

test('an ended session keeps unsynced dives for the same account only', async () => {
  const [diver, other] = [
    await server.createDiver(),
    await server.createDiver(),
  ];
  goOffline();
  const device = kept(await openDevice(diver, {address: proxy.url}));
  const dive = aDive();
  await divesOf(device).save(dive);
  await server.api.call(signOut, diver.savedSession);
  goOnline();
  await eventually(() =>
    expect(device.session.state.getState()).toMatchObject({
      expired: {id: diver.id},
    }),
  );

  await device.session.signIn({email: other.email, password: PASSWORD});
  await device.workspace.sync.run();
  expect(divesOf(device).all()).toEqual([]);
  await device.session.signIn({email: diver.email, password: PASSWORD});
  await device.workspace.sync.run();
  expect(divesOf(device).syncState(dive.id)).toBe('synced');
  expect(divesOf(device).all()).toHaveLength(1);
});

test('signing out clears a synced logbook from the device, and keeps an unsynced one', async () => {
  const diver = await server.createDiver();
  const device = kept(await openDevice(diver, {address: proxy.url}));
  const {storage} = device.workspace;
  goOffline();
  await divesOf(device).save(aDive());
  expect(await device.workspace.countUnsent()).toBe(1);
  await device.session.signOut();

  goOnline();
  await device.session.signIn({email: diver.email, password: PASSWORD});
  await device.workspace.sync.run();
  expect(divesOf(device).all()).toHaveLength(1);
  await device.session.signOut();
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a failed read is reported, never shown as an empty logbook', async () => {
  const diver = await server.createDiver();
  const {storage, dives} = syncingDevice(diver);
  await dives.save(aDive());
  let isBroken = true;
  const getMany = keys =>
    isBroken ? Promise.reject(new Error('disk')) : storage.getMany(keys);
  const {records} = syncingDevice(diver, {storage: {...storage, getMany}});
  await expect(records.ready()).rejects.toThrow('disk');
  expect(records.status.getState().phase).toBe('failed');
  isBroken = false;
  await records.ready();
  expect(records.of('dive').all()).toHaveLength(1);
});

test('a failed save is rejected and leaves the logbook as it was', async () => {
  const storage = memoryDisk()('logbook');
  const setMany = () => Promise.reject(new Error('disk full'));
  const {dives} = syncingDevice(await server.createDiver(), {
    storage: {...storage, setMany},
  });
  await expect(dives.save(aDive())).rejects.toThrow('disk full');
  expect(dives.all()).toEqual([]);
});

test('only an address where our server answers is taken', async () => {
  const {session} = createDevice('');
  proxy.faultFor = () => 'captivePortal';
  await expect(session.setAddress(proxy.url)).rejects.toThrow(
    'cannot be reached',
  );
  await session.setAddress(` ${server.url}/ `);
  expect(session.address).toBe(server.url);
});
