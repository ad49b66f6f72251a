import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import {
  addReliabilityPoints,
  calculatePenaltyPoints,
  classifyCancellation,
} from '@dental-shifts/domain/bookings/reliability';
import { ApiError } from '@dental-shifts/domain/errors';
import { loadOwnBooking, lockOwnBooking } from '../../access/bookings';
import { loadOwnProfile } from '../../access/providers';
import { defineRoute } from '../../core/route';
import { changeReliability } from './change-reliability';
import { assertCancellable } from './end-booking';
import { releaseBooking } from './release-bookings';

export const previewCancellation = defineRoute(
  bookingsApi.previewCancellation,
  async ({ db, actor, now }, { bookingId }) => {
    const { startsAt } = await loadOwnBooking(db, actor, bookingId);
    const { reliability } = await loadOwnProfile(db, actor.userId);
    const penaltyPoints = calculatePenaltyPoints(startsAt, now);
    const isLate = classifyCancellation(startsAt, now) === 'cancelledLate';
    return { isLate, penaltyPoints, reliability, reliabilityAfter: addReliabilityPoints(reliability, -penaltyPoints) };
  },
);

export const cancelBooking = defineRoute(
  bookingsApi.cancelBooking,
  ({ actor, transact }, { bookingId, acceptedPenaltyPoints }) =>
    transact(async (tx) => {
      const locked = await lockOwnBooking(tx, actor, bookingId);
      const { booking } = locked;
      assertCancellable(booking, tx.now);
      const penaltyPoints = calculatePenaltyPoints(booking.startsAt, tx.now);
      if (penaltyPoints > acceptedPenaltyPoints)
        throw new ApiError('conflict', `Cancelling now costs ${penaltyPoints} points. Do you still want to cancel?`);

      await changeReliability(tx, locked, classifyCancellation(booking.startsAt, tx.now), -penaltyPoints);
      await releaseBooking(tx, locked);
    }),
);
