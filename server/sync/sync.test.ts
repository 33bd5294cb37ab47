import {randomUUID} from 'node:crypto';
import {
  fetchAttachments,
  pullChanges,
  pushChanges,
} from '../../models/api/sync';
import {createProfile} from '../../models/dive/profile';
import {DAY, HOUR, MINUTE, wallClockFromMs} from '../../models/time';
import {SAMPLES, aDive, pushDive} from '../../testing/dives';
import {startFaultyProxy} from '../../testing/faultyProxy';
import {startServer} from '../../testing/server';
import {syncingDevice} from '../../testing/syncingDevice';
import {editRecord} from './push';

let server;
let proxy;
beforeAll(async () => {
  server = await startServer();
  proxy = await startFaultyProxy(server.url);
});
beforeEach(() => {
  proxy.faultFor = () => 'none';
  proxy.passed.length = 0;
});
afterAll(() => {
  proxy.close();
  return server.close();
});

const later = () => server.advanceClock(MINUTE);

/** Two devices that hold the same dive; the tablet's clock is `error` off. */
async function twoDevices(fields = {}, error = 0) {
  const diver = await server.createDiver();
  const {now} = server.context;
  const phone = syncingDevice(diver, {now, address: proxy.url});
  const tablet = syncingDevice(diver, {now: () => now() + error});
  const {profile, packed} = createProfile(SAMPLES);
  const dive = aDive({...fields, profile});
  await phone.dives.save(dive, {attachment: packed});
  await phone.sync();
  await tablet.sync();
  later();
  async function settle() {
    for (const device of [tablet, phone, tablet]) {
      await device.sync();
    }
    expect(phone.dives.get(dive.id)).toEqual(tablet.dives.get(dive.id));
    return phone.dives.get(dive.id);
  }
  return {diver, phone, tablet, id: dive.id, packed, settle};
}

describe('edits on two devices', () => {
  test('different fields are both kept, an emptied one included', async () => {
    const {phone, tablet, id, settle} = await twoDevices({rating: 3});
    await phone.dives.update(id, {waterTempC: 0});
    await tablet.dives.update(id, {rating: undefined, notes: 'Seahorse'});
    const dive = await settle();
    expect(dive).toMatchObject({waterTempC: 0, notes: 'Seahorse'});
    expect(dive).not.toHaveProperty('rating');
    expect(dive).not.toHaveProperty('lostText');
  });

  test.each([-DAY, DAY])(
    'the later wins with a clock %d ms off, and the other text is kept',
    async error => {
      const {phone, tablet, id, settle} = await twoDevices({}, error);
      await tablet.dives.update(id, {notes: 'first'});
      later();
      await phone.dives.update(id, {notes: 'second'});
      expect(await settle()).toMatchObject({
        notes: 'second',
        lostText: [{field: 'notes', text: 'first'}],
      });

      await phone.dives.update(id, {notes: 'third', lostText: undefined});
      later();
      await tablet.dives.update(id, {notes: 'fourth'});
      const dive = await settle();
      expect(dive.notes).toBe('fourth');
      expect(dive.lostText.map(({text}) => text)).toEqual(['third']);
    },
  );

  test('a write on the current version wins though the clock went back', async () => {
    const {diver, phone, id} = await twoDevices({notes: 'old'});
    let error = -300 * DAY;
    const drifting = syncingDevice(diver, {
      now: () => server.context.now() + error,
    });
    await drifting.sync();
    await drifting.dives.update(id, {notes: 'new'});
    error = 0;
    await drifting.sync();
    await phone.sync();
    expect(phone.dives.get(id).notes).toBe('new');
  });

  test.each(['phone', 'tablet'])(
    'when the mix breaks a rule, the later record (%s) wins whole',
    async last => {
      const devices = await twoDevices({maxDepthM: 30, avgDepthM: 10});
      const patches = {
        phone: {maxDepthM: 15, notes: 'shallow'},
        tablet: {avgDepthM: 20, notes: 'deep'},
      };
      const first = last === 'phone' ? 'tablet' : 'phone';
      await devices[first].dives.update(devices.id, patches[first]);
      later();
      await devices[last].dives.update(devices.id, patches[last]);
      expect(await devices.settle()).toMatchObject({
        maxDepthM: 30,
        avgDepthM: 10,
        ...patches[last],
        lostText: [{text: patches[first].notes}],
      });
    },
  );

  test('an edit does not revive a deleted dive, and is there after an undo', async () => {
    const {phone, tablet, id, settle} = await twoDevices();
    await tablet.dives.remove(id);
    later();
    await phone.dives.update(id, {notes: 'offline'});
    expect(await settle()).toBeUndefined();
    await tablet.dives.restore(id);
    expect((await settle()).notes).toBe('offline');
  });

  test('saving an open editor keeps what synced in meanwhile', async () => {
    const {phone, tablet, id, settle} = await twoDevices();
    const basis = phone.dives.get(id);
    await tablet.dives.update(id, {rating: 5});
    await settle();
    await phone.dives.save({...basis, notes: 'typed slowly'}, {basis});
    expect(await settle()).toMatchObject({rating: 5, notes: 'typed slowly'});
  });

  test("the server's own edit reaches the devices", async () => {
    const {id, settle} = await twoDevices({visibility: 'public'});
    await editRecord(server.context, id, {visibility: 'private'});
    expect((await settle()).visibility).toBe('private');
  });
});

describe('the queue', () => {
  test('one edit moves that dive only, without its profile', async () => {
    const {diver, phone, id, packed} = await twoDevices();
    const other = await pushDive(diver.api);
    await phone.sync();
    proxy.passed.length = 0;
    await phone.dives.update(id, {rating: 4});
    await phone.sync();
    await phone.sync();
    const traffic = JSON.stringify(proxy.passed);
    expect(proxy.passed.filter(({reply}) => reply.includes(id))).toHaveLength(
      1,
    );
    expect(traffic).not.toContain(other.id);
    expect(traffic).not.toContain(packed);
  });

  test('a refused dive is flagged and kept, and holds no other back', async () => {
    const {tablet, settle, id} = await twoDevices({}, 30 * DAY);
    const future = aDive({
      startAt: wallClockFromMs(server.context.now() + 20 * DAY),
    });
    await tablet.dives.save(future);
    await tablet.dives.update(id, {rating: 2});
    expect((await settle()).rating).toBe(2);
    expect(tablet.dives.get(future.id).startAt).toBe(future.startAt);
    expect(tablet.dives.refusal(future.id).fields.startAt.code).toBe(
      'inFuture',
    );

    await tablet.dives.update(future.id, {
      startAt: wallClockFromMs(Date.now() - 20 * HOUR),
    });
    await tablet.sync();
    expect(tablet.dives.syncState(future.id)).toBe('synced');
  });

  test.each([
    'lostRequest',
    'lostReply',
    'captivePortal',
    401,
    403,
    408,
    429,
    503,
  ])('an edit stays queued after %s from the network', async fault => {
    const {phone, id, settle} = await twoDevices();
    await phone.dives.update(id, {notes: 'on the boat'});
    proxy.faultFor = ({path}) => (path.endsWith('/push') ? fault : 'none');
    await expect(phone.sync()).rejects.toThrow('cannot be reached');
    expect(phone.dives.syncState(id)).toBe('pending');
    proxy.faultFor = () => 'none';
    expect((await settle()).notes).toBe('on the boat');
  });

  test('413 halves the batch, and flags only a dive that can never fit', async () => {
    const {phone, tablet} = await twoDevices();
    const huge = aDive({notes: 'x'.repeat(9000)});
    const dives = [huge, ...Array.from({length: 40}, () => aDive())];
    await phone.dives.saveMany(dives.map(data => ({data})));
    proxy.faultFor = ({body}) => (body.length > 8000 ? 413 : 'none');
    await phone.sync();
    await tablet.sync();
    expect(tablet.dives.all()).toHaveLength(41);
    expect(phone.dives.refusal(huge.id).code).toBe('tooLarge');
  });

  test('a logbook of many pages reaches a new device', async () => {
    const {diver, phone} = await twoDevices();
    await phone.dives.saveMany(
      Array.from({length: 1100}, () => ({data: aDive()})),
    );
    await phone.sync();
    const fresh = syncingDevice(diver, {now: server.context.now});
    await fresh.sync();
    expect(fresh.dives.all()).toHaveLength(1101);
  });

  test('concurrent pushes leave no version out of a pull', async () => {
    const diver = await server.createDiver();
    const watcher = syncingDevice(diver);
    let isPushing = true;
    const pushes = Promise.all(
      Array.from({length: 40}, () => pushDive(diver.api)),
    ).finally(() => (isPushing = false));
    while (isPushing) {
      await watcher.sync();
    }
    await pushes;
    await watcher.sync();
    expect(watcher.dives.all()).toHaveLength(40);
  });
});

test("one account cannot read or write another's dives", async () => {
  const {phone, id, settle} = await twoDevices({notes: 'mine'});
  const intruder = await server.createDiver();
  const {profile} = phone.dives.get(id);
  expect((await intruder.api.call(pullChanges, {})).records).toEqual([]);
  expect(
    await intruder.api.call(fetchAttachments, {
      wanted: [{recordId: id, id: profile.id}],
    }),
  ).toEqual({
    contents: [null],
  });
  const edits = [{seq: 99, at: Date.now(), fields: ['notes', '$deleted']}];
  const change = {
    type: 'dive',
    id,
    baseVersion: 1,
    data: aDive({id, notes: 'theirs'}),
    edits,
  };
  const {results} = await intruder.api.call(pushChanges, {
    deviceId: randomUUID(),
    sentAt: Date.now(),
    changes: [
      {...change, deleted: false},
      {...change, deleted: true, data: {}},
      {...change, deleted: true, id: id.toUpperCase()},
    ],
  });
  expect(results).toEqual(
    Array(3).fill({refusal: expect.objectContaining({status: 403})}),
  );
  expect((await settle()).notes).toBe('mine');
});

test('a deleted dive is purged after 30 days, and a late undo still brings it back whole', async () => {
  const {diver, phone, id, packed, settle} = await twoDevices({
    notes: 'secret spot',
  });
  await phone.dives.remove(id);
  await settle();
  server.advanceClock(31 * DAY);
  await server.runJobs();
  expect((await diver.api.call(pullChanges, {})).records).toMatchObject([
    {id, deleted: true, data: null},
  ]);

  await phone.dives.restore(id);
  await phone.sync();
  const fresh = syncingDevice(diver, {now: server.context.now});
  await fresh.sync();
  expect(fresh.dives.get(id).notes).toBe('secret spot');
  expect(await fresh.attachments.read(id)).toBe(packed);
});
