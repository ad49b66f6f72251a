import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import type { ShiftSummary } from '@dental-shifts/domain/shifts/shift-summary';
import { sql } from 'kysely';
import type { OfficeActor } from '../../access/actor';
import type { Database } from '../../core/database';
import { SINGLE_SHIFT_GROUP } from '../../views/shift-group';
import {
  selectShiftSummaries,
  toShiftSummary,
  type ShiftSummaryQuery,
  type ShiftSummaryRow,
} from '../../views/shift-summary';
import { selectReceivedApplications } from '../applications/list-applicants';

type OfficeShiftRow = ShiftSummaryRow & Omit<OfficeShift, keyof ShiftSummary>;

/** Summaries of the office's own shifts, with what its lists show beside them. */
export function selectOfficeShifts(
  db: Database,
  actor: OfficeActor,
  group = SINGLE_SHIFT_GROUP,
): ShiftSummaryQuery<OfficeShiftRow> {
  const isInGroup = sql<boolean>`shift_id = ANY(${group.shiftIds})`;
  const applicantCount = selectReceivedApplications(db, actor.officeId)
    .select(sql`count(DISTINCT provider_id)`.as('count'))
    .where(isInGroup);
  const isRated = sql`EXISTS (SELECT FROM ratings WHERE booking_id = bookings.id AND rated_by = 'office')`;
  return selectShiftSummaries(db, actor)
    .select([
      group.laterDateCount.as('laterDateCount'),
      sql<number>`${applicantCount}`.as('applicantCount'),
      sql<number>`(SELECT count(DISTINCT provider_id) FROM pings WHERE ${isInGroup} AND status = 'sent')`.as(
        'pingCount',
      ),
      sql<string | null>`(SELECT full_name FROM providers WHERE id = bookings.provider_id)`.as('bookedProviderName'),
      sql<boolean>`bookings.status IS NOT DISTINCT FROM 'disputed'`.as('isDisputed'),
      sql<boolean>`bookings.status IS NOT DISTINCT FROM 'completed' AND NOT ${isRated}`.as('needsRating'),
    ])
    .where('shifts.officeId', '=', actor.officeId);
}

export function toOfficeShift(row: OfficeShiftRow, now: Date): OfficeShift {
  const { laterDateCount, applicantCount, pingCount, bookedProviderName, isDisputed, needsRating } = row;
  return {
    ...toShiftSummary(row, now),
    laterDateCount,
    applicantCount,
    pingCount,
    bookedProviderName,
    isDisputed,
    needsRating,
  };
}
