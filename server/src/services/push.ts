import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { Pool } from 'undici';

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface PushResult {
  token: string;
  ticketId: string | null;
  /** Expo's error code, such as `DeviceNotRegistered`. */
  error: string | null;
}

export interface Push {
  /** One result per message. A failed request becomes an error on each of its messages. */
  sendPushes: (messages: PushMessage[]) => Promise<PushResult[]>;
  /** Tickets whose receipts are not ready have no result. */
  readReceipts: (tickets: { ticketId: string; token: string }[]) => Promise<PushResult[]>;
}

const PUSH_TIMEOUT_MS = 15_000;

function getErrorCode(answer: ExpoPushTicket | ExpoPushReceipt | undefined): string | null {
  if (!answer) return 'RequestFailed';
  return answer.status === 'ok' ? null : (answer.details?.error ?? 'Unknown');
}

export function createExpoPush(baseUrl: string, accessToken: string | undefined): Push {
  // The SDK has no option for its address, but a pool sends every request to its own origin.
  const expo = new Expo({
    accessToken,
    httpAgent: new Pool(baseUrl, { headersTimeout: PUSH_TIMEOUT_MS, bodyTimeout: PUSH_TIMEOUT_MS }),
  });

  return {
    async sendPushes(messages) {
      const results: PushResult[] = [];
      const expoMessages = messages.map(
        ({ token, ...content }) => ({ to: token, sound: 'default', priority: 'high', ...content }) as const,
      );
      for (const chunk of expo.chunkPushNotifications(expoMessages)) {
        const tickets = await expo.sendPushNotificationsAsync(chunk).catch((): ExpoPushTicket[] => []);
        for (const [index, { to }] of chunk.entries()) {
          const ticket = tickets[index];
          results.push({
            token: String(to),
            ticketId: ticket?.status === 'ok' ? ticket.id : null,
            error: getErrorCode(ticket),
          });
        }
      }
      return results;
    },

    async readReceipts(tickets) {
      const receipts: Record<string, ExpoPushReceipt> = {};
      for (const chunk of expo.chunkPushNotificationReceiptIds(tickets.map(({ ticketId }) => ticketId))) {
        Object.assign(receipts, await expo.getPushNotificationReceiptsAsync(chunk));
      }
      return tickets
        .filter(({ ticketId }) => ticketId in receipts)
        .map(({ ticketId, token }) => ({ ticketId, token, error: getErrorCode(receipts[ticketId]) }));
    },
  };
}
