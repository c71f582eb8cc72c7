import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { commands, type CommandRow, type UnitRow, units } from '../../db/schema/commands.js';
import { generateId } from '../../secrets.js';
import { toAcUnit, type UnitQueries } from './unitQueries.js';
import type { UnitSettings } from './unitSettings.js';

type UnitChange = Partial<UnitSettings & Pick<UnitRow, 'state' | 'lastCommandId' | 'hasReported'>>;
type NewCommand = Omit<
  typeof commands.$inferInsert,
  'sequence' | 'id' | 'siteId' | 'unitId' | 'at'
>;
interface CommandOutcome {
  result: Exclude<CommandRow['result'], 'pending'>;
  errorCode: string | null;
  isAwaitingAck: boolean;
}

/** Every write to a unit's settings or log, with the events that it causes. */
export function createCommandWriter({ db, clock, events }: Context, unitQueries: UnitQueries) {
  const selectCommand = db
    .select()
    .from(commands)
    .where(eq(commands.id, sql.placeholder('id')))
    .prepare();

  return {
    findCommand: (id: string): CommandRow | undefined => selectCommand.get({ id }),

    /** Returns the new log entry's id. */
    insertCommand(unit: UnitRow, command: NewCommand): string {
      const id = generateId();
      db.insert(commands)
        .values({ ...command, id, siteId: unit.siteId, unitId: unit.id, at: clock.now() })
        .run();
      return id;
    },

    finishCommand({ id, siteId, unitId }: CommandRow, outcome: CommandOutcome): void {
      db.update(commands)
        .set({ ...outcome, finishedAt: clock.now() })
        .where(eq(commands.id, id))
        .run();
      events.publish('commandFinished', { siteId, unitId, commandId: id, result: outcome.result });
    },

    recordLateAck({ id }: CommandRow): void {
      db.update(commands).set({ isAwaitingAck: false }).where(eq(commands.id, id)).run();
    },

    updateUnit(unitId: string, change: UnitChange): void {
      db.update(units)
        .set({ ...change, updatedAt: clock.now() })
        .where(eq(units.id, unitId))
        .run();
      const record = unitQueries.findUnitRecord(unitId);
      if (record)
        events.publish('unitChanged', { siteId: record.unit.siteId, unit: toAcUnit(record) });
    },
  };
}

export type CommandWriter = ReturnType<typeof createCommandWriter>;
