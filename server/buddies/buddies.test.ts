import {randomUUID} from 'node:crypto';
import {confirmEmail, saveProfile} from '../../models/api/accounts';
import * as api from '../../models/api/buddies';
import {setBlock} from '../../models/api/people';
import {
  answerOffer,
  getOffer,
  listOffers,
  shareDive,
  shareNew,
} from '../../models/api/shares';
import {unpackSamples} from '../../models/dive/profile';
import {DAY, HOUR} from '../../models/time';
import {befriend} from '../../testing/buddies';
import {SAMPLES, pushDive} from '../../testing/dives';
import {eventually} from '../../testing/eventually';
import {mailedLink} from '../../testing/mail';
import {startServer} from '../../testing/server';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.close());

const divers = (...names) =>
  Promise.all(names.map(name => server.createDiver(name)));
const offersOf = async diver => (await diver.api.call(listOffers, {})).offers;
const listOf = diver => diver.api.call(api.listBuddies, {});
const invite = (diver, email) => diver.api.call(api.inviteBuddy, {email});
const tokenFor = async ({email}, path) => ({
  token: (await mailedLink(server.dataDir, email, path)).searchParams.get(
    'token',
  ),
});
const refusal = code => ({body: {code}});

async function share(from, chosen, fields?) {
  const dive = await pushDive(from.api, fields, {samples: SAMPLES});
  return from.api.call(shareDive, {diveId: dive.id, ...chosen});
}

test('an offer arrives live, without gear, media or notes, and with the sender as buddy', async () => {
  const [from, to, stranger] = await divers('Sender', 'Recipient', 'Stranger');
  const heard = [];
  (await server.connect(to)).on(shareNew, offer => heard.push(offer));
  await share(
    from,
    {linkIds: [await befriend(from, to)]},
    {
      notes: 'Private',
      gearIds: [randomUUID()],
      mediaIds: [randomUUID()],
      visibility: 'public',
      buddyProfileIds: [to.id],
      buddyNames: ['Recipient', 'Guide'],
    },
  );
  await eventually(() => expect(heard).toHaveLength(1));
  const {id, dive, packedProfile, copyId} = await to.api.call(getOffer, {
    id: heard[0].id,
  });
  expect(dive).toMatchObject({
    buddyProfileIds: [from.id],
    buddyNames: ['Sender', 'Guide'],
  });
  for (const field of [
    'notes',
    'gearIds',
    'mediaIds',
    'visibility',
    'diveNumber',
  ]) {
    expect(dive).not.toHaveProperty(field);
  }
  expect(unpackSamples(packedProfile)).toHaveLength(SAMPLES.length);
  await expect(stranger.api.call(getOffer, {id})).rejects.toMatchObject(
    refusal('notFound'),
  );
  await stranger.api.call(answerOffer, {id, status: 'declined'});
  expect(await offersOf(to)).toHaveLength(1);

  await pushDive(to.api, {id: copyId, importSource: 'buddyShare'});
  await eventually(async () => expect(await offersOf(to)).toEqual([]));
});

test('only one’s own dives, links and groups can be used', async () => {
  const [me, other, buddy] = await divers('Me', 'Other', 'Buddy');
  const [own, foreign] = [
    await befriend(me, buddy),
    await befriend(other, buddy),
  ];
  const group = {id: randomUUID(), name: 'Club', memberLinkIds: [own, foreign]};
  await me.api.call(api.saveBuddyGroup, group);
  expect((await listOf(me)).groups).toEqual([{...group, memberLinkIds: [own]}]);
  await expect(other.api.call(api.saveBuddyGroup, group)).rejects.toMatchObject(
    refusal('notFound'),
  );
  await expect(
    share(other, {linkIds: [own], groupIds: [group.id]}),
  ).rejects.toMatchObject(refusal('noRecipients'));
  const {id: diveId} = await pushDive(other.api, {visibility: 'public'});
  await expect(
    me.api.call(shareDive, {diveId, linkIds: [own]}),
  ).rejects.toMatchObject(refusal('notFound'));
});

test('sharing twice makes one offer, which lasts 30 days and ends with a block', async () => {
  const [from, to] = await divers('Sender', 'Recipient');
  const again = {
    diveId: (await pushDive(from.api)).id,
    linkIds: [await befriend(from, to)],
  };
  await from.api.call(shareDive, again);
  await from.api.call(shareDive, again);
  server.advanceClock(30 * DAY - HOUR);
  expect(await offersOf(to)).toHaveLength(1);
  server.advanceClock(HOUR);
  expect(await offersOf(to)).toEqual([]);
  await server.runJobs();
  await from.api.call(shareDive, again);
  expect(await offersOf(to)).toHaveLength(1);
  await to.api.call(setBlock, {id: from.id, on: true});
  expect(await offersOf(to)).toEqual([]);
});

test('held shares go only to a confirmed address, and their 30 days start then', async () => {
  const [from, invitee] = await divers('Sender', 'Invitee');
  const {id} = await invite(from, invitee.email.toUpperCase());
  expect(await share(from, {linkIds: [id]})).toEqual({offered: 0, held: 1});
  server.advanceClock(40 * DAY);
  await server.runJobs();
  await invitee.api.call(saveProfile, invitee);
  expect(await offersOf(invitee)).toEqual([]);

  await invitee.api.call(confirmEmail, await tokenFor(invitee, '/join'));
  server.advanceClock(29 * DAY);
  expect(await offersOf(invitee)).toHaveLength(1);
  expect((await listOf(from)).links).toMatchObject([
    {id, status: 'active', inviteEmail: null},
  ]);
});

test('an invitation reveals no account until its own link is opened', async () => {
  const [from, member] = await divers('Sender', 'Member');
  await member.api.call(confirmEmail, await tokenFor(member, '/confirm-email'));
  server.advanceClock(HOUR);
  const {id} = await invite(from, member.email);
  await member.api.call(saveProfile, member);
  expect((await listOf(from)).links).toMatchObject([
    {status: 'invited', diver: null},
  ]);

  const listed = await befriend(from, member);
  await from.api.call(api.saveBuddyGroup, {
    id: randomUUID(),
    name: 'Club',
    memberLinkIds: [id],
  });
  await share(from, {linkIds: [id, listed]});
  const token = await tokenFor(member, '/join');
  await expect(
    from.api.call(api.acceptInvitations, token),
  ).rejects.toMatchObject(refusal('linkExpired'));
  await member.api.call(api.acceptInvitations, token);
  expect(await listOf(from)).toMatchObject({
    links: [{id: listed}],
    groups: [{memberLinkIds: [listed]}],
  });
  expect(await offersOf(member)).toHaveLength(1);
});

test('an invitation can be sent again after 24 hours, even if it was removed', async () => {
  const [from] = await divers('Sender');
  await from.api.call(
    api.removeBuddy,
    await invite(from, 'again@divers.example'),
  );
  server.advanceClock(23 * HOUR);
  await expect(invite(from, 'again@divers.example')).rejects.toMatchObject(
    refusal('invitedRecently'),
  );
  server.advanceClock(HOUR);
  await invite(from, 'again@divers.example');
  expect((await listOf(from)).links).toHaveLength(1);
});

test('20 invitations go in a day, also when sent at once', async () => {
  const [from] = await divers('Sender');
  const results = await Promise.allSettled(
    Array.from({length: 22}, (_, i) =>
      invite(from, `guest${i}@divers.example`),
    ),
  );
  expect(results.flatMap(({reason}) => reason?.body.code ?? [])).toEqual([
    'tooManyInvitations',
    'tooManyInvitations',
  ]);
  server.advanceClock(DAY);
  await invite(from, 'tomorrow@divers.example');
  expect((await listOf(from)).links).toHaveLength(21);
});
