import { z } from 'zod';
import { addressInputSchema, addressSchema, zipSchema } from '../address';
import { MAX_COMMUTE_MILES, MIN_COMMUTE_MILES } from '../distance';
import { defineEndpoint, noInput, noOutput } from '../endpoint';
import { createRequiredTextSchema, hasNoDuplicates } from '../fields';
import { localDateSchema } from '../local-date';
import { rateCentsSchema } from '../money';
import { softwareListSchema } from '../practice-software';
import { ratingSummarySchema } from '../ratings/rating-summary';
import { roleSchema } from '../roles';
import { SKILLS } from './provider-summary';

const YEARS_MESSAGE = 'Enter whole years, from 0 to 70.';

export const identitySchema = z.object({
  role: roleSchema,
  fullName: createRequiredTextSchema(100, 'Enter your full name.'),
});

const availabilitySchema = z.object({
  /** 0 is Sunday. */
  workWeekdays: z.array(z.int().min(0).max(6)).max(7),
  daysOff: z.array(localDateSchema).max(366, 'Pick at most 366 days off.'),
  minRateCents: rateCentsSchema.nullable(),
  alertsOnEveryMatch: z.boolean(),
});

const providerProfileSchema = availabilitySchema.extend({
  role: roleSchema,
  fullName: z.string(),
  address: addressSchema,
  commuteMiles: z.number(),
  searchLocationLabel: z.string().nullable(),
  reliability: z.number(),
  completedShiftCount: z.number(),
  rating: ratingSummarySchema,
  software: z.array(z.string()),
  skills: z.array(z.string()),
  experienceYears: z.number().nullable(),
});

export type ProviderProfile = z.infer<typeof providerProfileSchema>;

export const providersApi = {
  createProfile: defineEndpoint({
    method: 'POST',
    path: '/profile',
    summary: "Create the provider's profile during sign-up",
    access: 'provider',
    input: identitySchema.extend({ address: addressInputSchema }),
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
  setAddress: defineEndpoint({
    method: 'PUT',
    path: '/profile/address',
    summary: 'Change the home address',
    access: 'provider',
    input: z.object({ address: addressInputSchema }),
    output: noOutput,
  }),
  setSearchLocation: defineEndpoint({
    method: 'PUT',
    path: '/profile/search-location',
    summary: 'Save a ZIP to measure distance from, or clear it with null',
    access: 'provider',
    input: z.object({ zip: zipSchema.nullable() }),
    output: noOutput,
  }),
  setCommute: defineEndpoint({
    method: 'PUT',
    path: '/profile/commute',
    summary: 'Save the maximum commute',
    access: 'provider',
    input: z.object({ commuteMiles: z.int().min(MIN_COMMUTE_MILES).max(MAX_COMMUTE_MILES) }),
    output: noOutput,
  }),
  setAvailability: defineEndpoint({
    method: 'PUT',
    path: '/profile/availability',
    summary: 'Save the weekdays, days off, lowest rate and alert choice',
    access: 'provider',
    input: availabilitySchema,
    output: noOutput,
  }),
  setExperience: defineEndpoint({
    method: 'PUT',
    path: '/profile/experience',
    summary: 'Save the self-reported software, skills and years of experience',
    access: 'provider',
    input: z.object({
      software: softwareListSchema,
      skills: z.array(z.enum(SKILLS)).max(SKILLS.length).refine(hasNoDuplicates, 'Choose each skill once.'),
      experienceYears: z.int(YEARS_MESSAGE).min(0, YEARS_MESSAGE).max(70, YEARS_MESSAGE).nullable(),
    }),
    output: noOutput,
  }),
};
