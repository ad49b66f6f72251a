import { hasApplicationLapsed } from '@dental-shifts/domain/applications/application-status';
import type { Coordinates } from '@dental-shifts/domain/distance';
import type { ProviderShift } from '@dental-shifts/domain/marketplace/api';
import { applyOffer } from '@dental-shifts/domain/shifts/terms';
import { sql } from 'kysely';
import type { Database, Row } from '../core/database';
import type { Value } from '../core/prepared-query';
import { measureMiles } from '../geo/grid';
import { hasOverlappingBooking } from './provider-conditions';
import { selectShiftSummaries, toShiftSummary, type ShiftSummaryQuery, type ShiftSummaryRow } from './shift-summary';

type OwnApplication = Pick<Row<'applications'>, 'status' | 'endReason' | 'rateCents' | 'startTime' | 'endTime'> & {
  appliedAt: string;
  postedArrivesAt: string;
};

export interface ProviderShiftRow extends ShiftSummaryRow, Coordinates {
  bookingId: string | null;
  hasClash: boolean;
  application: OwnApplication | null;
}

type SavedOrigin = Pick<Row<'providerProfiles'>, 'searchLocationLabel' | 'originLatitude' | 'originLongitude'>;

/** Distance is measured from the saved search location, else the device, else the home address. */
export function chooseOrigin(profile: SavedOrigin, { latitude, longitude }: Partial<Coordinates> = {}): Coordinates {
  if (profile.searchLocationLabel === null && latitude !== undefined && longitude !== undefined)
    return { latitude, longitude };
  return { latitude: profile.originLatitude, longitude: profile.originLongitude };
}

/** Shift summaries with the provider's own application and booking. */
export function selectProviderShifts(db: Database, providerId: Value<string>): ShiftSummaryQuery<ProviderShiftRow> {
  const postedPeriod = { arrivesAt: sql.ref<Date>('shifts.arrivesAt'), endsAt: sql.ref<Date>('shifts.endsAt') };
  return selectShiftSummaries(db, { userId: providerId, officeId: null }).select([
    'shifts.latitude',
    'shifts.longitude',
    'bookings.id as bookingId',
    sql<boolean>`shifts.status = 'open' AND ${hasOverlappingBooking(providerId, postedPeriod)}`.as('hasClash'),
    sql<OwnApplication | null>`(
      SELECT json_build_object(
        'status', status, 'endReason', end_reason, 'appliedAt', applied_at, 'rateCents', rate_cents,
        'startTime', to_char(start_time, 'HH24:MI'), 'endTime', to_char(end_time, 'HH24:MI'),
        'postedArrivesAt', shifts.arrives_at
      )
      FROM applications WHERE shift_id = shifts.id AND provider_id = ${providerId}
    )`.as('application'),
  ]);
}

export function toProviderShift(row: ProviderShiftRow, origin: Coordinates, now: Date): ProviderShift {
  const { application } = row;
  // In Node 20, adding properties after a spread is many times slower than `Object.assign`.
  return Object.assign(toShiftSummary(row, now), {
    distanceMiles: measureMiles(origin, row),
    bookingId: row.bookingId,
    hasClash: row.hasClash,
    application: application && {
      status: application.status,
      endReason: application.endReason,
      terms: applyOffer(row, application),
      hasLapsed: hasApplicationLapsed(
        { appliedAt: new Date(application.appliedAt), startTime: application.startTime },
        { arrivesAt: new Date(application.postedArrivesAt), startTime: row.startTime },
        now,
      ),
    },
  });
}
