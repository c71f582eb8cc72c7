import type { Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  all,
  call,
  delay,
  flush,
  fork,
  put,
  race,
  type SagaGenerator,
  select,
  take,
  takeEvery,
  takeLeading,
} from 'typed-redux-saga';

import type { ApiResult } from '~common/api/apiResult';
import { callApi } from '~features/Api/callApi';
import {
  reachabilityChanged,
  refetchRequested,
  requestFailed,
  selectHasRequestFailed,
  selectIsSocketConnected,
  serverResponded,
  socketDisconnected,
} from '~features/Connectivity/connectivitySlice';

import type { SiteSnapshot } from './siteRecords';
import { selectSiteLoadError } from './siteSelectors';
import {
  pendingUnitsExpired,
  RECORD_UPDATES,
  siteLoaded,
  siteLoadFailed,
  siteRefreshRequested,
} from './siteSlice';

const FIRST_CONNECTION_TIMEOUT_MS = 1000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;
const COMMAND_TIMEOUT_MS = 15_000;

function* fetchSnapshot(): SagaGenerator<ApiResult<SiteSnapshot>> {
  const { me, spaces, devices, presets } = yield* all({
    me: call(() => callApi('GET /me')),
    spaces: call(() => callApi('GET /spaces')),
    devices: call(() => callApi('GET /devices')),
    presets: call(() => callApi('GET /presets')),
  });
  if (!me.ok) return me;
  if (!spaces.ok) return spaces;
  if (!devices.ok) return devices;
  if (!presets.ok) return presets;
  return {
    ok: true,
    data: { me: me.data, spaces: spaces.data, devices: devices.data, presets: presets.data },
  };
}

function* loadSite() {
  const updates = yield* actionChannel(RECORD_UPDATES, buffers.expanding());
  try {
    const result = yield* call(fetchSnapshot);
    const concurrentUpdates = yield* flush(updates);
    if (result.ok || result.error.code !== 'offline') yield* put(serverResponded());
    yield* put(
      result.ok
        ? siteLoaded({ snapshot: result.data, concurrentUpdates, receivedAtMs: Date.now() })
        : siteLoadFailed(result.error)
    );
  } finally {
    updates.close();
  }
}

/** Runs one load at a time. Any number of requests during a load cause one more load. */
function* loadOnRequest() {
  const requests = yield* actionChannel(refetchRequested, buffers.sliding(1));
  try {
    while (true) {
      yield* take(requests);
      yield* call(loadSite);
    }
  } finally {
    requests.close();
  }
}

/** The socket's first connection requests a load; loading before it would load twice. */
function* requestFirstLoad() {
  const { isTimedOut } = yield* race({
    request: take(refetchRequested),
    isTimedOut: delay(FIRST_CONNECTION_TIMEOUT_MS),
  });
  if (isTimedOut) yield* put(refetchRequested());
}

function* retryUntilRecovered() {
  for (let delayMs = MIN_RETRY_DELAY_MS; ; delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS)) {
    yield* delay(delayMs);
    const hasFailure =
      (yield* select(selectHasRequestFailed)) || (yield* select(selectSiteLoadError));
    // A disconnected socket requests its own refetch when it reconnects.
    if (!hasFailure || !(yield* select(selectIsSocketConnected))) return;
    yield* put(refetchRequested());
  }
}

const isConnectionLoss = (action: Action) =>
  socketDisconnected.match(action) || (reachabilityChanged.match(action) && !action.payload);

/** A command's outcome arrives by the socket, so without one its unit would stay pending. */
function* expirePendingUnits() {
  const { isTimedOut } = yield* race({
    load: take(siteLoaded),
    isTimedOut: delay(COMMAND_TIMEOUT_MS),
  });
  if (isTimedOut) yield* put(pendingUnitsExpired());
}

export function* siteSaga() {
  yield* fork(loadOnRequest);
  yield* fork(requestFirstLoad);
  yield* takeEvery(siteRefreshRequested, function* () {
    yield* put(refetchRequested());
  });
  yield* takeLeading([requestFailed, siteLoadFailed], retryUntilRecovered);
  yield* takeLeading(isConnectionLoss, expirePendingUnits);
}
