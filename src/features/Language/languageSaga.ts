import { createAction } from '@reduxjs/toolkit';
import { call, put, select, takeEvery, takeLatest } from 'typed-redux-saga';

import { getServices } from '~common/sagas/getServices';
import { i18n } from '~common/translations/i18n';
import { callApi } from '~features/Api/callApi';
import { refetchRequested } from '~features/Connectivity/connectivitySlice';
import { selectMe } from '~features/Site/siteSelectors';
import { meUpdated, siteLoaded } from '~features/Site/siteSlice';

import { findSupportedLanguage, getCurrentLanguage } from './currentLanguage';
import { languageSelected } from './languageActions';

const STORAGE_KEY = 'language';

const languageApplied = createAction('language/applied');

/** Applies the language chosen in Settings, or else the phone's first supported language. */
export function* restoreLanguage() {
  const { storage, locale } = yield* getServices();
  const storedLanguage = yield* call(storage.read, STORAGE_KEY);
  const language = findSupportedLanguage([storedLanguage, ...locale.getLanguageCodes()]);
  yield* call(() => i18n.changeLanguage(language));
}

function* applyLanguage({ payload: language }: ReturnType<typeof languageSelected>) {
  const { storage } = yield* getServices();
  yield* call(() => i18n.changeLanguage(language));
  yield* call(storage.write, STORAGE_KEY, language);
  yield* put(languageApplied());
}

/** The server writes notifications, suggestions and thread messages in the account's locale. */
function* syncAccountLocale() {
  const me = yield* select(selectMe);
  const locale = getCurrentLanguage();
  if (!me || me.locale === locale) return;

  const result = yield* callApi('PATCH /me', { body: { locale } });
  if (!result.ok) return;
  yield* put(meUpdated(result.data));
  yield* put(refetchRequested());
}

export function* languageSaga() {
  yield* takeEvery(languageSelected, applyLanguage);
  yield* takeLatest([languageApplied, siteLoaded], syncAccountLocale);
}
