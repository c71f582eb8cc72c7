import { createDevice, createReadingEvent, createSpace, createUnit } from '~dev/factories';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import {
  selectDeviceById,
  selectSpaceById,
  selectSpacesById,
  selectUnits,
} from '~features/Site/siteSelectors';

import { startStore } from '../../support/startStore';

jest.useFakeTimers();

const createSpaces = count =>
  Array.from({ length: count }, (_, index) => createSpace({ id: `space-${index}` }));

/** Returns a growing list of the times at which the store notifies its subscribers. */
function recordUpdateTimes(store) {
  const timesMs = [];
  store.subscribe(() => timesMs.push(Date.now()));
  return timesMs;
}

async function emitFiftyReadingsPerSecond(socket, durationSeconds) {
  for (let index = 0; index < 50 * durationSeconds; index++) {
    socket.emit('reading', createReadingEvent({ spaceId: `space-${index % 50}`, co2Ppm: index }));
    await jest.advanceTimersByTimeAsync(20);
  }
}

describe('readings', () => {
  it('reach the store in at most one batch a second at 50 a second', async () => {
    const { store, services } = await startStore(createFakeServices({ spaces: createSpaces(50) }));
    await jest.advanceTimersByTimeAsync(0);
    const timesMs = recordUpdateTimes(store);

    await emitFiftyReadingsPerSecond(services.socket, 5);

    expect(timesMs.map(timeMs => timeMs - timesMs[0])).toEqual([0, 1000, 2000, 3000, 4000, 5000]);
  });

  it('leave each space with its newest reading after batching', async () => {
    const { store, services } = await startStore(createFakeServices({ spaces: createSpaces(50) }));

    await emitFiftyReadingsPerSecond(services.socket, 2);

    const spaces = Object.values(selectSpacesById(store.getState()));
    expect(spaces.map(space => space.latestReading.co2Ppm)).toEqual(spaces.map((_, i) => 50 + i));
  });

  it('leave the other spaces with the same object', async () => {
    const { store, services } = await startStore(createFakeServices({ spaces: createSpaces(2) }));
    const otherSpace = selectSpaceById(store.getState(), 'space-0');

    services.socket.emit('reading', createReadingEvent({ spaceId: 'space-1', tempC: 27 }));

    expect(selectSpaceById(store.getState(), 'space-1').latestReading.tempC).toBe(27);
    expect(selectSpaceById(store.getState(), 'space-0')).toBe(otherSpace);
  });

  it('never replace a newer reading', async () => {
    const { store, services } = await startStore();

    services.socket.emit(
      'reading',
      createReadingEvent({ at: '2020-01-01T00:00:00.000Z', tempC: 9 })
    );

    expect(selectSpaceById(store.getState(), 'space-1').latestReading.tempC).toBe(24);
  });
});

it('applies a burst of 1,000 unit events in two store updates', async () => {
  const units = Array.from({ length: 1000 }, (_, index) => createUnit({ id: `unit-${index}` }));
  const services = createFakeServices({ spaces: [createSpace({ units })] });
  const { store } = await startStore(services);
  await jest.advanceTimersByTimeAsync(0);
  const timesMs = recordUpdateTimes(store);

  units.forEach(unit => services.socket.emit('unit', { ...unit, power: false }));
  await jest.advanceTimersByTimeAsync(100);

  expect(selectUnits(store.getState()).filter(unit => unit.power)).toEqual([]);
  expect(timesMs).toHaveLength(2);
});

it('applies a single device event at once', async () => {
  const { store, services } = await startStore();

  services.socket.emit('device', createDevice({ status: 'fault', faultCode: 'E5' }));

  expect(selectDeviceById(store.getState(), 'sensor-1').faultCode).toBe('E5');
});

it('disconnects in the background without going offline', async () => {
  const { store, services } = await startStore();

  services.appState.emit(false);

  expect(services.socket.isConnected()).toBe(false);
  expect(selectIsOffline(store.getState())).toBe(false);
});

it('reconnects and refetches in the foreground after five minutes', async () => {
  const { services } = await startStore();
  services.appState.emit(false);
  await jest.advanceTimersByTimeAsync(5 * 60_000);

  services.appState.emit(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(services.socket.isConnected()).toBe(true);
  expect(services.api.getRequests('GET /spaces')).toHaveLength(2);
});

it('reconnects as soon as the network returns', async () => {
  const { store, services } = await startStore();
  services.network.emit(false);

  services.network.emit(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectIsOffline(store.getState())).toBe(false);
});
