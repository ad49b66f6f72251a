import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { RELIABILITY_POINTS } from '@dental-shifts/domain/bookings/reliability';
import { ApiError } from '@dental-shifts/domain/errors';
import { loadBooking, lockBooking } from '../../access/bookings';
import type { DisputeRuling } from '../../core/database-types';
import { loadPage } from '../../core/paging';
import { defineRoute } from '../../core/route';
import { describeShift } from '../../views/describe-shift';
import { notifyOffice, notifyUser } from '../notifications/notify';
import { cancelFilledShift } from '../shifts/transitions';
import { changeReliability } from './change-reliability';
import { completeBooking } from './complete-bookings';
import { markBookingCancelled } from './end-booking';

const RULING_TITLES: Record<DisputeRuling, string> = {
  worked: 'Support ruled that the shift was worked',
  noShow: 'Support ruled the shift a no-show',
  officeFault: "Support ruled that the problem was on the office's side",
};

export const listOpenDisputes = defineRoute(bookingsApi.listOpenDisputes, ({ db }, { cursor }) => {
  const query = db
    .selectFrom('disputes')
    .innerJoin('bookings', 'bookings.id', 'disputes.bookingId')
    .innerJoin('shifts', 'shifts.id', 'bookings.shiftId')
    .innerJoin('offices', 'offices.id', 'bookings.officeId')
    .innerJoin('providers', 'providers.id', 'bookings.providerId')
    .innerJoin('users as owner', 'owner.id', 'offices.ownerUserId')
    .innerJoin('users as providerUser', 'providerUser.id', 'providers.id')
    .selectAll('disputes')
    .select(['localDate', 'offices.name as officeName', 'ownerUserId', 'fullName as providerName', 'providerId'])
    .select(['bookings.arrivalTime', 'bookings.startTime', 'bookings.endTime'])
    .select(['owner.email as ownerEmail', 'providerUser.email as providerEmail'])
    .where('ruling', 'is', null);
  return loadPage(query, { columns: ['reportedAt', 'bookingId'], direction: 'asc', cursor }, (row) => row);
});

export const ruleDispute = defineRoute(bookingsApi.ruleDispute, ({ transact }, { bookingId, ruling }) =>
  transact(async (tx) => {
    const locked = await lockBooking(tx, await loadBooking(tx.db, bookingId));
    const { shift, booking } = locked;
    if (booking.status !== 'disputed') throw new ApiError('conflict', 'This booking has no open dispute.');
    await tx.db.updateTable('disputes').set({ ruling }).where('bookingId', '=', bookingId).execute();

    if (ruling === 'worked') {
      await completeBooking(tx, locked);
    } else {
      await markBookingCancelled(tx, booking);
      await cancelFilledShift(tx, shift);
    }
    if (ruling === 'noShow') await changeReliability(tx, locked, 'noShow', RELIABILITY_POINTS.noShow);

    const notice = {
      type: 'disputeRuled',
      title: RULING_TITLES[ruling],
      body: describeShift(shift, booking),
      shift,
    } as const;
    await notifyUser(tx, booking.providerId, notice);
    await notifyOffice(tx, booking.officeId, notice);
  }),
);
