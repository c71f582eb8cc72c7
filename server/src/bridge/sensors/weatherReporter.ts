import { MINUTE_MS } from '../../durations.js';
import type { BridgeContext, Reporter } from '../context.js';
import {
  type Entity,
  findAvailableEntity,
  getNumberAttribute,
  getTextAttribute,
} from '../homeAssistant/entity.js';
import { createReportFilter } from '../reportFilter.js';
import { convertToCelsius, roundToHundredths } from '../temperature.js';

const REPEAT_INTERVAL_MS = 30 * MINUTE_MS;

export function readWeather(entity: Entity) {
  const tempC = convertToCelsius(
    getNumberAttribute(entity, 'temperature'),
    getTextAttribute(entity, 'temperature_unit') ?? ''
  );
  if (tempC === undefined) return undefined;
  return {
    tempC: roundToHundredths(tempC),
    humidityPct: getNumberAttribute(entity, 'humidity'),
    condition: entity.state,
  };
}

export function createWeatherReporter(
  { clock, sessions, topics }: BridgeContext,
  entityId: string
): Reporter {
  const filter = createReportFilter(clock, REPEAT_INTERVAL_MS);
  return {
    publishReport() {
      const entity = findAvailableEntity(sessions.homeAssistant?.entities, entityId);
      const weather = entity && readWeather(entity);
      if (weather && filter.acceptReport(weather)) {
        void sessions.hub?.publishJson(topics.weather, weather);
      }
    },
    handleHubConnected: filter.reset,
  };
}
