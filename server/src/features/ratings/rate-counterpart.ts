import { listBookingActions } from '@dental-shifts/domain/bookings/actions';
import { ApiError } from '@dental-shifts/domain/errors';
import { ratingsApi } from '@dental-shifts/domain/ratings/api';
import { lockOwnBooking } from '../../access/bookings';
import { getParty } from '../../access/party';
import { defineRoute } from '../../core/route';
import { incrementOfficeRecord } from '../office-records/office-records';
import { updateProvider } from '../providers/provider-record';

export const rateCounterpart = defineRoute(ratingsApi.rateCounterpart, ({ actor, transact }, { bookingId, stars }) =>
  transact(async (tx) => {
    const { provider, booking } = await lockOwnBooking(tx, actor, bookingId);
    if (!listBookingActions(booking, tx.now).includes('rate'))
      throw new ApiError('conflict', 'You can rate once the shift has completed.');

    const ratedBy = getParty(actor).side;
    await tx.db
      .insertInto('ratings')
      .values({ bookingId, ratedBy, raterId: actor.userId, stars, createdAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('bookingId')
      .executeTakeFirstOrThrow(() => new ApiError('conflict', 'This shift was already rated.'));

    if (ratedBy === 'provider') await incrementOfficeRecord(tx, booking.officeId, { ratingCount: 1, ratingSum: stars });
    else
      await updateProvider(tx, provider.id, {
        ratingCount: provider.ratingCount + 1,
        ratingSum: provider.ratingSum + stars,
      });
  }),
);
