import type { UnitSettings } from '../../modules/commands/unitSettings.js';
import type { Climate } from './climate.js';

export const REJECTION_CODES = {
  set_hvac_mode: 'unsupported_mode',
  set_temperature: 'unsupported_setpoint',
  set_fan_mode: 'unsupported_fan',
} as const;

export type ClimateService = keyof typeof REJECTION_CODES;

export interface ServiceCall {
  service: ClimateService;
  data: object;
}

export type CommandPlan = { calls: ServiceCall[] } | { errorCode: string };

export interface PlanInput {
  target: UnitSettings;
  /** What the server held before the command, as far as the bridge knows. */
  previous: Partial<UnitSettings>;
  /** The target of the command that was pending when this one was built on top of it. */
  inherited?: UnitSettings;
  /** True when the command turns the unit on or changes its mode. */
  isModeChange: boolean;
  calledServices: ReadonlySet<ClimateService>;
}

const UNSUPPORTED_MODE = { errorCode: REJECTION_CODES.set_hvac_mode };

function createModeCall(hvacMode: string): ServiceCall {
  return { service: 'set_hvac_mode', data: { hvac_mode: hvacMode } };
}

/** Other settings are not sent to a unit that is off, because that turns some units on. */
function planPowerOff(climate: Climate, { target, previous }: PlanInput): CommandPlan {
  if (climate.readSettings(target).power) {
    return climate.canTurnOff ? { calls: [createModeCall('off')] } : UNSUPPORTED_MODE;
  }
  const isModeChosen = previous.power === false && (previous.mode ?? target.mode) !== target.mode;
  return isModeChosen && !climate.findHvacMode(target.mode) ? UNSUPPORTED_MODE : { calls: [] };
}

function planPowerOn(climate: Climate, input: PlanInput): CommandPlan {
  const { target, previous, inherited, isModeChange, calledServices } = input;
  const observed = climate.readSettings(target);
  const calls: ServiceCall[] = [];

  if (observed.mode !== target.mode) {
    const hvacMode = climate.findHvacMode(target.mode);
    if (!hvacMode) return UNSUPPORTED_MODE;
    calls.push(createModeCall(hvacMode));
  }

  const hasSetpoint =
    target.mode !== 'fan' && (target.mode !== 'dry' || observed.setpointC !== undefined);
  const isSetpointPending =
    hasSetpoint && observed.setpointC !== climate.roundToStep(target.setpointC);
  const temperature = climate.findTemperature(target.setpointC);
  const fanMode = climate.findFanMode(target.fan);
  const adjustments = [
    {
      name: 'setpointC',
      isApplicable: isSetpointPending,
      service: 'set_temperature',
      data: temperature === undefined ? undefined : { temperature },
    },
    {
      name: 'fan',
      isApplicable: true,
      service: 'set_fan_mode',
      data: fanMode === undefined ? undefined : { fan_mode: fanMode },
    },
  ] as const;

  for (const { name, isApplicable, service, data } of adjustments) {
    // A new mode may bring its own setpoint and fan speed, so `previous` says nothing about them.
    const current = observed[name] ?? (isModeChange ? undefined : previous[name]);
    // An entity that does not show a setting can confirm it only by accepting the call.
    const isAccepted = observed[name] === undefined && calledServices.has(service);
    if (!isApplicable || current === target[name] || isAccepted) continue;

    // A command holds every setting, so an unsupported one may block it only if it was chosen now.
    const isChosen = !isModeChange && current !== undefined && inherited?.[name] !== target[name];
    if (data) calls.push({ service, data });
    else if (isChosen) return { errorCode: REJECTION_CODES[service] };
  }
  return { calls };
}

/** Lists the calls that separate the entity from the target. None means that it is confirmed. */
export function planCommand(climate: Climate, input: PlanInput): CommandPlan {
  return input.target.power ? planPowerOn(climate, input) : planPowerOff(climate, input);
}
