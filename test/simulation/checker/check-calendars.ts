import { formatAddress } from '@dental-shifts/domain/address';
import type { Database } from '@dental-shifts/server/core/database';
import type { GoogleCalendarStandIn } from '../../../dev/stand-ins/google-calendar';

function formatPeriodKey(providerId: string, startsAt: Date | string, endsAt: Date | string) {
  return `providerId=${providerId} startsAt=${new Date(startsAt).toISOString()} endsAt=${new Date(endsAt).toISOString()}`;
}

/** Each professional connected a Google account named by their id before their first booking. */
export async function checkCalendars(db: Database, calendar: GoogleCalendarStandIn) {
  const bookings = await db
    .selectFrom('bookings')
    .innerJoin('shifts', 'shifts.id', 'shiftId')
    .innerJoin('users', 'users.id', 'providerId')
    .select(['providerId', 'bookings.startsAt', 'bookings.endsAt', 'street', 'city', 'state', 'zip', 'deletedAt'])
    .where('bookings.status', '<>', 'cancelled')
    .execute();
  const unmatchedBookings = new Map(
    bookings.map((booking) => [formatPeriodKey(booking.providerId, booking.startsAt, booking.endsAt), booking]),
  );

  // A deleted account's calendar is no longer updated, but it must not keep the event of a cancelled booking.
  const mismatches: string[] = [];
  for (const { account, start, end, location } of calendar.listLiveEvents()) {
    const key = formatPeriodKey(account, start.dateTime, end.dateTime);
    const booking = unmatchedBookings.get(key);
    unmatchedBookings.delete(key);
    if (!booking) mismatches.push(`an event has no booking: ${key}`);
    else if (!booking.deletedAt && location !== formatAddress(booking))
      mismatches.push(`an event has an outdated location: ${key}`);
  }
  for (const [key, { deletedAt }] of unmatchedBookings) {
    if (!deletedAt) mismatches.push(`a booking has no event: ${key}`);
  }
  return mismatches.map((mismatch) => `calendars match bookings: ${mismatch}`);
}
