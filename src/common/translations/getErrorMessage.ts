import type { TFunction } from 'i18next';

import { en } from './en';

type TranslatedErrorCode = keyof typeof en.common.errors;

const isTranslatedErrorCode = (code: string): code is TranslatedErrorCode =>
  Object.hasOwn(en.common.errors, code);

/** Translates an API error `code`. A code from a newer server gets the generic message. */
export function getErrorMessage(t: TFunction, code: string): string {
  return t(`common.errors.${isTranslatedErrorCode(code) ? code : 'unknown'}`);
}
