import { test as baseTest } from '../support/fixtures';
import { type DevServer, startDevServer } from '../support/startDevServer';

export const test = baseTest.extend<{ mutatesServer: boolean }, { sharedServer: DevServer }>({
  mutatesServer: [false, { option: true }],

  sharedServer: [
    async ({}, use) => {
      const server = await startDevServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async server({ sharedServer, mutatesServer }, use) {
    if (!mutatesServer) return use(sharedServer);
    const server = await startDevServer();
    await use(server);
    await server.stop();
  },
});
