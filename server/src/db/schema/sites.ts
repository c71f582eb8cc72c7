import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { FAN_SPEEDS, MODES } from '../../modules/commands/unitSettings.js';
import type { OutdoorWeather } from '../../modules/sites/schemas.js';

export const sites = sqliteTable('sites', {
  id: text().primaryKey(),
  name: text().notNull(),
  timezone: text().notNull(),
  latitude: real().notNull(),
  longitude: real().notNull(),
  outdoorWeather: text({ mode: 'json' }).$type<OutdoorWeather>(),
});

export const presets = sqliteTable(
  'presets',
  {
    id: text().primaryKey(),
    siteId: text()
      .notNull()
      .references(() => sites.id),
    name: text().notNull(),
    mode: text({ enum: MODES }).notNull(),
    setpointC: real().notNull(),
    fan: text({ enum: FAN_SPEEDS }).notNull(),
    createdInWeb: integer({ mode: 'boolean' }).notNull().default(true),
  },
  table => [index('presets_site').on(table.siteId)]
);

export const spaces = sqliteTable(
  'spaces',
  {
    id: text().primaryKey(),
    siteId: text()
      .notNull()
      .references(() => sites.id),
    name: text().notNull(),
    floor: text().notNull(),
    autoMode: integer({ mode: 'boolean' }).notNull().default(false),
    presetId: text().references(() => presets.id, { onDelete: 'set null' }),
  },
  table => [index('spaces_site').on(table.siteId)]
);

export type SpaceRow = typeof spaces.$inferSelect;
