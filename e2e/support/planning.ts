import { expect } from '@playwright/test';
import type { LatLon, RoutesResponse } from '@wide-berth/core';

import type { App } from './App';

/** The candidates' cards, in ranked order. */
export const routeCards = (app: App) =>
  app.page.getByRole('radiogroup', { name: 'Route options' }).getByRole('radio');

export const legend = (app: App) => app.page.getByRole('group', { name: 'Road colours' });

/** Opens Search from Map Explore and types. */
export async function searchFor(app: App, text: string) {
  await app.button('Search').click();
  await app.page.getByRole('textbox', { name: 'Search' }).fill(text);
}

/** From Map Explore to Route Options, for the first result whose name starts this way. */
export async function planTo(app: App, name: string) {
  await searchFor(app, name);
  const { candidates } = await plannedBy(app, () =>
    app
      .button(new RegExp(`^${name}`))
      .first()
      .click(),
  );
  return candidates;
}

/** Waits for the routes that an action asks for to be shown, and gives the backend's reply. */
export async function plannedBy(app: App, action: () => Promise<void>) {
  const [response] = await Promise.all([
    app.page.waitForResponse(
      (reply) => reply.url().includes('/routes') && reply.request().method() === 'POST',
    ),
    action(),
  ]);
  const reply: RoutesResponse<string> = await response.json();
  await expect(routeCards(app)).toHaveCount(reply.candidates.length);
  return reply;
}

/** The middle of the map between Map Explore's controls, where the camera centres. */
export async function exploreCentre(app: App) {
  const above = (await app.button('Saved').boundingBox())!;
  const below = (await legend(app).locator('../..').boundingBox())!;
  return { x: below.x + below.width / 2, y: (above.y + above.height + below.y) / 2 };
}

export async function exploreAt(app: App, { lat, lon }: LatLon) {
  await searchFor(app, `${lat.toFixed(6)}, ${lon.toFixed(6)}`);
  await app.button(/^Options for \d/).click();
  await app.page.getByText('Explore the roads here').click();
  await expect(legend(app)).toHaveText(/^Clear/);
}

/** Opens Road Detail by tapping the drawn road at a point. */
export async function tapRoadAt(app: App, point: LatLon) {
  await exploreAt(app, point);
  const { x, y } = await exploreCentre(app);
  // The road can be tapped only once the map's worker has drawn it.
  await expect(async () => {
    await app.page.touchscreen.tap(x, y);
    await expect(app.button('Close road details')).toBeAttached({ timeout: 1500 });
  }).toPass();
}
