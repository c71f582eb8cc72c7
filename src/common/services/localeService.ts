import { getLocales } from 'expo-localization';

export interface LocaleService {
  /** Returns the phone's languages, most preferred first. */
  getLanguageCodes(): string[];
}

export const localeService: LocaleService = {
  getLanguageCodes: () => getLocales().flatMap(locale => locale.languageCode ?? []),
};
