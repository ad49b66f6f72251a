import { z } from 'zod';
import type { CalendarOutcome } from './calendar';

const THROTTLING_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded', 'quotaExceeded'];
const LOST_GRANT_REASONS = ['invalid_grant', 'insufficientPermissions'];
/** The token endpoint sends these with a 401 when the operator's client id or secret is wrong. */
const CLIENT_ERROR_REASONS = ['invalid_client', 'unauthorized_client', 'deleted_client', 'disabled_client'];

/** OAuth endpoints give `error` as a string, and the Calendar API as an object with reasons. */
const reasonSchema = z.union([
  z.object({ error: z.string() }).transform(({ error }) => error),
  z
    .object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) })
    .transform(({ error }) => error.errors[0]?.reason),
]);

const failureSchema = z.object({ response: z.object({ status: z.number(), data: z.unknown() }) });

/** The status is 0 when no response arrived. */
export function describeGoogleError(error: unknown): { status: number; reason: string } {
  const response = failureSchema.safeParse(error).data?.response;
  return { status: response?.status ?? 0, reason: reasonSchema.safeParse(response?.data).data ?? '' };
}

export function classifyGoogleError(error: unknown): CalendarOutcome {
  const { status, reason } = describeGoogleError(error);
  const detail = `status=${status} reason=${reason}`;
  if (status === 429 || THROTTLING_REASONS.includes(reason)) return { kind: 'throttled', detail };
  if (CLIENT_ERROR_REASONS.includes(reason)) return { kind: 'permanentFailure', detail };
  if (status === 401 || LOST_GRANT_REASONS.includes(reason)) return { kind: 'grantLost', detail };
  return { kind: status === 0 || status >= 500 ? 'transientFailure' : 'permanentFailure', detail };
}
