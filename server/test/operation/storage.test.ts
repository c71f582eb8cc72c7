import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createBackup } from '../../src/db/backup.js';
import { getDataPaths } from '../../src/db/dataDirectory.js';
import { MIGRATIONS_DIRECTORY } from '../../src/db/migrations.js';
import { prepareDatabase } from '../../src/db/prepareDatabase.js';
import { startFeedbackOffice } from '../support/feedbackOffice.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { startTestServer } from '../support/testServer.js';

/** The statements that drizzle-kit generates to rebuild a table. */
const REBUILD_USERS = [
  'CREATE TABLE __new_users (id text PRIMARY KEY NOT NULL)',
  'INSERT INTO __new_users SELECT id FROM users',
  'DROP TABLE users',
  'ALTER TABLE __new_users RENAME TO users',
].join(';--> statement-breakpoint\n');

/** Returns a migrations directory with one more migration than this release has. */
function createNextRelease() {
  const directory = createTemporaryDirectory();
  cpSync(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalFile = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalFile, 'utf8'));
  const lastEntry = journal.entries.at(-1);
  journal.entries.push({
    ...lastEntry,
    idx: lastEntry.idx + 1,
    when: lastEntry.when + 1,
    tag: 'next',
  });
  writeFileSync(journalFile, JSON.stringify(journal));
  writeFileSync(join(directory, 'next.sql'), REBUILD_USERS);
  return { directory, appliedCount: journal.entries.length - 1 };
}

async function upgradeOffice() {
  const { server } = await startFeedbackOffice();
  await server.stop();
  const { directory, appliedCount } = createNextRelease();
  const { $client: sqlite } = await prepareDatabase(server.config.dataDirectory, directory);
  onTestFinished(() => sqlite.close());
  return { sqlite, appliedCount, dataDirectory: server.config.dataDirectory };
}

describe('migrations', () => {
  it('back up the database first', async () => {
    const { dataDirectory, appliedCount } = await upgradeOffice();
    const backup = new Sqlite(
      join(getDataPaths(dataDirectory).backupDirectory, `before-migration-${appliedCount}.db`)
    );
    onTestFinished(() => backup.close());
    expect(backup.prepare('SELECT count(email) FROM users').pluck().get()).toBe(2);
  });

  it('keep the children of a rebuilt table', async () => {
    const { sqlite } = await upgradeOffice();
    expect(sqlite.prepare('SELECT count(*) FROM sessions').pluck().get()).toBe(2);
  });

  it('refuse a database from a newer release', async () => {
    const { dataDirectory } = await upgradeOffice();
    await expect(prepareDatabase(dataDirectory)).rejects.toThrow('run a newer release');
  });

  it('create the reading tables without rowids', async () => {
    const { db } = await startTestServer();
    const tableNames = db.$client
      .prepare('SELECT name FROM pragma_table_list WHERE wr ORDER BY name')
      .pluck()
      .all();
    expect(tableNames).toEqual(['hourly_readings', 'readings']);
  });
});

describe('a backup of a running server', () => {
  async function restoreBackup() {
    const office = await startFeedbackOffice();
    await office.hubClient.publishReadings(office.sensor, { tempC: 24.5 });
    const { attachmentUrl } = (await office.uploadAttachment(Buffer.from('notes'), 'notes.txt'))
      .body;
    const backupDirectory = createTemporaryDirectory();
    await createBackup(office.server.config.dataDirectory, backupDirectory);

    const restored = await startTestServer({ variables: { DATA_DIR: backupDirectory } });
    return { client: restored.createClient(office.manager), attachmentUrl };
  }

  it('restores readings', async () => {
    const { client } = await restoreBackup();
    expect((await client.get('/spaces')).body).toMatchObject([{ latestReading: { tempC: 24.5 } }]);
  });

  it('restores attachments', async () => {
    const { client, attachmentUrl } = await restoreBackup();
    expect((await client.get(attachmentUrl)).body.toString()).toBe('notes');
  });

  it('refuses an output directory that is not empty', async () => {
    const { config } = await startTestServer();
    await expect(createBackup(config.dataDirectory, config.dataDirectory)).rejects.toThrow(
      'must be empty'
    );
  });
});
