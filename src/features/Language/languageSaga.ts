import { createAction } from '@reduxjs/toolkit';
import { call, put, select, take, takeEvery, takeLatest } from 'typed-redux-saga';

import { getServices } from '~common/sagas/getServices';
import { i18n } from '~common/translations/i18n';
import { callApi } from '~features/Api/callApi';
import { refetchRequested } from '~features/Connectivity/connectivitySlice';
import { selectMe } from '~features/Site/siteSelectors';
import { meUpdated, siteLoaded } from '~features/Site/siteSlice';

import { findSupportedLanguage, getCurrentLanguage } from './currentLanguage';
import { languageSelected } from './languageActions';

const STORAGE_KEY = 'language';

const syncRequested = createAction('language/syncRequested');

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
  yield* put(syncRequested());
}

/** The server writes notifications, suggestions and thread messages in the account's locale. */
function* syncAccountLocale() {
  const locale = getCurrentLanguage();
  while ((yield* select(selectMe))?.locale !== locale) {
    const result = yield* callApi('PATCH /me', { body: { locale } });
    if (result.ok) {
      yield* put(meUpdated(result.data));
      yield* put(refetchRequested());
      return;
    }
    yield* take(siteLoaded);
  }
}

export function* languageSaga() {
  yield* takeEvery(languageSelected, applyLanguage);
  // Not after every load: two phones in different languages would overwrite each other forever.
  yield* takeLatest(syncRequested, syncAccountLocale);
  yield* take(siteLoaded);
  yield* put(syncRequested());
}
