import type { TFunction } from 'i18next';

import type { AutoModePause, AutoModeReason } from '~common/api/types';
import { formatSetpoint } from '~common/format/numbers';
import { formatTime, type TimeLocale } from '~common/format/times';

/** A smaller difference is within a sensor's accuracy. */
const MIN_REPORTED_OFFSET_C = 0.5;

function listCauses(t: TFunction, reason: AutoModeReason, tense: 'present' | 'past'): string[] {
  const { hotPersonCount, coldPersonCount, humidity, roomOffsetC } = reason;
  const causes = [];
  if (hotPersonCount > 0) causes.push(t('automation.causes.hot', { count: hotPersonCount }));
  if (coldPersonCount > 0) causes.push(t('automation.causes.cold', { count: coldPersonCount }));
  if (humidity) causes.push(t(`automation.causes.${tense}.${humidity}`));
  if (Math.abs(roomOffsetC) >= MIN_REPORTED_OFFSET_C) {
    const direction = roomOffsetC > 0 ? 'warm' : 'cool';
    const offset = formatSetpoint(Math.abs(roomOffsetC));
    causes.push(t(`automation.causes.${tense}.${direction}`, { offset }));
  }
  return causes;
}

/** Hermes has no Intl.ListFormat. */
function joinCauses(t: TFunction, causes: string[]): string {
  const last = causes.at(-1) ?? '';
  if (causes.length === 1) return last;
  const others = causes.slice(0, -1).join(t('automation.causes.separator'));
  return t('automation.causes.list', { others, last });
}

/** Formats why a logged change was made, such as `the room was 2 °C too warm`. */
export function formatAutoModeReason(t: TFunction, reason: AutoModeReason): string {
  const causes = listCauses(t, reason, 'past');
  if (causes.length > 0) return joinCauses(t, causes);
  return t('automation.causes.holding', { target: formatSetpoint(reason.targetC) });
}

/** Formats the current reason as a sentence, such as `2 people felt hot, and the air is humid`. */
export function formatCurrentReason(t: TFunction, reason: AutoModeReason): string {
  const causes = listCauses(t, reason, 'present');
  if (causes.length === 0) return t('automation.status.onTarget');
  const sentence = joinCauses(t, causes);
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}

export function formatPause(t: TFunction, pause: AutoModePause, locale: TimeLocale): string {
  if (pause.cause !== 'manual_change') return t(`automation.pauses.${pause.cause}`);
  return t('automation.pauses.manual_change', { time: formatTime(pause.until, locale) });
}
