import { and, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from './connection.js';

export const PAGE_SIZE = 50;

export interface ListQuery {
  search: string;
  /** Starts at 1. A number past the end selects the last page. */
  pageNumber: number;
}

export interface Page<Row> {
  rows: Row[];
  totalCount: number;
  pageNumber: number;
  pageCount: number;
}

interface SelectQuery<Row> extends SQLWrapper {
  limit(rowCount: number): { offset(rowCount: number): { all(): Row[] } };
}

/** Matches rows that have each word of `search` in one of `columns`. `%` and `_` are literal. */
export function matchSearch(search: string, columns: SQLWrapper[]): SQL | undefined {
  const words = search.normalize('NFC').match(/\S+/g) ?? [];
  return and(
    ...words.map(word =>
      or(...columns.map(column => sql`instr(lower(${column}), lower(${word})) > 0`))
    )
  );
}

export function selectPage<Row>(
  db: Database,
  query: SelectQuery<Row>,
  requestedPageNumber: number
): Page<Row> {
  const { totalCount } = db.get<{ totalCount: number }>(
    sql`SELECT count(*) AS totalCount FROM ${query}`
  );
  const pageCount = Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
  const pageNumber = Math.min(requestedPageNumber, pageCount);
  const rows = query
    .limit(PAGE_SIZE)
    .offset((pageNumber - 1) * PAGE_SIZE)
    .all();
  return { rows, totalCount, pageNumber, pageCount };
}
