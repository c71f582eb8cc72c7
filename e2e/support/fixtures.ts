import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';

import { signIn } from './signIn';
import { startAppHost } from './startAppHost';
import { type DevServer, startDevServer } from './startDevServer';

interface AppOptions extends BrowserContextOptions {
  /** Signs in with this address. Without it, the app stays on its first-launch screen. */
  email?: string;
  /** Initial dev menu choices, by name. */
  devSettings?: Record<string, unknown>;
}

interface TestFixtures {
  /** This test's own server, so no test depends on another. */
  server: DevServer;
  /** Opens a fresh install of the app. Each call is another phone. */
  openApp(options?: AppOptions): Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, { appUrl: string }>({
  appUrl: [
    async ({}, use) => {
      // APP_URL selects a running Metro server in place of the export.
      if (process.env.APP_URL) return use(process.env.APP_URL);
      const host = await startAppHost();
      await use(host.url);
      host.stop();
    },
    { scope: 'worker' },
  ],

  async server({}, use, testInfo) {
    const server = await startDevServer();
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', { body: server.getOutput() });
    }
    await server.stop();
  },

  async openApp({ browser, appUrl, server }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await use(async ({ email, devSettings = {}, ...contextOptions } = {}) => {
      const localStorage = Object.entries(devSettings).map(([name, value]) => ({
        name: `dev:${name}`,
        value: JSON.stringify(value),
      }));
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(`${appUrl}/?apiPort=${server.apiPort}`);
      if (email) await signIn(page, server, email);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
