import {button, expect, field, openTab, shownText, test} from './fixtures';
import {photographCard} from './support/cards';

const READING = {timeout: 60_000};
const dateField = page => page.getByLabel('Date certified', {exact: true});

/** Points the camera, and nothing else, at a picture. */
const holdBeforeCamera = (page, jpeg) =>
  page.evaluate(base64 => {
    navigator.mediaDevices.getUserMedia = async () => {
      const image = new Image();
      image.src = `data:image/jpeg;base64,${base64}`;
      await image.decode();
      const canvas = document.createElement('canvas');
      Object.assign(canvas, {width: image.width, height: image.height});
      setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 200);
      return canvas.captureStream();
    };
  }, jpeg.toString('base64'));

const CARDS = [
  [
    'PADI',
    {tilt: -5, blur: 1.6},
    'Advanced Open Water',
    '1903AB1234',
    '2019-03-17',
  ],
  ['SSI', {}, 'Open Water', '701234N5566778', '2021-08-09'],
  ['NAUI', {tilt: 4, blur: 1.3}, 'Rescue Scuba', 'FR7788123', ''],
  ['CMAS', {tilt: 2, blur: 1.6}, 'Two Star', 'GER/P2/19/481234', '2019-06-24'],
];

for (const [agency, pose, level, number, day] of CARDS) {
  test(`acceptance 11: scanning a ${agency} card pre-fills the form`, async ({
    openDiver,
  }) => {
    const {page} = await openDiver('Reef Diver', '/certifications');
    await holdBeforeCamera(page, await photographCard(agency, pose));
    await button(page, 'Scan card').click();
    await button(page, 'Take photo').click();

    await expect(field(page, 'Level')).toHaveValue(level, READING);
    await expect(page.getByRole('radio', {name: agency})).toBeChecked();
    await expect(field(page, 'Number')).toHaveValue(number);
    await expect(dateField(page)).toHaveValue(day);
    if (!day) {
      await expect(button(page, '4 Mar 2015')).toBeVisible();
      await button(page, '3 Apr 2015').click();
    }
    await button(page, 'Save').click();
    await button(page, new RegExp(`${agency} ${level}`)).click();
    await expect(
      page.getByRole('img', {name: 'Card photo'}).first(),
    ).toBeVisible();
  });
}

test('acceptance 11: with the camera denied the manual form opens, and can read a photo', async ({
  openDiver,
}) => {
  const {page} = await openDiver('Reef Diver', '/certifications');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await button(page, 'Scan card').click();
  await expect(shownText(page, 'The camera is not available')).toBeVisible();
  await field(page, 'Number').fill('TYPED-1');

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  const buffer = await photographCard('PADI');
  await (
    await chooser
  ).setFiles({name: 'card.jpg', mimeType: 'image/jpeg', buffer});
  await expect(field(page, 'Level')).toHaveValue(
    'Advanced Open Water',
    READING,
  );
  await expect(field(page, 'Number')).toHaveValue('TYPED-1');
});

test('certifications: a card entered offline shows progress, an achievement, and syncs', async ({
  openDiver,
}) => {
  const diver = await openDiver('Reef Diver', '/profile');
  const {page} = diver;
  await button(page, 'Certifications').click();
  await diver.setOffline(true);
  await button(page, 'Enter by hand').click();
  await button(page, 'Save').click();
  await expect(shownText(page, 'This is required.')).toHaveCount(3);

  await page.getByRole('radio', {name: 'PADI'}).click();
  await button(page, 'Rescue').click();
  await dateField(page).fill('2099-05-01');
  await expect(shownText(page, /future/)).toBeVisible();
  await dateField(page).fill('2020-05-01');
  await button(page, 'Save').click();
  await expect(shownText(page, 'Next: Divemaster')).toBeVisible();
  await expect(shownText(page, '0 of the 60 logged dives')).toBeVisible();
  await expect(shownText(page, 'Or: Master Scuba Diver')).toBeVisible();

  await diver.setOffline(false);
  const second = await openDiver(diver);
  await openTab(second.page, 'Profile');
  await expect(shownText(second.page, 'PADI Rescue')).toBeVisible();

  await button(page, /PADI Rescue/).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').last().click();
  await expect(shownText(page, 'No certifications yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /PADI Rescue/)).toBeVisible();
});

test("certifications: a card's photo reaches its owner's other device and no one else", async ({
  openDiver,
  apiDiver,
}) => {
  const diver = await openDiver('Reef Diver', '/certifications');
  await holdBeforeCamera(diver.page, await photographCard('SSI'));
  await button(diver.page, 'Scan card').click();
  await button(diver.page, 'Take photo').click();
  await expect(field(diver.page, 'Level')).toHaveValue('Open Water', READING);
  const uploaded = diver.page.waitForResponse(
    response =>
      response.url().includes('/media') &&
      response.request().method() !== 'GET' &&
      response.ok(),
  );
  await button(diver.page, 'Save').click();
  await uploaded;

  const {page} = await openDiver(diver, '/certifications');
  const shown = page.waitForResponse(/\/media\/.*\/medium/);
  await button(page, /SSI Open Water/).click();
  const photo = await shown;
  expect(photo.status()).toBe(200);

  const stranger = await apiDiver('Wreck Diver');
  const refused = await fetch(photo.url().replace(/\?.*/, ''), {
    headers: {authorization: `Bearer ${stranger.savedSession.accessToken}`},
  });
  expect(refused.status).toBe(404);
});
