import { landmark } from '@wide-berth/dev/district/landmarks';
import { MOTORHOME } from '@wide-berth/dev/support/sampleVehicles';

import { DrawnMap } from '../support/map';
import { plannedBy, planTo, routeCards, tapRoadAt } from '../support/planning';
import { LANDSCAPE, SMALL_PHONE } from '../support/screens';
import { expect, test } from '../support/test';

test('Acceptance 3: the slower route with no narrow segments ranks first', async ({ app }) => {
  await app.open();
  await planTo(app, 'Little Figment');

  const first = routeCards(app).first();
  await expect(first).toBeChecked();
  await expect(first).toContainText(/minutes more avoids [\d.]+ miles of single track/);
  await expect(first).toContainText('0 narrow');
  await expect(first).toContainText('no traffic data');
  await expect(routeCards(app).filter({ hasText: 'Fastest' })).toContainText('2 narrow');
});

test('Acceptance 4: switching "Avoid narrow roads" off reorders by time in place', async ({
  app,
  page,
}) => {
  await app.open();
  await planTo(app, 'Little Figment');
  const requests = [];
  page.on('request', (request) => requests.push(new URL(request.url()).pathname));

  await page.getByRole('switch', { name: 'Avoid narrow roads' }).click();
  await expect(routeCards(app).first()).toContainText(/Fastest.*2 narrow/);
  const minutes = (await routeCards(app).allTextContents()).map((text) => parseInt(text));
  expect(minutes).toEqual(minutes.toSorted((a, b) => a - b));
  expect(requests).not.toContain('/routes');
});

test('Acceptance 5: a lane with no width is unknown, and its route is Caution', async ({
  app,
  page,
}) => {
  await app.open();
  await planTo(app, 'Upper Whimsy');

  const first = routeCards(app).first();
  await expect(first).toContainText(/Caution.*0 narrow[1-9]\d* unknown/);
  await expect(first.getByRole('img', { name: /Unknown [\d.]+ mi/ })).toBeVisible();
  await expect
    .poll(() => new DrawnMap(page).layersAt(landmark('wanderingLane')))
    .toContain('flagged-hatching');
  await app.button(/^Width not mapped for .* Wandering Lane/).click();
  await expect(app.text('Unknown · Width not mapped')).toBeVisible();
  await expect(app.text(/^unknown$/)).toHaveCount(4);
});

test('Acceptance 6: a 3.5 m bridge blocks a 3.8 m vehicle, and Start asks first', async ({
  app,
  page,
}) => {
  await app.open({ vehicles: [{ ...MOTORHOME, heightM: 3.8 }] });
  await planTo(app, 'Underbridge Farm');
  await expect(routeCards(app).first()).toContainText(/Blocked.*1 conflict/);
  await expect.poll(() => new DrawnMap(page).overlay('signs')).toMatchObject([{ text: '3.5m' }]);

  await app.button('Start').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Height limit 3\.5 m .* on Arch Lane.*30 cm too high/,
  );
  await app.button('Cancel').click();
  await expect(app.text('No legal route for your vehicle')).toBeVisible();
  await app.expectAccessible();

  await app.button('Start').click();
  await app.button('Start anyway').click();
  await expect(app.button('End trip')).toBeVisible();
});

test('Acceptance 7: an included road is driven along', async ({ app, page }) => {
  await app.open();
  await tapRoadAt(app, landmark('ford'));
  await expect(page.getByRole('heading', { name: 'Splash Lane' })).toBeVisible();
  await app.button('Include in route').click();

  for (const { segments } of await planTo(app, 'Little Figment')) {
    expect(segments.find(({ name }) => name === 'Splash Lane').lengthM).toBeGreaterThan(4000);
  }
  await expect(app.button('Remove Splash Lane')).toBeVisible();
  await expect(app.button(/^Ford/)).toBeVisible();
});

test('excluding a flagged stretch plans round it', async ({ app }) => {
  await app.open();
  await planTo(app, 'Upper Whimsy');
  await app.button(/^Width not mapped for .* Wandering Lane/).click();
  await plannedBy(app, () => app.button('Exclude').click());

  await expect(routeCards(app).first()).toContainText('Splash Lane');
  await expect(app.button('Remove Wandering Lane')).toBeVisible();
});

test('scrolling a row into view does not move the sheet', async ({ app }) => {
  await app.open();
  await planTo(app, 'Upper Whimsy');
  const grip = app.button('Resize panel');
  await grip.click({ trial: true });
  const expectedBox = await grip.boundingBox();

  await app.text('Also avoid').evaluate((heading) => heading.scrollIntoView());
  await app.expectFullyVisible(app.text('Also avoid'));
  expect(await grip.boundingBox()).toEqual(expectedBox);
});

test('the switch, the first verdict and Start fit the largest text in both orientations', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.open({ largestText: true });
  await planTo(app, 'Upper Whimsy');

  for (const viewport of [SMALL_PHONE, LANDSCAPE]) {
    await page.setViewportSize(viewport);
    await app.expectFullyVisible(page.getByRole('switch', { name: 'Avoid narrow roads' }));
    await app.expectFullyVisible(routeCards(app).first().getByText('Caution'));
    await app.expectFullyVisible(app.button('Start'));
  }
});
