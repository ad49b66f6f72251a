import { z } from 'zod';

export const notificationTypeSchema = z.enum([
  'shiftPosted',
  'shiftReopened',
  'shiftChanged',
  'shiftClosed',
  'pingReceived',
  'applicationReceived',
  'counterReceived',
  'applicationWithdrawn',
  'applicationDeclined',
  'bookingConfirmed',
  'bookingCancelled',
  'problemReported',
  'disputeRuled',
  'ratingReminder',
  'reliabilityChanged',
  'rewardEarned',
  'rewardSent',
  'messageReceived',
  'licenseVerified',
  'licenseRejected',
  'licenseExpiring',
  'licenseExpired',
  'calendarSyncFailed',
  'calendarDisconnected',
  'ticketReplied',
  'ticketResolved',
]);

export type NotificationType = z.infer<typeof notificationTypeSchema>;
