import { join } from 'node:path';

/** The layout of DATA_DIR. A backup has the same layout. */
export function getDataPaths(dataDirectory: string) {
  return {
    databaseFile: join(dataDirectory, 'mildair.db'),
    attachmentDirectory: join(dataDirectory, 'attachments'),
    uploadDirectory: join(dataDirectory, 'uploads'),
    backupDirectory: join(dataDirectory, 'backups'),
  };
}
