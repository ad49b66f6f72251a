/** Regenerates the Kysely types from a scratch database that has run the migrations. */
import { execFileSync } from 'node:child_process';
import { migrateDatabase } from '@dental-shifts/server/core/migrate';
import { createDatabase, dropDatabase, getDatabaseUrl } from './databases';

const OUTPUT_FILE = 'server/src/core/database-types.ts';

const databaseName = `dental_shifts_types_${process.pid}`;
const databaseUrl = getDatabaseUrl(databaseName);
await createDatabase(databaseName);
try {
  await migrateDatabase(databaseUrl);
  const options = ['--dialect=postgres', '--camel-case', '--date-parser=string', '--include-pattern=public.*'];
  execFileSync('kysely-codegen', [...options, '--url', databaseUrl, '--out-file', OUTPUT_FILE], { stdio: 'inherit' });
  execFileSync('prettier', ['--write', OUTPUT_FILE], { stdio: 'inherit' });
} finally {
  await dropDatabase(databaseName);
}
