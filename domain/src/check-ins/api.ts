import { z } from 'zod';
import { defineEndpoint, noInput, noOutput } from '../endpoint';
import { createRequiredTextSchema, instantSchema } from '../fields';
import { createPageSchema, pageInput } from '../paging';

const checkInTypeSchema = z.enum(['feedback', 'bug', 'idea']);

export const checkInsApi = {
  getCheckInStatus: defineEndpoint({
    method: 'GET',
    path: '/check-in',
    summary: 'Read whether the monthly check-in is due',
    access: 'party',
    input: noInput,
    output: z.object({ isDue: z.boolean() }),
  }),
  claimCheckInPrompt: defineEndpoint({
    method: 'POST',
    path: '/check-in/prompt',
    summary: 'Start the next 30 days if the check-in is due. Only one device gets to show it',
    access: 'party',
    input: noInput,
    output: z.object({ shouldShow: z.boolean() }),
  }),
  submitCheckIn: defineEndpoint({
    method: 'POST',
    path: '/check-in',
    summary: 'Send feedback, a bug report or an idea',
    access: 'party',
    input: z.object({ type: checkInTypeSchema, body: createRequiredTextSchema(2000, 'Write a few words.') }),
    output: noOutput,
  }),
  listCheckIns: defineEndpoint({
    method: 'GET',
    path: '/staff/check-ins',
    summary: 'List check-in entries, newest first',
    access: 'staff',
    input: pageInput,
    output: createPageSchema(
      z.object({ type: checkInTypeSchema, body: z.string(), email: z.string().nullable(), createdAt: instantSchema }),
    ),
  }),
};
