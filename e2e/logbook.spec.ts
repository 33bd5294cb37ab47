import {befriend} from '../testing/buddies';
import {SAMPLES, pushDive} from '../testing/dives';
import {button, expect, field, openTab, shownText, test} from './fixtures';

const figure = (page, name) => page.getByRole('group', {name, exact: true});
const row = (page, site) =>
  page.getByRole('button', {name: new RegExp(`^Dive \\d+, ${site}`)});

async function typeDive(page, site, depth, minutes) {
  await button(page, 'Log a dive').click();
  await field(page, 'Site').fill(site);
  await field(page, /^Max depth/).fill(depth);
  await field(page, 'Duration (min)').fill(minutes);
}

async function choose(page, action) {
  await button(page, 'More actions').click();
  await button(page, action).click();
}

test('acceptance 1: a new account has an empty logbook with zero totals', async ({
  diver: {page},
}) => {
  await expect(shownText(page, 'No dives yet')).toBeVisible();
  await expect(button(page, 'Log your first dive')).toBeVisible();
  for (const total of ['Dives: 0', 'Bottom time: 0 min', 'Deepest: 0 m']) {
    await expect(figure(page, total)).toBeVisible();
  }
});

test('acceptance 2: default buddies are filled in, and saving 18 m for 45 min shows dive #1', async ({
  apiDiver,
  openDiver,
}) => {
  const diver = await apiDiver();
  await befriend(diver, await apiDiver('Kelp Diver'), {isDefault: true});
  await befriend(diver, await apiDiver('Wall Diver'), {isDefault: true});
  await befriend(diver, await apiDiver('Cave Diver'));
  const {page} = await openDiver(diver);
  await typeDive(page, 'House Reef', '18', '45');
  await expect(button(page, /^Remove .* Diver$/)).toHaveText([
    'Kelp Diver',
    'Wall Diver',
  ]);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', {name: 'Dive #1'})).toBeVisible();
  await expect(figure(page, 'Max depth: 18 m')).toBeVisible();
  await page.reload();
  await expect(figure(page, 'Duration: 45 min')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'House Reef')).toBeVisible();
});

test('acceptance 3: an average of 20 m with a maximum of 15 m blocks saving', async ({
  diver: {page},
}) => {
  await typeDive(page, 'House Reef', '15', '45');
  await field(page, 'Average depth (m)').fill('20');
  await button(page, 'Save').click();
  await expect(
    shownText(page, 'Average depth cannot be more than max depth.'),
  ).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(figure(page, 'Dives: 0')).toBeVisible();
  await expect(shownText(page, 'You have an unsaved dive')).toBeHidden();
});

test('acceptance 12: an edit made offline reaches a second device after reconnecting', async ({
  diver,
  openDiver,
}) => {
  const {page} = diver;
  await pushDive(diver.api);
  await row(page, 'House Reef').click();
  await diver.setOffline(true);
  await button(page, 'Edit').click();
  await field(page, 'Max depth (m)').fill('21,5');
  await button(page, 'Save').click();
  await expect(shownText(page, 'Not synced yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shownText(page, '1 change is waiting to sync.')).toBeVisible();

  const second = await openDiver(diver);
  await expect(figure(second.page, 'Deepest: 18 m')).toBeVisible();
  await diver.setOffline(false);
  await expect(figure(second.page, 'Deepest: 21.5 m')).toBeVisible();
  await expect(shownText(page, 'Not synced yet')).toBeHidden();
});

test('logbook: a draft survives the app being closed', async ({
  diver: {page},
}) => {
  await typeDive(page, 'Night Pier', '7,5', '62');
  await button(page, 'Marine life').click();
  await field(page, 'Add a species').fill('Frogfish');
  await expect(page.getByText('You have an unsaved dive')).toBeAttached();
  await page.goto('/');
  await button(page, 'Continue').click();
  await button(page, 'Save').click();
  await expect(figure(page, 'Max depth: 7.5 m')).toBeVisible();
  await expect(shownText(page, 'Frogfish')).toBeVisible();
});

test('logbook: search, browse, renumber, delete and undo', async ({
  diver: {page, api},
}) => {
  await pushDive(api, {
    diveNumber: 9,
    siteNameFree: 'Île Verte',
    startAt: '2021-07-01T10:00:00',
  });
  await pushDive(api, {diveNumber: 4, buddyNames: ['Wreck Diver']});
  await page.getByRole('searchbox').fill('ile');
  await expect(figure(page, 'Dives: 1')).toBeVisible();
  await expect(row(page, 'Île Verte')).toBeVisible();
  await button(page, 'Clear').click();

  await choose(page, 'Renumber by date');
  await button(page, 'Renumber').click();
  await expect(button(page, /^Dive 1, Île Verte/)).toBeVisible();

  await button(page, 'Browse').click();
  await page.getByRole('tab', {name: 'Buddy'}).click();
  await button(page, /^Wreck Diver/).click();
  await row(page, 'House Reef').click();
  await choose(page, 'Delete dive');
  await button(page, 'Delete').click();
  await expect(figure(page, 'Dives: 0')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(row(page, 'House Reef')).toBeVisible();
});

test('logbook: the profile reads out the moment under the finger', async ({
  diver: {page, api},
}) => {
  await pushDive(api, {}, {samples: SAMPLES});
  await row(page, 'House Reef').click();
  await button(page, 'Open the dive profile').click();
  await expect(figure(page, 'Depth: 18 m')).toBeVisible();
  await page.getByRole('slider').click({position: {x: 300, y: 80}});
  for (const reading of ['Time: 40:00', 'Depth: 5 m', 'Temperature: 26.5 °C']) {
    await expect(figure(page, reading)).toBeVisible();
  }
});

test('logbook: a swipe turns to the older dive', async ({
  diver: {page, api},
}) => {
  await pushDive(api);
  await pushDive(api, {
    diveNumber: 2,
    siteNameFree: 'Drop Off',
    startAt: '2024-05-04T11:45:00',
  });
  await expect(figure(page, 'Dives: 2')).toBeVisible();
  await row(page, 'Drop Off').click();
  await expect(shownText(page, '1 h 30 min', true)).toBeVisible();
  const touch = await page.context().newCDPSession(page);
  for (const x of [320, 280, 240, 180, 120, 60]) {
    const type = x === 320 ? 'touchStart' : 'touchMove';
    await touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{x, y: 120}],
    });
  }
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect(page.getByRole('heading', {name: 'Dive #1'})).toBeVisible();
});

test('logbook: a depth typed in feet reads back as typed', async ({
  diver: {page},
}) => {
  await openTab(page, 'Profile');
  await button(page, 'Settings').click();
  await page.getByRole('radio', {name: 'Imperial'}).click();
  await openTab(page, 'Logbook');
  await typeDive(page, 'Quarry', '61', '30');
  await button(page, 'Save').click();
  await expect(figure(page, 'Max depth: 61 ft')).toBeVisible();
  await page.reload();
  await button(page, 'Edit').click();
  await expect(field(page, 'Max depth (ft)')).toHaveValue('61');
});

test.describe(() => {
  test.use({serviceWorkers: 'allow'});

  test('logbook: the browser app starts with no network', async ({diver}) => {
    const {page} = diver;
    await pushDive(diver.api);
    await expect(row(page, 'House Reef')).toBeVisible();
    await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
    await diver.setOffline(true);
    await page.reload();
    await expect(row(page, 'House Reef')).toBeVisible();
  });
});

test('logbook: a dive opened from another tab can be logged again, with its site and mix', async ({
  diver: {page, api},
}) => {
  await pushDive(api, {
    notes: 'Only this once',
    tanks: [{o2Pct: 32, volumeL: 12}],
  });
  await openTab(page, 'Profile');
  await button(page, 'Statistics').click();
  await button(page, /^Deepest/).click();
  await choose(page, 'Log another like this');
  await field(page, 'Max depth (m)').fill('12');
  await field(page, 'Duration (min)').fill('50');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', {name: 'Dive #2'})).toBeVisible();
  await expect(shownText(page, 'EAN32 · 12 L')).toBeVisible();
  await expect(shownText(page, 'Only this once')).toBeHidden();
  await page.goBack();
  await expect(page.getByRole('heading', {name: 'Statistics'})).toBeVisible();
});
