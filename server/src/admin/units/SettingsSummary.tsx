import type { UnitSettings } from '../../modules/commands/unitSettings.js';
import { useTranslate } from '../ui/pageContext.js';
import { Pill } from '../ui/Pill.js';
import { translateUnits } from './translations.js';

export const formatCelsius = (valueC: number) => `${valueC}\u00a0°C`;

export function SettingsSummary({ power, mode, setpointC, fan }: UnitSettings) {
  const t = useTranslate(translateUnits);
  if (!power) return <Pill tone="neutral" label={t('off')} />;
  return (
    <>
      <Pill tone={mode === 'auto' ? 'good' : mode} label={t(`mode.${mode}`)} />{' '}
      {formatCelsius(setpointC)} · {t(`fan.${fan}`)}
    </>
  );
}
