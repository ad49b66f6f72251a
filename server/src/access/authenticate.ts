import { DAY_MS, HOUR_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import type { ServerContext } from '../core/context';
import { definePreparedQuery, type Bind } from '../core/prepared-query';
import { hashText } from '../core/secrets';
import type { Actor } from './actor';
import { SEARCH_PROFILE } from './providers';

const PERSISTENT_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const TEMPORARY_IDLE_TIMEOUT_MS = 12 * HOUR_MS;
/** The expiry is extended at most this often, so that most requests write nothing. */
const EXTENSION_INTERVAL_MS = HOUR_MS;

export function calculateSessionExpiry(now: Date, isPersistent: boolean): Date {
  return addMilliseconds(now, isPersistent ? PERSISTENT_IDLE_TIMEOUT_MS : TEMPORARY_IDLE_TIMEOUT_MS);
}

const findSessions = definePreparedQuery((db, bind: Bind<{ tokenHash: string }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'isPersistent', 'expiresAt', 'kind', 'officeId', 'suspendedAt'])
    .select(SEARCH_PROFILE.as('searchProfile'))
    .where('tokenHash', '=', bind('tokenHash')),
);

/** Returns the token's user and extends the session, or returns null for an unknown or expired token. */
export async function authenticateToken({ db, services }: ServerContext, token: string): Promise<Actor | null> {
  const now = services.clock.now();
  const [session] = await findSessions(db, { tokenHash: hashText(token) });
  if (!session || session.expiresAt <= now) return null;

  const expiresAt = calculateSessionExpiry(now, session.isPersistent);
  if (expiresAt > addMilliseconds(session.expiresAt, EXTENSION_INTERVAL_MS)) {
    await db.updateTable('sessions').set({ expiresAt }).where('id', '=', session.id).execute();
  }
  const { id: sessionId, userId, kind, officeId, suspendedAt, searchProfile } = session;
  return { sessionId, userId, kind, officeId, searchProfile, isSuspended: suspendedAt !== null };
}
