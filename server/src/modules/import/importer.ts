import type { FieldErrors } from '../../fieldErrors.js';
import type { ColumnDefinition } from './parseTable.js';

export type ImportField = 'name' | 'floor' | 'email' | 'displayName' | 'role' | 'homeSpace';

/** What importing one row would do. */
export type RowOutcome =
  | { status: 'new'; insert: () => void }
  | { status: 'existing' }
  | { status: 'invalid'; errors: FieldErrors };

/** Checks the rows of one input, in order, against one site's current records. */
export interface Importer<Field extends ImportField = ImportField> {
  columns: ColumnDefinition<Field>[];
  checkRow(cells: Record<Field, string>): RowOutcome;
}

export const FLOOR_KEYWORDS = ['floor', 'level', '층'];

export function getSpaceKey({ floor, name }: { floor: string; name: string }): string {
  return `${floor}\n${name}`.toLowerCase();
}
