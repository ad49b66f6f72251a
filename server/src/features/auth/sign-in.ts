import { authApi } from '@dental-shifts/domain/auth/api';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { ApiError } from '@dental-shifts/domain/errors';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';
import { findUserByEmail } from './users';

const SIGN_INS_PER_EMAIL: RateLimit = { name: 'sign-ins-per-email', maxCount: 20, windowMs: 15 * MINUTE_MS };
const SIGN_INS_PER_IP: RateLimit = { name: 'sign-ins-per-ip', maxCount: 200, windowMs: 15 * MINUTE_MS };

function createCredentialsError(): ApiError {
  return new ApiError('unauthenticated', "That email and password don't match.");
}

export const signIn = defineRoute(authApi.signIn, async (context, { email, password, staySignedIn }) => {
  await enforceRateLimit(context, SIGN_INS_PER_IP, context.clientIp);
  await enforceRateLimit(context, SIGN_INS_PER_EMAIL, email);
  const user = await findUserByEmail(context.db, email);
  const isPasswordCorrect = await verifyPassword(context.config, password, user?.passwordHash);
  if (!user || !isPasswordCorrect) throw createCredentialsError();

  return context.transact(
    async (tx) => {
      // A password reset or an account deletion may have committed while the password was being compared.
      await tx.db
        .selectFrom('users')
        .select('id')
        .where('id', '=', user.id)
        .where('passwordHash', '=', user.passwordHash)
        .forShare()
        .executeTakeFirstOrThrow(createCredentialsError);
      return createSession(tx, user.id, { isPersistent: staySignedIn });
    },
    { isReplayable: false },
  );
});
