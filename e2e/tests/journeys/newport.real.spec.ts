import { Driver, nextTurn, warningStrip } from '../../support/drive';
import { onboard } from '../../support/onboarding';
import { planTo, routeCards } from '../../support/planning';
import { SMALL_LANDSCAPE, SMALL_PHONE } from '../../support/screens';
import { expect, test } from '../../support/test';
import { decodeRoutes } from '@wide-berth/core';

const DOCKS = { lat: 51.5693, lon: -2.9935 };

test.use({ extract: 'newport-2023' });

test('an HGV misses its turn in Newport, and is brought round without a conflict', async ({
  app,
}) => {
  const driver = await Driver.of(app);
  await app.open({ fresh: true, at: DOCKS });
  await onboard(app, { kind: 'HGV', width: '2.55', height: '4.2', weight: '32' });
  await app.shot('newport-1-map');
  const candidates = await planTo(app, 'carleon raod', /^Caerleon Road/);
  await app.shot('newport-2-routes');

  const planned = await driver.start();
  await driver.along(planned, 0, 300);
  await app.shot('newport-3-driving');
  const strayed = decodeRoutes({ candidates, notices: [] }).candidates.find(
    ({ id }) => id !== planned.id,
  );
  const parting = strayed.segments.findIndex(
    ({ osmWayId }, i) => osmWayId !== planned.segments[i].osmWayId,
  );
  const partingM = strayed.segments
    .slice(0, parting)
    .reduce((total, { lengthM }) => total + lengthM, 0);
  await driver.along(strayed, Math.min(300, partingM), partingM + 500);
  await expect.poll(() => app.spoken).toContain('New route.');
  await expect(warningStrip(app)).toContainText('0 conflicts');
  await app.shot('newport-4-replanned');
  await driver.along(await driver.route());
  await expect(nextTurn(app)).toContainText('You have arrived');
});

test('a cautious driver crosses Newport with the largest text on a small phone', async ({
  app,
  page,
  signal,
}) => {
  const driver = await Driver.of(app);
  await page.setViewportSize(SMALL_PHONE);
  await app.open({ fresh: true, at: DOCKS, largestText: true });
  await onboard(app, { kind: 'Car', width: '1.8', height: '1.5', weight: '1.7' });
  await app.shot('largest-1-map');
  await planTo(app, 'Caerleon');
  await app.shot('largest-2-routes');
  await routeCards(app).first().click();
  await app.shot('largest-3-card');

  signal.cut();
  const route = await driver.start();
  await driver.along(route, 0, 1500);
  for (const size of [SMALL_PHONE, SMALL_LANDSCAPE]) {
    await page.setViewportSize(size);
    await app.expectFullyVisible(warningStrip(app));
    await app.expectFullyVisible(nextTurn(app));
    await app.shot(`largest-4-driving-${size.width}`);
  }
  await driver.along(route, 1500);
  await expect(nextTurn(app)).toContainText('You have arrived');
  await app.shot('largest-5-arrived');
});
