import { bookingsApi, type Booking } from '@dental-shifts/domain/bookings/api';
import { useApiQuery } from '../../core/queries';

/** Polled, because a booking's actions change with time alone. */
export function useBooking(bookingId: string | undefined): Booking | undefined {
  const options = { isEnabled: bookingId !== undefined, isPolled: true };
  return useApiQuery(bookingsApi.getBooking, { bookingId: bookingId ?? '' }, options).data;
}
