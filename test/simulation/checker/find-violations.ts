import type pg from 'pg';

/** Each query selects the rows that violate the invariant that is its key. Returns one line per such row. */
export async function findViolations(pool: pg.Pool, queriesByInvariant: Record<string, string>, values?: unknown[]) {
  const violations: string[] = [];
  for (const [invariant, query] of Object.entries(queriesByInvariant)) {
    const { rows } = await pool.query(query, values);
    violations.push(...rows.map((row) => `${invariant}: ${JSON.stringify(row)}`));
  }
  return violations;
}
