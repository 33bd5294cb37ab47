import {setFollow} from '../models/api/people';
import {button, expect, field, shownText, test} from './fixtures';

test('people: find, follow, report, block and unblock a diver', async ({
  openDiver,
  apiDiver,
}) => {
  await apiDiver('Drift Diver');
  const {page} = await openDiver('Reef Diver', '/divers');
  await page.getByRole('searchbox').fill('drift');
  await button(page, /Drift Diver/).click();
  await button(page, 'Follow').click();
  await expect(shownText(page, '1 follower')).toBeVisible();

  await button(page, 'More actions').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', {name: 'Harassment'}).click();
  await field(page, 'Details (optional)').fill('Rude on the boat');
  await button(page, 'Send report').click();
  await expect(shownText(page, 'Your report was sent.')).toBeVisible();

  await button(page, 'More actions').click();
  await button(page, 'Block Drift Diver').click();
  await button(page, 'Block').click();
  await expect(shownText(page, 'You have blocked this diver.')).toBeVisible();
  await page.goto('/settings');
  await button(page, 'Blocked divers').click();
  await button(page, 'Unblock').click();
  await expect(shownText(page, 'Nobody is blocked')).toBeVisible();
});

test('people: a notification appears live, opens its place and is grouped', async ({
  diver,
  apiDiver,
}) => {
  const {page, id} = diver;
  const [first, second] = [
    await apiDiver('Wall Diver'),
    await apiDiver('Kelp Diver'),
  ];
  await expect(shownText(page, 'No dives yet')).toBeVisible();
  await first.api.call(setFollow, {id, on: true});
  await button(page, /Wall Diver started following you/).click();
  await expect(page.getByRole('heading', {name: 'Wall Diver'})).toBeVisible();

  await page.goto('/notifications');
  await second.api.call(setFollow, {id, on: true});
  await expect(
    button(page, /Kelp Diver and 1 other started following you/),
  ).toBeVisible();
  await button(page, 'Mark all as read').click();
  await expect(page.getByRole('img', {name: 'Unread'})).toBeHidden();
});
