import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';

import { decodeUpload, parseTable, TableError } from '../../src/modules/import/parseTable.js';

const COLUMNS = [
  { field: 'name', keywords: ['name', 'spacename', '이름'], isRequired: true },
  { field: 'floor', keywords: ['floor', '층'], isRequired: true },
];

const readCells = text =>
  parseTable(decodeUpload(Buffer.from(text)), COLUMNS).rows.map(row => row.cells);
const createRows = rowCount => `name,floor\n${'Room,1F\n'.repeat(rowCount)}`;

it.each([
  ['commas', 'name,floor\n"Lounge, east",B1\n회의실,3F\n'],
  ['semicolons', 'name;floor\nLounge, east;B1\n회의실;3F'],
  ['tabs', 'name\tfloor\nLounge, east\tB1\n회의실\t3F'],
  ['a BOM and CRLF', '\uFEFF"name",floor\r\n"Lounge, east",B1\r\n회의실,3F\r\n'],
  ['other case and spacing', ' Space Name ; FLOOR\n Lounge,  east ; B1\n회의실;3F'],
  ['blank rows', '\nname;floor\n;\nLounge, east;B1\n\n \n회의실;3F\n;\n'],
  ['a title above the header', 'Spaces, July, 2027\n\nname;floor\nLounge, east;B1\n회의실;3F'],
  ['reordered and unknown columns', 'floor;seats;name\nB1;8;Lounge, east\n3F;12;회의실'],
  ['a repeated header', 'name;floor\nLounge, east;B1\nname;floor\n회의실;3F'],
  ['decomposed Korean headers', '이름;층\nLounge, east;B1\n회의실;3F'.normalize('NFD')],
])('reads a table with %s', (_description, text) => {
  expect(readCells(text)).toEqual([
    { name: 'Lounge, east', floor: 'B1' },
    { name: '회의실', floor: '3F' },
  ]);
});

it('numbers rows as a spreadsheet does', () => {
  const { rows } = parseTable('Spaces\nname,floor\n"Two\nlines",1F\n\nLounge,2F', COLUMNS);

  expect(rows.map(row => row.rowNumber)).toEqual([3, 5]);
});

it.each([
  ['no_header', undefined, 'Lounge,B1'],
  ['no_rows', undefined, 'name,floor\n,\n'],
  ['repeated_column', 1, 'name,floor,Space name\nLounge,B1,Studio'],
  ['unbalanced_quotes', 2, 'name,floor\n"Lounge,B1\nStudio,3F'],
  ['extra_cells', 3, 'name,floor\nStudio,3F\nLounge, east,B1'],
])('refuses a table with the error %s', (code, rowNumber, text) => {
  expect(() => readCells(text)).toThrow(new TableError(code, rowNumber));
});

it('accepts 10,000 rows', () => {
  expect(readCells(createRows(10_000))).toHaveLength(10_000);
});

it('refuses 10,001 rows', () => {
  expect(() => readCells(createRows(10_001))).toThrow(new TableError('too_many_rows'));
});

it.each([
  ['Latin-1', Buffer.from('name,floor\nCafé,1F', 'latin1')],
  ['UTF-16', Buffer.from('name,floor\nLounge,1F', 'utf16le')],
])('refuses a file in %s', (_encoding, content) => {
  expect(() => decodeUpload(content)).toThrow(new TableError('encoding'));
});

it('reads back any cells that were written with any delimiter', () => {
  const cell = fc.stringMatching(/^[a-c가,;"']{1,8}$/);
  const rows = fc.array(fc.record({ name: cell, floor: cell }), { minLength: 1 });

  fc.assert(
    fc.property(rows, fc.constantFrom(',', ';', '\t'), (expectedRows, delimiter) => {
      expect(readCells(Papa.unparse(expectedRows, { delimiter }))).toEqual(expectedRows);
    })
  );
});
