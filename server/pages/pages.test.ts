import {randomUUID} from 'node:crypto';
import * as api from '../../models/api/pages';
import {setBlock} from '../../models/api/people';
import {aDive, pushDive} from '../../testing/dives';
import {startServer} from '../../testing/server';
import {refuseIfOwner} from './staff';

let server, owner, manager, second, visitor;
beforeAll(async () => {
  server = await startServer();
  [owner, manager, second, visitor] = await Promise.all(
    ['Owner', 'Manager', 'Second', 'Visitor'].map(name =>
      server.createDiver(name),
    ),
  );
});
afterAll(() => server.close());

const refused = (call, code) =>
  expect(call).rejects.toMatchObject({body: {code}});
const create = (more = {}, diver = owner) =>
  diver.api.call(api.createPage, {
    id: randomUUID(),
    name: 'Harbour Club',
    kind: 'club',
    ...more,
  });

async function staffedPage() {
  const {id} = await create();
  for (const {handle} of [manager, second]) {
    await owner.api.call(api.addPageManager, {
      id,
      handle: ` @${handle.toUpperCase()}`,
    });
  }
  return id;
}
async function rolesIn(id) {
  const {staff} = await owner.api.call(api.listPageStaff, {id});
  return Object.fromEntries(
    staff.map(({diver, role}) => [diver.displayName, role]),
  );
}

test('a page is created once, found by name and followed', async () => {
  const details = {
    id: randomUUID(),
    name: 'Plongée 100% Sud',
    website: 'sud.example/dive',
    phone: '',
  };
  await create(details);
  expect(await create(details)).toMatchObject({
    website: 'https://sud.example/dive',
    phone: null,
    role: 'owner',
  });
  await refused(create(details, visitor), 'conflict');
  const {pages} = await visitor.api.call(api.searchPages, {
    query: 'SUD plongee 100%',
  });
  expect(pages).toMatchObject([{id: details.id, role: null, following: false}]);
  await visitor.api.call(api.setPageFollow, {id: details.id, on: true});
  expect(
    await visitor.api.call(api.setPageFollow, {id: details.id, on: true}),
  ).toMatchObject({followerCount: 2});
  expect((await visitor.api.call(api.listMyPages, {})).pages).toMatchObject([
    {id: details.id, following: true},
  ]);
  await refused(
    visitor.api.call(api.setPageFollow, {id: randomUUID(), on: true}),
    'notFound',
  );
});

test.each([
  {website: 'ftp://files.example'},
  {email: 'club'},
  {phone: 'call us'},
  {lat: 10},
  {name: ' '},
])('refuses %j', bad => refused(create(bad), 'invalidInput'));

test('a manager edits and may leave; the rest is the owner’s', async () => {
  const id = await staffedPage();
  const edit = {id, name: 'Renamed', kind: 'business'};
  expect(await manager.api.call(api.updatePage, edit)).toMatchObject(edit);
  await refused(visitor.api.call(api.updatePage, edit), 'forbidden');
  await refused(visitor.api.call(api.listPageStaff, {id}), 'forbidden');
  await refused(manager.api.call(api.deletePage, {id}), 'forbidden');
  await refused(
    manager.api.call(api.transferPage, {id, diverId: manager.id}),
    'forbidden',
  );
  await refused(
    manager.api.call(api.addPageManager, {id, handle: visitor.handle}),
    'forbidden',
  );
  await refused(
    manager.api.call(api.removePageManager, {id, diverId: second.id}),
    'forbidden',
  );
  await refused(
    owner.api.call(api.removePageManager, {id, diverId: owner.id}),
    'ownerStays',
  );
  await refused(
    owner.api.call(api.transferPage, {id, diverId: visitor.id}),
    'notAManager',
  );
  await manager.api.call(api.removePageManager, {id, diverId: manager.id});
  expect(await rolesIn(id)).toEqual({Owner: 'owner', Second: 'manager'});
});

test('a diver who blocked the owner cannot be made a manager', async () => {
  const [{id}, blocker] = [await create(), await server.createDiver('Blocker')];
  await blocker.api.call(setBlock, {id: owner.id, on: true});
  await refused(
    owner.api.call(api.addPageManager, {id, handle: blocker.handle}),
    'noSuchHandle',
  );
});

test('concurrent transfers and departures leave exactly one owner', async () => {
  for (let round = 0; round < 5; round++) {
    const id = await staffedPage();
    const [toManager, toSecond] = await Promise.allSettled([
      owner.api.call(api.transferPage, {id, diverId: manager.id}),
      owner.api.call(api.transferPage, {id, diverId: second.id}),
      manager.api.call(api.removePageManager, {id, diverId: manager.id}),
    ]);
    const roles = await rolesIn(id);
    expect([toManager.status, toSecond.status].sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
    expect(Object.values(roles).filter(role => role === 'owner')).toHaveLength(
      1,
    );
    expect(roles.Owner).toBe('manager');
  }
});

test('an account cannot go while it owns a page', async () => {
  const leaver = await server.createDiver('Leaver');
  const {id} = await create({}, leaver);
  const check = () =>
    server.context.db.transaction(tx => refuseIfOwner(tx, leaver.id));
  await refused(check(), 'ownsPages');
  await leaver.api.call(api.deletePage, {id});
  await expect(check()).resolves.toBeUndefined();
});

test('staff publish their own public dives only', async () => {
  const id = await staffedPage();
  const [open, hidden] = [
    aDive({visibility: 'public'}),
    aDive({visibility: 'private'}),
  ];
  await pushDive(manager.api, open);
  await pushDive(manager.api, hidden);
  const shown = async () =>
    (await visitor.api.call(api.listPageDives, {id})).items.map(
      card => card.id,
    );
  await refused(
    manager.api.call(api.publishDive, {id, diveId: hidden.id}),
    'pageDiveNotPublic',
  );
  await refused(
    owner.api.call(api.publishDive, {id, diveId: open.id}),
    'notFound',
  );
  await manager.api.call(api.publishDive, {id, diveId: open.id});
  expect(await shown()).toEqual([open.id]);
  await refused(
    visitor.api.call(api.unpublishDive, {id, diveId: open.id}),
    'forbidden',
  );
  await owner.api.call(api.unpublishDive, {id, diveId: open.id});
  expect(await shown()).toEqual([]);
});
