import { listBookingActions } from '@dental-shifts/domain/bookings/actions';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { ApiError } from '@dental-shifts/domain/errors';
import { formatDate } from '@dental-shifts/domain/local-date';
import { lockOwnBooking } from '../../access/bookings';
import { getParty } from '../../access/party';
import { defineRoute } from '../../core/route';
import { describeShift } from '../../views/describe-shift';
import { notifyOffice, notifyUser } from '../notifications/notify';
import { queueStaffMail } from '../notifications/queue-mail';
import { openTicket } from '../support/open-ticket';

export const reportProblem = defineRoute(
  bookingsApi.reportProblem,
  ({ actor, transact }, { bookingId, isNoShow, body }) =>
    transact(async (tx) => {
      const { shift, booking } = await lockOwnBooking(tx, actor, bookingId);
      if (booking.status === 'disputed')
        throw new ApiError('conflict', 'A problem was already reported. Write to Support to add your side.');
      if (!listBookingActions(booking, tx.now).includes('reportProblem')) {
        throw new ApiError('conflict', 'A problem can be reported from the arrival time until the shift completes.');
      }

      const reportedBy = getParty(actor).side;
      const subject = `Problem with the shift on ${formatDate(shift.localDate, 'long')}`;
      const ticketId = await openTicket(tx, { ownerUserId: actor.userId }, { subject, body, uploadIds: [] });
      await tx.db.updateTable('bookings').set({ status: 'disputed' }).where('id', '=', bookingId).execute();
      await tx.db
        .insertInto('disputes')
        .values({ bookingId, ticketId, reportedBy, isNoShow, reportedAt: tx.now })
        .execute();
      await queueStaffMail(tx, {
        subject: 'A dispute awaits a ruling',
        details: `Booking id: ${bookingId}\nTicket id: ${ticketId}`,
        command: 'disputes list',
      });

      const notice = {
        type: 'problemReported',
        title: 'A problem was reported. Support will review it',
        body: describeShift(shift, booking),
        shift,
      } as const;
      await (reportedBy === 'office'
        ? notifyUser(tx, booking.providerId, notice)
        : notifyOffice(tx, booking.officeId, notice));
      return { ticketId };
    }),
);
