import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {listFeed} from '../../models/api/posts';
import {openDevice} from '../../testing/device';
import {aDive} from '../../testing/dives';
import {eventually} from '../../testing/eventually';
import {startFaultyProxy} from '../../testing/faultyProxy';
import {aPhoto, mayRead} from '../../testing/media';
import {startServer, type TestServer} from '../../testing/server';
import {blankDraft, draftsOf} from '../posts/drafts';
import {publisherOf} from '../posts/publisher';
import {uploadsOf} from './uploads';

jest.mock('../backoff', () => ({retryDelay: () => 20}));

let server: TestServer;
let photo: {uri: string; kind: 'photo'};
let diver, proxy, device;
beforeAll(async () => {
  server = await startServer();
  photo = {uri: join(server.dataDir, 'photo.jpg'), kind: 'photo'};
  writeFileSync(photo.uri, await aPhoto());
});
beforeEach(async () => {
  diver = await server.createDiver();
  proxy = await startFaultyProxy(server.url);
  device = await openDevice(diver, {address: proxy.url});
});
afterEach(async () => {
  await device.close();
  proxy.close();
});
afterAll(() => server.close());

const isUpload = ({path}) => path.includes('kind=');
const feed = async () => (await diver.api.call(listFeed, {})).items;
const phaseOf = ({id}) =>
  publisherOf(device.workspace).state.getState()[id]?.phase;

async function restartOnline() {
  await device.close();
  proxy.faultFor = () => 'none';
  device = await openDevice(diver, {address: proxy.url, disk: device.disk});
}

async function submitPost(file = photo) {
  const id = await uploadsOf(device.workspace).keep(file, {inDraft: true});
  const draft = {...blankDraft({}), mediaIds: [id]};
  await publisherOf(device.workspace).submit(draft);
  return draft;
}

test('a photo added to a dive offline goes up after a restart', async () => {
  proxy.faultFor = () => 'lostRequest';
  const id = await uploadsOf(device.workspace).keep(photo);
  await device.workspace.records.of('dive').save(aDive({mediaIds: [id]}));
  expect(await device.workspace.countUnsent()).toBe(2);
  await restartOnline();
  await eventually(async () =>
    expect(await device.workspace.countUnsent()).toBe(0),
  );
  expect(await mayRead(diver, id)).toBe(true);
  expect(uploadsOf(device.workspace).all()).toEqual([]);
});

test('a failing upload is retried three times, and the post waits for Retry', async () => {
  let tries = 0;
  proxy.faultFor = exchange => (isUpload(exchange) && ++tries ? 502 : 'none');
  const draft = await submitPost();
  await eventually(() => expect(phaseOf(draft)).toBe('failed'));
  expect([tries, await feed()]).toEqual([4, []]);
  proxy.faultFor = () => 'none';
  await publisherOf(device.workspace).retry(draft);
  expect(await feed()).toMatchObject([
    {id: draft.id, media: [{kind: 'photo'}]},
  ]);
  expect(await draftsOf(device.workspace).all()).toEqual([]);
});

test('lost replies send nothing twice', async () => {
  let uploads = 0;
  proxy.faultFor = exchange =>
    (isUpload(exchange) && ++uploads) || exchange.path.includes('/posts/')
      ? 'lostReply'
      : 'none';
  const draft = await submitPost();
  await eventually(() => expect(phaseOf(draft)).toBe('waiting'));
  await restartOnline();
  await eventually(async () =>
    expect(await device.workspace.countUnsent()).toBe(0),
  );
  expect([uploads, (await feed()).length]).toEqual([1, 1]);
});

test('a refused file is not sent again, and the draft stays', async () => {
  const draft = await submitPost({...photo, uri: __filename});
  await eventually(() => expect(phaseOf(draft)).toBe('failed'));
  expect(proxy.passed.filter(isUpload)).toHaveLength(1);
  expect(await draftsOf(device.workspace).all()).toHaveLength(1);
});
