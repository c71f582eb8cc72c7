import { createApiClient } from '~common/api/apiClient';
import { createSocketClient } from '~common/api/socketClient';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { createStubServer } from '~dev/stubServer';
import { selectIsLive } from '~features/Connectivity/connectivitySlice';

import { startStore, waitForState } from './startStore';

const runningServers = [];

afterEach(() => Promise.all(runningServers.splice(0).map(server => server.stop())));

/** The test file needs `@jest-environment node`, where axios has a working HTTP adapter. */
export async function startStubServer() {
  const server = createStubServer();
  runningServers.push(server);
  return { server, url: await server.start() };
}

/** Starts the store with the real API and socket clients, connected to a stub server. */
export async function startWithStubServer({ requestTimeoutMs = 10_000 } = {}) {
  const { server, url } = await startStubServer();
  const { store, services } = await startStore({
    ...createFakeServices(),
    api: createApiClient(url, requestTimeoutMs),
    socket: createSocketClient(url),
  });
  await waitForState(store, selectIsLive);
  return { server, store, services };
}
