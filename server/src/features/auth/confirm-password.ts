import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { ApiError, createFieldError } from '@dental-shifts/domain/errors';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import type { RequestContext } from '../../core/route';
import { verifyPassword } from './passwords';

const PASSWORD_CHECKS_PER_USER: RateLimit = {
  name: 'password-checks-per-user',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

/** For commands that a borrowed device must not be enough for. */
export async function confirmPassword(context: RequestContext<'account' | 'party'>, password: string): Promise<void> {
  const { db, config, actor } = context;
  await enforceRateLimit(context, PASSWORD_CHECKS_PER_USER, actor.userId);
  const { passwordHash } = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', actor.userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', 'This account was deleted.'));
  if (!(await verifyPassword(config, password, passwordHash)))
    throw createFieldError('password', "That password isn't right.");
}
