import { randomUUID } from 'node:crypto';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { expect } from 'vitest';
import { applyToShift, bookShift, postShift } from '../../dev/fixtures/shifts';
import { test } from '../support/api-test';
import { NEXT_MONDAY } from '../support/test-server';

test('both sides see the agreed terms after a counter is accepted', async ({ office, provider }) => {
  const shiftId = await postShift(office, NEXT_MONDAY);

  await bookShift(office, provider, shiftId, { rateCents: 64_00, startTime: '08:30' });

  const expected = { status: 'filled', terms: { rateCents: 64_00, arrivalTime: '08:15', startTime: '08:30' } };
  expect(await office.call(shiftsApi.getOfficeShift, { shiftId })).toMatchObject(expected);
  expect(await provider.call(marketplaceApi.getShift, { shiftId })).toMatchObject(expected);
});

test('one of 50 simultaneous confirmations of a shift succeeds', async ({ server, office }) => {
  const shiftId = await postShift(office, NEXT_MONDAY);
  const confirmations = await Promise.all(
    Array.from({ length: 50 }, async () => applyToShift(await server.createProvider(), shiftId)),
  );

  const results = await Promise.allSettled(
    confirmations.map((input) => office.call(hiringApi.confirmApplicant, input)),
  );

  const errorMessages = results.filter((result) => result.status === 'rejected').map(({ reason }) => reason.message);
  expect(errorMessages).toEqual(Array(49).fill('Shift already filled'));
  expect(await server.db.selectFrom('bookings').select('id').execute()).toHaveLength(1);
});

test('a repeated request id returns the first result', async ({ server, office, provider }) => {
  const confirmation = await applyToShift(provider, await postShift(office, NEXT_MONDAY));
  const requestId = randomUUID();

  const results = await Promise.all(
    Array.from({ length: 5 }, () => office.call(hiringApi.confirmApplicant, confirmation, { requestId })),
  );

  const [booking] = await server.db.selectFrom('bookings').select('id as bookingId').execute();
  expect(results).toEqual(Array(5).fill(booking));
  expect(await server.readMails(provider.email)).toHaveLength(1);
});
