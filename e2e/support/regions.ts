import { expect, type Page } from '@playwright/test';

import type { App } from './App';

export const regionCard = (app: App, name: string) =>
  app.page.getByRole('group', { name, exact: true });

export async function openRegionEditor(app: App) {
  await app.openTab('Regions');
  await app.button('Add region').click();
  await expect(app.text(/^About /)).toBeVisible();
}

/** Downloads the area that the editor shows, under this name. */
export async function orderRegion(app: App, name: string) {
  await app.button('Download').click();
  const dialog = app.page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(name);
  await dialog.getByRole('button', { name: 'Download' }).click();
}

/** Downloads the area around the phone, and waits until it is ready. */
export async function keepRegion(app: App, name: string) {
  await openRegionEditor(app);
  await orderRegion(app, name);
  await expect(regionCard(app, name)).toContainText('Ready');
}

/** The name and size of each file that the app keeps. */
export const regionFiles = (app: App) =>
  app.page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('regions');
    return Array.fromAsync(folder.values(), async (handle) => ({
      name: handle.name,
      size: (await handle.getFile()).size,
    }));
  });

/** From 0, the smallest region, to 1, the largest. */
export async function slideSizeTo({ page }: App, share: number) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await dragAcross(page, [x + width * 0.3, y + height / 2], [x + width * share, y + height / 2]);
}

export async function dragAcross(page: Page, [fromX, fromY]: number[], [toX, toY]: number[]) {
  await page.mouse.move(fromX, fromY);
  await page.mouse.down();
  await page.mouse.move(toX, toY, { steps: 3 });
  await page.mouse.up();
}
