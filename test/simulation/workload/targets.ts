/** The queries that several operations share. Where a row has `memberId`, it repeats for the owner and each delegate. */
import type { Offer } from '@dental-shifts/domain/shifts/terms';
import { sql, type RawBuilder } from 'kysely';
import type { WorkloadContext } from './context';

const MAX_BATCH_SIZE = 4;

export interface ShiftTarget {
  shiftId: string;
  shiftVersion: number;
  seriesId: string | null;
  ownerId: string;
  memberId: string;
}

const SHIFT_COLUMNS = sql`
  shifts.id AS shift_id, version AS shift_version, series_id, owner_user_id AS owner_id, members.id AS member_id`;

const SHIFT_TABLES = sql`
  shifts JOIN offices ON offices.id = shifts.office_id JOIN users AS members ON members.office_id = offices.id`;

/** Only the earliest shifts are targets, so that concurrent operations often meet on one. */
const EARLIEST_SHIFTS = sql`ORDER BY shifts.starts_at LIMIT 40`;

export function selectShifts(condition: RawBuilder<unknown>) {
  return sql<ShiftTarget & Offer & { branchId: string; localDate: string; arrivalTime: string }>`
    SELECT ${SHIFT_COLUMNS}, branch_id, local_date, rate_cents, arrival_time, start_time, end_time
    FROM ${SHIFT_TABLES} WHERE ${condition} ${EARLIEST_SHIFTS}`;
}

export function selectOpenShifts(now: Date) {
  return selectShifts(sql`status = 'open' AND ends_at > ${now}`);
}

export function selectApplications(now: Date) {
  return sql<ShiftTarget & Offer & { applicationId: string; providerId: string }>`
    SELECT ${SHIFT_COLUMNS}, applications.id AS application_id, provider_id,
      applications.rate_cents, applications.start_time, applications.end_time
    FROM ${SHIFT_TABLES} JOIN applications ON shift_id = shifts.id
    WHERE shifts.status = 'open' AND ends_at > ${now} AND applications.status IN ('pending', 'countered')
    ${EARLIEST_SHIFTS}`;
}

export function selectBookings(condition: RawBuilder<unknown>) {
  return sql<ShiftTarget & { bookingId: string; providerId: string }>`
    SELECT ${SHIFT_COLUMNS}, bookings.id AS booking_id, provider_id
    FROM ${SHIFT_TABLES} JOIN bookings ON shift_id = shifts.id WHERE ${condition} ${EARLIEST_SHIFTS}`;
}

export function selectBranches() {
  return sql<{ branchId: string; ownerId: string; memberId: string }>`
    SELECT branches.id AS branch_id, owner_user_id AS owner_id, members.id AS member_id
    FROM branches JOIN offices ON offices.id = branches.office_id JOIN users AS members ON members.office_id = offices.id
    WHERE branches.deleted_at IS NULL`;
}

export function selectLicenses(status: 'pending' | 'verified') {
  return sql<{ licenseId: string; providerId: string }>`
    SELECT id AS license_id, provider_id FROM licenses WHERE status = ${status}`;
}

/** Without the deleted accounts. */
export async function listProviderIds({ db }: WorkloadContext) {
  const profiles = await db.selectFrom('providerProfiles').select('providerId').execute();
  return profiles.map(({ providerId }) => providerId);
}

export async function pickProviderId(context: WorkloadContext) {
  return context.random.pickItem(await listProviderIds(context));
}

/** Several dates of the target's series or, if it has none, several of the office's single shifts. */
export function takeBatch<Target extends ShiftTarget>(target: Target, targets: Target[]) {
  return targets
    .filter(({ seriesId, memberId }) => seriesId === target.seriesId && memberId === target.memberId)
    .slice(0, MAX_BATCH_SIZE);
}
