import { and, count, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../db/connection.js';
import { users } from '../../db/schema/accounts.js';
import { units } from '../../db/schema/commands.js';
import { type DeviceRow, devices } from '../../db/schema/devices.js';
import { presets, spaces } from '../../db/schema/sites.js';
import { isDeviceOfSite } from './constraints.js';

function countDevices(db: Database, siteId: string, kind: DeviceRow['kind']) {
  const countWhere = (condition: SQL) => sql<number>`count(*) FILTER (WHERE ${condition})`;
  const [counts = { total: 0, online: 0, offline: 0, fault: 0, seen: 0 }] = db
    .select({
      total: count(),
      online: countWhere(sql`${devices.isOnline} AND NOT ${devices.isInFault}`),
      offline: countWhere(sql`NOT ${devices.isOnline} AND NOT ${devices.isInFault}`),
      fault: countWhere(sql`${devices.isInFault}`),
      seen: count(devices.lastSeen),
    })
    .from(devices)
    .where(isDeviceOfSite(siteId, kind))
    .all();
  return counts;
}

/** Counts what a site has registered, and its devices by status. */
export function summarizeSite(db: Database, siteId: string) {
  const countRows = (table: SQLiteTable, where: SQL | undefined) =>
    db.select({ rowCount: count() }).from(table).where(where).get()?.rowCount ?? 0;
  const isActiveAccount = and(eq(users.siteId, siteId), isNull(users.deletedAt));

  return {
    spaceCount: countRows(spaces, eq(spaces.siteId, siteId)),
    unitCount: countRows(units, eq(units.siteId, siteId)),
    presetCount: countRows(presets, eq(presets.siteId, siteId)),
    accountCount: countRows(users, isActiveAccount),
    managerCount: countRows(users, and(isActiveAccount, eq(users.role, 'manager'))),
    hubs: countDevices(db, siteId, 'hub'),
    sensors: countDevices(db, siteId, 'sensor'),
    controllers: countDevices(db, siteId, 'controller'),
  };
}

export type SiteSummary = ReturnType<typeof summarizeSite>;
