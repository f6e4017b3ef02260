import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  globalSetup: './support/global-setup.ts',
  // The first test also waits for Metro to build the bundle.
  timeout: 480_000,
  expect: { timeout: 60_000 },
  workers: 1,
  reporter: 'list',
  use: {
    launchOptions: createLaunchOptions(),
    permissions: ['camera'],
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
