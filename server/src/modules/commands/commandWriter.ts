import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { commands, type CommandRow, type UnitRow } from '../../db/schema/commands.js';
import { generateId } from '../../secrets.js';
import { toAcUnit, type UnitQueries } from './unitQueries.js';
import type { UnitSettings } from './unitSettings.js';

type UnitChange = Partial<UnitSettings & Pick<UnitRow, 'state' | 'lastCommandId' | 'hasReported'>>;
type NewCommand = Omit<
  typeof commands.$inferInsert,
  'sequence' | 'id' | 'siteId' | 'unitId' | 'at' | 'finishedAt'
>;
interface CommandOutcome {
  result: Exclude<CommandRow['result'], 'pending'>;
  errorCode: string | null;
  isAwaitingAck: boolean;
}

// Prepared once, because building a query costs more than running it and a bulk command runs 400.
const INSERT_COMMAND = `
  INSERT INTO commands (id, siteId, unitId, userId, source, action, previous, payload, presetName,
    scheduleName, autoModeReason, result, errorCode, at, isAwaitingAck)
  VALUES (:id, :siteId, :unitId, :userId, :source, :action, :previous, :payload, :presetName,
    :scheduleName, :autoModeReason, :result, :errorCode, :at, :isAwaitingAck)`;

const FINISH_COMMAND = `
  UPDATE commands SET result = ?, errorCode = ?, isAwaitingAck = ?, finishedAt = ? WHERE id = ?`;

const UPDATE_UNIT = `
  UPDATE units SET power = :power, mode = :mode, setpointC = :setpointC, fan = :fan, state = :state,
    hasReported = :hasReported, lastCommandId = :lastCommandId, updatedAt = :updatedAt
  WHERE id = :id`;

/** Every write to a unit's settings or log, with the events that it causes. */
export function createCommandWriter({ db, clock, events }: Context, unitQueries: UnitQueries) {
  const selectCommand = db
    .select()
    .from(commands)
    .where(eq(commands.id, sql.placeholder('id')))
    .prepare();
  const insertCommandRow = db.$client.prepare(INSERT_COMMAND);
  const finishCommandRow = db.$client.prepare(FINISH_COMMAND);
  const updateUnitRow = db.$client.prepare(UPDATE_UNIT);

  return {
    findCommand: (id: string): CommandRow | undefined => selectCommand.get({ id }),

    /** Returns the new log entry's id. */
    insertCommand(unit: UnitRow, command: NewCommand): string {
      const id = generateId();
      insertCommandRow.run({
        id,
        siteId: unit.siteId,
        unitId: unit.id,
        userId: command.userId,
        source: command.source,
        action: command.action,
        previous: JSON.stringify(command.previous),
        payload: JSON.stringify(command.payload),
        presetName: command.presetName,
        scheduleName: command.scheduleName,
        autoModeReason: command.autoModeReason && JSON.stringify(command.autoModeReason),
        result: command.result,
        errorCode: command.errorCode,
        at: clock.now(),
        isAwaitingAck: Number(command.isAwaitingAck ?? false),
      });
      return id;
    },

    finishCommand({ id, siteId, unitId }: CommandRow, outcome: CommandOutcome): void {
      const { result, errorCode, isAwaitingAck } = outcome;
      finishCommandRow.run(result, errorCode, Number(isAwaitingAck), clock.now(), id);
      events.publish('commandFinished', { siteId, unitId, commandId: id, result });
    },

    recordLateAck({ id }: CommandRow): void {
      db.update(commands).set({ isAwaitingAck: false }).where(eq(commands.id, id)).run();
    },

    /** `unit` must be the row as it is now, because its other values are written back. */
    updateUnit(unit: UnitRow, change: UnitChange): void {
      const row = { ...unit, ...change, updatedAt: clock.now() };
      updateUnitRow.run({ ...row, power: Number(row.power), hasReported: Number(row.hasReported) });
      const record = unitQueries.findUnitRecord(unit.id);
      if (record)
        events.publish('unitChanged', { siteId: record.unit.siteId, unit: toAcUnit(record) });
    },
  };
}

export type CommandWriter = ReturnType<typeof createCommandWriter>;
