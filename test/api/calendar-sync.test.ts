import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { describe, expect } from 'vitest';
import { AUSTIN_ADDRESS, SAMPLE_PASSWORD, type Account } from '../../dev/fixtures/accounts';
import { bookShift } from '../../dev/fixtures/shifts';
import { test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { cancelAsOffice, cancelAsProvider, getOfficeShift, listCalendarEvents } from '../support/booking-steps';
import { connectCalendar } from '../support/google-consent';

const SERVER_ERROR = { status: 503, reason: 'backendError' };
const THROTTLED = { status: 403, reason: 'rateLimitExceeded' };

async function listFailedBookingIds(provider: Account) {
  const { failedBookingIds } = await provider.call(calendarApi.getCalendarStatus, {});
  return failedBookingIds;
}

test.beforeEach(({ provider }) => connectCalendar(provider));

test('a confirmation creates an event with the branch address and the agreed hours', async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  await bookShift(office, provider, shiftId, { endTime: '16:00' });

  expect(await listCalendarEvents(server)).toMatchObject([
    {
      account: provider.email,
      summary: 'Hygienist shift – Maple Branch',
      location: '12 Sample Rd, Austin, TX 78701',
      start: { dateTime: '2027-03-08T08:00:00-06:00' },
      end: { dateTime: '2027-03-08T16:00:00-06:00' },
    },
  ]);
});

test('a lost response, a cancellation and a new booking leave one event', async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  server.standIns.googleCalendar.faults.push('dropResponse');

  const bookingId = await bookShift(office, provider, shiftId);
  expect(await listCalendarEvents(server)).toHaveLength(1);

  await cancelAsProvider(provider, bookingId);
  await bookShift(office, provider, shiftId);
  expect(await listCalendarEvents(server)).toHaveLength(1);
});

test('a sync survives three server errors, and throttling uses up no retry', async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  server.standIns.googleCalendar.faults.push(...Array(3).fill(SERVER_ERROR), ...Array(2).fill(THROTTLED));

  await bookShift(office, provider, shiftId);

  expect(await listCalendarEvents(server)).toHaveLength(1);
});

test('a fourth server error fails the sync until the provider retries', async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  server.standIns.googleCalendar.faults.push(...Array(4).fill(SERVER_ERROR));

  const bookingId = await bookShift(office, provider, shiftId);
  expect(await listCalendarEvents(server)).toEqual([]);
  expect(await listFailedBookingIds(provider)).toEqual([bookingId]);
  expect(await listBellItems(provider, 'calendarSyncFailed')).toMatchObject([{ title: 'Calendar sync failed' }]);

  await provider.call(calendarApi.retryCalendarSync, {});
  expect(await listCalendarEvents(server)).toHaveLength(1);
  expect(await listFailedBookingIds(provider)).toEqual([]);
});

test('a cancellation while the event is being saved leaves no event', async ({ server, office, provider, shiftId }) => {
  server.standIns.googleCalendar.faults.push(() => cancelAsOffice(office, shiftId));

  await bookShift(office, provider, shiftId);

  expect(await listCalendarEvents(server)).toEqual([]);
  expect(await getOfficeShift(office, shiftId)).toMatchObject({ status: 'cancelled' });
});

test('cancelling a booking whose event was deleted by hand gives no sync error', async ({
  server,
  provider,
  bookingId,
}) => {
  const [event] = await listCalendarEvents(server);
  event!.status = 'cancelled';

  await cancelAsProvider(provider, bookingId);
  await server.drainJobs();

  expect(await provider.call(calendarApi.getCalendarStatus, {})).toEqual({
    connection: 'connected',
    failedBookingIds: [],
  });
});

describe('the event is gone', () => {
  test.beforeEach(async ({ server, bookingId }) => {
    expect(await listCalendarEvents(server), `events of bookingId=${bookingId}`).toHaveLength(1);
  });

  test('after the provider cancels', async ({ server, provider, bookingId }) => {
    await cancelAsProvider(provider, bookingId);

    expect(await listCalendarEvents(server)).toEqual([]);
  });

  test('after the office cancels', async ({ server, office, shiftId }) => {
    await cancelAsOffice(office, shiftId);

    expect(await listCalendarEvents(server)).toEqual([]);
  });

  test('after the branch is deleted', async ({ server, office }) => {
    await office.call(officesApi.addBranch, { name: 'Oak Branch', address: AUSTIN_ADDRESS });

    await office.call(officesApi.deleteBranch, { branchId: office.branchId });

    expect(await listCalendarEvents(server)).toEqual([]);
  });

  test("after the provider's account is deleted, and then the grant is revoked", async ({ server, provider }) => {
    await provider.call(accountsApi.deleteAccount, { password: SAMPLE_PASSWORD });

    expect(await listCalendarEvents(server)).toEqual([]);
    expect(server.standIns.googleOAuth.revokedAccounts).toContain(provider.email);
  });
});
