import { and, eq, gte } from 'drizzle-orm';

import type { Context } from '../../../context.js';
import { type HolidayRow, holidays } from '../../../db/schema/automation.js';
import { InvalidFieldsError } from '../../../fieldErrors.js';
import { formatLocalDate } from '../../../localTime.js';
import { requireRecord } from '../../../problem.js';
import { generateId } from '../../../secrets.js';
import type { Site } from '../../sites/schemas.js';
import type { ZonedSchedule } from './occurrences.js';

type ZonedSite = Pick<Site, 'id' | 'timezone'>;

export function createHolidayService({ db, clock, events }: Context) {
  const getCurrentDate = (site: ZonedSite) => formatLocalDate(clock.now(), site.timezone);

  return {
    listUpcomingHolidays(site: ZonedSite): HolidayRow[] {
      const isUpcoming = and(
        eq(holidays.siteId, site.id),
        gte(holidays.date, getCurrentDate(site))
      );
      return db.select().from(holidays).where(isUpcoming).orderBy(holidays.date).all();
    },

    createHoliday(site: ZonedSite, { date, name }: Pick<HolidayRow, 'date' | 'name'>): void {
      if (date < getCurrentDate(site))
        throw new InvalidFieldsError({ date: { code: 'too_small' } });
      const { changes } = db
        .insert(holidays)
        .values({ id: generateId(), siteId: site.id, date, name })
        .onConflictDoNothing()
        .run();
      if (changes === 0) throw new InvalidFieldsError({ date: { code: 'duplicate' } });
      events.publish('siteChanged', { siteId: site.id, affectsManagersOnly: true });
    },

    deleteHoliday(siteId: string, id: string): void {
      const isRequested = and(eq(holidays.siteId, siteId), eq(holidays.id, id));
      const deleted = db.delete(holidays).where(isRequested).returning().get();
      requireRecord(deleted, 'holiday', id);
      events.publish('siteChanged', { siteId, affectsManagersOnly: true });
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
