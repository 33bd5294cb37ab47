import {sql} from 'drizzle-orm';
import {deleteAccount} from '../../models/api/accounts';
import {addBuddy} from '../../models/api/buddies';
import {setFollow} from '../../models/api/people';
import {openDevice} from '../../testing/device';
import {PASSWORD} from '../../testing/divers';
import {SAMPLES, pushDive} from '../../testing/dives';
import {eventually} from '../../testing/eventually';
import {startServer} from '../../testing/server';
import {syncingDevice} from '../../testing/syncingDevice';
import {listForeignKeys, listTables, rowsOf} from '../backup/catalogue';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.close());

async function tablesHolding(text) {
  const {db} = server.context;
  const found = [];
  for (const {name} of await listTables(db)) {
    const rows = await rowsOf(
      db,
      sql`select 1 from ${sql.identifier(name)} stored where strpos(stored::text, ${text}) > 0`,
    );
    found.push(...rows.map(() => name));
  }
  return found;
}

test('deleting needs the password, leaves nothing in any table, and erases other devices', async () => {
  const [leaver, stayer] = [
    await server.createDiver('Leaver'),
    await server.createDiver('Stayer'),
  ];
  const dive = await pushDive(
    leaver.api,
    {visibility: 'public'},
    {samples: SAMPLES},
  );
  const shared = await pushDive(stayer.api, {buddyNames: ['Old Buddy']});
  for (const [from, to] of [
    [leaver, stayer],
    [stayer, leaver],
  ]) {
    await from.api.call(addBuddy, {handle: to.handle});
    await from.api.call(setFollow, {id: to.id, on: true});
  }
  const tablet = await openDevice(leaver);
  const {storage, sync, realtime} = tablet.workspace;
  await sync.run();
  await eventually(() => expect(realtime.connected).toBe(true));
  expect(await tablesHolding(leaver.id)).toContain('records');

  await expect(
    leaver.api.call(deleteAccount, {password: 'a guess'}),
  ).rejects.toMatchObject({body: {code: 'wrongCredentials'}});
  await leaver.api.call(deleteAccount, {password: PASSWORD});

  for (const trace of [leaver.id, leaver.email, leaver.handle, dive.id]) {
    expect(await tablesHolding(trace)).toEqual([]);
  }
  await eventually(() =>
    expect(tablet.session.state.getState()).toEqual({status: 'signedOut'}),
  );
  expect(await storage.getItem(`record/${dive.id}`)).toBeNull();
  const remaining = syncingDevice(stayer);
  await remaining.sync();
  expect(remaining.dives.get(shared.id).buddyNames).toEqual(['Old Buddy']);
});

test('no row can hold back the deletion of its account', async () => {
  const keys = await listForeignKeys(server.context.db);
  const toAccounts = keys.filter(({definition}) =>
    definition.includes('REFERENCES accounts('),
  );
  expect(toAccounts.length).toBeGreaterThan(10);
  expect(
    toAccounts.filter(
      ({definition}) => !/ON DELETE (CASCADE|SET NULL)/.test(definition),
    ),
  ).toEqual([]);
});
