import * as api from '../../models/api/accounts';
import {DAY, HOUR, MINUTE} from '../../models/time';
import {createApi} from '../../services/api';
import {createCredentials} from '../../services/session/credentials';
import {PASSWORD} from '../../testing/divers';
import {eventually} from '../../testing/eventually';
import {mailTo, mailedLink} from '../../testing/mail';
import {startServer} from '../../testing/server';
import {accounts} from './tables';

let server;
beforeAll(async () => (server = await startServer({RATE_LIMIT_SCALE: '1'})));
afterAll(() => server.close());

const refused = code => ({body: {code}});
const tokenMailed = async (email, path) =>
  (await mailedLink(server.dataDir, email, path)).searchParams.get('token');

test('an address has one account, whatever its letter case', async () => {
  const {email, id} = await server.createDiver();
  const typed = {email: ` ${email.toUpperCase()} `, password: PASSWORD};
  await expect(server.api.call(api.signUp, typed)).rejects.toMatchObject({
    body: {status: 409, fields: {email: {code: 'emailTaken'}}},
  });
  expect((await server.api.call(api.signIn, typed)).account.id).toBe(id);
});

test('passwords are stored as Argon2 hashes', async () => {
  await server.createDiver();
  const [account] = await server.context.db.select().from(accounts);
  expect(account.passwordHash).toMatch(/^\$argon2id\$/);
});

test('a handle belongs to one diver', async () => {
  const [first, second] = [
    await server.createDiver(),
    await server.createDiver(),
  ];
  const {handle} = first;
  expect(await second.api.call(api.checkHandle, {handle})).toEqual({
    available: false,
  });
  expect(await first.api.call(api.checkHandle, {handle})).toEqual({
    available: true,
  });
  await expect(
    second.api.call(api.saveProfile, {
      handle: handle.toUpperCase(),
      displayName: 'Second',
    }),
  ).rejects.toMatchObject(refused('handleTaken'));
});

test('the eleventh wrong password waits, and is told how long', async () => {
  const {email} = await server.createDiver();
  const signIn = password => server.api.call(api.signIn, {email, password});
  for (let i = 0; i < 10; i++) {
    await expect(signIn('not this one')).rejects.toMatchObject(
      refused('wrongCredentials'),
    );
  }
  const {body} = await signIn(PASSWORD).catch(error => error);
  expect(body.status).toBe(429);
  server.advanceClock(body.retryAfterSec * 1000);
  expect((await signIn(PASSWORD)).account.email).toBe(email);
});

test('an expired access token is renewed once for many calls', async () => {
  const diver = await server.createDiver();
  server.advanceClock(16 * MINUTE);
  const queries = await server.queriesOf(() =>
    Promise.all([1, 2, 3].map(() => diver.api.call(api.getAccount, {}))),
  );
  expect(
    queries.filter(sql => sql.startsWith('update "sessions"')),
  ).toHaveLength(1);
});

test('signing out ends the session and its socket at once', async () => {
  const diver = await server.createDiver();
  const socket = await server.connect(diver);
  await server.api.call(api.signOut, diver.savedSession);
  await expect(diver.api.call(api.getAccount, {})).rejects.toMatchObject(
    refused('signedOut'),
  );
  await eventually(() => expect(socket.connected).toBe(false));
});

test('a confirmation link works only for the account it was mailed to', async () => {
  const [owner, other] = [
    await server.createDiver(),
    await server.createDiver(),
  ];
  const token = await tokenMailed(owner.email, '/confirm-email');
  await expect(other.api.call(api.confirmEmail, {token})).rejects.toMatchObject(
    refused('linkExpired'),
  );
  await owner.api.call(api.confirmEmail, {token});
  expect((await owner.api.call(api.getAccount, {})).emailConfirmed).toBe(true);
});

test('a mailed token is no access token', async () => {
  const {email} = await server.createDiver();
  const accessToken = await tokenMailed(email, '/confirm-email');
  const credentials = createCredentials(
    server.url,
    {accessToken, refreshToken: 'none'},
    () => {},
  );
  await expect(
    createApi({address: server.url, credentials}).call(api.getAccount, {}),
  ).rejects.toMatchObject(refused('signedOut'));
});

test('a reset link sets the password once and ends other sessions', async () => {
  const diver = await server.createDiver();
  const {email} = diver;
  await server.api.call(api.requestPasswordReset, {email});
  const reset = {
    token: await tokenMailed(email, '/reset-password'),
    password: 'a new password',
  };
  expect(
    (await server.api.call(api.resetPassword, reset)).account.emailConfirmed,
  ).toBe(true);

  await expect(server.api.call(api.resetPassword, reset)).rejects.toMatchObject(
    refused('linkExpired'),
  );
  await expect(diver.api.call(api.getAccount, {})).rejects.toMatchObject(
    refused('signedOut'),
  );
  await expect(
    server.api.call(api.signIn, {email, password: PASSWORD}),
  ).rejects.toMatchObject(refused('wrongCredentials'));
});

test('a reset link lasts an hour, and an unknown address gets the same reply', async () => {
  const {email} = await server.createDiver();
  const unknown = 'nobody@divers.example';
  expect(
    await server.api.call(api.requestPasswordReset, {email: unknown}),
  ).toEqual(await server.api.call(api.requestPasswordReset, {email}));
  const token = await tokenMailed(email, '/reset-password');
  server.advanceClock(HOUR + MINUTE);
  await expect(
    server.api.call(api.resetPassword, {token, password: PASSWORD}),
  ).rejects.toMatchObject(refused('linkExpired'));
  expect(await mailTo(server.dataDir, unknown)).toEqual([]);
});

test('a session lasts 400 days from its last use', async () => {
  const diver = await server.createDiver();
  server.advanceClock(399 * DAY);
  expect((await diver.api.call(api.getAccount, {})).id).toBe(diver.id);
  server.advanceClock(401 * DAY);
  await expect(diver.api.call(api.getAccount, {})).rejects.toMatchObject(
    refused('signedOut'),
  );
});
