import { landmark } from '@wide-berth/dev/district/landmarks';

import { DrawnMap } from '../support/map';
import { exploreAt } from '../support/planning';
import {
  corruptRegionFile,
  createRegionRecords,
  dragAcross,
  openRegionEditor,
  openWithRegions,
  regionCard,
  regionFiles,
  slideSizeTo,
} from '../support/regions';
import { LANDSCAPE } from '../support/screens';
import { expect, test } from '../support/test';

const DAY_MS = 86_400_000;
const FAILED_REGION = { status: 'failed', fault: { cause: 'busy' } } as const;

async function startStalledDownload(app, signal) {
  await app.open({ records: createRegionRecords([{ ...FAILED_REGION, name: 'Halfway' }]) });
  // The map's own requests must finish first, or they would use up the bytes before the stall.
  const map = await exploreAt(app, landmark('highStreet'));
  await map.settled();
  await app.openTab('Regions');
  signal.stallAfter(40_000);
  await app.button('Try again').click();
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

test('low storage fails a download and shows the space needed', async ({ app, page }) => {
  const card = regionCard(app, 'Too big');
  const device = await page.context().newCDPSession(page);
  await device.send('Storage.overrideQuotaForOrigin', { origin: app.url, quotaSize: 30_000 });
  await app.open({ records: createRegionRecords([{ name: 'Too big' }]) });
  await app.openTab('Regions');
  await expect(card).toContainText(/Failed.*Not enough storage\. Free 20(\.\d)? MB more/);

  await device.send('Storage.overrideQuotaForOrigin', { origin: app.url });
  await app.button('Try again').click();
  await expect(card).toContainText('Ready');
});

test('a stale region is replaced by an update', async ({ app, page }) => {
  const card = regionCard(app, 'Old');
  await openWithRegions(app, [{ name: 'Old' }]);
  const [oldFile] = await regionFiles(app);

  await page.clock.setSystemTime(Date.now() + 61 * DAY_MS);
  await app.restart();
  await app.openTab('Regions');
  await expect(card).toContainText('Out of date');
  await app.button('Update').click();
  await expect(card).toContainText('Ready');
  await expect
    .poll(() => regionFiles(app))
    .toEqual([{ name: expect.not.stringContaining(oldFile.name), size: oldFile.size }]);
});

test('a region with corrupt tiles is offered for download again', async ({ app, page }) => {
  await openWithRegions(app, [{ name: 'Corrupt' }]);
  await corruptRegionFile(app);
  await app.openTab('Map');
  const map = new DrawnMap(page);
  await map.goTo(landmark('netherFable'), 14);
  await map.settled();

  await app.openTab('Regions');
  await app.button('Download again').click();
  await expect(regionCard(app, 'Corrupt')).toContainText('Ready');
});

test('ten regions is the limit, until one is deleted', async ({ app }) => {
  await app.open({ records: createRegionRecords(Array(10).fill(FAILED_REGION)) });
  await app.openTab('Regions');
  await expect(app.text('Delete one to add another')).toBeVisible();
  await expect(app.button('Add region')).toBeDisabled();

  await app.button('Options for Region 0').click();
  await app.button('Delete').click();
  await expect(app.text('Its map will no longer work')).toBeVisible();
  await app.button('Delete').click();
  await expect(app.button('Add region')).toBeEnabled();
});
