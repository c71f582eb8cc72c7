import { call, put, select } from 'typed-redux-saga';

import { type ApiResult, isSessionError } from '~common/api/apiResult';
import type { Endpoint, RequestArguments } from '~common/api/endpoints';
import { getServices } from '~common/sagas/getServices';
import { requestFailed } from '~features/Connectivity/connectivitySlice';
import { selectIsSignedIn, signedOut } from '~features/Session/sessionSlice';

/**
 * Sends a request for the signed-in account and returns its result. No response puts the app in
 * the offline state, and a refused session signs out.
 */
export function* callApi<E extends Endpoint>(endpoint: E, ...options: RequestArguments<E>) {
  const { api } = yield* getServices();
  return yield* trackRequest(() => api.request(endpoint, ...options));
}

/** Applies `callApi`'s offline and sign-out handling to any request. */
export function* trackRequest<Data>(sendRequest: () => Promise<ApiResult<Data>>) {
  const result = yield* call(sendRequest);

  // Sign-in shows its own errors.
  if (!(yield* select(selectIsSignedIn))) return result;

  if (!result.ok && result.error.code === 'offline') {
    yield* put(requestFailed());
  } else if (!result.ok && isSessionError(result.error)) {
    const isUnavailable = result.error.code === 'account_unavailable';
    yield* put(signedOut(isUnavailable ? 'accountUnavailable' : 'expired'));
  }
  return result;
}
