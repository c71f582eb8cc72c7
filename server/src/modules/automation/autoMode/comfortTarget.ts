import { clamp, clampMagnitude } from '../../../clamp.js';
import { MAX_SETPOINT_C, MIN_SETPOINT_C } from '../../commands/unitSettings.js';
import type { AutoModeReason, ControlledMode } from '../schemas.js';
import type { Preference } from './preference.js';
import { MAX_PRESET_OFFSET_C } from './setpointLimits.js';

const REFERENCE_HUMIDITY_PCT: Record<ControlledMode, number> = { cool: 50, heat: 30 };
const OFFSET_PER_HUMIDITY_PCT_C = -0.025;
const MAX_HUMIDITY_OFFSET_C = 0.5;
/** The reason names humidity from 10 percentage points off the reference. */
const MIN_REPORTED_HUMIDITY_OFFSET_C = 0.25;

/** What all units of a space share. */
export interface SpaceConditions {
  mode: ControlledMode;
  presetC: number;
  preference: Preference;
  /** Means of the last 15 minutes. */
  roomTempC: number;
  humidityPct: number | null;
}

/** Humid air feels warmer, so it lowers the target. */
function getHumidityOffsetC({ mode, humidityPct }: SpaceConditions): number {
  if (humidityPct === null) return 0;
  const excessPct = humidityPct - REFERENCE_HUMIDITY_PCT[mode];
  return clampMagnitude(OFFSET_PER_HUMIDITY_PCT_C * excessPct, MAX_HUMIDITY_OFFSET_C);
}

/** The temperature that the space's sensor should read. */
export function getTargetC(space: SpaceConditions): number {
  const offsetC = space.preference.offsetC + getHumidityOffsetC(space);
  const targetC = space.presetC + clampMagnitude(offsetC, MAX_PRESET_OFFSET_C);
  return clamp(targetC, MIN_SETPOINT_C, MAX_SETPOINT_C);
}

function classifyHumidity(space: SpaceConditions): AutoModeReason['humidity'] {
  const offsetC = getHumidityOffsetC(space);
  if (Math.abs(offsetC) < MIN_REPORTED_HUMIDITY_OFFSET_C) return null;
  return offsetC < 0 ? 'humid' : 'dry';
}

const roundToTenth = (value: number) => Number(value.toFixed(1));

export function explainTarget(space: SpaceConditions): AutoModeReason {
  const targetC = roundToTenth(getTargetC(space));
  return {
    targetC,
    hotPersonCount: space.preference.hotPersonCount,
    coldPersonCount: space.preference.coldPersonCount,
    humidity: classifyHumidity(space),
    roomOffsetC: roundToTenth(space.roomTempC - targetC),
  };
}
