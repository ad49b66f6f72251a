import { shiftsApi, type OfficeShiftDetail } from '@dental-shifts/domain/shifts/api';
import { loadOwnShift } from '../../access/shifts';
import type { Database, Row } from '../../core/database';
import { defineRoute } from '../../core/route';
import { loadProviderSummaries } from '../../views/provider-summary';
import { selectOfficeShifts, toOfficeShift } from './office-shift';

async function findBooking(db: Database, shift: Row<'shifts'>): Promise<OfficeShiftDetail['booking']> {
  const booking = await db
    .selectFrom('bookings')
    .leftJoin('conversations', (join) =>
      join
        .onRef('conversations.shiftId', '=', 'bookings.shiftId')
        .onRef('conversations.providerId', '=', 'bookings.providerId'),
    )
    .leftJoin('licenses', (join) =>
      join
        .onRef('licenses.providerId', '=', 'bookings.providerId')
        .on('licenses.state', '=', shift.state)
        .on('licenses.status', '=', 'verified'),
    )
    .select(['bookings.id', 'bookings.providerId', 'conversations.id as conversationId', 'licenses.licenseNumber'])
    .where('bookings.shiftId', '=', shift.id)
    .where('bookings.status', '<>', 'cancelled')
    .executeTakeFirst();
  if (!booking) return null;

  const getProvider = await loadProviderSummaries(db, shift, [booking.providerId]);
  return { ...booking, provider: getProvider(booking.providerId) };
}

export const getOfficeShift = defineRoute(shiftsApi.getOfficeShift, async ({ db, actor, now }, { shiftId }) => {
  const shift = await loadOwnShift(db, actor, shiftId);
  const [row, booking] = await Promise.all([
    selectOfficeShifts(db, actor).where('shifts.id', '=', shiftId).executeTakeFirstOrThrow(),
    findBooking(db, shift),
  ]);
  return { ...toOfficeShift(row, now), version: shift.version, posting: shift, booking };
});
