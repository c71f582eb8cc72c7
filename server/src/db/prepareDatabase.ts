import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { type Database, openDatabase } from './connection.js';
import { getDataPaths } from './dataDirectory.js';
import { applyMigrations, countMigrations, MIGRATIONS_DIRECTORY } from './migrations.js';

const OWNER_ONLY = { recursive: true, mode: 0o700 };

/** Opens or creates the database in `dataDirectory`, and migrates it after taking a backup. */
export async function prepareDatabase(
  dataDirectory: string,
  migrationsDirectory = MIGRATIONS_DIRECTORY
): Promise<Database> {
  const { databaseFile, attachmentDirectory, backupDirectory } = getDataPaths(dataDirectory);
  await mkdir(attachmentDirectory, OWNER_ONLY);
  const db = openDatabase(databaseFile);

  const { appliedCount, availableCount } = countMigrations(db, migrationsDirectory);
  if (appliedCount > availableCount) {
    db.$client.close();
    throw new Error(
      `${databaseFile} has ${appliedCount} migrations but this release knows ${availableCount}; run a newer release or restore a backup`
    );
  }
  if (appliedCount === availableCount) return db;

  if (appliedCount > 0) {
    await mkdir(backupDirectory, OWNER_ONLY);
    await db.$client.backup(join(backupDirectory, `before-migration-${appliedCount}.db`));
  }
  applyMigrations(db, migrationsDirectory);
  return db;
}
