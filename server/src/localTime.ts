import { TZDate } from '@date-fns/tz';

export interface TimeRange {
  startAt: number;
  /** Exclusive. */
  endAt: number;
}

/** Creating a format costs far more than using it. */
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns a time such as "2027-07-14 14:20:00", which spreadsheets parse. */
export function formatLocalTime(epochMs: number, timeZone: string): string {
  let format = formatsByTimeZone.get(timeZone);
  if (!format) {
    // Swedish is a locale whose short format is ISO 8601.
    format = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'medium',
    });
    formatsByTimeZone.set(timeZone, format);
  }
  return format.format(epochMs);
}

/** Returns a date such as "2027-07-14". */
export function formatLocalDate(epochMs: number, timeZone: string): string {
  return formatLocalTime(epochMs, timeZone).slice(0, 'yyyy-mm-dd'.length);
}

function getStartOfDay(isoDate: string, dayOffset: number, timeZone: string): number {
  const date = new Date(isoDate);
  const day = date.getUTCDate() + dayOffset;
  return new TZDate(date.getUTCFullYear(), date.getUTCMonth(), day, timeZone).getTime();
}

/** Converts two inclusive calendar dates in `timeZone`. */
export function toTimeRange(firstDate: string, lastDate: string, timeZone: string): TimeRange {
  return {
    startAt: getStartOfDay(firstDate, 0, timeZone),
    endAt: getStartOfDay(lastDate, 1, timeZone),
  };
}
