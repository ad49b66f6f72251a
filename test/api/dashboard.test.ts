import { addDays, listDates } from '@dental-shifts/domain/local-date';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { PAGE_SIZE } from '@dental-shifts/domain/paging';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { expect } from 'vitest';
import { AUSTIN_ADDRESS, type OfficeAccount } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, postSeries, postShift } from '../../dev/fixtures/shifts';
import { runSweepsAt } from '../support/booking-steps';
import { cancelAsOffice, pickIds, sharedServerTest as test } from '../support/booking-test';
import { TODAY, TOMORROW } from '../support/test-server';

async function listShifts(office: OfficeAccount, list: 'open' | 'booked' | 'past', branchId?: string) {
  const { items } = await office.call(shiftsApi.listOfficeShifts, { list, branchId });
  return items;
}

test('each shift is in the list for its status, and an expired one is in none', async ({
  server,
  office,
  provider,
}) => {
  const [completedId, , cancelledId, filledId, openId] = await postSeries(office, listDates(TODAY, '2027-03-05'));
  await bookShift(office, provider, completedId!);
  await cancelAsOffice(office, cancelledId!);
  await bookShift(office, provider, filledId!);
  await applyToShift(provider, openId!);

  await runSweepsAt(server, TOMORROW, '17:00');

  expect(await listShifts(office, 'open')).toMatchObject([{ id: openId, applicantCount: 1 }]);
  expect(await listShifts(office, 'booked')).toMatchObject([{ id: filledId, bookedProviderName: 'Hana Sample' }]);
  expect(pickIds(await listShifts(office, 'past'))).toEqual([cancelledId, completedId]);
});

test('lists and counts cover one branch or the whole office', async ({ server, office, shiftId }) => {
  const { branchId } = await office.call(officesApi.addBranch, { name: 'Oak Branch', address: AUSTIN_ADDRESS });
  const oakShiftId = await postShift(office, TODAY, { branchId });
  await postShift(await server.createOffice(), TODAY);

  expect(pickIds(await listShifts(office, 'open'))).toEqual([oakShiftId, shiftId]);
  expect(pickIds(await listShifts(office, 'open', branchId))).toEqual([oakShiftId]);
  expect(await office.call(shiftsApi.countOfficeShifts, {})).toMatchObject({ openCount: 2, openTodayCount: 1 });
  expect(await office.call(shiftsApi.countOfficeShifts, { branchId })).toMatchObject({ openCount: 1 });
});

test('the open list pages in date order', async ({ office }) => {
  const shiftIds = await postSeries(office, listDates(TODAY, addDays(TODAY, PAGE_SIZE)));

  const firstPage = await office.call(shiftsApi.listOfficeShifts, { list: 'open' });
  const lastPage = await office.call(shiftsApi.listOfficeShifts, { list: 'open', cursor: firstPage.nextCursor! });

  expect(pickIds([...firstPage.items, ...lastPage.items])).toEqual(shiftIds);
  expect(lastPage.nextCursor).toBeNull();
});
