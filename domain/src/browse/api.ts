import { z } from 'zod';
import { MAX_COMMUTE_MILES, MIN_COMMUTE_MILES } from '../distance';
import { defineEndpoint, noOutput } from '../endpoint';
import { idSchema, queryNumberSchema } from '../fields';
import { createPageSchema, pageInput } from '../paging';
import { providerSummarySchema } from '../providers/provider-summary';
import { roleSchema } from '../roles';
import { shiftIdInput } from '../shifts/batch';

const suggestionSchema = z.object({
  provider: providerSummarySchema,
  workedHereCount: z.number(),
  isPinged: z.boolean(),
});

export type Suggestion = z.infer<typeof suggestionSchema>;

export const browseApi = {
  searchProviders: defineEndpoint({
    method: 'GET',
    path: '/branches/:branchId/providers',
    summary: 'Search verified providers around a branch, nearest first',
    access: 'office',
    input: pageInput.extend({
      branchId: idSchema,
      role: roleSchema.optional(),
      maxMiles: queryNumberSchema.min(MIN_COMMUTE_MILES).max(MAX_COMMUTE_MILES),
      list: z.enum(['all', 'favorites']).default('all'),
    }),
    output: createPageSchema(providerSummarySchema),
  }),
  getProvider: defineEndpoint({
    method: 'GET',
    path: '/branches/:branchId/providers/:providerId',
    summary: "Read a provider's public profile, with the distance from a branch",
    access: 'office',
    input: z.object({ branchId: idSchema, providerId: idSchema }),
    output: providerSummarySchema,
  }),
  suggestProviders: defineEndpoint({
    method: 'GET',
    path: '/shifts/:shiftId/suggestions',
    summary: 'List the 30 best providers who are eligible and free for a shift',
    access: 'office',
    input: shiftIdInput,
    output: z.array(suggestionSchema),
  }),
  setFavorite: defineEndpoint({
    method: 'PUT',
    path: '/favorites/:providerId',
    summary: 'Mark or unmark a provider as a favorite of the office',
    access: 'office',
    input: z.object({ providerId: idSchema, isFavorite: z.boolean() }),
    output: noOutput,
  }),
};
