import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { expect } from 'vitest';
import { applyToShift, bookShift, postSeries, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { getProviderShift } from '../support/booking-steps';
import { NEXT_MONDAY, TOMORROW } from '../support/test-server';

test('bulk delete removes the open shifts and reports each failure', async ({ server, office, provider }) => {
  const [filledId, openId] = await postSeries(office, [TOMORROW, NEXT_MONDAY]);
  await bookShift(office, provider, filledId!);
  const foreignId = await postShift(await server.createOffice(), NEXT_MONDAY);

  const { results } = await office.call(shiftsApi.deleteShifts, {
    shifts: [{ shiftId: filledId! }, { shiftId: foreignId }, { shiftId: openId! }],
  });

  expect(results).toEqual([
    { shiftId: filledId, error: 'Shift has a confirmed provider — cancel first.' },
    { shiftId: foreignId, error: "We couldn't find that shift." },
    { shiftId: openId, error: null },
  ]);
  expect(await office.call(shiftsApi.countOfficeShifts, {})).toMatchObject({ openCount: 0, bookedCount: 1 });
});

test("an applicant's alert about a deleted shift leads to what happened", async ({ office, provider, shiftId }) => {
  await applyToShift(provider, shiftId);

  await office.call(shiftsApi.deleteShifts, { shifts: [{ shiftId }] });

  expect(await listBellItems(provider, 'shiftClosed')).toMatchObject([{ shiftId }]);
  expect(await getProviderShift(provider, shiftId)).toMatchObject({ status: 'deleted' });
});

test('an applicant who blocked the office hears nothing of a deletion', async ({ office, provider, shiftId }) => {
  await applyToShift(provider, shiftId);
  await provider.call(moderationApi.blockCounterpart, { counterpartId: office.officeId });

  await office.call(shiftsApi.deleteShifts, { shifts: [{ shiftId }] });

  expect(await listBellItems(provider, 'shiftClosed')).toEqual([]);
});
