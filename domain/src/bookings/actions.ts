import { z } from 'zod';
import { HOUR_MS } from '../duration';

/** A booking completes this long after its end, unless it is disputed. */
export const COMPLETION_DELAY_MS = 2 * HOUR_MS;

export const bookingStatusSchema = z.enum(['confirmed', 'disputed', 'completed', 'cancelled']);
export const bookingActionSchema = z.enum(['cancel', 'reportProblem', 'rate']);

export type BookingAction = z.infer<typeof bookingActionSchema>;

interface BookingState {
  status: z.infer<typeof bookingStatusSchema>;
  arrivesAt: Date;
  startsAt: Date;
}

/** What either party may do with a booking at `now`. The server enforces this list, and the app shows it. */
export function listBookingActions({ status, arrivesAt, startsAt }: BookingState, now: Date): BookingAction[] {
  if (status === 'completed') return ['rate'];
  if (status !== 'confirmed') return [];
  if (now < arrivesAt) return ['cancel'];
  return now < startsAt ? ['cancel', 'reportProblem'] : ['reportProblem'];
}
