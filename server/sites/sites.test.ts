import {randomUUID} from 'node:crypto';
import {eq, gt} from 'drizzle-orm';
import {
  addSite,
  getSite,
  getSiteChanges,
  searchSites,
} from '../../models/api/sites';
import {catalogueOf} from '../../services/sites';
import {openDevice} from '../../testing/device';
import {startServer} from '../../testing/server';
import {createLiveIndex} from './liveIndex';
import {starterSites} from './starter';
import {siteRevisions, sites} from './tables';

let server, finder, other;
beforeAll(async () => {
  server = await startServer();
  finder = await server.createDiver('Site Finder');
  other = await server.createDiver('Other Diver');
});
afterAll(() => server.close());

const add = (name, more = {}, diver = finder) =>
  diver.api.call(addSite, {
    id: randomUUID(),
    name,
    lat: -16.5,
    lng: 179.9998,
    country: 'FJ',
    type: 'reef',
    ...more,
  });
const found = async query =>
  (await other.api.call(searchSites, {query})).sites.map(site => site.name);

async function withCatalogue(action, options?) {
  const device = await openDevice(other, options);
  const catalogue = catalogueOf(device.workspace);
  await catalogue.ready();
  await action(catalogue).finally(device.close);
  return device.disk;
}

test('a new server offers the starter list', async () => {
  const reply = await other.api.call(searchSites, {query: 'thistelgorm'});
  expect(reply.sites[0]).toMatchObject({
    name: 'SS Thistlegorm',
    country: 'EG',
    type: 'wreck',
  });
  expect(reply.catalogueSize).toBe(starterSites().size);
  expect(reply.catalogueSize).toBeGreaterThanOrEqual(300);
});

test('an added site is found by others and by another process, once', async () => {
  const otherProcess = createLiveIndex(server.context.db);
  await otherProcess();
  const id = randomUUID();
  await add('Écueil Zanzo', {id, lat: 1});
  expect((await add('Écueil Zanzo', {id, lat: 1})).added.id).toBe(id);
  expect(await found('ECUEIL zanz')).toEqual(['Écueil Zanzo']);
  expect((await otherProcess()).get(id).name).toBe('Écueil Zanzo');
  await expect(add('Taken', {id}, other)).rejects.toMatchObject({
    body: {status: 409},
  });
});

test('a similar name within 100 m is offered instead, across the date line too', async () => {
  const replies = await Promise.all([
    add('Quokka Ledge'),
    add('The Quoka Ledge', {lng: -179.9998}, other),
  ]);
  expect(replies.map(reply => reply.similar.length).sort()).toEqual([0, 1]);
  expect((await add('Quokka Ledge', {lat: -16.502})).added).not.toBeNull();
  expect((await add('Turtle Town')).added).not.toBeNull();
  expect(
    (await add('Quokka Ledge', {evenIfSimilar: true})).added,
  ).not.toBeNull();
});

test.each([{name: '!!'}, {lat: 91}, {country: 'ZZ'}, {type: 'pool'}])(
  'refuses %j',
  async bad => {
    await expect(add('Fine', bad)).rejects.toMatchObject({
      body: {status: 400, fields: {[Object.keys(bad)[0]]: expect.anything()}},
    });
  },
);

test('a device takes changes only, hears of removals and searches offline', async () => {
  const {added: spam} = await add('Spam Bommie', {lat: 2});
  const disk = await withCatalogue(catalogue => catalogue.refreshed());
  const {cursor} = await other.api.call(getSiteChanges, {version: 0});
  await server.command('content', 'remove', 'site', spam.id);
  await add('Numbat Bommie', {lat: 3});
  const {changes} = await other.api.call(getSiteChanges, cursor);
  expect([changes.rows.length, changes.removed]).toEqual([1, [spam.id]]);
  await expect(other.api.call(getSite, {id: spam.id})).rejects.toMatchObject({
    body: {status: 404},
  });

  await withCatalogue(catalogue => catalogue.refreshed(), {disk});
  await withCatalogue(
    async ({state}) => {
      const {index, complete} = state.getState();
      expect(complete).toBe(true);
      expect(index.search('numbat')[0].name).toBe('Numbat Bommie');
      expect(index.get(spam.id)).toBeUndefined();
    },
    {disk},
  );
});

test('after a restore, copies start afresh even once the counter has passed them', async () => {
  const {db} = server.context;
  const {cursor: backup} = await other.api.call(getSiteChanges, {version: 0});
  const {added: lost} = await add('Lost Pinnacle', {lat: 4});
  expect(await found('lost pinnacle')).toEqual(['Lost Pinnacle']);
  const disk = await withCatalogue(catalogue => catalogue.refreshed());

  await db.delete(sites).where(eq(sites.id, lost.id));
  await db
    .delete(siteRevisions)
    .where(gt(siteRevisions.version, backup.version));
  const {added: first} = await add('First After', {lat: 5});
  await add('Second After', {lat: 6});

  expect(await found('lost pinnacle')).toEqual([]);
  await withCatalogue(
    async catalogue => {
      await catalogue.refreshed();
      expect(catalogue.get(lost.id)).toBeUndefined();
      expect(catalogue.get(first.id)).toEqual(first);
    },
    {disk},
  );
});

test('a damaged copy on the device is fetched again', async () => {
  const device = await openDevice(other);
  await catalogueOf(device.workspace).refreshed();
  const {cache} = device.workspace;
  await device.close();
  await cache.setItem('sites:0', '{"rows":');
  await withCatalogue(
    async catalogue => {
      await catalogue.refreshed();
      expect(catalogue.state.getState().index.search('zenobia')).toHaveLength(
        1,
      );
    },
    {disk: device.disk},
  );
});
