import { z } from 'zod';
import { offerSchema } from '../applications/counter';
import { defineEndpoint } from '../endpoint';
import { idSchema } from '../fields';
import { batchOutput, createBatchSchema, shiftVersionInput } from '../shifts/batch';

const applicationInput = shiftVersionInput.extend({
  counter: offerSchema.optional(),
  /** The provider was told that applying books the shift. Without this, an application is never booked instantly. */
  acceptsInstantBooking: z.boolean().default(false),
});

const confirmationInput = shiftVersionInput.extend({
  applicationId: idSchema,
  /** The offer that the office saw, so that a counter changed since then is not accepted. */
  offer: offerSchema,
});

/** The commands that can end in a booking. */
export const hiringApi = {
  applyToShift: defineEndpoint({
    method: 'POST',
    path: '/shifts/:shiftId/application',
    summary: 'Apply at the posted terms or with a counter, replacing any earlier application',
    access: 'provider',
    input: applicationInput,
    output: z.object({ applicationId: z.string(), bookingId: z.string().nullable() }),
  }),
  applyToShifts: defineEndpoint({
    method: 'POST',
    path: '/applications',
    summary: 'Apply to several shifts, with a result for each',
    access: 'provider',
    input: z.object({ shifts: createBatchSchema(applicationInput) }),
    output: batchOutput,
  }),
  confirmApplicant: defineEndpoint({
    method: 'POST',
    path: '/shifts/:shiftId/applicants/:applicationId/confirm',
    summary: 'Book an applicant at the posted terms or at their counter',
    access: 'office',
    input: confirmationInput,
    output: z.object({ bookingId: z.string() }),
  }),
  confirmApplicants: defineEndpoint({
    method: 'POST',
    path: '/confirmations',
    summary: 'Book applicants for several shifts, with a result for each',
    access: 'office',
    input: z.object({ shifts: createBatchSchema(confirmationInput) }),
    output: batchOutput,
  }),
};
