import type { TestServer } from './test-server';

/** Returns every row, in any table of any schema, whose text contains one of `terms` in any letter case. */
export async function searchDatabase({ context: { pool } }: TestServer, terms: string[]) {
  const { rows: tables } = await pool.query<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const allRows = tables.map(({ name }) => `SELECT '${name}' AS table, to_jsonb(t)::text AS row FROM ${name} AS t`);
  const { rows: matches } = await pool.query<{ term: string; table: string; row: string }>(
    `SELECT * FROM (${allRows.join(' UNION ALL ')}) AS all_rows
     JOIN unnest($1::text[]) AS term ON strpos(lower(all_rows.row), lower(term)) > 0`,
    [terms],
  );
  return matches;
}
