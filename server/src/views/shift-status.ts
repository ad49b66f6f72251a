import { ApiError } from '@dental-shifts/domain/errors';
import { CLOSED_SHIFT_MESSAGES, type ShiftStatus } from '@dental-shifts/domain/shifts/shift-summary';
import { sql, type RawBuilder } from 'kysely';
import type { Row } from '../core/database';
import type { Value } from '../core/prepared-query';

type ShiftState = Pick<Row<'shifts'>, 'status' | 'endsAt'>;

/** An open shift counts as expired from its end on, also before the sweep has stored that. */
export function getShiftStatus(shift: ShiftState, now: Date): ShiftStatus {
  return shift.status === 'open' && shift.endsAt <= now ? 'expired' : shift.status;
}

/** SQL on `shifts`: `getShiftStatus` is 'open'. The status is a literal, so that the partial indexes apply. */
export function isShiftOpen(now: Value<Date>): RawBuilder<boolean> {
  return sql`(shifts.status = 'open' AND shifts.ends_at > ${now})`;
}

export function assertShiftOpen(shift: ShiftState, now: Date): void {
  const status = getShiftStatus(shift, now);
  if (status !== 'open') throw new ApiError('conflict', CLOSED_SHIFT_MESSAGES[status]);
}

export function assertShiftVersion(shift: Row<'shifts'>, expectedVersion: number): void {
  if (shift.version !== expectedVersion)
    throw new ApiError('conflict', 'This shift just changed. Check its details and try again.');
}
