/**
 * Row locks. To rule out deadlocks, every transaction takes the ones that it needs in this order:
 *
 *   request id → office → providers → shifts → bookings → applications → office record
 *
 * Several rows of one table are locked in a single statement, sorted by id. The mode is FOR NO KEY UPDATE,
 * because FOR UPDATE would also block the foreign-key checks of unrelated inserts.
 */
import { sql } from 'kysely';
import type { Transaction } from '../core/context';
import type { Row } from '../core/database';

/** Posting and booking hold this lock, so that they cannot race a change to the office's branches. */
export function lockOfficeShared(tx: Transaction, officeId: string): Promise<Row<'offices'>> {
  return tx.db.selectFrom('offices').selectAll().where('id', '=', officeId).forShare().executeTakeFirstOrThrow();
}

/** For editing or deleting a branch, or closing the office. While it is held, the office gets no new shift or booking. */
export function lockOfficeExclusive(tx: Transaction, officeId: string): Promise<Row<'offices'>> {
  return tx.db.selectFrom('offices').selectAll().where('id', '=', officeId).forNoKeyUpdate().executeTakeFirstOrThrow();
}

/** Guards each provider's bookings, applications, licenses and reliability. */
export function lockProviders(tx: Transaction, providerIds: string[]): Promise<Row<'providers'>[]> {
  return tx.db
    .selectFrom('providers')
    .selectAll()
    .where('id', '=', sql<string>`ANY(${providerIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Guards each shift's status, booking, applications and pings. */
export function lockShifts(tx: Transaction, shiftIds: string[]): Promise<Row<'shifts'>[]> {
  return tx.db
    .selectFrom('shifts')
    .selectAll()
    .where('id', '=', sql<string>`ANY(${shiftIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Locks the applications to `shiftIds`, together with the provider's unanswered ones to any shift. */
export async function lockApplications(
  tx: Transaction,
  shiftIds: string[],
  providerId: string | null = null,
): Promise<void> {
  await tx.db
    .selectFrom('applications')
    .select('id')
    .where(
      sql<boolean>`shift_id = ANY(${shiftIds}) OR (provider_id = ${providerId} AND status IN ('pending', 'countered'))`,
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
