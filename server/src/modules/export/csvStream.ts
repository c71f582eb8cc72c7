import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import Papa from 'papaparse';

import { formatLocalTime } from '../../localTime.js';
import { formatTimestamp } from '../../validation.js';

/** Small enough that reading and formatting one page holds the event loop for milliseconds. */
export const EXPORT_PAGE_SIZE = 500;

/** Papa's own pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export type Cell = string | number | boolean | null;
export type TimedRow = [at: number, ...cells: Cell[]];

export interface ExportTable {
  /** The columns after the time. */
  headers: string[];
  /** Each page is a query of its own, because an open iterator would block every write. */
  pages: Iterable<TimedRow[]>;
}

const formatRows = (rows: Cell[][]) =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;

async function* generateChunks({ headers, pages }: ExportTable, timeZone: string) {
  // Without a BOM, Excel reads the file in the system's legacy encoding.
  yield Papa.BYTE_ORDER_MARK + formatRows([['localTime', 'utcTime', ...headers]]);
  for (const rows of pages) {
    if (rows.length > 0) {
      yield formatRows(
        rows.map(([at, ...cells]) => [formatLocalTime(at, timeZone), formatTimestamp(at), ...cells])
      );
    }
    await setImmediate();
  }
}

export function createCsvStream(table: ExportTable, timeZone: string): Readable {
  return Readable.from(generateChunks(table, timeZone), { objectMode: false });
}
