import { join } from 'node:path';

import { HGV, MOTORHOME } from '@wide-berth/dev/support/sampleVehicles';

import type { App } from '../support/App';
import { Driver } from '../support/drive';
import { DrawnMap } from '../support/map';
import { legend, planTo } from '../support/planning';
import { expect, test } from '../support/test';

const OUTPUT_DIRECTORY = join(__dirname, '../../docs/images');
const ANIMATION_MS = 3000;

const OAKHAM = { lat: 52.6703, lon: -0.7289 };
const NEWPORT = { lat: 51.5835, lon: -2.9945 };
const ULLAPOOL = { lat: 57.8989, lon: -5.1597 };
const DURNESS = {
  id: 'durness',
  kind: 'home',
  label: 'Durness',
  address: 'Sutherland',
  lat: 58.5684,
  lon: -4.7468,
  createdAt: '2027-01-01T09:00:00.000Z',
} as const;

test.use({ deviceScaleFactor: 1.5 });

const createTest = (extract: string) => test.extend({ extract: [extract, { scope: 'worker' }] });

async function waitForAnimations({ page }: App) {
  await new DrawnMap(page).settled();
  await page.waitForTimeout(ANIMATION_MS);
}

async function saveScreenshot({ page }: App, name: string) {
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`) });
}

createTest('newport-2023')('Map Explore', async ({ app, page }) => {
  await app.open({ at: NEWPORT, vehicles: [HGV] });
  await expect(legend(app)).toHaveText(/^Clear/);
  await new DrawnMap(page).goTo(NEWPORT, 14.2);
  await waitForAnimations(app);
  await saveScreenshot(app, 'explore');
});

createTest('rutland-2022')('Route Options', async ({ app }) => {
  await app.open({ at: OAKHAM });
  await planTo(app, 'Wing Hall');
  await waitForAnimations(app);
  await saveScreenshot(app, 'routes');
});

createTest('highlands-hebrides-2024-roads')('Navigation', async ({ app }) => {
  const driver = await Driver.of(app);
  await app.open({ at: ULLAPOOL, vehicles: [MOTORHOME], places: [DURNESS] });
  await app.button('Home').click();
  const route = await driver.start();
  const singleTrackM = route.distanceM - 6500;
  await driver.driveAndPark(route, 0, singleTrackM);
  await waitForAnimations(app);
  // Guidance reports a lost signal unless the last fix is recent.
  await driver.along(route, singleTrackM, singleTrackM + 40);
  await expect(app.text(/passing place/i).first()).toBeVisible();
  await saveScreenshot(app, 'navigation');
});
