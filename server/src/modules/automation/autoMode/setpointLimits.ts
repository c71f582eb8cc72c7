import { clamp } from '../../../clamp.js';
import { MAX_SETPOINT_C, MIN_SETPOINT_C, roundSetpoint } from '../../commands/unitSettings.js';

export const MAX_PRESET_OFFSET_C = 2;
/** Above one half, so that a value between two steps does not alternate between them. */
const DEADBAND_STEPS = 0.8;

export interface UnitSetpoint {
  setpointC: number;
  setpointStepC: number;
}

/** The lowest and highest setpoint that auto mode may send. Both are multiples of `stepC`. */
export function getSetpointLimits(presetC: number, stepC: number) {
  return {
    minC: Math.max(MIN_SETPOINT_C, Math.ceil((presetC - MAX_PRESET_OFFSET_C) / stepC) * stepC),
    maxC: Math.min(MAX_SETPOINT_C, Math.floor((presetC + MAX_PRESET_OFFSET_C) / stepC) * stepC),
  };
}

/** The permitted setpoint nearest to `rawSetpointC`, or the current one within the deadband. */
export function selectSetpoint(rawSetpointC: number, presetC: number, unit: UnitSetpoint): number {
  const { setpointC, setpointStepC } = unit;
  const { minC, maxC } = getSetpointLimits(presetC, setpointStepC);
  const limitedC = clamp(rawSetpointC, minC, maxC);
  const isWithinDeadband = Math.abs(limitedC - setpointC) < DEADBAND_STEPS * setpointStepC;
  return isWithinDeadband ? setpointC : roundSetpoint(limitedC, setpointStepC);
}
