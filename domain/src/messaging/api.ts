import { z } from 'zod';
import { defineEndpoint, noOutput } from '../endpoint';
import { createRequiredTextSchema, idSchema, instantSchema } from '../fields';
import { createPageSchema, pageInput } from '../paging';
import { shiftSummarySchema } from '../shifts/shift-summary';

export const MAX_MESSAGE_LENGTH = 2000;

const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderSide: z.enum(['office', 'provider']),
  body: z.string(),
  /** Contact details were removed from `body`. */
  isMasked: z.boolean(),
  sentAt: instantSchema,
});

export type Message = z.infer<typeof messageSchema>;

const conversationSchema = z.object({
  id: z.string(),
  shift: shiftSummarySchema,
  providerId: z.string(),
  providerName: z.string(),
  /** The provider holds the shift's booking. */
  isBooked: z.boolean(),
  isUnread: z.boolean(),
  lastMessageBody: z.string().nullable(),
  lastActivityAt: instantSchema,
});

export type Conversation = z.infer<typeof conversationSchema>;

const conversationIdInput = z.object({ conversationId: idSchema });

export const messagingApi = {
  listConversations: defineEndpoint({
    method: 'GET',
    path: '/conversations',
    summary: 'List conversations, most recently active first',
    access: 'party',
    input: pageInput,
    output: createPageSchema(conversationSchema),
  }),
  getConversation: defineEndpoint({
    method: 'GET',
    path: '/conversations/:conversationId',
    summary: 'Read a conversation',
    access: 'party',
    input: conversationIdInput,
    output: conversationSchema,
  }),
  listMessages: defineEndpoint({
    method: 'GET',
    path: '/conversations/:conversationId/messages',
    summary: 'List messages, newest first',
    access: 'party',
    input: pageInput.extend(conversationIdInput.shape),
    output: createPageSchema(messageSchema),
  }),
  sendMessage: defineEndpoint({
    method: 'POST',
    path: '/conversations/:conversationId/messages',
    summary: 'Send a message. Phone numbers and email addresses in it are masked',
    access: 'party',
    input: conversationIdInput.extend({ body: createRequiredTextSchema(MAX_MESSAGE_LENGTH, 'Write a message.') }),
    output: z.object({ messageId: z.string() }),
  }),
  markConversationRead: defineEndpoint({
    method: 'POST',
    path: '/conversations/:conversationId/read',
    summary: 'Mark a conversation and its bell items as read',
    access: 'party',
    input: conversationIdInput,
    output: noOutput,
  }),
};
