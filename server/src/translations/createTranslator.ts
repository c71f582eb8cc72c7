import { createInstance } from 'i18next';

import type { Locale } from './locale.js';

type RemovePluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
export type TranslationValues = Record<string, string | number | null>;

/** Creates a translate function for one area. A key missing in `ko` is a type error. */
export function createTranslator<Key extends string>(resources: {
  en: Record<Key, string>;
  ko: Record<NoInfer<Key>, string>;
}) {
  const instance = createInstance();
  void instance.init({
    resources: { en: { translation: resources.en }, ko: { translation: resources.ko } },
    initAsync: false,
    keySeparator: false,
    // Results are plain text; the console's renderer escapes them for HTML.
    interpolation: { escapeValue: false },
  });

  return (locale: Locale, key: RemovePluralSuffix<Key>, values: TranslationValues = {}): string =>
    instance.t(key as string, { ...values, lng: locale });
}
