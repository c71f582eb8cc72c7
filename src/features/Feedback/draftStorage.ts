import { call, select } from 'typed-redux-saga';

import { getServices } from '~common/sagas/getServices';
import { selectAccountEmail } from '~features/Session/sessionSlice';

import { type Draft, hasContent } from './composerSlice';
import { selectComposer } from './feedbackSelectors';

const STORAGE_KEY = 'feedbackDraft';

interface StoredDraft {
  accountEmail: string | null;
  draft: Draft;
  /** Still true at launch when the system ended the app behind the camera or a picker. */
  isPickerOpen: boolean;
}

export function* eraseStoredDraft() {
  const { storage } = yield* getServices();
  yield* call(storage.remove, STORAGE_KEY);
}

export function* writeStoredDraft() {
  const { storage } = yield* getServices();
  const { draft, openPicker } = yield* select(selectComposer);
  const isPickerOpen = openPicker !== null;
  if (!draft || !(isPickerOpen || hasContent(draft))) return yield* eraseStoredDraft();
  const accountEmail = yield* select(selectAccountEmail);
  const entry: StoredDraft = { accountEmail, draft, isPickerOpen };
  yield* call(storage.write, STORAGE_KEY, entry);
}

export function* readStoredDraft() {
  const { storage } = yield* getServices();
  const entry = yield* call(storage.read<StoredDraft>, STORAGE_KEY);
  return entry?.accountEmail === (yield* select(selectAccountEmail)) ? entry : null;
}
