/** The WebSocket protocol. Every frame is one JSON object. */
import { z } from 'zod';
import type { Message } from './messaging/api';
import type { Notification } from './notifications/api';

export const SOCKET_PATH = '/api/socket';
export const HEARTBEAT_INTERVAL_MS = 25_000;
/** The close code for a missing, invalid or ended session. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

const channelSchema = z.string().regex(/^(user|conv)\.[\w-]{1,40}$/);

/** `authenticate` must come first. Browsers cannot set WebSocket headers, and a URL would leak the token into logs. */
export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string().max(200) }),
  z.object({ type: z.literal('subscribe'), channel: channelSchema }),
  z.object({ type: z.literal('unsubscribe'), channel: channelSchema }),
]);

export type ClientFrame = z.infer<typeof clientFrameSchema>;

export type ServerFrame =
  | { type: 'subscribed' | 'refused'; channel: string }
  | { type: 'notification'; notification: Notification }
  | { type: 'message'; message: Message }
  /** Something that the user can see has changed. */
  | { type: 'refresh' }
  | { type: 'heartbeat' };

export function getUserChannel(userId: string): string {
  return `user.${userId}`;
}

export function getConversationChannel(conversationId: string): string {
  return `conv.${conversationId}`;
}
