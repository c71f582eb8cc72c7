import { call, put, select, takeLatest } from 'typed-redux-saga';

import { callApi } from '~features/Api/callApi';
import { getCurrentLanguage } from '~features/Language/currentLanguage';

import { startSession } from './sessionSaga';
import { signedOut } from './sessionSlice';
import {
  codeRequested,
  codeSent,
  codeSubmitted,
  emailStepReopened,
  selectSignIn,
  signInFailed,
} from './signInSlice';

function* requestCode(email: string) {
  const result = yield* callApi('POST /auth/code', {
    body: { email, locale: getCurrentLanguage() },
  });
  yield* put(result.ok ? codeSent() : signInFailed(result.error));
}

function* verifyCode(code: string) {
  const { email } = yield* select(selectSignIn);
  const result = yield* callApi('POST /auth/verify', { body: { email, code } });
  if (result.ok) {
    yield* call(startSession, { email, token: result.data.token });
  } else if (result.error.code === 'account_unavailable') {
    yield* put(signedOut('accountUnavailable'));
  } else {
    yield* put(signInFailed(result.error));
  }
}

export function* signInSaga() {
  // One watcher, so that returning to the e-mail step cancels the request in flight.
  yield* takeLatest([codeRequested, codeSubmitted, emailStepReopened], function* (action) {
    if (codeRequested.match(action)) yield* call(requestCode, action.payload);
    if (codeSubmitted.match(action)) yield* call(verifyCode, action.payload);
  });
}
