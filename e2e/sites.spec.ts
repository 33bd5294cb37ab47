import type {Page} from '@playwright/test';
import {button, expect, field, openTab, shownText, test} from './fixtures';

const search = (page: Page, text: string) =>
  page
    .getByRole('searchbox', {name: 'Search by name or country'})
    .last()
    .fill(text);

async function addSite(page: Page, name: string, lat: string, lng: string) {
  await button(page, 'Add site').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Latitude').fill(lat);
  await field(page, 'Longitude').fill(lng);
  await button(page, /^Country/).click();
  await page.getByRole('searchbox', {name: 'Search countries'}).fill('egy');
  await button(page, 'Egypt').click();
  await page.getByRole('radio', {name: 'Wall'}).click();
  await button(page, 'Add for everyone').click();
}

test('acceptance 10: a site added by one diver is found by another', async ({
  openDiver,
}) => {
  const other = await openDiver('Other Diver', '/sites');
  await expect(shownText(other.page, /^\d{3} sites$/).first()).toBeVisible();
  const {page} = await openDiver('Site Finder', '/sites');
  await addSite(page, 'Écueil Zanzo', '26.5', '34,5');
  await expect(shownText(page, 'Added by a diver.')).toBeVisible();

  await search(other.page, 'ecueil zanzo');
  await button(other.page, /Écueil Zanzo.*Wall · Egypt/).click();
  await expect(shownText(other.page, '26.50000, 34.50000')).toBeVisible();
});

test('sites: a near twin prompts "Did you mean…?"', async ({openDiver}) => {
  const {page} = await openDiver('Site Finder', '/sites');
  await expect(shownText(page, /^\d{3} sites$/).first()).toBeVisible();
  await button(page, 'Add site').click();
  await field(page, 'Latitude').fill('27.8143');
  await field(page, 'Longitude').fill('33.9202');
  await field(page, 'Name').fill('Thistlegorm wreck');
  await expect(button(page, 'Country: Egypt')).toBeVisible();
  await button(page, 'Add for everyone').click();
  await expect(shownText(page, 'Did you mean…?')).toBeVisible();
  await button(page, /^SS Thistlegorm/).click();
  await expect(shownText(page, 'This position is approximate.')).toBeVisible();
});

test('sites: the map centres on the diver, and reopens there without location', async ({
  diver: {page},
}) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({latitude: 34.9, longitude: 33.6});
  await openTab(page, 'Sites');
  await expect(button(page, 'Zenobia')).toBeInViewport();

  await page.context().clearPermissions();
  await page.reload();
  await button(page, 'Zenobia').click();
  await button(page, /Wreck · Cyprus/).click();
  await expect(
    shownText(page, 'You have not logged a dive here.'),
  ).toBeVisible();
});

test('sites: offline, a site is found with a typo and put on a dive', async ({
  openDiver,
}) => {
  const {page, setOffline} = await openDiver('Boat Diver', '/sites');
  await expect(shownText(page, /^\d{3} sites$/).first()).toBeVisible();
  await expect(button(page, 'Zoom in')).toBeVisible();
  await setOffline(true);
  await search(page, 'zenboia');
  await expect(button(page, /Zenobia.*Cyprus/)).toBeVisible();
  await expect(shownText(page, 'Offline', true)).toBeVisible();

  await openTab(page, 'Logbook');
  await button(page, 'Log your first dive').click();
  await field(page, 'Site').fill('zenob');
  await button(page, /Zenobia.*Cyprus/).click();
  await field(page, /^Max.* depth/).fill('30');
  await field(page, /^Duration/).fill('40');
  await button(page, 'Save').first().click();
  await expect(page.getByRole('group', {name: 'Map of Zenobia'})).toBeVisible();
  await button(page, 'About this site').click();
  await expect(button(page, /Dive 1\b.*Zenobia/)).toBeVisible();
});
