import { landmark } from '@wide-berth/dev/district/landmarks';
import { CAR, CARAVAN } from '@wide-berth/dev/support/sampleVehicles';

import { exploreAt, legend, longPressAt, plannedBy, searchFor } from '../support/planning';
import { expect, test } from '../support/test';

// Software WebGL makes each animation frame expensive.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the planning screens are accessible in the ${colorScheme} theme`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await app.open();
    await expect(legend(app)).toHaveText('ClearNarrowRestrictedUnknown');
    await app.expectAccessible();

    const result = app.button(/^Upper Whimsy/).first();
    await searchFor(app, 'whimsy');
    await expect(result).toBeVisible();
    await app.expectAccessible();

    await plannedBy(app, () => result.click());
    await app.expectAccessible();

    await app.button(/^Width not mapped for .* Wandering Lane/).click();
    await expect(page.getByRole('heading', { name: 'Wandering Lane' })).toBeVisible();
    await app.expectAccessible();
  });
}

test('roads are recoloured by the time the legend stops saying loading', async ({ app }) => {
  await app.open({ vehicles: [CARAVAN, { ...CAR, active: false }] });
  const map = await exploreAt(app, landmark('widthLimit'));
  await expect(legend(app)).toHaveText(/^Clear/);

  // Reads the map in the same task as the legend's change, so that drawing cannot catch up first.
  const statusesOnceLoaded = map.evaluate(
    (mapLibre, { element, at }) =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          if (element.textContent.includes('Loading')) return;
          const features = mapLibre.queryRenderedFeatures(mapLibre.project(at));
          resolve(features.flatMap(({ properties }) => properties.status ?? []));
        }).observe(element, { childList: true });
      }),
    { element: await legend(app).elementHandle(), at: landmark('widthLimit') },
  );
  await app.button('Vehicle: Our caravan').click();
  await app.button('Hatchback').click();
  expect(await statusesOnceLoaded).toEqual(['clear']);
});

test('a long press sets the destination, and the ends can be swapped', async ({ app }) => {
  await app.open();
  const map = await exploreAt(app, landmark('squeezeLane'));
  await longPressAt(app, landmark('squeezeLane'));
  await expect.poll(() => map.overlay('droppedPin')).toHaveLength(1);
  await plannedBy(app, () => app.button('Set as destination').click());
  await expect(app.button('To Dropped pin')).toBeVisible();

  await plannedBy(app, () => app.button('Swap start and destination').click());
  await expect(app.button('From Dropped pin')).toBeVisible();
});
