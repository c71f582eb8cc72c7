import type { TFunction } from 'i18next';

import type { UnitSettings } from '~common/api/types';
import { joinDetails } from '~common/format/joinDetails';
import { formatSetpoint } from '~common/format/numbers';

type Settings = Omit<UnitSettings, 'power'>;

const SETTING_NAMES = ['mode', 'setpointC', 'fan'] as const;

export function formatSetting(t: TFunction, settings: Settings, name: keyof Settings): string {
  if (name === 'mode') return t(`common.modes.${settings.mode}`);
  if (name === 'fan') return t(`common.fanSummaries.${settings.fan}`);
  return formatSetpoint(settings.setpointC);
}

export const listChangedSettings = (before: Settings, after: Settings) =>
  SETTING_NAMES.filter(name => before[name] !== after[name]);

/** Formats `23 °C · High fan`. Fan mode has no setpoint. */
export const formatSetpointAndFan = (t: TFunction, settings: Settings) =>
  joinDetails(
    settings.mode !== 'fan' && formatSetting(t, settings, 'setpointC'),
    formatSetting(t, settings, 'fan')
  );

/** Formats `Cool · 23 °C · High fan`. */
export const formatSettings = (t: TFunction, settings: Settings) =>
  joinDetails(formatSetting(t, settings, 'mode'), formatSetpointAndFan(t, settings));

export const formatUnitSummary = (t: TFunction, settings: UnitSettings) =>
  settings.power ? formatSettings(t, settings) : t('common.power.off');

/** Formats `Turning on…` or `Changing to 23 °C…`. */
export function formatPendingChange(t: TFunction, confirmed: UnitSettings, target: UnitSettings) {
  if (confirmed.power !== target.power) return t(`control.pending.${target.power ? 'on' : 'off'}`);
  const values = listChangedSettings(confirmed, target).map(name => formatSetting(t, target, name));
  if (values.length === 0) return t('control.pending.unchanged');
  return t('control.pending.settings', { settings: joinDetails(...values) });
}
