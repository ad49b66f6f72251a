import { z } from 'zod';
import { toMinutes } from '../clock-time';
import { MINUTE_MS, addMilliseconds } from '../duration';

export const applicationStatusSchema = z.enum(['pending', 'countered', 'accepted', 'declined', 'withdrawn', 'stale']);

export type ApplicationStatus = z.infer<typeof applicationStatusSchema>;

/** Why an application is declined or withdrawn. */
export const applicationEndReasonSchema = z.enum([
  'officeDeclined',
  'shiftFilled',
  'providerWithdrew',
  'bookedElsewhere',
  'shiftChanged',
  'bookingCancelled',
]);

export type ApplicationEndReason = z.infer<typeof applicationEndReasonSchema>;

/** The statuses of an application that awaits the office's answer. */
export const ACTIVE_APPLICATION_STATUSES: readonly ApplicationStatus[] = ['pending', 'countered'];

export function isActiveApplication(application: { status: ApplicationStatus } | null | undefined): boolean {
  return application ? ACTIVE_APPLICATION_STATUSES.includes(application.status) : false;
}

/** An application made before its arrival time cannot be confirmed after it. A counter moves arrival with the start. */
export function hasApplicationLapsed(
  application: { appliedAt: Date; startTime: string },
  shift: { arrivesAt: Date; startTime: string },
  now: Date,
): boolean {
  const delayMinutes = toMinutes(application.startTime) - toMinutes(shift.startTime);
  const arrivesAt = addMilliseconds(shift.arrivesAt, delayMinutes * MINUTE_MS);
  return application.appliedAt < arrivesAt && arrivesAt < now;
}
