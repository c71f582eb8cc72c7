import { z } from 'zod';

import { allowNull, idSchema, timestampSchema } from '../../validation.js';
import { autoModeReasonSchema } from '../automation/schemas.js';
import {
  fanSpeedSchema,
  modeSchema,
  setpointSchema,
  unitSettingsSchema,
  unitSettingsShape,
} from './unitSettings.js';

const MAX_UNITS_PER_REQUEST = 100;

export const UNIT_STATES = ['idle', 'pending', 'confirmed', 'failed'] as const;
export const COMMAND_ACTIONS = ['power', 'preset', 'set'] as const;
export const COMMAND_RESULTS = ['pending', 'ok', 'timeout', 'rejected'] as const;
export const COMMAND_SOURCES = ['user', 'suggestion', 'auto', 'schedule', 'external'] as const;

const commandResultSchema = z.enum(COMMAND_RESULTS).meta({ id: 'CommandResult' });

const unavailableReasonSchema = z
  .enum(['hub_offline', 'controller_offline', 'controller_fault'])
  .meta({ id: 'UnavailableReason' });
export type UnavailableReason = z.infer<typeof unavailableReasonSchema>;

const errorCodeSchema = z
  .string()
  .nullable()
  .describe(
    "Why a command was rejected: an UnavailableReason when it was skipped, or the hub's code, such as unsupported_mode, unsupported_fan, unsupported_setpoint or unit_unavailable"
  );

export const acUnitSchema = z
  .object({
    id: z.string(),
    spaceId: z.string(),
    controllerId: z.string(),
    name: z.string(),
    ...unitSettingsShape,
    setpointStepC: z.number().describe('0.5 or 1'),
    state: z.enum(UNIT_STATES),
    targetState: allowNull(unitSettingsSchema).describe('The requested settings while pending'),
    lastCommand: z
      .object({ id: z.string(), result: commandResultSchema, errorCode: errorCodeSchema })
      .nullable(),
    unavailableReason: allowNull(unavailableReasonSchema).describe('Null when controllable'),
    updatedAt: timestampSchema,
  })
  .meta({
    id: 'AcUnit',
    description: '`power`, `mode`, `setpointC` and `fan` are the last values the hub confirmed.',
  });
export type AcUnit = z.infer<typeof acUnitSchema>;

const unitIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_UNITS_PER_REQUEST)
  .refine(unitIds => new Set(unitIds).size === unitIds.length, 'must not contain duplicates');

export const commandRequestSchema = z
  .discriminatedUnion('action', [
    z.strictObject({ unitIds: unitIdsSchema, action: z.literal('power'), power: z.boolean() }),
    z.strictObject({ unitIds: unitIdsSchema, action: z.literal('preset'), presetId: idSchema }),
    z
      .strictObject({
        unitIds: unitIdsSchema,
        action: z.literal('set'),
        power: z.boolean().optional(),
        mode: modeSchema.optional(),
        setpointC: setpointSchema.optional(),
        fan: fanSpeedSchema.optional(),
      })
      .refine(
        ({ mode, setpointC, fan }) => (mode ?? setpointC ?? fan) !== undefined,
        'action "set" requires mode, setpointC or fan'
      ),
  ])
  .meta({ id: 'CommandRequest' });
export type CommandRequest = z.infer<typeof commandRequestSchema>;

export const unitResultSchema = z
  .discriminatedUnion('result', [
    z.object({ unitId: z.string(), result: z.literal('pending'), commandId: z.string() }),
    z.object({ unitId: z.string(), result: z.literal('skipped'), reason: unavailableReasonSchema }),
  ])
  .meta({ id: 'UnitResult' });
export type UnitResult = z.infer<typeof unitResultSchema>;

export const commandLogSchema = z
  .object({
    id: z.string(),
    unitId: z.string(),
    userId: z.string().nullable(),
    userName: z.string().nullable().describe('Null without a user, or after account deletion'),
    source: z.enum(COMMAND_SOURCES).describe('`external` is a change at the unit or its remote'),
    action: z.enum(COMMAND_ACTIONS),
    previous: unitSettingsSchema,
    payload: unitSettingsSchema,
    presetName: z.string().nullable(),
    scheduleName: z.string().nullable(),
    autoModeReason: allowNull(autoModeReasonSchema),
    result: commandResultSchema,
    errorCode: errorCodeSchema,
    at: timestampSchema,
  })
  .meta({ id: 'CommandLog' });
export type CommandLog = z.infer<typeof commandLogSchema>;

export const commandLogQuerySchema = z.object({
  unitId: idSchema.optional(),
  ids: z.string().max(6500).optional().describe('Up to 100 command ids, separated by commas'),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});
export type CommandLogQuery = z.infer<typeof commandLogQuerySchema>;
