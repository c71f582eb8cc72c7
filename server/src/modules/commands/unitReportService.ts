import { and, desc, eq, gt, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { commands, type CommandRow, type UnitRow } from '../../db/schema/commands.js';
import { MINUTE_MS } from '../../durations.js';
import { ProblemError } from '../../problem.js';
import type { CommandWriter } from './commandWriter.js';
import type { UnitRecord } from './unitQueries.js';
import {
  listChangedSettings,
  mergeSettings,
  pickSettings,
  type UnitSettings,
} from './unitSettings.js';

/** How long `confirmed` and `failed` stay visible. */
const OUTCOME_DISPLAY_MS = MINUTE_MS;
/** How long after sending a slow unit's change still counts as the command's effect. */
const LATE_EFFECT_WINDOW_MS = 5 * MINUTE_MS;
const RECENT_COMMAND_COUNT = 10;

interface Acknowledgement {
  commandId: string;
  result: 'ok' | 'rejected';
  state?: Partial<UnitSettings>;
  errorCode?: string;
}

/** Applies state reports and acknowledgements. Confirmed settings are written nowhere else. */
export function createUnitReportService({ db, clock }: Context, commandWriter: CommandWriter) {
  const selectNewerConfirmation = db
    .select({ id: commands.id })
    .from(commands)
    .where(
      and(
        eq(commands.unitId, sql.placeholder('unitId')),
        gt(commands.sequence, sql.placeholder('sequence')),
        eq(commands.result, 'ok')
      )
    )
    .prepare();

  /** True when every changed setting is one that a recent, unacknowledged command asked for. */
  function isCausedByCommand(unit: UnitRow, reported: UnitSettings): boolean {
    const unacknowledged = db
      .select()
      .from(commands)
      .where(eq(commands.unitId, unit.id))
      .orderBy(desc(commands.sequence))
      .limit(RECENT_COMMAND_COUNT)
      .all()
      .filter(
        ({ isAwaitingAck, at }) => isAwaitingAck && clock.now() - at <= LATE_EFFECT_WINDOW_MS
      );
    return listChangedSettings(unit, reported).every(name =>
      unacknowledged.some(({ payload }) => payload[name] === reported[name])
    );
  }

  function hasNewerConfirmation({ unitId, sequence }: CommandRow): boolean {
    return selectNewerConfirmation.get({ unitId, sequence }) !== undefined;
  }

  function logExternalChange(unit: UnitRow, reported: UnitSettings): void {
    const isPowerOnly = listChangedSettings(unit, reported).every(name => name === 'power');
    commandWriter.insertCommand(unit, {
      source: 'external',
      action: isPowerOnly ? 'power' : 'set',
      previous: pickSettings(unit),
      payload: reported,
      result: 'ok',
    });
  }

  function getStateAfterAck(
    unit: UnitRow,
    command: CommandRow,
    ack: Acknowledgement
  ): UnitRow['state'] {
    if (unit.lastCommandId !== command.id) return unit.state;
    if (command.result === 'pending') return ack.result === 'ok' ? 'confirmed' : 'failed';
    // The log keeps `timeout`, but the unit did respond in the end.
    return ack.result === 'ok' ? 'idle' : unit.state;
  }

  return {
    recordState({ unit, lastCommand }: UnitRecord, report: Partial<UnitSettings>): void {
      const reported = mergeSettings(unit, report);
      const isChanged = listChangedSettings(unit, reported).length > 0;
      if (isChanged && unit.hasReported && !isCausedByCommand(unit, reported)) {
        logExternalChange(unit, reported);
      }

      const finishedAt = lastCommand?.finishedAt ?? Infinity;
      const state = clock.now() - finishedAt >= OUTCOME_DISPLAY_MS ? 'idle' : unit.state;
      if (isChanged || state !== unit.state || !unit.hasReported) {
        commandWriter.updateUnit(unit, { ...reported, state, hasReported: true });
      }
    },

    recordAck({ unit }: UnitRecord, ack: Acknowledgement): void {
      const command = commandWriter.findCommand(ack.commandId);
      if (command?.unitId !== unit.id) {
        throw new ProblemError(
          'not_found',
          `commandId ${ack.commandId} was not sent to unit ${unit.id}`
        );
      }
      if (!command.isAwaitingAck) return;

      if (command.result === 'pending') {
        const errorCode = ack.result === 'rejected' ? (ack.errorCode ?? null) : null;
        commandWriter.finishCommand(command, {
          result: ack.result,
          errorCode,
          isAwaitingAck: false,
        });
      } else {
        commandWriter.recordLateAck(command);
      }

      const applied = mergeSettings(ack.result === 'ok' ? command.payload : unit, ack.state ?? {});
      const settings = hasNewerConfirmation(command) ? {} : applied;
      commandWriter.updateUnit(unit, {
        ...settings,
        state: getStateAfterAck(unit, command, ack),
      });
    },
  };
}
