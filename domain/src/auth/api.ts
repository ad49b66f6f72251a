import { z } from 'zod';
import { defineEndpoint, noInput, noOutput } from '../endpoint';
import { emailSchema, idSchema } from '../fields';
import { codeSchema, newPasswordSchema, passwordSchema } from './credentials';

const currentUserSchema = z.object({
  id: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  kind: z.enum(['provider', 'officeOwner', 'delegate', 'staff']),
  isSuspended: z.boolean(),
  /** The sign-up step to resume at, or null once sign-up is complete. */
  onboardingStep: z.enum(['profile', 'license', 'office']).nullable(),
});

export type CurrentUser = z.infer<typeof currentUserSchema>;
export type UserKind = CurrentUser['kind'];

export const sessionSchema = z.object({ token: z.string(), user: currentUserSchema });

export type Session = z.infer<typeof sessionSchema>;

const challengeSchema = z.object({ challengeId: idSchema });

export const authApi = {
  signUp: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Start a sign-up and email its code',
    access: 'public',
    input: z.object({ kind: z.enum(['provider', 'officeOwner']), email: emailSchema, password: newPasswordSchema }),
    output: challengeSchema,
  }),
  verifySignUp: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-up/verify',
    summary: 'Create the account with the emailed code, and sign in',
    access: 'public',
    input: challengeSchema.extend({ code: codeSchema }),
    output: sessionSchema,
  }),
  resendCode: defineEndpoint({
    method: 'POST',
    path: '/auth/resend-code',
    summary: 'Send a new code and invalidate the previous one',
    access: 'public',
    input: challengeSchema,
    output: noOutput,
  }),
  signIn: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in with email and password',
    access: 'public',
    input: z.object({ email: emailSchema, password: passwordSchema, staySignedIn: z.boolean() }),
    output: sessionSchema,
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the current session',
    access: 'account',
    input: noInput,
    output: noOutput,
  }),
  requestPasswordReset: defineEndpoint({
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Send a reset code. An account with no verified mobile number gets it by email',
    access: 'public',
    input: z.object({ email: emailSchema, channel: z.enum(['email', 'sms']).default('email') }),
    output: challengeSchema,
  }),
  resetPassword: defineEndpoint({
    method: 'POST',
    path: '/auth/password-reset/verify',
    summary: 'Set a new password with the code, sign out other devices, and sign in',
    access: 'public',
    input: challengeSchema.extend({ code: codeSchema, password: newPasswordSchema }),
    output: sessionSchema,
  }),
  getCurrentUser: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    access: 'account',
    input: noInput,
    output: currentUserSchema,
  }),
};
