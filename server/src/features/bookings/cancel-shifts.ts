import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { classifyCancellation } from '@dental-shifts/domain/bookings/reliability';
import { ApiError } from '@dental-shifts/domain/errors';
import { findLiveBooking } from '../../access/bookings';
import { lockOfficeShared, lockProviders } from '../../access/locks';
import { lockOwnShift } from '../../access/shifts';
import { transactEachShift } from '../../core/batch';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { defineRoute } from '../../core/route';
import { describeShift } from '../../views/describe-shift';
import { assertShiftOpen, assertShiftVersion } from '../../views/shift-status';
import { notifyUser } from '../notifications/notify';
import { incrementOfficeRecord } from '../office-records/office-records';
import { cancelFilledShift, closeOpenShift } from '../shifts/transitions';
import { assertCancellable, isCancellable, markBookingCancelled } from './end-booking';
import { lockUnfinishedShifts, type ShiftScope } from './unfinished-shifts';

async function cancelBookedShift(
  tx: Transaction,
  office: Row<'offices'>,
  shift: Row<'shifts'>,
  booking: Row<'bookings'>,
): Promise<void> {
  await markBookingCancelled(tx, booking);
  await cancelFilledShift(tx, shift);
  if (classifyCancellation(booking.startsAt, tx.now) === 'cancelledLate')
    await incrementOfficeRecord(tx, office.id, { lateCancellationCount: 1 });
  await notifyUser(tx, booking.providerId, {
    type: 'bookingCancelled',
    title: `${office.name} cancelled your shift`,
    body: describeShift(shift, booking),
    shift,
  });
}

export const cancelShifts = defineRoute(bookingsApi.cancelShifts, (context, { shifts }) =>
  transactEachShift(context, shifts, async (tx, { shiftId, shiftVersion }) => {
    const office = await lockOfficeShared(tx, context.actor.officeId);
    // The provider is locked before the shift, so the booking is read once for its provider and again under the locks.
    const unlockedBooking = await findLiveBooking(tx.db, shiftId);
    if (unlockedBooking) await lockProviders(tx, [unlockedBooking.providerId]);
    const shift = await lockOwnShift(tx, context.actor, shiftId);
    const booking = await findLiveBooking(tx.db, shiftId);

    if (shift.status !== 'filled') assertShiftOpen(shift, tx.now);
    assertShiftVersion(shift, shiftVersion);
    if (booking?.id !== unlockedBooking?.id)
      throw new ApiError('conflict', "This shift's booking just changed. Try again.");
    if (!booking) return closeOpenShift(tx, shift, 'cancelled');
    assertCancellable(booking, tx.now);
    return cancelBookedShift(tx, office, shift, booking);
  }),
);

/** Cancels every open shift in `scope`, and every booking that has not started. The caller holds the office exclusively. */
export async function cancelAllShifts(tx: Transaction, office: Row<'offices'>, scope: ShiftScope): Promise<void> {
  for (const { shift, booking } of await lockUnfinishedShifts(tx, scope)) {
    if (!booking) await closeOpenShift(tx, shift, shift.endsAt > tx.now ? 'cancelled' : 'expired');
    else if (isCancellable(booking, tx.now)) await cancelBookedShift(tx, office, shift, booking);
  }
}
