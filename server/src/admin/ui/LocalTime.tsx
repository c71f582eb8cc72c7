import { formatTimestamp } from '../../validation.js';
import { requireSite } from '../http/pageState.js';
import { usePage } from './pageContext.js';

/** Creating a format costs far more than using it, and a page shows up to a hundred times. */
const formatsByKey = new Map<string, Intl.DateTimeFormat>();

function getFormat(locale: string, timeZone: string): Intl.DateTimeFormat {
  const key = `${locale} ${timeZone}`;
  const format =
    formatsByKey.get(key) ??
    new Intl.DateTimeFormat(locale, {
      timeZone,
      dateStyle: 'medium',
      timeStyle: 'medium',
      hourCycle: 'h23',
    });
  formatsByKey.set(key, format);
  return format;
}

/** Shows a time in the site's time zone. */
export function LocalTime({ at }: { at: number }) {
  const page = usePage();
  const format = getFormat(page.locale, requireSite(page).timezone);
  return <time dateTime={formatTimestamp(at)}>{format.format(at)}</time>;
}
