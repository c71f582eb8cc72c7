import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PUSH_PLATFORMS, ROLES } from '../../modules/auth/schemas.js';
import type { NotificationToggles } from '../../modules/notifications/schemas.js';
import { LOCALES } from '../../translations/locale.js';
import { sites, spaces } from './sites.js';

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    email: text().notNull().unique(),
    /** Null after the account was deleted. */
    displayName: text(),
    role: text({ enum: ROLES }).notNull(),
    siteId: text().references(() => sites.id),
    homeSpaceId: text().references(() => spaces.id, { onDelete: 'set null' }),
    locale: text({ enum: LOCALES }).notNull().default('en'),
    pushToken: text().unique(),
    pushPlatform: text({ enum: PUSH_PLATFORMS }),
    /** Only the toggles that the user changed. */
    notificationToggles: text({ mode: 'json' })
      .$type<Partial<NotificationToggles>>()
      .notNull()
      .default({}),
    deletedAt: integer(),
  },
  table => [index('users_site_role').on(table.siteId, table.role)]
);

export const sessions = sqliteTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: integer().notNull(),
  },
  table => [index('sessions_user').on(table.userId)]
);

export const signInCodes = sqliteTable(
  'sign_in_codes',
  {
    audience: text({ enum: ['app', 'console'] }).notNull(),
    email: text().notNull(),
    codeHash: text().notNull(),
    expiresAt: integer().notNull(),
    failedAttemptCount: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.audience, table.email] })]
);

export type UserRow = typeof users.$inferSelect;
