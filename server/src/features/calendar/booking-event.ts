import { formatAddress } from '@dental-shifts/domain/address';
import { formatTime } from '@dental-shifts/domain/clock-time';
import { formatRate } from '@dental-shifts/domain/money';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import type { Database, Row } from '../../core/database';
import type { CalendarEvent } from '../../services/calendar';

/** The event for a booking, in Google Calendar and in an .ics file alike. */
export async function buildBookingEvent(db: Database, booking: Row<'bookings'>): Promise<CalendarEvent> {
  const shift = await db
    .selectFrom('shifts')
    .innerJoin('offices', 'offices.id', 'shifts.officeId')
    .innerJoin('branches', 'branches.id', 'shifts.branchId')
    .selectAll('shifts')
    .select(['offices.name as officeName', 'branches.name as branchName'])
    .where('shifts.id', '=', booking.shiftId)
    .executeTakeFirstOrThrow();
  return {
    summary: `${ROLE_LABELS[shift.role]} shift – ${shift.branchName}`,
    description: `${shift.officeName}. Arrive by ${formatTime(booking.arrivalTime)}. ${formatRate(booking.rateCents)}.`,
    location: formatAddress(shift),
    startsAt: booking.startsAt,
    endsAt: booking.endsAt,
    timeZone: shift.timeZone,
  };
}
