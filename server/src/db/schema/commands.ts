import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AutoModeReason } from '../../modules/automation/schemas.js';
import {
  COMMAND_ACTIONS,
  COMMAND_RESULTS,
  COMMAND_SOURCES,
  UNIT_STATES,
} from '../../modules/commands/schemas.js';
import { FAN_SPEEDS, MODES, type UnitSettings } from '../../modules/commands/unitSettings.js';
import { users } from './accounts.js';
import { devices } from './devices.js';
import { sites, spaces } from './sites.js';

export const units = sqliteTable(
  'units',
  {
    id: text().primaryKey(),
    siteId: text()
      .notNull()
      .references(() => sites.id),
    spaceId: text()
      .notNull()
      .references(() => spaces.id),
    controllerId: text()
      .notNull()
      .references(() => devices.id),
    name: text().notNull(),
    setpointStepC: real().notNull().default(0.5),
    power: integer({ mode: 'boolean' }).notNull().default(false),
    mode: text({ enum: MODES }).notNull().default('cool'),
    setpointC: real().notNull().default(24),
    fan: text({ enum: FAN_SPEEDS }).notNull().default('auto'),
    /** False while the four settings above are still the column defaults. */
    hasReported: integer({ mode: 'boolean' }).notNull().default(false),
    state: text({ enum: UNIT_STATES }).notNull().default('idle'),
    /** The newest command that was sent; its payload is the target while `state` is pending. */
    lastCommandId: text(),
    updatedAt: integer().notNull(),
  },
  table => [
    index('units_site').on(table.siteId),
    index('units_space').on(table.spaceId),
    index('units_controller').on(table.controllerId),
  ]
);

export const commands = sqliteTable(
  'commands',
  {
    /** Orders the log; two commands can share one millisecond. */
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    siteId: text()
      .notNull()
      .references(() => sites.id),
    unitId: text()
      .notNull()
      .references(() => units.id, { onDelete: 'cascade' }),
    userId: text().references(() => users.id),
    source: text({ enum: COMMAND_SOURCES }).notNull(),
    action: text({ enum: COMMAND_ACTIONS }).notNull(),
    previous: text({ mode: 'json' }).$type<UnitSettings>().notNull(),
    payload: text({ mode: 'json' }).$type<UnitSettings>().notNull(),
    presetName: text(),
    scheduleName: text(),
    autoModeReason: text({ mode: 'json' }).$type<AutoModeReason>(),
    result: text({ enum: COMMAND_RESULTS }).notNull(),
    errorCode: text(),
    at: integer().notNull(),
    finishedAt: integer(),
    /** True from sending until the hub answers, which may be after the timeout. */
    isAwaitingAck: integer({ mode: 'boolean' }).notNull().default(false),
  },
  table => [
    index('commands_site').on(table.siteId),
    index('commands_unit').on(table.unitId),
    index('commands_pending')
      .on(table.at)
      .where(sql`result = 'pending'`),
  ]
);

export type UnitRow = typeof units.$inferSelect;
export type CommandRow = typeof commands.$inferSelect;
