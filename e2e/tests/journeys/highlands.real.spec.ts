import { Driver, nextTurn } from '../../support/drive';
import { DrawnMap } from '../../support/map';
import { onboard } from '../../support/onboarding';
import { planTo } from '../../support/planning';
import { expect, test } from '../../support/test';

const ULLAPOOL = { lat: 57.8989, lon: -5.1597 };
const DURNESS = '58.5684, -4.7468';

test.use({ extract: 'highlands-hebrides-2024-roads' });

test('a motorhome loses its signal half-way to Durness, restarts, and still arrives', async ({
  app,
  page,
  signal,
}) => {
  const driver = await Driver.of(app);
  await app.open({ fresh: true, at: ULLAPOOL });
  await onboard(app, { kind: 'Motorhome', width: `7'6"`, height: '3,1', weight: '3500 kg' });
  await planTo(app, DURNESS, /^58\.568/);
  await app.shot('highlands-1-routes');
  await app.button(/^Keep this journey offline/).click();
  await app.button('Download').click();
  await expect(app.text('Your regions already cover this route.')).toBeVisible();
  await app.shot('highlands-2-kept');

  const route = await driver.start();
  const [halfWay, nearEnd] = [route.distanceM / 2, route.distanceM - 9000];
  await driver.along(route, 0, halfWay);
  signal.cut();
  await app.restart();
  await app.shot('highlands-3-reopened');
  await app.button('Carry on').click();
  await expect(nextTurn(app)).toBeVisible();
  await driver.along(route, halfWay, nearEnd);
  await expect(app.text(/passing place/i).first()).toBeVisible();
  await expect
    .poll(() => new DrawnMap(page).basemap('road'))
    .toContainEqual(expect.objectContaining({ kept: true }));
  await app.shot('highlands-4-single-track');
  await driver.along(route, nearEnd);
  await expect(nextTurn(app)).toContainText('You have arrived');
  expect(app.spoken.join(' ')).toMatch(/single track/i);
});
