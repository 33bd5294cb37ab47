import {randomUUID} from 'node:crypto';
import {
  addPageManager,
  createPage,
  deletePage,
  setPageFollow,
} from '../models/api/pages';
import {aDive, pushDive} from '../testing/dives';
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

test('pages: a manager publishes a dive', async ({apiDiver, openDiver}) => {
  const [owner, manager] = [
    await apiDiver('Club Owner'),
    await apiDiver('Club Manager'),
  ];
  const {id} = await owner.api.call(createPage, club('Quarry Club'));
  await owner.api.call(addPageManager, {id, handle: manager.handle});
  const dive = aDive({siteNameFree: 'Club Quarry'});
  await pushDive(manager.api, dive);

  const {page} = await openDiver(manager, `/dives/${dive.id}`);
  await expect(shownText(page, 'Club Quarry').first()).toBeVisible();
  // The menu has this action only once the diver's pages have loaded.
  const publish = button(page, 'Publish to a page');
  await expect(async () => {
    if (await button(page, 'Close').isVisible()) {
      await button(page, 'Close').click({timeout: 3000});
    }
    await button(page, 'More actions').last().click({timeout: 3000});
    await expect(publish).toBeVisible({timeout: 3000});
  }).toPass();
  await publish.click();
  await button(page, 'Quarry Club').click();
  await button(page, /^Make .*public/i).click();
  await expect(shownText(page, 'Published to Quarry Club')).toBeVisible();

  const {page: visitor} = await openDiver('Reef Diver', `/pages/${id}`);
  await expect(shownText(visitor, 'Club Quarry')).toBeVisible();
});

test('pages: a post as the page reaches its followers’ feeds', async ({
  apiDiver,
  openDiver,
}) => {
  const [owner, follower] = [
    await apiDiver('Club Owner'),
    await apiDiver('Club Member'),
  ];
  const {id} = await owner.api.call(createPage, club('Pier Club'));
  await follower.api.call(setPageFollow, {id, on: true});

  const {page} = await openDiver(owner, `/pages/${id}`);
  await button(page, 'Post as this page').click();
  await field(page, /Caption/).fill('Night dive on Friday');
  await button(page, 'Post').click();
  await expect(button(page, 'Post as this page')).toBeVisible();
  await expect(shownText(page, 'Night dive on Friday')).toBeVisible();

  const {page: feed} = await openDiver(follower, '/feed');
  await expect(shownText(feed, 'Night dive on Friday')).toBeVisible();
  await expect(shownText(feed, 'Pier Club')).toBeVisible();
});
