import { HOUR_MS } from '../../../durations.js';
import { formatTimestamp } from '../../../validation.js';
import type { AcUnit } from '../../commands/schemas.js';
import type { AutoModePause, ControlledMode } from '../schemas.js';
import type { UnitHistory } from './unitHistory.js';

const MANUAL_PAUSE_MS = 2 * HOUR_MS;

/** Null while auto mode may adjust the unit. */
export function getUnitPause(
  unit: AcUnit,
  history: UnitHistory,
  presetMode: ControlledMode,
  now: number
): AutoModePause | null {
  if (unit.unavailableReason) return { cause: 'unit_unavailable' };
  if (!unit.power) return { cause: 'unit_off' };
  if (unit.mode !== presetMode) return { cause: 'mode_mismatch' };

  const resumeAt = history.manualChangeAt + MANUAL_PAUSE_MS;
  return now < resumeAt ? { cause: 'manual_change', until: formatTimestamp(resumeAt) } : null;
}

/** The one pause that describes a space whose units are all paused. Running units come first. */
export function summarizePauses(pauses: AutoModePause[]): AutoModePause {
  const [firstToEnd] = pauses
    .filter(pause => pause.cause === 'manual_change')
    .toSorted((left, right) => left.until.localeCompare(right.until));
  const findPause = (cause: AutoModePause['cause']) => pauses.find(pause => pause.cause === cause);
  return (
    firstToEnd ??
    findPause('mode_mismatch') ??
    findPause('unit_off') ??
    findPause('unit_unavailable') ?? { cause: 'no_units' }
  );
}
