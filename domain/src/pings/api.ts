import { z } from 'zod';
import { defineEndpoint, noOutput } from '../endpoint';
import { hasNoDuplicates, idSchema, instantSchema } from '../fields';
import { createPageSchema, pageInput } from '../paging';
import { shiftIdInput } from '../shifts/batch';
import { shiftSummarySchema } from '../shifts/shift-summary';

export const MAX_PINGS_PER_REQUEST = 30;

const pingSchema = z.object({
  id: z.string(),
  shift: shiftSummarySchema,
  providerId: z.string(),
  providerName: z.string(),
  status: z.enum(['sent', 'applied', 'ignored']),
  /** The provider answered "Not interested". Otherwise an ignored ping's shift closed without an answer. */
  isDeclined: z.boolean(),
  conversationId: z.string().nullable(),
  sentAt: instantSchema,
});

export type Ping = z.infer<typeof pingSchema>;

export const pingsApi = {
  sendPings: defineEndpoint({
    method: 'POST',
    path: '/shifts/:shiftId/pings',
    summary: 'Invite providers to apply for a shift, with a result for each',
    access: 'office',
    input: shiftIdInput.extend({
      providerIds: z
        .array(idSchema)
        .min(1, 'Choose someone to ping.')
        .max(MAX_PINGS_PER_REQUEST)
        .refine(hasNoDuplicates, 'Choose each person once.'),
    }),
    output: z.object({ results: z.array(z.object({ providerId: z.string(), error: z.string().nullable() })) }),
  }),
  declinePing: defineEndpoint({
    method: 'POST',
    path: '/shifts/:shiftId/ping/decline',
    summary: 'Answer a ping with "Not interested"',
    access: 'provider',
    input: shiftIdInput,
    output: noOutput,
  }),
  listPings: defineEndpoint({
    method: 'GET',
    path: '/pings',
    summary: "List the office's pings and their responses, newest first",
    access: 'office',
    input: pageInput,
    output: createPageSchema(pingSchema),
  }),
};
