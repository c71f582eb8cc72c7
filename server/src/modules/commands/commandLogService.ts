import { and, desc, eq, inArray, lt } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { commands, type CommandRow } from '../../db/schema/commands.js';
import { formatTimestamp } from '../../validation.js';
import type { CommandLog, CommandLogQuery } from './schemas.js';
import type { UnitQueries } from './unitQueries.js';

function toCommandLog(row: { command: CommandRow; userName: string | null }): CommandLog {
  const { sequence, siteId, finishedAt, isAwaitingAck, at, ...fields } = row.command;
  return { ...fields, userName: row.userName, at: formatTimestamp(at) };
}

export function createCommandLogService({ db }: Context, units: UnitQueries) {
  /** Filtering by the unit alone lets SQLite use the unit's index instead of the site's. */
  function createScope(siteId: string, unitId: string | undefined) {
    if (unitId === undefined) return eq(commands.siteId, siteId);
    return eq(commands.unitId, units.getSiteUnitRecord(siteId, unitId).unit.id);
  }

  return {
    listCommands(siteId: string, { unitId, ids, cursor, limit }: CommandLogQuery) {
      const rows = db
        .select({ command: commands, userName: users.displayName })
        .from(commands)
        .leftJoin(users, eq(users.id, commands.userId))
        .where(
          and(
            createScope(siteId, unitId),
            ids === undefined ? undefined : inArray(commands.id, ids.split(',')),
            cursor === undefined ? undefined : lt(commands.sequence, Number(cursor))
          )
        )
        .orderBy(desc(commands.sequence))
        .limit(limit + 1)
        .all();

      const pageRows = rows.slice(0, limit);
      const nextCursor = rows.length > limit ? String(pageRows.at(-1)?.command.sequence) : null;
      return { items: pageRows.map(toCommandLog), nextCursor };
    },
  };
}

export type CommandLogService = ReturnType<typeof createCommandLogService>;
