import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import { sql } from 'kysely';
import type { OfficeActor } from '../../access/actor';
import type { Database } from '../../core/database';
import {
  selectShiftSummaries,
  toShiftSummary,
  type ShiftSummaryQuery,
  type ShiftSummaryRow,
} from '../../views/shift-summary';
import { selectReceivedApplications } from '../applications/list-applicants';

type OfficeShiftRow = ShiftSummaryRow & Pick<OfficeShift, 'applicantCount' | 'pingCount' | 'bookedProviderName'>;

/** Summaries of the office's own shifts, with what its lists show beside them. */
export function selectOfficeShifts(db: Database, actor: OfficeActor): ShiftSummaryQuery<OfficeShiftRow> {
  const applicantCount = selectReceivedApplications(db, actor.officeId)
    .select(sql`count(*)`.as('count'))
    .where('shiftId', '=', sql.ref<string>('shifts.id'));
  return selectShiftSummaries(db, actor)
    .select([
      sql<number>`${applicantCount}`.as('applicantCount'),
      sql<number>`(SELECT count(*) FROM pings WHERE shift_id = shifts.id AND status = 'sent')`.as('pingCount'),
      sql<string | null>`(SELECT full_name FROM providers WHERE id = bookings.provider_id)`.as('bookedProviderName'),
    ])
    .where('shifts.officeId', '=', actor.officeId);
}

export function toOfficeShift(row: OfficeShiftRow, now: Date): OfficeShift {
  const { applicantCount, pingCount, bookedProviderName } = row;
  return { ...toShiftSummary(row, now), applicantCount, pingCount, bookedProviderName };
}
