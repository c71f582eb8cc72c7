import { copyFile, mkdir, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { getDataPaths } from './dataDirectory.js';

const SELECT_STORAGE_KEYS =
  "SELECT attachment ->> 'storageKey' FROM feedback WHERE attachment IS NOT NULL";

/** Lists the attachments that `databaseFile` refers to. */
function listStorageKeys(databaseFile: string): string[] {
  const sqlite = new Sqlite(databaseFile);
  try {
    return sqlite.prepare<[], string>(SELECT_STORAGE_KEYS).pluck().all();
  } finally {
    sqlite.close();
  }
}

/**
 * Copies a live data directory into the empty `outputDirectory`, which can then serve as DATA_DIR.
 * Returns the attachments that were deleted or replaced while the copy ran.
 */
export async function createBackup(dataDirectory: string, outputDirectory: string) {
  const source = getDataPaths(dataDirectory);
  const target = getDataPaths(outputDirectory);
  await mkdir(outputDirectory, { recursive: true, mode: 0o700 });
  if ((await readdir(outputDirectory)).length > 0) {
    throw new Error(`outputDirectory ${outputDirectory} must be empty`);
  }

  // The database gets its real name last, so an interrupted backup cannot pass for a whole one.
  const partialFile = `${target.databaseFile}.partial`;
  const sqlite = new Sqlite(source.databaseFile, { fileMustExist: true });
  try {
    // VACUUM INTO reads one snapshot; the backup API would start over at each of the server's writes.
    sqlite.prepare('VACUUM INTO ?').run(partialFile);
  } finally {
    sqlite.close();
  }

  await mkdir(target.attachmentDirectory, { mode: 0o700 });
  const storageKeys = listStorageKeys(partialFile);
  const missingKeys: string[] = [];
  for (const key of storageKeys) {
    await copyFile(
      join(source.attachmentDirectory, key),
      join(target.attachmentDirectory, key)
    ).catch((error: unknown) => {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      missingKeys.push(key);
    });
  }
  await rename(partialFile, target.databaseFile);
  return { attachmentCount: storageKeys.length - missingKeys.length, missingKeys };
}
