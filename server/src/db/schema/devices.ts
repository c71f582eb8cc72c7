import { sql } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { DEVICE_KINDS } from '../../modules/devices/schemas.js';
import type { MetricValues } from '../../modules/readings/schemas.js';
import { sites, spaces } from './sites.js';

export const devices = sqliteTable(
  'devices',
  {
    id: text().primaryKey(),
    siteId: text()
      .notNull()
      .references(() => sites.id),
    kind: text({ enum: DEVICE_KINDS }).notNull(),
    name: text().notNull(),
    /** Null for a hub. A sensor never changes space, because its history is the space's. */
    spaceId: text().references(() => spaces.id),
    /** Null for a hub. */
    hubId: text().references((): AnySQLiteColumn => devices.id),
    /** Hubs only. */
    secretHash: text(),
    isOnline: integer({ mode: 'boolean' }).notNull().default(false),
    isInFault: integer({ mode: 'boolean' }).notNull().default(false),
    faultCode: text(),
    lastSeen: integer(),
    /** Sensors only: the values of the reading taken at `lastSeen`. */
    latestValues: text({ mode: 'json' }).$type<MetricValues>(),
  },
  table => [
    index('devices_site').on(table.siteId, table.kind),
    index('devices_hub').on(table.hubId),
    uniqueIndex('devices_one_sensor_per_space')
      .on(table.spaceId)
      .where(sql`kind = 'sensor'`),
  ]
);

export type DeviceRow = typeof devices.$inferSelect;
