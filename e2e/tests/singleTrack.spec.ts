import { banner, openWithHome, startTripHome, warningStrip } from '../support/drive';
import { expect, test } from '../support/test';

async function setOffByTheLanes(app) {
  const driver = await openWithHome(app, 'littleFigment', {
    settings: { avoidNarrowDefault: false },
  });
  return { driver, route: await startTripHome(app, driver) };
}

test('single track is announced once, before the last junction that avoids it', async ({ app }) => {
  const { driver, route } = await setOffByTheLanes(app);
  const first = route.segments.findIndex(({ singleTrack }) => singleTrack);
  const startM = route.segments.slice(0, first).reduce((total, { lengthM }) => total + lengthM, 0);
  const beforeChoiceM = startM - (route.segments[first].lastChoiceM ?? 0) - 100;
  const announcements = () => app.spoken.filter((words) => /single track/i.test(words));

  await driver.driveAndPark(route, 0, beforeChoiceM);
  await expect.poll(announcements).toEqual([expect.stringMatching(/single track for \w+ miles/i)]);
  await expect(banner(app, 'Single track')).toBeVisible();
  await expect(warningStrip(app)).toContainText('2 narrow');
  await driver.along(route, beforeChoiceM);
  expect(announcements()).toHaveLength(1);
});

test('single track shows the next passing place and the last', async ({ app }) => {
  const { driver, route } = await setOffByTheLanes(app);
  await driver.driveAndPark(route, 0, route.passingPlaces[1].atM + 50);
  await expect(banner(app, 'Passing places')).toContainText(/\d+\syd ahead · [45]0\syd back/);
});
