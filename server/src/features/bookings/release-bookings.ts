import { sql } from 'kysely';
import { lockBooking, type LockedBooking } from '../../access/bookings';
import { lockApplications, lockShifts } from '../../access/locks';
import type { Transaction } from '../../core/context';
import { evaluateCondition, type Row } from '../../core/database';
import { describeShift } from '../../views/describe-shift';
import { notifyOffice, notifyUser } from '../notifications/notify';
import { cancelFilledShift, reopenShift } from '../shifts/transitions';
import { isCancellable, markBookingCancelled } from './end-booking';

/** Possible when the branch was deleted just as the shift started, which left the booking to run its course. */
function isWorkplaceClosed(tx: Transaction, shift: Row<'shifts'>): Promise<boolean> {
  return evaluateCondition(
    tx.db,
    sql`EXISTS (
      SELECT FROM branches JOIN offices ON offices.id = branches.office_id
      WHERE branches.id = ${shift.branchId} AND (deleted_at IS NOT NULL OR closed_at IS NOT NULL)
    )`,
  );
}

/** Ends a booking from the provider's side, and returns its shift to the marketplace. */
export async function releaseBooking(tx: Transaction, { provider, shift, booking }: LockedBooking): Promise<void> {
  await markBookingCancelled(tx, booking);
  // Negotiated hours can start after the posted ones have ended.
  const canReopen = shift.endsAt > tx.now && !(await isWorkplaceClosed(tx, shift));
  if (canReopen) await reopenShift(tx, shift, provider.id);
  else await cancelFilledShift(tx, shift);

  await notifyOffice(tx, shift.officeId, {
    type: 'bookingCancelled',
    title: `${provider.fullName} can no longer work${canReopen ? '. The shift is open again' : ''}`,
    body: describeShift(shift),
    shift,
    namedUserId: provider.id,
  });
}

/**
 * Locks the shifts of the provider's bookings that have not started, and the provider's unanswered applications.
 * The caller holds the provider's lock.
 */
export async function lockFutureBookings(tx: Transaction, providerId: string): Promise<Row<'bookings'>[]> {
  const bookings = await tx.db
    .selectFrom('bookings')
    .selectAll()
    .where('providerId', '=', providerId)
    .where('status', '=', 'confirmed')
    .where('startsAt', '>', tx.now)
    .orderBy('startsAt')
    .execute();
  const shiftIds = bookings.map(({ shiftId }) => shiftId);
  await lockShifts(tx, shiftIds);
  await lockApplications(tx, shiftIds, providerId);
  return bookings;
}

/**
 * Releases, with no penalty, the provider's bookings that have not started and that `shouldRelease` selects.
 * The caller holds the provider's lock. This also locks the provider's unanswered applications.
 */
export async function releaseFutureBookings(
  tx: Transaction,
  providerId: string,
  shouldRelease: (shift: Row<'shifts'>) => Promise<boolean> | boolean = () => true,
): Promise<void> {
  for (const futureBooking of await lockFutureBookings(tx, providerId)) {
    const locked = await lockBooking(tx, futureBooking);
    const { shift, booking } = locked;
    if (!isCancellable(booking, tx.now) || !(await shouldRelease(shift))) continue;
    await releaseBooking(tx, locked);
    await notifyUser(tx, providerId, {
      type: 'bookingCancelled',
      title: 'Your booking was cancelled, with no penalty',
      body: describeShift(shift, booking),
      shift,
    });
  }
}
