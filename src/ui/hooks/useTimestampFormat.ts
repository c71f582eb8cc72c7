import { formatTimestamp, type Instant } from '~common/format/times';

import { useNow } from './useNow';
import { useTimeLocale } from './useTimeLocale';

/** Returns a function that formats a time as `13:41` on the site's current day, else with its date. */
export function useTimestampFormat() {
  const locale = useTimeLocale();
  const nowMs = useNow();
  return (at: Instant) => formatTimestamp(at, nowMs, locale);
}
