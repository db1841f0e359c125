import { landmark } from '@wide-berth/dev/district/landmarks';

import { exploreAt, legend, plannedBy, planTo, searchFor } from '../support/planning';
import { LANDSCAPE, SMALL_PHONE } from '../support/screens';
import { expect, test } from '../support/test';

test('Map Explore and Search are accessible', async ({ app }) => {
  await app.open();
  await expect(legend(app)).toHaveText('ClearNarrowRestrictedUnknown');
  await app.expectAccessible();
  await searchFor(app, 'figment');
  await expect(app.button(/^Little Figment/).first()).toBeVisible();
  await app.expectAccessible();
});

test('a long press sets the destination, and the ends can be swapped', async ({ app, page }) => {
  await app.open();
  const map = await exploreAt(app, landmark('squeezeLane'));
  await map.longPress(landmark('squeezeLane'));
  await plannedBy(app, () => page.getByText('Set as destination').click());
  await expect(app.button('To Dropped pin')).toBeVisible();

  await plannedBy(app, () => app.button('Swap start and destination').click());
  await expect(app.button('From Dropped pin')).toBeVisible();
});

test('the shortcuts and Start stay whole with the largest text, and after turning the phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.open({ largestText: true });
  for (const name of ['Home', 'Work', 'Saved']) await app.expectFullyVisible(app.button(name));
  await planTo(app, 'Little Figment');
  await app.expectFullyVisible(app.button('Start'));

  await page.setViewportSize(LANDSCAPE);
  await app.expectFullyVisible(app.button('Start'));
  await app.expectFullyVisible(page.getByRole('switch', { name: 'Avoid narrow roads' }));
});
