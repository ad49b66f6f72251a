import { z } from 'zod';
import { addressInputSchema, addressSchema } from '../address';
import { defineEndpoint, noInput } from '../endpoint';
import { createRequiredTextSchema } from '../fields';

const branchSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: addressSchema,
  timeZone: z.string(),
  /** The current date and clock time at the branch. */
  today: z.string(),
  currentTime: z.string(),
});

export type Branch = z.infer<typeof branchSchema>;

const officeSchema = z.object({ id: z.string(), name: z.string(), branches: z.array(branchSchema) });

export type Office = z.infer<typeof officeSchema>;

export const officesApi = {
  createOffice: defineEndpoint({
    method: 'POST',
    path: '/office',
    summary: 'Create the practice and its first branch during sign-up',
    access: 'anyOwner',
    input: z.object({
      name: createRequiredTextSchema(100, "Enter your practice's name."),
      branch: z.object({
        name: createRequiredTextSchema(60, 'Enter a name for this branch.'),
        address: addressInputSchema,
      }),
    }),
    output: z.object({ officeId: z.string(), branchId: z.string() }),
  }),
  getOffice: defineEndpoint({
    method: 'GET',
    path: '/office',
    summary: 'Read the practice and its branches',
    access: 'office',
    input: noInput,
    output: officeSchema,
  }),
};
