import { landmark } from '@wide-berth/dev/district/landmarks';
import { onMap } from '@wide-berth/dev/district/shapes';
import { CAR, CARAVAN } from '@wide-berth/dev/support/sampleVehicles';

import { CHROMIUM } from '../support/chromium';
import { DrawnMap } from '../support/map';
import { planTo } from '../support/planning';
import { getSquareAround, keepRegion, openWithRegions } from '../support/regions';
import { expect, test } from '../support/test';

test.use({ launchOptions: CHROMIUM });

const CLEAR_GREEN = '#16A34A';

const getRoadStatuses = async (map: DrawnMap, near?) =>
  [...new Set((await map.overlay('roads', near)).map(({ status }) => status))].sort();

async function emptyHttpCache(page) {
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

test('Acceptance 8: offline, search says why and a region still pans in colour', async ({
  app,
  page,
  backend,
}) => {
  const map = new DrawnMap(page);
  await app.open({ vehicles: [CARAVAN, { ...CAR, active: false }] });
  await keepRegion(app, 'Home ground');
  await backend.close();
  await emptyHttpCache(page);
  await app.restart();

  await app.button('Search').click();
  await expect(app.text('Search needs a connection')).toBeVisible();
  await app.button('Back').click();
  await expect
    .poll(() => getRoadStatuses(map))
    .toEqual(['clear', 'narrow', 'restricted', 'unknown']);
  await expect.poll(() => map.coloursAt(onMap([-600, 0]))).toContain(CLEAR_GREEN);

  await page.context().setOffline(true);
  await app.openTab('Vehicles');
  await page.getByRole('radio', { name: /Hatchback/ }).click();
  await app.openTab('Map');
  await expect.poll(() => getRoadStatuses(map, landmark('widthLimit'))).toEqual(['clear']);

  await map.goTo(landmark('netherFable'), 14);
  await map.drag(30, 20);
  await expect.poll(() => map.labels()).toContain('Nether Fable');
  expect(await map.getBasemapSourceIds('road')).toEqual([expect.stringMatching(/^kept:/)]);
  await expect.poll(() => getRoadStatuses(map, landmark('netherFable'))).toEqual(['clear']);
  await map.tap(landmark('netherFable'));
  await expect(app.text('Main road, width not mapped')).toBeVisible();
});

test('on a dead connection the map draws across two regions, and explains the rest', async ({
  app,
  page,
  signal,
}) => {
  const map = new DrawnMap(page);
  const ends = { West: landmark('longStory'), East: landmark('muchPretending') };
  await openWithRegions(
    app,
    Object.values(ends).map((centre) => ({ bbox: getSquareAround(centre, 12) })),
  );
  signal.deaden();
  await emptyHttpCache(page);
  await app.restart();

  await map.goTo(landmark('squeezeLane'), 12.5);
  await expect.poll(() => getRoadStatuses(map)).toContain('narrow');
  await expect
    .poll(() => map.getBasemapSourceIds('road'))
    .toEqual([expect.stringMatching(/^kept:/), expect.stringMatching(/^kept:/)]);
  for (const [village, at] of [
    ['Long Story', ends.West],
    ['Much Pretending', ends.East],
  ] as const) {
    await map.goTo(at, 14);
    await expect.poll(() => map.labels()).toContain(village);
    await expect.poll(() => getRoadStatuses(map)).toContain('clear');
  }
  await map.goTo(onMap([60_000, 0]), 13);
  await expect(app.text('not in a downloaded region')).toBeVisible();
});

test('a journey can be kept offline from Route Options', async ({ app }) => {
  await app.open();
  await planTo(app, 'Little Figment');
  await app.button(/^Keep this journey offline/).click();
  await expect(app.text(/^One region covers this route, about \d+ kB/)).toBeVisible();
  await app.button('Download').click();
  await expect(app.text('Your regions already cover this route.')).toBeVisible();
});
