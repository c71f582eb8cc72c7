import { debounce, fork, takeEvery, takeLeading } from 'typed-redux-saga';

import { callDevice } from '~common/sagas/callDevice';
import { getServices } from '~common/sagas/getServices';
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

export function* feedbackSaga() {
  yield* fork(threadListSaga);
  yield* fork(conversationSaga);
  yield* fork(callAtSignOut, eraseAccountData);

  yield* takeLeading(attachmentRequested, pickAttachment);
  yield* takeLeading(draftSubmitted, sendDraft);
  yield* debounce(DRAFT_WRITE_DELAY_MS, draftEdited, writeStoredDraft);
  yield* takeEvery(
    [attachmentChanged, pickerClosed, draftSubmitted, draftSent, draftDiscarded],
    writeStoredDraft
  );
  yield* fork(restoreDraft);
}
