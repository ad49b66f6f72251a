import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { ApiError } from '@dental-shifts/domain/errors';
import ical from 'ical-generator';
import { loadOwnBooking } from '../../access/bookings';
import { defineRoute } from '../../core/route';
import { buildBookingEvent } from './booking-event';

export const downloadCalendarFile = defineRoute(
  calendarApi.downloadCalendarFile,
  async ({ db, actor, now }, { bookingId }) => {
    const booking = await loadOwnBooking(db, actor, bookingId);
    if (booking.status === 'cancelled') throw new ApiError('conflict', 'This booking was cancelled.');

    const { summary, description, location, startsAt, endsAt } = await buildBookingEvent(db, booking);
    const calendar = ical({
      prodId: '//Dental Shifts//Bookings//EN',
      events: [{ id: bookingId, stamp: now, start: startsAt, end: endsAt, summary, description, location }],
    });
    return { fileName: 'dental-shift.ics', contentType: 'text/calendar', content: Buffer.from(calendar.toString()) };
  },
);
