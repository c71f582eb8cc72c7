import type { Locale } from '../../translations/locale.js';
import { listChangedSettings, type UnitSettings } from '../commands/unitSettings.js';
import { getBand } from '../readings/bands.js';
import type { MetricValues } from '../readings/schemas.js';
import type { Feedback } from './schemas.js';
import { translateFeedback } from './translations.js';
import type { AssistantMessage } from './types.js';

interface SettingsChange {
  unitName: string;
  before: UnitSettings;
  after: UnitSettings;
}

const LIST_FORMATS: Record<Locale, Intl.ListFormat> = {
  en: new Intl.ListFormat('en-GB'),
  ko: new Intl.ListFormat('ko'),
};

export function describeChange(
  locale: Locale,
  tense: 'proposal' | 'applied',
  { unitName, before, after }: SettingsChange
): string {
  const values = {
    mode: translateFeedback(locale, `mode.${after.mode}`),
    fan: translateFeedback(locale, `fan.${after.fan}`),
    setpointC: after.setpointC,
    differenceC: Math.abs(after.setpointC - before.setpointC),
  };
  const direction = after.setpointC < before.setpointC ? 'lower' : 'raise';
  const changes = listChangedSettings(before, after).map(name =>
    translateFeedback(locale, `${tense}.${name === 'setpointC' ? direction : name}`, values)
  );
  return translateFeedback(locale, tense, {
    unitName,
    changes: LIST_FORMATS[locale].format(changes),
  });
}

function describeCo2(locale: Locale, co2Ppm: number | null): string[] {
  const band = getBand('co2Ppm', co2Ppm);
  const ventilation = translateFeedback(locale, 'climate.ventilation');
  if (co2Ppm === null || band === null) return [ventilation];
  const values = {
    co2Ppm: Math.round(co2Ppm).toLocaleString(locale),
    band: translateFeedback(locale, `band.${band}`),
  };
  return [translateFeedback(locale, 'climate.co2', values), ventilation];
}

function describeRoom(locale: Locale, room: MetricValues | null): string {
  if (typeof room?.tempC !== 'number') return translateFeedback(locale, 'climate.unknown');
  const values = { tempC: room.tempC.toFixed(1), humidityPct: Math.round(room.humidityPct ?? 0) };
  return translateFeedback(
    locale,
    room.humidityPct === null ? 'climate.room' : 'climate.roomWithHumidity',
    values
  );
}

/** Returns the sentences that back a suggestion with the current readings. */
export function describeClimate(
  locale: Locale,
  kind: Feedback['kind'],
  room: MetricValues | null,
  outdoorTempC: number | null
): string[] {
  const sentences = [describeRoom(locale, room)];
  if (outdoorTempC !== null) {
    sentences.push(
      translateFeedback(locale, 'climate.outdoor', { tempC: Math.round(outdoorTempC) })
    );
  }
  if (kind === 'stuffy') sentences.push(...describeCo2(locale, room?.co2Ppm ?? null));
  return sentences;
}

export function renderAssistantMessage(locale: Locale, message: AssistantMessage): string {
  switch (message.code) {
    case 'withheld': {
      const co2Sentences =
        message.cause === 'fan_already_high' ? describeCo2(locale, message.co2Ppm) : [];
      return [translateFeedback(locale, `withheld.${message.cause}`), ...co2Sentences].join(' ');
    }
    case 'applied':
      return describeChange(locale, 'applied', message);
    case 'apply_failed':
      return translateFeedback(locale, message.code, { unitName: message.unitName });
    default:
      return translateFeedback(locale, message.code);
  }
}
