import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../db/connection.js';

const MAX_EXAMPLE_COUNT = 5;

/** Records of one kind that refer to a record that is about to be deleted. */
export interface Dependents {
  kind:
    | 'spaces'
    | 'hubs'
    | 'sensors'
    | 'controllers'
    | 'units'
    | 'presets'
    | 'accounts'
    | 'schedules'
    | 'threads'
    | 'commands';
  /** `blocks` prevents the deletion; the others say what the deletion does to these records. */
  effect: 'blocks' | 'deleted' | 'unlinked';
  count: number;
  exampleNames: string[];
}

type DependentsQuery = Pick<Dependents, 'kind' | 'effect'> & {
  /** A column of the dependent table. */
  column: SQLiteColumn;
  where: SQL | undefined;
  /** True when `column` is no name, so that only the count is of use. */
  isUnnamed?: boolean;
};

export function findDependents(db: Database, query: DependentsQuery): Dependents {
  const { kind, effect, column, where, isUnnamed } = query;
  const rows = db
    .select({ name: sql<string>`${column}`, count: sql<number>`count(*) OVER ()` })
    .from(column.table)
    .where(where)
    .limit(MAX_EXAMPLE_COUNT)
    .all();
  const exampleNames = isUnnamed ? [] : rows.map(row => row.name);
  return { kind, effect, count: rows[0]?.count ?? 0, exampleNames };
}

export function findBlockers(
  db: Database,
  kind: Dependents['kind'],
  column: SQLiteColumn,
  where: SQL | undefined
): Dependents {
  return findDependents(db, { kind, effect: 'blocks', column, where });
}

export function isDeletionBlocked(dependents: Dependents[]): boolean {
  return dependents.some(({ effect, count }) => effect === 'blocks' && count > 0);
}
