import type { Context } from '../../context.js';
import { floorToHour, HOUR_MS } from '../../durations.js';
import { formatTimestamp } from '../../validation.js';
import { MAX_SILENCE_MS } from '../devices/deviceService.js';
import { type HistoryReading, METRICS, type MetricValues } from './schemas.js';

/** A range that starts inside one bucket and ends inside another spans one more. */
const MAX_BUCKET_COUNT = 299;
const MAX_RAW_HOURS = 48;
const TREND_HOUR_COUNT = 24;

const SELECT_RAW_BUCKETS = `
  SELECT min(at) AS firstAt, max(at) AS lastAt,
    ${METRICS.map(name => `round(avg(${name}), 2) AS ${name}`).join(', ')}
  FROM readings WHERE sensorId = :sensorId AND at >= :from
  GROUP BY CAST((at - :from) / :bucketMs AS INTEGER) ORDER BY firstAt`;

const SELECT_HOURLY_BUCKETS = `
  SELECT min(hourAt) AS firstAt, max(hourAt) AS lastAt,
    ${METRICS.map(name => `round(sum(${name}Sum) / sum(${name}Count), 2) AS ${name}`).join(', ')}
  FROM hourly_readings WHERE sensorId = :sensorId AND hourAt >= :from
  GROUP BY CAST((hourAt - :from) / :bucketMs AS INTEGER) ORDER BY firstAt`;

// One JSON value of integers per sensor: 24 result rows, or decimals, take over twice as long.
const SELECT_TREND = `
  SELECT json_group_object(
    CAST((hourAt - :firstHourAt) / ${HOUR_MS} AS INTEGER),
    CAST(round(10 * tempCSum / tempCCount) AS INTEGER))
  FROM hourly_readings WHERE sensorId = :sensorId AND hourAt >= :firstHourAt`;

const TREND_HOUR_INDEXES = Array.from({ length: TREND_HOUR_COUNT }, (_, index) => index);

interface BucketQuery {
  sensorId: string;
  from: number;
  bucketMs: number;
}

type Trend = (number | null)[];
type Bucket = MetricValues & { firstAt: number; lastAt: number };

function toHistory(sensorId: string, buckets: Bucket[], maxIntervalMs: number): HistoryReading[] {
  return buckets.map(({ firstAt, lastAt, ...values }, index) => ({
    sensorId,
    at: formatTimestamp(lastAt),
    ...values,
    isAfterGap: firstAt - (buckets[index - 1]?.lastAt ?? firstAt) > maxIntervalMs,
  }));
}

export function createHistoryService({ db, clock }: Context) {
  const selectRawBuckets = db.$client.prepare<BucketQuery, Bucket>(SELECT_RAW_BUCKETS);
  const selectHourlyBuckets = db.$client.prepare<BucketQuery, Bucket>(SELECT_HOURLY_BUCKETS);
  const selectTrend = db.$client
    .prepare<{ sensorId: string | null; firstHourAt: number }, string>(SELECT_TREND)
    .pluck();
  const trendBySensorId = new Map<string | null, { firstHourAt: number; trend: Trend }>();

  function queryTrend(sensorId: string | null, firstHourAt: number): Trend {
    const trendJson = selectTrend.get({ sensorId, firstHourAt }) ?? '{}';
    const tenthsByHourIndex = JSON.parse(trendJson) as Record<number, number | null>;
    return TREND_HOUR_INDEXES.map(index => {
      const tenthsC = tenthsByHourIndex[index] ?? null;
      return tenthsC === null ? null : tenthsC / 10;
    });
  }

  return {
    /** Returns at most 300 bucket means, oldest first. Long ranges read the hourly rollup. */
    listHistory(sensorId: string, hours: number): HistoryReading[] {
      const from = clock.now() - hours * HOUR_MS;
      if (hours <= MAX_RAW_HOURS) {
        // The margin covers readings from a hub whose clock is a few minutes ahead.
        const bucketMs = (hours * HOUR_MS + MAX_SILENCE_MS) / MAX_BUCKET_COUNT;
        const buckets = selectRawBuckets.all({ sensorId, from, bucketMs });
        return toHistory(sensorId, buckets, MAX_SILENCE_MS);
      }
      const bucketMs = Math.ceil(hours / MAX_BUCKET_COUNT) * HOUR_MS;
      return toHistory(sensorId, selectHourlyBuckets.all({ sensorId, from, bucketMs }), HOUR_MS);
    },

    /** Returns 24 hourly mean temperatures that end with the current hour. */
    getTempTrend(sensorId: string | null): Trend {
      const firstHourAt = floorToHour(clock.now()) - (TREND_HOUR_COUNT - 1) * HOUR_MS;
      const cached = trendBySensorId.get(sensorId);
      if (cached?.firstHourAt === firstHourAt) return cached.trend;

      const trend = queryTrend(sensorId, firstHourAt);
      trendBySensorId.set(sensorId, { firstHourAt, trend });
      return trend;
    },

    /** Must follow every write of the sensor's readings. */
    invalidateTrend(sensorId: string): void {
      trendBySensorId.delete(sensorId);
    },
  };
}

export type HistoryService = ReturnType<typeof createHistoryService>;
