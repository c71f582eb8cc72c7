import { selectBulkRequest, selectUnitStatus } from '~features/Commands/commandSelectors';
import { commandRequested } from '~features/Commands/requestsSlice';

import { createCommandServer } from './createCommandServer';
import { startStore } from './startStore';

/** Long enough for the app to apply a batch of `unit` events. */
export const EVENT_BATCH_MS = 100;

/** Starts the store against `createCommandServer`. The test needs fake timers. */
export async function startCommandStore(unitOverrides = [{}]) {
  const server = createCommandServer(unitOverrides);
  const { store, services } = await startStore(server.services);
  const unitIds = unitOverrides.map((_, index) => `unit-${index + 1}`);

  return {
    server,
    store,
    services,
    /** Requests `settings` for every unit. */
    async requestSettings(settings) {
      store.dispatch(commandRequested({ unitIds, change: { settings }, isBulk: true }));
      await jest.advanceTimersByTimeAsync(EVENT_BATCH_MS);
    },
    getStatus: () => selectUnitStatus(store.getState(), 'unit-1'),
    listResultStatuses: () =>
      Object.values(selectBulkRequest(store.getState()).outcomes).map(outcome => outcome.status),
  };
}
