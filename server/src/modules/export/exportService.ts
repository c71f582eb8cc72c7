import { z } from 'zod';

import type { Context } from '../../context.js';
import { DAY_MS } from '../../durations.js';
import { parseFields } from '../../fieldErrors.js';
import { formatLocalDate, toTimeRange } from '../../localTime.js';
import { getRetentionStart } from '../readings/retention.js';
import { rejectField } from '../registration/constraints.js';
import type { Site } from '../sites/schemas.js';
import { createCommandTable } from './commandExport.js';
import { createCsvStream } from './csvStream.js';
import { createReadingTable } from './readingExport.js';

export const DATASETS = ['hourly', 'raw', 'commands'] as const;

const exportFormSchema = z.object({
  dataset: z.enum(DATASETS),
  firstDate: z.iso.date(),
  lastDate: z.iso.date(),
});

export function createExportService(context: Context) {
  const { db, clock } = context;

  /** The first day whose raw readings are all still kept. */
  const getFirstRawDate = (site: Site) =>
    formatLocalDate(getRetentionStart(context) + DAY_MS, site.timezone);

  return {
    getFirstRawDate,

    getDefaultDates: (site: Site) => ({
      firstDate: formatLocalDate(clock.now() - 6 * DAY_MS, site.timezone),
      lastDate: formatLocalDate(clock.now(), site.timezone),
    }),

    /** Both dates are inclusive, in the site's time zone. Throws `InvalidFieldsError`. */
    createExport(site: Site, input: unknown) {
      const { dataset, firstDate, lastDate } = parseFields(exportFormSchema, input);
      if (lastDate < firstDate) rejectField('lastDate', 'conflict');
      // A file that silently lacks its first days would pass for a complete one.
      if (dataset === 'raw' && firstDate < getFirstRawDate(site)) {
        rejectField('firstDate', 'too_small');
      }

      const range = toTimeRange(firstDate, lastDate, site.timezone);
      const table =
        dataset === 'commands'
          ? createCommandTable(db, site.id, range)
          : createReadingTable(db, site.id, range, dataset);
      return {
        fileName: `mildair-${dataset}-${firstDate}-${lastDate}.csv`,
        stream: createCsvStream(table, site.timezone),
      };
    },
  };
}
