import { useTranslation } from 'react-i18next';

import type { FanSpeed, Mode } from '~common/api/types';
import type { UnitStatus } from '~features/Commands/unitStatus';
import { useUnitControls } from '~ui/components/control/useUnitControls';
import { MODE_APPEARANCES } from '~ui/presentation/appearances';
import { SectionLabel } from '~ui/presentation/SectionLabel';
import { SegmentedControl } from '~ui/presentation/SegmentedControl';

const MODES: Mode[] = ['cool', 'heat', 'dry', 'fan', 'auto'];
const FAN_SPEEDS: FanSpeed[] = ['low', 'mid', 'high', 'auto'];

export function UnitSettingControls({ status: { unit, settings } }: { status: UnitStatus }) {
  const { t } = useTranslation();
  const { isDisabled, sendSettings } = useUnitControls(unit);
  const tone = settings.power ? MODE_APPEARANCES[settings.mode].tone : 'muted';

  return (
    <>
      <SectionLabel>{t('control.detail.mode')}</SectionLabel>
      <SegmentedControl
        label={t('control.detail.mode')}
        options={MODES.map(value => ({
          value,
          label: t(`common.modes.${value}`),
          icon: MODE_APPEARANCES[value].icon,
          tone,
        }))}
        value={settings.mode}
        disabled={isDisabled}
        onChange={mode => mode !== settings.mode && sendSettings({ mode })}
      />
      <SectionLabel>{t('control.detail.fanSpeed')}</SectionLabel>
      <SegmentedControl
        label={t('control.detail.fanSpeed')}
        options={FAN_SPEEDS.map(value => ({ value, label: t(`common.fanSpeeds.${value}`), tone }))}
        value={settings.fan}
        disabled={isDisabled}
        onChange={fan => fan !== settings.fan && sendSettings({ fan })}
      />
    </>
  );
}
