import type { Band, Metric, MetricBands } from '~common/api/types';
import type { StoredSpace } from '~features/Site/siteRecords';

export const METRICS: Metric[] = ['tempC', 'humidityPct', 'co2Ppm', 'tvocPpb', 'pm25', 'pm10'];

/** Temperature and humidity have no band. */
export const isAirQualityMetric = (metric: Metric): metric is keyof MetricBands =>
  metric !== 'tempC' && metric !== 'humidityPct';

export function getMetricBand(space: StoredSpace, metric: Metric): Band | null {
  return isAirQualityMetric(metric) ? space.metricBands[metric] : null;
}

export function getMetricValue(space: StoredSpace, metric: Metric): number | null {
  return space.latestReading?.[metric] ?? null;
}

/** Returns the metric that makes the air fair or poor, and otherwise the temperature. */
export function getMostRelevantMetric(space: StoredSpace | undefined): Metric {
  if (!space?.airQuality || space.airQuality === 'good') return 'tempC';
  return METRICS.find(metric => getMetricBand(space, metric) === space.airQuality) ?? 'tempC';
}
