import { landmark } from '@wide-berth/dev/district/landmarks';
import { MOTORHOME } from '@wide-berth/dev/support/sampleVehicles';

import { banner, nextTurn, openWithHome, roadsBetween, startTripHome } from '../support/drive';
import { expect, test } from '../support/test';

const FAILED = "Can't recalculate – no connection";
const START = landmark('highStreet');

test('a wrong turn brings a new route from where the driver is', async ({ app, backend }) => {
  const driver = await openWithHome(app, 'littleFigment');
  const planned = await startTripHome(app, driver);
  await driver.along(await roadsBetween(backend, START, landmark('farmBridge')), 0, 450);

  await expect.poll(() => app.spoken).toContain('New route.');
  const route = await driver.route();
  expect(route.planId).not.toBe(planned.planId);
  await driver.along(route);
  await expect(nextTurn(app)).toContainText('You have arrived');
});

test('off route with no signal keeps the old route, and resumes on rejoining it', async ({
  app,
  backend,
  signal,
}) => {
  const driver = await openWithHome(app, 'littleFigment');
  const route = await startTripHome(app, driver);
  signal.cut();
  await driver.along(await roadsBetween(backend, START, landmark('northGate')));
  await expect(nextTurn(app)).toContainText(FAILED);

  await driver.along(await roadsBetween(backend, landmark('northGate'), landmark('marketCross')));
  await driver.along(route, 250, 600);
  await expect(nextTurn(app)).toContainText('Take the');
  expect((await driver.route()).id).toBe(route.id);
  expect(app.spoken.filter((words) => words.includes('recalculate'))).toHaveLength(1);
});

test('a wrong turn towards a low bridge is warned of at once, with no signal', async ({
  app,
  backend,
  signal,
}) => {
  const driver = await openWithHome(app, 'netherFable', { vehicles: [MOTORHOME] });
  await startTripHome(app, driver);
  signal.cut();
  const wrongWay = await roadsBetween(backend, START, landmark('stationBridge'));
  const { atM, exitM } = wrongWay.steps.find(({ maneuverType }) => maneuverType === 'roundabout')!;
  await driver.along(wrongWay, 0, atM + exitM! + 50);

  await expect(banner(app, `Height limit 9'9"`)).toBeVisible();
  await expect
    .poll(() => app.spoken)
    .toContain('Low bridge ahead, 9 foot 9. Stop when it is safe.');
  await expect(nextTurn(app)).not.toContainText(FAILED);
});
