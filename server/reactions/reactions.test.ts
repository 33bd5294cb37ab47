import catalogue from 'emojibase-data/en/compact.json';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
  notificationNew,
} from '../../models/api/notifications';
import {setBlock} from '../../models/api/people';
import {
  addReaction,
  listReactors,
  setReaction,
} from '../../models/api/reactions';
import {emojiKey} from '../../models/emoji';
import {MAX_OWN_EMOJI_PER_TARGET, NO_REACTIONS} from '../../models/reaction';
import {MINUTE} from '../../models/time';
import {reactionsOf} from '../../services/reactions';
import {openDevice} from '../../testing/device';
import {pushDive} from '../../testing/dives';
import {eventually} from '../../testing/eventually';
import {startServer} from '../../testing/server';
import {qualify} from './qualify';
import {readReactions} from './queries';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.close());

async function publicDive() {
  const [owner, fan, other] = await Promise.all(
    ['Owner', 'Fan', 'Other'].map(server.createDiver),
  );
  const dive = await pushDive(owner.api, {visibility: 'public'});
  const target = {type: 'dive', id: dive.id};
  return {
    owner,
    fan,
    other,
    dive,
    target,
    react: (diver, emoji, on = true) =>
      diver.api.call(setReaction, {target, emoji, on}),
    chips: async diver =>
      (await readReactions(server.context.db, diver.id, 'dive', [dive.id]))(
        dive.id,
      ).chips,
  };
}
const noticesOf = async diver =>
  (await diver.api.call(listNotifications, {})).items;

test('every spelling of an emoji becomes the one that Unicode recommends', () => {
  const recommended = new RegExp('^\\p{RGI_Emoji}$', 'v');
  const known = catalogue
    .flatMap(each => [each, ...(each.skins ?? [])])
    .map(({unicode}) => unicode)
    .filter(each => recommended.test(each));
  expect(known.length).toBeGreaterThan(3000);
  expect(known.filter(each => qualify(emojiKey(each)) !== each)).toEqual([]);
});

test('a reaction is set or cleared, never toggled, also in a race', async () => {
  const {fan, other, owner, target, react, chips} = await publicDive();
  await Promise.all([react(fan, '❤'), react(fan, '❤️'), react(other, '❤️')]);
  expect(await chips(owner)).toEqual([{emoji: '❤️', count: 2, mine: false}]);
  const socket = await server.connect(fan);
  await socket.request(addReaction, {target, emoji: '❤️', on: false});
  await react(fan, '❤️', false);
  expect(await chips(other)).toEqual([{emoji: '❤️', count: 1, mine: true}]);
  const {items} = await owner.api.call(listReactors, target);
  expect(items.map(({diver}) => diver.id)).toEqual([other.id]);
});

test('text, and too many different emoji, are refused', async () => {
  const {fan, react, chips} = await publicDive();
  await expect(react(fan, 'ok')).rejects.toMatchObject({body: {status: 400}});
  const faces = i => String.fromCodePoint(0x1f600 + i);
  for (let i = 0; i < MAX_OWN_EMOJI_PER_TARGET; i++) {
    await react(fan, faces(i));
  }
  await expect(react(fan, '🦈')).rejects.toMatchObject({
    body: {code: 'tooManyReactions'},
  });
  expect(await chips(fan)).toHaveLength(MAX_OWN_EMOJI_PER_TARGET);
});

test('the author gets one notification, and one alert in ten minutes', async () => {
  const {owner, fan, other, react} = await publicDive();
  const late = await server.createDiver('Late');
  const quiet = [];
  (await server.connect(owner)).on(notificationNew, ({isQuiet}) =>
    quiet.push(isQuiet),
  );
  await react(owner, '👌');
  for (const on of [true, false, true]) {
    await react(fan, '👌', on);
  }
  await react(other, '🦈');
  const [seen] = await noticesOf(owner);
  server.advanceClock(10 * MINUTE);
  await react(late, '🐠');
  await eventually(() => expect(quiet).toEqual([false, true, false]));
  expect(await noticesOf(owner)).toMatchObject([
    {actor: {id: late.id}, otherCount: 2},
  ]);

  const unread = async () =>
    (await owner.api.call(countUnreadNotifications, {})).count;
  await owner.api.call(markNotificationsRead, {upTo: seen.at});
  expect(await unread()).toBe(1);
  await owner.api.call(markNotificationsRead, {
    upTo: (await noticesOf(owner))[0].at,
  });
  expect(await unread()).toBe(0);
});

test('reactions and notifications follow what may be seen', async () => {
  const {owner, fan, dive, target, react} = await publicDive();
  await react(fan, '👌');
  await pushDive(owner.api, {id: dive.id, visibility: 'private'});
  await expect(react(fan, '🦈')).rejects.toMatchObject({body: {status: 404}});
  await expect(fan.api.call(listReactors, target)).rejects.toMatchObject({
    body: {status: 404},
  });
  await pushDive(owner.api, {id: dive.id}, {deleted: true});
  expect(await noticesOf(owner)).toEqual([]);
});

test('a block takes back reactions and their notification', async () => {
  const {owner, fan, react, chips} = await publicDive();
  await react(fan, '👌');
  await owner.api.call(setBlock, {id: fan.id, on: true});
  expect(await chips(owner)).toEqual([]);
  expect(await noticesOf(owner)).toEqual([]);
  await expect(react(fan, '👌')).rejects.toMatchObject({body: {status: 404}});
});

test('a device shows a reaction at once, sends it after a restart and drops a refused one', async () => {
  const {fan, owner, target, chips} = await publicDive();
  const shown = [{emoji: '🤿', count: 1, mine: true}];
  const closed = await openDevice(fan);
  await closed.close();
  await reactionsOf(closed.workspace).set({target, emoji: '🤿', on: true});
  expect(reactionsOf(closed.workspace).chipsOf(target, NO_REACTIONS)).toEqual(
    shown,
  );
  expect(await chips(fan)).toEqual([]);

  const device = await openDevice(fan, {disk: closed.disk});
  const reactions = reactionsOf(device.workspace);
  const refusals = [];
  reactions.onRefused(error => refusals.push(error));
  const hidden = {type: 'dive', id: (await pushDive(owner.api)).id};
  await reactions.set({target: hidden, emoji: '👌', on: true});
  await eventually(async () =>
    expect(await device.workspace.countUnsent()).toBe(0),
  );
  await device.close();
  expect(await chips(fan)).toEqual(shown);
  expect(reactions.chipsOf(target, NO_REACTIONS)).toEqual(shown);
  expect(reactions.chipsOf(hidden, NO_REACTIONS)).toEqual([]);
  expect(refusals).toHaveLength(1);
});
