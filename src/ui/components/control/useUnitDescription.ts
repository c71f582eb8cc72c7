import { useTranslation } from 'react-i18next';

import type { Tone } from '~common/theme/palettes';
import { formatUnitProblem } from '~features/Commands/outcomeText';
import { getOutcomeCategory, isOutcomePending } from '~features/Commands/outcomes';
import { formatPendingChange, formatUnitSummary } from '~features/Commands/settingsText';
import type { UnitStatus } from '~features/Commands/unitStatus';
import { useUnavailableText } from '~ui/hooks/useUnavailableText';
import { MODE_APPEARANCES, type Appearance } from '~ui/presentation/appearances';

import {
  OUTCOME_APPEARANCES,
  POWER_OFF_APPEARANCE,
  UNAVAILABLE_APPEARANCES,
} from './controlAppearances';

interface UnitDescription {
  appearance: Appearance;
  text: string;
  textColor?: Tone;
  isConfirmed?: boolean;
}

/** Returns the icon and the one line that say what a unit is doing. */
export function useUnitDescription(status: UnitStatus): UnitDescription {
  const { t } = useTranslation();
  const { unit, settings, outcome } = status;
  const unavailableText = useUnavailableText(unit.id, unit.unavailableReason);

  if (unit.unavailableReason && unavailableText) {
    return { appearance: UNAVAILABLE_APPEARANCES[unit.unavailableReason], text: unavailableText };
  }
  if (outcome && outcome.status !== 'ok') {
    const appearance = OUTCOME_APPEARANCES[getOutcomeCategory(outcome)];
    const text = isOutcomePending(outcome)
      ? formatPendingChange(t, unit, settings)
      : formatUnitProblem(t, status, outcome);
    return { appearance, text, textColor: appearance.tone };
  }
  return {
    appearance: unit.power ? MODE_APPEARANCES[unit.mode] : POWER_OFF_APPEARANCE,
    text: formatUnitSummary(t, unit),
    isConfirmed: outcome !== undefined,
  };
}
