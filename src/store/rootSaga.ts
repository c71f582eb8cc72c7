import { call, fork, race, take, takeLatest } from 'typed-redux-saga';

import { automationSaga } from '~features/Automation/automationSaga';
import { cacheSaga } from '~features/Cache/cacheSaga';
import { commandsSaga } from '~features/Commands/commandsSaga';
import { connectivitySaga } from '~features/Connectivity/connectivitySaga';
import { feedbackSaga } from '~features/Feedback/feedbackSaga';
import { languageSaga, restoreLanguage } from '~features/Language/languageSaga';
import { notificationsSaga } from '~features/Notifications/notificationsSaga';
import { permissionsSaga } from '~features/Permissions/permissionsSaga';
import { readingsSaga } from '~features/Readings/readingsSaga';
import { realtimeSaga } from '~features/Realtime/realtimeSaga';
import { accessSaga } from '~features/Session/accessSaga';
import { sessionSaga } from '~features/Session/sessionSaga';
import { type Credentials, signedIn, signedOut } from '~features/Session/sessionSlice';
import { signInSaga } from '~features/Session/signInSaga';
import { siteSaga } from '~features/Site/siteSaga';

function* runAccountSagas({ email, token }: Credentials) {
  yield* fork(siteSaga);
  yield* fork(accessSaga);
  yield* fork(cacheSaga, email);
  yield* fork(languageSaga);
  yield* fork(readingsSaga);
  yield* fork(commandsSaga);
  yield* fork(automationSaga);
  yield* fork(feedbackSaga);
  yield* fork(notificationsSaga);
  // Last, so that every saga above is listening when the first event arrives.
  yield* fork(realtimeSaga, token);
}

export function* rootSaga() {
  yield* call(restoreLanguage);
  yield* fork(connectivitySaga);
  yield* fork(permissionsSaga);
  yield* fork(signInSaga);
  // Cancelling at sign-out keeps a late response from reaching the next account's state.
  yield* takeLatest(signedIn, function* ({ payload: credentials }) {
    yield* race([call(runAccountSagas, credentials), take(signedOut)]);
  });
  yield* fork(sessionSaga);
}
