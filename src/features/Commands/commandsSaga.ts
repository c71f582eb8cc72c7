import { fork, takeEvery, takeLatest } from 'typed-redux-saga';

import { announceEndedRequest } from './announcementSaga';
import { loadChangeLog } from './changeLogSaga';
import { changeLogRequested } from './changeLogSlice';
import { outcomesChanged, setpointEdited, unitRetryRequested } from './requestsSlice';
import { retryUnit } from './retrySaga';
import { sendSaga } from './sendSaga';
import { sendDraftSetpoint } from './setpointSaga';

export function* commandsSaga() {
  yield* fork(sendSaga);
  yield* takeEvery(setpointEdited, sendDraftSetpoint);
  yield* takeEvery(unitRetryRequested, retryUnit);
  yield* takeEvery(outcomesChanged, announceEndedRequest);
  yield* takeLatest(changeLogRequested, loadChangeLog);
}
