import {PASSWORD} from '../testing/divers';
import {button, expect, field, openTab, shownText, test} from './fixtures';

async function enter(page, email, password, submit) {
  await field(page, 'E-mail').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await button(page, submit).click();
}

test('account: sign up, choose a free handle and confirm the address', async ({
  page,
  server,
  apiDiver,
}) => {
  const other = await apiDiver();
  const email = 'new.diver@divers.example';
  await page.goto('/');
  await button(page, 'Create an account').click();
  await enter(page, other.email, PASSWORD, 'Sign up');
  await expect(
    shownText(page, 'This address already has an account.'),
  ).toBeVisible();
  await enter(page, email, PASSWORD, 'Sign up');

  await field(page, 'Display name').fill('New Diver');
  await field(page, 'Handle').fill(other.handle);
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('That handle is taken.');
  await field(page, 'Handle').fill('new_diver');
  await button(page, 'Continue').click();
  await expect(shownText(page, 'No dives yet')).toBeVisible();

  await page.goto(await server.mailedLink(email, '/confirm-email'));
  await expect(shownText(page, 'E-mail confirmed')).toBeVisible();
});

test('account: a forgotten password is reset through the mailed link', async ({
  page,
  server,
  apiDiver,
}) => {
  const {email} = await apiDiver();
  await page.goto('/');
  await enter(page, email, 'not the password', 'Sign in');
  await expect(
    shownText(page, 'Wrong e-mail address or password.'),
  ).toBeVisible();
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send a reset link').click();
  await page.goto(await server.mailedLink(email, '/reset-password'));
  await page.getByLabel('New password', {exact: true}).fill('a fresh password');
  await button(page, 'Set password').click();
  await expect(shownText(page, 'No dives yet')).toBeVisible();
});

test('account: signing out with an unsynced dive asks, and keeps it for the next sign-in', async ({
  diver,
}) => {
  const {page} = diver;
  await expect(shownText(page, 'No dives yet')).toBeVisible();
  await diver.setOffline(true);
  await button(page, 'Log a dive').click();
  await field(page, 'Max depth (m)').fill('12');
  await field(page, 'Duration (min)').fill('40');
  await button(page, 'Save').click();
  await openTab(page, 'Profile');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(shownText(page, '1 change has not synced')).toBeVisible();
  await button(page, 'Sign out anyway').click();

  await enter(page, diver.email, PASSWORD, 'Sign in');
  await expect(shownText(page, 'The server cannot be reached.')).toBeVisible();
  await diver.setOffline(false);
  await button(page, 'Sign in').click();
  await expect(button(page, /^Dive 1, Unnamed site/)).toBeVisible();
});

test('account: a second tab waits until it is told to take over', async ({
  diver: {page},
}) => {
  await expect(shownText(page, 'No dives yet')).toBeVisible();
  const second = await page.context().newPage();
  await second.goto('/');
  await button(second, 'Use it here').click();
  await expect(shownText(second, 'No dives yet')).toBeVisible();
  await expect(shownText(page, 'Open in another tab')).toBeVisible();
});

test('account: deleting offers the export, asks twice, and ends the account', async ({
  openDiver,
}) => {
  const {page, email} = await openDiver(undefined, '/settings');
  await button(page, 'Delete account').click();
  await expect(button(page, 'Export my dives first')).toBeVisible();
  await page.getByLabel('Password', {exact: true}).fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Create an account')).toBeVisible();
  await enter(page, email, PASSWORD, 'Sign in');
  await expect(
    shownText(page, 'Wrong e-mail address or password.'),
  ).toBeVisible();
});
