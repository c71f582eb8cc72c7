import type { AirQualityThresholds, Band, MetricBands, MetricValues } from './schemas.js';

type BandedMetric = keyof MetricBands;

export const AIR_QUALITY_THRESHOLDS: AirQualityThresholds = {
  tvocPpb: { fair: 400, poor: 1000 },
  co2Ppm: { fair: 1000, poor: 2000 },
  pm10: { fair: 30, poor: 80 },
  pm25: { fair: 15, poor: 35 },
};

/** Gases are good "below" their fair threshold; particles are good "up to" theirs. */
const IS_FAIR_AT_THRESHOLD: Record<BandedMetric, boolean> = {
  tvocPpb: true,
  co2Ppm: true,
  pm10: false,
  pm25: false,
};

const BANDS_WORST_FIRST: Band[] = ['poor', 'fair', 'good'];

export function getBand(metric: BandedMetric, value: number | null): Band | null {
  if (value === null) return null;
  const { fair, poor } = AIR_QUALITY_THRESHOLDS[metric];
  if (value > poor) return 'poor';
  if (value > fair || (value === fair && IS_FAIR_AT_THRESHOLD[metric])) return 'fair';
  return 'good';
}

export function assessAir(values: MetricValues | null) {
  const metricBands: MetricBands = {
    tvocPpb: getBand('tvocPpb', values?.tvocPpb ?? null),
    co2Ppm: getBand('co2Ppm', values?.co2Ppm ?? null),
    pm10: getBand('pm10', values?.pm10 ?? null),
    pm25: getBand('pm25', values?.pm25 ?? null),
  };
  const bands = Object.values(metricBands);
  const airQuality = BANDS_WORST_FIRST.find(band => bands.includes(band)) ?? null;
  return { metricBands, airQuality };
}
