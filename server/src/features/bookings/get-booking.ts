import { listBookingActions } from '@dental-shifts/domain/bookings/actions';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { loadOwnBooking } from '../../access/bookings';
import { getParty } from '../../access/party';
import { defineRoute } from '../../core/route';

export const getBooking = defineRoute(bookingsApi.getBooking, async ({ db, actor, now }, { bookingId }) => {
  const [booking, rating, dispute] = await Promise.all([
    loadOwnBooking(db, actor, bookingId),
    db
      .selectFrom('ratings')
      .select('stars')
      .where('bookingId', '=', bookingId)
      .where('ratedBy', '=', getParty(actor).side)
      .executeTakeFirst(),
    db.selectFrom('disputes').select('isNoShow').where('bookingId', '=', bookingId).executeTakeFirst(),
  ]);
  return {
    ...booking,
    actions: rating ? [] : listBookingActions(booking, now),
    ownStars: rating?.stars ?? null,
    isNoShowReported: dispute?.isNoShow ?? false,
  };
});
