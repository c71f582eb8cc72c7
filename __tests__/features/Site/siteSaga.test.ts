import { OFFLINE_RESULT } from '~common/api/apiResult';
import { createReadingEvent, createSpace, createUnit } from '~dev/factories';
import { createFailure, createSuccess } from '~dev/fakes/fakeApi';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import {
  selectIsSiteRefreshing,
  selectSiteLoadError,
  selectSpaceById,
  selectSpaceIds,
  selectUnitById,
} from '~features/Site/siteSelectors';
import { siteRefreshRequested } from '~features/Site/siteSlice';

import { createDeferred } from '../../support/createDeferred';
import { startStore } from '../../support/startStore';

jest.useFakeTimers();

const SITE_EVENT = { siteId: 'site-1' };

/** Starts a refresh whose response, with a unit that is on, arrives at `deliverResponse`. */
function startSlowRefresh({ store, services }) {
  const response = createDeferred();
  const spaces = [createSpace({ units: [createUnit({ power: true })] })];
  services.api.setHandler('GET /spaces', () => response.promise);
  store.dispatch(siteRefreshRequested());
  return async function deliverResponse() {
    response.resolve(createSuccess(spaces));
    await jest.advanceTimersByTimeAsync(0);
  };
}

it('loads the site once at launch', async () => {
  const { services } = await startStore();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(services.api.getRequests('GET /spaces')).toHaveLength(1);
});

it('replaces the records after a site event', async () => {
  const { store, services } = await startStore();
  services.api.setHandler('GET /spaces', () => createSuccess([createSpace({ id: 'space-2' })]));

  services.socket.emit('site', SITE_EVENT);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectSpaceIds(store.getState())).toEqual(['space-2']);
});

it('loads twice for a burst of site events', async () => {
  const { services } = await startStore();
  await jest.advanceTimersByTimeAsync(0);
  services.api.requests.length = 0;

  for (let count = 0; count < 20; count++) services.socket.emit('site', SITE_EVENT);
  await jest.advanceTimersByTimeAsync(0);

  expect(services.api.getRequests('GET /spaces')).toHaveLength(2);
});

it('keeps a unit event that is newer than a slow response', async () => {
  const { store, services } = await startStore();
  const deliverResponse = startSlowRefresh({ store, services });

  services.socket.emit('unit', createUnit({ power: false }));
  await deliverResponse();

  expect(selectIsSiteRefreshing(store.getState())).toBe(false);
  expect(selectUnitById(store.getState(), 'unit-1').power).toBe(false);
});

it('keeps a reading that is newer than a slow response', async () => {
  const { store, services } = await startStore();
  const deliverResponse = startSlowRefresh({ store, services });

  services.socket.emit('reading', createReadingEvent({ tempC: 27 }));
  await deliverResponse();

  expect(selectIsSiteRefreshing(store.getState())).toBe(false);
  expect(selectSpaceById(store.getState(), 'space-1').latestReading.tempC).toBe(27);
});

it('ends pull to refresh when the load fails', async () => {
  const { store, services } = await startStore();
  services.api.setHandler('GET /spaces', () => OFFLINE_RESULT);

  store.dispatch(siteRefreshRequested());
  await jest.advanceTimersByTimeAsync(0);

  expect(selectIsSiteRefreshing(store.getState())).toBe(false);
});

it('leaves the offline state by itself when requests succeed again', async () => {
  const { store, services } = await startStore();
  services.api.setHandler('GET /presets', () => OFFLINE_RESULT);
  store.dispatch(siteRefreshRequested());
  await jest.advanceTimersByTimeAsync(0);
  expect(selectIsOffline(store.getState())).toBe(true);

  services.api.setHandler('GET /presets', () => createSuccess([]));
  await jest.advanceTimersByTimeAsync(2000);

  expect(selectIsOffline(store.getState())).toBe(false);
});

it('stays offline while one of the requests keeps timing out', async () => {
  const { store, services } = await startStore();
  services.api.setHandler('GET /spaces', () => OFFLINE_RESULT);

  store.dispatch(siteRefreshRequested());
  await jest.advanceTimersByTimeAsync(10_000);

  expect(selectIsOffline(store.getState())).toBe(true);
});

it('retries a failing load after 2, 4 and 8 seconds', async () => {
  const { store, services } = await startStore();
  const requestTimesMs = [];
  const startMs = Date.now();
  services.api.setHandler('GET /spaces', () => {
    requestTimesMs.push(Date.now() - startMs);
    return createFailure('internal_error', { status: 500 });
  });

  store.dispatch(siteRefreshRequested());
  await jest.advanceTimersByTimeAsync(15_000);

  expect(requestTimesMs).toEqual([0, 2000, 6000, 14_000]);
  expect(selectSiteLoadError(store.getState()).code).toBe('internal_error');
});

it('returns a pending unit to its confirmed values 15 s after the connection is lost', async () => {
  const targetState = { power: false, mode: 'cool', setpointC: 24, fan: 'auto' };
  const units = [createUnit({ power: true, state: 'pending', targetState })];
  const services = createFakeServices({ spaces: [createSpace({ units })] });
  const { store } = await startStore(services);

  services.socket.setServerUp(false);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(selectUnitById(store.getState(), 'unit-1')).toMatchObject({
    power: true,
    state: 'idle',
    targetState: null,
  });
});
