import { z } from 'zod';
import { defineEndpoint, noInput, noOutput } from '../endpoint';
import { idSchema, instantSchema } from '../fields';
import { createPageSchema, pageInput } from '../paging';
import { notificationTypeSchema } from './notification-type';

/** What a bell item or a push opens. */
export const notificationTargetSchema = z.object({
  notificationId: z.string(),
  type: notificationTypeSchema,
  shiftId: z.string().nullish(),
  conversationId: z.string().nullish(),
  ticketId: z.string().nullish(),
});

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

const notificationSchema = notificationTargetSchema.extend({
  title: z.string(),
  body: z.string(),
  branchName: z.string().nullable(),
  isRead: z.boolean(),
  createdAt: instantSchema,
});

export type Notification = z.infer<typeof notificationSchema>;

/** Unread counts stop here, so that their cost is bounded. */
export const MAX_UNREAD_COUNT = 100;

export const notificationsApi = {
  listNotifications: defineEndpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'List bell items, newest first',
    access: 'user',
    input: pageInput,
    output: createPageSchema(notificationSchema),
  }),
  countUnread: defineEndpoint({
    method: 'GET',
    path: '/unread-counts',
    summary: 'Count unread bell items and conversations, up to 100 each',
    access: 'user',
    input: noInput,
    output: z.object({ notificationCount: z.number(), conversationCount: z.number() }),
  }),
  markNotificationsRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark one bell item as read, or all of them',
    access: 'user',
    input: z.object({ notificationId: idSchema.optional() }),
    output: noOutput,
  }),
  registerPushToken: defineEndpoint({
    method: 'PUT',
    path: '/push-token',
    summary: "Register the device's Expo push token for this session, taking it from any other",
    access: 'user',
    input: z.object({ pushToken: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/) }),
    output: noOutput,
  }),
};
