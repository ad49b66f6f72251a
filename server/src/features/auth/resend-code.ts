import { authApi } from '@dental-shifts/domain/auth/api';
import { CODE_RESEND_DELAY_SECONDS } from '@dental-shifts/domain/auth/credentials';
import { SECOND_MS } from '@dental-shifts/domain/duration';
import { ApiError } from '@dental-shifts/domain/errors';
import { formatCount } from '@dental-shifts/domain/plural';
import { enforceRateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { TEXTS_PER_NUMBER, enforceCodeRateLimits, issueCode } from './challenges';

function createExpiredError(): ApiError {
  return new ApiError('expired', 'This attempt has expired. Go back and start again.');
}

export const resendCode = defineRoute(authApi.resendCode, async (context, { challengeId }) => {
  const { purpose, email, phone } = await context.db
    .selectFrom('challenges')
    .selectAll()
    .where('id', '=', challengeId)
    .executeTakeFirstOrThrow(createExpiredError);
  await enforceCodeRateLimits(context, email);
  if (purpose === 'phone' && phone) await enforceRateLimit(context, TEXTS_PER_NUMBER, phone);

  await context.transact(async (tx) => {
    const challenge = await tx.db
      .selectFrom('challenges')
      .selectAll()
      .where('id', '=', challengeId)
      .forUpdate()
      .executeTakeFirstOrThrow(createExpiredError);
    const elapsedSeconds = (tx.now.getTime() - challenge.sentAt.getTime()) / SECOND_MS;
    const waitSeconds = Math.ceil(CODE_RESEND_DELAY_SECONDS - elapsedSeconds);
    if (waitSeconds > 0)
      throw new ApiError('rateLimited', `You can send a new code in ${formatCount(waitSeconds, 'second')}.`);
    await issueCode(tx, challenge);
  });
});
