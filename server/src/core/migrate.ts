import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { createPool } from './database';

const JOB_SCHEMA_LOCK_ID = 1;
const CONNECTION_TIMEOUT_MS = 30_000;

async function loadMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[fileName] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Brings the schema and the job queue's schema up to date. Several servers may call this at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // This pool has no statement timeout. A lost connection also fails its query, so the event needs no handling.
  const pool = createPool(databaseUrl, { connectionTimeoutMillis: CONNECTION_TIMEOUT_MS }, () => undefined);
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    const { error } = await new Migrator({ db, provider: { getMigrations: loadMigrations } }).migrateToLatest();
    if (error) throw new Error('database migration failed', { cause: error });

    // Kysely serializes its own migrations, but graphile-worker's first CREATE SCHEMA can race.
    await db.transaction().execute(async (lockHolder) => {
      await sql`SELECT pg_advisory_xact_lock(${JOB_SCHEMA_LOCK_ID})`.execute(lockHolder);
      await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    });
  } finally {
    await db.destroy();
  }
}
