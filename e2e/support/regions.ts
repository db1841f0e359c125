import { expect } from '@playwright/test';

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
