import { COMPLETION_DELAY_MS } from '@dental-shifts/domain/bookings/actions';
import { RELIABILITY_POINTS } from '@dental-shifts/domain/bookings/reliability';
import { DAY_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import { lockBooking, type LockedBooking } from '../../access/bookings';
import type { Transaction } from '../../core/context';
import { defineSweep } from '../../core/jobs';
import { incrementOfficeRecord } from '../office-records/office-records';
import { updateProvider } from '../providers/provider-record';
import { grantRewardIfDue } from '../rewards/grant-reward';
import { completeShift } from '../shifts/transitions';
import { changeReliability } from './change-reliability';
import { remindToRate } from './rating-reminders';

const SECOND_REMINDER_DELAY_MS = 2 * DAY_MS;

export async function completeBooking(tx: Transaction, locked: LockedBooking): Promise<void> {
  const { provider, shift, booking } = locked;
  const completedShiftCount = provider.completedShiftCount + 1;
  await tx.db
    .updateTable('bookings')
    .set({
      status: 'completed',
      completionNumber: completedShiftCount,
      ratingReminderAt: addMilliseconds(tx.now, SECOND_REMINDER_DELAY_MS),
    })
    .where('id', '=', booking.id)
    .execute();
  await completeShift(tx, shift);

  await updateProvider(tx, provider.id, { completedShiftCount });
  await changeReliability(tx, locked, 'completed', RELIABILITY_POINTS.completed);
  await grantRewardIfDue(tx, provider.id, completedShiftCount);
  await incrementOfficeRecord(tx, shift.officeId, { completedShiftCount: 1 });
  await remindToRate(tx, locked);
}

export const completeBookings = defineSweep('complete-bookings', async ({ db, now, transact }) => {
  const dueBookings = await db
    .selectFrom('bookings')
    .selectAll()
    .where('status', '=', 'confirmed')
    .where('endsAt', '<=', addMilliseconds(now, -COMPLETION_DELAY_MS))
    .orderBy('endsAt')
    .execute();
  for (const dueBooking of dueBookings) {
    await transact(async (tx) => {
      const locked = await lockBooking(tx, dueBooking);
      if (locked.booking.status === 'confirmed') await completeBooking(tx, locked);
    });
  }
});
