import { eq } from 'drizzle-orm';

import type { Context } from '../../../context.js';
import type { CoreServices } from '../../../createCoreServices.js';
import { spaces } from '../../../db/schema/sites.js';
import { MINUTE_MS } from '../../../durations.js';
import { ProblemError } from '../../../problem.js';
import { type AutoModeChange, type AutoModeStatus, isControlledMode } from '../schemas.js';
import { createAutoModeQueries } from './autoModeQueries.js';
import { explainTarget } from './comfortTarget.js';
import { evaluateController, EVALUATION_INTERVAL_MS, getPresetAdvice } from './controller.js';
import { summarizePauses } from './pauses.js';
import { createSpaceAssessor } from './spaceAssessment.js';

/** How soon a unit is evaluated after its pause or its 15 minutes end. */
const POLL_INTERVAL_MS = MINUTE_MS;
/** Each space has its own timer and transaction, so that requests are served in between. */
const SPACE_STAGGER_MS = 10;

export function createAutoModeService(context: Context, core: CoreServices) {
  const { db, clock, events, scheduler, runTransaction } = context;
  const queries = createAutoModeQueries(context);
  const assessor = createSpaceAssessor(context, core, queries);

  function evaluateSpace(siteId: string, spaceId: string): void {
    const { space, sensor } = core.spaces.getSpaceWithSensor(siteId, spaceId);
    if (!space.autoMode) return;
    const conditions = assessor.assessSpace(space, sensor);
    if (typeof conditions === 'string') return;

    for (const { unit, history, pause, state } of assessor.assessUnits(spaceId, conditions.mode)) {
      // A command from any source restarts the interval, so a preset is not changed at once.
      const lastActivityAt = Math.max(history.lastCommandAt, state?.evaluatedAt ?? -Infinity);
      if (pause || clock.now() - lastActivityAt < EVALUATION_INTERVAL_MS) continue;

      const runTimeMs = clock.now() - history.startedAt;
      const output = evaluateController(state, conditions, { ...unit, runTimeMs });
      queries.storeState(unit.id, conditions.mode, output.state);
      if (output.setpointC === unit.setpointC) continue;

      core.commands.sendCommands(
        siteId,
        { unitIds: [unit.id], action: 'set', setpointC: output.setpointC },
        { source: 'auto', autoModeReason: explainTarget(conditions) }
      );
    }
  }

  function evaluateSpaces(): void {
    const enabledSpaces = db.select().from(spaces).where(eq(spaces.autoMode, true)).all();
    enabledSpaces.forEach(({ siteId, id }, index) => {
      scheduler.runAfter(index * SPACE_STAGGER_MS, 'evaluate auto mode', () =>
        runTransaction(() => evaluateSpace(siteId, id))
      );
    });
  }

  function requireControlledPreset(siteId: string, presetId: string | null): void {
    const mode = presetId === null ? 'none' : core.sites.getPreset(siteId, presetId).mode;
    if (isControlledMode(mode)) return;
    throw new ProblemError(
      'preset_required',
      `auto mode requires a preset with mode cool or heat, received ${mode}`
    );
  }

  return {
    evaluateSpaces,

    start(): void {
      scheduler.runEvery(POLL_INTERVAL_MS, 'poll auto mode', evaluateSpaces);
    },

    setAutoMode(siteId: string, spaceId: string, change: AutoModeChange): void {
      runTransaction(() => {
        const { space } = core.spaces.getSpaceWithSensor(siteId, spaceId);
        const presetId = change.presetId ?? space.presetId;
        if (change.enabled || change.presetId) requireControlledPreset(siteId, presetId);
        if (space.autoMode === change.enabled && space.presetId === presetId) return;

        const values = { autoMode: change.enabled, presetId };
        db.update(spaces).set(values).where(eq(spaces.id, spaceId)).run();
        events.publish('siteChanged', { siteId });
        evaluateSpace(siteId, spaceId);
      });
    },

    getStatus(siteId: string, spaceId: string): AutoModeStatus {
      const { space, sensor } = core.spaces.getSpaceWithSensor(siteId, spaceId);
      if (!space.autoMode) return { state: 'off' };
      const conditions = assessor.assessSpace(space, sensor);
      if (typeof conditions === 'string') return { state: 'paused', pause: { cause: conditions } };

      const assessments = assessor.assessUnits(spaceId, conditions.mode);
      const pausedUnits = assessments.flatMap(({ unit, pause }) =>
        pause ? [{ unitId: unit.id, pause }] : []
      );
      if (pausedUnits.length === assessments.length) {
        return { state: 'paused', pause: summarizePauses(pausedUnits.map(({ pause }) => pause)) };
      }

      const presetAdvice = assessments
        .filter(({ pause }) => !pause)
        .map(({ state }) => getPresetAdvice(state, conditions.presetC))
        .find(advice => advice !== null);
      const reason = explainTarget(conditions);
      return { state: 'active', reason, pausedUnits, presetAdvice: presetAdvice ?? null };
    },
  };
}
