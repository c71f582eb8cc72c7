import { i18n, type Language, LANGUAGES } from '~common/translations/i18n';

const isLanguage = (code: unknown): code is Language =>
  LANGUAGES.some(language => language === code);

/** Returns the first of `codes` that the app is translated into, or English. */
export const findSupportedLanguage = (codes: unknown[]): Language => codes.find(isLanguage) ?? 'en';

export const getCurrentLanguage = () => findSupportedLanguage([i18n.language]);
