import { migrateDatabase } from '@dental-shifts/server/core/migrate';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases';

/** Global setup for Vitest and Playwright: migrates once, so that each test server only has to clone a database. */
export default async function createTemplateDatabase() {
  const templateName = `dental_shifts_test_template_${process.pid}`;
  await dropDatabase(templateName);
  await createDatabase(templateName);
  await migrateDatabase(getDatabaseUrl(templateName));
  process.env.TEST_TEMPLATE_DATABASE = templateName;
  return () => dropDatabase(templateName);
}
