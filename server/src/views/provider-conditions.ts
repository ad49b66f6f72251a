/** SQL conditions on providers, for queries that select many of them at once. */
import { getWeekday } from '@dental-shifts/domain/local-date';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database, Row } from '../core/database';
import type { DB } from '../core/database-types';
import type { Value } from '../core/prepared-query';
import { buildMilesFrom } from '../geo/grid';

export const PROVIDER_ID = sql.ref<string>('providers.id');

export const HAS_VERIFIED_LICENSE = sql<boolean>`EXISTS (
  SELECT FROM licenses WHERE licenses.provider_id = providers.id AND licenses.status = 'verified'
)`;

export type ProviderQuery<Output = object> = SelectQueryBuilder<DB, 'providers' | 'providerProfiles', Output>;

/** Either side has blocked the other. */
export function isBlockedPair(providerId: Value<string>, officeId: Value<string>): RawBuilder<boolean> {
  return sql`EXISTS (SELECT FROM blocks WHERE blocks.provider_id = ${providerId} AND blocks.office_id = ${officeId})`;
}

/** The offices for which `isBlockedPair` holds. It is read once per query instead of once per row. */
export function buildBlockedOfficeIds(providerId: Value<string>): RawBuilder<string[]> {
  return sql`ARRAY(SELECT office_id FROM blocks WHERE blocks.provider_id = ${providerId})`;
}

export function isFavorite(providerId: Value<string>, officeId: Value<string>): RawBuilder<boolean> {
  return sql`EXISTS (SELECT FROM favorites WHERE favorites.provider_id = ${providerId} AND favorites.office_id = ${officeId})`;
}

export function buildFavoriteIds(officeId: string): RawBuilder<string[]> {
  return sql`ARRAY(SELECT provider_id FROM favorites WHERE favorites.office_id = ${officeId})`;
}

/** An application that awaits an answer, or that the office declined. */
export function hasStandingApplication(providerId: Value<string>, shiftId: string): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM applications
    WHERE applications.shift_id = ${shiftId} AND applications.provider_id = ${providerId}
      AND (applications.status IN ('pending', 'countered') OR applications.end_reason = 'officeDeclined')
  )`;
}

/** Matches the `bookings_no_overlap` constraint, in a form for a B-tree, which is faster than the constraint's index. */
export function hasOverlappingBooking(
  providerId: Value<string>,
  period: { arrivesAt: Value<Date>; endsAt: Value<Date> },
): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM bookings AS held
    WHERE held.provider_id = ${providerId} AND held.status <> 'cancelled'
      AND held.ends_at > ${period.arrivesAt} AND held.arrives_at < ${period.endsAt}
  )`;
}

/** The set form of `findIneligibility`, which decides for one provider. A test keeps the two equal. */
export function isEligibleFor(shift: Pick<Row<'shifts'>, 'role' | 'state' | 'localDate'>): RawBuilder<boolean> {
  return sql`(providers.role = ${shift.role} AND EXISTS (
    SELECT FROM licenses
    WHERE licenses.provider_id = providers.id AND licenses.status = 'verified'
      AND licenses.role = ${shift.role} AND licenses.state = ${shift.state}
      AND (licenses.expires_on IS NULL OR licenses.expires_on >= ${shift.localDate})
  ))`;
}

/** The shift suits the provider's weekdays, days off, lowest rate and commute, and overlaps none of their bookings. */
export function isAvailableFor(shift: Row<'shifts'>): RawBuilder<boolean> {
  return sql`(
    ${getWeekday(shift.localDate)} = ANY(provider_profiles.work_weekdays)
    AND ${shift.localDate} <> ALL(provider_profiles.days_off)
    AND coalesce(provider_profiles.min_rate_cents, 0) <= ${shift.rateCents}
    AND ${buildMilesFrom('provider_profiles.origin_', shift)} <= provider_profiles.commute_miles
    AND NOT ${hasOverlappingBooking(PROVIDER_ID, shift)}
  )`;
}

/** The providers whom an office may see, ping, alert or book: not deleted, suspended or blocked. */
export function selectReachableProviders(db: Database, officeId: string): ProviderQuery {
  return db
    .selectFrom('providers')
    .innerJoin('providerProfiles', 'providerProfiles.providerId', 'providers.id')
    .where(
      sql<boolean>`NOT EXISTS (SELECT FROM users WHERE users.id = providers.id AND users.suspended_at IS NOT NULL)`,
    )
    .where((eb) => eb.not(isBlockedPair(PROVIDER_ID, officeId)));
}
