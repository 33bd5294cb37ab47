import {button, expect, field, openTab, shownText, test} from './fixtures';

async function addGear(page, type, brand, model, serviceDue) {
  await button(page, 'Add gear').click();
  await page.getByRole('radio', {name: type}).click();
  await field(page, 'Brand').fill(brand);
  await field(page, 'Model').fill(model);
  await page.getByLabel('Service due', {exact: true}).fill(serviceDue);
  await button(page, 'Save').click();
  await expect(button(page, new RegExp(`${brand} ${model}`))).toBeVisible();
}

test('gear: is added offline, shows its service date, and reaches a second device', async ({
  openDiver,
}) => {
  const diver = await openDiver('Reef Diver', '/gear');
  const {page} = diver;
  await expect(shownText(page, 'No gear yet')).toBeVisible();
  await diver.setOffline(true);
  await addGear(page, 'Regulator', 'Coral', 'R2', '2020-01-15');
  await addGear(page, 'Tank', 'Steel', '12 L', '2099-01-15');
  await expect(shownText(page, 'Service due since 15 Jan 2020')).toHaveCSS(
    'color',
    'rgb(192, 38, 28)',
  );
  await expect(shownText(page, 'Next service 15 Jan 2099')).toHaveCSS(
    'color',
    'rgb(23, 112, 58)',
  );

  await button(page, 'Add gear').click();
  await button(page, 'Save').click();
  await expect(shownText(page, 'Enter a brand or a model.')).toBeVisible();

  await diver.setOffline(false);
  const second = await openDiver(diver, '/gear');
  await expect(button(second.page, /Coral R2/)).toBeVisible();
});

test('gear: counts its dives, and stays on them when retired or removed', async ({
  openDiver,
}) => {
  const {page} = await openDiver('Reef Diver', '/gear');
  await addGear(page, 'Mask', 'Coral', 'Wide', '');
  await addGear(page, 'Fins', 'Kelp', 'Long', '');
  const startDive = async () => {
    await page.goto('/');
    await button(page, /^Log (a|your first) dive$/)
      .first()
      .click();
    await button(page, 'Equipment').click();
  };

  await startDive();
  await field(page, /^Max.* depth/).fill('18');
  await field(page, /^Duration/).fill('45');
  await page.getByRole('checkbox', {name: 'Coral Wide'}).click();
  await page.getByRole('checkbox', {name: 'Kelp Long'}).click();
  await button(page, 'Save').first().click();

  await button(page, 'Kelp Long').click();
  await button(page, 'Retire').click();
  await expect(button(page, 'Use again')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Coral Wide').click();
  await button(page, 'Remove').click();
  await button(page, 'Remove').last().click();
  await expect(shownText(page, 'Gear removed')).toBeVisible();
  await expect(page).toHaveURL(/\/dives\//);
  await page.reload();
  await expect(button(page, 'Coral Wide')).toBeVisible();

  await openTab(page, 'Profile');
  await button(page, 'Gear').click();
  await expect(button(page, /Kelp Long.*1 dive/)).toBeVisible();
  await expect(button(page, /Coral Wide.*dive/)).toHaveCount(0);

  await startDive();
  await expect(
    shownText(page, /Add your equipment under Profile/),
  ).toBeVisible();
});
