import { TZDate } from '@date-fns/tz';

export interface TimeRange {
  startAt: number;
  /** Exclusive. */
  endAt: number;
}

/** Returns a function that formats a time as "2027-07-14 14:20:00", which spreadsheets parse. */
export function createLocalTimeFormatter(timeZone: string): (epochMs: number) => string {
  // Swedish is the locale whose short format is ISO 8601.
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return epochMs => format.format(epochMs);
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
