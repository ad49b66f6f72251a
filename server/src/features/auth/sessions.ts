import type { Session } from '@dental-shifts/domain/auth/api';
import { calculateSessionExpiry } from '../../access/authenticate';
import type { Transaction } from '../../core/context';
import { publishEvent } from '../../core/events';
import { defineSweep } from '../../core/jobs';
import { generateToken, hashText } from '../../core/secrets';
import { loadCurrentUser } from './current-user';

/** The result holds the token, so the transaction needs `isReplayable: false`. */
export async function createSession(
  tx: Transaction,
  userId: string,
  { isPersistent }: { isPersistent: boolean },
): Promise<Session> {
  const token = generateToken();
  const expiresAt = calculateSessionExpiry(tx.now, isPersistent);
  await tx.db
    .insertInto('sessions')
    .values({ userId, tokenHash: hashText(token), isPersistent, expiresAt })
    .execute();
  return { token, user: await loadCurrentUser(tx.db, userId) };
}

export async function endAllSessions(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await publishEvent(tx, { type: 'accessChanged', userId });
}

export const purgeSessions = defineSweep('purge-sessions', ({ transact }) =>
  transact(async (tx) => {
    const expiredIds = tx.db
      .selectFrom('sessions')
      .select('id')
      .where('expiresAt', '<=', tx.now)
      .forUpdate()
      .skipLocked();
    const expired = await tx.db.deleteFrom('sessions').where('id', 'in', expiredIds).returning('userId').execute();
    for (const { userId } of expired) await publishEvent(tx, { type: 'accessChanged', userId });
  }),
);
