import { FAN_SPEEDS, MODES } from '../../modules/commands/unitSettings.js';
import { type BridgeConfig, isSensorMapped, SENSOR_KEYS } from '../config.js';
import { type Entity, getTextAttribute, isAvailable } from '../homeAssistant/entity.js';
import type { Instance } from '../homeAssistant/session.js';
import { findMetricProblem } from '../sensors/metrics.js';
import { createClimate } from '../units/climate.js';
import { listEntityMappings } from './mappingProblems.js';

function describeEntity(entity: Entity): string {
  const unit = isAvailable(entity) ? getTextAttribute(entity, 'unit_of_measurement') : undefined;
  const name = getTextAttribute(entity, 'friendly_name');
  return `${entity.entity_id}: ${entity.state}${unit ? ` ${unit}` : ''}${name ? ` (${name})` : ''}`;
}

/** Lists the entities that fit each key. Those without a device class would fit too many. */
export function listCandidateLines({ entities }: Instance): string[] {
  const listDomain = (domain: string) =>
    [...entities.values()].filter(({ entity_id }) => entity_id.startsWith(`${domain}.`));
  const classifiedSensors = listDomain('sensor').filter(
    ({ attributes }) => attributes.device_class
  );
  const groups = [
    ...SENSOR_KEYS.map(key => ({
      key: `sensors.<id>.${key}`,
      candidates: classifiedSensors.filter(entity => !findMetricProblem(key, entity)),
    })),
    { key: 'units.<id>.entity', candidates: listDomain('climate') },
    { key: 'weather', candidates: listDomain('weather') },
  ];
  return groups.flatMap(({ key, candidates }) => [
    candidates.length > 0 ? key : `${key}: none`,
    ...candidates.map(entity => `  ${describeEntity(entity)}`).sort(),
  ]);
}

function listUnitNotes({ units }: BridgeConfig, { entities, temperatureUnit }: Instance): string[] {
  return Object.entries(units).flatMap(([unitId, unit]) => {
    if (!unit.entity) return [`units.${unitId}: not mapped`];
    const entity = entities.get(unit.entity);
    if (!entity) return [];

    const climate = createClimate(entity, temperatureUnit, unit.fanModes);
    const modes = MODES.filter(mode => climate.findHvacMode(mode));
    const fanPairs = FAN_SPEEDS.map(speed => `${speed}=${climate.findFanMode(speed) ?? 'none'}`);
    const details = [`modes ${modes.join(', ') || 'none'}`, `fan ${fanPairs.join(', ')}`];
    if (Number.isInteger(climate.roundToStep(23.5)))
      details.push('set its step to 1 °C in the console');
    if (!climate.canTurnOff) details.push('cannot be turned off');
    return [`units.${unitId}: ${details.join('; ')}`];
  });
}

/** Lists what is valid, but may not be what the installer intends. */
export function listNoteLines(config: BridgeConfig, instance: Instance): string[] {
  const unavailableNotes = listEntityMappings(config).flatMap(({ key, entityId }) => {
    const entity = instance.entities.get(entityId);
    return entity && !isAvailable(entity) ? [`${key}: ${entityId} is ${entity.state} now`] : [];
  });
  const unmappedSensorNotes = Object.entries(config.sensors)
    .filter(([, sensor]) => !isSensorMapped(sensor))
    .map(([sensorId]) => `sensors.${sensorId}: not mapped`);
  return [...unavailableNotes, ...unmappedSensorNotes, ...listUnitNotes(config, instance)];
}
