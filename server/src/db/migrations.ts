import { fileURLToPath } from 'node:url';

import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import type { Database } from './connection.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function countMigrations({ $client: sqlite }: Database, migrationsDirectory: string) {
  const hasJournal = sqlite
    .prepare("SELECT 1 FROM sqlite_master WHERE name = '__drizzle_migrations'")
    .get();
  const appliedCount = hasJournal
    ? Number(sqlite.prepare('SELECT count(*) FROM __drizzle_migrations').pluck().get())
    : 0;
  const availableCount = readMigrationFiles({ migrationsFolder: migrationsDirectory }).length;
  return { appliedCount, availableCount };
}

export function applyMigrations(db: Database, migrationsDirectory: string): void {
  // With foreign keys on, a migration that rebuilds a table deletes its ON DELETE CASCADE children.
  db.$client.pragma('foreign_keys = OFF');
  migrate(db, { migrationsFolder: migrationsDirectory });
  const violations = db.$client.pragma('foreign_key_check') as unknown[];
  if (violations.length > 0) {
    throw new Error(`migration left ${violations.length} foreign key violations`);
  }
  db.$client.pragma('foreign_keys = ON');
}
