import { randomUUID } from 'node:crypto';
import { createDatabase, dropDatabase, getDatabaseUrl, runQuery } from '../../dev/databases';

/** Returns the database's name. Its commits do not wait for the disk, because no test crashes PostgreSQL. */
export async function createTemporaryDatabase(templateName?: string) {
  const databaseName = `dental_shifts_test_${randomUUID().slice(0, 8)}`;
  await createDatabase(databaseName, templateName);
  await runQuery(databaseName, `ALTER DATABASE ${databaseName} SET synchronous_commit = off`);
  return databaseName;
}

/** Runs `work` with the URL of a new database, which is empty unless `templateName` is given. */
export async function withTemporaryDatabase(work: (databaseUrl: string) => Promise<void>, templateName?: string) {
  const databaseName = await createTemporaryDatabase(templateName);
  try {
    await work(getDatabaseUrl(databaseName));
  } finally {
    await dropDatabase(databaseName);
  }
}
