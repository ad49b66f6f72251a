import { z } from 'zod';
import { applicationEndReasonSchema, applicationStatusSchema } from '../applications/application-status';
import { MAX_COMMUTE_MILES, MIN_COMMUTE_MILES } from '../distance';
import { defineEndpoint } from '../endpoint';
import { idSchema, queryNumberSchema } from '../fields';
import { ineligibilitySchema } from '../licenses/eligibility';
import { localDateSchema } from '../local-date';
import { createPageSchema, pageInput } from '../paging';
import { ratingSummarySchema } from '../ratings/rating-summary';
import { roleSchema } from '../roles';
import { shiftIdInput } from '../shifts/batch';
import { groupingOutput } from '../shifts/series-grouping';
import { shiftSummarySchema } from '../shifts/shift-summary';
import { termsSchema } from '../shifts/terms';

/** A shift as a provider's lists show it. */
export const providerShiftSchema = shiftSummarySchema.extend({
  distanceMiles: z.number(),
  /** The provider's own booking of this shift, unless cancelled. */
  bookingId: z.string().nullable(),
  /** The posted hours overlap another of the provider's bookings. */
  hasClash: z.boolean(),
  application: z
    .object({
      status: applicationStatusSchema,
      endReason: applicationEndReasonSchema.nullable(),
      terms: termsSchema,
      hasLapsed: z.boolean(),
    })
    .nullable(),
});

export type ProviderShift = z.infer<typeof providerShiftSchema>;

const listingSchema = providerShiftSchema.extend({
  ...groupingOutput,
  /** The current date at the branch. */
  today: z.string(),
});

export type Listing = z.infer<typeof listingSchema>;

const providerShiftDetailSchema = providerShiftSchema.extend({
  recareMinutes: z.number().nullable(),
  notes: z.string(),
  branch: z.object({ software: z.array(z.string()), parkingNotes: z.string(), dressNotes: z.string() }),
  officeRecord: z.object({
    rating: ratingSummarySchema,
    completedShiftCount: z.number(),
    lateCancellationCount: z.number(),
  }),
  ineligibility: ineligibilitySchema.nullable(),
  canBookInstantly: z.boolean(),
  hasUnansweredPing: z.boolean(),
  conversationId: z.string().nullable(),
});

export type ProviderShiftDetail = z.infer<typeof providerShiftDetailSchema>;

/** The device's location. It is used only when the provider has saved no search location. */
const deviceLocation = {
  latitude: queryNumberSchema.min(-90).max(90).optional(),
  longitude: queryNumberSchema.min(-180).max(180).optional(),
};

export const marketplaceApi = {
  searchShifts: defineEndpoint({
    method: 'GET',
    path: '/marketplace/shifts',
    summary: "Search open shifts by start time. Role and distance default to the provider's own",
    access: 'provider',
    input: pageInput.extend({
      ...deviceLocation,
      role: roleSchema.optional(),
      maxMiles: queryNumberSchema.min(MIN_COMMUTE_MILES).max(MAX_COMMUTE_MILES).optional(),
      fromDate: localDateSchema.optional(),
      toDate: localDateSchema.optional(),
    }),
    output: createPageSchema(listingSchema),
  }),
  getShift: defineEndpoint({
    method: 'GET',
    path: '/marketplace/shifts/:shiftId',
    summary: 'Read a shift as a provider, also after it has closed',
    access: 'provider',
    input: shiftIdInput.extend(deviceLocation),
    output: providerShiftDetailSchema,
  }),
  listSeriesDates: defineEndpoint({
    method: 'GET',
    path: '/marketplace/series/:seriesId',
    summary: 'List the open dates of a series',
    access: 'provider',
    input: z.object({ seriesId: idSchema }),
    output: z.array(providerShiftSchema),
  }),
};
