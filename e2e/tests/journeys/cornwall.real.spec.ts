import { Driver, nextTurn, warningStrip } from '../../support/drive';
import { onboard } from '../../support/onboarding';
import { legend, planTo, routeCards } from '../../support/planning';
import { LANDSCAPE, PHONE } from '../../support/screens';
import { expect, test } from '../../support/test';

const PENZANCE = { lat: 50.1262, lon: -5.5265 };
const LAMORNA = '50.0672, -5.5712';

test.use({ extract: 'west-cornwall-2022-roads' });

test('a caravan reaches a Cornish cove, despite double taps and turns of the phone', async ({
  app,
  page,
}) => {
  const driver = await Driver.of(app);
  await app.open({ fresh: true, at: PENZANCE });
  await onboard(app);
  await app.shot('cornwall-1-map');
  await planTo(app, LAMORNA, /^50\.067/);
  await expect(routeCards(app).first()).toContainText('Caution');
  await app.shot('cornwall-2-routes');

  await app.button('Back').dblclick();
  await app.button('Routes').dblclick();
  await page.setViewportSize(LANDSCAPE);
  await app.shot('cornwall-3-turned');
  await app.button('Start').dblclick();
  await expect(warningStrip(app)).toBeVisible();
  const route = await driver.route();
  await driver.along(route, 0, route.distanceM - 1200);
  await app.shot('cornwall-4-driving');
  await page.setViewportSize(PHONE);
  await driver.along(route, route.distanceM - 1200);
  await expect(nextTurn(app)).toContainText('You have arrived');
  await app.shot('cornwall-5-arrived');
  await app.button('End trip').dblclick();
  await expect(legend(app)).toBeVisible();
});
