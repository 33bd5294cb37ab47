import {randomUUID} from 'node:crypto';
import * as api from '../../models/api/messages';
import {MAX_MESSAGE_LENGTH} from '../../models/chat';
import {
  createDivers,
  groupOf,
  historyOf,
  listenAs,
  react,
  say,
  textsOf,
} from '../../testing/conversations';
import {startServer} from '../../testing/server';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const refused = (call, code) =>
  expect(call).rejects.toMatchObject({body: {code}});

let one, two;
beforeAll(async () => {
  [one, two] = await createDivers(server, 2);
});

test('a message sent many times, by socket and API, is stored once', async () => {
  const conversationId = await groupOf(one, two);
  const {socket} = await listenAs(server, one);
  const message = {id: randomUUID(), conversationId, text: 'Once'};
  const replies = await Promise.all([
    socket.request(api.sendMessage, message),
    socket.request(api.sendMessage, message),
    one.api.call(api.postMessage, message),
    one.api.call(api.postMessage, {
      ...message,
      conversationId: conversationId.toUpperCase(),
    }),
  ]);
  expect(replies).toEqual(Array(4).fill(replies[0]));
  expect(await historyOf(two, conversationId)).toMatchObject({
    seq: 1,
    messages: [message],
  });
  await refused(two.api.call(api.postMessage, message), 'conflict');
  await refused(
    say(one, await groupOf(one, two), 'Elsewhere', {id: message.id}),
    'conflict',
  );
});

test('a late repeat does not bring back a deleted message', async () => {
  const group = await groupOf(one, two);
  const {id} = await say(one, group, 'Regretted');
  await say(two, group, 'Quoting', {replyToId: id});
  await one.api.call(api.deleteMessage, {id});
  expect(await say(one, group, 'Regretted', {id})).toMatchObject({
    deleted: true,
    text: '',
  });
  expect(JSON.stringify(await historyOf(two, group))).not.toContain(
    'Regretted',
  );
  await refused(one.api.call(api.editMessage, {id, text: 'Back'}), 'notFound');
  await refused(react(two, id), 'notFound');
});

test('simultaneous messages, edits, deletions and reactions number without a gap', async () => {
  const group = await groupOf(one, two);
  const {heard} = await listenAs(server, two);
  await Promise.all(
    [one, two, one, two, one, two].map(async diver => {
      const {id} = await say(diver, group, 'First');
      await Promise.all([
        diver.api.call(api.editMessage, {id, text: 'Second'}),
        react(one, id),
        react(two, id),
      ]);
      await diver.api.call(api.deleteMessage, {id});
    }),
  );
  const counted = (await heard())
    .map(({payload}) => payload.seq ?? payload.position.seq)
    .sort((a, b) => a - b);
  expect(counted).toEqual(Array.from({length: 30}, (_, index) => index + 1));
});

test('what changes nothing takes no counter value', async () => {
  const group = await groupOf(one, two);
  const {id} = await say(one, group, 'Same');
  await one.api.call(api.editMessage, {id, text: 'Same'});
  await react(two, id, false);
  await refused(two.api.call(api.editMessage, {id, text: 'Mine'}), 'forbidden');
  await refused(two.api.call(api.deleteMessage, {id}), 'forbidden');
  expect(await historyOf(two, group)).toMatchObject({
    seq: 1,
    messages: [{edited: false}],
  });
});

test('catching up brings each changed message as it is now', async () => {
  const conversationId = await groupOf(one, two);
  const sent = [];
  for (const text of ['Untouched', 'Edited', 'Deleted', 'Liked']) {
    sent.push(await say(one, conversationId, text));
  }
  const {seq, edition} = await historyOf(two, conversationId);
  await one.api.call(api.editMessage, {id: sent[1].id, text: 'Better'});
  await one.api.call(api.deleteMessage, {id: sent[2].id});
  await react(one, sent[3].id);
  await say(one, conversationId, 'New');
  const changes = more =>
    two.api.call(api.getChanges, {
      conversationId,
      after: seq,
      edition,
      ...more,
    });
  expect(await changes()).toMatchObject({
    seq: 8,
    afresh: false,
    messages: [
      {text: 'New', position: 8},
      {text: 'Liked', position: 4, seq: 7},
      {deleted: true, position: 3, seq: 6},
      {text: 'Better', edited: true, position: 2, seq: 5},
    ],
  });
  expect(await changes({after: 8})).toMatchObject({messages: []});
  expect(await changes({after: 9})).toMatchObject({afresh: true});
  expect(await changes({edition: 'other'})).toMatchObject({afresh: true});
});

test('history and search come in pages that miss nothing', async () => {
  const conversationId = await groupOf(one, two);
  const total = api.HISTORY_PAGE + 3;
  await Promise.all(
    Array.from({length: total}, () => say(one, conversationId, 'Manta')),
  );
  const expected = Array.from({length: total}, (_, index) => total - index);
  const positions = list => list.map(({position}) => position);

  const latest = await historyOf(two, conversationId);
  const before = latest.messages.at(-1).position;
  const older = await two.api.call(api.getHistory, {conversationId, before});
  expect([latest.more, older.more]).toEqual([true, false]);
  expect(positions([...latest.messages, ...older.messages])).toEqual(expected);

  const search = cursor =>
    two.api.call(api.searchMessages, {conversationId, query: 'manta', cursor});
  const first = await search();
  const second = await search(first.next);
  expect(positions([...first.items, ...second.items])).toEqual(expected);
  expect(second.next).toBeNull();
});

test.each([
  ['EPAVE plongee', ['Plongée sur l’épave']],
  ['ウミガメ', ['今日はウミガメを見た']],
  ['%', ['100% oxygen']],
  ['shark', []],
])('a search for %s', async (query, expected) => {
  const conversationId = await groupOf(one, two);
  for (const text of [
    'Plongée sur l’épave',
    '今日はウミガメを見た',
    '100% oxygen',
  ]) {
    await say(one, conversationId, text);
  }
  const {items} = await two.api.call(api.searchMessages, {
    conversationId,
    query,
  });
  expect(items.map(({text}) => text)).toEqual(expected);
});

test('the longest text arrives whole; a longer or an empty one is refused', async () => {
  const group = await groupOf(one, two);
  const longest = '海'.repeat(MAX_MESSAGE_LENGTH);
  await say(one, group, longest);
  for (const text of [`${longest}海`, ' \n ']) {
    await refused(say(one, group, text), 'invalidInput');
  }
  expect(await textsOf(two, group)).toEqual([longest]);
});

test('a reply cannot quote another conversation', async () => {
  const {id} = await say(one, await groupOf(one, two), 'Elsewhere');
  const reply = await say(one, await groupOf(one, two), 'Reply', {
    replyToId: id,
  });
  expect(reply.replyTo).toBeNull();
});
