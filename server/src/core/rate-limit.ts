import { MINUTE_MS, SECOND_MS } from '@dental-shifts/domain/duration';
import { ApiError } from '@dental-shifts/domain/errors';
import { formatCount } from '@dental-shifts/domain/plural';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from './context';
import { rethrowDriverError } from './database-errors';
import { defineSweep } from './jobs';
import { signText } from './secrets';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/**
 * Counts `count` uses by `subject` (a user id, email or IP address) in PostgreSQL, so that the limit holds across
 * servers. Call it outside a transaction: it takes a connection of its own.
 */
export async function enforceRateLimit(
  { pool, config }: ServerContext,
  limit: RateLimit,
  subject: string,
  count = 1,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount * config.RATE_LIMIT_MULTIPLIER,
    duration: limit.windowMs / SECOND_MS,
  });
  try {
    // Signed, so that the table holds no email or IP address.
    await limiter.consume(signText(config, subject), count);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) rethrowDriverError(rejection);
    const waitMinutes = Math.max(1, Math.ceil(rejection.msBeforeNext / MINUTE_MS));
    const wait =
      waitMinutes > 90 ? formatCount(Math.ceil(waitMinutes / 60), 'hour') : formatCount(waitMinutes, 'minute');
    throw new ApiError('rateLimited', `Too many attempts. Try again in ${wait}.`);
  }
}

/** The limiter stores expiry by the system clock, not by the `Clock` service. */
export const purgeRateLimits = defineSweep('purge-rate-limits', async ({ db }) => {
  await db.deleteFrom('rateLimits').where('expire', '<', String(Date.now())).execute();
});
