import {randomUUID} from 'node:crypto';
import {QueryObserver} from '@tanstack/query-core';
import {getThread} from '../../models/api/comments';
import {TOP_LEVEL, type ThreadTarget} from '../../models/comments';
import {threadRows} from '../../models/comments/rows';
import {createProfile} from '../../models/dive/profile';
import {editRecord} from '../../server/sync/push';
import {onDive, postComment} from '../../testing/comments';
import {openDevice} from '../../testing/device';
import type {TestDiver} from '../../testing/divers';
import {SAMPLES, aDive, pushDive} from '../../testing/dives';
import {eventually} from '../../testing/eventually';
import {startServer, type TestServer} from '../../testing/server';
import type {Workspace} from '../workspace';
import {threadCacheOf} from './cache';
import {commentQueue} from './queue';
import {ThreadReader} from './threadReader';

let server: TestServer;
let owner: TestDiver;
let visitor: TestDiver;
const closing: (() => unknown)[] = [];

beforeAll(async () => {
  server = await startServer();
  owner = await server.createDiver('Owner');
  visitor = await server.createDiver('Visitor');
}, 60_000);
afterEach(async () => {
  for (const close of closing.splice(0).reverse()) {
    await close();
  }
});
afterAll(() => server.close());

async function workspaceOf(diver: TestDiver) {
  const device = await openDevice(diver);
  closing.push(device.close);
  return device.workspace;
}

async function add(
  workspace: Workspace,
  target: ThreadTarget,
  text: string,
  tSec?: number,
) {
  const id = randomUUID();
  await commentQueue(workspace).add(
    {action: 'add', target, id, text, tSec},
    id,
  );
}

/** What a screen does. */
function view(workspace: Workspace, target: ThreadTarget) {
  const reader = new ThreadReader(workspace, target);
  closing.push(
    new QueryObserver(workspace.queries, reader.query).subscribe(() => {}),
    reader.watch(),
  );
  const lines = () => {
    const thread = threadCacheOf(workspace).read(target);
    const rows =
      thread && threadRows(thread, [], visitor.savedSession.account.profile!);
    return rows?.map(row =>
      row.kind === 'earlier' ? '…' : row.comment.content?.text,
    );
  };
  return {reader, lines};
}

const numbered = (name: string, from: number, to: number) =>
  Array.from({length: to - from + 1}, (_, i) => `${name}${from + i}`);

test('a pinned comment on a dive that was only just logged waits for the dive', async () => {
  const workspace = await workspaceOf(owner);
  const {profile, packed} = createProfile(SAMPLES);
  const dive = aDive({profile});
  await workspace.records.of('dive').save(dive, {attachment: packed});
  await add(workspace, onDive(dive.id), 'Manta', 1390);
  await eventually(() =>
    expect(commentQueue(workspace).state.getState().items).toEqual([]),
  );
  expect((await owner.api.call(getThread, onDive(dive.id))).pins).toMatchObject(
    [{tSec: 1390}],
  );
});

test('a comment for a dive that has gone is flagged and keeps its text', async () => {
  const workspace = await workspaceOf(visitor);
  const dive = await pushDive(
    owner.api,
    {visibility: 'public'},
    {deleted: true},
  );
  await add(workspace, onDive(dive.id), 'Too late');
  await eventually(() =>
    expect(commentQueue(workspace).state.getState().items).toMatchObject([
      {payload: {text: 'Too late'}, refusal: {code: 'notFound'}},
    ]),
  );
});

test('a long thread pages back, opens at an old reply, and keeps its place through a fresh read', async () => {
  const dive = await pushDive(owner.api, {visibility: 'public'});
  const target = onDive(dive.id);
  const oldest = await postComment(owner, target, 'c1');
  const replyIds = [];
  for (const text of numbered('r', 1, 6)) {
    replyIds.push(
      (await postComment(owner, target, text, {replyToId: oldest.id})).id,
    );
  }
  for (const text of numbered('c', 2, 45)) {
    await postComment(owner, target, text);
  }
  const workspace = await workspaceOf(visitor);
  const {reader, lines} = view(workspace, target);
  await eventually(() =>
    expect(lines()).toEqual(['…', ...numbered('c', 26, 45)]),
  );

  await reader.reveal(replyIds[0]!);
  await reader.loadEarlier(TOP_LEVEL);
  const partly = [
    'c1',
    'r1',
    '…',
    'r4',
    'r5',
    'r6',
    '…',
    ...numbered('c', 6, 45),
  ];
  await eventually(() => expect(lines()).toEqual(partly));
  await workspace.queries.invalidateQueries();
  expect(lines()).toEqual(partly);

  await reader.loadEarlier(oldest.id);
  await reader.loadEarlier(TOP_LEVEL);
  await postComment(owner, target, 'c46');
  await eventually(() =>
    expect(lines()).toEqual([
      'c1',
      ...numbered('r', 1, 6),
      ...numbered('c', 2, 46),
    ]),
  );

  await editRecord(server.context, dive.id, {visibility: 'buddies'});
  await eventually(() => expect(lines()).toBeUndefined());
  await eventually(async () =>
    expect((await workspace.cache.getAllKeys()).join()).not.toContain(dive.id),
  );
}, 60_000);
