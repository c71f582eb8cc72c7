import { createFakeServices } from '~dev/fakes/fakeServices';

import { stopStores } from './startStore';

/** Ends the app, and returns services with its storage whose server never answers. */
export function restartWithoutServer({ storage }) {
  stopStores();
  const services = createFakeServices();
  return {
    ...services,
    storage,
    api: { ...services.api, request: () => new Promise(() => undefined) },
    socket: { ...services.socket, connect: () => undefined },
  };
}
