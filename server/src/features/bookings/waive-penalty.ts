import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { ApiError, createNotFoundError } from '@dental-shifts/domain/errors';
import { loadBooking, lockBooking } from '../../access/bookings';
import { defineRoute } from '../../core/route';
import { describeShift } from '../../views/describe-shift';
import { notifyUser } from '../notifications/notify';
import { changeReliability } from './change-reliability';

export const waivePenalty = defineRoute(bookingsApi.waivePenalty, ({ transact }, { changeId }) =>
  transact(async (tx) => {
    const changes = tx.db.selectFrom('reliabilityChanges').selectAll();
    const penalty = await changes
      .where('id', '=', changeId)
      .where('points', '<', 0)
      .executeTakeFirstOrThrow(() => createNotFoundError('penalty'));
    const locked = await lockBooking(tx, await loadBooking(tx.db, penalty.bookingId));
    const earlierWaiver = await changes
      .where('bookingId', '=', penalty.bookingId)
      .where('reason', '=', 'waived')
      .executeTakeFirst();
    if (earlierWaiver) throw new ApiError('conflict', 'This penalty was already waived.');

    await changeReliability(tx, locked, 'waived', -penalty.points);
    await notifyUser(tx, penalty.providerId, {
      type: 'reliabilityChanged',
      title: 'Support waived a reliability penalty',
      body: describeShift(locked.shift, locked.booking),
    });
  }),
);
