import { measureRoute, pointOnLine, toLatLon } from '@wide-berth/core';
import { landmark } from '@wide-berth/dev/district/landmarks';

import { CHROMIUM } from '../support/chromium';
import { Driver } from '../support/drive';
import { DrawnMap } from '../support/map';
import { exploreAt, planTo } from '../support/planning';
import { expect, test } from '../support/test';

test.use({ launchOptions: CHROMIUM });

const NARROW = { day: '#EA8A00', night: '#FBB224' };
const NORTH_SEA = { lat: 55, lon: 1 };
const PENNINES = { lat: 54.5, lon: -2.2 };

test('the map draws from street to nation, by day and by night', async ({ app, page }) => {
  await app.open();
  const lane = landmark('squeezeLane');
  const map = await exploreAt(app, lane);
  await expect(app.text('© OpenStreetMap contributors')).toBeInViewport();
  await expect.poll(() => map.labels()).toContain('Squeeze Lane');
  await expect.poll(() => map.coloursAt(lane)).toContain(NARROW.day);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => map.coloursAt(lane)).toContain(NARROW.night);

  await map.goTo(lane, 4.5);
  await expect.poll(() => map.labels()).toContain('London');
  const groundAt = async (at) => (await map.basemap('ground', at))[0].kind;
  expect(await Promise.all([lane, PENNINES, NORTH_SEA].map(groundAt))).toEqual([
    'mapped',
    'land',
    'sea',
  ]);
});

test('tiles and road colours missed offline are drawn on reconnecting', async ({ app, signal }) => {
  await app.open();
  const map = await exploreAt(app, landmark('highStreet'));
  signal.cut();
  await map.goTo(landmark('muchPretending'), 15);
  await expect(app.text(/not in a downloaded region/)).toBeVisible();
  expect(await map.basemap('building')).toEqual([]);

  signal.restore();
  await expect.poll(() => map.basemap('building')).not.toEqual([]);
  await expect.poll(() => map.overlay('roads', landmark('muchPretending'))).not.toEqual([]);
  await expect(app.text(/not in a downloaded region/)).toBeHidden();
});

test('the map follows a drive heading up, until the driver moves it', async ({ app, page }) => {
  const driver = await Driver.of(app);
  await app.open();
  await planTo(app, 'Little Figment');
  const route = await driver.start();
  await driver.along(route, 0, 200);

  const map = new DrawnMap(page);
  await expect.poll(async () => Math.round((await map.camera()).bearing)).toBe(90);
  await map.settled();
  expect(await map.layersAt(toLatLon(pointOnLine(measureRoute(route), 300)))).toContain(
    'route-line',
  );
  expect(await map.overlay('position')).toEqual([]);

  await map.drag(40, 0);
  await expect.poll(() => map.overlay('position')).toMatchObject([{ icon: 'vehicle' }]);
  await app.button(/^Re-?centre/).click();
  await expect.poll(() => map.overlay('position')).toEqual([]);
});
