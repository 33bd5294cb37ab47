import {randomUUID} from 'node:crypto';
import {createPage, deletePage} from '../models/api/pages';
import {button, expect, field, openTab, shownText, test} from './fixtures';

const club = (name: string) => ({
  id: randomUUID(),
  name,
  kind: 'club' as const,
});

test('acceptance 9: a transfer swaps the roles, and the old owner cannot delete', async ({
  apiDiver,
  openDiver,
}) => {
  const [founder, heir] = [
    await apiDiver('Club Founder'),
    await apiDiver('Club Heir'),
  ];
  const {id} = await founder.api.call(createPage, club('Harbour Club'));
  const {page} = await openDiver(founder, `/pages/${id}`);
  await button(page, 'Page settings').click();
  await field(page, 'Handle of a new manager').fill(heir.handle);
  await button(page, 'Add manager').click();
  await expect(button(page, 'Delete page')).toBeVisible();
  await button(page, 'Actions for Club Heir').click();
  await button(page, 'Transfer ownership').click();
  await button(page, 'Transfer').click();

  await expect(button(page, 'Stop managing this page')).toBeVisible();
  await expect(button(page, 'Delete page')).toBeHidden();
  await expect(founder.api.call(deletePage, {id})).rejects.toMatchObject({
    body: {status: 403},
  });

  const {page: heirs} = await openDiver(heir, `/pages/${id}/settings`);
  await expect(button(heirs, 'Actions for Club Founder')).toBeVisible();
  await button(heirs, 'Delete page').click();
  await button(heirs, 'Delete').click();
  await page.reload();
  await expect(shownText(page, 'This is no longer available.')).toBeVisible();
});

test('pages: a page is created, found by name and followed', async ({
  openDiver,
}) => {
  const {page} = await openDiver('Shop Owner');
  await openTab(page, 'Profile');
  await button(page, 'Pages').click();
  await button(page, 'Create page').click();
  await field(page, 'Name').fill('Lagune Dive Shop');
  await page.getByRole('radio', {name: 'Business'}).click();
  await field(page, 'Website').fill('not a site');
  await button(page, 'Publish page').click();
  await expect(shownText(page, 'Enter a web address')).toBeVisible();
  await field(page, 'Website').fill('lagune.example');
  await button(page, 'Publish page').click();
  await expect(button(page, 'Page settings')).toBeVisible();

  const {page: visitor} = await openDiver('Reef Diver', '/pages');
  await visitor.getByRole('searchbox').last().fill('lagune');
  await button(visitor, /Lagune Dive Shop/).click();
  await expect(button(visitor, 'lagune.example')).toBeVisible();
  await button(visitor, 'Follow').click();
  await expect(shownText(visitor, 'Business · 2 followers')).toBeVisible();
});
