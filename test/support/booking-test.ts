import type { Address } from '@dental-shifts/domain/address';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { browseApi } from '@dental-shifts/domain/browse/api';
import type { RequestOf } from '@dental-shifts/domain/endpoint';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import type { NotificationType } from '@dental-shifts/domain/notifications/notification-type';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { findZipArea } from '@dental-shifts/server/geo/locate-address';
import { toInstant } from '@dental-shifts/server/geo/time-zones';
import { AUSTIN_ADDRESS, type Account, type OfficeAccount } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, postSeries, postShift } from '../../dev/fixtures/shifts';
import { listBellItems, test as apiTest } from './api-test';
import { NEXT_MONDAY, type TestServer } from './test-server';

const MILES_PER_DEGREE_OF_LATITUDE = 69.17;

interface Fixtures {
  /** A shift of `office` next Monday: arrival at 7:45 AM, 8:00 AM to 5:00 PM, $50/h. */
  shiftId: string;
  /** The booking of that shift by `provider`. */
  bookingId: string;
}

export const test = apiTest.extend<Fixtures>({
  shiftId: async ({ office }, provide) => provide(await postShift(office, NEXT_MONDAY)),
  bookingId: async ({ office, provider, shiftId }, provide) => provide(await bookShift(office, provider, shiftId)),
});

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

export function getOfficeShift(office: OfficeAccount, shiftId: string) {
  return office.call(shiftsApi.getOfficeShift, { shiftId });
}

export function getProviderShift(provider: Account, shiftId: string) {
  return provider.call(marketplaceApi.getShift, { shiftId });
}

export function getProfile(provider: Account) {
  return provider.call(providersApi.getProfile, {});
}

/** Posts a series and books every date. Returns the shifts' ids. */
export async function bookSeries(office: OfficeAccount, provider: Account, dates: string[]) {
  const shiftIds = await postSeries(office, dates);
  const shifts = await Promise.all(shiftIds.map((shiftId) => applyToShift(provider, shiftId)));
  await office.call(hiringApi.confirmApplicants, { shifts });
  return shiftIds;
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

/** The keys of `accountsByName`, each once for every bell item of `type` that its account has. */
export async function listNotifiedNames(accountsByName: Record<string, Account>, type: NotificationType) {
  const namesPerAccount = await Promise.all(
    Object.entries(accountsByName).map(async ([name, account]) => (await listBellItems(account, type)).map(() => name)),
  );
  return namesPerAccount.flat();
}

/** Waits for simultaneous `calls`, and returns the messages of those that failed. */
export async function collectErrorMessages(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results.filter((result) => result.status === 'rejected').map(({ reason }) => (reason as Error).message);
}

export function pickIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}

/** The live events in the Google stand-in, after every queued sync has run. */
export async function listCalendarEvents(server: TestServer) {
  await server.drainJobs();
  return server.standIns.googleCalendar.listLiveEvents();
}
