import { z } from 'zod';

import { allowNull, idSchema, timestampSchema } from '../../validation.js';

export const CONTROLLED_MODES = ['cool', 'heat'] as const;
export type ControlledMode = (typeof CONTROLLED_MODES)[number];

export function isControlledMode(mode: string): mode is ControlledMode {
  return CONTROLLED_MODES.some(controlledMode => controlledMode === mode);
}

export const SCHEDULE_ACTIONS = ['preset', 'off'] as const;

export const autoModeReasonSchema = z
  .object({
    targetC: z.number().describe('The room temperature that auto mode aims for'),
    hotPersonCount: z.int(),
    coldPersonCount: z.int(),
    humidity: z.enum(['humid', 'dry']).nullable(),
    roomOffsetC: z.number().describe('Room temperature minus targetC'),
  })
  .meta({ id: 'AutoModeReason' });
export type AutoModeReason = z.infer<typeof autoModeReasonSchema>;

const autoModePauseSchema = z
  .discriminatedUnion('cause', [
    z.object({ cause: z.literal('manual_change'), until: timestampSchema }),
    z.object({
      cause: z.enum([
        'no_preset',
        'unsupported_preset',
        'no_sensor',
        'sensor_offline',
        'sensor_fault',
        'no_temperature',
        'no_units',
        'unit_unavailable',
        'unit_off',
        'mode_mismatch',
      ]),
    }),
  ])
  .meta({ id: 'AutoModePause' });
export type AutoModePause = z.infer<typeof autoModePauseSchema>;

export const autoModeStatusSchema = z
  .discriminatedUnion('state', [
    z.object({ state: z.literal('off') }),
    z.object({ state: z.literal('paused'), pause: autoModePauseSchema }),
    z.object({
      state: z.literal('active'),
      reason: autoModeReasonSchema,
      pausedUnits: z.array(z.object({ unitId: z.string(), pause: autoModePauseSchema })),
      presetAdvice: z
        .enum(['lower', 'raise'])
        .nullable()
        .describe('Set once a unit has stayed at its limit of 2 °C from the preset'),
    }),
  ])
  .meta({ id: 'AutoModeStatus' });
export type AutoModeStatus = z.infer<typeof autoModeStatusSchema>;

export const autoModeChangeSchema = z.strictObject({
  enabled: z.boolean(),
  presetId: idSchema
    .optional()
    .describe("Becomes the space's preset, without a command. It must cool or heat."),
});
export type AutoModeChange = z.infer<typeof autoModeChangeSchema>;

const scheduledActionSchema = z
  .object({
    scheduleName: z.string(),
    at: timestampSchema,
    presetId: z.string().nullable().describe('Null when the units are turned off'),
    spaceIds: z.array(z.string()).nullable().describe('Null for every space of the site'),
  })
  .meta({ id: 'ScheduledAction' });
export type ScheduledAction = z.infer<typeof scheduledActionSchema>;

export const nextScheduledActionSchema = z.object({
  nextAction: allowNull(scheduledActionSchema),
});
