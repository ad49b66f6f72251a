import { authApi } from '@dental-shifts/domain/auth/api';
import { createNotFoundError } from '@dental-shifts/domain/errors';
import { defineRoute } from '../../core/route';
import { deleteChallenges, enforceCodeRateLimits, redeemCode, startChallenge } from './challenges';
import { hashPassword } from './passwords';
import { createSession, endAllSessions } from './sessions';
import { findUserByEmail } from './users';

export const requestPasswordReset = defineRoute(authApi.requestPasswordReset, async (context, { email, channel }) => {
  await enforceCodeRateLimits(context, email);
  const canText = channel === 'sms' && context.services.sms !== null;
  return context.transact(async (tx) => {
    const user = await findUserByEmail(tx.db, email);
    return startChallenge(tx, {
      purpose: 'passwordReset',
      email,
      userId: user?.id,
      phone: canText ? user?.phone : null,
    });
  });
});

export const resetPassword = defineRoute(authApi.resetPassword, async (context, { challengeId, code, password }) => {
  // Keyed by challenge, this bounds the BCrypt work that an anonymous client can cause.
  await enforceCodeRateLimits(context, challengeId);
  const passwordHash = await hashPassword(context.config, password);

  return redeemCode(context, { challengeId, code, purpose: 'passwordReset' }, async (tx, challenge) => {
    await deleteChallenges(tx, challenge.email);
    const user = await tx.db
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', challenge.userId)
      .where('deletedAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('account'));
    await endAllSessions(tx, user.id);
    return createSession(tx, user.id, { isPersistent: true });
  });
});
