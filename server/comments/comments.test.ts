import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import * as api from '../../models/api/comments';
import {listDiverDives} from '../../models/api/dives';
import {listNotifications} from '../../models/api/notifications';
import {setBlock} from '../../models/api/people';
import type {Dive} from '../../models/dive';
import {DAY} from '../../models/time';
import {
  flushEvents,
  onDive,
  postComment,
  recordEvents,
} from '../../testing/comments';
import type {TestDiver} from '../../testing/divers';
import {SAMPLES, pushDive} from '../../testing/dives';
import {startServer, type TestServer} from '../../testing/server';
import {commentsFeature} from '.';
import {accounts} from '../accounts/tables';
import {editRecord} from '../sync/push';
import {purgeTombstones} from '../sync/queries';
import {purgeThreads} from './cleanUp';
import {comments} from './tables';

let server: TestServer;
beforeAll(async () => void (server = await startServer()), 60_000);
afterAll(() => server.close());

async function setUp(fields: Partial<Dive> = {}) {
  const [owner, first, second] = await Promise.all([
    server.createDiver('Owner'),
    server.createDiver('First'),
    server.createDiver('Second'),
  ]);
  const dive = await pushDive(
    owner.api,
    {visibility: 'public', ...fields},
    {samples: SAMPLES},
  );
  const target = onDive(dive.id);
  const read = async (diver: TestDiver) => {
    const {count, comments: all} = await diver.api.call(api.getThread, target);
    return {
      count,
      texts: all
        .sort((a, b) => a.position - b.position)
        .map(each => each.content?.text ?? null),
    };
  };
  return {owner, first, second, dive, target, read};
}

const refused = (status: number, code: string) => ({
  body: expect.objectContaining({status, code}),
});
const noticesOf = async (diver: TestDiver) =>
  (await diver.api.call(listNotifications, {})).items;

test('a comment sent many times at once is stored once, and its id is never free again', async () => {
  const {owner, first, second, target, read} = await setUp();
  const id = randomUUID();
  await Promise.all(
    [1, 2, 3, 4].map(() => postComment(first, target, 'Once', {id})),
  );
  expect(await read(owner)).toEqual({count: 1, texts: ['Once']});
  await expect(postComment(second, target, 'Mine', {id})).rejects.toMatchObject(
    refused(409, 'conflict'),
  );

  await Promise.all(
    [first, owner].map(diver =>
      diver.api.call(api.deleteComment, {...target, id}),
    ),
  );
  await postComment(first, target, 'Once', {id});
  expect(await read(owner)).toEqual({count: 0, texts: []});
});

test('bad input is refused with its cause', async () => {
  const {owner, first, target} = await setUp();
  const other = onDive((await pushDive(owner.api, {visibility: 'public'})).id);
  const elsewhere = await postComment(first, other, 'x'.repeat(1000));
  const invalid = refused(400, 'invalidInput');
  const outside = refused(400, 'momentOutsideProfile');
  await expect(
    postComment(first, target, 'x'.repeat(1001)),
  ).rejects.toMatchObject(invalid);
  await expect(postComment(first, target, ' \n\0')).rejects.toMatchObject(
    invalid,
  );
  await expect(
    postComment(first, target, 'Late', {tSec: 2701}),
  ).rejects.toMatchObject(outside);
  await expect(
    postComment(first, other, 'No profile', {tSec: 1}),
  ).rejects.toMatchObject(outside);
  await expect(
    postComment(first, target, 'Hm', {replyToId: elsewhere.id}),
  ).rejects.toMatchObject(refused(404, 'notFound'));
  await expect(
    owner.api.call(api.deleteComment, {...target, id: elsewhere.id}),
  ).rejects.toMatchObject(refused(404, 'notFound'));
  const huge = Number.MAX_SAFE_INTEGER;
  await first.api.call(api.markThreadRead, {...target, position: huge});
  expect(
    (await first.api.call(api.listComments, {...target, before: huge}))
      .comments,
  ).toEqual([]);
});

test('replies are one level deep, and a deleted parent holds them', async () => {
  const {owner, first, second, target, read} = await setUp();
  const parent = await postComment(first, target, 'Manta', {tSec: 1390});
  const reply = await postComment(second, target, 'Where?', {
    replyToId: parent.id,
  });
  const nested = await postComment(first, target, 'Above', {
    replyToId: reply.id,
  });
  expect(nested.parentId).toBe(parent.id);
  expect((await owner.api.call(api.getThread, target)).pins).toEqual([
    {id: parent.id, tSec: 1390},
  ]);

  await owner.api.call(api.deleteComment, {...target, id: parent.id});
  expect(await read(second)).toEqual({
    count: 2,
    texts: [null, 'Where?', 'Above'],
  });
  expect((await owner.api.call(api.getThread, target)).pins).toEqual([]);
  await expect(
    first.api.call(api.editComment, {...target, id: parent.id, text: 'Back'}),
  ).rejects.toMatchObject(refused(404, 'notFound'));
});

test('with comments off nothing is added or edited, but a repeat and a delete still succeed', async () => {
  const {first, dive, target, read} = await setUp();
  const {id} = await postComment(first, target, 'Before');
  await editRecord(server.context, dive.id, {commentsOff: true});
  const off = refused(403, 'commentsOff');
  await expect(postComment(first, target, 'After')).rejects.toMatchObject(off);
  await expect(
    first.api.call(api.editComment, {...target, id, text: 'After'}),
  ).rejects.toMatchObject(off);
  expect((await postComment(first, target, 'Before', {id})).content?.text).toBe(
    'Before',
  );
  await first.api.call(api.deleteComment, {...target, id});
  expect((await read(first)).count).toBe(0);
});

test('a block hides two divers from each other, and a block by the owner hides from all', async () => {
  const {owner, first, second, target, read} = await setUp();
  const socket = await server.connect(second);
  await socket.request(api.watchThread, target);
  await second.api.call(setBlock, {id: first.id, on: true});
  const heard = recordEvents(socket, [api.commentChanged]);
  const hidden = await postComment(first, target, 'By first', {tSec: 5});
  await flushEvents([socket]);
  expect(heard).toEqual([]);

  await postComment(owner, target, 'Answer', {replyToId: hidden.id});
  await postComment(second, target, 'By second');
  expect(await read(second)).toEqual({
    count: 2,
    texts: [null, 'Answer', 'By second'],
  });
  expect(await read(first)).toEqual({count: 2, texts: ['By first', 'Answer']});
  expect((await second.api.call(api.getThread, target)).pins).toEqual([]);
  await expect(
    postComment(second, target, 'Hey', {replyToId: hidden.id}),
  ).rejects.toMatchObject(refused(404, 'notFound'));

  await owner.api.call(setBlock, {id: first.id, on: true});
  expect(await read(await server.createDiver())).toEqual({
    count: 2,
    texts: [null, 'Answer', 'By second'],
  });
});

test('each diver gets one grouped notification, which opens at the comment, unless muted', async () => {
  const {owner, first, second, dive, target} = await setUp();
  const opening = await postComment(first, target, 'Lovely');
  const reply = await postComment(second, target, `Yes @${first.handle}`, {
    replyToId: opening.id,
  });
  const path = `/dives/${dive.id}?commentId=${reply.id}`;
  expect(await noticesOf(owner)).toMatchObject([
    {kind: 'comment', otherCount: 1, path},
  ]);
  expect(await noticesOf(first)).toMatchObject([{kind: 'reply', path}]);

  await first.api.call(api.editComment, {
    ...target,
    id: opening.id,
    text: `Look @${second.handle}`,
  });
  expect(await noticesOf(second)).toMatchObject([{kind: 'mention'}]);

  await owner.api.call(api.muteThread, {...target, muted: true});
  await postComment(first, target, `@${owner.handle}`);
  expect(await noticesOf(owner)).toMatchObject([{kind: 'comment', path}]);
});

test('a mention reveals nothing to a diver who may not see the dive, then or later', async () => {
  const {owner, first, second, dive, target} = await setUp();
  await postComment(owner, target, `@${first.handle}`);
  await editRecord(server.context, dive.id, {visibility: 'private'});
  await postComment(owner, target, `@${second.handle}`);
  expect([await noticesOf(first), await noticesOf(second)]).toEqual([[], []]);
});

test("the owner's count is unread from another's comment until it is read", async () => {
  const {owner, first, target} = await setUp();
  const activity = async () =>
    (await owner.api.call(api.listThreadActivity, {targetType: 'dive'}))
      .threads;
  await postComment(owner, target, 'My own');
  expect(await activity()).toEqual([{...target, count: 1, unread: false}]);
  const {position} = await postComment(first, target, 'Theirs');
  expect(await activity()).toEqual([{...target, count: 2, unread: true}]);
  await owner.api.call(api.markThreadRead, {...target, position});
  await owner.api.call(api.markThreadRead, {...target, position: 0});
  expect(await activity()).toEqual([{...target, count: 2, unread: false}]);
});

test("a deleted account's comments are emptied, and the answers to them stay", async () => {
  const {owner, first, target, read} = await setUp();
  const {id} = await postComment(first, target, 'Leaving');
  await postComment(owner, target, 'Bye', {replyToId: id});
  await server.context.db.transaction(async tx => {
    await commentsFeature.beforeAccountDeleted!(server.context, tx, first.id);
    await tx.delete(accounts).where(eq(accounts.id, first.id));
  });
  expect(await read(owner)).toEqual({count: 1, texts: [null, 'Bye']});
  expect(
    JSON.stringify(await server.context.db.select().from(comments)),
  ).not.toContain('Leaving');
});

test("a diver's dives page without a gap or a repeat, even with equal start times", async () => {
  const {owner, first, dive} = await setUp();
  const ids = [dive.id];
  for (let i = 0; i < 22; i++) {
    ids.push((await pushDive(owner.api, {visibility: 'public'})).id);
  }
  const page = await first.api.call(listDiverDives, {id: owner.id});
  const rest = await first.api.call(listDiverDives, {
    id: owner.id,
    cursor: page.next!,
  });
  expect([...page.items, ...rest.items].map(({id}) => id).sort()).toEqual(
    ids.sort(),
  );
  expect(rest.next).toBeNull();
});

test('past the rate limit, the refusal says when to retry', async () => {
  const {first, target} = await setUp();
  const {config} = server.context;
  const scale = config.RATE_LIMIT_SCALE;
  config.RATE_LIMIT_SCALE = 1;
  try {
    for (let i = 0; i < 30; i++) {
      await postComment(first, target, 'Again');
    }
    await expect(postComment(first, target, 'Again')).rejects.toMatchObject({
      body: {status: 429, retryAfterSec: expect.any(Number)},
    });
  } finally {
    config.RATE_LIMIT_SCALE = scale;
  }
});

test('comments survive an edit and an undone delete, and go when the dive is purged', async () => {
  const {owner, first, dive, target, read} = await setUp();
  await postComment(first, target, 'Still here');
  await pushDive(owner.api, {...dive, maxDepthM: 19}, {deleted: true});
  await purgeThreads.run(server.context);
  await pushDive(owner.api, dive, {deleted: false});
  expect(await read(first)).toEqual({count: 1, texts: ['Still here']});

  await pushDive(owner.api, dive, {deleted: true});
  await purgeTombstones.run({
    ...server.context,
    now: () => Date.now() + 31 * DAY,
  });
  await purgeThreads.run(server.context);
  expect(
    JSON.stringify(await server.context.db.select().from(comments)),
  ).not.toContain('Still here');
});
