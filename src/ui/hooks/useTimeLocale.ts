import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeLocale } from '~common/format/times';
import { selectTimeZone } from '~features/Site/siteSelectors';

import { useAppSelector } from './useAppSelector';

/** Times are shown in the site's time zone, wherever the phone is. */
export function useTimeLocale(): TimeLocale {
  const { language } = useTranslation().i18n;
  const timeZone = useAppSelector(selectTimeZone);
  return useMemo(() => ({ language, timeZone }), [language, timeZone]);
}
