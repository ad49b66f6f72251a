import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { expect } from 'vitest';
import { type OfficeAccount } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { getProfile, setAustinTime } from '../support/booking-steps';
import { NEXT_MONDAY } from '../support/test-server';

async function listApplicants(office: OfficeAccount, shiftId: string) {
  const { items } = await office.call(applicationsApi.listApplicants, { shiftId });
  return items;
}

test('a new counter replaces the last', async ({ office, provider, shiftId }) => {
  await applyToShift(provider, shiftId, { rateCents: 70_00, endTime: '15:00' });

  await applyToShift(provider, shiftId, { rateCents: 60_00 });

  expect(await listApplicants(office, shiftId)).toMatchObject([
    { isCounter: true, terms: { rateCents: 60_00, endTime: '17:00' } },
  ]);
  expect(await listBellItems(office, 'counterReceived')).toHaveLength(2);
});

test('a counter over 200% of the posted rate is refused on its field', async ({ provider, shiftId }) => {
  await expect(applyToShift(provider, shiftId, { rateCents: 120_00 })).rejects.toMatchObject({
    fieldErrors: { 'counter.rateCents': "That's over 200% of the posted rate. Ask for at most $100/h." },
  });
});

test('a shift that is not negotiable takes no counter', async ({ office, provider }) => {
  const shiftId = await postShift(office, NEXT_MONDAY, { isNegotiable: false });

  await expect(applyToShift(provider, shiftId, { rateCents: 55_00 })).rejects.toThrow("aren't negotiable");
});

test('hours that have ended cannot be applied for', async ({ server, provider, shiftId }) => {
  setAustinTime(server, NEXT_MONDAY, '16:00');
  await expect(applyToShift(provider, shiftId, { endTime: '16:00' })).rejects.toThrow('has already passed today');

  setAustinTime(server, NEXT_MONDAY, '17:00');
  await expect(applyToShift(provider, shiftId)).rejects.toThrow('This shift has passed.');
});

test('an application to an outdated version is refused', async ({ office, provider, shiftId }) => {
  await office.call(shiftsApi.editShiftNotes, { shiftId, notes: 'Bring your own loupes' });

  await expect(provider.call(hiringApi.applyToShift, { shiftId, shiftVersion: 1 })).rejects.toThrow(
    'This shift just changed.',
  );
});

test('a booked provider can apply only for hours that are free', async ({ office, provider, shiftId }) => {
  await bookShift(office, provider, await postShift(office, NEXT_MONDAY, { endTime: '12:00' }));

  await expect(applyToShift(provider, shiftId, { startTime: '12:14' })).rejects.toThrow("You're already booked");
  await expect(applyToShift(provider, shiftId, { startTime: '12:15' })).resolves.toHaveProperty('applicationId');
});

test('withdrawing removes the applicant at no cost', async ({ office, provider, shiftId }) => {
  await applyToShift(provider, shiftId);

  await provider.call(applicationsApi.withdrawApplication, { shiftId });

  expect(await listApplicants(office, shiftId)).toEqual([]);
  expect(await listBellItems(office, 'applicationWithdrawn')).toMatchObject([{ shiftId }]);
  expect(await getProfile(provider)).toMatchObject({ reliability: 100 });
});

test('a booking cannot be withdrawn like an application', async ({ office, provider, shiftId }) => {
  await bookShift(office, provider, shiftId);

  await expect(provider.call(applicationsApi.withdrawApplication, { shiftId })).rejects.toThrow(
    'You have no application waiting',
  );
});

test('a declined applicant is told, and cannot apply again', async ({ office, provider, shiftId }) => {
  const { applicationId } = await applyToShift(provider, shiftId);

  await office.call(applicationsApi.declineApplicant, { shiftId, applicationId });

  expect(await listBellItems(provider, 'applicationDeclined')).toMatchObject([{ shiftId }]);
  await expect(applyToShift(provider, shiftId)).rejects.toThrow('The office has declined your application');
});

test('an office hears nothing when an applicant whom it blocked withdraws', async ({ office, provider, shiftId }) => {
  await applyToShift(provider, shiftId);
  await office.call(moderationApi.blockCounterpart, { counterpartId: provider.id });

  await provider.call(applicationsApi.withdrawApplication, { shiftId });

  expect(await listBellItems(office, 'applicationWithdrawn')).toEqual([]);
});
