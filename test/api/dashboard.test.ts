import { addDays, listDates } from '@dental-shifts/domain/local-date';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { PAGE_SIZE } from '@dental-shifts/domain/paging';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { ratingsApi } from '@dental-shifts/domain/ratings/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { expect } from 'vitest';
import { AUSTIN_ADDRESS, type OfficeAccount } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, postSeries, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { bookSeries, cancelAsOffice, runSweepsAt, setAustinTime } from '../support/booking-steps';
import { pickIds } from '../support/results';
import { NEXT_MONDAY, TODAY, TOMORROW } from '../support/test-server';

async function listShifts(office: OfficeAccount, list: 'open' | 'booked' | 'past', branchId?: string) {
  const { items } = await office.call(shiftsApi.listOfficeShifts, { list, branchId });
  return items;
}

function listOpenGroups(office: OfficeAccount, cursor?: string) {
  return office.call(shiftsApi.listOfficeShifts, { list: 'open', groupBy: 'series', cursor });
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

test('a grouped series is listed once, under its first date that is still open', async ({
  server,
  office,
  provider,
}) => {
  const [, bookedId, firstOpenId] = await postSeries(office, listDates(TODAY, '2027-03-05'));
  await bookShift(office, provider, bookedId!);
  const singleId = await postShift(office, '2027-03-04');

  setAustinTime(server, TODAY, '17:00');

  expect((await listOpenGroups(office)).items).toMatchObject([
    { id: firstOpenId, laterDateCount: 2 },
    { id: singleId, laterDateCount: 0 },
  ]);
});

test('a grouped series is not repeated on a later page', async ({ office }) => {
  const [seriesShiftId] = await postSeries(office, [TODAY, '2027-04-30']);
  const singleIds = await Promise.all(
    listDates(TOMORROW, addDays(TODAY, PAGE_SIZE)).map((date) => postShift(office, date)),
  );

  const firstPage = await listOpenGroups(office);
  const lastPage = await listOpenGroups(office, firstPage.nextCursor!);

  expect(pickIds([...firstPage.items, ...lastPage.items])).toEqual([seriesShiftId, ...singleIds]);
});

test('a grouped series counts each applicant and pinged provider of any date once', async ({
  server,
  office,
  provider,
}) => {
  const [, ...laterIds] = await postSeries(office, listDates(TOMORROW, '2027-03-04'));
  const pingedProvider = await server.createProvider();
  for (const shiftId of laterIds) {
    await applyToShift(provider, shiftId);
    await office.call(pingsApi.sendPings, { shiftId, providerIds: [pingedProvider.id] });
  }

  expect((await listOpenGroups(office)).items).toMatchObject([{ applicantCount: 1, pingCount: 1 }]);
});

test('booked shifts are never grouped', async ({ office, provider }) => {
  const shiftIds = await bookSeries(office, provider, [TOMORROW, NEXT_MONDAY]);

  const { items } = await office.call(shiftsApi.listOfficeShifts, { list: 'booked', groupBy: 'series' });

  expect(pickIds(items)).toEqual(shiftIds);
});

test('a completed shift needs a rating until the office gives its own', async ({
  server,
  office,
  provider,
  bookingId,
}) => {
  await cancelAsOffice(office, await postShift(office, TOMORROW));
  await runSweepsAt(server, NEXT_MONDAY, '19:00');

  await provider.call(ratingsApi.rateCounterpart, { bookingId, stars: 5 });
  expect(await listShifts(office, 'past')).toMatchObject([{ needsRating: true }, { needsRating: false }]);

  await office.call(ratingsApi.rateCounterpart, { bookingId, stars: 5 });
  expect(await listShifts(office, 'past')).toMatchObject([{ needsRating: false }, { needsRating: false }]);
});
