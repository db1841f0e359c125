import { expect, type Page } from '@playwright/test';
import { boxAround, toLonLat, type LatLon } from '@wide-berth/core';
import { landmark } from '@wide-berth/dev/district/landmarks';

import type { Region } from '../../mobile/src/store/regions/slice';
import type { App } from './App';

export const regionCard = (app: App, name: string) =>
  app.page.getByRole('group', { name, exact: true });

export const getSquareAround = (centre: LatLon, sideKm: number) =>
  boxAround(toLonLat(centre), { widthKm: sideKm, heightKm: sideKm });

/** Stored records for `app.open`. By default a region is queued, so the app downloads it at launch. */
export function createRegionRecords(regions: Partial<Region>[]) {
  const entries = regions.map((overrides, index) => {
    const data = {
      id: String(index),
      name: `Region ${index}`,
      bbox: getSquareAround(landmark('marketCross'), 30),
      sizeBytes: 1,
      status: 'queued',
      progress: 0,
      downloadedAt: null,
      ...overrides,
    };
    return [`wideBerth/region/${data.id}`, JSON.stringify({ version: 1, data })];
  });
  return Object.fromEntries(entries);
}

/** Launches the app and waits on the Regions tab until it has downloaded `regions`. */
export async function openWithRegions(app: App, regions: Partial<Region>[]) {
  await app.open({ records: createRegionRecords(regions) });
  await app.openTab('Regions');
  await expect(app.text(/^Ready$/)).toHaveCount(regions.length);
}

export async function openRegionEditor(app: App) {
  await app.openTab('Regions');
  await app.button('Add region').click();
  await expect(app.text(/^About /)).toBeVisible();
}

/** Downloads the area that the editor shows, under this name. */
async function orderRegion(app: App, name: string) {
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

/** Zeroes the tiles and road cells of the only region file, leaving its head and length intact. */
export const corruptRegionFile = (app: App) =>
  app.page.evaluate(async () => {
    const TILE_DATA_OFFSET_FIELD = 56;
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('regions');
    const [handle] = await Array.fromAsync(directory.values());
    const buffer = await (await handle.getFile()).arrayBuffer();
    const tileDataOffset = new DataView(buffer).getUint32(TILE_DATA_OFFSET_FIELD, true);
    const writable = await handle.createWritable();
    await writable.write(new Uint8Array(buffer).fill(0, tileDataOffset));
    await writable.close();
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
