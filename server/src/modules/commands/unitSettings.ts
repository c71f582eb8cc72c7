import { z } from 'zod';

export const MIN_SETPOINT_C = 18;
export const MAX_SETPOINT_C = 30;
const MIN_SETPOINT_STEP_C = 0.5;

export const MODES = ['cool', 'heat', 'dry', 'fan', 'auto'] as const;
export const FAN_SPEEDS = ['low', 'mid', 'high', 'auto'] as const;

export const modeSchema = z.enum(MODES).meta({ id: 'Mode' });
export const fanSpeedSchema = z.enum(FAN_SPEEDS).meta({ id: 'FanSpeed' });

const setpointErrorOptions = {
  error: ({ input }: { input?: unknown }) =>
    `must be between ${MIN_SETPOINT_C} and ${MAX_SETPOINT_C} in steps of ${MIN_SETPOINT_STEP_C}, received ${String(input)}`,
};

export const setpointSchema = z
  .number()
  .min(MIN_SETPOINT_C, setpointErrorOptions)
  .max(MAX_SETPOINT_C, setpointErrorOptions)
  .multipleOf(MIN_SETPOINT_STEP_C, setpointErrorOptions)
  .meta({ multipleOf: MIN_SETPOINT_STEP_C });

export const unitSettingsShape = {
  power: z.boolean(),
  mode: modeSchema,
  setpointC: setpointSchema,
  fan: fanSpeedSchema,
};

export const unitSettingsSchema = z.object(unitSettingsShape).meta({ id: 'UnitSettings' });
export type UnitSettings = z.infer<typeof unitSettingsSchema>;

const SETTING_NAMES = unitSettingsSchema.keyof().options;

export function pickSettings({ power, mode, setpointC, fan }: UnitSettings): UnitSettings {
  return { power, mode, setpointC, fan };
}

/** Returns `base` with every field that `change` defines replaced. */
export function mergeSettings(base: UnitSettings, change: Partial<UnitSettings>): UnitSettings {
  return {
    power: change.power ?? base.power,
    mode: change.mode ?? base.mode,
    setpointC: change.setpointC ?? base.setpointC,
    fan: change.fan ?? base.fan,
  };
}

export function listChangedSettings(before: UnitSettings, after: UnitSettings) {
  return SETTING_NAMES.filter(name => before[name] !== after[name]);
}

export function roundSetpoint(setpointC: number, stepC = MIN_SETPOINT_STEP_C): number {
  return Math.round(setpointC / stepC) * stepC;
}
