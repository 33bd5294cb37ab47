import type {Page} from '@playwright/test';
import {addBuddy} from '../models/api/buddies';
import {getThread} from '../models/api/comments';
import type {Dive} from '../models/dive';
import {onDive, postComment} from '../testing/comments';
import type {TestDiver} from '../testing/divers';
import {SAMPLES, pushDive} from '../testing/dives';
import {button, expect, field, shownText, test} from './fixtures';

const NOTES = 'Mask flooded at the safety stop';
const GONE = 'This dive is not available';

const logDive = (owner: TestDiver, fields: Partial<Dive> = {}) =>
  pushDive(
    owner.api,
    {
      visibility: 'public',
      siteNameFree: 'Manta Point',
      notes: NOTES,
      ...fields,
    },
    {samples: SAMPLES},
  );

const box = (page: Page) => field(page, 'Add a comment');
const comment = (page: Page, text: string | RegExp) =>
  page.getByRole('article').filter({hasText: text});

async function write(page: Page, text: string) {
  await box(page).fill(text);
  await button(page, 'Send').click();
}

async function choose(page: Page, text: string, action: string) {
  await comment(page, text)
    .getByRole('button', {name: /^Actions for/})
    .click();
  await button(page, action).last().click();
}

test('comments: the owner chooses who sees a dive, and narrowing hides it at once', async ({
  apiDiver,
  openDiver,
}) => {
  const account = await apiDiver('Owner');
  const dive = await logDive(account, {visibility: 'private'});
  const path = `/dives/${dive.id}`;
  const owner = await openDiver(account, path);
  const show = (name: string) => owner.page.getByRole('radio', {name}).click();

  await expect(shownText(owner.page, NOTES)).toBeVisible();
  await button(owner.page, 'Preview what others see').click();
  await expect(shownText(owner.page, /Others never see/)).toBeVisible();
  await expect(shownText(owner.page, 'Manta Point')).toBeVisible();
  await expect(shownText(owner.page, NOTES)).toHaveCount(0);
  await button(owner.page, 'Back').click();

  const buddy = await openDiver('Buddy', path);
  await owner.api.call(addBuddy, {handle: buddy.handle});
  await expect(shownText(buddy.page, GONE)).toBeVisible();

  await show('Everyone');
  await expect
    .poll(() => buddy.api.call(getThread, onDive(dive.id)).catch(() => null))
    .not.toBeNull();
  await buddy.page.reload();
  const stranger = await openDiver('Stranger', `/divers/${owner.id}`);
  await button(stranger.page, /Manta Point/).click();
  await expect(stranger.page.getByTestId('profile-plot')).toBeVisible();
  await expect(shownText(stranger.page, NOTES)).toHaveCount(0);
  await write(stranger.page, 'What a dive');
  await expect(comment(buddy.page, 'What a dive')).toBeVisible();

  await show('Buddies');
  await expect(shownText(stranger.page, GONE)).toBeVisible();
  await expect(comment(stranger.page, 'What a dive')).toHaveCount(0);
  await button(stranger.page, 'Back').click();
  await expect(
    shownText(stranger.page, 'No dives are shown to you.'),
  ).toBeVisible();
  await expect(comment(buddy.page, 'What a dive')).toBeVisible();

  await show('Only me');
  await expect(shownText(buddy.page, GONE)).toBeVisible();
});

test('comments: reply, mention, edit, react, delete and turn off, live', async ({
  apiDiver,
  openDiver,
}) => {
  const account = await apiDiver('Owner');
  const path = `/dives/${(await logDive(account)).id}`;
  const {page: owner} = await openDiver(account, path);
  const visitor = await openDiver('Visitor', path);
  const {page} = visitor;

  await box(page).fill('x'.repeat(1002));
  await expect(shownText(page, '2 characters too many')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await write(page, 'Any curent?');

  await button(owner, 'Reply to Visitor').click();
  await box(owner).pressSequentially('Plenty @vis');
  await shownText(owner, `@${visitor.handle}`).click();
  await button(owner, 'Send').click();
  await expect(comment(page, `Plenty @${visitor.handle}`)).toBeVisible();

  await choose(page, 'Any curent?', 'Edit');
  await box(page).fill('Any current?');
  await button(page, 'Save').click();
  await expect(comment(owner, 'Any current?')).toContainText('edited');

  await choose(page, 'Plenty', '🐠');
  await expect(
    comment(owner, 'Plenty').getByRole('button', {name: '🐠 1'}),
  ).toBeVisible();
  await button(page, 'Add a reaction').click();
  await button(page, '🦈').click();
  await expect(button(owner, '🦈 1')).toBeVisible();

  await choose(owner, 'Any current?', 'Delete');
  await expect(shownText(owner, 'Delete this comment?')).toBeVisible();
  await button(owner, 'Delete').last().click();
  await expect(
    shownText(page, 'This comment is no longer available.'),
  ).toBeVisible();
  await expect(shownText(page, 'Comments (1)')).toBeVisible();

  await owner.getByRole('switch', {name: 'Allow comments'}).click();
  await expect(shownText(page, 'Comments are turned off.')).toBeVisible();
  await expect(box(page)).toHaveCount(0);
});

test('comments: a pinned comment and its marker lead to each other', async ({
  apiDiver,
  openDiver,
}) => {
  const owner = await apiDiver('Owner');
  const {id} = await logDive(owner);
  await postComment(owner, onDive(id), 'Turtle', {tSec: 2100});
  for (let i = 0; i < 21; i++) {
    await postComment(owner, onDive(id), `Filler ${i}`);
  }
  const {page} = await openDiver('Visitor', `/dives/${id}`);

  await button(page, 'Pin to a moment of the dive').click();
  await button(page, 'Comment on this moment').click();
  await write(page, 'Manta here');
  await expect(comment(page, 'Manta here')).toBeInViewport();
  await comment(page, 'Manta here')
    .getByRole('button', {name: /^At 15:00, 18\sm$/})
    .click();
  const marker = (time: string) =>
    page.getByTestId('profile-plot').getByRole('button', {name: time});
  await expect(marker('15:00')).toHaveAttribute('aria-selected', 'true');
  await expect(marker('15:00')).toBeInViewport();

  await expect(comment(page, 'Turtle')).toHaveCount(0);
  await marker('35:00').click();
  await expect(comment(page, 'Turtle')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(comment(page, 'Turtle')).toBeInViewport();

  await button(page, 'Show earlier comments').click();
  await expect(page.getByRole('article')).toHaveCount(23);
});

test.describe('with the app installed', () => {
  test.use({serviceWorkers: 'allow'});

  test('comments: offline they are read and queued, sent once, or flagged with their text', async ({
    apiDiver,
    openDiver,
  }) => {
    const owner = await apiDiver('Owner');
    const dive = await logDive(owner);
    const target = onDive(dive.id);
    await postComment(owner, target, 'Read on the boat');
    const {page, setOffline} = await openDiver('Visitor', `/dives/${dive.id}`);
    await expect(comment(page, 'Read on the boat')).toBeVisible();
    await page.evaluate('navigator.serviceWorker.ready.then(() => true)');

    await setOffline(true);
    await write(page, 'Typed on the boat');
    await expect(comment(page, 'Typed on the boat')).toContainText(
      'Waiting for a connection',
    );
    await page.reload();
    await expect(comment(page, 'Read on the boat')).toBeVisible();
    await expect(comment(page, 'Typed on the boat')).toBeVisible();
    await setOffline(false);
    await expect(comment(page, 'Typed on the boat')).toContainText('Just now');
    expect((await owner.api.call(getThread, target)).count).toBe(2);

    await setOffline(true);
    await write(page, 'Too late');
    await pushDive(owner.api, dive, {deleted: true});
    await setOffline(false);
    await expect(shownText(page, GONE)).toBeVisible();
    await expect(shownText(page, 'Not sent')).toBeVisible();
    await page.goto('/logbook');
    await button(page, 'Review').click();
    await expect(shownText(page, 'Too late')).toBeVisible();

    await pushDive(owner.api, dive, {deleted: false});
    await button(page, 'Try again').click();
    await expect(shownText(page, 'Nothing needs your attention')).toBeVisible();
    await expect
      .poll(async () => (await owner.api.call(getThread, target)).count)
      .toBe(3);
  });
});

test('comments: the Logbook marks unread ones, and a notification opens at the comment', async ({
  apiDiver,
  openDiver,
}) => {
  const account = await apiDiver('Owner');
  const target = onDive((await logDive(account)).id);
  const {page} = await openDiver(account, '/logbook');
  await expect(button(page, /Manta Point/)).toBeVisible();
  await postComment(await apiDiver('First'), target, 'Lovely');
  await postComment(await apiDiver('Second'), target, 'Jealous');
  await expect(page.getByLabel('2 comments, some unread')).toBeVisible();

  await page.goto('/notifications');
  await shownText(page, 'Second and 1 other commented on your dive').click();
  await expect(comment(page, 'Jealous')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(comment(page, 'Jealous')).toBeInViewport();

  await button(page, 'Mute this thread').click();
  await expect(button(page, 'Unmute this thread')).toBeVisible();
  await page.goto('/logbook');
  await expect(page.getByLabel('2 comments', {exact: true})).toBeVisible();
});

test('comments: report and block from a comment', async ({
  apiDiver,
  openDiver,
}) => {
  const {id} = await logDive(await apiDiver('Owner'));
  await postComment(await apiDiver('Pest'), onDive(id), 'Cheap fins here');
  const {page} = await openDiver('Visitor', `/dives/${id}`);

  await choose(page, 'Cheap fins', 'Report');
  await button(page, 'Send report').click();
  await expect(shownText(page, /Your report was sent/)).toBeVisible();
  await choose(page, 'Cheap fins', 'Block Pest');
  await button(page, 'Block').click();
  await expect(shownText(page, 'No comments yet.')).toBeVisible();
});
