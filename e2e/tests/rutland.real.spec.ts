import { Driver, nextTurn } from '../support/drive';
import { DrawnMap } from '../support/map';
import { onboard } from '../support/onboarding';
import { plannedBy, routeCards, searchFor } from '../support/planning';
import { expect, test } from '../support/test';

const OAKHAM = { lat: 52.6703, lon: -0.7289 };

test.use({ extract: 'rutland-2022' });

test('a 2.3 m caravan is guided from Oakham to Wing Hall', async ({ app }) => {
  const driver = await Driver.of(app);
  await app.open({ fresh: true, at: OAKHAM });
  await app.shot('rutland-1-welcome');
  await onboard(app);
  await expect.poll(() => new DrawnMap(app.page).basemap('road')).not.toEqual([]);
  await app.shot('rutland-2-map');

  await searchFor(app, 'Wing Hall');
  await app.shot('rutland-3-search');
  const { candidates } = await plannedBy(app, () =>
    app
      .button(/^Wing Hall/)
      .first()
      .click(),
  );
  expect(candidates.length).toBeGreaterThan(1);
  for (const card of [routeCards(app).nth(1), routeCards(app).first()]) {
    await card.click();
    await expect(card).toBeChecked();
  }
  await app.shot('rutland-4-routes');

  const route = await driver.start();
  const beforeTurnM = route.steps[2].atM - 100;
  await driver.along(route, 0, beforeTurnM);
  await app.shot('rutland-5-turn');
  await driver.along(route, beforeTurnM);
  await app.shot('rutland-6-arrived');
  await expect(nextTurn(app)).toContainText('You have arrived');
  await expect(nextTurn(app)).toContainText('Wing Hall');
  await expect.poll(() => app.spoken.at(-1)).toContain('You have arrived');
  const transcript = app.spoken.join(' ');
  for (const { roadName, roadRef } of route.steps.slice(1, -1)) {
    if (roadName && !roadRef) expect(transcript).toContain(roadName);
  }
  expect(transcript).toMatch(/In \d+ yards, .*turn (left|right).*You have arrived/);
});
