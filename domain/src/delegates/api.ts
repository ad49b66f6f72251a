import { z } from 'zod';
import { addressSchema } from '../address';
import { sessionSchema } from '../auth/api';
import { newPasswordSchema } from '../auth/credentials';
import { defineEndpoint, noInput, noOutput } from '../endpoint';
import { emailSchema, idSchema } from '../fields';

export const INVITE_LIFETIME_DAYS = 7;

const inviteTokenInput = z.object({
  inviteToken: z.string().regex(/^[\w-]{1,100}$/, 'This invite link is incomplete.'),
});

export const delegatesApi = {
  listDelegates: defineEndpoint({
    method: 'GET',
    path: '/delegates',
    summary: "List the office's delegates and unanswered invites",
    access: 'owner',
    input: noInput,
    output: z.object({
      delegates: z.array(z.object({ id: z.string(), email: z.string() })),
      invites: z.array(z.object({ id: z.string(), email: z.string(), isExpired: z.boolean() })),
    }),
  }),
  inviteDelegate: defineEndpoint({
    method: 'POST',
    path: '/invites',
    summary: 'Email an invite link, which replaces any earlier one to that address',
    access: 'owner',
    input: z.object({ email: emailSchema }),
    output: z.object({ inviteId: z.string() }),
  }),
  revokeInvite: defineEndpoint({
    method: 'DELETE',
    path: '/invites/:inviteId',
    summary: 'Revoke an unanswered invite',
    access: 'owner',
    input: z.object({ inviteId: idSchema }),
    output: noOutput,
  }),
  getInvite: defineEndpoint({
    method: 'GET',
    path: '/invite-links/:inviteToken',
    summary: 'Read an invite without spending it',
    access: 'public',
    input: inviteTokenInput,
    output: z.object({ email: z.string(), officeName: z.string(), address: addressSchema }),
  }),
  acceptInvite: defineEndpoint({
    method: 'POST',
    path: '/invite-links/:inviteToken',
    summary: "Create the delegate's account with no code, and sign in",
    access: 'public',
    input: inviteTokenInput.extend({ password: newPasswordSchema }),
    output: sessionSchema,
  }),
  removeDelegate: defineEndpoint({
    method: 'DELETE',
    path: '/delegates/:delegateId',
    summary: 'Remove a delegate and delete their account. Their shifts and messages stay with the office',
    access: 'owner',
    input: z.object({ delegateId: idSchema }),
    output: noOutput,
  }),
};
