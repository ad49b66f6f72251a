import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { describe, expect } from 'vitest';
import { applyToShift, bookShift, postSeries, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems, listNotifiedNames } from '../support/bell-items';
import {
  cancelAsOffice,
  cancelAsProvider,
  createAddressAtMiles,
  getOfficeShift,
  getProfile,
  getProviderShift,
  setAustinTime,
} from '../support/booking-steps';
import { collectErrorMessages } from '../support/results';
import { NEXT_MONDAY, TODAY, TOMORROW } from '../support/test-server';

describe('by the provider', () => {
  test('more than 24 hours before the start costs 10 points', async ({ server, provider, bookingId }) => {
    setAustinTime(server, '2027-03-07', '07:59');

    const preview = await provider.call(bookingsApi.previewCancellation, { bookingId });
    await cancelAsProvider(provider, bookingId);

    expect(preview).toEqual({ isLate: false, penaltyPoints: 10, reliability: 100, reliabilityAfter: 90 });
    expect(await getProfile(provider)).toMatchObject({ reliability: 90 });
  });

  test('23.5 elapsed hours across the change to daylight saving cost 20 points', async ({
    server,
    office,
    provider,
  }) => {
    const bookingId = await bookShift(office, provider, await postShift(office, '2027-03-14'));
    setAustinTime(server, '2027-03-13', '07:30');

    await cancelAsProvider(provider, bookingId);

    expect(await getProfile(provider)).toMatchObject({ reliability: 80 });
  });

  test('a penalty that rose since the warning is asked about again', async ({ server, provider, bookingId }) => {
    setAustinTime(server, '2027-03-07', '08:00');

    await expect(provider.call(bookingsApi.cancelBooking, { bookingId, acceptedPenaltyPoints: 10 })).rejects.toThrow(
      'Cancelling now costs 20 points.',
    );
    expect(await provider.call(bookingsApi.getBooking, { bookingId })).toMatchObject({ status: 'confirmed' });
  });

  test('two simultaneous cancellations cost one penalty', async ({ provider, bookingId }) => {
    const errorMessages = await collectErrorMessages([
      cancelAsProvider(provider, bookingId),
      cancelAsProvider(provider, bookingId),
    ]);

    expect(errorMessages).toEqual(['This booking was already cancelled.']);
    expect(await getProfile(provider)).toMatchObject({ reliability: 90 });
  });

  test('the shift reopens at its posted terms, and the office is emailed', async ({
    server,
    office,
    provider,
    shiftId,
  }) => {
    const bookingId = await bookShift(office, provider, shiftId, { rateCents: 64_00, startTime: '09:00' });

    await cancelAsProvider(provider, bookingId);

    expect(await getOfficeShift(office, shiftId)).toMatchObject({
      status: 'open',
      booking: null,
      terms: { rateCents: 50_00, startTime: '08:00' },
    });
    expect(await server.readMails(office.email)).toContainEqual(
      expect.objectContaining({ subject: 'Hana Sample can no longer work. The shift is open again' }),
    );
  });

  test('a shift whose posted hours have ended is not said to reopen', async ({ server, office, provider, shiftId }) => {
    const bookingId = await bookShift(office, provider, shiftId, { startTime: '18:00', endTime: '22:00' });
    setAustinTime(server, NEXT_MONDAY, '17:00');

    await cancelAsProvider(provider, bookingId);

    expect(await getOfficeShift(office, shiftId)).toMatchObject({ status: 'cancelled' });
    expect(await listBellItems(office, 'bookingCancelled')).toMatchObject([
      { title: 'Hana Sample can no longer work' },
    ]);
  });

  test('everyone else of the role within 25 miles is alerted', async ({ server, office, provider, bookingId }) => {
    const [nearby, distant, dentist, blocked] = await Promise.all([
      server.createProvider({ address: createAddressAtMiles(server, 24.9) }),
      server.createProvider({ address: createAddressAtMiles(server, 25.1) }),
      server.createProvider({ role: 'dentist' }),
      server.createProvider(),
    ]);
    await office.call(moderationApi.blockCounterpart, { counterpartId: blocked.id });

    await cancelAsProvider(provider, bookingId);

    expect(await listNotifiedNames({ provider, nearby, distant, dentist, blocked }, 'shiftReopened')).toEqual([
      'nearby',
    ]);
  });

  test('a distant applicant who lost because the shift filled gets another chance', async ({
    server,
    office,
    provider,
    shiftId,
  }) => {
    const distantApplicant = await server.createProvider({ address: createAddressAtMiles(server, 60) });
    await applyToShift(distantApplicant, shiftId);

    await cancelAsProvider(provider, await bookShift(office, provider, shiftId));

    expect(await listBellItems(distantApplicant, 'shiftReopened')).toMatchObject([{ shiftId }]);
    await expect(bookShift(office, distantApplicant, shiftId)).resolves.toBeTypeOf('string');
  });
});

describe('by the office', () => {
  test('the provider is emailed and loses no reliability', async ({ server, office, provider, shiftId }) => {
    await bookShift(office, provider, shiftId);

    await cancelAsOffice(office, shiftId);

    expect(await getProviderShift(provider, shiftId)).toMatchObject({ status: 'cancelled', bookingId: null });
    expect(await getProfile(provider)).toMatchObject({ reliability: 100 });
    expect(await server.readMails(provider.email)).toContainEqual(
      expect.objectContaining({ subject: 'Lakeview Dental cancelled your shift' }),
    );
  });

  test("only a booking within 24 hours of its start counts in the office's record", async ({
    server,
    office,
    provider,
  }) => {
    const [lateId, earlyId] = await postSeries(office, [TOMORROW, '2027-03-03']);
    const unbookedId = await postShift(office, TOMORROW);
    await bookShift(office, provider, lateId!);
    await bookShift(office, provider, earlyId!);

    setAustinTime(server, TODAY, '08:00');
    await cancelAsOffice(office, lateId!);
    await cancelAsOffice(office, unbookedId);
    setAustinTime(server, TOMORROW, '07:59');
    await cancelAsOffice(office, earlyId!);

    expect(await getProviderShift(provider, earlyId!)).toMatchObject({
      status: 'cancelled',
      officeRecord: { lateCancellationCount: 1 },
    });
  });

  test('a shift that was booked since the office saw it is not cancelled', async ({ office, provider, shiftId }) => {
    await bookShift(office, provider, shiftId);

    const { results } = await office.call(bookingsApi.cancelShifts, { shifts: [{ shiftId, shiftVersion: 1 }] });

    expect(results).toEqual([{ shiftId, error: 'This shift just changed. Check its details and try again.' }]);
  });
});

test('neither side can cancel once the shift has started', async ({ server, office, provider, shiftId, bookingId }) => {
  setAustinTime(server, NEXT_MONDAY, '08:00');

  const expected = "This shift has started, so it can't be cancelled.";
  await expect(cancelAsProvider(provider, bookingId)).rejects.toThrow(expected);
  expect(await cancelAsOffice(office, shiftId)).toBe(expected);
});
