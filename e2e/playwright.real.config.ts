import { defineConfig } from '@playwright/test';

import config from './playwright.config';

export default defineConfig(config, {
  testIgnore: [],
  testMatch: '*.real.spec.ts',
  timeout: 300_000,
});
