import { z } from 'zod';
import { defineEndpoint, noInput, noOutput } from '../endpoint';
import { createRequiredTextSchema, idSchema, instantSchema } from '../fields';
import { createPageSchema, pageInput } from '../paging';

/** An office's id when a provider calls, and a provider's id when an office calls. */
const counterpartInput = z.object({ counterpartId: idSchema });

export const moderationApi = {
  blockCounterpart: defineEndpoint({
    method: 'PUT',
    path: '/blocks/:counterpartId',
    summary: 'Block an office or a provider',
    access: 'party',
    input: counterpartInput,
    output: noOutput,
  }),
  unblockCounterpart: defineEndpoint({
    method: 'DELETE',
    path: '/blocks/:counterpartId',
    summary: "Lift the caller's own block",
    access: 'party',
    input: counterpartInput,
    output: noOutput,
  }),
  listBlocks: defineEndpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'List whom the caller has blocked',
    access: 'party',
    input: noInput,
    output: z.array(z.object({ counterpartId: z.string(), name: z.string() })),
  }),
  reportCounterpart: defineEndpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report an office or a provider to staff',
    access: 'party',
    input: counterpartInput.extend({ body: createRequiredTextSchema(2000, 'Tell us what happened.') }),
    output: z.object({ reportId: z.string() }),
  }),
  listOpenReports: defineEndpoint({
    method: 'GET',
    path: '/staff/reports',
    summary: 'List open reports, oldest first',
    access: 'staff',
    input: pageInput,
    output: createPageSchema(
      z.object({
        id: z.string(),
        reportedBy: z.enum(['office', 'provider']),
        reporterEmail: z.string().nullable(),
        officeName: z.string(),
        providerName: z.string(),
        /** The provider, or the office's owner. */
        reportedUserId: z.string(),
        reportedEmail: z.string().nullable(),
        body: z.string(),
        createdAt: instantSchema,
      }),
    ),
  }),
  closeReport: defineEndpoint({
    method: 'POST',
    path: '/staff/reports/:reportId/close',
    summary: 'Close a report',
    access: 'staff',
    input: z.object({ reportId: idSchema }),
    output: noOutput,
  }),
};
