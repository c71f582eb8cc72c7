import { call, fork, put, takeEvery } from 'typed-redux-saga';

import { getServices } from '~common/sagas/getServices';
import { restoreCache } from '~features/Cache/cacheSaga';
import { eraseCache } from '~features/Cache/cacheStorage';

import { type Credentials, signedIn, signedOut, storedSessionMissing } from './sessionSlice';
import { signOutSaga } from './signOutSaga';

const STORAGE_KEY = 'session';

export function* startSession(credentials: Credentials) {
  const { api, storage } = yield* getServices();
  api.setToken(credentials.token);
  yield* call(storage.write, STORAGE_KEY, credentials);
  yield* put(signedIn(credentials));
}

function* restoreSession() {
  const { storage } = yield* getServices();
  const credentials = yield* call(storage.read<Credentials>, STORAGE_KEY);
  if (!credentials) {
    yield* put(storedSessionMissing());
    return;
  }
  // The cache comes first, so that the first screen after the splash screen has content.
  yield* call(restoreCache, credentials.email);
  yield* call(startSession, credentials);
}

function* eraseSession() {
  const { api, storage } = yield* getServices();
  api.setToken(null);
  yield* call(storage.remove, STORAGE_KEY);
  yield* call(eraseCache, storage);
}

export function* sessionSaga() {
  yield* fork(signOutSaga);
  yield* takeEvery(signedOut, eraseSession);
  yield* call(restoreSession);
}
