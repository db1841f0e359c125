import { distanceM, measureRoute, pointOnLine } from '@wide-berth/core';
import { driveRoute } from '@wide-berth/dev/support/driving';

import { banner, nextTurn, openWithHome, startTripHome, warningStrip } from '../support/drive';
import { plannedBy, routeCards, searchFor } from '../support/planning';
import { expect, test } from '../support/test';

const saidOf = (app, pattern: RegExp) => app.spoken.filter((words) => pattern.test(words));

test('Acceptance 9: Routes offers checked routes from the current position', async ({ app }) => {
  const driver = await openWithHome(app, 'littleFigment');
  const route = await startTripHome(app, driver);
  await driver.driveAndPark(route, 0, 600);

  const request = app.page.waitForRequest((sent) => sent.method() === 'POST');
  await plannedBy(app, () => app.button('Routes').click());
  const { plan } = (await request).postDataJSON();
  expect(plan).toMatchObject({ mode: 'enroute', headingDeg: 90 });
  expect(
    distanceM([plan.originLon, plan.originLat], pointOnLine(measureRoute(route), 600)),
  ).toBeLessThan(20);
  for (const card of await routeCards(app).all())
    await expect(card).toContainText(/OK|Caution|Blocked/);

  await driver.along(route, 600, 1050);
  await expect.poll(() => app.spoken.at(-1)).toContain('roundabout');

  expect((await driver.start()).planId).toBe(plan.id);
  await expect(nextTurn(app)).toContainText('Take the');
});

test('Acceptance 10: a camera gives one banner and one voice alert at 400 m', async ({ app }) => {
  const driver = await openWithHome(app, 'littleFigment');
  const route = await startTripHome(app, driver);
  const [{ atM }] = route.cameras;

  await driver.driveAndPark(route, 0, atM - 405);
  await expect(banner(app, 'Speed camera')).toBeHidden();
  expect(saidOf(app, /camera/)).toEqual([]);
  await driver.driveAndPark(route, atM - 405, atM - 380);
  await expect(banner(app, 'Speed camera')).toBeVisible();
  await expect.poll(() => saidOf(app, /camera/)).toHaveLength(1);
  await app.expectAccessible();

  await driver.along(route, atM - 380);
  await expect(nextTurn(app)).toContainText('You have arrived');
  expect(saidOf(app, /camera/)).toHaveLength(1);
  await app.button('End trip').click();
  await expect(app.button('Saved')).toBeVisible();
});

test('the browser’s own position drives guidance, with mute, repeat, overview and End trip', async ({
  app,
  page,
}) => {
  const driver = await openWithHome(app, 'littleFigment');
  const route = await startTripHome(app, driver);

  const devTools = await page.context().newCDPSession(page);
  for (const { at, headingDeg } of [...driveRoute(route, 0, 100)].filter((_, i) => i % 3 === 0)) {
    const position = {
      longitude: at[0],
      latitude: at[1],
      accuracy: 5,
      heading: headingDeg,
      speed: 11.2,
    };
    await devTools.send('Emulation.setGeolocationOverride', position);
  }
  await expect(page.getByRole('img', { name: /^25 mph/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Speed limit/ })).toBeVisible();
  await expect(banner(app, 'Current road')).toContainText('High Street');

  await app.button('Mute voice').click();
  app.spoken.length = 0;
  await driver.driveAndPark(route, 100, 1000);
  await app.button('Repeat instruction').click();
  await expect
    .poll(() => app.spoken)
    .toEqual([expect.stringMatching(/^In \d+ yards, at the roundabout/)]);

  await app.button('Route overview').click();
  await app.button('Recentre').click();
  await app.button('End trip').click();
  await expect(app.button('Saved')).toBeVisible();
});

test('killed mid-trip and reopened with no signal, the app carries on', async ({ app, signal }) => {
  const driver = await openWithHome(app, 'littleFigment');
  const route = await startTripHome(app, driver);
  const killedAtM = route.cameras[0].atM - 300;
  await driver.along(route, 0, killedAtM);

  signal.cut();
  await app.restart();
  await expect(app.text('You were on your way to Home')).toBeVisible();
  await app.button('Carry on').click();
  await expect(app.button('Routes')).toBeDisabled();
  await expect(app.text('Routes needs a connection')).toBeVisible();
  await driver.along(route, killedAtM);
  await expect(nextTurn(app)).toContainText('You have arrived');
  expect(saidOf(app, /camera/)).toHaveLength(1);
});

test('with location denied, navigation cannot start and the prompt leads to settings', async ({
  app,
}) => {
  await app.open({ at: null });
  await searchFor(app, 'Little Figment');
  await app
    .button(/^Little Figment/)
    .first()
    .click();
  await app.button('Choose a start').click();
  await app.page.getByRole('textbox', { name: 'Search' }).fill('Market Sample');
  await plannedBy(app, () =>
    app
      .button(/^Market Sample/)
      .first()
      .click(),
  );
  await app.button('Start').click();

  const dialog = app.page.getByRole('dialog');
  await expect(dialog).toContainText('Navigation cannot start');
  await dialog.getByRole('button', { name: 'Open settings' }).click();
  await expect(dialog).toContainText('Allow location in your browser');
  await expect(warningStrip(app)).toBeHidden();
});
