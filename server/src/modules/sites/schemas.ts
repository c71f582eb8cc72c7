import { z } from 'zod';

import { allowNull, timestampSchema } from '../../validation.js';
import { acUnitSchema } from '../commands/schemas.js';
import { fanSpeedSchema, modeSchema, setpointSchema } from '../commands/unitSettings.js';
import {
  airAssessmentShape,
  airQualityThresholdsSchema,
  readingSchema,
} from '../readings/schemas.js';

export const weatherConditionSchema = z
  .enum([
    'clear-night',
    'cloudy',
    'exceptional',
    'fog',
    'hail',
    'lightning',
    'lightning-rainy',
    'partlycloudy',
    'pouring',
    'rainy',
    'snowy',
    'snowy-rainy',
    'sunny',
    'windy',
    'windy-variant',
  ])
  .meta({ id: 'WeatherCondition' });

const outdoorWeatherSchema = z
  .object({
    tempC: z.number(),
    humidityPct: z.number().nullable(),
    condition: allowNull(weatherConditionSchema),
    at: timestampSchema,
  })
  .meta({ id: 'OutdoorWeather' });
export type OutdoorWeather = z.infer<typeof outdoorWeatherSchema>;

export const siteSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    timezone: z.string(),
    latitude: z.number(),
    longitude: z.number(),
    hubIds: z.array(z.string()),
    outdoorWeather: allowNull(outdoorWeatherSchema),
    airQualityThresholds: airQualityThresholdsSchema,
  })
  .meta({ id: 'Site' });
export type Site = z.infer<typeof siteSchema>;

const spaceShape = {
  id: z.string(),
  siteId: z.string(),
  name: z.string(),
  floor: z.string(),
  sensorId: z.string().nullable().describe("The Device's status says whether readings are current"),
  unitIds: z.array(z.string()),
  autoMode: z.boolean(),
  presetId: z.string().nullable().describe('The preset applied last; the base for auto mode'),
  latestReading: allowNull(readingSchema),
  ...airAssessmentShape,
  units: z.array(acUnitSchema),
  tempTrend: z.array(z.number().nullable()).describe('24 hourly means, oldest first'),
};

export const spaceSchema = z.object(spaceShape).meta({ id: 'Space' });
export type Space = z.infer<typeof spaceSchema>;

export const spaceDetailSchema = z
  .object({ ...spaceShape, outdoorWeather: allowNull(outdoorWeatherSchema) })
  .meta({ id: 'SpaceDetail' });

export const presetSchema = z
  .object({
    id: z.string(),
    siteId: z.string(),
    name: z.string(),
    mode: modeSchema,
    setpointC: setpointSchema,
    fan: fanSpeedSchema,
    createdInWeb: z.boolean(),
  })
  .meta({ id: 'Preset' });

export const siteEventSchema = z
  .object({ siteId: z.string() })
  .meta({ id: 'SiteEvent', description: "The site's records or weather changed: refetch." });
