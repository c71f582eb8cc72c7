import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { CONTROLLED_MODES, SCHEDULE_ACTIONS } from '../../modules/automation/schemas.js';
import { units } from './commands.js';
import { presets, sites, spaces } from './sites.js';

/** What auto mode has learned about one unit in one mode. */
export const controllerStates = sqliteTable(
  'controller_states',
  {
    unitId: text()
      .notNull()
      .references(() => units.id, { onDelete: 'cascade' }),
    mode: text({ enum: CONTROLLED_MODES }).notNull(),
    sensorBiasC: real().notNull(),
    saturationCount: integer().notNull(),
    presetC: real().notNull(),
    evaluatedAt: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.unitId, table.mode] })]
);

function referenceSite() {
  return text()
    .notNull()
    .references(() => sites.id, { onDelete: 'cascade' });
}

function createActionColumns() {
  return {
    action: text({ enum: SCHEDULE_ACTIONS }).notNull(),
    /** Null for `off`, and after the preset was deleted. */
    presetId: text().references(() => presets.id, { onDelete: 'set null' }),
  };
}

export const schedules = sqliteTable(
  'schedules',
  {
    id: text().primaryKey(),
    siteId: referenceSite(),
    name: text().notNull(),
    /** ISO weekdays: 1 is Monday and 7 is Sunday. */
    weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
    /** `HH:MM` in the site's time zone. */
    localTime: text().notNull(),
    ...createActionColumns(),
    /** Includes spaces that are added later; `schedule_spaces` is then empty. */
    isSiteWide: integer({ mode: 'boolean' }).notNull(),
    isEnabled: integer({ mode: 'boolean' }).notNull(),
    /** Occurrences up to this instant are never started again. */
    processedUntil: integer().notNull(),
  },
  table => [index('schedules_site').on(table.siteId)]
);

export const scheduleSpaces = sqliteTable(
  'schedule_spaces',
  {
    scheduleId: text()
      .notNull()
      .references(() => schedules.id, { onDelete: 'cascade' }),
    spaceId: text()
      .notNull()
      .references(() => spaces.id, { onDelete: 'cascade' }),
  },
  table => [primaryKey({ columns: [table.scheduleId, table.spaceId] })]
);

export const holidays = sqliteTable(
  'holidays',
  {
    id: text().primaryKey(),
    siteId: referenceSite(),
    /** `YYYY-MM-DD` in the site's time zone. */
    date: text().notNull(),
    name: text().notNull(),
  },
  table => [uniqueIndex('holidays_site_date').on(table.siteId, table.date)]
);

export const scheduleRuns = sqliteTable(
  'schedule_runs',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    siteId: referenceSite(),
    scheduleName: text().notNull(),
    ...createActionColumns(),
    scheduledAt: integer().notNull(),
    loggedAt: integer().notNull(),
    status: text({
      enum: ['running', 'finished', 'missed', 'holiday', 'preset_deleted'],
    }).notNull(),
    unitCount: integer().notNull().default(0),
    confirmedCount: integer().notNull().default(0),
    /** Units still to be sent a command. Stored, so that a restart resumes the run. */
    queuedUnitIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    /** The commands sent so far; emptied when the run finishes. */
    commandIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  },
  table => [
    index('schedule_runs_site').on(table.siteId, table.scheduledAt),
    index('schedule_runs_status').on(table.status),
  ]
);

export type ScheduleRow = typeof schedules.$inferSelect;
export type HolidayRow = typeof holidays.$inferSelect;
export type ScheduleRunRow = typeof scheduleRuns.$inferSelect;
