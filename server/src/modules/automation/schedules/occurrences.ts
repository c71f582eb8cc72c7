import { Cron } from 'croner';

import type { ScheduleRow } from '../../../db/schema/automation.js';

/** ISO weekdays, Monday first. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export type ZonedSchedule = ScheduleRow & { timezone: string };

/**
 * Yields each instant later than `after` at which the schedule is due, without end. A local time
 * that a clock change skips is due when the clocks change; one that it repeats is due once.
 */
export function* generateOccurrences(
  { weekdays, localTime, timezone }: Pick<ZonedSchedule, 'weekdays' | 'localTime' | 'timezone'>,
  after: number
): Generator<number> {
  const [hour = 0, minute = 0] = localTime.split(':').map(Number);
  const cron = new Cron(`${minute} ${hour} * * ${weekdays.join(',')}`, { timezone });
  for (let next = cron.nextRun(new Date(after)); next; next = cron.nextRun(next)) {
    yield next.getTime();
  }
}
