import { sql } from 'drizzle-orm';

import { spaces } from '../../db/schema/sites.js';

const floorNumber = sql`CASE
  WHEN ${spaces.floor} GLOB '[Bb][0-9]*' OR ${spaces.floor} GLOB '지하*'
  THEN -CAST(ltrim(${spaces.floor}, 'Bb지하 ') AS INTEGER)
  ELSE CAST(${spaces.floor} AS INTEGER) END`;

/** Orders by floor (B2, B1, 2F, 10F), then by name. */
export const SPACE_ORDER = [floorNumber, spaces.floor, sql`${spaces.name} COLLATE NOCASE`];
