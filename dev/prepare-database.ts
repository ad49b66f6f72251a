import { mkdir, rm } from 'node:fs/promises';
import { migrateDatabase } from '@dental-shifts/server/core/migrate';
import { DEV_DATABASE_URL, createDatabase, dropDatabase, getDatabaseName, hasDatabase, runQuery } from './databases';
import { addSampleData } from './sample-data/add-sample-data';
import { DATA_DIRECTORY, DEV_SETTINGS } from './settings';

const databaseName = getDatabaseName(DEV_DATABASE_URL);

function exitWithConnectionHelp(error: unknown): never {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Could not set up the PostgreSQL database "${databaseName}": ${message || String(code)}

Start PostgreSQL 15 or later, and set DATABASE_URL to a user who may create databases:
  DATABASE_URL=postgres://user:password@localhost:5432/dental_shifts_dev npm run dev
The README has the commands for a stock Debian or Ubuntu server.`);
  process.exit(1);
}

async function ensureDatabaseExists(shouldReset: boolean): Promise<void> {
  if (shouldReset) await dropDatabase(databaseName);
  if (!(await hasDatabase(databaseName))) await createDatabase(databaseName);
}

/** Creates and migrates the development database, and adds the sample data while it has no users. */
export async function prepareDatabase(shouldReset: boolean): Promise<void> {
  await ensureDatabaseExists(shouldReset).catch(exitWithConnectionHelp);
  await migrateDatabase(DEV_DATABASE_URL);

  const users = await runQuery(databaseName, 'SELECT FROM users LIMIT 1');
  if (users.length === 0) {
    console.log('Adding sample data…');
    await rm(DATA_DIRECTORY, { recursive: true, force: true });
    await addSampleData(DEV_SETTINGS);
  }
  await mkdir(DATA_DIRECTORY, { recursive: true });
}
