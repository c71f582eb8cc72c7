import type { AcUnit, UnitSettings } from '~common/api/types';

import type { CommandChange } from './commandChange';
import { getCommandOutcome, type Outcome } from './outcomes';
import { roundSetpoint } from './setpoints';

export interface UnitStatus {
  unit: AcUnit;
  /** What the controls show: the requested settings while pending, otherwise the confirmed ones. */
  settings: UnitSettings;
  /** Of the unit's newest command, whoever sent it. Undefined while the unit is idle. */
  outcome?: Outcome;
  /** What that command asked for, when it was sent from this phone. */
  change?: CommandChange;
}

/** Combines the server's record of `unit` with the user's newest request for it. */
export function getUnitStatus(
  unit: AcUnit,
  ownChange: CommandChange | undefined,
  ownOutcome: Outcome | undefined
): UnitStatus {
  const { power, mode, setpointC, fan } = unit;
  const confirmed = { power, mode, setpointC, fan };
  const settings = unit.targetState ?? confirmed;

  switch (ownOutcome?.status) {
    case 'sending': {
      const requested = { ...settings, ...ownChange?.settings };
      if (requested.setpointC !== settings.setpointC) {
        requested.setpointC = roundSetpoint(requested.setpointC, unit.setpointStepC);
      }
      return { unit, settings: requested, outcome: ownOutcome, change: ownChange };
    }
    case 'unsent':
      return { unit, settings, outcome: ownOutcome, change: ownChange };
    case 'unknown':
      // The record can still be pending, because no event has arrived to end it.
      return { unit, settings: confirmed, outcome: ownOutcome, change: ownChange };
  }

  if (unit.state === 'idle' || !unit.lastCommand) return { unit, settings };
  const change = ownOutcome?.commandId === unit.lastCommand.id ? ownChange : undefined;
  return { unit, settings, outcome: getCommandOutcome(unit.lastCommand), change };
}
