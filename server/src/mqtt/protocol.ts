import { z } from 'zod';

import { clamp } from '../clamp.js';
import {
  fanSpeedSchema,
  MAX_SETPOINT_C,
  MIN_SETPOINT_C,
  modeSchema,
  roundSetpoint,
  unitSettingsSchema,
} from '../modules/commands/unitSettings.js';
import { deviceStatusSchema } from '../modules/devices/schemas.js';
import type { RawReading } from '../modules/readings/normalizeReadings.js';
import { weatherConditionSchema } from '../modules/sites/schemas.js';
import { idSchema, timestampSchema } from '../validation.js';

export const MAX_PACKET_BYTES = 256 * 1024;
export const MAX_READINGS_PER_MESSAGE = 500;

/** The topics of one hub. Pass `+` as an id to subscribe to all. */
export function createHubTopics(hubId: string) {
  const prefix = `hubs/${hubId}/`;
  return {
    prefix,
    weather: `${prefix}weather`,
    getReadingsTopic: (sensorId: string) => `${prefix}sensors/${sensorId}/readings`,
    getStatusTopic: (deviceId: string) => `${prefix}devices/${deviceId}/status`,
    getStateTopic: (unitId: string) => `${prefix}units/${unitId}/state`,
    getCommandTopic: (unitId: string) => `${prefix}units/${unitId}/command`,
    getAckTopic: (unitId: string) => `${prefix}units/${unitId}/ack`,
  };
}

/** Splits `hubs/<hubId>/units/<id>/state` into the route `units/+/state` and the id. */
export function parseHubTopic(topic: string): { route: string; id: string } {
  const [, , collection = '', id, ...suffix] = topic.split('/');
  if (id === undefined) return { route: collection, id: '' };
  return { route: [collection, '+', ...suffix].join('/'), id };
}

/** Hubs send an absent value as null or leave it out. */
function allowAbsent<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullish().transform(value => value ?? undefined);
}

/** A wall remote may go a little past Mildair's range; values such as 0 mean "no setpoint". */
function normalizeReportedSetpoint(setpointC: number): number | undefined {
  if (setpointC < 10 || setpointC > 40) return undefined;
  return roundSetpoint(clamp(setpointC, MIN_SETPOINT_C, MAX_SETPOINT_C));
}

const codeSchema = z.union([z.string().max(64), z.int().transform(String)]);

/** Metrics are validated one by one later, so that one bad value does not discard the others. */
const rawReadingSchema = z.custom<RawReading>(
  value => typeof value === 'object' && value !== null && !Array.isArray(value),
  'must be an object'
);

export const readingsMessageSchema = z.object({
  readings: z.array(rawReadingSchema).min(1).max(MAX_READINGS_PER_MESSAGE),
});

export const statusMessageSchema = z.object({
  status: deviceStatusSchema,
  faultCode: allowAbsent(codeSchema),
});

export const stateMessageSchema = z.object({
  power: z.boolean(),
  mode: allowAbsent(modeSchema),
  setpointC: allowAbsent(z.number().transform(normalizeReportedSetpoint)),
  fan: allowAbsent(fanSpeedSchema),
});

export const commandMessageSchema = z.object({
  commandId: idSchema,
  expiresAt: timestampSchema,
  state: unitSettingsSchema,
});
export type CommandMessage = z.infer<typeof commandMessageSchema>;

export const ackMessageSchema = z.object({
  commandId: idSchema,
  result: z.enum(['ok', 'rejected']),
  state: allowAbsent(stateMessageSchema.partial()),
  errorCode: allowAbsent(codeSchema),
});

export const weatherMessageSchema = z.object({
  tempC: z.number().min(-90).max(60),
  humidityPct: z.number().min(0).max(100).nullable().catch(null),
  condition: weatherConditionSchema.nullable().catch(null),
});
