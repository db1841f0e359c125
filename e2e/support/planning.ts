import { expect } from '@playwright/test';
import type { LatLon, RoutesResponse } from '@wide-berth/core';

import type { App } from './App';
import { DrawnMap } from './map';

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
export async function planTo(app: App, name: string, result = new RegExp(`^${name}`)) {
  await searchFor(app, name);
  const { candidates } = await plannedBy(app, () => app.button(result).first().click());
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

/** Takes Map Explore to a point on a road, and waits for that road to be coloured. */
export async function exploreAt(app: App, point: LatLon) {
  const map = new DrawnMap(app.page);
  await expect(legend(app)).toHaveText(/^Clear/);
  await map.goTo(point, 15);
  await expect.poll(() => map.overlay('roads', point)).not.toEqual([]);
  return map;
}

/** Opens Road Detail by tapping the drawn road at a point. */
export async function tapRoadAt(app: App, point: LatLon) {
  await (await exploreAt(app, point)).tap(point);
  await expect(app.button('Close road details')).toBeInViewport();
}

/** Holds a touch on the map at `point` until the dropped pin's menu opens. */
export async function longPressAt({ page }: App, point: LatLon) {
  const touchPoints = [await new DrawnMap(page).pointOf(point)];
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(page.getByRole('dialog')).toBeVisible();
  // Desktop Chromium would turn `touchEnd` into a click on the menu's scrim.
  await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
}
