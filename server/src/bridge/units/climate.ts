import { MODES, roundSetpoint, type UnitSettings } from '../../modules/commands/unitSettings.js';
import { stateMessageSchema } from '../../mqtt/protocol.js';
import type { UnitMapping } from '../config.js';
import {
  type Entity,
  getListAttribute,
  getNumberAttribute,
  getTextAttribute,
} from '../homeAssistant/entity.js';
import { convertToCelsius, convertToFahrenheit } from '../temperature.js';
import { createFanModeTable, findFanMode, readFanSpeed } from './fanModes.js';

/** In order of preference: Home Assistant's `auto` may follow a schedule, with no setpoint. */
const HVAC_MODES: Record<UnitSettings['mode'], string[]> = {
  cool: ['cool'],
  heat: ['heat'],
  dry: ['dry'],
  fan: ['fan_only'],
  auto: ['heat_cool', 'auto'],
};

/** `ClimateEntityFeature.TARGET_TEMPERATURE` in `supported_features`. */
const TARGET_TEMPERATURE_FEATURE = 1;

/** Translates between one state of a climate entity and Mildair's settings. */
export function createClimate(
  entity: Entity,
  temperatureUnit: string,
  fanModeOverrides: UnitMapping['fanModes']
) {
  const getNumber = (name: string) => getNumberAttribute(entity, name);
  const hvacModes = getListAttribute(entity, 'hvac_modes');
  const fanModes = getListAttribute(entity, 'fan_modes');
  const fanModeTable = createFanModeTable(fanModes, fanModeOverrides);
  const isFahrenheit = temperatureUnit === '°F';

  function getRangeMidpoint(): number | undefined {
    const [low, high] = [getNumber('target_temp_low'), getNumber('target_temp_high')];
    return low === undefined || high === undefined ? undefined : (low + high) / 2;
  }

  function readSetpoint(expectedC: number | undefined): number | undefined {
    const temperature = getNumber('temperature') ?? getRangeMidpoint();
    if (temperature === undefined) return undefined;
    // 22.5 and 23 °C are both 73 °F; reading back the other would look like a manual change.
    const isExpected =
      isFahrenheit &&
      expectedC !== undefined &&
      Math.round(convertToFahrenheit(expectedC)) === Math.round(temperature);
    return isExpected ? expectedC : convertToCelsius(temperature, temperatureUnit);
  }

  function readFan(expectedSpeed: UnitSettings['fan'] | undefined) {
    if (fanModes.length === 0) return 'auto';
    const fanMode = getTextAttribute(entity, 'fan_mode');
    return fanMode === undefined ? undefined : readFanSpeed(fanModeTable, fanMode, expectedSpeed);
  }

  function roundToStep(setpointC: number): number {
    return (getNumber('target_temp_step') ?? 0) >= 1 ? roundSetpoint(setpointC, 1) : setpointC;
  }

  return {
    roundToStep,
    canTurnOff: hvacModes.includes('off'),
    findHvacMode: (mode: UnitSettings['mode']) =>
      HVAC_MODES[mode].find(hvacMode => hvacModes.includes(hvacMode)),
    findFanMode: (speed: UnitSettings['fan']) => findFanMode(fanModeTable, speed),

    /** The value for `set_temperature`, or undefined if the entity would refuse it. */
    findTemperature(setpointC: number): number | undefined {
      const hasFeature = (getNumber('supported_features') ?? 0) & TARGET_TEMPERATURE_FEATURE;
      const hasRange = getNumber('temperature') === undefined && getRangeMidpoint() !== undefined;
      if (!hasFeature || hasRange) return undefined;

      const steppedC = roundToStep(setpointC);
      const exact = isFahrenheit ? convertToFahrenheit(steppedC) : steppedC;
      const rounded = isFahrenheit ? Math.round(exact) : exact;
      const [min, max] = [getNumber('min_temp') ?? -Infinity, getNumber('max_temp') ?? Infinity];
      if (rounded < min || rounded > max) return undefined;
      // A limit of 18 °C is shown as 64 °F, but 64 °F is below it and would be refused.
      if (rounded === min) return Math.max(rounded, exact);
      return rounded === max ? Math.min(rounded, exact) : rounded;
    },

    /**
     * Returns the settings as the server will store them. A setting that has no effect now is left
     * out, so the server keeps what was last chosen: all but power while off, and the setpoint in
     * fan mode. Where the entity's state fits several values, the `expected` one is returned.
     */
    readSettings(expected: Partial<UnitSettings>): Partial<UnitSettings> {
      if (entity.state === 'off') return { power: false };
      const mode = MODES.find(name => HVAC_MODES[name].includes(entity.state));
      return stateMessageSchema.parse({
        power: true,
        mode,
        setpointC: mode === 'fan' ? undefined : readSetpoint(expected.setpointC),
        fan: readFan(expected.fan),
      });
    },
  };
}

export type Climate = ReturnType<typeof createClimate>;
