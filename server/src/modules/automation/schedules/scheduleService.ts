import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';

import type { Context } from '../../../context.js';
import type { CoreServices } from '../../../createCoreServices.js';
import { type ScheduleRow, schedules, scheduleSpaces } from '../../../db/schema/automation.js';
import { sites } from '../../../db/schema/sites.js';
import { requireRecord } from '../../../problem.js';
import { generateId } from '../../../secrets.js';
import { formatTimestamp } from '../../../validation.js';
import type { ScheduledAction } from '../schemas.js';
import type { HolidayService } from './holidayService.js';
import { generateOccurrences, WEEKDAYS, type ZonedSchedule } from './occurrences.js';

export type ScheduleInput = Pick<ScheduleRow, 'name' | 'weekdays' | 'localTime' | 'isEnabled'> & {
  /** Null turns the units off. */
  presetId: string | null;
  /** Null means every space of the site. */
  spaceIds: string[] | null;
};

export function isPresetDeleted({ action, presetId }: Pick<ScheduleRow, 'action' | 'presetId'>) {
  return action === 'preset' && presetId === null;
}

/** Stores the weekly entries, and says when each is next due. */
export function createScheduleService(
  { db, clock, events, runTransaction }: Context,
  core: CoreServices,
  holidays: HolidayService
) {
  /** At the same time of day, an entry for some spaces runs after a site-wide one and overrides it. */
  function selectSchedules(condition: SQL | undefined): ZonedSchedule[] {
    return db
      .select({ ...getTableColumns(schedules), timezone: sites.timezone })
      .from(schedules)
      .innerJoin(sites, eq(sites.id, schedules.siteId))
      .where(condition)
      .orderBy(schedules.localTime, desc(schedules.isSiteWide), schedules.name)
      .all();
  }

  const listSchedules = (siteId: string) => selectSchedules(eq(schedules.siteId, siteId));

  function getSchedule(siteId: string, id: string): ZonedSchedule {
    const [schedule] = selectSchedules(and(eq(schedules.siteId, siteId), eq(schedules.id, id)));
    return requireRecord(schedule, 'schedule', id);
  }

  /** Null means every space of the site. */
  function listSpaceIds({ id, isSiteWide }: ScheduleRow): string[] | null {
    if (isSiteWide) return null;
    const rows = db.select().from(scheduleSpaces).where(eq(scheduleSpaces.scheduleId, id)).all();
    return rows.map(({ spaceId }) => spaceId);
  }

  /** Null when the entry is disabled, or has lost its preset or all of its spaces. */
  function findNextRunAt(schedule: ZonedSchedule): number | null {
    if (!schedule.isEnabled || isPresetDeleted(schedule)) return null;
    if (listSpaceIds(schedule)?.length === 0) return null;
    for (const at of generateOccurrences(
      schedule,
      Math.max(clock.now(), schedule.processedUntil)
    )) {
      if (!holidays.isSkippedForHoliday(schedule, at)) return at;
    }
    return null;
  }

  function saveSchedule(siteId: string, id: string, input: ScheduleInput): void {
    const { spaceIds, ...fields } = input;
    const values = {
      ...fields,
      weekdays: WEEKDAYS.filter(weekday => input.weekdays.includes(weekday)),
      action: input.presetId === null ? ('off' as const) : ('preset' as const),
      isSiteWide: spaceIds === null,
      // Saving an entry must not start, or log as missed, an occurrence that is already past.
      processedUntil: clock.now(),
    };

    runTransaction(() => {
      if (input.presetId !== null) core.sites.getPreset(siteId, input.presetId);
      db.insert(schedules)
        .values({ ...values, id, siteId })
        .onConflictDoUpdate({ target: schedules.id, set: values })
        .run();
      db.delete(scheduleSpaces).where(eq(scheduleSpaces.scheduleId, id)).run();
      for (const spaceId of new Set(spaceIds)) {
        const { space } = core.spaces.getSpaceWithSensor(siteId, spaceId);
        db.insert(scheduleSpaces).values({ scheduleId: id, spaceId: space.id }).run();
      }
      events.publish('siteChanged', { siteId, affectsManagersOnly: true });
    });
  }

  return {
    listSchedules,
    getSchedule,
    listSpaceIds,
    findNextRunAt,
    /** Of every site. */
    listEnabledSchedules: () => selectSchedules(eq(schedules.isEnabled, true)),

    createSchedule(siteId: string, input: ScheduleInput): ZonedSchedule {
      const id = generateId();
      saveSchedule(siteId, id, input);
      return getSchedule(siteId, id);
    },

    updateSchedule(siteId: string, id: string, input: ScheduleInput): void {
      saveSchedule(siteId, getSchedule(siteId, id).id, input);
    },

    deleteSchedule(siteId: string, id: string): void {
      const schedule = getSchedule(siteId, id);
      db.delete(schedules).where(eq(schedules.id, schedule.id)).run();
      events.publish('siteChanged', { siteId, affectsManagersOnly: true });
    },

    markProcessed(id: string, processedUntil: number): void {
      db.update(schedules).set({ processedUntil }).where(eq(schedules.id, id)).run();
    },

    findNextAction(siteId: string): ScheduledAction | null {
      const [next] = listSchedules(siteId)
        .flatMap(schedule => {
          const at = findNextRunAt(schedule);
          return at === null ? [] : [{ schedule, at }];
        })
        .toSorted((left, right) => left.at - right.at);
      if (!next) return null;

      return {
        scheduleName: next.schedule.name,
        at: formatTimestamp(next.at),
        presetId: next.schedule.presetId,
        spaceIds: listSpaceIds(next.schedule),
      };
    },
  };
}

export type ScheduleService = ReturnType<typeof createScheduleService>;
