import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { expect } from 'vitest';
import { applyToShift, bookShift, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { getOfficeShift, getProviderShift, setAustinTime } from '../support/booking-steps';
import { NEXT_MONDAY } from '../support/test-server';

test('both sides see the agreed terms after a counter is accepted', async ({ office, provider, shiftId }) => {
  await bookShift(office, provider, shiftId, { rateCents: 64_00, startTime: '08:30' });

  const expected = { status: 'filled', terms: { rateCents: 64_00, arrivalTime: '08:15', startTime: '08:30' } };
  expect(await getOfficeShift(office, shiftId)).toMatchObject(expected);
  expect(await getProviderShift(provider, shiftId)).toMatchObject(expected);
});

test('the other applicants are declined without learning the agreed terms', async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  await applyToShift(provider, shiftId);

  await bookShift(office, await server.createProvider(), shiftId, { rateCents: 64_00 });

  expect(await getProviderShift(provider, shiftId)).toMatchObject({
    bookingId: null,
    terms: { rateCents: 50_00 },
    application: { status: 'declined' },
  });
  expect(await listBellItems(provider, 'applicationDeclined')).toMatchObject([
    { body: expect.stringContaining('$50/h') },
  ]);
});

test('a confirmation is unread for everyone but the member who confirmed', async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  const delegate = await server.createDelegate(office);

  await bookShift(delegate, provider, shiftId);

  expect(await listBellItems(delegate, 'bookingConfirmed')).toMatchObject([{ isRead: true }]);
  expect(await listBellItems(office, 'bookingConfirmed')).toMatchObject([{ isRead: false }]);
  expect(await listBellItems(provider, 'bookingConfirmed')).toMatchObject([{ isRead: false }]);
});

test('the office sees the license number only once booked', async ({ office, provider, shiftId }) => {
  const confirmation = await applyToShift(provider, shiftId);
  expect(JSON.stringify(await office.call(applicationsApi.listApplicants, { shiftId }))).not.toContain('DH-204817');

  await office.call(hiringApi.confirmApplicant, confirmation);

  expect(await getOfficeShift(office, shiftId)).toMatchObject({ booking: { licenseNumber: 'DH-204817' } });
});

test('a counter that changed since the office saw it is not accepted', async ({ office, provider, shiftId }) => {
  const confirmation = await applyToShift(provider, shiftId, { rateCents: 55_00 });

  await applyToShift(provider, shiftId, { rateCents: 95_00 });

  await expect(office.call(hiringApi.confirmApplicant, confirmation)).rejects.toThrow('just changed their terms');
});

test('a withdrawn application cannot be confirmed', async ({ office, provider, shiftId }) => {
  const confirmation = await applyToShift(provider, shiftId);

  await provider.call(applicationsApi.withdrawApplication, { shiftId });

  await expect(office.call(hiringApi.confirmApplicant, confirmation)).rejects.toThrow('is no longer an applicant');
});

test('after the arrival time, an earlier applicant must apply again', async ({ server, office, provider, shiftId }) => {
  const confirmation = await applyToShift(provider, shiftId);

  setAustinTime(server, NEXT_MONDAY, '07:46');

  await expect(office.call(hiringApi.confirmApplicant, confirmation)).rejects.toThrow('Ask them to apply again.');
  await expect(bookShift(office, provider, shiftId)).resolves.toBeTypeOf('string');
});

test('a booking withdraws the applications whose offered hours overlap it', async ({ office, provider, shiftId }) => {
  const overlappingId = await postShift(office, NEXT_MONDAY);
  const adjacentId = await postShift(office, NEXT_MONDAY);
  await applyToShift(provider, overlappingId, { startTime: '12:14' });
  await applyToShift(provider, adjacentId, { startTime: '12:15' });

  await bookShift(office, provider, shiftId, { endTime: '12:00' });

  expect(await getProviderShift(provider, overlappingId)).toMatchObject({ application: { status: 'withdrawn' } });
  expect(await getProviderShift(provider, adjacentId)).toMatchObject({ application: { status: 'countered' } });
  expect(await listBellItems(office, 'applicationWithdrawn')).toMatchObject([{ shiftId: overlappingId }]);
});
