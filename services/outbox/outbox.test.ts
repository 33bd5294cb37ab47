import {Refusal} from '../../models/api/refusal';
import {openDevice} from '../../testing/device';
import {eventually} from '../../testing/eventually';
import {startServer} from '../../testing/server';
import {Unreachable} from '../api/errors';
import {outboxQueue} from '.';

let server, diver, device, sent, answer;

const notes = outboxQueue({
  name: 'note',
  lane: ({lane = 'main'}) => lane,
  subject: ({about}) => about,
  async send(_, {payload}) {
    await answer(payload);
    sent.push(payload.text);
  },
});
const queue = () => notes(device.workspace);
const waiting = () => queue().state.getState().items;
const fail = error => () => Promise.reject(error);

async function restart() {
  await device.close();
  device = await openDevice(diver, {disk: device.disk});
  await queue().ready();
}

beforeAll(async () => {
  server = await startServer();
  diver = await server.createDiver();
});
afterAll(() => server.close());
beforeEach(async () => {
  sent = [];
  answer = () => {};
  device = await openDevice(diver);
});
afterEach(() => device.close());

test('what waits survives a restart, counts as unsent and goes in order', async () => {
  answer = fail(new Unreachable('offline'));
  const texts = Array.from({length: 12}, (_, index) => `note ${index}`);
  await Promise.all(texts.map(text => queue().add({text})));
  expect(await device.workspace.countUnsent()).toBe(12);

  await device.close();
  answer = () => {};
  await restart();
  await eventually(() => expect(waiting()).toEqual([]));
  expect(sent).toEqual(texts);
  await restart();
  expect(await device.workspace.countUnsent()).toBe(0);
});

test.each([500, 429, 401])('a %i holds up its own lane only', async status => {
  answer = ({lane}) => lane || fail(new Refusal(status, 'busy', 'Busy.'))();
  await queue().add({text: 'first'});
  await queue().add({text: 'second'});
  await queue().add({text: 'elsewhere', lane: 'other'});
  await eventually(() => expect(sent).toEqual(['elsewhere']));

  answer = () => {};
  await eventually(() =>
    expect(sent).toEqual(['elsewhere', 'first', 'second']),
  );
});

test('a final refusal keeps the text until it is retried or discarded', async () => {
  answer = ({text}) =>
    text === 'fine' || fail(new Refusal(403, 'forbidden', 'No.'))();
  const retried = await queue().add({text: 'retried'});
  const discarded = await queue().add({text: 'discarded'});
  await queue().add({text: 'fine'});
  await eventually(() => expect(sent).toEqual(['fine']));
  await eventually(() => expect(waiting()).toHaveLength(2));

  answer = () => {};
  await restart();
  expect(waiting()).toMatchObject([
    {payload: {text: 'retried'}, refusal: {code: 'forbidden'}},
    {payload: {text: 'discarded'}, refusal: {code: 'forbidden'}},
  ]);
  await queue().discard(discarded);
  await queue().retry(retried);
  await eventually(() => expect(waiting()).toEqual([]));
  expect(sent).toEqual(['fine', 'retried']);
});

test('a new item replaces an earlier one about the same subject', async () => {
  answer = fail(new Unreachable('offline'));
  await queue().add({text: 'on', about: 'octopus'});
  await queue().add({text: 'other', about: 'shark'});
  await queue().add({text: 'off', about: 'octopus'});
  await restart();
  expect(waiting().map(item => item.payload.text)).toEqual(['other', 'off']);
});

test('a full disk rejects the add, so the composer keeps its text', async () => {
  jest
    .spyOn(device.workspace.storage, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));
  await expect(queue().add({text: 'lost'})).rejects.toThrow('disk full');
  expect(waiting()).toEqual([]);
});
