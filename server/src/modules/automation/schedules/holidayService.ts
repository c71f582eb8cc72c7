import { and, eq } from 'drizzle-orm';

import type { Context } from '../../../context.js';
import { type HolidayRow, holidays } from '../../../db/schema/automation.js';
import { requireRecord } from '../../../problem.js';
import { generateId } from '../../../secrets.js';
import type { HolidayInput } from './inputSchemas.js';
import { formatLocalDate, type ZonedSchedule } from './occurrences.js';

export function createHolidayService({ db, events }: Context) {
  return {
    listHolidays(siteId: string): HolidayRow[] {
      const isInSite = eq(holidays.siteId, siteId);
      return db.select().from(holidays).where(isInSite).orderBy(holidays.date).all();
    },

    /** A date that is already a holiday takes the new name. */
    saveHoliday(siteId: string, { date, name }: HolidayInput): void {
      db.insert(holidays)
        .values({ id: generateId(), siteId, date, name })
        .onConflictDoUpdate({ target: [holidays.siteId, holidays.date], set: { name } })
        .run();
      events.publish('siteChanged', { siteId, affectsManagersOnly: true });
    },

    deleteHoliday(siteId: string, id: string): HolidayRow {
      const isRequested = and(eq(holidays.siteId, siteId), eq(holidays.id, id));
      const deleted = db.delete(holidays).where(isRequested).returning().get();
      const holiday = requireRecord(deleted, 'holiday', id);
      events.publish('siteChanged', { siteId, affectsManagersOnly: true });
      return holiday;
    },

    /** An `off` entry still runs on a holiday, in case somebody came in and left a unit on. */
    isSkippedForHoliday({ siteId, action, timezone }: ZonedSchedule, at: number): boolean {
      if (action === 'off') return false;
      const date = formatLocalDate(at, timezone);
      const isOnDate = and(eq(holidays.siteId, siteId), eq(holidays.date, date));
      return db.select().from(holidays).where(isOnDate).get() !== undefined;
    },
  };
}

export type HolidayService = ReturnType<typeof createHolidayService>;
