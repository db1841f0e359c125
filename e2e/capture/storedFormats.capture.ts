import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { landmark } from '@wide-berth/dev/district/landmarks';

import type { App } from '../support/App';
import { Driver } from '../support/drive';
import { onboard } from '../support/onboarding';
import { planTo, tapRoadAt } from '../support/planning';
import { keepRegion, regionFiles } from '../support/regions';
import { expect, test } from '../support/test';

function readRegionFile({ page }: App, fileName: string) {
  return page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('regions');
    const file = await (await directory.getFileHandle(name)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  }, fileName);
}

async function writeFixtures(app: App, outputDirectory: string) {
  // Not recursive: mkdir throws EEXIST, so released fixtures are never overwritten.
  await mkdir(outputDirectory);
  const entries = await app.page.evaluate(() => Object.entries(localStorage).sort());
  const records = Object.fromEntries(entries.map(([key, json]) => [key, JSON.parse(json)]));
  await writeFile(join(outputDirectory, 'records.json'), JSON.stringify(records));
  for (const { name } of await regionFiles(app)) {
    await writeFile(join(outputDirectory, name), await readRegionFile(app, name));
  }
}

test('writes one stored record of every kind to OUTPUT_DIR', async ({ app, page }) => {
  expect(process.env.OUTPUT_DIR, 'OUTPUT_DIR must name a new directory').toBeTruthy();
  const driver = await Driver.of(app);
  await app.open({ fresh: true });
  await onboard(app);
  await keepRegion(app, 'Home ground');
  await app.openTab('Map');

  await tapRoadAt(app, landmark('wanderingLane'));
  await page.getByRole('switch', { name: 'Avoid on every trip' }).click();
  await app.restart();
  await tapRoadAt(app, landmark('squeezeLane'));
  await app.button('Include in route').click();
  await planTo(app, 'Figment Meadows');
  await app.button(/^Keep as the way in/).click();
  await expect(app.text('Way in saved')).toBeVisible();

  await driver.along(await driver.start(), 0, 1500);
  await writeFixtures(app, resolve(process.env.OUTPUT_DIR!));
});
