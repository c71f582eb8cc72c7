import type { AcUnit } from '../commands/schemas.js';
import {
  listChangedSettings,
  MAX_SETPOINT_C,
  MIN_SETPOINT_C,
  pickSettings,
  type UnitSettings,
} from '../commands/unitSettings.js';
import type { Feedback } from './schemas.js';
import type { WithheldCause } from './types.js';

const SETPOINT_CHANGE_C = 1;
/** Above this outdoor temperature every proposal uses cool mode. */
const HOT_OUTDOOR_C = 28;

type Kind = Feedback['kind'];

export interface Proposal {
  unitId: string;
  current: UnitSettings;
  proposed: UnitSettings;
}

type Outcome = Proposal | { withheldCause: WithheldCause };

/** Among units with the same power, a lower rank helps more. */
const RANK_BY_KIND: Record<Kind, (settings: UnitSettings) => number> = {
  hot: ({ setpointC }) => -setpointC,
  cold: ({ setpointC }) => setpointC,
  stuffy: ({ fan }) => Number(fan === 'high'),
};

function proposeForHot(
  current: UnitSettings,
  isHotOutdoors: boolean
): UnitSettings | WithheldCause {
  const needsCoolMode = isHotOutdoors || !current.power || current.mode === 'fan';
  const proposed: UnitSettings = {
    ...current,
    power: true,
    mode: needsCoolMode ? 'cool' : current.mode,
    setpointC: Math.max(current.setpointC - SETPOINT_CHANGE_C, MIN_SETPOINT_C),
  };
  return listChangedSettings(current, proposed).length > 0 ? proposed : 'at_minimum_setpoint';
}

function proposeForCold(
  current: UnitSettings,
  isHotOutdoors: boolean
): UnitSettings | WithheldCause {
  const setpointC = Math.min(current.setpointC + SETPOINT_CHANGE_C, MAX_SETPOINT_C);
  if (!current.power) {
    return isHotOutdoors ? 'hot_outdoors' : { ...current, power: true, mode: 'heat', setpointC };
  }
  const fan = current.mode === 'fan' ? 'low' : current.fan;
  if (setpointC === current.setpointC && fan === current.fan) return 'at_maximum_setpoint';
  return { power: true, mode: isHotOutdoors ? 'cool' : current.mode, setpointC, fan };
}

function proposeForStuffy(
  current: UnitSettings,
  isHotOutdoors: boolean
): UnitSettings | WithheldCause {
  if (current.power && current.fan === 'high') return 'fan_already_high';
  const mode = current.power ? current.mode : 'fan';
  return { ...current, power: true, mode: isHotOutdoors ? 'cool' : mode, fan: 'high' };
}

const RULE_BY_KIND = { hot: proposeForHot, cold: proposeForCold, stuffy: proposeForStuffy };

export function isHotWeather(outdoorTempC: number | null): boolean {
  return outdoorTempC !== null && outdoorTempC > HOT_OUTDOOR_C;
}

/** Picks the unit where a change helps most and the change, or says why there is none. */
export function proposeChange(kind: Kind, units: AcUnit[], outdoorTempC: number | null): Outcome {
  const isHotOutdoors = isHotWeather(outdoorTempC);
  const getRank = RANK_BY_KIND[kind];

  const outcomes = units
    .filter(unit => unit.unavailableReason === null)
    .map(unit => ({ unitId: unit.id, current: unit.targetState ?? pickSettings(unit) }))
    .sort(
      (left, right) =>
        Number(right.current.power) - Number(left.current.power) ||
        getRank(left.current) - getRank(right.current)
    )
    .map(({ unitId, current }): Outcome => {
      const proposed = RULE_BY_KIND[kind](current, isHotOutdoors);
      return typeof proposed === 'string'
        ? { withheldCause: proposed }
        : { unitId, current, proposed };
    });

  return (
    outcomes.find(outcome => 'proposed' in outcome) ??
    outcomes[0] ?? { withheldCause: 'no_available_unit' }
  );
}
