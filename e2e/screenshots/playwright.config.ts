import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

// The seven-day chart needs more than the one day that the tests seed.
process.env.HISTORY_DAYS ??= '7';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  // A worker often waits for a command's timeout or a server's start.
  workers: '75%',
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
  },
});
