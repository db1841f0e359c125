import { defineConfig } from '@playwright/test';

import config from './playwright.config';
import { CHROMIUM } from './support/chromium';

export default defineConfig(config, {
  testIgnore: [],
  testMatch: '*.real.spec.ts',
  timeout: 300_000,
  use: { launchOptions: CHROMIUM },
});
