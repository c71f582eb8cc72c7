import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '~common/format/joinDetails';
import { spacing } from '~common/theme/tokens';
import { formatProblem } from '~features/Commands/outcomeText';
import {
  findUnavailableReason,
  getOutcomeCategory,
  isOutcomeUnconfirmed,
  type Outcome,
} from '~features/Commands/outcomes';
import type { ListedUnit } from '~features/Commands/unitListSelectors';
import { OUTCOME_APPEARANCES } from '~ui/components/control/controlAppearances';
import { useUnavailableText } from '~ui/hooks/useUnavailableText';
import { ListRow } from '~ui/presentation/ListRow';
import { Pill } from '~ui/presentation/Pill';

interface ResultRowProps {
  unit: ListedUnit;
  outcome: Outcome;
  /** The pill's label once the unit has confirmed. */
  confirmedLabel: string;
}

export const ResultRow = memo(function ResultRow(props: ResultRowProps) {
  const { unit, outcome, confirmedLabel } = props;
  const { t } = useTranslation();
  const unavailableText = useUnavailableText(unit.id, findUnavailableReason(outcome));
  const category = getOutcomeCategory(outcome);
  const label = category === 'ok' ? confirmedLabel : t(`control.outcomes.${category}`);
  const reason = isOutcomeUnconfirmed(outcome) ? formatProblem(t, outcome) : unavailableText;
  const subtitle = joinDetails(unit.space.floor, reason ?? unit.space.name);

  return (
    <ListRow
      accessible
      role="listitem"
      aria-label={[unit.name, label, subtitle].join(', ')}
      title={unit.name}
      subtitle={subtitle}
      trailing={<Pill {...OUTCOME_APPEARANCES[category]} label={label} />}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen, paddingVertical: spacing.gap },
});
