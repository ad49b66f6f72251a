import type { Transaction } from '../../core/context';

/** A ticket holds a copy of its push token. Call this before the user's sessions end, which deletes the tokens. */
export async function erasePushTickets(tx: Transaction, userId: string): Promise<void> {
  const tokens = tx.db.selectFrom('pushTokens').select('token').where('userId', '=', userId);
  await tx.db.deleteFrom('pushTickets').where('token', 'in', tokens).execute();
}
