import { scaleLinear } from 'd3-scale';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Band, Metric, Site } from '~common/api/types';
import { formatDate, formatTime, type TimeLocale } from '~common/format/times';

import type { HistoryHours } from './readingsSlice';

export type Thresholds = Site['airQualityThresholds']['co2Ppm'];

export interface ValueAxis {
  domain: [number, number];
  /** A line with a `band` marks the threshold at which that band begins. */
  gridLines: { value: number; band?: Band }[];
}

export interface TimeTick {
  atMs: number;
  label: string;
}

const HEADROOM_RATIO = 1.1;
const GRID_LINE_COUNT = 3;
// A narrower range would magnify sensor noise into large swings.
const MIN_RANGES: Partial<Record<Metric, number>> = { tempC: 3, humidityPct: 10 };

/** Starts at 0 and always includes the next threshold above the data, to show the margin left. */
function createThresholdAxis(max: number, { fair, poor }: Thresholds): ValueAxis {
  const isPoorVisible = max >= fair;
  const gridLines: ValueAxis['gridLines'] = [{ value: 0 }, { value: fair, band: 'fair' }];
  if (isPoorVisible) gridLines.push({ value: poor, band: 'poor' });
  return { domain: [0, Math.max(max, isPoorVisible ? poor : fair) * HEADROOM_RATIO], gridLines };
}

export function createValueAxis(
  metric: Metric,
  [min, max]: [number, number],
  thresholds?: Thresholds
): ValueAxis {
  if (thresholds) return createThresholdAxis(max, thresholds);
  const padding = Math.max(0, (MIN_RANGES[metric] ?? 0) - (max - min)) / 2;
  const scale = scaleLinear()
    .domain([min - padding, max + padding])
    .nice(GRID_LINE_COUNT);
  return {
    domain: scale.domain() as [number, number],
    gridLines: scale.ticks(GRID_LINE_COUNT).map(value => ({ value })),
  };
}

const TICK_INTERVALS_HOURS: Record<HistoryHours, number> = { 24: 6, 168: 48, 720: 168 };

function getLocalMidnightMs(atMs: number, timeZone: string): number {
  const [hour, minute] = formatTime(atMs, { language: 'en', timeZone }).split(':');
  const wholeMinuteMs = atMs - (atMs % millisecondsInMinute);
  return wholeMinuteMs - Number(hour) * millisecondsInHour - Number(minute) * millisecondsInMinute;
}

/** Returns ticks on round hours of the site's time zone, or on its days, oldest first. */
export function createTimeTicks(
  endMs: number,
  hours: HistoryHours,
  locale: TimeLocale
): TimeTick[] {
  const intervalMs = TICK_INTERVALS_HOURS[hours] * millisecondsInHour;
  const formatLabel = hours === 24 ? formatTime : formatDate;
  // Counting from noon keeps a date label on its own day when the clocks change.
  const noonMs = getLocalMidnightMs(endMs, locale.timeZone) + 12 * millisecondsInHour;
  const lastTickMs = noonMs + Math.floor((endMs - noonMs) / intervalMs) * intervalMs;

  const ticks: TimeTick[] = [];
  for (let atMs = lastTickMs; atMs > endMs - hours * millisecondsInHour; atMs -= intervalMs) {
    ticks.unshift({ atMs, label: formatLabel(atMs, locale) });
  }
  return ticks;
}
