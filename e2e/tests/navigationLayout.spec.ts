import { banner, nextTurn, openWithHome, startTripHome, warningStrip } from '../support/drive';
import { LANDSCAPE, SMALL_LANDSCAPE, SMALL_PHONE } from '../support/screens';
import { expect, test } from '../support/test';

async function parkBeforeCamera(app, driver) {
  const route = await startTripHome(app, driver);
  await driver.driveAndPark(route, 0, route.cameras[0].atM - 300);
}

async function expectNothingLost(app) {
  const buttons = ['End trip', 'Routes', 'Mute voice', 'Repeat instruction', 'Route overview'];
  const parts = [
    nextTurn(app),
    banner(app, 'Speed camera'),
    banner(app, 'Current road'),
    warningStrip(app),
  ];
  for (const part of [...buttons.map((name) => app.button(name)), ...parts]) {
    await app.expectFullyVisible(part);
  }
  const strip = await warningStrip(app).boundingBox();
  expect(strip.y + strip.height).toBeLessThanOrEqual(
    (await app.button('End trip').boundingBox()).y,
  );
}

test('Acceptance 11: the warning strip and Home, Work and Saved fit the largest text on a small screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  const driver = await openWithHome(app, 'littleFigment', { largestText: true });
  for (const name of ['Home', 'Work', 'Saved']) await app.expectFullyVisible(app.button(name));

  await parkBeforeCamera(app, driver);
  for (const screen of [SMALL_PHONE, SMALL_LANDSCAPE]) {
    await page.setViewportSize(screen);
    await expectNothingLost(app);
    const disclaimer = warningStrip(app).getByText('Follow road signs');
    expect(
      await disclaimer.evaluate((text) => parseFloat(getComputedStyle(text).fontSize)),
    ).toBeGreaterThan(20);
  }
});

test('rotating splits the layout, and keeps the same map and everything on it', async ({
  app,
  page,
}) => {
  const driver = await openWithHome(app, 'littleFigment');
  await parkBeforeCamera(app, driver);
  await expectNothingLost(app);
  const canvas = await page.locator('canvas').last().elementHandle();
  const turn = await nextTurn(app).getByText('Take the').textContent();

  await page.setViewportSize(LANDSCAPE);
  await expect.poll(async () => (await nextTurn(app).boundingBox())?.width).toBe(360);
  await expectNothingLost(app);
  await expect(nextTurn(app)).toContainText(turn!);
  expect(await canvas!.isVisible()).toBe(true);
});
