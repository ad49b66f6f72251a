import { z } from 'zod';
import { defineEndpoint, noOutput } from '../endpoint';
import { createRequiredTextSchema, idSchema, instantSchema } from '../fields';
import { createPageSchema, pageInput } from '../paging';
import { batchOutput, createBatchSchema, shiftVersionInput } from '../shifts/batch';
import { bookingActionSchema, bookingStatusSchema } from './actions';
import { reliabilityReasonSchema } from './reliability';

export const bookingIdInput = z.object({ bookingId: idSchema });

const bookingSchema = z.object({
  id: z.string(),
  status: bookingStatusSchema,
  actions: z.array(bookingActionSchema),
  /** The stars that the caller's side gave. */
  ownStars: z.number().nullable(),
  isNoShowReported: z.boolean(),
});

export type Booking = z.infer<typeof bookingSchema>;

const reliabilityChangeSchema = z.object({
  id: z.string(),
  reason: reliabilityReasonSchema,
  points: z.number(),
  reliabilityAfter: z.number(),
  officeName: z.string(),
  localDate: z.string(),
  createdAt: instantSchema,
});

export type ReliabilityChange = z.infer<typeof reliabilityChangeSchema>;

export const bookingsApi = {
  getBooking: defineEndpoint({
    method: 'GET',
    path: '/bookings/:bookingId',
    summary: "Read a booking's status and what the caller can do with it",
    access: 'party',
    input: bookingIdInput,
    output: bookingSchema,
  }),
  previewCancellation: defineEndpoint({
    method: 'GET',
    path: '/bookings/:bookingId/cancellation',
    summary: 'Read what cancelling now would cost the provider',
    access: 'provider',
    input: bookingIdInput,
    output: z.object({
      isLate: z.boolean(),
      penaltyPoints: z.number(),
      reliability: z.number(),
      reliabilityAfter: z.number(),
    }),
  }),
  cancelBooking: defineEndpoint({
    method: 'POST',
    path: '/bookings/:bookingId/cancellation',
    summary: 'Cancel as the provider and reopen the shift. Refused if the penalty is now above the accepted one',
    access: 'provider',
    input: bookingIdInput.extend({ acceptedPenaltyPoints: z.int().min(0).max(100) }),
    output: noOutput,
  }),
  cancelShifts: defineEndpoint({
    method: 'POST',
    path: '/shifts/cancel',
    summary: 'Cancel open or booked shifts as the office, with a result for each',
    access: 'office',
    input: z.object({ shifts: createBatchSchema(shiftVersionInput) }),
    output: batchOutput,
  }),
  reportProblem: defineEndpoint({
    method: 'POST',
    path: '/bookings/:bookingId/dispute',
    summary: 'Report a problem, which holds completion and opens a ticket',
    access: 'party',
    input: bookingIdInput.extend({
      isNoShow: z.boolean().default(false),
      body: createRequiredTextSchema(2000, 'Tell us what happened.'),
    }),
    output: z.object({ ticketId: z.string() }),
  }),
  listReliabilityChanges: defineEndpoint({
    method: 'GET',
    path: '/profile/reliability',
    summary: "List the changes to the provider's reliability, newest first",
    access: 'provider',
    input: pageInput,
    output: createPageSchema(reliabilityChangeSchema),
  }),
  listProviderReliabilityChanges: defineEndpoint({
    method: 'GET',
    path: '/staff/providers/:providerId/reliability',
    summary: "List the changes to a provider's reliability, newest first",
    access: 'staff',
    input: pageInput.extend({ providerId: idSchema }),
    output: createPageSchema(reliabilityChangeSchema),
  }),
  waivePenalty: defineEndpoint({
    method: 'POST',
    path: '/staff/penalties/:changeId/waive',
    summary: 'Give back the points of a penalty',
    access: 'staff',
    input: z.object({ changeId: idSchema }),
    output: noOutput,
  }),
  listOpenDisputes: defineEndpoint({
    method: 'GET',
    path: '/staff/disputes',
    summary: 'List the disputes that await a ruling, oldest first',
    access: 'staff',
    input: pageInput,
    output: createPageSchema(
      z.object({
        bookingId: z.string(),
        ticketId: z.string().nullable(),
        reportedBy: z.enum(['office', 'provider']),
        isNoShow: z.boolean(),
        localDate: z.string(),
        arrivalTime: z.string(),
        startTime: z.string(),
        endTime: z.string(),
        officeName: z.string(),
        ownerUserId: z.string(),
        ownerEmail: z.string().nullable(),
        providerName: z.string(),
        providerId: z.string(),
        providerEmail: z.string().nullable(),
      }),
    ),
  }),
  ruleDispute: defineEndpoint({
    method: 'POST',
    path: '/staff/disputes/:bookingId/ruling',
    summary: "Rule that a disputed shift was worked, a no-show or the office's fault",
    access: 'staff',
    input: bookingIdInput.extend({ ruling: z.enum(['worked', 'noShow', 'officeFault']) }),
    output: noOutput,
  }),
};
