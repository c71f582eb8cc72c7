import { put } from 'typed-redux-saga';

import { callDevice } from '~common/sagas/callDevice';
import { getServices } from '~common/sagas/getServices';
import type { LocalAttachment } from '~common/services/attachmentFileService';
import { navigationRequested } from '~features/Navigation/navigationSlice';
import { ensurePermission } from '~features/Permissions/permissionsSaga';

import {
  attachmentChanged,
  attachmentFailed,
  type attachmentRequested,
  draftRestored,
  pickerClosed,
} from './composerSlice';
import { readStoredDraft, writeStoredDraft } from './draftStorage';
import { MAX_ATTACHMENT_BYTES } from './feedbackSchemas';

function* attachPickerResult(getResult: () => Promise<LocalAttachment | null>) {
  const result = yield* callDevice('picker', getResult);
  if (!result.ok) {
    yield* put(attachmentFailed('unreadable'));
  } else if (result.value) {
    const isTooLarge = result.value.sizeBytes > MAX_ATTACHMENT_BYTES;
    yield* put(isTooLarge ? attachmentFailed('tooLarge') : attachmentChanged(result.value));
  }
}

export function* pickAttachment({ payload: source }: ReturnType<typeof attachmentRequested>) {
  const { picker } = yield* getServices();
  const permission = source === 'camera' ? 'camera' : 'media';
  if (yield* ensurePermission(permission)) {
    // Android may end the app as soon as the camera covers it.
    yield* writeStoredDraft();
    yield* attachPickerResult(() => picker.pickAttachment(source));
  } else {
    yield* put(attachmentFailed(`${permission}Denied`));
  }
  yield* put(pickerClosed());
}

/** Restores the stored draft, and returns to it when the app ended behind a picker. */
export function* restoreDraft() {
  const { picker } = yield* getServices();
  const entry = yield* readStoredDraft();
  if (!entry) return;
  yield* put(draftRestored(entry.draft));
  if (!entry.isPickerOpen) return;
  yield* attachPickerResult(picker.recoverPhoto);
  yield* put(pickerClosed());
  yield* put(navigationRequested({ name: 'ComposeFeedback', params: undefined }));
}
