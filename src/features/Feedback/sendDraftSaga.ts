import { buffers, channel } from 'redux-saga';
import { put, select, takeEvery } from 'typed-redux-saga';

import type { FeedbackDraft } from '~common/api/types';
import { callDevice } from '~common/sagas/callDevice';
import { getServices } from '~common/sagas/getServices';
import type { LocalAttachment } from '~common/services/attachmentFileService';
import { callApi } from '~features/Api/callApi';
import { emitFeedback } from '~features/Api/emitFeedback';
import { permissionRequested } from '~features/Permissions/permissionsSlice';

import {
  attachmentChanged,
  attachmentFailed,
  draftSendFailed,
  draftSent,
  uploadProgressed,
} from './composerSlice';
import { selectComposer } from './feedbackSelectors';
import { requestThread } from './requestThreads';

/** Allows 5 MB at about 350 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

function* uploadForm(body: FormData) {
  const fractions = channel<number>(buffers.sliding(1));
  yield* takeEvery(fractions, function* (fraction) {
    yield* put(uploadProgressed(fraction));
  });
  try {
    return yield* callApi('POST /feedback', {
      body,
      timeoutMs: UPLOAD_TIMEOUT_MS,
      onUploadProgress: fractions.put,
    });
  } finally {
    fractions.close();
  }
}

/** Returns null when the attachment's file cannot be read. */
function* createForm(fields: Required<FeedbackDraft>, attachment: LocalAttachment) {
  const { attachmentFiles } = yield* getServices();
  const part = yield* callDevice('attachmentFiles.createFormPart', () =>
    attachmentFiles.createFormPart(attachment)
  );
  if (!part.ok) return null;
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('attachment', part.value);
  return form;
}

export function* sendDraft() {
  const { haptics } = yield* getServices();
  const { draft } = yield* select(selectComposer);
  // Send can still be tapped while the screen of a sent or discarded draft closes.
  if (!draft?.values.spaceId || !draft.values.kind) return;
  const { spaceId, kind, comment } = draft.values;
  const fields = { id: draft.id, spaceId, kind, comment: comment.trim() };

  const form = draft.attachment && (yield* createForm(fields, draft.attachment));
  if (draft.attachment && !form) {
    yield* put(attachmentChanged(null));
    yield* put(attachmentFailed('unreadable'));
    return;
  }

  const result = yield* requestThread(form ? uploadForm(form) : emitFeedback(fields));
  haptics.play(result.ok ? 'success' : 'error');
  yield* put(result.ok ? draftSent(result.data.id) : draftSendFailed(result.error));
  // Waiting for a reply is the first use of notifications after they were skipped.
  if (result.ok) yield* put(permissionRequested('notifications'));
}
