import { formatLocalTime } from '../../localTime.js';
import { formatTimestamp } from '../../validation.js';
import { requireSite } from '../http/pageState.js';
import { usePage } from './pageContext.js';

/** Shows a time in the site's time zone. */
export function LocalTime({ at }: { at: number }) {
  const { timezone } = requireSite(usePage());
  return <time dateTime={formatTimestamp(at)}>{formatLocalTime(at, timezone)}</time>;
}
