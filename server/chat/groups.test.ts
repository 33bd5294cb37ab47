import {randomUUID} from 'node:crypto';
import * as chat from '../../models/api/chat';
import * as api from '../../models/api/messages';
import {
  createDivers,
  groupOf,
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

const rosterOf = async (diver, id) => {
  const {items, adminId} = await diver.api.call(chat.listMembers, {id});
  return {adminId, ids: items.map(member => member.id)};
};

test('a group is created once, and reaches a stranger as a request', async () => {
  const [admin, invited, outsider] = await createDivers(server, 3);
  const group = {id: randomUUID(), name: 'Wrecks', diverIds: [invited.id]};
  const {id} = group;
  await admin.api.call(chat.createGroup, group);
  await admin.api.call(chat.createGroup, group);
  await refused(outsider.api.call(chat.createGroup, group), 'notFound');
  expect(await inboxOf(invited)).toMatchObject([
    {id, name: 'Wrecks', status: 'requested', peer: null, last: null},
  ]);
  await refused(
    invited.api.call(chat.addMembers, {id, diverIds: [outsider.id]}),
    'forbidden',
  );
  await invited.api.call(chat.answerRequest, {id, accept: false});
  expect((await rosterOf(admin, id)).ids).toEqual([admin.id]);
});

test('a new member reads from when they were added', async () => {
  const [admin, member, late] = await createDivers(server, 3);
  const id = await groupOf(admin, member);
  const early = await say(admin, id, 'Before');
  await member.api.call(chat.addMembers, {id, diverIds: [late.id]});
  const {heard} = await listenAs(server, late);
  await admin.api.call(api.editMessage, {id: early.id, text: 'Still before'});
  await react(member, early.id);
  await say(admin, id, 'After');
  expect(await heard()).toMatchObject([{payload: {text: 'After'}}]);
  expect(await textsOf(late, id)).toEqual(['After']);
  await refused(late.api.call(api.getMessage, {id: early.id}), 'notFound');
});

test('the admin renames and removes, and hands over by leaving', async () => {
  const [admin, second, third] = await createDivers(server, 3);
  const id = await groupOf(admin, second, third);
  const rename = diver => diver.api.call(chat.renameGroup, {id, name: 'Dawn'});
  const remove = (diver, other) =>
    diver.api.call(chat.removeMember, {id, diverId: other.id});
  await refused(rename(second), 'forbidden');
  await refused(remove(second, third), 'forbidden');
  await remove(admin, admin);
  await rename(second);
  await remove(second, third);
  expect(await rosterOf(second, id)).toEqual({
    adminId: second.id,
    ids: [second.id],
  });
  expect(await inboxOf(second)).toMatchObject([{name: 'Dawn'}]);
});

test('anyone joins a room, muted, and reads what was said before', async () => {
  const [one, two] = await createDivers(server, 2);
  const id = await roomOf('world', one);
  await say(one, id, 'Before');
  expect(await two.api.call(chat.joinRoom, {key: 'world'})).toMatchObject({
    id,
    muted: true,
    unread: 0,
  });
  const {heard} = await listenAs(server, two);
  await say(one, id, 'After');
  expect(await heard()).toMatchObject([{payload: {text: 'After'}}]);
  expect(await textsOf(two, id)).toEqual(['Before', 'After']);
  await roomOf('ID', two);
  expect((await one.api.call(chat.listRooms, {})).members).toEqual({
    world: 2,
    ID: 1,
  });
  await refused(
    one.api.call(chat.addMembers, {id, diverIds: [two.id]}),
    'forbidden',
  );
  await refused(roomOf('atlantis', one), 'invalidInput');
});
