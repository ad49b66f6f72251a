import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { expect } from 'vitest';
import { type OfficeAccount } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, type PostingFields } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { getOfficeShift, getProviderShift } from '../support/booking-steps';

async function editShift(
  office: OfficeAccount,
  shiftId: string,
  fields: PostingFields & { localDate?: string; shiftVersion?: number },
) {
  const { posting, branchId, localDate, version: shiftVersion } = await getOfficeShift(office, shiftId);
  await office.call(shiftsApi.editShift, { ...posting, shiftId, shiftVersion, branchId, localDate, ...fields });
}

test('new notes keep the applicants', async ({ office, provider, shiftId }) => {
  await applyToShift(provider, shiftId);

  await editShift(office, shiftId, { notes: 'Use the side door' });

  expect(await getProviderShift(provider, shiftId)).toMatchObject({
    notes: 'Use the side door',
    application: { status: 'pending' },
  });
});

test('a higher rate lifts the offers below it and keeps those above', async ({ server, office, shiftId }) => {
  for (const counter of [undefined, { rateCents: 53_00 }, { startTime: '09:00' }, { rateCents: 60_00 }]) {
    await applyToShift(await server.createProvider(), shiftId, counter);
    server.clock.advanceBy(MINUTE_MS);
  }

  await editShift(office, shiftId, { rateCents: 55_00 });

  const { items } = await office.call(applicationsApi.listApplicants, { shiftId });
  expect(items).toMatchObject([
    { isCounter: false, terms: { rateCents: 55_00 } },
    { isCounter: false, terms: { rateCents: 55_00 } },
    { isCounter: true, terms: { rateCents: 55_00, startTime: '09:00' } },
    { isCounter: true, terms: { rateCents: 60_00 } },
  ]);
});

test('a new date withdraws the applicants and invites them to apply again', async ({ office, provider, shiftId }) => {
  await applyToShift(provider, shiftId);

  await editShift(office, shiftId, { localDate: '2027-03-09' });

  expect(await getProviderShift(provider, shiftId)).toMatchObject({
    startsAt: '2027-03-09T14:00:00.000Z',
    application: { status: 'withdrawn', endReason: 'shiftChanged' },
  });
  expect(await listBellItems(provider, 'shiftChanged')).toMatchObject([
    { shiftId, title: 'A shift changed. Apply again if it still suits you' },
  ]);
});

test('an edit of an outdated version is refused', async ({ office, shiftId }) => {
  await editShift(office, shiftId, { shiftVersion: 1, rateCents: 55_00 });

  await expect(editShift(office, shiftId, { shiftVersion: 1, rateCents: 45_00 })).rejects.toThrow(
    'This shift just changed.',
  );
});

test('only the notes of a filled shift can change', async ({ office, provider, shiftId }) => {
  await bookShift(office, provider, shiftId);

  await office.call(shiftsApi.editShiftNotes, { shiftId, notes: 'Use the side door' });

  await expect(editShift(office, shiftId, { rateCents: 45_00 })).rejects.toThrow('only its notes can change');
  expect(await getProviderShift(provider, shiftId)).toMatchObject({ notes: 'Use the side door' });
  expect(await listBellItems(provider, 'shiftChanged')).toMatchObject([{ shiftId }]);
});

test('a new role ends the unanswered pings', async ({ office, provider, shiftId }) => {
  await office.call(pingsApi.sendPings, { shiftId, providerIds: [provider.id] });

  await editShift(office, shiftId, { role: 'dentist' });

  expect(await office.call(pingsApi.listPings, {})).toMatchObject({ items: [{ status: 'ignored' }] });
});
