import { call, put, select, takeEvery } from 'typed-redux-saga';

import { isSessionError } from '~common/api/apiResult';
import { getServices } from '~common/sagas/getServices';
import { reachabilityChanged } from '~features/Connectivity/connectivitySlice';

import { selectToken, signedOut, signOutRequested } from './sessionSlice';

const STORAGE_KEY = 'unrevokedToken';

/** Until the server revokes a session, it keeps sending that account's pushes to this phone. */
function* revokeStoredToken() {
  const { api, storage } = yield* getServices();
  const token = yield* call(storage.read<string>, STORAGE_KEY);
  if (!token) return;
  const result = yield* call(() => api.request('POST /auth/sign-out', { token }));
  if (result.ok || isSessionError(result.error)) yield* call(storage.remove, STORAGE_KEY);
}

/** Signs out at once, also when the server cannot be reached. */
function* signOut() {
  const { storage } = yield* getServices();
  const token = yield* select(selectToken);
  if (!token) return;
  yield* put(signedOut('requested'));
  yield* call(storage.write, STORAGE_KEY, token);
  yield* call(revokeStoredToken);
}

export function* signOutSaga() {
  yield* takeEvery(signOutRequested, signOut);
  yield* takeEvery(reachabilityChanged, function* ({ payload: isReachable }) {
    if (isReachable) yield* call(revokeStoredToken);
  });
}
