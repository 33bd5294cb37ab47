import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {setFollow} from '../models/api/people';
import {listFeed, publishPost} from '../models/api/posts';
import {pushDive} from '../testing/dives';
import {aPhoto, videoPath} from '../testing/media';
import {button, expect, field, openTab, shownText, test} from './fixtures';

const photoFile = async (name = 'reef.jpg') => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await aPhoto(),
});

async function choose(page: Page, label: string, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(files);
}

async function compose(page: Page, caption: string, files) {
  await button(page, 'New post').click();
  await field(page, 'Caption').fill(caption);
  await choose(page, 'Add photos or videos', files);
  await expect(button(page, /^Remove 1 of/)).toBeVisible();
}

/** An <img> is put in the page before it has loaded. */
const expectLoaded = (page: Page, size: string) =>
  expect
    .poll(() =>
      page
        .locator(`img[src$="/${size}"]`)
        .last()
        .evaluate(image => image.naturalWidth),
    )
    .toBeGreaterThan(0);

test('feed: a photo post outlives a restart as a draft, reaches a follower and takes a comment', async ({
  openDiver,
  apiDiver,
}) => {
  const author = await openDiver('Wreck Diver', '/feed');
  const follower = await apiDiver();
  await follower.api.call(setFollow, {id: author.id, on: true});
  await compose(author.page, 'Goldfish at the Liberty', [
    await photoFile(),
    await photoFile('second.jpg'),
  ]);
  await expect(button(author.page, 'Remove 2 of 2')).toBeVisible();
  await expect(author.page.getByText('Draft', {exact: true})).toBeAttached();
  await author.page.goto('/feed');
  await button(author.page, 'Edit').click();
  await expect(field(author.page, 'Caption')).toHaveValue(
    'Goldfish at the Liberty',
  );
  await button(author.page, 'Post').click();
  await expect(author.page.getByRole('article')).toContainText('Goldfish');

  const {page} = await openDiver(follower, '/feed');
  await expectLoaded(page, 'medium');
  await button(page, 'Next').click();
  await button(page, 'Photo 2 of 2').click();
  await expectLoaded(page, 'full');
  await page.goBack();
  await button(page, 'Comment').click();
  await page.getByRole('textbox').fill('Lovely light');
  await button(page, /^Send/).click();
  await expect(shownText(page, 'Lovely light')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, '1 comment')).toBeVisible();

  await button(author.page, /^Actions for the post/).click();
  await button(author.page, 'Delete post').click();
  await button(author.page, 'Delete').click();
  await expect(shownText(author.page, 'Your feed is empty')).toBeVisible();
});

test('feed: a video post plays, and one over a minute is refused', async ({
  openDiver,
}) => {
  const {page} = await openDiver('Reef Diver', '/feed');
  await compose(page, 'Drift', [videoPath('too-long.mp4'), videoPath()]);
  await expect(
    shownText(page, 'A video may last 60 seconds at most.'),
  ).toBeVisible();
  await button(page, 'Post').click();
  const card = page.getByRole('article');
  await card.getByRole('button', {name: 'Play video'}).click();
  await expect
    .poll(() => card.locator('video').evaluate(video => video.ended))
    .toBe(true);
});

test('feed: a failing upload is retried three times, then offers Retry', async ({
  openDiver,
}) => {
  const {page, api} = await openDiver('Reef Diver', '/feed');
  let tries = 0;
  await page
    .context()
    .route(/kind=photo/, route =>
      ++tries <= 4 ? route.abort() : route.continue(),
    );
  await compose(page, 'Third time lucky', await photoFile());
  await button(page, 'Post').click();
  await expect(button(page, 'Retry')).toBeVisible({timeout: 30_000});
  expect([tries, (await api.call(listFeed, {})).items]).toEqual([4, []]);
  await button(page, 'Retry').click();
  await expect(page.getByRole('article')).toContainText('Third time lucky');
  expect((await api.call(listFeed, {})).items).toHaveLength(1);
});

test('feed: a dive gets a photo, and is posted once its diver makes it public', async ({
  diver: {page, api},
}) => {
  await pushDive(api);
  await shownText(page, 'House Reef').click();
  await button(page, 'Edit').click();
  await button(page, 'Photos').click();
  await choose(page, 'Add photos', await photoFile());
  await expect(button(page, 'Remove 1 of 1')).toBeVisible();
  await button(page, 'Save').click();
  await expectLoaded(page, 'thumb');
  await button(page, 'More actions').click();
  await button(page, 'Post to feed').click();
  await button(page, 'Post').click();
  await button(page, /^Make .*public/).click();
  await expect(field(page, 'Caption')).toBeHidden();
  await openTab(page, 'Feed');
  await expect(page.getByRole('article')).toContainText('House Reef');
});

test('acceptance 12: the feed shows the offline banner over cached posts while a dive is edited', async ({
  diver,
}) => {
  const {page, api} = diver;
  const banner = page
    .getByRole('status')
    .filter({hasText: 'Offline', visible: true});
  await pushDive(api);
  await api.call(publishPost, {id: randomUUID(), caption: 'Before the boat'});
  await shownText(page, 'House Reef').click();
  await openTab(page, 'Feed');
  await expect(shownText(page, 'Before the boat')).toBeVisible();

  await diver.setOffline(true);
  await openTab(page, 'Logbook');
  await button(page, 'Edit').click();
  await field(page, 'Max depth (m)').fill('21');
  await button(page, 'Save').click();
  await expect(shownText(page, 'Not synced yet')).toBeVisible();
  await openTab(page, 'Feed');
  await expect(banner).toBeVisible();
  await expect(shownText(page, 'Before the boat')).toBeVisible();
  await compose(page, 'From the boat', await photoFile());
  await button(page, 'Post').click();
  await expect(shownText(page, 'Posting', true)).toBeVisible();

  await diver.setOffline(false);
  await expect(page.getByRole('article').first()).toContainText(
    'From the boat',
  );
  await expect(banner).toBeHidden();
  await openTab(page, 'Logbook');
  await expect(shownText(page, 'Not synced yet')).toBeHidden();
});

test('feed: the profile has an avatar and posts, and a reader can block their author', async ({
  openDiver,
}) => {
  const author = await openDiver('Wreck Diver');
  await author.api.call(publishPost, {
    id: randomUUID(),
    caption: 'Buy my fins',
  });
  await openTab(author.page, 'Profile');
  await choose(author.page, 'Change profile photo', await photoFile());
  await expectLoaded(author.page, 'thumb');
  await expect(author.page.getByRole('article')).toContainText('Buy my fins');

  const {page} = await openDiver('Reef Diver', `/divers/${author.id}`);
  await expectLoaded(page, 'thumb');
  await button(page, /^Actions for the post/).click();
  await button(page, 'Block Wreck Diver').click();
  await button(page, 'Block').click();
  await expect(shownText(page, 'Buy my fins')).toBeHidden();
});
