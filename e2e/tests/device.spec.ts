import { landmark } from '@wide-berth/dev/district/landmarks';

import { fillVehicleForm, TYPED_CARAVAN } from '../support/onboarding';
import { expect, test } from '../support/test';

// Software WebGL makes each animation frame expensive.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const savedPlace = (id, label, spot) => ({
  ...landmark(spot),
  id,
  label,
  kind: 'saved' as const,
  address: 'Near Market Sample',
  createdAt: '2027-01-01T09:00:00.000Z',
});
const PLACES = [
  savedPlace('farm', 'The farm', 'underbridgeFarm'),
  savedPlace('site', 'Summer pitch', 'campsiteGate'),
];

test('Acceptance 1: a fresh install asks for a vehicle before planning', async ({ app, page }) => {
  await app.open({ fresh: true });
  await expect(app.text('Always follow road signs and local conditions')).toBeVisible();
  await app.expectAccessible();
  await app.button('I understand').click();

  await expect(app.button('Save vehicle')).toBeDisabled();
  await app.restart();
  await expect(app.text('What are you driving?')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await fillVehicleForm(app, TYPED_CARAVAN);
  await app.button('Save vehicle').click();
  await app.expectAccessible();
  await app.button('Allow location').click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('Acceptance 2: a width of 3.1 m cannot be saved', async ({ app, page }) => {
  await app.open({ vehicles: [] });
  await fillVehicleForm(app, TYPED_CARAVAN);
  await expect(app.button('Save vehicle')).toBeEnabled();

  await page.getByRole('textbox', { name: 'Width' }).fill('3.1');
  await expect(page.getByRole('alert')).toHaveText('1.4–2.6 m');
  await expect(app.button('Save vehicle')).toBeDisabled();
  await app.expectAccessible();
});

test('Acceptance 12: a deleted place does not return after a restart', async ({ app, page }) => {
  await app.open({ places: PLACES });
  await app.openTab('Places');
  await app.button('Options for Summer pitch').click();
  await app.button('Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('  <b>Pitch</b> {{9}} ');
  await app.button('Save').click();

  await app.button('Options for The farm').click();
  await app.expectAccessible();
  await app.button('Delete').click();
  await expect(app.text('Delete The farm?')).toBeVisible();
  await app.button('Delete').click();
  await expect(app.text('The farm')).toHaveCount(0);

  await app.restart();
  await app.openTab('Places');
  await expect(app.button('Options for <b>Pitch</b> {{9}}')).toBeVisible();
  await expect(app.text('The farm')).toHaveCount(0);
});

test('a vehicle is added in feet and inches, edited and deleted', async ({ app, page }) => {
  const active = page.getByRole('radio', { name: /Active/ });
  await app.open();
  await app.openTab('Vehicles');
  await app.button('Add vehicle').click();
  await page.getByRole('radio', { name: 'Feet and inches' }).click();
  await fillVehicleForm(app, { kind: 'Motorhome', width: '7', height: `10'2"`, weight: '3,5' });
  await page.getByRole('textbox', { name: 'Width, inches' }).fill('6');
  await app.button('Back').click();
  await app.button('Keep editing').click();
  await app.button('Save vehicle').click();
  await expect(active).toContainText(/Motorhome.*2\.29 m7'6".*10'2".*3\.5 t/);

  await app.button('Options for Motorhome').click();
  await app.button('Edit vehicle').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bertha');
  await app.button('Save vehicle').click();
  await expect(active).toContainText(/Bertha.*7'6"/);

  await app.button('Options for Bertha').click();
  await app.button('Delete').click();
  await expect(app.text('Routes will then be checked for Our caravan.')).toBeVisible();
  await app.button('Delete').click();
  await expect(active).toContainText('Our caravan');
  await app.button('Options for Our caravan').click();
  await expect(app.button('Edit vehicle')).toBeVisible();
  await expect(app.button('Delete')).toHaveCount(0);
});

test('settings last, the voice can be tested, and clearing leaves nothing', async ({
  app,
  page,
}) => {
  const cameras = page.getByRole('switch', { name: 'Camera alerts' });
  await app.open({ places: PLACES });
  await app.openTab('Settings');
  await cameras.click();
  await app.button(/Test the voice/).click();
  await expect.poll(() => app.spoken.join()).toContain('quarter of a mile');

  await app.restart();
  await app.openTab('Settings');
  await expect(cameras).not.toBeChecked();
  await app.button('Clear all local data').click();
  await app.button('Clear everything').click();
  await expect(app.button('I understand')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the list screens are accessible in the ${colorScheme} theme`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await app.open({ places: PLACES });
    for (const tab of ['Places', 'Vehicles', 'Settings']) {
      await app.openTab(tab);
      await app.expectAccessible();
    }
    for (const row of [/About Wide Berth/, /Roads you always avoid/]) {
      await app.button(row).click();
      await app.expectAccessible();
      await app.button('Back').click();
    }
  });
}
