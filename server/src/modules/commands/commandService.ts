import { and, inArray, lte, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { commands, type CommandRow } from '../../db/schema/commands.js';
import { spaces } from '../../db/schema/sites.js';
import { SECOND_MS } from '../../durations.js';
import type { SiteService } from '../sites/siteService.js';
import type { CommandWriter } from './commandWriter.js';
import type { CommandRequest, UnitResult } from './schemas.js';
import { toAcUnit, type UnitQueries, type UnitRecord } from './unitQueries.js';
import { mergeSettings, pickSettings, roundSetpoint, type UnitSettings } from './unitSettings.js';

const COMMAND_TIMEOUT_MS = 15 * SECOND_MS;
/** Ends commands whose own timer was lost to a restart or a failed write. */
const RECOVERY_INTERVAL_MS = 5 * SECOND_MS;

/** Who or what sends a command, as the log shows it. */
type CommandOrigin = { source: Exclude<CommandRow['source'], 'external'> } & Partial<
  Pick<CommandRow, 'userId' | 'scheduleName' | 'autoModeReason'>
>;
type LogFields = CommandOrigin & Pick<CommandRow, 'action' | 'presetName'>;

interface Dependencies {
  sites: SiteService;
  units: UnitQueries;
  commandWriter: CommandWriter;
}

/** Sends commands, and fails those that the hub does not confirm in time. */
export function createCommandService(
  context: Context,
  { sites, units, commandWriter }: Dependencies
) {
  const { db, clock, events, scheduler, runTransaction } = context;

  function sendCommand(
    record: UnitRecord,
    change: Partial<UnitSettings>,
    logFields: LogFields
  ): UnitResult {
    const { unit, hub } = record;
    const { id: unitId, targetState, unavailableReason } = toAcUnit(record);
    const previous = targetState ?? pickSettings(unit);
    const setpointC = change.setpointC && roundSetpoint(change.setpointC, unit.setpointStepC);
    const entry = {
      ...logFields,
      previous,
      payload: mergeSettings(previous, { ...change, setpointC }),
    };

    if (unavailableReason) {
      commandWriter.insertCommand(unit, {
        ...entry,
        result: 'rejected',
        errorCode: unavailableReason,
      });
      return { unitId, result: 'skipped', reason: unavailableReason };
    }

    const commandId = commandWriter.insertCommand(unit, {
      ...entry,
      result: 'pending',
      isAwaitingAck: true,
    });
    const expiresAt = clock.now() + COMMAND_TIMEOUT_MS;
    events.publish('commandIssued', {
      hubId: hub.id,
      unitId,
      commandId,
      expiresAt,
      state: entry.payload,
    });
    commandWriter.updateUnit(unit, { state: 'pending', lastCommandId: commandId });
    return { unitId, result: 'pending', commandId };
  }

  function assignPreset(siteId: string, presetId: string, records: UnitRecord[]): void {
    const spaceIds = [...new Set(records.map(({ unit }) => unit.spaceId))];
    const { changes } = db
      .update(spaces)
      .set({ presetId })
      .where(and(inArray(spaces.id, spaceIds), sql`${spaces.presetId} IS NOT ${presetId}`))
      .run();
    if (changes > 0) events.publish('siteChanged', { siteId, affectsManagersOnly: true });
  }

  function expireCommands(sentUntil: number): void {
    const isExpired = and(sql`${commands.result} = 'pending'`, lte(commands.at, sentUntil));
    runTransaction(() => {
      for (const command of db.select().from(commands).where(isExpired).all()) {
        commandWriter.finishCommand(command, {
          result: 'timeout',
          errorCode: null,
          isAwaitingAck: true,
        });
        const unit = units.findUnitRecord(command.unitId)?.unit;
        if (unit?.lastCommandId === command.id) commandWriter.updateUnit(unit, { state: 'failed' });
      }
    });
  }

  return {
    start(): void {
      const expireOverdueCommands = () => expireCommands(clock.now() - COMMAND_TIMEOUT_MS);
      expireOverdueCommands();
      scheduler.runEvery(RECOVERY_INTERVAL_MS, 'expire overdue commands', expireOverdueCommands);

      // A unit's `unavailableReason` follows its controller and hub.
      events.subscribe('deviceChanged', ({ device: { id, kind, siteId } }) => {
        if (kind === 'sensor') return;
        for (const unit of units.listDeviceUnits(id))
          events.publish('unitChanged', { siteId, unit });
      });
    },

    /** Returns one result per unit. An unknown unit or preset throws, and nothing is sent. */
    sendCommands(siteId: string, request: CommandRequest, origin: CommandOrigin): UnitResult[] {
      const results = runTransaction(() => {
        const records = request.unitIds.map(unitId => units.getSiteUnitRecord(siteId, unitId));
        const logFields = { ...origin, action: request.action, presetName: null };
        if (request.action !== 'preset') {
          return records.map(record => sendCommand(record, request, logFields));
        }

        const { id, name, mode, setpointC, fan } = sites.getPreset(siteId, request.presetId);
        assignPreset(siteId, id, records);
        const change = { power: true, mode, setpointC, fan };
        return records.map(record =>
          sendCommand(record, change, { ...logFields, presetName: name })
        );
      });

      const sentAt = clock.now();
      scheduler.runAfter(COMMAND_TIMEOUT_MS, 'expire commands', () => expireCommands(sentAt));
      return results;
    },
  };
}

export type CommandService = ReturnType<typeof createCommandService>;
