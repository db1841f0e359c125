import { landmark } from '@wide-berth/dev/district/landmarks';
import { MOTORHOME } from '@wide-berth/dev/support/sampleVehicles';

import { DrawnMap } from '../support/map';
import { plannedBy, planTo, tapRoadAt } from '../support/planning';
import { expect, test } from '../support/test';

// Software WebGL makes each animation frame expensive.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const roadsOf = (candidates) => candidates.map(({ segments }) => segments.map(({ name }) => name));

test('the last mile and its passing places are briefed before Start', async ({ app }) => {
  await app.open();
  await planTo(app, 'Figment Meadows');
  await expect(app.button(/^The last mile/)).toContainText(
    /The last 0\.\d miles are lanes: \d+ yards of single track, 1 passing place mapped/,
  );
  await expect(
    app.text(/The longest gap between mapped passing places is 1\d0 yards/),
  ).toBeVisible();
});

test('a route gives its tightest points as signed, and says where none is mapped', async ({
  app,
}) => {
  await app.open();
  await planTo(app, 'Nether Fable');
  await expect(app.button(/^Height limit/)).toContainText(`9'9"10 in spare`);
  await expect(app.text(/^Not mapped$/)).toHaveCount(2);
});

test('a barred direct route is drawn, and its obstacle is named', async ({ app, page }) => {
  await app.open({ vehicles: [MOTORHOME] });
  await planTo(app, 'Nether Fable');
  await expect(app.button(/^Why not the direct way/)).toContainText(`Height limit 9'9"`);
  await expect
    .poll(() => new DrawnMap(page).overlay('barredRoute', landmark('stationBridge')))
    .not.toEqual([]);
});

test('a bridge with no mapped height is listed for a tall vehicle', async ({ app }) => {
  await app.open({ vehicles: [MOTORHOME] });
  await planTo(app, 'Nether Fable');
  await app.button(/^Railway bridge, height not mapped/).click();
  await expect(app.text('Look for a height sign before you go under.')).toBeVisible();
});

test('a place keeps its own way in across a restart', async ({ app, page }) => {
  await app.open();
  await tapRoadAt(app, landmark('squeezeLane'));
  await app.button('Include in route').click();
  await planTo(app, 'Figment Meadows');
  await app.button(/^Keep as the way in/).click();
  await expect(app.text('Way in saved')).toBeVisible();

  await app.restart();
  await app.button('Saved').click();
  const { candidates } = await plannedBy(app, () =>
    page
      .getByRole('dialog')
      .getByText(/^Figment Meadows/)
      .click(),
  );
  for (const roads of roadsOf(candidates)) expect(roads).toContain('Squeeze Lane');
  await expect(app.text(/^Way in to Figment Meadows/)).toBeVisible();
});

test('a road avoided from Road Detail stays out of later trips', async ({ app, page }) => {
  await app.open();
  await tapRoadAt(app, landmark('squeezeLane'));
  await page.getByRole('switch', { name: 'Avoid on every trip' }).click();
  await expect(app.text('Avoided on every trip')).toBeVisible();

  await app.restart();
  expect(roadsOf(await planTo(app, 'Little Figment')).flat()).not.toContain('Squeeze Lane');
});
