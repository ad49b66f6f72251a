import { z } from 'zod';
import { addressInputSchema, addressSchema, zipSchema } from '../address';
import { defineEndpoint, noInput, noOutput } from '../endpoint';
import { createRequiredTextSchema, createTextSchema, idSchema } from '../fields';
import { softwareListSchema } from '../practice-software';

const branchSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: addressSchema,
  timeZone: z.string(),
  software: z.array(z.string()),
  parkingNotes: z.string(),
  dressNotes: z.string(),
  /** The current date and clock time at the branch. */
  today: z.string(),
  currentTime: z.string(),
});

export type Branch = z.infer<typeof branchSchema>;

const officeSchema = z.object({ id: z.string(), name: z.string(), branches: z.array(branchSchema) });

export type Office = z.infer<typeof officeSchema>;

export const branchInputSchema = z.object({
  name: createRequiredTextSchema(60, 'Enter a name for this branch.'),
  address: addressInputSchema,
  /** An IANA name. Without one, the zone at the address is used. */
  timeZone: z
    .string()
    .regex(/^(America|Pacific)\/[\w/]{1,40}$/, 'Choose a US time zone.')
    .optional(),
  software: softwareListSchema.default([]),
  parkingNotes: createTextSchema(300).default(''),
  dressNotes: createTextSchema(300).default(''),
});

export type BranchInput = z.infer<typeof branchInputSchema>;

export const cancellationCountsSchema = z.object({ openShiftCount: z.number(), bookingCount: z.number() });

const officeNameSchema = createRequiredTextSchema(100, "Enter your practice's name.");
const branchIdInput = z.object({ branchId: idSchema });

export const officesApi = {
  createOffice: defineEndpoint({
    method: 'POST',
    path: '/office',
    summary: 'Create the practice and its first branch during sign-up',
    access: 'anyOwner',
    input: branchInputSchema.extend({ officeName: officeNameSchema }),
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
  renameOffice: defineEndpoint({
    method: 'PUT',
    path: '/office/name',
    summary: "Change the practice's name",
    access: 'owner',
    input: z.object({ name: officeNameSchema }),
    output: noOutput,
  }),
  lookUpZip: defineEndpoint({
    method: 'GET',
    path: '/zips/:zip',
    summary: 'Suggest the city, state and time zone for a ZIP',
    access: 'user',
    input: z.object({ zip: zipSchema }),
    output: z.object({ area: z.object({ city: z.string(), state: z.string(), timeZone: z.string() }).nullable() }),
  }),
  addBranch: defineEndpoint({
    method: 'POST',
    path: '/branches',
    summary: 'Add a branch',
    access: 'owner',
    input: branchInputSchema,
    output: branchIdInput,
  }),
  editBranch: defineEndpoint({
    method: 'PUT',
    path: '/branches/:branchId',
    summary: 'Edit a branch. A new address applies to its future shifts',
    access: 'owner',
    input: branchInputSchema.extend(branchIdInput.shape),
    output: noOutput,
  }),
  previewBranchDeletion: defineEndpoint({
    method: 'GET',
    path: '/branches/:branchId/deletion',
    summary: 'Count the shifts and bookings that deleting a branch would cancel',
    access: 'owner',
    input: branchIdInput,
    output: cancellationCountsSchema,
  }),
  deleteBranch: defineEndpoint({
    method: 'DELETE',
    path: '/branches/:branchId',
    summary: 'Delete a branch, and cancel its open shifts and the bookings that have not started',
    access: 'owner',
    input: branchIdInput,
    output: noOutput,
  }),
};
