import { formatRelativeTime, formatTime, formatTimestamp } from '~common/format/times';
import { i18n } from '~common/translations/i18n';

const SEOUL = { language: 'en', timeZone: 'Asia/Seoul' };
const NOW_MS = Date.parse('2026-07-15T05:20:00Z');

describe('formatTime', () => {
  it.each([
    ['Asia/Seoul', '13:41'],
    ['America/New_York', '00:41'],
  ])('shows the time in %s', (timeZone, expected) => {
    expect(formatTime('2026-07-15T04:41:00Z', { language: 'en', timeZone })).toBe(expected);
  });
});

describe('formatTimestamp', () => {
  it("omits the date on the site's current day", () => {
    expect(formatTimestamp('2026-07-14T15:05:00Z', NOW_MS, SEOUL)).toBe('00:05');
  });

  it("adds the date before the site's midnight", () => {
    expect(formatTimestamp('2026-07-14T14:55:00Z', NOW_MS, SEOUL)).toBe('Jul 14 23:55');
  });

  it('writes the date in Korean', () => {
    const locale = { ...SEOUL, language: 'ko' };
    expect(formatTimestamp('2026-07-14T14:55:00Z', NOW_MS, locale)).toBe('7월 14일 23:55');
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2026-07-15T05:21:00Z', 'just now'],
    ['2026-07-15T05:19:01Z', 'just now'],
    ['2026-07-15T05:08:00Z', '12 min ago'],
    ['2026-07-15T02:00:00Z', '3 h ago'],
    ['2026-07-14T05:00:00Z', '1 day ago'],
  ])('formats %s as "%s"', (at, expected) => {
    expect(formatRelativeTime(i18n.getFixedT('en'), at, NOW_MS)).toBe(expected);
  });
});
