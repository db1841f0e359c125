import { Driver, nextTurn } from '../support/drive';
import { onboard } from '../support/onboarding';
import { planTo, routeCards } from '../support/planning';
import { expect, test } from '../support/test';

const OAKHAM = { lat: 52.6703, lon: -0.7289 };

test.use({ extract: 'rutland-2022' });

test('a 2.3 m caravan is guided from Oakham to Wing Hall', async ({ app }) => {
  const driver = await Driver.of(app);
  await app.open({ fresh: true, at: OAKHAM });
  await onboard(app);

  const candidates = await planTo(app, 'Wing Hall');
  expect(candidates.length).toBeGreaterThan(1);
  for (const card of [routeCards(app).nth(1), routeCards(app).first()]) {
    await card.click();
    await expect(card).toBeChecked();
  }

  const route = await driver.start();
  await driver.along(route);
  await expect(nextTurn(app)).toContainText('You have arrived');
  await expect(nextTurn(app)).toContainText('Wing Hall');
  const transcript = app.spoken.join(' ');
  for (const { roadName, roadRef } of route.steps.slice(1, -1)) {
    if (roadName && !roadRef) expect(transcript).toContain(roadName);
  }
  expect(transcript).toMatch(/In \d+ yards, .*turn (left|right).*You have arrived/);
});
