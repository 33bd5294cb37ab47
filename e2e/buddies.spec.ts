import {randomUUID} from 'node:crypto';
import {inviteBuddy, listBuddies, saveBuddyGroup} from '../models/api/buddies';
import {listOffers, shareDive} from '../models/api/shares';
import {befriend} from '../testing/buddies';
import {PASSWORD} from '../testing/divers';
import {SAMPLES, pushDive} from '../testing/dives';
import {button, expect, field, openTab, shownText, test} from './fixtures';

const figure = (page, name) => page.getByRole('group', {name, exact: true});
const check = (page, name) => page.getByRole('checkbox', {name}).click();
const offersOf = async diver => (await diver.api.call(listOffers, {})).offers;

async function shareFromDetail(page, diveId, recipient) {
  await page.goto(`/logbook/dives/${diveId}`);
  await button(page, 'More actions').click();
  await button(page, 'Share to buddies').click();
  await check(page, recipient);
  await button(page, 'Send dive').click();
}

test('acceptance 7: a buddy accepts a shared dive and edits only their own copy', async ({
  openDiver,
}) => {
  const [a, b] = [await openDiver('Wall Diver'), await openDiver('Kelp Diver')];
  await befriend(a, b);
  const shared = {
    diveNumber: 80,
    waterTempC: 26,
    notes: 'Only mine',
    buddyProfileIds: [b.id],
    buddyNames: ['Kelp Diver'],
  };
  const {id} = await pushDive(a.api, shared, {samples: SAMPLES});
  await shareFromDetail(a.page, id, 'Kelp Diver');

  await button(b.page, /Wall Diver shared a dive with you/).click();
  await button(b.page, 'Accept').click();
  await expect(button(b.page, 'Remove Wall Diver')).toBeVisible();
  await expect(button(b.page, 'Remove Kelp Diver')).toBeHidden();
  await button(b.page, /^Conditions/).click();
  await field(b.page, /^Water/).fill('24');
  await button(b.page, 'Save').click();
  await expect(b.page.getByRole('heading', {name: 'Dive #1'})).toBeVisible();
  await expect(figure(b.page, 'Water: 24 °C')).toBeVisible();
  await expect(shownText(b.page, 'Wall Diver')).toBeVisible();
  await expect(shownText(b.page, 'Only mine')).toBeHidden();
  await expect.poll(() => offersOf(b)).toEqual([]);

  await a.page.reload();
  await expect(figure(a.page, 'Water: 26 °C')).toBeVisible();
});

test('acceptance 8: a group share reaches two buddies, and the invitee after signing up', async ({
  diver,
  apiDiver,
  server,
  page,
}) => {
  const members = [await apiDiver('Wall Diver'), await apiDiver('Kelp Diver')];
  const email = 'invitee@divers.example';
  const memberLinkIds = [
    ...(await Promise.all(members.map(member => befriend(diver, member)))),
    (await diver.api.call(inviteBuddy, {email})).id,
  ];
  await diver.api.call(saveBuddyGroup, {
    id: randomUUID(),
    name: 'Sunday club',
    memberLinkIds,
  });
  await shareFromDetail(
    diver.page,
    (await pushDive(diver.api)).id,
    'Sunday club',
  );
  await expect(
    shownText(
      diver.page,
      'Sent to 2 buddies. 1 invited buddy gets it on joining.',
    ),
  ).toBeVisible();
  for (const member of members) {
    expect(await offersOf(member)).toHaveLength(1);
  }

  await page.goto(await server.mailedLink(email, '/join'));
  await page.getByLabel('Password', {exact: true}).fill(PASSWORD);
  await button(page, 'Sign up').click();
  await field(page, 'Display name').fill('Invited Diver');
  await field(page, 'Handle').fill('invited_diver');
  await button(page, 'Continue').click();
  await openTab(page, 'Inbox');
  await button(page, /Reef Diver shared a dive with you/).click();
  await expect(shownText(page, 'House Reef', true)).toBeVisible();
  await expect(button(page, 'Accept')).toBeVisible();
});

test('buddies: add, invite and group them, and log offline with the default', async ({
  openDiver,
  apiDiver,
}) => {
  const buddy = await apiDiver('Cave Diver');
  const {page, api, setOffline} = await openDiver('Reef Diver', '/buddies');
  await button(page, 'Add a buddy').click();
  await page.getByRole('searchbox').fill(`@${buddy.handle}`);
  await button(page, /Cave Diver/).click();
  await page.getByRole('switch', {name: 'Cave Diver'}).click();
  await expect(page.getByRole('switch')).toBeChecked();

  await button(page, 'Invite by e-mail').click();
  await field(page, 'E-mail address').fill('guest@divers.example');
  await button(page, 'Send invitation').click();
  await button(page, 'Actions for guest@divers.example').click();
  await button(page, 'Send the invitation again').click();
  await expect(shownText(page, /again 24 hours after/)).toBeVisible();

  await button(page, 'New group').click();
  await field(page, 'Group name').fill('Club');
  await check(page, 'Cave Diver');
  await check(page, 'guest@');
  await button(page, 'Save').click();
  await button(page, /Club.*2 members/).click();
  await field(page, 'Group name').fill('Night divers');
  await check(page, 'guest@');
  await button(page, 'Save').click();
  await expect(button(page, /Night divers.*1 member/)).toBeVisible();
  expect((await api.call(listBuddies, {})).links).toHaveLength(2);

  await page.route('**/api/**', route => route.abort());
  await page.goto('/logbook');
  await setOffline(true);
  await button(page, 'Log a dive').click();
  await expect(button(page, 'Remove Cave Diver')).toBeVisible();
});

test('buddies: an offer that is already logged merges, and another is declined', async ({
  diver,
  apiDiver,
}) => {
  const {page} = diver;
  const sender = await apiDiver('Wall Diver');
  const linkIds = [await befriend(sender, diver)];
  const own = await pushDive(diver.api, {diveNumber: 7});
  const offer = async fields => {
    await sender.api.call(shareDive, {
      diveId: (await pushDive(sender.api, fields)).id,
      linkIds,
    });
    await page.goto(`/shares/${(await offersOf(diver))[0].id}`);
  };
  await offer({waterTempC: 22});
  await expect(shownText(page, 'This looks like your dive #7')).toBeVisible();
  await button(page, 'Accept').click();
  await expect.poll(() => offersOf(diver)).toEqual([]);

  await offer({startAt: '2024-06-01T10:00:00'});
  await button(page, 'Decline').click();
  await expect.poll(() => offersOf(diver)).toEqual([]);
  await page.goto(`/logbook/dives/${own.id}`);
  await expect(figure(page, 'Water: 22 °C')).toBeVisible();
  await page.goto('/logbook');
  await expect(figure(page, 'Dives: 1')).toBeVisible();
});
