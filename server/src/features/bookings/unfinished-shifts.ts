import { sql } from 'kysely';
import { lockApplications, lockProviders, lockShifts } from '../../access/locks';
import type { Reader, Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { isShiftOpen } from '../../views/shift-status';

export type ShiftScope = { 'shifts.officeId': string } | { 'shifts.branchId': string };

export interface UnfinishedShift {
  shift: Row<'shifts'>;
  booking: Row<'bookings'> | undefined;
}

/**
 * Locks the open and filled shifts in `scope`, with their providers and applications, and returns them by date.
 * The caller holds the office exclusively, so no booking can appear between the first read and the locks.
 */
export async function lockUnfinishedShifts(tx: Transaction, scope: ShiftScope): Promise<UnfinishedShift[]> {
  const shiftQuery = tx.db
    .selectFrom('shifts')
    .where((eb) => eb.and(scope))
    .where('status', 'in', ['open', 'filled']);
  const shiftIds = (await shiftQuery.select('id').execute()).map(({ id }) => id);
  const bookingQuery = tx.db
    .selectFrom('bookings')
    .selectAll()
    .where('shiftId', '=', sql<string>`ANY(${shiftIds})`)
    .where('status', '<>', 'cancelled');

  await lockProviders(
    tx,
    (await bookingQuery.execute()).map(({ providerId }) => providerId),
  );
  await lockShifts(tx, shiftIds);
  await lockApplications(tx, shiftIds);

  const bookingsByShiftId = new Map((await bookingQuery.execute()).map((booking) => [booking.shiftId, booking]));
  const shifts = await shiftQuery.selectAll().orderBy('startsAt').execute();
  return shifts.map((shift) => ({ shift, booking: bookingsByShiftId.get(shift.id) }));
}

/** What `cancelAllShifts` would cancel. */
export function countCancellableShifts(
  { db, now }: Reader,
  scope: ShiftScope | { 'bookings.providerId': string },
): Promise<{ openShiftCount: number; bookingCount: number }> {
  return db
    .selectFrom('shifts')
    .leftJoin('bookings', (join) =>
      join
        .onRef('bookings.shiftId', '=', 'shifts.id')
        // Redundant, but it lets an office's scope use the index on its bookings.
        .onRef('bookings.officeId', '=', 'shifts.officeId')
        .on('bookings.status', '=', 'confirmed')
        .on('bookings.startsAt', '>', now),
    )
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere(isShiftOpen(now)).as('openShiftCount'),
      fn.count<number>('bookings.id').as('bookingCount'),
    ])
    .where((eb) => eb.and(scope))
    .where('shifts.status', 'in', ['open', 'filled'])
    .executeTakeFirstOrThrow();
}
