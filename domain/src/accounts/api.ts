import { z } from 'zod';
import { codeSchema, passwordSchema } from '../auth/credentials';
import { defineEndpoint, noInput, noOutput } from '../endpoint';
import { emailSchema, idSchema, instantSchema, phoneSchema } from '../fields';
import { cancellationCountsSchema } from '../offices/api';
import { createPageSchema, pageInput } from '../paging';

const userIdInput = z.object({ userId: idSchema });

export const accountsApi = {
  startPhoneVerification: defineEndpoint({
    method: 'POST',
    path: '/me/phone',
    summary: 'Text a code to a mobile number',
    access: 'party',
    input: z.object({ phone: phoneSchema, password: passwordSchema }),
    output: z.object({ challengeId: z.string() }),
  }),
  verifyPhone: defineEndpoint({
    method: 'POST',
    path: '/me/phone/verify',
    summary: 'Save the mobile number with the texted code',
    access: 'party',
    input: z.object({ challengeId: idSchema, code: codeSchema }),
    output: noOutput,
  }),
  removePhone: defineEndpoint({
    method: 'DELETE',
    path: '/me/phone',
    summary: 'Remove the mobile number',
    access: 'party',
    input: noInput,
    output: noOutput,
  }),
  previewAccountDeletion: defineEndpoint({
    method: 'GET',
    path: '/me/deletion',
    summary: 'Count the shifts and bookings that deleting the account would cancel',
    access: 'account',
    input: noInput,
    output: cancellationCountsSchema,
  }),
  deleteAccount: defineEndpoint({
    method: 'POST',
    path: '/me/deletion',
    summary: "Delete the account and its personal data. An owner's deletion closes the office",
    access: 'account',
    input: z.object({ password: passwordSchema }),
    output: noOutput,
  }),
  findUser: defineEndpoint({
    method: 'GET',
    path: '/staff/users',
    summary: 'Find a user by email address',
    access: 'staff',
    input: z.object({ email: emailSchema }),
    output: z.object({ id: z.string(), kind: z.string(), name: z.string().nullable(), isSuspended: z.boolean() }),
  }),
  suspendUser: defineEndpoint({
    method: 'POST',
    path: '/staff/users/:userId/suspend',
    summary: 'Suspend an account and end its future bookings',
    access: 'staff',
    input: userIdInput,
    output: noOutput,
  }),
  reinstateUser: defineEndpoint({
    method: 'POST',
    path: '/staff/users/:userId/reinstate',
    summary: 'Lift a suspension',
    access: 'staff',
    input: userIdInput,
    output: noOutput,
  }),
  listStaffActions: defineEndpoint({
    method: 'GET',
    path: '/staff/actions',
    summary: 'List what staff have done, newest first',
    access: 'staff',
    input: pageInput,
    output: createPageSchema(
      z.object({ staffEmail: z.string().nullable(), summary: z.string(), path: z.string(), createdAt: instantSchema }),
    ),
  }),
};
