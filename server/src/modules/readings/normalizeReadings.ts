import { z } from 'zod';

import { MINUTE_MS } from '../../durations.js';
import { formatTimestamp } from '../../validation.js';
import type { Metric, MetricValues } from './schemas.js';

/** Outside these ranges a value is a sensor's error code, such as 0, −1 or 65535. */
const PLAUSIBLE_RANGES: Record<Metric, { min: number; max: number }> = {
  tempC: { min: -40, max: 80 },
  humidityPct: { min: 0, max: 100 },
  tvocPpb: { min: 0, max: 60_000 },
  co2Ppm: { min: 200, max: 40_000 },
  pm10: { min: 0, max: 5000 },
  pm25: { min: 0, max: 5000 },
};

/** An earlier time comes from a clock that was never set. */
const EARLIEST_PLAUSIBLE_AT = Date.UTC(2020, 0, 1);
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const TIMESTAMP_PATTERN = z.regexes.datetime({ offset: true });

export type RawReading = Partial<Record<Metric | 'at', unknown>>;
export type TimedValues = MetricValues & { at: number };

interface TimeLimits {
  receivedAt: number;
  /** The time of the sensor's newest stored reading. */
  latestAt: number;
  /** Raw readings before this time are pruned, so a duplicate could no longer be recognized. */
  retainedFrom: number;
}

function parsePlausibleTime(at: unknown, receivedAt: number): number | null {
  if (typeof at !== 'string' || !TIMESTAMP_PATTERN.test(at)) return null;
  const epochMs = Date.parse(at);
  const isPlausible = epochMs >= EARLIEST_PLAUSIBLE_AT && epochMs <= receivedAt + MAX_CLOCK_SKEW_MS;
  return isPlausible ? epochMs : null;
}

/** Validates each metric separately. `warnings` names every value or reading that was dropped. */
export function normalizeReadings(rawReadings: RawReading[], timeLimits: TimeLimits) {
  const { receivedAt, latestAt, retainedFrom } = timeLimits;
  // Two readings received in one millisecond must not share a key, or the second would be lost.
  const fallbackAt = rawReadings.length === 1 ? Math.max(receivedAt, latestAt + 1) : null;
  const readings: TimedValues[] = [];
  const warnings: string[] = [];

  function parseMetric(rawReading: RawReading, index: number, metric: Metric): number | null {
    const value = rawReading[metric] ?? null;
    const { min, max } = PLAUSIBLE_RANGES[metric];
    if (value === null || (typeof value === 'number' && value >= min && value <= max)) return value;
    const received = typeof value === 'number' ? value : `a value of type ${typeof value}`;
    warnings.push(
      `readings.${index}.${metric}: must be between ${min} and ${max}, received ${received}`
    );
    return null;
  }

  rawReadings.forEach((rawReading, index) => {
    const at = parsePlausibleTime(rawReading.at, receivedAt) ?? fallbackAt;
    if (at === null) {
      warnings.push(
        `readings.${index}.at: a batch requires a plausible ISO 8601 time with an offset`
      );
    } else if (at < retainedFrom) {
      warnings.push(`readings.${index}.at: must not be before ${formatTimestamp(retainedFrom)}`);
    } else {
      readings.push({
        at,
        tempC: parseMetric(rawReading, index, 'tempC'),
        humidityPct: parseMetric(rawReading, index, 'humidityPct'),
        tvocPpb: parseMetric(rawReading, index, 'tvocPpb'),
        co2Ppm: parseMetric(rawReading, index, 'co2Ppm'),
        pm10: parseMetric(rawReading, index, 'pm10'),
        pm25: parseMetric(rawReading, index, 'pm25'),
      });
    }
  });
  return { readings, warnings };
}
