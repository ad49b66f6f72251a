import { z } from 'zod';
import { addressInputSchema, addressSchema } from '../address';
import { MAX_COMMUTE_MILES, MIN_COMMUTE_MILES } from '../distance';
import { defineEndpoint, noInput, noOutput } from '../endpoint';
import { createRequiredTextSchema } from '../fields';
import { ratingSummarySchema } from '../ratings/rating-summary';
import { roleSchema } from '../roles';

export const fullNameSchema = createRequiredTextSchema(100, 'Enter your full name.');

const providerProfileSchema = z.object({
  role: roleSchema,
  fullName: z.string(),
  address: addressSchema,
  commuteMiles: z.number(),
  searchLocationLabel: z.string().nullable(),
  reliability: z.number(),
  completedShiftCount: z.number(),
  rating: ratingSummarySchema,
});

export type ProviderProfile = z.infer<typeof providerProfileSchema>;

export const providersApi = {
  createProfile: defineEndpoint({
    method: 'POST',
    path: '/profile',
    summary: "Create the provider's profile during sign-up",
    access: 'provider',
    input: z.object({ role: roleSchema, fullName: fullNameSchema, address: addressInputSchema }),
    output: noOutput,
  }),
  getProfile: defineEndpoint({
    method: 'GET',
    path: '/profile',
    summary: "Read the provider's own profile",
    access: 'provider',
    input: noInput,
    output: providerProfileSchema,
  }),
  setCommute: defineEndpoint({
    method: 'PUT',
    path: '/profile/commute',
    summary: 'Save the maximum commute',
    access: 'provider',
    input: z.object({ commuteMiles: z.int().min(MIN_COMMUTE_MILES).max(MAX_COMMUTE_MILES) }),
    output: noOutput,
  }),
};
