import {getAccount} from '../../models/api/accounts';
import {addBuddy, listBuddies} from '../../models/api/buddies';
import {listNotifications} from '../../models/api/notifications';
import * as api from '../../models/api/people';
import {befriend} from '../../testing/buddies';
import {pushDive} from '../../testing/dives';
import {eventually} from '../../testing/eventually';
import {startServer} from '../../testing/server';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.close());

const divers = (...names) =>
  Promise.all(names.map(name => server.createDiver(name)));
const found = async (diver, query) =>
  (await diver.api.call(api.searchDivers, {query})).divers.map(({id}) => id);
const profile = (viewer, id) => viewer.api.call(api.getDiver, {id});
const refusal = code => ({body: {code}});

test('search reads names and handles as typed, and never addresses', async () => {
  const [me, cave] = await divers('Searcher', 'Höhlen Taucher');
  for (const query of ['HOHLEN', 'taucher höh', `@${cave.handle}`]) {
    expect(await found(me, query)).toEqual([cave.id]);
  }
  for (const query of ['%', cave.email, 'Searcher']) {
    expect(await found(me, query)).toEqual([]);
  }
});

test('following counts once and notifies once', async () => {
  const [fan, star] = await divers('Fan', 'Star');
  for (const on of [true, false, true, true]) {
    await fan.api.call(api.setFollow, {id: star.id, on});
  }
  expect(await profile(fan, star.handle)).toMatchObject({
    followerCount: 1,
    followingCount: 0,
    isFollowed: true,
    isBuddy: false,
  });
  expect((await star.api.call(listNotifications, {})).items).toMatchObject([
    {kind: 'follow', otherCount: 0, path: `/divers/${fan.id}`},
  ]);
  await expect(
    fan.api.call(api.setFollow, {id: fan.id, on: true}),
  ).rejects.toMatchObject(refusal('notYourself'));
});

test('a block hides both ways, ends follows and links, and only its maker lifts it', async () => {
  const [me, pest] = await divers('Blocker', 'Pest');
  await pest.api.call(api.setFollow, {id: me.id, on: true});
  await befriend(pest, me);
  expect((await profile(pest, me.id)).isBuddy).toBe(true);
  await me.api.call(api.setBlock, {id: pest.id, on: true});
  await pest.api.call(api.setBlock, {id: me.id, on: false});

  expect([await found(me, pest.handle), await found(pest, me.handle)]).toEqual([
    [],
    [],
  ]);
  expect(await profile(me, pest.id)).toMatchObject({
    isBlocked: true,
    followingCount: 0,
  });
  expect((await me.api.call(api.listBlocked, {})).divers).toMatchObject([
    {id: pest.id},
  ]);
  expect((await me.api.call(listNotifications, {})).items).toEqual([]);
  expect((await pest.api.call(listBuddies, {})).links).toEqual([]);
  await expect(profile(pest, me.id)).rejects.toMatchObject(refusal('notFound'));
  await expect(
    pest.api.call(api.setFollow, {id: me.id, on: true}),
  ).rejects.toMatchObject(refusal('notFound'));
  await expect(
    pest.api.call(addBuddy, {handle: me.handle}),
  ).rejects.toMatchObject(refusal('unknownHandle'));

  await me.api.call(api.setBlock, {id: pest.id, on: false});
  expect(await found(pest, me.handle)).toEqual([me.id]);
});

test('a report keeps what was seen, and removing the content closes it', async () => {
  const [author, reader] = await divers('Author', 'Reader');
  const {id} = await pushDive(author.api, {
    visibility: 'public',
    siteNameFree: 'Cheap Fins',
  });
  const report = {
    target: {type: 'dive', id},
    reason: 'spam',
    note: '\x1b[2J\x9b',
  };
  await reader.api.call(api.fileReport, report);
  await reader.api.call(api.fileReport, report);
  await pushDive(author.api, {id, visibility: 'public', siteNameFree: 'Reef'});

  const listed = await server.command('reports', 'list');
  expect(listed.match(/^Report /gm)).toHaveLength(1);
  expect(listed).toContain('Cheap Fins');
  expect(listed).toContain('\\u001b[2J\\u009b');
  await server.command('content', 'remove', 'dive', id);
  expect(await server.command('reports', 'list')).toBe('No reports.');
  await expect(reader.api.call(api.fileReport, report)).rejects.toMatchObject(
    refusal('notFound'),
  );
});

test('a suspended diver loses the community at once and keeps the logbook', async () => {
  const [me, rogue] = await divers('Bystander', 'Rogue');
  const socket = await server.connect(rogue);
  await server.command('accounts', 'suspend', `@${rogue.handle}`);
  await eventually(() => expect(socket.connected).toBe(false));
  await expect(found(rogue, 'a')).rejects.toMatchObject(refusal('suspended'));
  expect(await found(me, rogue.handle)).toEqual([]);
  await pushDive(rogue.api);
  expect((await rogue.api.call(getAccount, {})).id).toBe(rogue.id);

  await server.command('accounts', 'reinstate', rogue.handle);
  expect(await found(me, rogue.handle)).toEqual([rogue.id]);
  await expect(server.command('accounts', 'suspend', 'nobody')).rejects.toThrow(
    'No diver',
  );
});
