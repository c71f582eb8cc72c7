import { useTranslation } from 'react-i18next';

import { isOutcomePending } from '~features/Commands/outcomes';
import type { UnitStatus } from '~features/Commands/unitStatus';
import { Switch } from '~ui/presentation/Switch';

import { useUnitControls } from './useUnitControls';

export function PowerSwitch({ status: { unit, settings, outcome } }: { status: UnitStatus }) {
  const { t } = useTranslation();
  const { isDisabled, sendSettings } = useUnitControls(unit);

  return (
    <Switch
      label={t('control.powerSwitch', { name: unit.name })}
      value={settings.power}
      pending={isOutcomePending(outcome) && settings.power !== unit.power}
      disabled={isDisabled}
      onValueChange={power => sendSettings({ power })}
    />
  );
}
