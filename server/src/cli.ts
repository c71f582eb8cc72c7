import { Command } from 'commander';

import { parseConfig } from './config.js';
import { createBackup } from './db/backup.js';
import { prepareDatabase } from './db/prepareDatabase.js';
import {
  type AdministratorService,
  createAdministratorService,
} from './modules/administrators/administratorService.js';

// The database and its backups hold personal data, so other local users must not read them.
process.umask(0o077);

const getDataDirectory = () => parseConfig(process.env).dataDirectory;

async function runWithAdministrators(work: (service: AdministratorService) => void): Promise<void> {
  const db = await prepareDatabase(getDataDirectory());
  try {
    work(createAdministratorService(db));
  } finally {
    db.$client.close();
  }
}

const program = new Command('npm run cli --').description(
  'Manages the server whose data is in DATA_DIR. It can be used while the server runs.'
);

program
  .command('create-admin <email>')
  .description('allow an address to sign in to the console')
  .action((email: string) =>
    runWithAdministrators(service => {
      console.log(`Created administrator ${service.createAdministrator(email).email}`);
    })
  );

program
  .command('list-admins')
  .description('print the address of each administrator')
  .action(() =>
    runWithAdministrators(service => {
      for (const { email } of service.listAdministrators()) console.log(email);
    })
  );

program
  .command('remove-admin <email>')
  .description('remove an administrator and end their sessions')
  .action((email: string) =>
    runWithAdministrators(service => {
      console.log(`Removed administrator ${service.removeAdministrator(email).email}`);
    })
  );

program
  .command('backup <directory>')
  .description('copy the database and attachments into an empty directory')
  .action(async (directory: string) => {
    const { attachmentCount, missingKeys } = await createBackup(getDataDirectory(), directory);
    for (const key of missingKeys) console.warn(`Attachment ${key} no longer exists; skipped`);
    console.log(`Copied the database and ${attachmentCount} attachments to ${directory}`);
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
