import { z } from 'zod';
import { ratingSummarySchema } from '../ratings/rating-summary';
import { roleSchema } from '../roles';

export const SKILLS = ['Local anesthesia', 'Nitrous', 'Laser', 'Radiography', 'Expanded functions'] as const;

/** Everything that an office may know about a provider before booking them. */
export const providerSummarySchema = z.object({
  id: z.string(),
  fullName: z.string(),
  role: roleSchema,
  verifiedStates: z.array(z.string()),
  reliability: z.number(),
  completedShiftCount: z.number(),
  rating: ratingSummarySchema,
  /** Whole miles from the center of the provider's ZIP. Null for a deleted account. */
  distanceMiles: z.number().nullable(),
  isFavorite: z.boolean(),
  software: z.array(z.string()),
  skills: z.array(z.string()),
  experienceYears: z.number().nullable(),
});

export type ProviderSummary = z.infer<typeof providerSummarySchema>;
