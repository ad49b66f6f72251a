import { pickAddress } from '@dental-shifts/domain/address';
import type { ShiftSummary } from '@dental-shifts/domain/shifts/shift-summary';
import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';
import type { Database, Row } from '../core/database';
import type { DB } from '../core/database-types';
import type { Value } from '../core/prepared-query';
import { getDateInZone, getTimeZoneLabel } from '../geo/time-zones';
import { getShiftStatus } from './shift-status';

const SHIFT_COLUMNS = [
  'id',
  'version',
  'seriesId',
  'status',
  'role',
  'localDate',
  'breakMinutes',
  'payrollType',
  'isNegotiable',
  'endsAt',
  'timeZone',
  'officeId',
  'branchId',
  'street',
  'city',
  'state',
  'zip',
] as const;

type AgreedColumn = 'rateCents' | 'arrivalTime' | 'startTime' | 'endTime';

export interface ShiftSummaryRow extends Pick<Row<'shifts'>, (typeof SHIFT_COLUMNS)[number] | AgreedColumn> {
  /** The sort key of paged lists, which a negotiated start does not change. */
  postedStartsAt: Date;
  agreedStartsAt: Date | null;
  officeName: string;
  branchName: string;
}

type WithOptionalBooking = Omit<DB, 'bookings'> & { bookings: Nullable<DB['bookings']> };

export type ShiftSummaryQuery<Output = ShiftSummaryRow> = SelectQueryBuilder<
  WithOptionalBooking,
  'shifts' | 'offices' | 'branches' | 'bookings',
  Output
>;

/**
 * The base of every query that shows shifts. `bookings` is the shift's live booking if `viewer` is a party to it.
 * Its terms then replace the posted ones; for anyone else, negotiated terms stay private.
 */
export function selectShiftSummaries(
  db: Database,
  viewer: { userId: Value<string>; officeId: string | null },
): ShiftSummaryQuery {
  return db
    .selectFrom('shifts')
    .innerJoin('offices', 'offices.id', 'shifts.officeId')
    .innerJoin('branches', 'branches.id', 'shifts.branchId')
    .leftJoin('bookings', (join) =>
      join
        // An open shift has no live booking, and a null key skips the index lookup.
        .on('bookings.shiftId', '=', sql<string>`CASE WHEN shifts.status <> 'open' THEN shifts.id END`)
        .on('bookings.status', '<>', sql.lit('cancelled'))
        // With "=", the planner may read the viewer's whole booking history through the index on this column.
        .on(
          viewer.officeId ? 'bookings.officeId' : 'bookings.providerId',
          'is not distinct from',
          viewer.officeId ?? viewer.userId,
        ),
    )
    .select(SHIFT_COLUMNS.map((column) => `shifts.${column}` as const))
    .select(({ fn }) => [
      'offices.name as officeName',
      'branches.name as branchName',
      'shifts.startsAt as postedStartsAt',
      'bookings.startsAt as agreedStartsAt',
      fn.coalesce('bookings.rateCents', 'shifts.rateCents').as('rateCents'),
      fn.coalesce('bookings.arrivalTime', 'shifts.arrivalTime').as('arrivalTime'),
      fn.coalesce('bookings.startTime', 'shifts.startTime').as('startTime'),
      fn.coalesce('bookings.endTime', 'shifts.endTime').as('endTime'),
    ]);
}

export function toShiftSummary(row: ShiftSummaryRow, now: Date): ShiftSummary {
  const { rateCents, arrivalTime, startTime, endTime, breakMinutes } = row;
  return {
    id: row.id,
    version: row.version,
    seriesId: row.seriesId,
    status: getShiftStatus(row, now),
    role: row.role,
    localDate: row.localDate,
    terms: { rateCents, arrivalTime, startTime, endTime, breakMinutes },
    startsAt: (row.agreedStartsAt ?? row.postedStartsAt).toISOString(),
    timeZoneLabel: getTimeZoneLabel(row.timeZone),
    payrollType: row.payrollType,
    isNegotiable: row.isNegotiable,
    isShortNotice: row.localDate === getDateInZone(now, row.timeZone),
    officeId: row.officeId,
    officeName: row.officeName,
    branchId: row.branchId,
    branchName: row.branchName,
    address: pickAddress(row),
  };
}
