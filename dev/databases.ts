import { addDefaultUser } from '@dental-shifts/server/core/database';
import pg from 'pg';

/** The development database. Tests and benchmarks create their own on the same server. */
export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/dental_shifts_dev';

const MAINTENANCE_DATABASE = 'postgres';
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';
const DATABASE_NAME_PATTERN = /^([^/]*\/\/[^/?]*)\/?([^?]*)/;

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(DATABASE_NAME_PATTERN.exec(databaseUrl)?.[2] ?? '');
}

export function getDatabaseUrl(databaseName: string): string {
  return addDefaultUser(DEV_DATABASE_URL.replace(DATABASE_NAME_PATTERN, `$1/${encodeURIComponent(databaseName)}`));
}

/** Runs one statement on a connection of its own. */
export async function runQuery<ResultRow extends pg.QueryResultRow>(
  databaseName: string,
  text: string,
  values: unknown[] = [],
): Promise<ResultRow[]> {
  const client = new pg.Client({ connectionString: getDatabaseUrl(databaseName), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<ResultRow>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const rows = await runQuery(MAINTENANCE_DATABASE, 'SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return rows.length > 0;
}

export async function createDatabase(databaseName: string, templateName = 'template0'): Promise<void> {
  await runQuery(
    MAINTENANCE_DATABASE,
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

/** `FORCE` terminates leftover connections, but for a non-superuser only a plain drop terminates an autovacuum worker. */
export async function dropDatabase(databaseName: string): Promise<void> {
  const statement = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`;
  try {
    await runQuery(MAINTENANCE_DATABASE, `${statement} WITH (FORCE)`);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE)) throw error;
    await runQuery(MAINTENANCE_DATABASE, statement);
  }
}
