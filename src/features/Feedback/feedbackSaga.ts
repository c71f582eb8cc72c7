import { delay, fork, race, take, takeEvery, takeLatest, takeLeading } from 'typed-redux-saga';

import { callDevice } from '~common/sagas/callDevice';
import { getServices } from '~common/sagas/getServices';
import { foregroundChanged } from '~features/Connectivity/connectivitySlice';
import { callAtSignOut } from '~features/Session/callAtSignOut';

import { pickAttachment, restoreDraft } from './attachmentSaga';
import {
  attachmentChanged,
  attachmentRequested,
  draftDiscarded,
  draftEdited,
  draftSent,
  draftSubmitted,
  pickerClosed,
} from './composerSlice';
import { conversationSaga } from './conversationSaga';
import { eraseStoredDraft, writeStoredDraft } from './draftStorage';
import { sendDraft } from './sendDraftSaga';
import { threadListSaga } from './threadListSaga';

const DRAFT_WRITE_DELAY_MS = 400;

function* eraseAccountData() {
  const { attachmentFiles } = yield* getServices();
  yield* eraseStoredDraft();
  yield* callDevice('attachmentFiles.eraseAll', attachmentFiles.eraseAll);
}

function* writeDraftWhenIdle() {
  // Timers stop in the background, where the system may end the app.
  yield* race([delay(DRAFT_WRITE_DELAY_MS), take(foregroundChanged)]);
  yield* writeStoredDraft();
}

export function* feedbackSaga() {
  yield* fork(threadListSaga);
  yield* fork(conversationSaga);
  yield* fork(callAtSignOut, eraseAccountData);

  yield* takeLeading(attachmentRequested, pickAttachment);
  yield* takeLeading(draftSubmitted, sendDraft);
  yield* takeLatest(draftEdited, writeDraftWhenIdle);
  yield* takeEvery(
    [attachmentChanged, pickerClosed, draftSubmitted, draftSent, draftDiscarded],
    writeStoredDraft
  );
  yield* fork(restoreDraft);
}
