import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { type DeviceRow, devices } from '../../db/schema/devices.js';
import { type SpaceRow, spaces } from '../../db/schema/sites.js';
import { requireRecord } from '../../problem.js';
import { formatTimestamp } from '../../validation.js';
import type { AcUnit } from '../commands/schemas.js';
import type { UnitQueries } from '../commands/unitQueries.js';
import { getDeviceStatus } from '../devices/deviceView.js';
import { assessAir } from '../readings/bands.js';
import type { HistoryService } from '../readings/historyService.js';
import type { MetricValues, Reading } from '../readings/schemas.js';
import type { Space } from './schemas.js';

interface SpaceWithSensor {
  space: SpaceRow;
  sensor: DeviceRow | null;
}

type SensorValues = Pick<DeviceRow, 'id' | 'lastSeen' | 'latestValues'>;

function toLatestReading(sensor: SensorValues | null): Reading | null {
  if (!sensor?.latestValues || sensor.lastSeen === null) return null;
  return { sensorId: sensor.id, at: formatTimestamp(sensor.lastSeen), ...sensor.latestValues };
}

export function createSpaceService({ db }: Context, units: UnitQueries, history: HistoryService) {
  // The literal 'sensor' lets SQLite use the partial index; a bound parameter would not.
  const isSpaceSensor = and(eq(devices.spaceId, spaces.id), sql`${devices.kind} = 'sensor'`);
  const isInSite = eq(spaces.siteId, sql.placeholder('siteId'));

  const selectBySite = db
    .select({
      space: spaces,
      sensor: { id: devices.id, lastSeen: devices.lastSeen, latestValues: devices.latestValues },
    })
    .from(spaces)
    .leftJoin(devices, isSpaceSensor)
    .where(isInSite)
    .prepare();
  const selectById = db
    .select({ space: spaces, sensor: devices })
    .from(spaces)
    .leftJoin(devices, isSpaceSensor)
    .where(and(isInSite, eq(spaces.id, sql.placeholder('spaceId'))))
    .prepare();

  function getSpaceWithSensor(siteId: string, spaceId: string): SpaceWithSensor {
    return requireRecord(selectById.get({ siteId, spaceId }), 'space', spaceId);
  }

  function toSpace(space: SpaceRow, sensor: SensorValues | null, spaceUnits: AcUnit[]): Space {
    const latestReading = toLatestReading(sensor);
    const { metricBands, airQuality } = assessAir(latestReading);
    const sensorId = sensor?.id ?? null;
    // Spreading `space` and then adding properties takes V8's slow path, once per space.
    return {
      id: space.id,
      siteId: space.siteId,
      name: space.name,
      floor: space.floor,
      autoMode: space.autoMode,
      presetId: space.presetId,
      sensorId,
      unitIds: spaceUnits.map(unit => unit.id),
      latestReading,
      metricBands,
      airQuality,
      units: spaceUnits,
      tempTrend: history.getTempTrend(sensorId),
    };
  }

  return {
    getSpaceWithSensor,

    listSpaces(siteId: string): Space[] {
      const unitsBySpaceId = new Map<string, AcUnit[]>();
      for (const unit of units.listSiteUnits(siteId)) {
        unitsBySpaceId.set(unit.spaceId, [...(unitsBySpaceId.get(unit.spaceId) ?? []), unit]);
      }
      return selectBySite
        .all({ siteId })
        .map(({ space, sensor }) => toSpace(space, sensor, unitsBySpaceId.get(space.id) ?? []));
    },

    getSpace(siteId: string, spaceId: string): Space {
      const { space, sensor } = getSpaceWithSensor(siteId, spaceId);
      return toSpace(space, sensor, units.listSpaceUnits(spaceId));
    },

    /** Null unless the space's sensor is online, because old values must not drive a decision. */
    getCurrentValues(siteId: string, spaceId: string): MetricValues | null {
      const { sensor } = getSpaceWithSensor(siteId, spaceId);
      return sensor && getDeviceStatus(sensor) === 'online' ? sensor.latestValues : null;
    },
  };
}

export type SpaceService = ReturnType<typeof createSpaceService>;
