import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../db/connection.js';
import { devices, type DeviceRow } from '../../db/schema/devices.js';
import { spaces } from '../../db/schema/sites.js';
import { type FieldErrorCode, InvalidFieldsError } from '../../fieldErrors.js';

type NamedTable = SQLiteTable & { id: SQLiteColumn; name: SQLiteColumn };

export function rejectField(field: string, code: FieldErrorCode): never {
  throw new InvalidFieldsError({ [field]: { code } });
}

export function hasRow(db: Database, table: SQLiteTable, where: SQL | undefined): boolean {
  const query = db.select({ one: sql`1` }).from(table);
  return query.where(where).limit(1).get() !== undefined;
}

export const equalsIgnoringCase = (column: SQLiteColumn, text: string) =>
  sql`${column} = ${text} COLLATE NOCASE`;

export const isDeviceOfSite = (siteId: string, kind: DeviceRow['kind']) =>
  and(eq(devices.siteId, siteId), eq(devices.kind, kind));

/** Rejects `name` if a record other than `id` has it among the rows that `scope` selects. */
export function requireUniqueName(
  db: Database,
  table: NamedTable,
  { id, name }: { id: string; name: string },
  scope?: SQL
): void {
  const hasSameName = and(scope, equalsIgnoringCase(table.name, name), ne(table.id, id));
  if (hasRow(db, table, hasSameName)) rejectField('name', 'duplicate');
}

export function requireSiteSpace(db: Database, siteId: string, field: string, id: string): void {
  const isMatch = and(eq(spaces.siteId, siteId), eq(spaces.id, id));
  if (!hasRow(db, spaces, isMatch)) rejectField(field, 'invalid_choice');
}

/** The error belongs to the field `hubId` or `controllerId`. */
export function requireSiteDevice(
  db: Database,
  siteId: string,
  kind: 'hub' | 'controller',
  id: string
): void {
  const isMatch = and(isDeviceOfSite(siteId, kind), eq(devices.id, id));
  if (!hasRow(db, devices, isMatch)) rejectField(`${kind}Id`, 'invalid_choice');
}
