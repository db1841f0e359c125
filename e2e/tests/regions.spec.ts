import { landmark } from '@wide-berth/dev/district/landmarks';

import { DrawnMap } from '../support/map';
import {
  dragAcross,
  keepRegion,
  openRegionEditor,
  orderRegion,
  regionCard,
  regionFiles,
  slideSizeTo,
} from '../support/regions';
import { LANDSCAPE } from '../support/screens';
import { expect, test } from '../support/test';

const DAY_MS = 86_400_000;

async function startStalledDownload(app, signal) {
  await app.open();
  await openRegionEditor(app);
  await new DrawnMap(app.page).settled();
  signal.stallAfter(40_000);
  await orderRegion(app, 'Halfway');
  const card = regionCard(app, 'Halfway');
  await expect(card).toContainText(/Downloading [1-9]/);
  return card;
}

test('the editor sizes, draws and refuses an area', async ({ app, page }) => {
  const map = new DrawnMap(page);
  await app.open();
  await openRegionEditor(app);
  await app.expectAccessible();
  await slideSizeTo(app, 1);
  await expect(app.text('62 × 62 miles')).toBeVisible();
  await expect(app.button('Download')).toBeEnabled();

  await map.goTo(landmark('marketCross'), (await map.camera()).zoom - 1);
  await expect(app.text('Over the 100 km')).toBeVisible();
  await expect(app.button('Download')).toBeDisabled();

  await page.getByRole('checkbox', { name: 'Draw' }).click();
  await dragAcross(page, [120, 300], [280, 380]);
  await expect(app.text(/^6\d × 3\d miles$/)).toBeVisible();
  await dragAcross(page, [280, 380], [230, 380]);
  await page.setViewportSize(LANDSCAPE);
  await expect(app.text(/^4\d × 3\d miles$/)).toBeVisible();
  await app.button('Download').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Market Sample');
});

test('a download that was killed carries on where it stopped', async ({ app, page, signal }) => {
  const card = await startStalledDownload(app, signal);
  await app.expectAccessible();

  await page.goto('about:blank');
  signal.restore();
  const resumed = page.waitForResponse((reply) => reply.status() === 206);
  await page.goto(app.url);
  expect((await resumed).request().headers().range).toMatch(/^bytes=[1-9]/);
  await app.openTab('Regions');
  await expect(card).toContainText('Ready');
});

test('a download waits through a lost connection, then resumes', async ({ app, page, signal }) => {
  const card = await startStalledDownload(app, signal);
  signal.cut();
  await expect(card).toContainText('Waiting for a connection');

  const resumedResponse = page.waitForResponse(/regions\/download/);
  signal.restore();
  expect((await resumedResponse).status()).toBe(206);
  await expect(card).toContainText('Ready');
});

test('low storage fails a download and shows the space needed', async ({ app, page }) => {
  const device = await page.context().newCDPSession(page);
  await app.open();
  await openRegionEditor(app);
  await device.send('Storage.overrideQuotaForOrigin', { origin: app.url, quotaSize: 30_000 });
  await orderRegion(app, 'Too big');
  await expect(regionCard(app, 'Too big')).toContainText(
    /Failed.*Not enough storage\. Free 20(\.\d)? MB more/,
  );

  await device.send('Storage.overrideQuotaForOrigin', { origin: app.url });
  await app.button('Try again').click();
  await expect(regionCard(app, 'Too big')).toContainText('Ready');
});

test('a stale region is updated, a damaged one fetched again, and a deleted one gone', async ({
  app,
  page,
}) => {
  const card = regionCard(app, 'Old');
  await app.open();
  await keepRegion(app, 'Old');
  const [first] = await regionFiles(app);

  await page.clock.setSystemTime(Date.now() + 61 * DAY_MS);
  await app.restart();
  await app.openTab('Regions');
  await expect(card).toContainText('Out of date');
  await app.button('Update').click();
  await expect(card).toContainText('Ready');
  await expect
    .poll(() => regionFiles(app))
    .toEqual([{ name: expect.not.stringContaining(first.name), size: first.size }]);

  await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('regions');
    const [file] = await Array.fromAsync(folder.values());
    const writable = await file.createWritable({ keepExistingData: true });
    await writable.truncate(20_000);
    await writable.close();
  });
  await app.restart();
  await app.openTab('Regions');
  await app.button('Download again').click();
  await expect(card).toContainText('Ready');

  await app.button('Options for Old').click();
  await app.button('Delete').click();
  await app.button('Delete').click();
  await expect(app.text('No regions yet')).toBeVisible();
  await expect.poll(() => regionFiles(app)).toEqual([]);
});

test('ten regions is the limit', async ({ app }) => {
  const region = {
    bbox: [-2.9, 52.5, -2.8, 52.6],
    sizeBytes: 1,
    status: 'queued',
    progress: 0,
    downloadedAt: null,
  };
  const records = Array.from({ length: 10 }, (_, i) => [
    `wideBerth/region/${i}`,
    JSON.stringify({ version: 1, data: { ...region, id: `${i}`, name: `Region ${i}` } }),
  ]);
  await app.open({ records: Object.fromEntries(records) });
  await app.openTab('Regions');
  await expect(app.text(/^Ready$/)).toHaveCount(10);
  await expect(app.text('Delete one to add another')).toBeVisible();
  await expect(app.button('Add region')).toBeDisabled();
});
