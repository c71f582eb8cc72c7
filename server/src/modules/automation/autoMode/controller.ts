import { clampMagnitude } from '../../../clamp.js';
import { HOUR_MS, MINUTE_MS } from '../../../durations.js';
import { MAX_SETPOINT_C, MIN_SETPOINT_C } from '../../commands/unitSettings.js';
import { getTargetC, type SpaceConditions } from './comfortTarget.js';
import { getSetpointLimits, selectSetpoint, type UnitSetpoint } from './setpointLimits.js';

export const EVALUATION_INTERVAL_MS = 15 * MINUTE_MS;
/** Until then the room is still approaching the setpoint, which would be learned as bias. */
const MIN_RUN_TIME_MS = 30 * MINUTE_MS;
const BIAS_LEARNING_RATE = 0.1;
/** This much bias is left alone: correcting it made rooms that were already right worse. */
const BIAS_TOLERANCE_C = 0.3;
/** Enough for the bias alone to reach a limit, without winding up far beyond it. */
const MAX_SENSOR_BIAS_C = 2.5;
const ADVICE_SATURATION_COUNT = (2 * HOUR_MS) / EVALUATION_INTERVAL_MS;

export interface ControllerState {
  /** How far the setpoint has to be from a room temperature to hold it. */
  sensorBiasC: number;
  /** Consecutive evaluations at a limit: negative at the lower one, positive at the upper one. */
  saturationCount: number;
  /** The preset temperature that `saturationCount` refers to. */
  presetC: number;
}

interface RunningUnit extends UnitSetpoint {
  /** Since the unit was turned on or changed its mode. */
  runTimeMs: number;
}

function learnSensorBias(biasC: number, space: SpaceConditions, unit: RunningUnit): number {
  if (unit.runTimeMs < MIN_RUN_TIME_MS) return biasC;
  const observedBiasC = unit.setpointC - space.roomTempC;
  return clampMagnitude(biasC + BIAS_LEARNING_RATE * (observedBiasC - biasC), MAX_SENSOR_BIAS_C);
}

/** −1 or 1 at a limit that another preset would move; otherwise 0. */
function getSaturationSign(rawSetpointC: number, presetC: number, stepC: number): number {
  const { minC, maxC } = getSetpointLimits(presetC, stepC);
  if (rawSetpointC <= minC && minC > MIN_SETPOINT_C) return -1;
  return rawSetpointC >= maxC && maxC < MAX_SETPOINT_C ? 1 : 0;
}

/** One evaluation of one unit, as a pure function. `previous` is undefined for the first one. */
export function evaluateController(
  previous: ControllerState | undefined,
  space: SpaceConditions,
  unit: RunningUnit
): { state: ControllerState; setpointC: number } {
  const { presetC } = space;
  const sensorBiasC = learnSensorBias(previous?.sensorBiasC ?? 0, space, unit);
  const correctionC = sensorBiasC - clampMagnitude(sensorBiasC, BIAS_TOLERANCE_C);
  const rawSetpointC = getTargetC(space) + correctionC;

  const sign = getSaturationSign(rawSetpointC, presetC, unit.setpointStepC);
  const isContinued = previous?.presetC === presetC && Math.sign(previous.saturationCount) === sign;
  const saturationCount = isContinued ? previous.saturationCount + sign : sign;

  return {
    state: { sensorBiasC, saturationCount, presetC },
    setpointC: selectSetpoint(rawSetpointC, presetC, unit),
  };
}

export function getPresetAdvice(state: ControllerState | undefined, presetC: number) {
  if (state?.presetC !== presetC) return null;
  if (Math.abs(state.saturationCount) < ADVICE_SATURATION_COUNT) return null;
  return state.saturationCount < 0 ? 'lower' : 'raise';
}
