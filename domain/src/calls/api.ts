import { z } from 'zod';
import { defineEndpoint, noInput, noOutput } from '../endpoint';
import { instantSchema, phoneSchema } from '../fields';

export const CALL_MINUTES = 30;

export const callsApi = {
  getCallSchedule: defineEndpoint({
    method: 'GET',
    path: '/onboarding-call',
    summary: "Read the user's upcoming onboarding call and the free slots",
    access: 'user',
    input: noInput,
    output: z.object({ bookedSlot: instantSchema.nullable(), freeSlots: z.array(instantSchema) }),
  }),
  bookCall: defineEndpoint({
    method: 'PUT',
    path: '/onboarding-call',
    summary: 'Book an onboarding call, in place of any earlier one',
    access: 'user',
    input: z.object({ startsAt: z.iso.datetime('Choose a time.').max(40), phone: phoneSchema }),
    output: noOutput,
  }),
  cancelCall: defineEndpoint({
    method: 'DELETE',
    path: '/onboarding-call',
    summary: 'Cancel the onboarding call',
    access: 'user',
    input: noInput,
    output: noOutput,
  }),
  listUpcomingCalls: defineEndpoint({
    method: 'GET',
    path: '/staff/calls',
    summary: 'List the onboarding calls that have not ended, with their callback numbers',
    access: 'staff',
    input: noInput,
    output: z.array(
      z.object({
        startsAt: instantSchema,
        phone: z.string(),
        email: z.string().nullable(),
        kind: z.string(),
        name: z.string().nullable(),
      }),
    ),
  }),
};
