import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {setBlock, setFollow} from '../../models/api/people';
import {
  deletePost,
  getPost,
  listFeed,
  listPosts,
  publishPost,
} from '../../models/api/posts';
import {newMediaId} from '../../models/media';
import type {TestDiver} from '../../testing/divers';
import {pushDive} from '../../testing/dives';
import {upload} from '../../testing/media';
import {startServer, type TestServer} from '../../testing/server';
import {accounts} from '../accounts/tables';
import {pageFollows, pageStaff, pages} from '../pages/tables';
import {posts} from './tables';

let server: TestServer;
let writer: TestDiver;
let reader: TestDiver;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  [writer, reader] = await Promise.all([
    server.createDiver(),
    server.createDiver(),
  ]);
  await reader.api.call(setFollow, {id: writer.id, on: true});
});
afterAll(() => server.close());

const post = (diver: TestDiver, fields = {}) =>
  diver.api.call(publishPost, {id: randomUUID(), caption: 'Mantas', ...fields});
const feedOf = async (diver: TestDiver) =>
  (await diver.api.call(listFeed, {})).items;
const status = (code: number) => ({body: {status: code}});

test("the feed holds one's own and followed posts, newest first", async () => {
  const stranger = await server.createDiver();
  await post(writer, {caption: 'first'});
  await post(stranger, {caption: 'unfollowed'});
  await post(reader, {caption: 'second'});
  expect(
    (await feedOf(reader)).map(({caption, mayDelete}) => [caption, mayDelete]),
  ).toEqual([
    ['second', true],
    ['first', false],
  ]);
  expect(
    (await reader.api.call(listPosts, {by: stranger.id})).items,
  ).toHaveLength(1);
});

test('pages of the feed skip and repeat nothing, with many sources and equal times', async () => {
  const {db} = server.context;
  const createdAt = new Date();
  const pageIds = Array.from({length: 30}, () => randomUUID());
  await db.insert(pages).values(
    pageIds.map(id => ({
      id,
      name: id,
      searchText: '',
      kind: 'club',
      description: '',
      createdAt,
    })),
  );
  await db
    .insert(pageFollows)
    .values(
      pageIds.map(pageId => ({pageId, followerId: reader.id, createdAt})),
    );
  const rows = Array.from({length: 150}, (_, i) => ({
    id: randomUUID(),
    writerId: writer.id,
    pageId: i % 3 === 0 ? null : pageIds[(i * 7) % 29],
    caption: 'x',
    mediaIds: [],
    createdAt: new Date(1e12 + (i % 11)),
  }));
  await db.insert(posts).values(rows);
  const seen = [];
  let cursor;
  do {
    const page = await reader.api.call(listFeed, {cursor});
    seen.push(...page.items.map(({id}) => id));
    cursor = page.next;
  } while (cursor);
  rows.sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1));
  expect(seen).toEqual(rows.map(({id}) => id));
});

test('a post is published once, and only when all its media is up', async () => {
  const mediaIds = [(await upload(writer)).id, newMediaId(writer.id)];
  const fields = {id: randomUUID(), mediaIds};
  await expect(post(writer, fields)).rejects.toMatchObject({
    body: {code: 'mediaMissing'},
  });
  await upload(writer, undefined, 'photo', mediaIds[1]);
  await Promise.all([
    post(writer, fields),
    post(writer, fields),
    post(writer, fields),
  ]);
  const feed = await feedOf(reader);
  expect(feed.map(({media}) => media.map(({id}) => id))).toEqual([mediaIds]);
  await expect(post(reader, {id: fields.id})).rejects.toMatchObject(
    status(409),
  );
});

test('the limits hold', async () => {
  await post(writer, {caption: 'x'.repeat(2000)});
  for (const fields of [
    {caption: 'x'.repeat(2001)},
    {caption: ' '},
    {mediaIds: Array.from({length: 11}, () => randomUUID())},
  ]) {
    await expect(post(writer, fields)).rejects.toMatchObject(status(400));
  }
});

test("a linked dive must be one's own, and shows only while it may be seen", async () => {
  const dive = await pushDive(writer.api, {visibility: 'public'});
  await expect(post(reader, {diveId: dive.id})).rejects.toMatchObject(
    status(404),
  );
  await post(writer, {diveId: dive.id});
  expect((await feedOf(reader))[0].dive).toMatchObject({id: dive.id});
  await pushDive(writer.api, {...dive, visibility: 'private'});
  expect((await feedOf(reader))[0].dive).toBeNull();
});

test('a block or a suspension hides posts, and only the author deletes', async () => {
  const {id} = await post(writer);
  await expect(reader.api.call(deletePost, {id})).rejects.toMatchObject(
    status(403),
  );
  await writer.api.call(setBlock, {id: reader.id, on: true});
  await expect(reader.api.call(getPost, {id})).rejects.toMatchObject(
    status(404),
  );
  expect((await reader.api.call(listPosts, {by: writer.id})).items).toEqual([]);
  await writer.api.call(setBlock, {id: reader.id, on: false});
  await reader.api.call(getPost, {id});
  await server.context.db
    .update(accounts)
    .set({suspendedAt: new Date()})
    .where(eq(accounts.id, writer.id));
  await expect(reader.api.call(getPost, {id})).rejects.toMatchObject(
    status(404),
  );
});

test("a page's staff post and delete in its name, until they are removed", async () => {
  const {db} = server.context;
  const [pageId, createdAt] = [randomUUID(), new Date()];
  await db.insert(pages).values({
    id: pageId,
    name: 'Club',
    searchText: '',
    kind: 'club',
    description: '',
    createdAt,
  });
  await db
    .insert(pageStaff)
    .values({pageId, diverId: writer.id, role: 'manager', addedAt: createdAt});
  await expect(post(reader, {pageId})).rejects.toMatchObject(status(403));
  const {id} = await post(writer, {pageId});
  expect(await feedOf(reader)).toEqual([]);
  await db
    .insert(pageFollows)
    .values({pageId, followerId: reader.id, createdAt});
  expect(await feedOf(reader)).toMatchObject([
    {author: null, page: {name: 'Club'}},
  ]);
  await db
    .update(pageStaff)
    .set({diverId: reader.id})
    .where(eq(pageStaff.pageId, pageId));
  await expect(writer.api.call(deletePost, {id})).rejects.toMatchObject(
    status(403),
  );
  await reader.api.call(deletePost, {id});
  expect(await feedOf(reader)).toEqual([]);
});
