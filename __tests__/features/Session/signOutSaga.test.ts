import { OFFLINE_RESULT } from '~common/api/apiResult';
import { createUser } from '~dev/factories';
import { createFailure, createSuccess } from '~dev/fakes/fakeApi';
import { selectIsSignedIn, signOutRequested } from '~features/Session/sessionSlice';
import { codeRequested, codeSubmitted } from '~features/Session/signInSlice';
import { selectMe } from '~features/Site/siteSelectors';
import { siteRefreshRequested } from '~features/Site/siteSlice';

import { createDeferred } from '../../support/createDeferred';
import { startStore, STORED_CREDENTIALS } from '../../support/startStore';

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const getRevokedTokens = api =>
  api.requests
    .filter(({ endpoint }) => endpoint === 'POST /auth/sign-out')
    .map(({ token }) => token);

it('revokes the session token', async () => {
  const { store, services } = await startStore();

  store.dispatch(signOutRequested());
  await flushPromises();

  expect(getRevokedTokens(services.api)).toEqual([STORED_CREDENTIALS.token]);
});

it('closes the socket', async () => {
  const { store, services } = await startStore();

  store.dispatch(signOutRequested());

  expect(services.socket.isConnected()).toBe(false);
});

it('signs out without waiting for the server', async () => {
  const { store, services } = await startStore();
  services.api.setHandler('POST /auth/sign-out', () => createDeferred().promise);

  store.dispatch(signOutRequested());

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

it('revokes a session that was ended offline once the server is reachable', async () => {
  const { store, services } = await startStore();
  services.api.setHandler('POST /auth/sign-out', () => OFFLINE_RESULT);
  store.dispatch(signOutRequested());
  await flushPromises();
  services.api.setHandler('POST /auth/sign-out', () => createSuccess(undefined));

  services.network.emit(true);
  await flushPromises();

  expect(getRevokedTokens(services.api)).toEqual(['stored-token', 'stored-token']);
  expect(services.storage.entries.has('unrevokedToken')).toBe(false);
});

it('discards a response that arrives after sign-out', async () => {
  const { store, services } = await startStore();
  const response = createDeferred();
  services.api.setHandler('GET /me', () => response.promise);
  store.dispatch(siteRefreshRequested());
  store.dispatch(signOutRequested());

  response.resolve(createSuccess(createUser()));
  await flushPromises();

  expect(selectMe(store.getState())).toBeNull();
});

it('keeps a new session when a late 401 answers the previous one', async () => {
  const { store, services } = await startStore();
  const response = createDeferred();
  services.api.setHandler('GET /me', () => response.promise);
  store.dispatch(siteRefreshRequested());
  store.dispatch(signOutRequested());
  services.api.setHandler('GET /me', () => createSuccess(createUser()));
  store.dispatch(codeRequested('occupant@example.com'));
  store.dispatch(codeSubmitted('123456'));
  await flushPromises();

  response.resolve(createFailure('unauthorized', { status: 401 }));
  await flushPromises();

  expect(selectIsSignedIn(store.getState())).toBe(true);
});
