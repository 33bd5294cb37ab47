import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {getInbox, joinRoom, openDirect} from '../models/api/chat';
import {getHistory, postMessage} from '../models/api/messages';
import {createPage} from '../models/api/pages';
import {WORLDWIDE} from '../models/chat';
import type {TestDiver} from '../testing/divers';
import {aDive, pushDive} from '../testing/dives';
import {button, expect, field, openTab, shownText, test} from './fixtures';

const say = ({api}: TestDiver, conversationId: string, text: string) =>
  api.call(postMessage, {id: randomUUID(), conversationId, text});

const inboxOf = async ({api}: TestDiver) =>
  (await api.call(getInbox, {})).items;

const inboxTab = (page: Page, name: string) =>
  page.getByRole('tab', {name, exact: true});

/** Waits until a tap has opened a conversation, and gives its id. */
async function openedChat(page: Page) {
  await expect(page).toHaveURL(/\/chats\//);
  return new URL(page.url()).pathname.split('/')[2];
}

async function pickDiver(page: Page, {handle}: TestDiver) {
  await page.getByRole('searchbox').fill(handle);
  await button(page, new RegExp(`@${handle}`)).click();
}

test('chat: Worldwide is one tap from an empty Inbox, and its row is live', async ({
  openDiver,
  apiDiver,
}) => {
  const {page} = await openDiver('Reef Diver', '/inbox');
  await button(page, 'Join Worldwide').click();
  const id = await openedChat(page);
  await openTab(page, 'Inbox');
  await expect(button(page, /Worldwide.*No messages yet/)).toBeVisible();

  const other = await apiDiver('Wall Diver');
  await other.api.call(joinRoom, {key: WORLDWIDE});
  await say(other, id, 'Mantas today');
  await expect(button(page, /Wall Diver: Mantas today/)).toBeVisible();
  // A room starts muted, so it counts on the tab only once unmuted.
  await expect(inboxTab(page, 'Inbox')).toBeVisible();

  await page.goto(`/chats/${id}/info`);
  await page.getByRole('switch', {name: 'Mute'}).click();
  await expect(page.getByRole('switch', {name: 'Mute'})).not.toBeChecked();
  await expect(inboxTab(page, 'Inbox, 1 new')).toBeVisible();
  await button(page, 'Leave conversation').click();
  await button(page, 'Leave').click();
  await expect(button(page, 'Join Worldwide')).toBeVisible();
});

test('chat: a stranger’s first message is a request to accept or decline', async ({
  openDiver,
  apiDiver,
}) => {
  const diver = await openDiver('Reef Diver', '/inbox');
  const {page} = diver;
  await expect(button(page, 'Join Worldwide')).toBeVisible();
  const stranger = await openDiver('Wall Diver', `/divers/${diver.id}`);
  await button(stranger.page, 'Message').click();
  await say(stranger, await openedChat(stranger.page), 'Dive on Sunday?');
  await expect(shownText(page, 'Message requests')).toBeVisible();
  await button(page, 'Accept').click();
  await expect(shownText(page, 'Message requests')).toBeHidden();
  await expect(button(page, /Wall Diver.*Dive on Sunday/)).toBeVisible();

  const seller = await apiDiver('Kelp Diver');
  const {id} = await seller.api.call(openDirect, {diverId: diver.id});
  await say(seller, id, 'Fins for sale');
  await expect(button(page, /Fins for sale/)).toBeVisible();
  await button(page, 'Decline').click();
  await expect(button(page, /Fins for sale/)).toBeHidden();

  await expect(inboxTab(page, 'Inbox, 1 new')).toBeVisible();
  await button(page, /Wall Diver.*Dive on Sunday/).click();
  await openedChat(page);
  await expect(inboxTab(page, 'Inbox, 1 new')).toBeHidden();
});

test('chat: start a group, then add and remove a member', async ({
  openDiver,
  apiDiver,
}) => {
  const first = await apiDiver('Wall Diver');
  const second = await apiDiver('Kelp Diver');
  const {page} = await openDiver('Reef Diver', '/inbox');
  await button(page, 'New group').click();
  await field(page, 'Group name').fill('Sunday boat');
  await pickDiver(page, first);
  await button(page, 'Create group').click();
  const id = await openedChat(page);
  expect(await inboxOf(first)).toMatchObject([{id, name: 'Sunday boat'}]);

  await page.goto(`/chats/${id}/info`);
  await button(page, 'Add a diver').click();
  await pickDiver(page, second);
  await expect(button(page, 'Remove Kelp Diver')).toBeVisible();
  await button(page, 'Remove Wall Diver').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove Wall Diver')).toBeHidden();
  await expect.poll(() => inboxOf(first)).toEqual([]);
});

test('chat: a message to a page reaches its staff', async ({openDiver}) => {
  const owner = await openDiver('Club Founder', '/inbox');
  const {id} = await owner.api.call(createPage, {
    id: randomUUID(),
    name: 'Harbour Club',
    kind: 'club',
  });
  const visitor = await openDiver('Reef Diver', `/pages/${id}`);
  await button(visitor.page, 'Message').click();
  await say(visitor, await openedChat(visitor.page), 'Do you fill nitrox?');
  await expect(
    button(owner.page, /Reef Diver · Harbour Club.*fill nitrox/),
  ).toBeVisible();
});

test('chat: sending a private dive asks before showing it', async ({
  openDiver,
  apiDiver,
}) => {
  const diver = await apiDiver('Reef Diver');
  const room = await diver.api.call(joinRoom, {key: 'ID'});
  const dive = aDive({visibility: 'private'});
  await pushDive(diver.api, dive);
  const {page} = await openDiver(diver, `/dives/${dive.id}`);
  await button(page, 'More actions').click();
  await button(page, 'Send to a chat').click();
  await button(page, /Indonesia/).click();
  await button(page, 'Make public').click();
  await expect
    .poll(() => diver.api.call(getHistory, {conversationId: room.id}))
    .toMatchObject({messages: [{diveId: dive.id}]});
});
