import { randomUUID } from 'node:crypto';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases';

/** Runs `work` with the URL of a new database, which is empty unless `templateName` is given. */
export async function withTemporaryDatabase(work: (databaseUrl: string) => Promise<void>, templateName?: string) {
  const databaseName = `dental_shifts_test_${randomUUID().slice(0, 8)}`;
  await createDatabase(databaseName, templateName);
  try {
    await work(getDatabaseUrl(databaseName));
  } finally {
    await dropDatabase(databaseName);
  }
}
