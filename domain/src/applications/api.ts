import { z } from 'zod';
import { defineEndpoint, noOutput } from '../endpoint';
import { idSchema } from '../fields';
import { createPageSchema, pageInput } from '../paging';
import { providerSummarySchema } from '../providers/provider-summary';
import { batchOutput, createBatchSchema, shiftIdInput } from '../shifts/batch';
import { termsSchema } from '../shifts/terms';

const receivedApplicationSchema = z.object({
  applicationId: z.string(),
  conversationId: z.string(),
  isCounter: z.boolean(),
  terms: termsSchema,
  /** The arrival time has passed since the provider applied, so they must apply again. */
  hasLapsed: z.boolean(),
});

const applicantSchema = receivedApplicationSchema.extend({ provider: providerSummarySchema });

export type Applicant = z.infer<typeof applicantSchema>;

const seriesApplicantSchema = z.object({
  provider: providerSummarySchema,
  applications: z.array(
    receivedApplicationSchema.extend({ shiftId: z.string(), shiftVersion: z.number(), localDate: z.string() }),
  ),
});

export type SeriesApplicant = z.infer<typeof seriesApplicantSchema>;

export const applicationsApi = {
  withdrawApplication: defineEndpoint({
    method: 'POST',
    path: '/shifts/:shiftId/application/withdraw',
    summary: "Withdraw the provider's application, at no cost",
    access: 'provider',
    input: shiftIdInput,
    output: noOutput,
  }),
  withdrawApplications: defineEndpoint({
    method: 'POST',
    path: '/applications/withdraw',
    summary: "Withdraw the provider's applications to several shifts, with a result for each",
    access: 'provider',
    input: z.object({ shifts: createBatchSchema(shiftIdInput) }),
    output: batchOutput,
  }),
  declineApplicant: defineEndpoint({
    method: 'POST',
    path: '/shifts/:shiftId/applicants/:applicationId/decline',
    summary: 'Decline an applicant',
    access: 'office',
    input: shiftIdInput.extend({ applicationId: idSchema }),
    output: noOutput,
  }),
  listApplicants: defineEndpoint({
    method: 'GET',
    path: '/shifts/:shiftId/applicants',
    summary: 'List the applicants who await an answer, earliest first',
    access: 'office',
    input: pageInput.extend(shiftIdInput.shape),
    output: createPageSchema(applicantSchema),
  }),
  listSeriesApplicants: defineEndpoint({
    method: 'GET',
    path: '/series/:seriesId/applicants',
    summary: 'List the 20 applicants who cover the most open dates of a series',
    access: 'office',
    input: z.object({ seriesId: idSchema }),
    output: z.array(seriesApplicantSchema),
  }),
};
