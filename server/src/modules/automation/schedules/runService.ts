import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';

import type { Context } from '../../../context.js';
import type { CoreServices } from '../../../createCoreServices.js';
import {
  type ScheduleRow,
  type ScheduleRunRow,
  scheduleRuns,
} from '../../../db/schema/automation.js';
import { commands, units } from '../../../db/schema/commands.js';
import { DAY_MS, MINUTE_MS } from '../../../durations.js';
import type { CommandRequest } from '../../commands/schemas.js';
import { isPresetDeleted } from './scheduleService.js';
import { translateSchedules } from './translations.js';

/** A command that is later than this would surprise people more than a missed one. */
export const MAX_LATENESS_MS = 15 * MINUTE_MS;
export const RUN_RETENTION_MS = 90 * DAY_MS;
/** Small enough that one batch holds the event loop for some tens of milliseconds. */
const UNITS_PER_BATCH = 50;
const BATCH_INTERVAL_MS = 50;

function createRequest({ presetId }: ScheduleRunRow, unitIds: string[]): CommandRequest {
  if (presetId === null) return { unitIds, action: 'power', power: false };
  return { unitIds, action: 'preset', presetId };
}

/** Logs each occurrence, sends its commands in batches, and reports the units it did not reach. */
export function createRunService(context: Context, core: CoreServices) {
  const { db, clock, scheduler, runTransaction } = context;

  function listRunningRuns(): ScheduleRunRow[] {
    const isRunning = eq(scheduleRuns.status, 'running');
    return db.select().from(scheduleRuns).where(isRunning).orderBy(scheduleRuns.sequence).all();
  }

  function updateRun({ sequence }: ScheduleRunRow, change: Partial<ScheduleRunRow>): void {
    db.update(scheduleRuns).set(change).where(eq(scheduleRuns.sequence, sequence)).run();
  }

  function logRun(
    { siteId, name, action, presetId }: ScheduleRow,
    run: Pick<ScheduleRunRow, 'scheduledAt' | 'status'> & Partial<ScheduleRunRow>
  ): void {
    const loggedAt = clock.now();
    const isExpired = lt(scheduleRuns.scheduledAt, loggedAt - RUN_RETENTION_MS);
    db.delete(scheduleRuns)
      .where(and(eq(scheduleRuns.siteId, siteId), isExpired))
      .run();
    db.insert(scheduleRuns)
      .values({ ...run, siteId, scheduleName: name, action, presetId, loggedAt })
      .run();
  }

  function sendBatch(run: ScheduleRunRow): void {
    if (isPresetDeleted(run) || clock.now() - run.loggedAt >= MAX_LATENESS_MS) {
      updateRun(run, { queuedUnitIds: [] });
      return;
    }
    const unitIds = run.queuedUnitIds
      .slice(0, UNITS_PER_BATCH)
      .filter(unitId => core.units.findUnitRecord(unitId));
    const origin = { source: 'schedule' as const, scheduleName: run.scheduleName };
    const commandIds = core.commands
      .sendCommands(run.siteId, createRequest(run, unitIds), origin)
      .flatMap(result => (result.result === 'pending' ? result.commandId : []));
    updateRun(run, {
      queuedUnitIds: run.queuedUnitIds.slice(UNITS_PER_BATCH),
      commandIds: [...run.commandIds, ...commandIds],
    });
  }

  /** Oldest run first, so that a unit in two runs ends in the state of the later one. */
  function sendQueuedCommands(): void {
    const run = listRunningRuns().find(({ queuedUnitIds }) => queuedUnitIds.length > 0);
    if (!run) return;
    runTransaction(() => sendBatch(run));
    scheduler.runAfter(BATCH_INTERVAL_MS, 'send scheduled commands', sendQueuedCommands);
  }

  function finishRunIfComplete(run: ScheduleRunRow): void {
    const commandIds = sql`(SELECT value FROM json_each(${JSON.stringify(run.commandIds)}))`;
    const results = db
      .select({ result: commands.result })
      .from(commands)
      .where(inArray(commands.id, commandIds))
      .all()
      .map(({ result }) => result);
    if (run.queuedUnitIds.length > 0 || results.includes('pending')) return;

    const confirmedCount = results.filter(result => result === 'ok').length;
    updateRun(run, { status: 'finished', confirmedCount, commandIds: [] });
    if (confirmedCount === run.unitCount) return;

    const values = { name: run.scheduleName, count: run.unitCount - confirmedCount };
    core.notifications.notifyManagers(run.siteId, {
      kind: 'schedule',
      target: { screen: 'control' },
      createText: locale => ({
        title: translateSchedules(locale, 'unreachedTitle', values),
        body: translateSchedules(locale, `${run.action}Body`, values),
      }),
    });
  }

  return {
    logRun,
    sendQueuedCommands,

    /** `spaceIds` is null for every space of the site. */
    queueRun(schedule: ScheduleRow, scheduledAt: number, spaceIds: string[] | null): void {
      const queuedUnitIds = db
        .select({ id: units.id })
        .from(units)
        .where(spaceIds ? inArray(units.spaceId, spaceIds) : eq(units.siteId, schedule.siteId))
        .all()
        .map(({ id }) => id);
      const unitCount = queuedUnitIds.length;
      logRun(schedule, { scheduledAt, status: 'running', queuedUnitIds, unitCount });
    },

    finishCompleteRuns(): void {
      for (const run of listRunningRuns()) runTransaction(() => finishRunIfComplete(run));
    },

    listRecentRuns(siteId: string, limit: number): ScheduleRunRow[] {
      return db
        .select()
        .from(scheduleRuns)
        .where(eq(scheduleRuns.siteId, siteId))
        .orderBy(desc(scheduleRuns.scheduledAt))
        .limit(limit)
        .all();
    },
  };
}

export type RunService = ReturnType<typeof createRunService>;
