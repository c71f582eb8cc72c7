import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '~common/theme/tokens';
import { selectUnitStatus } from '~features/Commands/commandSelectors';
import { isOutcomeRetryable } from '~features/Commands/outcomes';
import type { UnitStatus } from '~features/Commands/unitStatus';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useIsCompactLayout } from '~ui/hooks/useIsCompactLayout';
import { Button } from '~ui/presentation/Button';
import { CheckboxRow } from '~ui/presentation/CheckboxRow';
import { IconButton } from '~ui/presentation/IconButton';
import { ListRow } from '~ui/presentation/ListRow';

import { PowerSwitch } from './PowerSwitch';
import { UnitIcon } from './UnitIcon';
import { useUnitControls } from './useUnitControls';
import { useUnitDescription } from './useUnitDescription';

interface SelectionProps {
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onToggle: (unitIds: string[]) => void;
}

function RetryButton({ status: { unit } }: { status: UnitStatus }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { isDisabled, retryCommand } = useUnitControls(unit);
  const accessibleName = t('control.retryUnit', { name: unit.name });
  const buttonProps = { disabled: isDisabled, onPress: retryCommand, style: styles.retry };

  return isCompact ? (
    <IconButton icon="refresh" color="primary" label={accessibleName} {...buttonProps} />
  ) : (
    <Button
      compact
      variant="text"
      label={t('common.actions.retry')}
      aria-label={accessibleName}
      {...buttonProps}
    />
  );
}

function UnitRowContent({ status, isSelected, onToggle }: SelectionProps & { status: UnitStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unit, outcome } = status;
  const { appearance, text, textColor, isConfirmed } = useUnitDescription(status);
  const canRetry = outcome && isOutcomeRetryable(outcome) && !unit.unavailableReason;

  const rowProps = {
    leading: <UnitIcon {...appearance} isConfirmed={isConfirmed} />,
    title: unit.name,
    subtitle: text,
    subtitleColor: textColor,
    'aria-label': [unit.name, text, ...(isConfirmed ? [t('control.outcomes.ok')] : [])].join(', '),
  };

  if (isSelected !== undefined) {
    return <CheckboxRow {...rowProps} checked={isSelected} onPress={() => onToggle([unit.id])} />;
  }
  return (
    <ListRow
      {...rowProps}
      style={canRetry && styles.rowWithRetry}
      onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id })}
      control={
        <>
          {canRetry && <RetryButton status={status} />}
          <PowerSwitch status={status} />
        </>
      }
    />
  );
}

export const UnitRow = memo(function UnitRow(props: SelectionProps & { unitId: string }) {
  const status = useAppSelector(state => selectUnitStatus(state, props.unitId));
  return status ? <UnitRowContent {...props} status={status} /> : null;
});

const styles = StyleSheet.create({
  rowWithRetry: { paddingRight: 0 },
  retry: { paddingHorizontal: spacing.sm, marginRight: spacing.xs },
});
