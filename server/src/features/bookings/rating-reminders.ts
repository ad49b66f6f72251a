import { lockBooking, type LockedBooking } from '../../access/bookings';
import type { Transaction } from '../../core/context';
import { defineSweep } from '../../core/jobs';
import { describeShift } from '../../views/describe-shift';
import { isProviderReachable } from '../../views/eligibility';
import { loadPartyNames } from '../../views/party-names';
import { notifyOffice, notifyUser } from '../notifications/notify';

/** Reminds each side that has not rated yet, unless the provider is deleted or suspended, or the pair is blocked. */
export async function remindToRate(tx: Transaction, { shift, booking }: LockedBooking): Promise<void> {
  if (!(await isProviderReachable(tx.db, booking.providerId, booking.officeId))) return;
  const ratings = await tx.db.selectFrom('ratings').select('ratedBy').where('bookingId', '=', booking.id).execute();
  const ratedSides = ratings.map(({ ratedBy }) => ratedBy);
  const names = await loadPartyNames(tx.db, booking);
  const reminder = { type: 'ratingReminder', body: describeShift(shift, booking), shift } as const;

  if (!ratedSides.includes('office'))
    await notifyOffice(tx, booking.officeId, {
      ...reminder,
      title: `How did ${names.provider} do?`,
      namedUserId: booking.providerId,
    });
  if (!ratedSides.includes('provider'))
    await notifyUser(tx, booking.providerId, { ...reminder, title: `How was your day at ${names.office}?` });
}

export const sendRatingReminders = defineSweep('send-rating-reminders', async ({ db, now, transact }) => {
  for (const dueBooking of await db.selectFrom('bookings').selectAll().where('ratingReminderAt', '<=', now).execute()) {
    await transact(async (tx) => {
      const locked = await lockBooking(tx, dueBooking);
      if (locked.booking.ratingReminderAt === null) return;
      await tx.db.updateTable('bookings').set({ ratingReminderAt: null }).where('id', '=', dueBooking.id).execute();
      await remindToRate(tx, locked);
    });
  }
});
