import { MINUTE_MS } from '../../durations.js';
import { MAX_SILENCE_MS } from '../devices/deviceService.js';

const RAISE_AFTER_MS = 5 * MINUTE_MS;
const CLEAR_AFTER_MS = 15 * MINUTE_MS;

/** A stretch of poor air. Short recoveries do not end it, so a value at the limit alerts once. */
export interface PoorAirEpisode {
  startedAt: number;
  lastReadingAt: number;
  poorDurationMs: number;
  /** When the air last left the poor band; null while it is poor. */
  recoveredAt: number | null;
}

export function startEpisode(at: number): PoorAirEpisode {
  return { startedAt: at, lastReadingAt: at, poorDurationMs: 0, recoveredAt: null };
}

/** Returns the episode after one more reading, or undefined when there is none. */
export function advanceEpisode(
  episode: PoorAirEpisode | undefined,
  at: number,
  isPoor: boolean
): PoorAirEpisode | undefined {
  // Silence counts as time out of the poor band, or an old episode would suppress a new alert.
  if (!episode || at - (episode.recoveredAt ?? episode.lastReadingAt) >= CLEAR_AFTER_MS)
    return isPoor ? startEpisode(at) : undefined;

  const elapsedMs = at - episode.lastReadingAt;
  const wasPoor = episode.recoveredAt === null && elapsedMs <= MAX_SILENCE_MS;
  return {
    startedAt: episode.startedAt,
    lastReadingAt: at,
    poorDurationMs: episode.poorDurationMs + (wasPoor ? elapsedMs : 0),
    recoveredAt: isPoor ? null : (episode.recoveredAt ?? at),
  };
}

export function isSustained({ poorDurationMs, recoveredAt }: PoorAirEpisode): boolean {
  return recoveredAt === null && poorDurationMs >= RAISE_AFTER_MS;
}
