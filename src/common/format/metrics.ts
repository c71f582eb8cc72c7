import type { Metric } from '~common/api/types';

import { formatNumber, roundNumber } from './numbers';

export const METRIC_UNITS: Record<Metric, string> = {
  tempC: '°C',
  humidityPct: '%',
  co2Ppm: 'ppm',
  tvocPpb: 'ppb',
  pm25: 'µg/m³',
  pm10: 'µg/m³',
};

const getFractionDigits = (metric: Metric) => (metric === 'tempC' ? 1 : 0);

export function roundMetricValue(metric: Metric, value: number): number {
  return roundNumber(value, getFractionDigits(metric));
}

export function formatMetricValue(metric: Metric, value: number | null): string {
  return formatNumber(value, getFractionDigits(metric));
}

export function formatMetricWithUnit(metric: Metric, value: number): string {
  const separator = metric === 'humidityPct' ? '' : ' ';
  return formatMetricValue(metric, value) + separator + METRIC_UNITS[metric];
}
