import { and, between, eq, gte, lt, max } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import { commands } from '../../db/schema/commands.js';
import type { TimeRange } from '../../localTime.js';
import { type NamedCommand, selectNamedCommands } from './commandHistory.js';
import { type Cell, EXPORT_PAGE_SIZE, type ExportTable, type TimedRow } from './csvStream.js';

const COLUMNS: Record<string, (row: NamedCommand) => Cell> = {
  floor: ({ space }) => space.floor,
  space: ({ space }) => space.name,
  unit: ({ unitName }) => unitName,
  source: ({ command }) => command.source,
  user: ({ userName }) => userName,
  action: ({ command }) => command.action,
  preset: ({ command }) => command.presetName,
  schedule: ({ command }) => command.scheduleName,
  power: ({ command }) => command.payload.power,
  mode: ({ command }) => command.payload.mode,
  setpointC: ({ command }) => command.payload.setpointC,
  fan: ({ command }) => command.payload.fan,
  result: ({ command }) => command.result,
  errorCode: ({ command }) => command.errorCode,
};

function toRow(row: NamedCommand): TimedRow {
  return [row.command.at, ...Object.values(COLUMNS).map(getCell => getCell(row))];
}

/** Rows are ordered oldest first. */
export function createCommandTable(db: Database, siteId: string, range: TimeRange): ExportTable {
  const isExported = and(
    eq(commands.siteId, siteId),
    gte(commands.at, range.startAt),
    lt(commands.at, range.endAt)
  );
  const lastSequence =
    db
      .select({ value: max(commands.sequence) })
      .from(commands)
      .get()?.value ?? 0;

  // A page is a span of sequences, not of matches: one query must not scan years of other dates.
  function* generatePages(): Generator<TimedRow[]> {
    for (let first = 1; first <= lastSequence; first += EXPORT_PAGE_SIZE) {
      yield selectNamedCommands(db)
        .where(and(isExported, between(commands.sequence, first, first + EXPORT_PAGE_SIZE - 1)))
        .orderBy(commands.sequence)
        .all()
        .map(toRow);
    }
  }

  return { headers: Object.keys(COLUMNS), pages: generatePages() };
}
