import { randomUUID } from 'node:crypto';
import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { listDates } from '@dental-shifts/domain/local-date';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { expect } from 'vitest';
import { applyToShift, postSeries, postShift } from '../../dev/fixtures/shifts';
import { test } from '../support/api-test';
import { getProfile } from '../support/booking-steps';
import { collectErrorMessages } from '../support/results';
import { NEXT_MONDAY, TOMORROW, type TestServer } from '../support/test-server';

const NO_LONGER_FREE_MESSAGE = 'Hana Sample is no longer free: they were just booked for those hours.';

function repeatConcurrently<Result>(count: number, action: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

function listBookings(server: TestServer) {
  return server.db.selectFrom('bookings').selectAll().execute();
}

test('one of 50 simultaneous confirmations of a shift succeeds', async ({ server, office, shiftId }) => {
  const confirmations = await repeatConcurrently(50, async () => applyToShift(await server.createProvider(), shiftId));

  const errorMessages = await collectErrorMessages(
    confirmations.map((input) => office.call(hiringApi.confirmApplicant, input)),
  );

  expect(errorMessages).toEqual(Array(49).fill('Shift already filled'));
  expect(await listBookings(server)).toHaveLength(1);
});

test('of five offices that confirm one provider for overlapping hours, one gets a booking', async ({
  server,
  provider,
}) => {
  const applications = await repeatConcurrently(5, async (index) => {
    const office = await server.createOffice();
    const hours = index % 2 === 0 ? { endTime: '16:00' } : { arrivalTime: '09:00', startTime: '09:00' };
    return { office, input: await applyToShift(provider, await postShift(office, NEXT_MONDAY, hours)) };
  });

  const errorMessages = await collectErrorMessages(
    applications.map(({ office, input }) => office.call(hiringApi.confirmApplicant, input)),
  );

  expect(errorMessages).toEqual(Array(4).fill(NO_LONGER_FREE_MESSAGE));
  expect(await listBookings(server)).toHaveLength(1);
  expect((await provider.call(marketplaceApi.searchShifts, {})).items).toHaveLength(4);
  expect(await getProfile(provider)).toMatchObject({ reliability: 100 });
});

test('offices that share all their applicants fill every shift with no deadlock', async ({ server }) => {
  const providers = await repeatConcurrently(5, () => server.createProvider());
  const applicationsPerOffice = await repeatConcurrently(5, async () => {
    const office = await server.createOffice();
    const shiftId = await postShift(office, NEXT_MONDAY);
    return { office, inputs: await Promise.all(providers.map((provider) => applyToShift(provider, shiftId))) };
  });

  // Each office takes a different provider, so every two transactions contend only for their applications.
  const errorMessages = await collectErrorMessages(
    applicationsPerOffice.map(({ office, inputs }, index) => office.call(hiringApi.confirmApplicant, inputs[index]!)),
  );

  expect(errorMessages).toEqual([]);
  expect(await listBookings(server)).toHaveLength(5);
});

test('a simultaneous confirmation and withdrawal cannot both succeed', async ({ office, provider }) => {
  const shiftIds = await postSeries(office, listDates(TOMORROW, '2027-03-06'));

  for (const shiftId of shiftIds) {
    const confirmation = await applyToShift(provider, shiftId);
    const errorMessages = await collectErrorMessages([
      office.call(hiringApi.confirmApplicant, confirmation),
      provider.call(applicationsApi.withdrawApplication, { shiftId }),
    ]);
    expect(errorMessages).toEqual([expect.stringMatching(/no longer an applicant|no application waiting/)]);
  }
});

test('a repeated request id returns the first result', async ({ server, office, provider, shiftId }) => {
  const confirmation = await applyToShift(provider, shiftId);
  const requestId = randomUUID();

  const results = await repeatConcurrently(5, () =>
    office.call(hiringApi.confirmApplicant, confirmation, { requestId }),
  );

  const [booking] = await listBookings(server);
  expect(results).toEqual(Array(5).fill({ bookingId: booking!.id }));
  const mails = await server.readMails(provider.email);
  expect(mails.filter(({ subject }) => subject === "You're confirmed at Lakeview Dental")).toHaveLength(1);
});

test('a request id that is reused with other input is refused', async ({ server, office, provider, shiftId }) => {
  const requestId = randomUUID();
  await office.call(hiringApi.confirmApplicant, await applyToShift(provider, shiftId), { requestId });
  const otherConfirmation = await applyToShift(provider, await postShift(office, TOMORROW));

  await expect(office.call(hiringApi.confirmApplicant, otherConfirmation, { requestId })).rejects.toThrow(
    'already used with other input',
  );
  expect(await listBookings(server)).toMatchObject([{ shiftId }]);
});
