import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import type { NotificationType } from '@dental-shifts/domain/notifications/notification-type';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import type { Account, OfficeAccount } from '../../dev/fixtures/accounts';
import { bookShift, postShift } from '../../dev/fixtures/shifts';
import { listBellItems, test as apiTest } from './api-test';
import { test as baseSharedServerTest } from './shared-server-test';
import { NEXT_MONDAY } from './test-server';

interface BookingFixtures {
  /** A shift of `office` next Monday: arrival at 7:45 AM, 8:00 AM to 5:00 PM, $50/h. */
  shiftId: string;
  /** The booking of that shift by `provider`. */
  bookingId: string;
}

type ProvideId = (id: string) => Promise<void>;

const bookingFixtures = {
  shiftId: async ({ office }: { office: OfficeAccount }, provide: ProvideId) =>
    provide(await postShift(office, NEXT_MONDAY)),
  bookingId: async (
    { office, provider, shiftId }: { office: OfficeAccount; provider: Account; shiftId: string },
    provide: ProvideId,
  ) => provide(await bookShift(office, provider, shiftId)),
};

export const test = apiTest.extend<BookingFixtures>(bookingFixtures);

/** Faster than `test`, for a file whose tests assert only on the rows that they create. */
export const sharedServerTest = baseSharedServerTest.extend<BookingFixtures>(bookingFixtures);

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
