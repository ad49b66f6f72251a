import { z } from 'zod';
import { defineEndpoint, noOutput } from '../endpoint';
import { idSchema } from '../fields';
import { localDateSchema } from '../local-date';
import { createPageSchema, pageInput } from '../paging';
import { providerSummarySchema } from '../providers/provider-summary';
import { roleSchema } from '../roles';
import { batchOutput, createBatchSchema, shiftIdInput, shiftVersionInput } from './batch';
import { checkPosting, postingSchema, shiftDatesSchema } from './posting';
import { groupingInput, groupingOutput } from './series-grouping';
import { shiftSummarySchema } from './shift-summary';

const dashboardListSchema = z.enum(['open', 'booked', 'past']);

export type DashboardList = z.infer<typeof dashboardListSchema>;

const officeShiftSchema = shiftSummarySchema.extend({
  ...groupingOutput,
  /** This and `pingCount` count each provider once, over all the dates that the item represents. */
  applicantCount: z.number(),
  pingCount: z.number(),
  bookedProviderName: z.string().nullable(),
  /** A problem was reported, and staff have not ruled yet. */
  isDisputed: z.boolean(),
  /** The shift was worked, and the office has not rated the provider yet. */
  needsRating: z.boolean(),
});

export type OfficeShift = z.infer<typeof officeShiftSchema>;

/** Masking can make stored notes longer than the input's limit. */
const storedPostingSchema = postingSchema.extend({ notes: z.string() });

const officeShiftDetailSchema = officeShiftSchema.extend({
  /** As posted, whatever was agreed since. */
  posting: storedPostingSchema,
  booking: z
    .object({
      id: z.string(),
      provider: providerSummarySchema,
      licenseNumber: z.string().nullable(),
      conversationId: z.string().nullable(),
    })
    .nullable(),
});

export type OfficeShiftDetail = z.infer<typeof officeShiftDetailSchema>;

/** Without `branchId`, all branches are included. */
const branchFilter = { branchId: idSchema.optional() };

export const shiftsApi = {
  postShifts: defineEndpoint({
    method: 'POST',
    path: '/shifts',
    summary: 'Post a shift, or a series when there are several dates',
    access: 'office',
    input: postingSchema.extend({ branchId: idSchema, dates: shiftDatesSchema }).superRefine(checkPosting),
    /** In date order. */
    output: z.object({ shiftIds: z.array(z.string()) }),
  }),
  editShift: defineEndpoint({
    method: 'PUT',
    path: '/shifts/:shiftId',
    summary: 'Edit an open shift. Any change but notes or a higher rate withdraws its applications',
    access: 'office',
    input: postingSchema
      .extend({ ...shiftVersionInput.shape, branchId: idSchema, localDate: localDateSchema })
      .superRefine(checkPosting),
    output: noOutput,
  }),
  editShiftNotes: defineEndpoint({
    method: 'PUT',
    path: '/shifts/:shiftId/notes',
    summary: 'Edit the notes of an open or filled shift',
    access: 'office',
    input: shiftIdInput.extend({ notes: postingSchema.shape.notes.unwrap() }),
    output: noOutput,
  }),
  deleteShifts: defineEndpoint({
    method: 'POST',
    path: '/shifts/delete',
    summary: 'Delete open shifts, with a result for each',
    access: 'office',
    input: z.object({ shifts: createBatchSchema(shiftIdInput) }),
    output: batchOutput,
  }),
  listOfficeShifts: defineEndpoint({
    method: 'GET',
    path: '/shifts',
    summary: "List the office's open, booked or past shifts",
    access: 'office',
    input: pageInput.extend({ ...branchFilter, ...groupingInput, list: dashboardListSchema }),
    output: createPageSchema(officeShiftSchema),
  }),
  countOfficeShifts: defineEndpoint({
    method: 'GET',
    path: '/shift-counts',
    summary: "Count the office's open and booked shifts",
    access: 'office',
    input: z.object(branchFilter),
    output: z.object({ openCount: z.number(), openTodayCount: z.number(), bookedCount: z.number() }),
  }),
  getOfficeShift: defineEndpoint({
    method: 'GET',
    path: '/shifts/:shiftId',
    summary: "Read one of the office's shifts",
    access: 'office',
    input: shiftIdInput,
    output: officeShiftDetailSchema,
  }),
  listSeriesShifts: defineEndpoint({
    method: 'GET',
    path: '/series/:seriesId/shifts',
    summary: "List the open and booked shifts of one of the office's series",
    access: 'office',
    input: z.object({ seriesId: idSchema }),
    output: z.array(officeShiftSchema),
  }),
  listLastPostings: defineEndpoint({
    method: 'GET',
    path: '/branches/:branchId/last-postings',
    summary: "Read the branch's last posting for each role, newest first",
    access: 'office',
    input: z.object({ branchId: idSchema }),
    output: z.array(storedPostingSchema),
  }),
  getRateRange: defineEndpoint({
    method: 'GET',
    path: '/branches/:branchId/rate-range',
    summary: 'Read the middle half of the rates posted near a branch in the last 90 days',
    access: 'party',
    input: z.object({ branchId: idSchema, role: roleSchema }),
    output: z.object({ range: z.object({ lowCents: z.number(), highCents: z.number() }).nullable() }),
  }),
};
