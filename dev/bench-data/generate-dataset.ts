import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { migrateDatabase } from '@dental-shifts/server/core/migrate';
import pg from 'pg';
import { generateLocations } from './locations';
import { createRandom } from './random';

const BULK_LOAD_OPTIONS = '-c synchronous_commit=off -c work_mem=256MB -c maintenance_work_mem=512MB -c jit=off';

interface DatasetOptions {
  seed: number;
  /** 1 for the national size. */
  scale: number;
}

/** An index or a constraint. */
interface SchemaObject {
  tableName: string;
  isForeignKey: boolean;
  dropStatement: string;
  createStatement: string;
}

function readSqlFile(fileName: string): Promise<string> {
  return readFile(new URL(fileName, import.meta.url), 'utf8');
}

async function fillStagingSchema(pool: pg.Pool, { seed, scale }: DatasetOptions): Promise<void> {
  const counts = { branch: 50_000 * scale, provider: 250_000 * scale };
  const random = createRandom(seed);
  await pool.query('CREATE SCHEMA staging CREATE UNLOGGED TABLE locations (kind text, number integer, location jsonb)');
  for (const [kind, count] of Object.entries(counts)) {
    await pool.query(
      'INSERT INTO staging.locations SELECT $1, ordinality - 1, value FROM json_array_elements($2) WITH ORDINALITY',
      [kind, JSON.stringify(generateLocations(random, count))],
    );
  }

  const variables = {
    seed,
    branchCount: counts.branch,
    providerCount: counts.provider,
    shiftCount: 2_000_000 * scale,
    pastShiftCount: 1_850_000 * scale,
  };
  let script = await readSqlFile('staging.sql');
  for (const [name, value] of Object.entries(variables)) script = script.replaceAll(`:${name}`, String(value));
  await pool.query(script);
}

/** Foreign keys come first, because they depend on the other objects. */
async function listSchemaObjects(pool: pg.Pool, tableNames: string[]): Promise<SchemaObject[]> {
  const { rows } = await pool.query<SchemaObject>(
    `SELECT conrelid::regclass::text AS "tableName", contype = 'f' AS "isForeignKey",
       format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS "dropStatement",
       format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS "createStatement"
     FROM pg_constraint WHERE contype = 'f' OR (contype IN ('p', 'u', 'x') AND conrelid = ANY($1::regclass[]))
     UNION ALL
     SELECT indrelid::regclass::text, false, format('DROP INDEX %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
     FROM pg_index WHERE indrelid = ANY($1::regclass[]) AND indexrelid NOT IN (SELECT conindid FROM pg_constraint)
     ORDER BY "isForeignKey" DESC`,
    [tableNames],
  );
  return rows;
}

/** Building indexes and checking constraints after the load is many times faster than doing so for each row. */
async function fillTables(pool: pg.Pool): Promise<void> {
  const matches = (await readSqlFile('rows.sql')).matchAll(/^INSERT INTO (\w+)[^;]+/gm);
  const insertsByTable = new Map([...matches].map(([insert, tableName = '']) => [tableName, insert]));
  const objects = await listSchemaObjects(pool, [...insertsByTable.keys()]);
  for (const { dropStatement } of objects) await pool.query(dropStatement);

  await Promise.all(
    [...insertsByTable].map(([tableName, insert]) => {
      const indexes = objects.filter((object) => object.tableName === tableName && !object.isForeignKey);
      return pool.query([insert, ...indexes.map(({ createStatement }) => createStatement)].join(';'));
    }),
  );
  for (const { createStatement } of objects.filter(({ isForeignKey }) => isForeignKey))
    await pool.query(createStatement);
}

/** Migrates and fills an empty database. staging.sql describes the data. */
export async function generateDataset(databaseUrl: string, options: DatasetOptions): Promise<void> {
  await migrateDatabase(databaseUrl);
  const pool = new pg.Pool({ connectionString: databaseUrl, max: availableParallelism(), options: BULK_LOAD_OPTIONS });
  try {
    await fillStagingSchema(pool, options);
    await fillTables(pool);
    await pool.query('DROP SCHEMA staging CASCADE');
    await pool.query('VACUUM ANALYZE');
  } finally {
    await pool.end();
  }
}
