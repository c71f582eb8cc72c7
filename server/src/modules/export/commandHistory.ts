import { and, desc, eq, inArray, lt } from 'drizzle-orm';

import type { Context } from '../../context.js';
import type { Database } from '../../db/connection.js';
import { matchSearch, PAGE_SIZE } from '../../db/paging.js';
import { users } from '../../db/schema/accounts.js';
import { commands, units } from '../../db/schema/commands.js';
import { spaces } from '../../db/schema/sites.js';

export function selectNamedCommands(db: Database) {
  return db
    .select({
      command: commands,
      unitName: units.name,
      space: { name: spaces.name, floor: spaces.floor },
      userName: users.displayName,
    })
    .from(commands)
    .innerJoin(units, eq(units.id, commands.unitId))
    .innerJoin(spaces, eq(spaces.id, units.spaceId))
    .leftJoin(users, eq(users.id, commands.userId));
}

export type NamedCommand = ReturnType<ReturnType<typeof selectNamedCommands>['all']>[number];

interface CommandQuery {
  /** Matches the unit, its space and its floor. */
  search: string;
  beforeSequence?: number;
}

/** Filtering by unit lets SQLite use the unit's index instead of reading the site's whole log. */
function createScope(db: Database, siteId: string, search: string) {
  const isMatch = matchSearch(search, [units.name, spaces.name, spaces.floor]);
  if (!isMatch) return eq(commands.siteId, siteId);
  const matchingUnitIds = db
    .select({ id: units.id })
    .from(units)
    .innerJoin(spaces, eq(spaces.id, units.spaceId))
    .where(and(eq(units.siteId, siteId), isMatch));
  return inArray(commands.unitId, matchingUnitIds);
}

export function createCommandHistory({ db }: Context) {
  return {
    /** Newest first, paged by sequence: the log is too long to count, and grows while it is read. */
    listCommands(siteId: string, { search, beforeSequence }: CommandQuery) {
      const isOlder =
        beforeSequence === undefined ? undefined : lt(commands.sequence, beforeSequence);
      const pageSequences = db
        .select({ sequence: commands.sequence })
        .from(commands)
        .where(and(createScope(db, siteId, search), isOlder))
        .orderBy(desc(commands.sequence))
        .limit(PAGE_SIZE + 1);
      const rows = selectNamedCommands(db)
        .where(inArray(commands.sequence, pageSequences))
        .orderBy(desc(commands.sequence))
        .all();

      const pageRows = rows.slice(0, PAGE_SIZE);
      const nextSequence = rows.length > PAGE_SIZE ? pageRows.at(-1)?.command.sequence : undefined;
      return { rows: pageRows, nextSequence };
    },
  };
}
