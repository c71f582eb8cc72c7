import { isUtf8 } from 'node:buffer';

import Papa from 'papaparse';

import { normalizeText } from '../registration/schemas.js';

export const MAX_IMPORT_ROW_COUNT = 10_000;
const MAX_ROWS_ABOVE_HEADER = 20;
/** A spreadsheet's own limit. A longer row would take seconds to compare with the keywords. */
const MAX_COLUMN_COUNT = 16_384;
const DELIMITERS = [',', '\t', ';'];

export interface ColumnDefinition<Field extends string = string> {
  field: Field;
  /** The accepted headers, as `toKeyword` returns them. */
  keywords: string[];
  isRequired?: boolean;
}

export interface TableRow<Field extends string = string> {
  /** The row's number in a spreadsheet, where the title and blank rows count too. */
  rowNumber: number;
  cells: Record<Field, string>;
}

type TableErrorCode =
  | 'encoding'
  | 'no_header'
  | 'repeated_column'
  | 'no_rows'
  | 'too_many_rows'
  | 'unbalanced_quotes'
  | 'extra_cells';

/** The input as a whole cannot be read. */
export class TableError extends Error {
  constructor(
    readonly code: TableErrorCode,
    readonly rowNumber?: number
  ) {
    super(`table is unreadable: ${code}${rowNumber ? ` in row ${rowNumber}` : ''}`);
  }
}

/** Drops case, spacing and punctuation: "E-mail address" becomes "emailaddress". */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function decodeUpload(content: Buffer): string {
  // UTF-16 without a BOM can be valid UTF-8, with a NUL in every other byte.
  if (!isUtf8(content) || content.includes(0)) throw new TableError('encoding');
  return new TextDecoder().decode(content);
}

const matchesColumn = (header: string, { keywords }: ColumnDefinition) =>
  keywords.includes(toKeyword(header));

/** A title can contain any delimiter, so the right one is the one that yields the header. */
function findHeader(text: string, columns: ColumnDefinition[]) {
  const isHeader = (cells: string[]) =>
    cells.length <= MAX_COLUMN_COUNT &&
    columns.every(column => !column.isRequired || cells.some(cell => matchesColumn(cell, column)));

  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_ROWS_ABOVE_HEADER + 1 });
    const headers = data.find(isHeader);
    if (headers) {
      const rowNumber = data.indexOf(headers) + 1;
      return { delimiter, rowNumber, headers: headers.map(normalizeText) };
    }
  }
  throw new TableError('no_header');
}

function readDataRows(text: string, header: ReturnType<typeof findHeader>) {
  const rows: { rowNumber: number; values: string[] }[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    step({ data, errors }) {
      rowNumber += 1;
      if (rowNumber <= header.rowNumber) return;
      if (errors.length > 0) throw new TableError('unbalanced_quotes', rowNumber);

      const values = data.map(normalizeText);
      const isRepeatedHeader = header.headers.every((name, index) => name === values[index]);
      if (isRepeatedHeader || values.every(value => value === '')) return;
      // An unquoted delimiter inside a value shifts every cell after it.
      if (values.slice(header.headers.length).some(value => value !== '')) {
        throw new TableError('extra_cells', rowNumber);
      }
      if (rows.length === MAX_IMPORT_ROW_COUNT) throw new TableError('too_many_rows');
      rows.push({ rowNumber, values });
    },
  });
  if (rows.length === 0) throw new TableError('no_rows');
  return rows;
}

/** Reads CSV or pasted cells. A column that the input lacks yields empty cells. */
export function parseTable<Field extends string>(
  input: string,
  columns: ColumnDefinition<Field>[]
) {
  const text = input.trimEnd().replace(/\r\n?/g, '\n');
  const header = findHeader(text, columns);

  const fieldIndexes = columns.map(column => {
    const [name, repeatedName] = header.headers.filter(cell => matchesColumn(cell, column));
    if (repeatedName) throw new TableError('repeated_column', header.rowNumber);
    return { field: column.field, index: name ? header.headers.indexOf(name) : -1 };
  });

  return {
    ignoredHeaders: header.headers.filter(
      name => name !== '' && !columns.some(column => matchesColumn(name, column))
    ),
    rows: readDataRows(text, header).map(({ rowNumber, values }): TableRow<Field> => {
      const entries = fieldIndexes.map(({ field, index }) => [field, values[index] ?? '']);
      return { rowNumber, cells: Object.fromEntries(entries) as Record<Field, string> };
    }),
  };
}
