import {randomUUID} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import {pullChanges} from '../models/api/sync';
import {SAMPLES, pushDive} from '../testing/dives';
import {
  SUBSURFACE_SAMPLE,
  UDDF_SAMPLE,
  faultsIn,
  read,
} from '../testing/logbooks';
import {button, expect, field, openTab, shownText, test} from './fixtures';

const REAL_LOGBOOKS = [
  'subsurface-abitofeverything.ssrf',
  'macdive-2.16.uddf',
].map(name => `../shared/logbooks/${name}`);

const file = (name, text) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(text),
});
const rows = page => page.getByRole('button', {name: /^Dive \d+,/});

async function choose(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (await chooser).setFiles(files);
}

async function confirmImport(page) {
  await button(page, 'Confirm import').click();
  await expect(shownText(page, 'Import finished')).toBeVisible();
}

async function exportFile(page, label) {
  const started = page.waitForEvent('download');
  await button(page, label).click();
  const download = await started;
  return {
    name: download.suggestedFilename(),
    text: readFileSync(await download.path(), 'utf8'),
  };
}

const divesOnServer = async diver =>
  (await diver.api.call(pullChanges, {after: 0})).records
    .filter(record => record.type === 'dive')
    .map(record => record.data);

async function diverWithThreeDives(apiDiver) {
  const diver = await apiDiver();
  const dives = [];
  for (const [i, siteNameFree] of [
    'House Reef',
    'Blue Wall',
    'Blue Hole',
  ].entries()) {
    const fields = {
      diveNumber: i + 1,
      startAt: `2024-05-0${i + 1}T11:22:00`,
      siteNameFree,
      notes: '007 & <b> 🐢',
    };
    dives.push(await pushDive(diver.api, fields, {samples: SAMPLES}));
  }
  return {diver, dives};
}

test('acceptance 4: a duplicate is found, and Merge leaves one dive with both sets of fields', async ({
  apiDiver,
  openDiver,
}) => {
  const diver = await apiDiver();
  const id = randomUUID();
  await pushDive(diver.api, {
    id,
    startAt: '2024-05-04T09:33:00',
    rating: 5,
    notes: 'Mine',
  });
  const {page} = await openDiver(diver, '/import');
  await choose(page, [
    file('a.uddf', UDDF_SAMPLE),
    file('b.ssrf', SUBSURFACE_SAMPLE),
  ]);
  await expect(
    shownText(page, '1 new, 1 duplicate (1 conflicting)'),
  ).toBeVisible();
  await expect(shownText(page, 'Mine', true)).toBeVisible();
  await expect(shownText(page, 'Très calme & clair')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Merge'})).toBeChecked();
  await confirmImport(page);
  await expect(shownText(page, '1 duplicate merged')).toBeVisible();
  await button(page, 'Done').click();
  await expect(rows(page)).toHaveCount(2);
  await expect
    .poll(async () => (await divesOnServer(diver)).find(dive => dive.id === id))
    .toMatchObject({
      rating: 5,
      notes: 'Mine',
      gasO2Pct: 32,
      buddyNames: ['Reef Diver'],
    });
});

test('acceptance 5: a corrupt file is listed as failed and the valid one is imported', async ({
  diver: {page},
}) => {
  await button(page, 'Import').click();
  await choose(page, [
    file('broken.uddf', UDDF_SAMPLE.slice(0, -40)),
    file('good.ssrf', SUBSURFACE_SAMPLE),
  ]);
  await expect(shownText(page, '1 new, 0 duplicates')).toBeVisible();
  await confirmImport(page);
  await expect(shownText(page, 'Failed: broken.uddf')).toBeVisible();
  await expect(shownText(page, 'The file is cut short')).toBeVisible();
  await button(page, 'Done').click();
  await expect(rows(page)).toHaveCount(1);
  await expect(rows(page)).toHaveAccessibleName(/^Dive 8, Écueil/);
});

test('acceptance 6: an export of 3 dives imports as 3 duplicates and nothing new', async ({
  apiDiver,
  openDiver,
}) => {
  const {diver} = await diverWithThreeDives(apiDiver);
  const {page} = await openDiver(diver);
  await expect(rows(page)).toHaveCount(3);
  await openTab(page, 'Profile');
  await button(page, 'Export').click();
  await expect(shownText(page, 'Photos are not in the file.')).toBeVisible();
  const {name, text} = await exportFile(page, 'Export 3 dives');
  expect(name).toMatch(/^dive-log-\d{4}-\d\d-\d\d\.uddf$/);
  expect(await faultsIn(text)).toEqual([]);
  await button(page, 'Back').click();
  await button(page, 'Import').click();
  await choose(page, [file(name, text)]);
  await expect(shownText(page, '0 new, 3 duplicates', true)).toBeVisible();
});

test('export: one dive, and the dives that a search shows', async ({
  apiDiver,
  openDiver,
}) => {
  const {diver} = await diverWithThreeDives(apiDiver);
  const {page} = await openDiver(diver);
  await rows(page).last().click();
  await button(page, 'More actions').click();
  await button(page, 'Export this dive').click();
  const one = await exportFile(page, 'Export 1 dive');
  expect(one.name).toMatch(/^dive-1-/);
  expect((await read(one.text)).dives).toMatchObject([
    {siteNameFree: 'House Reef', samples: SAMPLES},
  ]);

  await page.goto('/logbook');
  await page.getByLabel('Search dives', {exact: true}).fill('blue');
  await expect(rows(page)).toHaveCount(2);
  await button(page, 'More actions').click();
  await button(page, 'Export these dives').click();
  const some = await exportFile(page, 'Export 2 dives');
  expect((await read(some.text)).dives.map(dive => dive.diveNumber)).toEqual([
    2, 3,
  ]);
});

test('export: offline, it holds dives that were never synced, and says what it may lack', async ({
  diver,
}) => {
  const {page} = diver;
  await button(page, 'Import').click();
  await expect(button(page, 'Choose files')).toBeVisible();
  await diver.setOffline(true);
  await choose(page, [file('a.uddf', UDDF_SAMPLE)]);
  await confirmImport(page);
  await openTab(page, 'Profile');
  await button(page, 'Export').click();
  const {text} = await exportFile(page, 'Export 1 dive');
  expect((await read(text)).dives).toMatchObject([
    {siteNameFree: 'Écueil', samples: {length: 3}},
  ]);
  await expect(
    shownText(page, 'The server could not be reached'),
  ).toBeVisible();
  expect(await divesOnServer(diver)).toEqual([]);
});

test('import: two real logbooks and a dive logged offline all reach a second browser', async ({
  diver,
  openDiver,
}) => {
  test.skip(!REAL_LOGBOOKS.every(existsSync), 'needs ../shared');
  const {page} = diver;
  await button(page, 'Import').click();
  await choose(page, REAL_LOGBOOKS);
  await expect(shownText(page, '20 new, 0 duplicates')).toBeVisible();
  await confirmImport(page);
  await button(page, 'Done').click();

  await diver.setOffline(true);
  await button(page, 'Log a dive').click();
  await field(page, 'Site').fill('Offline Reef');
  await field(page, /^Max depth/).fill('18');
  await field(page, /^Duration/).fill('45');
  await button(page, 'Save').last().click();
  await expect(shownText(page, 'Dive #335')).toBeVisible();
  await diver.setOffline(false);

  const second = (await openDiver(diver)).page;
  await expect(rows(second).first()).toHaveAccessibleName(
    /^Dive 335, Offline Reef/,
    {timeout: 45_000},
  );
  await expect(shownText(second, '21', true).first()).toBeVisible();
  expect(await divesOnServer(diver)).toHaveLength(21);
  await second.getByRole('button', {name: /^Dive 249, Hällebäck/}).click();
  await expect(button(second, 'Open the dive profile')).toBeVisible();
  await openTab(second, 'Profile');
  await button(second, 'Export').click();
  const {dives} = await read(
    (await exportFile(second, 'Export 21 dives')).text,
    {now: Date.now()},
  );
  expect(dives.find(dive => dive.diveNumber === 249).samples).toHaveLength(
    1766,
  );
});
