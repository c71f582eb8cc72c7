import { eq, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Context } from '../../context.js';
import { commands, type CommandRow, type UnitRow, units } from '../../db/schema/commands.js';
import { devices } from '../../db/schema/devices.js';
import { requireRecord } from '../../problem.js';
import { formatTimestamp } from '../../validation.js';
import type { AcUnit, UnavailableReason } from './schemas.js';

const hubs = alias(devices, 'hubs');

/** A unit with the rows that decide its availability and target. */
export interface UnitRecord {
  unit: UnitRow;
  controller: { isOnline: boolean; isInFault: boolean };
  hub: { id: string; isOnline: boolean };
  lastCommand: Pick<CommandRow, 'id' | 'payload' | 'result' | 'errorCode' | 'finishedAt'> | null;
}

function getUnavailableReason({ unit, controller, hub }: UnitRecord): UnavailableReason | null {
  if (controller.isInFault) return 'controller_fault';
  if (!hub.isOnline) return 'hub_offline';
  // A command holds every setting, so before the unit's first report it would send the defaults.
  return controller.isOnline && unit.hasReported ? null : 'controller_offline';
}

export function toAcUnit(record: UnitRecord): AcUnit {
  const { unit, lastCommand } = record;
  return {
    id: unit.id,
    spaceId: unit.spaceId,
    controllerId: unit.controllerId,
    name: unit.name,
    power: unit.power,
    mode: unit.mode,
    setpointC: unit.setpointC,
    fan: unit.fan,
    setpointStepC: unit.setpointStepC,
    state: unit.state,
    targetState: lastCommand?.result === 'pending' ? lastCommand.payload : null,
    lastCommand: lastCommand && {
      id: lastCommand.id,
      result: lastCommand.result,
      errorCode: lastCommand.errorCode,
    },
    unavailableReason: getUnavailableReason(record),
    updatedAt: formatTimestamp(unit.updatedAt),
  };
}

export function createUnitQueries({ db }: Context) {
  const { id: commandId, payload, result, errorCode, finishedAt } = commands;
  const prepareSelect = (condition: SQL | undefined) =>
    db
      .select({
        unit: units,
        controller: { isOnline: devices.isOnline, isInFault: devices.isInFault },
        hub: { id: hubs.id, isOnline: hubs.isOnline },
        lastCommand: { id: commandId, payload, result, errorCode, finishedAt },
      })
      .from(units)
      .innerJoin(devices, eq(devices.id, units.controllerId))
      .innerJoin(hubs, eq(hubs.id, devices.hubId))
      .leftJoin(commands, eq(commands.id, units.lastCommandId))
      .where(condition)
      .orderBy(units.name)
      .prepare();

  const idPlaceholder = sql.placeholder('id');
  const selectById = prepareSelect(eq(units.id, idPlaceholder));
  const selectBySite = prepareSelect(eq(units.siteId, idPlaceholder));
  const selectBySpace = prepareSelect(eq(units.spaceId, idPlaceholder));
  const selectByDevice = prepareSelect(
    or(eq(devices.id, idPlaceholder), eq(devices.hubId, idPlaceholder))
  );

  return {
    /** Not scoped by site: for ids that come from the database, not from a caller. */
    findUnitRecord: (id: string): UnitRecord | undefined => selectById.get({ id }),
    getSiteUnitRecord(siteId: string, id: string): UnitRecord {
      const record = selectById.get({ id });
      return requireRecord(record?.unit.siteId === siteId ? record : undefined, 'unit', id);
    },
    getHubUnitRecord(hubId: string, id: string): UnitRecord {
      const record = selectById.get({ id });
      return requireRecord(record?.hub.id === hubId ? record : undefined, 'unit', id);
    },
    listSiteUnits: (id: string): AcUnit[] => selectBySite.all({ id }).map(toAcUnit),
    listSpaceUnits: (id: string): AcUnit[] => selectBySpace.all({ id }).map(toAcUnit),
    /** The units behind one controller or one hub. */
    listDeviceUnits: (id: string): AcUnit[] => selectByDevice.all({ id }).map(toAcUnit),
  };
}

export type UnitQueries = ReturnType<typeof createUnitQueries>;
