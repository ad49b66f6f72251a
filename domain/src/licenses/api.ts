import { z } from 'zod';
import { stateSchema } from '../address';
import { defineEndpoint, noOutput } from '../endpoint';
import { createRequiredTextSchema, idSchema, instantSchema } from '../fields';
import { localDateSchema } from '../local-date';
import { createPageSchema, pageInput } from '../paging';
import { roleSchema } from '../roles';

const MAX_LICENSE_FILES = 5;

const licenseIdInput = z.object({ licenseId: idSchema });

export const licensesApi = {
  submitLicense: defineEndpoint({
    method: 'POST',
    path: '/licenses',
    summary: 'Submit a license for review. A verified one for the same state stays in force meanwhile',
    access: 'provider',
    input: z.object({
      state: stateSchema,
      licenseNumber: createRequiredTextSchema(40, 'Enter your license number.'),
      expiresOn: localDateSchema,
      uploadIds: z.array(idSchema).min(1, 'Add a photo or PDF.').max(MAX_LICENSE_FILES),
    }),
    output: licenseIdInput,
  }),
  listPendingLicenses: defineEndpoint({
    method: 'GET',
    path: '/staff/licenses',
    summary: 'List the licenses that await review, oldest first',
    access: 'staff',
    input: pageInput,
    output: createPageSchema(
      z.object({
        id: z.string(),
        providerId: z.string(),
        fullName: z.string(),
        role: roleSchema,
        state: z.string(),
        licenseNumber: z.string().nullable(),
        expiresOn: z.string().nullable(),
        submittedAt: instantSchema,
      }),
    ),
  }),
  verifyLicense: defineEndpoint({
    method: 'POST',
    path: '/staff/licenses/:licenseId/verify',
    summary: 'Verify a pending license',
    access: 'staff',
    input: licenseIdInput,
    output: noOutput,
  }),
};
