import {randomUUID} from 'node:crypto';
import {signOut} from '../../models/api/accounts';
import {addBuddy} from '../../models/api/buddies';
import {findUpload, issueMediaPass, setAvatar} from '../../models/api/media';
import {setBlock} from '../../models/api/people';
import {deletePost, publishPost} from '../../models/api/posts';
import {DAY} from '../../models/time';
import {openDevice} from '../../testing/device';
import type {TestDiver} from '../../testing/divers';
import {pushDive} from '../../testing/dives';
import {mayRead, upload} from '../../testing/media';
import {startServer, type TestServer} from '../../testing/server';
import {mediaFeature} from '.';
import {removeUnusedMedia} from './cleanUp';
import {openMediaStore} from './store';

let server: TestServer;
let owner: TestDiver;
let other: TestDiver;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  [owner, other] = await Promise.all([
    server.createDiver(),
    server.createDiver(),
  ]);
});
afterAll(() => server.close());

async function isStored(storageKey: string) {
  for await (const {key} of openMediaStore(server.context.config).list()) {
    if (key.startsWith(storageKey)) {
      return true;
    }
  }
  return false;
}

async function addCard(diver: TestDiver, cardImageId: string) {
  const {workspace, close} = await openDevice(diver);
  await workspace.records.of('certification').save({
    id: randomUUID(),
    agency: 'PADI',
    level: 'Rescue',
    issuedOn: '2020-01-01',
    cardImageId,
  });
  await workspace.sync.run();
  await close();
}

test("a dive's photo follows the dive on every read", async () => {
  const {id} = await upload(owner);
  expect([await mayRead(owner, id), await mayRead(other, id)]).toEqual([
    true,
    false,
  ]);
  const dive = await pushDive(owner.api, {
    mediaIds: [id],
    visibility: 'buddies',
  });
  expect(await mayRead(other, id)).toBe(false);
  await owner.api.call(addBuddy, {handle: other.handle});
  expect(await mayRead(other, id)).toBe(true);
  await pushDive(owner.api, {...dive, visibility: 'private'});
  expect(await mayRead(other, id)).toBe(false);
  await pushDive(owner.api, {...dive, visibility: 'public'});
  expect(await mayRead(other, id)).toBe(true);
  await pushDive(owner.api, {...dive, visibility: 'public'}, {deleted: true});
  expect(await mayRead(other, id)).toBe(false);
});

test("a card stays its owner's, whoever names its id", async () => {
  const {id} = await upload(owner);
  await addCard(owner, id);
  await pushDive(other.api, {mediaIds: [id], visibility: 'public'});
  await expect(other.api.call(setAvatar, {mediaId: id})).rejects.toMatchObject({
    body: {status: 404},
  });
  await expect(
    other.api.call(publishPost, {id: randomUUID(), mediaIds: [id]}),
  ).rejects.toMatchObject({
    body: {code: 'mediaMissing'},
  });
  expect(await other.api.call(findUpload, {id})).toEqual({media: null});
  expect(await mayRead(other, id)).toBe(false);
});

test("a post's media is hidden by a block, and goes with the post", async () => {
  const {id, storageKey} = await upload(owner);
  const post = await owner.api.call(publishPost, {
    id: randomUUID(),
    mediaIds: [id],
  });
  expect(await mayRead(other, id)).toBe(true);
  await owner.api.call(setBlock, {id: other.id, on: true});
  expect(await mayRead(other, id)).toBe(false);
  await owner.api.call(deletePost, {id: post.id});
  expect(await isStored(storageKey)).toBe(false);
});

test('an avatar is shown to all until it is replaced', async () => {
  const [first, second] = [await upload(owner), await upload(owner)];
  await owner.api.call(setAvatar, {mediaId: first.id});
  expect(await mayRead(other, first.id)).toBe(true);
  await owner.api.call(setAvatar, {mediaId: second.id});
  expect([
    await isStored(first.storageKey),
    await isStored(second.storageKey),
  ]).toEqual([false, true]);
});

test('a pass reads media only, and ends with its session', async () => {
  const {id} = await upload(owner);
  const {pass} = await owner.api.call(issueMediaPass, {});
  const status = async (path: string, headers = {}) =>
    (await fetch(`${server.url}/api/${path}`, {method: 'HEAD', headers}))
      .status;
  const file = `media/${id}/thumb`;
  expect(await status(file)).toBe(401);
  expect(await status(file, {'media-pass': pass})).toBe(200);
  expect(await status(file, {cookie: `a=b; media-pass=${pass}`})).toBe(200);
  expect(await status('account', {authorization: `Bearer ${pass}`})).toBe(401);
  await owner.api.call(signOut, owner.savedSession);
  expect(await status(file, {'media-pass': pass})).toBe(401);
});

test("deleting an account removes its files and no one else's", async () => {
  const [own, others] = [await upload(owner), await upload(other)];
  const {context} = server;
  const afterwards = await context.db.transaction(tx =>
    mediaFeature.beforeAccountDeleted!(context, tx, owner.id),
  );
  await afterwards!();
  expect([
    await isStored(own.storageKey),
    await isStored(others.storageKey),
  ]).toEqual([false, true]);
});

test('the clean-up removes only what nothing has named for 30 days', async () => {
  const files = await Promise.all(Array.from({length: 7}, () => upload(owner)));
  const [onDive, onDeleted, onCard, avatar, posted, late] = files.map(
    ({id}) => id,
  );
  await pushDive(owner.api, {mediaIds: [onDive]});
  await pushDive(owner.api, {mediaIds: [onDeleted]}, {deleted: true});
  await addCard(owner, onCard);
  await owner.api.call(setAvatar, {mediaId: avatar});
  await owner.api.call(publishPost, {id: randomUUID(), mediaIds: [posted]});
  const storedAfter = async (days: number) => {
    server.advanceClock(days * DAY);
    await removeUnusedMedia.run(server.context);
    return Promise.all(files.map(({storageKey}) => isStored(storageKey)));
  };
  await storedAfter(0);
  expect(await storedAfter(29)).not.toContain(false);
  await pushDive(owner.api, {mediaIds: [late]});
  expect(await storedAfter(2)).toEqual([
    true,
    true,
    true,
    true,
    true,
    true,
    false,
  ]);
});
