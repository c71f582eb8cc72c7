import { and, avg, desc, eq, gt, ne, or, sql } from 'drizzle-orm';

import type { Context } from '../../../context.js';
import { controllerStates } from '../../../db/schema/automation.js';
import { commands } from '../../../db/schema/commands.js';
import { feedback, feedbackSubmissions } from '../../../db/schema/feedback.js';
import { readings } from '../../../db/schema/readings.js';
import { presets } from '../../../db/schema/sites.js';
import type { ControlledMode } from '../schemas.js';
import { type ControllerState, EVALUATION_INTERVAL_MS } from './controller.js';
import { MAX_VOTE_AGE_MS, type Vote } from './preference.js';
import { summarizeHistory, type UnitHistory } from './unitHistory.js';

/** More than auto mode and schedules can add during one manual pause. */
const RECENT_COMMAND_COUNT = 20;

export function createAutoModeQueries({ db, clock }: Context) {
  const idPlaceholder = sql.placeholder('id');
  const modePlaceholder = sql.placeholder('mode');
  const sincePlaceholder = sql.placeholder('since');

  const selectPreset = db.select().from(presets).where(eq(presets.id, idPlaceholder)).prepare();

  const selectMeans = db
    .select({
      roomTempC: avg(readings.tempC).mapWith((mean): number | null => Number(mean)),
      humidityPct: avg(readings.humidityPct).mapWith((mean): number | null => Number(mean)),
    })
    .from(readings)
    .where(and(eq(readings.sensorId, idPlaceholder), gt(readings.at, sincePlaceholder)))
    .prepare();

  const { kind, at: submittedAt, runningMode } = feedbackSubmissions;
  const selectSubmissions = db
    .select({ personId: feedback.authorId, kind, at: submittedAt })
    .from(feedback)
    .innerJoin(feedbackSubmissions, eq(feedbackSubmissions.feedbackId, feedback.id))
    .where(
      and(
        eq(feedback.spaceId, idPlaceholder),
        ne(feedback.state, 'dismissed'),
        eq(runningMode, modePlaceholder),
        gt(submittedAt, sincePlaceholder)
      )
    )
    .prepare();

  // A rejected command changed nothing, but auto mode's own still counts towards its rate limit.
  const { source, action, result, previous, payload, at } = commands;
  const selectLog = db
    .select({ source, action, result, previous, payload, at })
    .from(commands)
    .where(and(eq(commands.unitId, idPlaceholder), or(ne(result, 'rejected'), eq(source, 'auto'))))
    .orderBy(desc(commands.sequence))
    .limit(RECENT_COMMAND_COUNT)
    .prepare();

  const selectState = db
    .select()
    .from(controllerStates)
    .where(
      and(eq(controllerStates.unitId, idPlaceholder), eq(controllerStates.mode, modePlaceholder))
    )
    .prepare();

  return {
    findPreset: (id: string | null) => selectPreset.get({ id }),

    findRecentMeans: (sensorId: string) =>
      selectMeans.get({ id: sensorId, since: clock.now() - EVALUATION_INTERVAL_MS }),

    listVotes(spaceId: string, mode: ControlledMode): Vote[] {
      return selectSubmissions
        .all({ id: spaceId, mode, since: clock.now() - MAX_VOTE_AGE_MS })
        .filter((submission): submission is Vote => submission.kind !== 'stuffy');
    },

    getUnitHistory: (unitId: string): UnitHistory =>
      summarizeHistory(selectLog.all({ id: unitId })),

    findState: (unitId: string, mode: ControlledMode) => selectState.get({ id: unitId, mode }),

    storeState(unitId: string, mode: ControlledMode, state: ControllerState): void {
      const values = { ...state, evaluatedAt: clock.now() };
      db.insert(controllerStates)
        .values({ ...values, unitId, mode })
        .onConflictDoUpdate({
          target: [controllerStates.unitId, controllerStates.mode],
          set: values,
        })
        .run();
    },
  };
}

export type AutoModeQueries = ReturnType<typeof createAutoModeQueries>;
