import { sql } from 'kysely';
import type { Transaction } from './context';

export const EVENT_CHANNEL = 'server_events';

/** What servers tell each other. Events carry ids, because a NOTIFY payload is limited to 8,000 bytes. */
export type ServerEvent =
  | { type: 'notificationsCreated'; batchKey: string }
  | { type: 'messageSent'; conversationId: string; messageId: string }
  /** The devices of the user, and of the office's members, should refetch what they show. */
  | { type: 'dataChanged'; userId: string | null; officeId: string | null; exceptSessionId?: string }
  /** Some of the user's sessions ended, or the user's access changed. */
  | { type: 'accessChanged'; userId: string };

/** PostgreSQL delivers the event when the transaction commits, and never if it rolls back. */
export async function publishEvent(tx: Transaction, event: ServerEvent): Promise<void> {
  await sql`SELECT pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`.execute(tx.db);
}
