import { z } from 'zod';

import { allowNull, timestampSchema } from '../../validation.js';

const metricValueSchema = z.number().nullable();

const metricValuesSchema = z.object({
  tempC: metricValueSchema,
  humidityPct: metricValueSchema,
  tvocPpb: metricValueSchema,
  co2Ppm: metricValueSchema,
  pm10: metricValueSchema,
  pm25: metricValueSchema,
});
export type MetricValues = z.infer<typeof metricValuesSchema>;
export type Metric = keyof MetricValues;
export const METRICS = metricValuesSchema.keyof().options;

const readingShape = { sensorId: z.string(), at: timestampSchema, ...metricValuesSchema.shape };

export const readingSchema = z
  .object(readingShape)
  .meta({ id: 'Reading', description: 'A missing or implausible metric is null.' });
export type Reading = z.infer<typeof readingSchema>;

export const historyReadingSchema = z
  .object({
    ...readingShape,
    isAfterGap: z.boolean().describe('The sensor was silent between the previous item and this'),
  })
  .meta({ id: 'HistoryReading', description: 'The mean of one time bucket.' });
export type HistoryReading = z.infer<typeof historyReadingSchema>;

const bandSchema = z.enum(['good', 'fair', 'poor']).meta({ id: 'Band' });
export type Band = z.infer<typeof bandSchema>;

const metricBandsSchema = z
  .object({
    tvocPpb: allowNull(bandSchema),
    co2Ppm: allowNull(bandSchema),
    pm10: allowNull(bandSchema),
    pm25: allowNull(bandSchema),
  })
  .meta({ id: 'MetricBands' });
export type MetricBands = z.infer<typeof metricBandsSchema>;

export const airAssessmentShape = {
  metricBands: metricBandsSchema,
  airQuality: allowNull(bandSchema).describe('The worst band; null when no metric has one'),
};

const thresholdsSchema = z.object({ fair: z.number(), poor: z.number() });

export const airQualityThresholdsSchema = z
  .object({
    tvocPpb: thresholdsSchema,
    co2Ppm: thresholdsSchema,
    pm10: thresholdsSchema,
    pm25: thresholdsSchema,
  })
  .meta({ id: 'AirQualityThresholds', description: 'Where each band begins, for chart lines.' });
export type AirQualityThresholds = z.infer<typeof airQualityThresholdsSchema>;

export const readingEventSchema = z
  .object({ ...readingShape, spaceId: z.string(), ...airAssessmentShape })
  .meta({ id: 'ReadingEvent', description: "A space's new latest reading." });
export type ReadingEvent = z.infer<typeof readingEventSchema>;
