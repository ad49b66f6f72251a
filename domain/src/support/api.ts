import { z } from 'zod';
import { defineEndpoint, noOutput } from '../endpoint';
import { createRequiredTextSchema, emailSchema, idSchema, instantSchema } from '../fields';
import { createPageSchema, pageInput } from '../paging';

export const MAX_SCREENSHOT_COUNT = 5;

/** A device without an account makes a token from this prefix and a random UUID, and sends it as its bearer token. */
export const GUEST_TOKEN_PREFIX = 'guest_';
export const guestTokenSchema = z.string().regex(new RegExp(`^${GUEST_TOKEN_PREFIX}[0-9a-f-]{36}$`));

const ticketStatusSchema = z.enum(['open', 'resolved']);

const ticketSummarySchema = z.object({
  id: z.string(),
  subject: z.string(),
  status: ticketStatusSchema,
  updatedAt: instantSchema,
});

export type TicketSummary = z.infer<typeof ticketSummarySchema>;

const ticketMessageSchema = z.object({
  isFromStaff: z.boolean(),
  body: z.string(),
  uploadIds: z.array(z.string()),
  sentAt: instantSchema,
});

export type TicketMessage = z.infer<typeof ticketMessageSchema>;

const ticketIdInput = z.object({ ticketId: idSchema });

const messageInput = z.object({
  body: createRequiredTextSchema(5000, 'Write a message.'),
  uploadIds: z
    .array(idSchema)
    .max(MAX_SCREENSHOT_COUNT, `Attach at most ${MAX_SCREENSHOT_COUNT} screenshots.`)
    .default([]),
});

export const supportApi = {
  createTicket: defineEndpoint({
    method: 'POST',
    path: '/tickets',
    summary: 'Open a support ticket. A guest gives a reply address',
    access: 'accountOrGuest',
    input: messageInput.extend({
      subject: createRequiredTextSchema(120, 'Enter a subject.'),
      replyEmail: emailSchema.optional(),
    }),
    output: ticketIdInput,
  }),
  listTickets: defineEndpoint({
    method: 'GET',
    path: '/tickets',
    summary: "List the caller's tickets, most recently updated first",
    access: 'accountOrGuest',
    input: pageInput,
    output: createPageSchema(ticketSummarySchema),
  }),
  getTicket: defineEndpoint({
    method: 'GET',
    path: '/tickets/:ticketId',
    summary: 'Read a ticket and its thread, as its owner or as staff',
    access: 'accountOrGuest',
    input: ticketIdInput,
    output: ticketSummarySchema.extend({ messages: z.array(ticketMessageSchema) }),
  }),
  replyToTicket: defineEndpoint({
    method: 'POST',
    path: '/tickets/:ticketId/messages',
    summary: "Reply as the ticket's owner, which reopens it, or as staff",
    access: 'accountOrGuest',
    input: messageInput.extend(ticketIdInput.shape),
    output: noOutput,
  }),
  claimGuestTickets: defineEndpoint({
    method: 'POST',
    path: '/guest-tickets/claim',
    summary: "Move to the account the device's guest tickets that have the account's address",
    access: 'account',
    input: z.object({ guestToken: guestTokenSchema }),
    output: z.object({ remainingTicketCount: z.number() }),
  }),
  listAllTickets: defineEndpoint({
    method: 'GET',
    path: '/staff/tickets',
    summary: 'List tickets by status, least recently updated first',
    access: 'staff',
    input: pageInput.extend({ status: ticketStatusSchema.default('open') }),
    output: createPageSchema(
      ticketSummarySchema.extend({
        ownerUserId: z.string().nullable(),
        email: z.string().nullable(),
        /** The ticket is open, and its owner wrote the last message. */
        needsReply: z.boolean(),
      }),
    ),
  }),
  resolveTicket: defineEndpoint({
    method: 'POST',
    path: '/staff/tickets/:ticketId/resolve',
    summary: 'Resolve a ticket and email its owner',
    access: 'staff',
    input: ticketIdInput,
    output: noOutput,
  }),
};
