import type { Metric } from '../../modules/readings/schemas.js';
import { SENSOR_KEYS, type SensorKey, type SensorMapping } from '../config.js';
import {
  type Entities,
  type Entity,
  findAvailableEntity,
  getTextAttribute,
} from '../homeAssistant/entity.js';
import { roundToHundredths, TEMPERATURE_CONVERTERS } from '../temperature.js';

/** A VOC mixture has no single molar mass; this is the factor for 110 g/mol at 25 °C. */
const VOC_MICROGRAMS_PER_PPB = 4.5;

interface MetricRule {
  metric: Metric;
  deviceClasses: string[];
  /** By unit of measurement. */
  converters: Record<string, (value: number) => number>;
}

const keepValue = (value: number) => value;

export const METRIC_RULES: Record<SensorKey, MetricRule> = {
  temperature: {
    metric: 'tempC',
    deviceClasses: ['temperature'],
    converters: TEMPERATURE_CONVERTERS,
  },
  humidity: { metric: 'humidityPct', deviceClasses: ['humidity'], converters: { '%': keepValue } },
  tvoc: {
    metric: 'tvocPpb',
    deviceClasses: ['volatile_organic_compounds', 'volatile_organic_compounds_parts'],
    converters: {
      ppb: keepValue,
      ppm: value => value * 1000,
      'μg/m³': value => value / VOC_MICROGRAMS_PER_PPB,
      'mg/m³': value => (value * 1000) / VOC_MICROGRAMS_PER_PPB,
    },
  },
  co2: { metric: 'co2Ppm', deviceClasses: ['carbon_dioxide'], converters: { ppm: keepValue } },
  pm10: { metric: 'pm10', deviceClasses: ['pm10'], converters: { 'μg/m³': keepValue } },
  pm25: { metric: 'pm25', deviceClasses: ['pm25'], converters: { 'μg/m³': keepValue } },
};

/** Integrations write the micro prefix as either U+00B5 or U+03BC. */
function getUnit(entity: Entity): string {
  return getTextAttribute(entity, 'unit_of_measurement')?.replace('\u00b5', '\u03bc') ?? '';
}

/** Says why `entity` cannot supply `key`. An entity with no device class is judged by its unit. */
export function findMetricProblem(key: SensorKey, entity: Entity): string | undefined {
  const { deviceClasses, converters } = METRIC_RULES[key];
  const deviceClass = getTextAttribute(entity, 'device_class');
  const unit = getUnit(entity);
  const indexHint = key === 'tvoc' && !unit ? ' (a VOC index is not a concentration)' : '';

  if (deviceClass && !deviceClasses.includes(deviceClass)) {
    return `wrong device class ${deviceClass}, expected ${deviceClasses.join(' or ')}${indexHint}`;
  }
  if (!Object.hasOwn(converters, unit)) {
    const expectedUnits = Object.keys(converters).join(' or ');
    return `unsupported unit of measurement "${unit}", expected ${expectedUnits}${indexHint}`;
  }
  return undefined;
}

/** Returns the mapped metrics in Mildair's units, without those unavailable or wrongly mapped. */
export function readSensorValues(mapping: SensorMapping, entities: Entities | undefined) {
  const values: Partial<Record<Metric, number>> = {};
  for (const key of SENSOR_KEYS) {
    const entity = findAvailableEntity(entities, mapping[key]);
    if (!entity || findMetricProblem(key, entity)) continue;

    const { metric, converters } = METRIC_RULES[key];
    const value = converters[getUnit(entity)]?.(Number.parseFloat(entity.state)) ?? NaN;
    if (Number.isFinite(value)) values[metric] = roundToHundredths(value);
  }
  return values;
}
