import type { Context } from '../../../context.js';
import { SECOND_MS } from '../../../durations.js';
import type { HolidayService } from './holidayService.js';
import { generateOccurrences, type ZonedSchedule } from './occurrences.js';
import { MAX_LATENESS_MS, RUN_RETENTION_MS, type RunService } from './runService.js';
import { isPresetDeleted, type ScheduleService } from './scheduleService.js';

const POLL_INTERVAL_MS = 10 * SECOND_MS;
/** Every hub is disconnected when the server starts, so an immediate run would reach no unit. */
const HUB_RECONNECT_DELAY_MS = 30 * SECOND_MS;

interface Dependencies {
  schedules: ScheduleService;
  holidays: HolidayService;
  runs: RunService;
}

/** Starts each due occurrence exactly once, or logs why it did not run. */
export function createScheduleTimer(
  { clock, scheduler, runTransaction }: Context,
  { schedules, holidays, runs }: Dependencies
) {
  function listDueOccurrences(schedule: ZonedSchedule) {
    const after = Math.max(schedule.processedUntil, clock.now() - RUN_RETENTION_MS);
    const occurrences = [];
    for (const scheduledAt of generateOccurrences(schedule, after)) {
      if (scheduledAt > clock.now()) break;
      occurrences.push({ schedule, scheduledAt });
    }
    return occurrences;
  }

  function findSkipStatus(schedule: ZonedSchedule, scheduledAt: number, availableAt: number) {
    if (holidays.isSkippedForHoliday(schedule, scheduledAt)) return 'holiday';
    if (isPresetDeleted(schedule)) return 'preset_deleted';
    return availableAt - scheduledAt >= MAX_LATENESS_MS ? 'missed' : null;
  }

  /** Lateness is measured at `availableAt`. */
  function processSchedules(availableAt: number): void {
    const occurrences = schedules
      .listEnabledSchedules()
      .flatMap(listDueOccurrences)
      .toSorted((left, right) => left.scheduledAt - right.scheduledAt);

    runTransaction(() => {
      for (const { schedule, scheduledAt } of occurrences) {
        schedules.markProcessed(schedule.id, scheduledAt);
        const status = findSkipStatus(schedule, scheduledAt, availableAt);
        if (status) runs.logRun(schedule, { scheduledAt, status });
        else runs.queueRun(schedule, scheduledAt, schedules.listSpaceIds(schedule));
      }
    });
    runs.sendQueuedCommands();
    runs.finishCompleteRuns();
  }

  return {
    start(): void {
      scheduler.runAfter(HUB_RECONNECT_DELAY_MS, 'resume schedules', () => {
        scheduler.runEvery(POLL_INTERVAL_MS, 'poll schedules', () => processSchedules(clock.now()));
        processSchedules(clock.now() - HUB_RECONNECT_DELAY_MS);
      });
    },
  };
}
