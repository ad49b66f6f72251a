import { randomInt } from 'node:crypto';
import { CODE_LIFETIME_MINUTES, CODE_MAX_ATTEMPTS } from '@dental-shifts/domain/auth/credentials';
import { DAY_MS, HOUR_MS, MINUTE_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import { ApiError, createFieldError } from '@dental-shifts/domain/errors';
import { formatCount } from '@dental-shifts/domain/plural';
import type { Insertable } from 'kysely';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import type { Challenges } from '../../core/database-types';
import { defineSweep } from '../../core/jobs';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import type { RequestContext } from '../../core/route';
import { signText } from '../../core/secrets';
import { queueCode, queueDecoyNotice } from './code-messages';

type Challenge = Row<'challenges'>;

interface CodeAttempt {
  purpose: Challenge['purpose'];
  challengeId: string;
  code: string;
}

const CODES_PER_EMAIL: RateLimit = { name: 'codes-per-email', maxCount: 10, windowMs: HOUR_MS };
const CODES_PER_IP: RateLimit = { name: 'codes-per-ip', maxCount: 100, windowMs: HOUR_MS };
/** For a number that is not verified yet, and so may be anyone's. */
export const TEXTS_PER_NUMBER: RateLimit = { name: 'texts-per-number', maxCount: 10, windowMs: DAY_MS };

export async function enforceCodeRateLimits(context: RequestContext, email: string): Promise<void> {
  await enforceRateLimit(context, CODES_PER_IP, context.clientIp);
  await enforceRateLimit(context, CODES_PER_EMAIL, email);
}

function signCode(tx: Transaction, challengeId: string, code: string): string {
  return signText(tx.config, `${challengeId}:${code}`);
}

/** A sign-up for an address that has an account, or a reset for one that has none. Responses must not reveal that. */
function isDecoy({ purpose, userId }: Challenge): boolean {
  return purpose === 'signUp' ? userId !== null : userId === null;
}

/** Sends a new code, which replaces the previous one and its attempt count. */
export async function issueCode(tx: Transaction, challenge: Challenge): Promise<void> {
  const code = isDecoy(challenge) ? null : String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = code && signCode(tx, challenge.id, code);
  await tx.db
    .updateTable('challenges')
    .set({ codeHash, attemptCount: 0, sentAt: tx.now })
    .where('id', '=', challenge.id)
    .execute();
  await (code ? queueCode(tx, challenge, code) : queueDecoyNotice(tx, challenge));
}

export async function startChallenge(
  tx: Transaction,
  values: Omit<Insertable<Challenges>, 'sentAt'>,
): Promise<{ challengeId: string }> {
  const challenge = await tx.db
    .insertInto('challenges')
    .values({ ...values, sentAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await issueCode(tx, challenge);
  return { challengeId: challenge.id };
}

/** The update locks the row, so parallel guesses are counted one after another. */
async function countAttempt(
  tx: Transaction,
  { purpose, challengeId, code }: CodeAttempt,
): Promise<Challenge | ApiError> {
  const challenge = await tx.db
    .updateTable('challenges')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('id', '=', challengeId)
    .where('purpose', '=', purpose)
    .where('attemptCount', '<', CODE_MAX_ATTEMPTS)
    .where('sentAt', '>', addMilliseconds(tx.now, -CODE_LIFETIME_MINUTES * MINUTE_MS))
    .returningAll()
    .executeTakeFirst();
  if (!challenge) return new ApiError('expired', 'This code is no longer valid. Send a new code to continue.');
  if (challenge.codeHash === signCode(tx, challengeId, code)) return challenge;

  const remainingCount = CODE_MAX_ATTEMPTS - challenge.attemptCount;
  if (remainingCount === 0)
    return new ApiError(
      'expired',
      'Too many wrong tries, so this code is no longer valid. Send a new code to continue.',
    );
  return createFieldError('code', `That code isn't right. ${formatCount(remainingCount, 'try', 'tries')} left.`);
}

/** Spends the code and runs `work` in the same transaction. A wrong code commits its attempt count, then throws. */
export async function redeemCode<Result>(
  context: RequestContext,
  attempt: CodeAttempt,
  work: (tx: Transaction, challenge: Challenge) => Promise<Result>,
): Promise<Result> {
  const outcome = await context.transact(
    async (tx) => {
      const challenge = await countAttempt(tx, attempt);
      if (challenge instanceof ApiError) return challenge;
      await tx.db.deleteFrom('challenges').where('id', '=', challenge.id).execute();
      return work(tx, challenge);
    },
    { isReplayable: false },
  );
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

export async function deleteChallenges(tx: Transaction, email: string): Promise<void> {
  await tx.db.deleteFrom('challenges').where('email', '=', email).execute();
}

/** A challenge outlives its code by a day, so that an interrupted sign-up can still ask for a new one. */
export const purgeChallenges = defineSweep('purge-challenges', async ({ db, now }) => {
  const expiredIds = db
    .selectFrom('challenges')
    .select('id')
    .where('sentAt', '<', addMilliseconds(now, -DAY_MS))
    .forUpdate()
    .skipLocked();
  await db.deleteFrom('challenges').where('id', 'in', expiredIds).execute();
});
