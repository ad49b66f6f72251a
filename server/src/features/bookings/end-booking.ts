import { listBookingActions } from '@dental-shifts/domain/bookings/actions';
import { ApiError } from '@dental-shifts/domain/errors';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { requestCalendarSync } from '../calendar/request-sync';

export function isCancellable(booking: Row<'bookings'>, now: Date): boolean {
  return listBookingActions(booking, now).includes('cancel');
}

export function assertCancellable(booking: Row<'bookings'>, now: Date): void {
  if (booking.status === 'cancelled') throw new ApiError('conflict', 'This booking was already cancelled.');
  if (booking.status === 'disputed')
    throw new ApiError('conflict', "Support is reviewing a problem with this shift, so it can't be cancelled.");
  if (!isCancellable(booking, now)) throw new ApiError('conflict', "This shift has started, so it can't be cancelled.");
}

/** Every way of cancelling goes through here, so none can leave the calendar event behind. */
export async function markBookingCancelled(tx: Transaction, booking: Row<'bookings'>): Promise<void> {
  await tx.db.updateTable('bookings').set({ status: 'cancelled' }).where('id', '=', booking.id).execute();
  await requestCalendarSync(tx, booking);
}
