import {randomUUID} from 'node:crypto';
import * as chat from '../../models/api/chat';
import * as api from '../../models/api/messages';
import * as pages from '../../models/api/pages';
import {
  block,
  createDivers,
  directOf,
  groupOf,
  historyOf,
  inboxOf,
  listenAs,
  react,
  roomOf,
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

/** While `member` writes, `shutOut` can neither read, write nor hear anything. */
async function expectShutOut(shutOut, {socket, heard}, member, id) {
  await heard();
  const message = await say(member, id, 'Secret');
  await member.api.call(api.editMessage, {id: message.id, text: 'Secret!'});
  await react(member, message.id);
  await member.api.call(chat.markRead, {id, position: message.position});
  const speaker = await listenAs(server, member);
  await speaker.socket.request(chat.sendTyping, {id});

  const conversationId = id;
  const fresh = {id: randomUUID(), conversationId, text: 'Let me in'};
  for (const [contract, input] of [
    [chat.getConversation, {id}],
    [chat.listMembers, {id}],
    [chat.addMembers, {id, diverIds: [shutOut.id]}],
    [chat.renameGroup, {id, name: 'Mine'}],
    [chat.removeMember, {id, diverId: member.id}],
    [chat.answerRequest, {id, accept: true}],
    [chat.setMuted, {id, muted: true}],
    [chat.markRead, {id, position: 1}],
    [api.getHistory, {conversationId}],
    [api.getChanges, {conversationId, after: 0, edition: 'any'}],
    [api.searchMessages, {conversationId, query: 'secret'}],
    [api.postMessage, fresh],
    [api.getMessage, {id: message.id}],
    [api.editMessage, {id: message.id, text: 'Mine'}],
    [api.deleteMessage, {id: message.id}],
  ]) {
    await refused(shutOut.api.call(contract, input), 'notFound');
  }
  await refused(react(shutOut, message.id), 'notFound');
  await refused(socket.request(api.sendMessage, fresh), 'notFound');
  await refused(socket.request(chat.sendTyping, {id}), 'notFound');
  expect(await inboxOf(shutOut)).toEqual([]);
  expect(await heard()).toEqual([]);
}

test('an outsider gets nothing of a direct conversation, a group or a room', async () => {
  const [one, two, outsider] = await createDivers(server, 3);
  const listener = await listenAs(server, outsider);
  for (const id of [
    await directOf(one, two),
    await groupOf(one, two),
    await roomOf('MX', one, two),
  ]) {
    await expectShutOut(outsider, listener, one, id);
  }
});

test('a removed member gets nothing more, on a socket that stays open', async () => {
  const [admin, removed] = await createDivers(server, 2);
  const id = await groupOf(admin, removed);
  const listener = await listenAs(server, removed);
  await say(admin, id, 'Welcome');
  expect(await listener.heard()).toHaveLength(1);
  await admin.api.call(chat.removeMember, {id, diverId: removed.id});
  await expectShutOut(removed, listener, admin, id);
});

test('a diver who leaves a room gets nothing more', async () => {
  const [stays, leaves] = await createDivers(server, 2);
  const id = await roomOf('EG', stays, leaves);
  const listener = await listenAs(server, leaves);
  await leaves.api.call(chat.removeMember, {id, diverId: leaves.id});
  await expectShutOut(leaves, listener, stays, id);
});

test('a block closes a direct conversation for both, until it is lifted', async () => {
  const [one, two] = await createDivers(server, 2);
  const id = await directOf(one, two);
  const message = await say(one, id, 'Hello');
  await block(two, one);
  for (const [diver, other] of [
    [one, two],
    [two, one],
  ]) {
    expect(await inboxOf(diver)).toEqual([]);
    await refused(say(diver, id, 'Hello?'), 'notFound');
    await refused(historyOf(diver, id), 'notFound');
    await refused(react(diver, message.id), 'notFound');
    await refused(directOf(diver, other), 'notFound');
    await refused(groupOf(diver, other), 'notFound');
  }
  await block(two, one, false);
  expect(await textsOf(two, id)).toEqual(['Hello']);
});

test.each([
  ['group', divers => groupOf(...divers)],
  ['room', divers => roomOf('PH', ...divers)],
])('a block hides two divers from each other in a %s', async (_, open) => {
  const divers = await createDivers(server, 3);
  const [blocker, blocked, third] = divers;
  const id = await open(divers);
  const {edition} = await historyOf(blocked, id);
  await block(blocker, blocked);
  const {heard} = await listenAs(server, blocked);
  const hidden = await say(blocker, id, 'Secret');
  await react(third, hidden.id);
  const reply = await say(third, id, 'Quoting', {replyToId: hidden.id});
  await react(blocker, reply.id);
  await say(blocked, id, 'Unheard');

  const history = await historyOf(blocked, id);
  const got = JSON.stringify([await heard(), history, await inboxOf(blocked)]);
  expect(got).not.toContain('Secret');
  expect(got).not.toContain(blocker.id);
  expect(history.edition).not.toBe(edition);
  expect(await textsOf(blocked, id)).toEqual(['Quoting', 'Unheard']);
  expect(await textsOf(blocker, id)).toEqual(['Secret', 'Quoting']);
  await refused(react(blocked, hidden.id), 'notFound');
});

describe('a page', () => {
  let owner, manager, visitor, pageId;
  const open = async (diver, diverId?) =>
    (await diver.api.call(chat.openPageConversation, {pageId, diverId})).id;
  const appoint = () =>
    owner.api.call(pages.addPageManager, {id: pageId, handle: manager.handle});
  beforeEach(async () => {
    [owner, manager, visitor] = await createDivers(server, 3);
    pageId = randomUUID();
    await owner.api.call(pages.createPage, {
      id: pageId,
      name: 'Harbour Club',
      kind: 'club',
    });
  });

  test('answers through any manager, also one appointed later', async () => {
    const id = await open(visitor);
    await say(visitor, id, 'Open on Sunday?');
    await appoint();
    expect(await inboxOf(manager)).toMatchObject([
      {id, asPage: true, status: 'active', peer: {id: visitor.id}},
    ]);
    await say(manager, id, 'Yes');
    expect(await inboxOf(visitor)).toMatchObject([
      {page: {id: pageId}, asPage: false, unread: 1, last: {asPageId: pageId}},
    ]);
    await refused(open(manager), 'messagingOwnPage');
  });

  test.each([
    [false, 'requested'],
    [true, 'active'],
  ])('writes first to a diver (following: %s)', async (on, status) => {
    await visitor.api.call(pages.setPageFollow, {id: pageId, on});
    await say(owner, await open(owner, visitor.id), 'Trip on Sunday');
    expect(await inboxOf(visitor)).toMatchObject([{status}]);
    await refused(open(manager, visitor.id), 'forbidden');
  });

  test('is lost at once to a removed manager', async () => {
    await appoint();
    const id = await open(visitor);
    const listener = await listenAs(server, manager);
    await say(visitor, id, 'Hello');
    expect(await listener.heard()).toHaveLength(1);
    await owner.api.call(pages.removePageManager, {
      id: pageId,
      diverId: manager.id,
    });
    await expectShutOut(manager, listener, visitor, id);
  });
});
