import type { CommandRow } from '../../../db/schema/commands.js';

export type LogEntry = Pick<
  CommandRow,
  'source' | 'action' | 'result' | 'previous' | 'payload' | 'at'
>;

/** Instants taken from the command log, which survives a restart. −Infinity means never. */
export interface UnitHistory {
  lastCommandAt: number;
  /** −Infinity also when a preset was applied after the change. */
  manualChangeAt: number;
  /** When the unit was last turned on or changed its mode. */
  startedAt: number;
}

const MANUAL_SOURCES: LogEntry['source'][] = ['user', 'suggestion', 'external'];

/** A command that timed out counts, because a slow unit may still have applied it. */
function isManualChange({ source, action, result }: LogEntry): boolean {
  return MANUAL_SOURCES.includes(source) && action !== 'preset' && result !== 'rejected';
}

function isAppliedPreset({ action, result }: LogEntry): boolean {
  return action === 'preset' && result === 'ok';
}

function isStart({ previous, payload }: LogEntry): boolean {
  return payload.power && (!previous.power || previous.mode !== payload.mode);
}

/** `entries` are ordered newest first. */
export function summarizeHistory(entries: LogEntry[]): UnitHistory {
  const lastOverride = entries.find(entry => isManualChange(entry) || isAppliedPreset(entry));
  return {
    lastCommandAt: entries[0]?.at ?? -Infinity,
    manualChangeAt: lastOverride && isManualChange(lastOverride) ? lastOverride.at : -Infinity,
    startedAt: entries.find(isStart)?.at ?? -Infinity,
  };
}
