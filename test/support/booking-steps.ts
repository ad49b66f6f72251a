/** Steps that API tests and browser tests share. This module imports neither test runner. */
import type { Address } from '@dental-shifts/domain/address';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { browseApi } from '@dental-shifts/domain/browse/api';
import type { RequestOf } from '@dental-shifts/domain/endpoint';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { findZipArea } from '@dental-shifts/server/geo/locate-address';
import { toInstant } from '@dental-shifts/server/geo/time-zones';
import { AUSTIN_ADDRESS, type Account, type OfficeAccount } from '../../dev/fixtures/accounts';
import { applyToShift, postSeries } from '../../dev/fixtures/shifts';
import type { TestServer } from './test-server';

const MILES_PER_DEGREE_OF_LATITUDE = 69.17;

export function setAustinTime(server: TestServer, date: string, clockTime: string) {
  server.clock.setTime(toInstant(date, clockTime, 'America/Chicago'));
}

export function runSweepsAt(server: TestServer, date: string, clockTime: string) {
  setAustinTime(server, date, clockTime);
  return server.runSweeps();
}

/** An address that geocodes to `miles` north of the default branch. */
export function createAddressAtMiles(server: TestServer, miles: number): Address {
  const street = `${miles} Mile Rd`;
  const { latitude, longitude } = findZipArea(AUSTIN_ADDRESS.zip)!.center;
  server.standIns.geocoder.coordinatesByStreet.set(street, {
    latitude: latitude + miles / MILES_PER_DEGREE_OF_LATITUDE,
    longitude,
  });
  return { ...AUSTIN_ADDRESS, street };
}

/** Posts a series and books every date. Returns the shifts' ids. */
export async function bookSeries(office: OfficeAccount, provider: Account, dates: string[]) {
  const shiftIds = await postSeries(office, dates);
  const shifts = await Promise.all(shiftIds.map((shiftId) => applyToShift(provider, shiftId)));
  await office.call(hiringApi.confirmApplicants, { shifts });
  return shiftIds;
}

export function addFavorite(office: OfficeAccount, provider: Account) {
  return office.call(browseApi.setFavorite, { providerId: provider.id, isFavorite: true });
}

export function setAvailability(provider: Account, fields: Partial<RequestOf<typeof providersApi.setAvailability>>) {
  return provider.call(providersApi.setAvailability, {
    workWeekdays: [0, 1, 2, 3, 4, 5, 6],
    daysOff: [],
    minRateCents: null,
    alertsOnEveryMatch: false,
    ...fields,
  });
}

/** The live events in the Google stand-in, after every queued sync has run. */
export async function listCalendarEvents(server: TestServer) {
  await server.drainJobs();
  return server.standIns.googleCalendar.listLiveEvents();
}

export function getOfficeShift(office: OfficeAccount, shiftId: string) {
  return office.call(shiftsApi.getOfficeShift, { shiftId });
}

export function getProviderShift(provider: Account, shiftId: string) {
  return provider.call(marketplaceApi.getShift, { shiftId });
}

export function getProfile(provider: Account) {
  return provider.call(providersApi.getProfile, {});
}

export function cancelAsProvider(provider: Account, bookingId: string) {
  return provider.call(bookingsApi.cancelBooking, { bookingId, acceptedPenaltyPoints: 20 });
}

/** Returns the error message, or null on success. */
export async function cancelAsOffice(office: OfficeAccount, shiftId: string) {
  const { version: shiftVersion } = await getOfficeShift(office, shiftId);
  const { results } = await office.call(bookingsApi.cancelShifts, { shifts: [{ shiftId, shiftVersion }] });
  return results[0]!.error;
}
