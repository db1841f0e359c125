import { defineConfig } from '@playwright/test';

import { CHROMIUM, CHROMIUM_WITHOUT_DRAW_CALLS } from './support/chromium';
import { PHONE } from './support/screens';

export default defineConfig({
  testDir: 'tests',
  testIgnore: '*.real.spec.ts',
  globalSetup: './support/webBuild.ts',
  build: { external: ['**/dist/**'] },
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: process.env.SHOTS_DIR ? CHROMIUM : CHROMIUM_WITHOUT_DRAW_CALLS,
    viewport: PHONE,
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
