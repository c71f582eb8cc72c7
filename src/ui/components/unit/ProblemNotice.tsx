import { useTranslation } from 'react-i18next';

import { formatUnitProblem } from '~features/Commands/outcomeText';
import {
  getOutcomeCategory,
  isOutcomeRetryable,
  isOutcomeUnconfirmed,
} from '~features/Commands/outcomes';
import type { UnitStatus } from '~features/Commands/unitStatus';
import { OUTCOME_APPEARANCES } from '~ui/components/control/controlAppearances';
import { useUnitControls } from '~ui/components/control/useUnitControls';
import { Button } from '~ui/presentation/Button';
import { Card } from '~ui/presentation/Card';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

/** Says why the unit's last command was not confirmed, with Retry where that can help. */
export function ProblemNotice({ status }: { status: UnitStatus }) {
  const { t } = useTranslation();
  const { unit, outcome } = status;
  const { isDisabled, retryCommand } = useUnitControls(unit);
  if (!outcome || !isOutcomeUnconfirmed(outcome)) return null;
  const appearance = OUTCOME_APPEARANCES[getOutcomeCategory(outcome)];

  return (
    <Card role="alert" padded={false} outlineTone={appearance.tone}>
      <ListRow
        leading={<IconCircle {...appearance} />}
        title={formatUnitProblem(t, status, outcome)}
        control={
          isOutcomeRetryable(outcome) && (
            <Button
              compact
              variant="tonal"
              label={t('common.actions.retry')}
              disabled={isDisabled}
              onPress={retryCommand}
            />
          )
        }
      />
    </Card>
  );
}
