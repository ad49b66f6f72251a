import { z } from 'zod';
import { stateSchema } from '../address';
import { defineEndpoint, noInput, noOutput } from '../endpoint';
import { createRequiredTextSchema, idSchema } from '../fields';
import { localDateSchema } from '../local-date';
import { createPageSchema, pageInput } from '../paging';
import { identitySchema } from '../providers/api';
import { roleSchema } from '../roles';
import { uploadSchema } from '../uploads/api';
import { licenseStatusSchema } from './eligibility';

export const MAX_DOCUMENT_FILES = 5;
/** How long before a license expires its provider is asked to renew it. */
export const RENEWAL_NOTICE_DAYS = 30;

const licenseIdInput = z.object({ licenseId: idSchema });
const licenseRefusalInput = licenseIdInput.extend({ reason: createRequiredTextSchema(500, 'Give a reason.') });
const uploadIdsSchema = z
  .array(idSchema)
  .min(1, 'Add a photo or PDF.')
  .max(MAX_DOCUMENT_FILES, `Add at most ${MAX_DOCUMENT_FILES} files.`);

const licenseSchema = z.object({
  id: z.string(),
  providerId: z.string(),
  fullName: z.string(),
  role: roleSchema,
  state: z.string(),
  licenseNumber: z.string().nullable(),
  expiresOn: z.string().nullable(),
  status: licenseStatusSchema,
  reviewReason: z.string().nullable(),
  files: z.array(uploadSchema),
});

export type License = z.infer<typeof licenseSchema>;

const documentSchema = z.object({
  id: z.string(),
  kind: z.enum(['license', 'cpr', 'other']),
  expiresOn: z.string().nullable(),
  file: uploadSchema,
});

export type ProviderDocument = z.infer<typeof documentSchema>;

const credentialsSchema = z.object({ licenses: z.array(licenseSchema), documents: z.array(documentSchema) });

export const licensesApi = {
  submitLicense: defineEndpoint({
    method: 'POST',
    path: '/licenses',
    summary: 'Submit a license for review. A verified one for the same state stays in force meanwhile',
    access: 'provider',
    input: z.object({
      state: stateSchema,
      /** Null for an assistant whose state issues no license. */
      licenseNumber: createRequiredTextSchema(40, 'Enter your license number.').nullable(),
      expiresOn: localDateSchema.nullable(),
      uploadIds: uploadIdsSchema,
      /** A new name or role, which takes effect when staff verify the submission. */
      identity: identitySchema.optional(),
    }),
    output: licenseIdInput,
  }),
  listCredentials: defineEndpoint({
    method: 'GET',
    path: '/credentials',
    summary: "List the provider's current licenses and other documents",
    access: 'provider',
    input: noInput,
    output: credentialsSchema,
  }),
  addDocuments: defineEndpoint({
    method: 'POST',
    path: '/documents',
    summary: 'Add a CPR card or another document',
    access: 'provider',
    input: z.object({
      kind: z.enum(['cpr', 'other']),
      expiresOn: localDateSchema.nullable(),
      uploadIds: uploadIdsSchema,
    }),
    output: noOutput,
  }),
  deleteDocument: defineEndpoint({
    method: 'DELETE',
    path: '/documents/:documentId',
    summary: 'Delete a document that is not part of a license',
    access: 'provider',
    input: z.object({ documentId: idSchema }),
    output: noOutput,
  }),
  listPendingLicenses: defineEndpoint({
    method: 'GET',
    path: '/staff/licenses',
    summary: 'List the licenses that await review, oldest first',
    access: 'staff',
    input: pageInput,
    output: createPageSchema(
      licenseSchema.extend({
        email: z.string(),
        /** Verifying the license also gives the provider its name and role. */
        changesIdentity: z.boolean(),
      }),
    ),
  }),
  listProviderCredentials: defineEndpoint({
    method: 'GET',
    path: '/staff/providers/:providerId/credentials',
    summary: "List a provider's current licenses and other documents",
    access: 'staff',
    input: z.object({ providerId: idSchema }),
    output: credentialsSchema,
  }),
  verifyLicense: defineEndpoint({
    method: 'POST',
    path: '/staff/licenses/:licenseId/verify',
    summary: 'Verify a pending license',
    access: 'staff',
    input: licenseIdInput,
    output: noOutput,
  }),
  rejectLicense: defineEndpoint({
    method: 'POST',
    path: '/staff/licenses/:licenseId/reject',
    summary: 'Reject a pending license, with a reason that the provider reads',
    access: 'staff',
    input: licenseRefusalInput,
    output: noOutput,
  }),
  revokeLicense: defineEndpoint({
    method: 'POST',
    path: '/staff/licenses/:licenseId/revoke',
    summary: 'Revoke a verified license. The bookings that it covered reopen with no penalty',
    access: 'staff',
    input: licenseRefusalInput,
    output: noOutput,
  }),
};
