import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

export function openDatabase(filePath: string) {
  const sqlite = new Sqlite(filePath);
  sqlite.pragma('journal_mode = WAL');
  // A reopened WAL database defaults to NORMAL, which can lose acknowledged commits on power loss.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Overwrites deleted content in pages that are written anyway, so erased names leave the file.
  sqlite.pragma('secure_delete = FAST');
  return drizzle({ client: sqlite });
}

export type Database = ReturnType<typeof openDatabase>;
