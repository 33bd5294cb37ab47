import {randomUUID} from 'node:crypto';
import * as chat from '../../models/api/chat';
import * as api from '../../models/api/messages';
import {setFollow} from '../../models/api/people';
import {MAX_REQUEST_MESSAGES} from '../../models/chat';
import {
  createDivers,
  directOf,
  inboxOf,
  listenAs,
  react,
  say,
} from '../../testing/conversations';
import {startServer} from '../../testing/server';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const refused = (call, code) =>
  expect(call).rejects.toMatchObject({body: {code}});

test('two divers have one conversation, listed from its first message', async () => {
  const [one, two] = await createDivers(server, 2);
  const [id, same] = await Promise.all([
    directOf(one, two),
    directOf(two, one),
  ]);
  expect(same).toBe(id);
  expect(await inboxOf(two)).toEqual([]);
  await say(one, id, 'Hello');
  expect(await inboxOf(two)).toMatchObject([
    {
      id,
      status: 'requested',
      unread: 1,
      peer: {id: one.id},
      page: null,
      last: {text: 'Hello'},
    },
  ]);
  expect(await inboxOf(one)).toMatchObject([{status: 'active', unread: 0}]);
  await refused(directOf(one, one), 'messagingOneself');
  await refused(directOf(one, {id: randomUUID()}), 'notFound');
});

test('a followed diver is no stranger', async () => {
  const [one, two] = await createDivers(server, 2);
  await two.api.call(setFollow, {id: one.id, on: true});
  await say(one, await directOf(one, two), 'Hello');
  expect(await inboxOf(two)).toMatchObject([{status: 'active'}]);
});

test('a request holds a few messages, and a decline is not told', async () => {
  const [one, two] = await createDivers(server, 2);
  const id = await directOf(one, two);
  for (let count = 0; count < MAX_REQUEST_MESSAGES; count++) {
    await say(one, id, 'Hello');
  }
  await refused(say(one, id, 'More'), 'awaitingAcceptance');
  const before = await inboxOf(one);
  await two.api.call(chat.answerRequest, {id, accept: false});
  expect(await inboxOf(two)).toEqual([]);
  expect(await inboxOf(one)).toEqual(before);
  await refused(say(one, id, 'More'), 'awaitingAcceptance');
  await directOf(two, one);
  await two.api.call(chat.answerRequest, {id, accept: true});
  expect(await say(one, id, 'More')).toMatchObject({position: 6});
});

test('seen and typing show only once a request is accepted', async () => {
  const [one, two] = await createDivers(server, 2);
  const id = await directOf(one, two);
  await say(one, id, 'Hello');
  const [sender, reader] = [
    await listenAs(server, one),
    await listenAs(server, two),
  ];
  await two.api.call(chat.markRead, {id, position: 1});
  await reader.socket.request(chat.sendTyping, {id});
  expect(await sender.heard()).toEqual([]);
  expect(await inboxOf(one)).toMatchObject([{seenPosition: 0}]);

  await say(two, id, 'A reply accepts');
  await two.api.call(chat.markRead, {id, position: 2});
  await reader.socket.request(chat.sendTyping, {id});
  expect(await sender.heard()).toMatchObject([
    {name: 'message:new'},
    {name: 'conversation:read', payload: {diverId: two.id, position: 2}},
    {name: 'typing:new', payload: {diver: {id: two.id}}},
  ]);
  expect(await inboxOf(one)).toMatchObject([{seenPosition: 2}]);
});

test('unread counts what others wrote after a pointer that only advances', async () => {
  const [one, two] = await createDivers(server, 2);
  const id = await directOf(one, two);
  const unread = async () => (await inboxOf(two))[0].unread;
  const first = await say(one, id, 'First');
  const second = await say(one, id, 'Second');
  await say(one, id, 'Third');
  await say(two, id, 'Own');
  await react(two, first.id);
  expect(await unread()).toBe(3);
  await one.api.call(api.deleteMessage, {id: second.id});
  await two.api.call(chat.markRead, {id, position: 1});
  await two.api.call(chat.markRead, {id, position: 0});
  expect(await unread()).toBe(1);
  await two.api.call(chat.markRead, {id, position: 1000});
  expect(await unread()).toBe(0);
  await two.api.call(chat.setMuted, {id, muted: true});
  await say(one, id, 'Later');
  expect(await inboxOf(two)).toMatchObject([{unread: 1, muted: true}]);
});

test('the Inbox lists the latest conversation first', async () => {
  const [one, two, three] = await createDivers(server, 3);
  const ids = [await directOf(one, two), await directOf(one, three)];
  for (const id of [...ids, ids[0]]) {
    server.advanceClock(1000);
    await say(one, id, 'Hello');
  }
  expect((await inboxOf(one)).map(({id}) => id)).toEqual(ids);
  expect(await one.api.call(chat.getInbox, {limit: 1})).toMatchObject({
    items: [{id: ids[0]}],
    more: true,
  });
});
