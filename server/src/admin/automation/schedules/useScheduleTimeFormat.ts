import { requireSite } from '../../http/pageState.js';
import { usePage } from '../../ui/pageContext.js';

/** Formats an instant with its weekday, in the site's time zone. */
export function useScheduleTimeFormat(): Intl.DateTimeFormat {
  const page = usePage();
  return new Intl.DateTimeFormat(page.locale, {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone: requireSite(page).timezone,
  });
}
