import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'e2e/screenshots/**',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser and a server.
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
