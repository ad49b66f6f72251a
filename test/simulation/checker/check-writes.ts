import type pg from 'pg';
import { findViolations } from './find-violations';
import type { JournaledTable } from './journal';

const EXPECTED_ROWS_PER_QUERY = 2000;

/** Matches the row versions of `table` that have these column values. */
export interface RowPattern {
  table: JournaledTable;
  fields: Record<string, unknown>;
}

/** A row that an acknowledged request must have written. `requestKey` is the request's key in `request_log`. */
export interface ExpectedRow extends RowPattern {
  requestKey: string;
}

const EXPECTED_ROW_QUERIES = {
  'every acknowledged write exists exactly once, with its bell item': `
    SELECT expected.*, row_count
    FROM jsonb_to_recordset($1) AS expected ("requestKey" text, "table" text, fields jsonb),
      LATERAL (
        SELECT array_agg(transaction_id) AS transaction_ids, max(sequence_number) AS last_sequence_number FROM journal
        WHERE table_name = 'request_log' AND fields->>'request_key' = "requestKey"
      ) AS request,
      LATERAL (
        SELECT count(*) AS row_count FROM journal
        WHERE transaction_id = ANY(transaction_ids) AND table_name = "table" AND fields @> expected.fields
      ) AS written
    WHERE row_count > 1 OR (row_count = 0 AND NOT EXISTS (
      -- A recipient whose account was already deleted gets no bell item.
      SELECT FROM journal
      WHERE table_name = 'users' AND fields->>'id' = expected.fields->>'user_id'
        AND fields->>'deleted_at' IS NOT NULL AND sequence_number < last_sequence_number
    ))`,
};

export async function checkWrites(pool: pg.Pool, expectedRows: ExpectedRow[]) {
  const violations: string[] = [];
  for (let index = 0; index < expectedRows.length; index += EXPECTED_ROWS_PER_QUERY) {
    const chunk = expectedRows.slice(index, index + EXPECTED_ROWS_PER_QUERY);
    violations.push(...(await findViolations(pool, EXPECTED_ROW_QUERIES, [JSON.stringify(chunk)])));
  }
  return violations;
}
