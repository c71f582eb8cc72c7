import { type BridgeConfig, SENSOR_KEYS } from '../config.js';
import {
  type Entities,
  type Entity,
  getListAttribute,
  isAvailable,
} from '../homeAssistant/entity.js';
import { findMetricProblem } from '../sensors/metrics.js';
import { readWeather } from '../sensors/weatherReporter.js';

interface EntityMapping {
  /** The path in the configuration file, such as `sensors.<id>.co2`. */
  key: string;
  entityId: string;
  findProblem?: (entity: Entity) => string | undefined;
}

function findWeatherProblem(entity: Entity): string | undefined {
  return isAvailable(entity) && !readWeather(entity) ? 'no temperature in °C or °F' : undefined;
}

export function listEntityMappings({ weather, sensors, units }: BridgeConfig): EntityMapping[] {
  const mappings = [
    { key: 'weather', entityId: weather, findProblem: findWeatherProblem },
    ...Object.entries(sensors).flatMap(([sensorId, sensor]) =>
      SENSOR_KEYS.map(sensorKey => ({
        key: `sensors.${sensorId}.${sensorKey}`,
        entityId: sensor[sensorKey],
        findProblem: (entity: Entity) => findMetricProblem(sensorKey, entity),
      }))
    ),
    ...Object.entries(units).map(([unitId, { entity }]) => ({
      key: `units.${unitId}.entity`,
      entityId: entity,
    })),
  ];
  return mappings.flatMap(({ entityId, ...mapping }) =>
    entityId ? [{ ...mapping, entityId }] : []
  );
}

function listFanModeProblems({ units }: BridgeConfig, entities: Entities): string[] {
  return Object.entries(units).flatMap(([unitId, unit]) => {
    const entity = entities.get(unit.entity ?? '');
    if (!entity) return [];
    const fanModes = getListAttribute(entity, 'fan_modes');
    return Object.entries(unit.fanModes)
      .filter(([, fanMode]) => !fanModes.includes(fanMode))
      .map(
        ([speed, fanMode]) =>
          `units.${unitId}.fanModes.${speed}: ${entity.entity_id} has no fan mode "${fanMode}", expected one of ${JSON.stringify(fanModes)}`
      );
  });
}

/** Returns one line for each wrong mapping, starting with its key. */
export function listMappingProblems(config: BridgeConfig, entities: Entities): string[] {
  const entityProblems = listEntityMappings(config).flatMap(({ key, entityId, findProblem }) => {
    const entity = entities.get(entityId);
    if (!entity) return [`${key}: unknown entity ${entityId}`];
    const problem = findProblem?.(entity);
    return problem ? [`${key}: ${entityId} has ${problem}`] : [];
  });
  return [...entityProblems, ...listFanModeProblems(config, entities)];
}
