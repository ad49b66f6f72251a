import { sql } from 'kysely';
import type { Transaction } from '../../core/context';

/**
 * Deletions and suspensions write the rows of many parties, outside the order in access/locks.ts, so two of them
 * could deadlock. They are rare enough to run one at a time. Call this before taking any row lock.
 */
export async function lockAccountChanges(tx: Transaction): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('account-changes'))`.execute(tx.db);
}
