/** @jest-environment node */
import { selectIsSignedIn, selectSignOutReason } from '~features/Session/sessionSlice';
import { selectSiteLoadError, selectSpaces } from '~features/Site/siteSelectors';
import { siteRefreshRequested } from '~features/Site/siteSlice';

import { waitForState } from '../../support/startStore';
import { startWithStubServer } from '../../support/startWithStubServer';

it.each([
  ['unauthorized', 'expired'],
  ['account_unavailable', 'accountUnavailable'],
])('signs out when a request is refused as %s', async (refusal, expectedReason) => {
  const { server, store } = await startWithStubServer();
  server.switches.refusal = refusal;

  store.dispatch(siteRefreshRequested());
  await waitForState(store, state => !selectIsSignedIn(state));

  expect(selectSignOutReason(store.getState())).toBe(expectedReason);
});

it('erases the site from memory and storage after a 401', async () => {
  const { server, store, services } = await startWithStubServer();
  expect(services.storage.entries.has('siteCache')).toBe(true);
  server.switches.refusal = 'unauthorized';

  store.dispatch(siteRefreshRequested());
  await waitForState(store, state => !selectIsSignedIn(state));
  await new Promise(setImmediate);

  expect(selectSpaces(store.getState())).toEqual([]);
  expect([...services.storage.entries.keys()]).toEqual([]);
});

it('stays signed in when a request is refused for the wrong role', async () => {
  const { server, store } = await startWithStubServer();
  server.switches.refusal = 'forbidden';

  store.dispatch(siteRefreshRequested());
  await waitForState(store, selectSiteLoadError);

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

it('signs out without a user action when the account is deleted while connected', async () => {
  const { server, store } = await startWithStubServer();
  server.switches.refusal = 'account_unavailable';

  server.disconnectSockets();
  await waitForState(store, state => !selectIsSignedIn(state));

  expect(selectSignOutReason(store.getState())).toBe('accountUnavailable');
});
