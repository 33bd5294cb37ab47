import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {answerRequest, joinRoom, openDirect} from '../models/api/chat';
import {getHistory, postMessage} from '../models/api/messages';
import {MAX_REQUEST_MESSAGES, WORLDWIDE} from '../models/chat';
import {FAVOURITE_EMOJI} from '../services/reactions/habits';
import type {TestDiver} from '../testing/divers';
import {button, expect, field, shownText, test} from './fixtures';

const message = (page: Page, text: string | RegExp) =>
  page.getByRole('article').filter({hasText: text});

const post = (diver: TestDiver, conversationId: string, text: string) =>
  diver.api.call(postMessage, {id: randomUUID(), conversationId, text});

async function write(page: Page, text: string) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

async function choose(page: Page, text: string, action: string) {
  await message(page, text).getByRole('group').click({button: 'right'});
  await button(page, action).last().click();
}

test('chat: two divers talk live, offline, and edit and delete', async ({
  apiDiver,
  openDiver,
}) => {
  const [first, second] = [
    await apiDiver('Reef Diver'),
    await apiDiver('Wreck Diver'),
  ];
  const {id} = await first.api.call(openDirect, {diverId: second.id});
  const reef = await openDiver(first, `/chats/${id}`);
  await expect(shownText(reef.page, 'No messages yet')).toBeVisible();
  await write(reef.page, 'Boat at eight?');
  await expect(message(reef.page, 'Boat at eight?')).toContainText('Sent');

  const wreck = await openDiver(second, `/chats/${id}`);
  await expect(shownText(wreck.page, 'New messages')).toBeVisible();
  await button(wreck.page, 'Accept').click();
  await field(wreck.page, 'Message').fill('Y');
  await expect(shownText(reef.page, 'Wreck Diver is typing')).toBeVisible();
  await choose(wreck.page, 'Boat at eight?', 'Reply');
  await write(wreck.page, 'See you there');
  await expect(message(reef.page, 'See you there')).toContainText(
    'Boat at eight?',
  );
  await expect(message(wreck.page, 'See you there')).toContainText('Seen');

  await reef.setOffline(true);
  await write(reef.page, 'Bring nitrox');
  await expect(message(reef.page, 'Bring nitrox')).toContainText(
    'Waiting for a connection',
  );
  await write(wreck.page, 'Wrong chat');
  await choose(wreck.page, 'See you there', 'Edit');
  await field(wreck.page, 'Message').fill('See you at the pier');
  await button(wreck.page, 'Save').click();
  await reef.setOffline(false);
  await expect(message(wreck.page, 'Bring nitrox')).toHaveCount(1);
  await expect(message(reef.page, 'See you at the pier')).toContainText(
    'Edited',
  );
  await expect(message(reef.page, 'Wrong chat')).toBeVisible();

  await choose(wreck.page, 'Wrong chat', 'Delete');
  await expect(shownText(wreck.page, 'Delete this message?')).toBeVisible();
  await button(wreck.page, 'Delete').last().click();
  await expect(message(reef.page, 'This message was deleted')).toBeVisible();
  await expect(message(reef.page, 'Wrong chat')).toHaveCount(0);
  await expect(message(reef.page, 'Bring nitrox')).toContainText('Seen');
  await expect(
    reef.page.getByRole('tab', {name: 'Inbox', exact: true}),
  ).toBeVisible();
  const {messages} = await first.api.call(getHistory, {conversationId: id});
  expect(messages.filter(({text}) => text === 'Bring nitrox')).toHaveLength(1);
});

test('chat: a sixth message to a stranger is refused and can be retried', async ({
  apiDiver,
  openDiver,
}) => {
  const [sender, stranger] = [await apiDiver(), await apiDiver()];
  const {id} = await sender.api.call(openDirect, {diverId: stranger.id});
  for (let sent = 0; sent < MAX_REQUEST_MESSAGES; sent++) {
    await post(sender, id, 'Hello');
  }
  const {page} = await openDiver(sender, `/chats/${id}`);
  await write(page, 'Anyone there?');
  await expect(message(page, 'Anyone there?')).toContainText('Not sent');
  await stranger.api.call(answerRequest, {id, accept: true});
  await button(page, 'Retry').click();
  await expect(message(page, 'Anyone there?')).toContainText('· Sent');
});

test('chat: search pages back to an old message', async ({
  apiDiver,
  openDiver,
}) => {
  const divers = await Promise.all([1, 2, 3, 4].map(() => apiDiver()));
  let id = '';
  for (const diver of divers) {
    ({id} = await diver.api.call(joinRoom, {key: 'ID'}));
  }
  await post(divers[0]!, id, 'Mola mola at Crystal Bay');
  for (let sent = 0; sent < 60; sent++) {
    await post(divers[sent % divers.length]!, id, `Note ${sent}`);
  }
  const {page} = await openDiver(divers[0], `/chats/${id}`);
  await button(page, 'Search this conversation').click();
  await page.getByRole('searchbox').last().fill('mola');
  await button(page, /Mola mola/).click();
  await expect(message(page, 'Mola mola')).toBeInViewport();
  await button(page, 'Go to the latest message').click();
  await expect(shownText(page, 'Note 59', true)).toBeInViewport();
});

test('reactions: a reaction in a room shows live, queues offline and is cleared', async ({
  apiDiver,
  openDiver,
}) => {
  const [first, second] = [
    await apiDiver('Reef Diver'),
    await apiDiver('Wreck Diver'),
  ];
  const {id} = await first.api.call(joinRoom, {key: WORLDWIDE});
  await second.api.call(joinRoom, {key: WORLDWIDE});
  const reef = await openDiver(first, `/chats/${id}`);
  const wreck = await openDiver(second, `/chats/${id}`);
  const [emoji = ''] = FAVOURITE_EMOJI;
  await write(reef.page, 'Mantas today');
  await choose(wreck.page, 'Mantas today', emoji);
  await expect(button(wreck.page, `${emoji} 1, including yours`)).toBeVisible();
  await expect(button(reef.page, `${emoji} 1`)).toBeVisible();

  await reef.setOffline(true);
  await button(reef.page, `${emoji} 1`).click();
  await expect(button(reef.page, `${emoji} 2, including yours`)).toBeVisible();
  await reef.setOffline(false);
  await button(wreck.page, `${emoji} 2, including yours`).click();
  await expect(button(reef.page, `${emoji} 1, including yours`)).toBeVisible();
  await wreck.page.reload();
  await expect(button(wreck.page, `${emoji} 1`)).toBeVisible();
});
