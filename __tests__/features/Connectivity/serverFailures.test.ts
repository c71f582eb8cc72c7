/** @jest-environment node */
import { createReadingEvent, createSpace, createUser } from '~dev/factories';
import { selectIsLive, selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { selectIsManager, selectSpaceById } from '~features/Site/siteSelectors';
import { siteRefreshRequested } from '~features/Site/siteSlice';

import { waitForState } from '../../support/startStore';
import { startWithStubServer } from '../../support/startWithStubServer';

const selectSpace = state => selectSpaceById(state, 'space-1');

it('applies a scripted event from the server', async () => {
  const { server, store } = await startWithStubServer();

  server.emitEvents([{ type: 'reading', payload: createReadingEvent({ tempC: 27.5 }) }]);
  await waitForState(store, state => selectSpace(state).latestReading.tempC !== 24);

  expect(selectSpace(store.getState()).latestReading.tempC).toBe(27.5);
});

it('goes offline and keeps the site when the server stops', async () => {
  const { server, store } = await startWithStubServer();

  await server.stop();
  await waitForState(store, selectIsOffline);

  expect(selectSpace(store.getState()).name).toBe('Board room');
});

it('goes offline when a request times out while the socket is connected', async () => {
  const { server, store } = await startWithStubServer({ requestTimeoutMs: 2000 });
  server.switches.delayMs = 60_000;

  store.dispatch(siteRefreshRequested());
  await waitForState(store, selectIsOffline);

  expect(store.getState().connectivity.socketStatus).toBe('connected');
});

it('reconnects and refetches when the server returns', async () => {
  const { server, store } = await startWithStubServer();
  await server.stop();
  await waitForState(store, selectIsOffline);
  server.snapshot.spaces = [createSpace({ name: 'Renamed room' })];

  await server.start();
  await waitForState(store, state => selectSpace(state).name === 'Renamed room');

  expect(selectIsLive(store.getState())).toBe(true);
});

it('reconnects with the new role after the server ends the socket', async () => {
  const { server, store } = await startWithStubServer();
  server.snapshot.me = createUser({ role: 'occupant' });

  server.disconnectSockets();
  await waitForState(store, state => !selectIsManager(state));

  expect(selectIsLive(store.getState())).toBe(true);
});

it('does not send feedback that was refused while disconnected after it reconnects', async () => {
  const { server, store, services } = await startWithStubServer();
  await server.stop();
  await waitForState(store, selectIsOffline);

  const result = await services.socket.sendFeedback({ spaceId: 'space-1', kind: 'hot' });
  await server.start();
  await waitForState(store, selectIsLive);
  await services.socket.sendFeedback({ spaceId: 'space-1', kind: 'cold' });

  expect(result.error.code).toBe('offline');
  expect(server.receivedDrafts.map(draft => draft.kind)).toEqual(['cold']);
});
