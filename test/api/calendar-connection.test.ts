import { randomUUID } from 'node:crypto';
import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { expect } from 'vitest';
import { type Account } from '../../dev/fixtures/accounts';
import { bookShift, postShift } from '../../dev/fixtures/shifts';
import { test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { bookSeries, cancelAsProvider, listCalendarEvents, setAustinTime } from '../support/booking-steps';
import { connectCalendar, getConsentResult } from '../support/google-consent';
import { NEXT_MONDAY, TODAY, TOMORROW } from '../support/test-server';

const NO_ACCESS_MESSAGE = "Google didn't give us access to your calendar.";

async function getConnection(provider: Account) {
  const { connection } = await provider.call(calendarApi.getCalendarStatus, {});
  return connection;
}

test('connecting adds the future bookings only', async ({ server, office, provider, shiftId }) => {
  await bookShift(office, provider, await postShift(office, TODAY));
  await bookShift(office, provider, shiftId);
  setAustinTime(server, TODAY, '17:00');

  await connectCalendar(provider);

  expect(await getConnection(provider)).toBe('connected');
  expect(await listCalendarEvents(server)).toMatchObject([{ start: { dateTime: '2027-03-08T08:00:00-06:00' } }]);
});

test('denying consent returns to the app with no code', async ({ provider }) => {
  const { appUrl } = await getConsentResult(provider, { decision: 'deny' });

  expect(appUrl).toBe('dentalshifts://calendar-return');
});

test('consent without the calendar scope does not connect', async ({ provider }) => {
  await expect(connectCalendar(provider, { scope: 'email' })).rejects.toThrow(NO_ACCESS_MESSAGE);
  expect(await getConnection(provider)).toBe('disconnected');
});

test('a state works only for the provider who started the connection', async ({ server, provider }) => {
  const { grant } = await getConsentResult(await server.createProvider());

  await expect(provider.call(calendarApi.completeCalendarConnection, grant)).rejects.toThrow(NO_ACCESS_MESSAGE);
});

test('a state expires after 15 minutes', async ({ server, provider }) => {
  const { grant } = await getConsentResult(provider);

  server.clock.advanceBy(15 * MINUTE_MS);

  await expect(provider.call(calendarApi.completeCalendarConnection, grant)).rejects.toThrow(NO_ACCESS_MESSAGE);
});

test('a spent state is accepted only in a retry of the same request', async ({ server, provider }) => {
  const { grant } = await getConsentResult(provider);
  const { grant: unusedGrant } = await getConsentResult(await server.createProvider());
  const requestId = randomUUID();

  await provider.call(calendarApi.completeCalendarConnection, grant, { requestId });

  expect(await provider.send(calendarApi.completeCalendarConnection, grant, { requestId })).toMatchObject({ ok: true });
  await expect(
    provider.call(calendarApi.completeCalendarConnection, { ...grant, code: unusedGrant.code }),
  ).rejects.toThrow(NO_ACCESS_MESSAGE);
});

test('disconnecting removes the future events, keeps the past ones and revokes the grant', async ({
  server,
  office,
  provider,
}) => {
  await connectCalendar(provider);
  await bookSeries(office, provider, [TODAY, NEXT_MONDAY]);
  await server.drainJobs();
  setAustinTime(server, TODAY, '17:00');

  await provider.call(calendarApi.disconnectCalendar, {});

  expect(await getConnection(provider)).toBe('disconnected');
  expect(await listCalendarEvents(server)).toMatchObject([{ start: { dateTime: '2027-03-01T08:00:00-06:00' } }]);
  expect(server.standIns.googleOAuth.revokedAccounts).toContain(provider.email);
});

test('reconnecting while a disconnect removes the event restores it and keeps the grant', async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  await connectCalendar(provider);
  await bookShift(office, provider, shiftId);
  await server.drainJobs();
  server.standIns.googleCalendar.faults.push(() => connectCalendar(provider));

  await provider.call(calendarApi.disconnectCalendar, {});

  expect(await listCalendarEvents(server)).toHaveLength(1);
  expect(server.standIns.googleOAuth.revokedAccounts).not.toContain(provider.email);
});

test('after a disconnect, another Google account gets the event', async ({ server, office, provider, shiftId }) => {
  await connectCalendar(provider);
  await bookShift(office, provider, shiftId);
  await server.drainJobs();
  await provider.call(calendarApi.disconnectCalendar, {});
  await server.drainJobs();

  await connectCalendar(provider, { account: 'second@example.com' });

  expect(await listCalendarEvents(server)).toMatchObject([{ account: 'second@example.com' }]);
});

test('a grant that was revoked at Google disconnects, with one bell item', async ({ server, office, provider }) => {
  await connectCalendar(provider);
  server.standIns.googleOAuth.revokedAccounts.add(provider.email);

  await bookSeries(office, provider, [TOMORROW, NEXT_MONDAY]);
  await server.drainJobs();

  expect(await getConnection(provider)).toBe('disconnected');
  expect(await listBellItems(provider, 'calendarDisconnected')).toHaveLength(1);
});

test('reconnecting removes the event of a booking that was cancelled while the grant was lost', async ({
  server,
  provider,
  bookingId,
}) => {
  await connectCalendar(provider);
  await server.drainJobs();
  server.standIns.googleOAuth.revokedAccounts.add(provider.email);
  await cancelAsProvider(provider, bookingId);
  expect(await listCalendarEvents(server)).toHaveLength(1);

  await connectCalendar(provider);

  expect(await listCalendarEvents(server)).toEqual([]);
});
