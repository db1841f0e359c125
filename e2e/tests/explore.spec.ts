import { landmark } from '@wide-berth/dev/district/landmarks';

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

test('a long press sets the destination, and the ends can be swapped', async ({ app }) => {
  await app.open();
  await exploreAt(app, landmark('squeezeLane'));
  await longPressAt(app, landmark('squeezeLane'));
  await plannedBy(app, () => app.button('Set as destination').click());
  await expect(app.button('To Dropped pin')).toBeVisible();

  await plannedBy(app, () => app.button('Swap start and destination').click());
  await expect(app.button('From Dropped pin')).toBeVisible();
});
