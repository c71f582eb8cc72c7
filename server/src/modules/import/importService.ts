import type { Context } from '../../context.js';
import { createAccountImporter } from './accountImporter.js';
import type { Importer, ImportField, RowOutcome } from './importer.js';
import { parseTable, type TableRow } from './parseTable.js';
import { createSpaceImporter } from './spaceImporter.js';

const IMPORTER_FACTORIES = { spaces: createSpaceImporter, accounts: createAccountImporter };

export type ImportKind = keyof typeof IMPORTER_FACTORIES;
export type CheckedRow = TableRow<ImportField> & RowOutcome;

export interface ImportPlan {
  fields: ImportField[];
  rows: CheckedRow[];
  counts: Record<RowOutcome['status'], number>;
  ignoredHeaders: string[];
}

/** Both functions throw `TableError` when `text` is no table. */
export function createImportService({ db, events, runTransaction }: Context) {
  function planImport(kind: ImportKind, siteId: string, text: string): ImportPlan {
    const importer: Importer = IMPORTER_FACTORIES[kind](db, siteId);
    const table = parseTable(text, importer.columns);
    const rows = table.rows.map(row => ({ ...row, ...importer.checkRow(row.cells) }));

    const counts = { new: 0, existing: 0, invalid: 0 };
    for (const { status } of rows) counts[status] += 1;
    const fields = importer.columns.map(column => column.field);
    return { fields, rows, counts, ignoredHeaders: table.ignoredHeaders };
  }

  return {
    planImport,

    /** Checks again, because records can change after the preview. One invalid row stops all. */
    commitImport(kind: ImportKind, siteId: string, text: string): ImportPlan {
      return runTransaction(() => {
        const plan = planImport(kind, siteId, text);
        if (plan.counts.invalid > 0) return plan;

        for (const row of plan.rows) if (row.status === 'new') row.insert();
        events.publish('siteChanged', { siteId });
        return plan;
      });
    },
  };
}
