import type pg from 'pg';

/** Copies every table, and returns a function that restores the copy. That is far quicker than a new server. */
export async function createDatabaseSnapshot(pool: pg.Pool) {
  const { rows: tables } = await pool.query<{ name: string; columns: string }>(`
    SELECT quote_ident(table_name) AS name, string_agg(quote_ident(column_name), ', ') AS columns
    FROM information_schema.columns NATURAL JOIN information_schema.tables
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
    GROUP BY table_name`);
  const copies = tables.map(({ name }) => `CREATE UNLOGGED TABLE snapshot.${name} AS TABLE ${name}`);
  await pool.query(['CREATE SCHEMA snapshot', ...copies].join(';'));

  const deletions = tables.map(({ name }) => `DELETE FROM ${name}`);
  const insertions = tables.map(
    ({ name, columns }) =>
      `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM snapshot.${name}`,
  );
  return () => pool.query(`${combineStatements(deletions)}; ${combineStatements(insertions)}`);
}

/** Foreign keys are checked at the end of a statement, so within one statement the order of tables is irrelevant. */
function combineStatements(statements: string[]) {
  return `WITH ${statements.map((statement, index) => `step_${index} AS (${statement})`).join(', ')} SELECT`;
}
