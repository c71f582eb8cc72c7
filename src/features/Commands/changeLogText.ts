import type { TFunction } from 'i18next';

import type { CommandLog } from '~common/api/types';
import { joinDetails } from '~common/format/joinDetails';
import { formatAutoModeReason } from '~features/Automation/autoModeText';

import { formatSetting, formatSettings, listChangedSettings } from './settingsText';

/** Formats what an entry changed, such as `Turned on` or `23.5 → 23 °C`. */
export function formatLogChange(t: TFunction, entry: CommandLog): string {
  const { action, previous, payload, presetName, result } = entry;
  if (presetName) return t('control.log.preset', { name: presetName });

  const hasPowerChange = action === 'power' || previous.power !== payload.power;
  // "Turned off" would be false for a command that failed.
  const tense = result === 'ok' ? 'done' : 'requested';
  const transitions = listChangedSettings(previous, payload).map(name => {
    const before = name === 'setpointC' ? previous.setpointC : formatSetting(t, previous, name);
    return `${before} → ${formatSetting(t, payload, name)}`;
  });
  const powerText = hasPowerChange && t(`control.log.${tense}.${payload.power ? 'on' : 'off'}`);
  return joinDetails(powerText, ...transitions) || formatSettings(t, payload);
}

/** Formats who or what made the change. `currentUserId` is shown as "You". */
export function formatLogSource(t: TFunction, entry: CommandLog, currentUserId?: string): string {
  const person =
    entry.userId === currentUserId
      ? t('control.log.you')
      : (entry.userName ?? t('control.log.formerUser'));

  switch (entry.source) {
    case 'user':
      return person;
    case 'suggestion':
      return joinDetails(t('control.log.suggestion'), person);
    case 'external':
      return t('control.log.wallRemote');
    case 'schedule':
      return joinDetails(t('control.log.schedule'), entry.scheduleName);
    case 'auto':
      return joinDetails(
        t('control.log.autoMode'),
        entry.autoModeReason && formatAutoModeReason(t, entry.autoModeReason)
      );
  }
}
