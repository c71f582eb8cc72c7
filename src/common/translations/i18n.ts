import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'ko'] as const;

export type Language = (typeof LANGUAGES)[number];

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so i18next selects `_one` or `_other` in every language there.
// Korean plural keys therefore need both suffixes.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: LANGUAGES,
  initAsync: false,
  // React renders strings as text, so escaping would display entities such as `&amp;`.
  interpolation: { escapeValue: false },
});
