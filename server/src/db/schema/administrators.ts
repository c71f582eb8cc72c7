import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const administrators = sqliteTable('administrators', {
  id: text().primaryKey(),
  email: text().notNull().unique(),
});

export const administratorSessions = sqliteTable('administrator_sessions', {
  tokenHash: text().primaryKey(),
  administratorId: text()
    .notNull()
    .references(() => administrators.id, { onDelete: 'cascade' }),
  expiresAt: integer().notNull(),
});

export type Administrator = typeof administrators.$inferSelect;
