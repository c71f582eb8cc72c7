import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';

/** An ISO 8601 string, or milliseconds since the epoch. */
export type Instant = string | number;

export interface TimeLocale {
  language: string;
  timeZone: string;
}

const FORMAT_OPTIONS = {
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  date: { month: 'short', day: 'numeric' },
  calendarDay: { year: 'numeric', month: 'numeric', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an Intl.DateTimeFormat costs far more than using one, and list rows format often.
const formatCache = new Map<string, Intl.DateTimeFormat>();

function formatInstant(at: Instant, style: keyof typeof FORMAT_OPTIONS, locale: TimeLocale) {
  const { language, timeZone } = locale;
  const cacheKey = `${style} ${language} ${timeZone}`;
  const format =
    formatCache.get(cacheKey) ??
    new Intl.DateTimeFormat(language, { ...FORMAT_OPTIONS[style], timeZone });
  formatCache.set(cacheKey, format);
  return format.format(new Date(at));
}

export const formatTime = (at: Instant, locale: TimeLocale) => formatInstant(at, 'time', locale);

export const formatDate = (at: Instant, locale: TimeLocale) => formatInstant(at, 'date', locale);

export const formatDateTime = (at: Instant, locale: TimeLocale) =>
  `${formatDate(at, locale)} ${formatTime(at, locale)}`;

/** Formats `at` as a time when it is on the same local day as `nowMs`, otherwise with its date. */
export function formatTimestamp(at: Instant, nowMs: number, locale: TimeLocale): string {
  const isToday =
    formatInstant(at, 'calendarDay', locale) === formatInstant(nowMs, 'calendarDay', locale);
  return isToday ? formatTime(at, locale) : formatDateTime(at, locale);
}

/** Formats `durationMs` in its largest whole unit, and as at least one minute. */
export function formatDuration(t: TFunction, durationMs: number): string {
  const dayCount = Math.floor(durationMs / millisecondsInDay);
  if (dayCount > 0) return t('common.time.days', { count: dayCount });
  const hourCount = Math.floor(durationMs / millisecondsInHour);
  if (hourCount > 0) return t('common.time.hours', { count: hourCount });
  const minuteCount = Math.floor(durationMs / millisecondsInMinute);
  return t('common.time.minutes', { count: Math.max(1, minuteCount) });
}

/** Formats "just now" or "12 min ago". Hermes has no Intl.RelativeTimeFormat. */
export function formatRelativeTime(t: TFunction, at: Instant, nowMs: number): string {
  const elapsedMs = nowMs - new Date(at).getTime();
  return elapsedMs < millisecondsInMinute
    ? t('common.time.justNow')
    : t('common.time.ago', { duration: formatDuration(t, elapsedMs) });
}
