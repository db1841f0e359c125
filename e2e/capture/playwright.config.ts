import { defineConfig } from '@playwright/test';

import config from '../playwright.config';
import { CHROMIUM } from '../support/chromium';

export default defineConfig(config, {
  testDir: '.',
  testMatch: '*.capture.ts',
  globalSetup: '../support/webBuild.ts',
  timeout: 600_000,
  workers: 1,
  use: { launchOptions: CHROMIUM },
});
