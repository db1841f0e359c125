import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { LatLon } from '@wide-berth/core';
import { landmark } from '@wide-berth/dev/district/landmarks';

import { storedRecords, type DeviceData } from '../../mobile/test/storedRecords';
import { recordSpeech } from './speechRecorder';

const DRAWING_MS = 3000;

export interface OpenOptions extends DeviceData {
  /** Where the phone is, by default in the sample town. Null denies location. */
  at?: LatLon | null;
  largestText?: boolean;
}

function enlargeText() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('html { text-size-adjust: 310% !important }');
  document.adoptedStyleSheets.push(sheet);
}

/** The app on one phone. */
export class App {
  /** Everything that the voice has said, in order. */
  readonly spoken: string[] = [];

  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  async open({ at = landmark('highStreet'), largestText, ...data }: OpenOptions = {}) {
    const { page } = this;
    await page.context().grantPermissions(at ? ['geolocation'] : []);
    if (at)
      await page.context().setGeolocation({ latitude: at.lat, longitude: at.lon, accuracy: 5 });
    if (largestText) await page.addInitScript(enlargeText);
    await recordSpeech(page, this.spoken);
    // Only once, so that a restart finds what the app itself stored.
    await page.addInitScript((records) => {
      if (location.protocol === 'about:' || sessionStorage.getItem('seeded')) return;
      sessionStorage.setItem('seeded', 'yes');
      Object.assign(localStorage, records);
    }, storedRecords(data));
    await page.goto(this.url);
  }

  /** With SHOTS_DIR set, saves a picture of the screen there for someone to look at. */
  async shot(name: string) {
    if (!process.env.SHOTS_DIR) return;
    await this.page.waitForTimeout(DRAWING_MS);
    await this.page.screenshot({ path: join(process.env.SHOTS_DIR, `${name}.png`) });
  }

  async restart() {
    await this.page.reload();
  }

  /** A string matches the whole name. */
  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Only on the screen in front. A string matches any part. */
  text(words: string | RegExp) {
    return this.page
      .getByText(words)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** The whole element is on screen, with nothing clipping or covering it. */
  async expectFullyVisible(locator: Locator) {
    await expect(locator).toBeInViewport({ ratio: 0.99 });
    const uncovered = () =>
      locator.evaluate((element) => {
        const { left, top, width, height } = element.getBoundingClientRect();
        return [0.15, 0.5, 0.85].every((share) =>
          element.contains(document.elementFromPoint(left + width * share, top + height * share)),
        );
      });
    await expect.poll(uncovered).toBe(true);
  }

  async expectAccessible() {
    // Retried, because a fade or slide that is still under way lowers contrast.
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => ({
          id,
          nodes: nodes.map(({ html, failureSummary }) => `${html} ${failureSummary}`),
        }));
      expect(serious).toEqual([]);
    }).toPass({ timeout: 20_000 });
  }
}
