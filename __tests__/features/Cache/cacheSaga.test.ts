import { randomUUID } from 'node:crypto';

import { createDevice, createReadingEvent, createSpace, createUnit } from '~dev/factories';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { selectMe, selectSpaceById, selectUnitById } from '~features/Site/siteSelectors';

import { restartWithoutServer } from '../../support/restartWithoutServer';
import { launchStore, startStore } from '../../support/startStore';

jest.useFakeTimers();

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

async function getStateAfterRestart(services) {
  await jest.advanceTimersByTimeAsync(0);
  const { store } = await launchStore(restartWithoutServer(services));
  return store.getState();
}

async function changeCacheEntry({ storage }, changes) {
  await storage.write('siteCache', { ...(await storage.read('siteCache')), ...changes });
}

it('restores the last site before the server answers', async () => {
  const { services } = await startStore();

  const state = await getStateAfterRestart(services);

  expect(selectSpaceById(state, 'space-1').name).toBe('Board room');
});

it('saves a live reading within 30 seconds', async () => {
  const { services } = await startStore();

  services.socket.emit('reading', createReadingEvent({ tempC: 27 }));
  await jest.advanceTimersByTimeAsync(30_000);

  const state = await getStateAfterRestart(services);
  expect(selectSpaceById(state, 'space-1').latestReading.tempC).toBe(27);
});

it('saves a live reading when the app goes to the background', async () => {
  const { services } = await startStore();

  services.socket.emit('reading', createReadingEvent({ tempC: 27 }));
  services.appState.emit(false);

  const state = await getStateAfterRestart(services);
  expect(selectSpaceById(state, 'space-1').latestReading.tempC).toBe(27);
});

it('never restores a unit as pending', async () => {
  const spaces = [createSpace({ units: [createUnit({ state: 'pending' })] })];
  const { services } = await startStore(createFakeServices({ spaces }));

  const state = await getStateAfterRestart(services);

  expect(selectUnitById(state, 'unit-1').state).toBe('idle');
});

it('stores no value that is too large for Android at 500 spaces and 3,000 units', async () => {
  const spaces = Array.from({ length: 500 }, () =>
    createSpace({
      id: randomUUID(),
      units: Array.from({ length: 6 }, () => createUnit({ id: randomUUID() })),
    })
  );
  const devices = Array.from({ length: 3500 }, () => createDevice({ id: randomUUID() }));

  const { services } = await startStore(createFakeServices({ spaces, devices }));

  const sizesBytes = [...services.storage.entries.values()].map(json => Buffer.byteLength(json));
  expect(Math.max(...sizesBytes)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

it('ignores a cache that lacks a table', async () => {
  const { services } = await startStore();
  await services.storage.remove('siteCache:units');

  const state = await getStateAfterRestart(services);

  expect(selectMe(state)).toBeNull();
});

it.each([
  ['another format version', { formatVersion: 0 }],
  ['another account', { accountEmail: 'occupant@example.com' }],
])('ignores an entry of %s', async (_, changes) => {
  const { services } = await startStore();
  await changeCacheEntry(services, changes);

  const state = await getStateAfterRestart(services);

  expect(selectMe(state)).toBeNull();
});
