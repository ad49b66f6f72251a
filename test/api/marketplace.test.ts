import { listDates } from '@dental-shifts/domain/local-date';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { PAGE_SIZE } from '@dental-shifts/domain/paging';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { expect } from 'vitest';
import { AUSTIN_ADDRESS, type Account } from '../../dev/fixtures/accounts';
import { bookShift, postShift } from '../../dev/fixtures/shifts';
import { test } from '../support/api-test';
import { cancelAsOffice, createAddressAtMiles, getProviderShift, setAustinTime } from '../support/booking-steps';
import { pickIds } from '../support/results';
import { NEXT_MONDAY } from '../support/test-server';

const DALLAS_ADDRESS = { ...AUSTIN_ADDRESS, city: 'Dallas', zip: '75201' };
const DALLAS_COORDINATES = { latitude: 32.78, longitude: -96.8 };

async function searchShifts(provider: Account, filters = {}) {
  const { items } = await provider.call(marketplaceApi.searchShifts, filters);
  return items;
}

test('a shift beyond the saved commute is listed only with a wider distance filter', async ({ server, shiftId }) => {
  const provider = await server.createProvider({ address: createAddressAtMiles(server, 15) });
  await provider.call(providersApi.setCommute, { commuteMiles: 10 });

  expect(await searchShifts(provider)).toEqual([]);
  expect(await searchShifts(provider, { maxMiles: 14.9 })).toEqual([]);
  expect(await searchShifts(provider, { maxMiles: 15.1 })).toMatchObject([
    { id: shiftId, distanceMiles: expect.closeTo(15) },
  ]);
});

test('distance is measured from the saved location, else the device, else the address', async ({
  server,
  provider,
  shiftId,
}) => {
  const dallasShiftId = await postShift(await server.createOffice({ address: DALLAS_ADDRESS }), NEXT_MONDAY);
  expect(pickIds(await searchShifts(provider))).toEqual([shiftId]);
  expect(pickIds(await searchShifts(provider, DALLAS_COORDINATES))).toEqual([dallasShiftId]);

  await provider.call(providersApi.setSearchLocation, { zip: '78704' });

  expect(pickIds(await searchShifts(provider, DALLAS_COORDINATES))).toEqual([shiftId]);
});

test("the role filter defaults to the provider's role", async ({ office, provider, shiftId }) => {
  const assistantShiftId = await postShift(office, NEXT_MONDAY, { role: 'assistant' });

  expect(pickIds(await searchShifts(provider))).toEqual([shiftId]);
  expect(pickIds(await searchShifts(provider, { role: 'assistant' }))).toEqual([assistantShiftId]);
});

test("the date range includes both ends, by the branch's date", async ({ office, provider }) => {
  // These hours are on the next date in UTC.
  const eveningHours = { arrivalTime: '20:00', startTime: '20:00', endTime: '23:00' };
  for (const date of listDates('2027-03-02', '2027-03-05')) await postShift(office, date, eveningHours);

  const listings = await searchShifts(provider, { fromDate: '2027-03-03', toDate: '2027-03-04' });

  expect(listings).toMatchObject([{ localDate: '2027-03-03' }, { localDate: '2027-03-04' }]);
});

test('paging through equal start times skips nothing when a listed shift closes', async ({
  server,
  office,
  provider,
}) => {
  const offices = [office, await server.createOffice({ address: createAddressAtMiles(server, 24) })];
  const shiftIds = await Promise.all(
    Array.from({ length: PAGE_SIZE + 2 }, (_, index) => postShift(offices[index % 2]!, NEXT_MONDAY)),
  );

  const firstPage = await provider.call(marketplaceApi.searchShifts, {});
  await cancelAsOffice(office, firstPage.items.find(({ officeId }) => officeId === office.officeId)!.id);
  const lastPage = await provider.call(marketplaceApi.searchShifts, { cursor: firstPage.nextCursor! });

  expect(pickIds([...firstPage.items, ...lastPage.items]).toSorted()).toEqual(shiftIds.toSorted());
  expect(lastPage.nextCursor).toBeNull();
});

test("short notice follows each branch's own date", async ({ server }) => {
  server.clock.setTime('2027-03-10T05:30:00Z');
  const covington = { street: '1 Sample St', city: 'Covington', state: 'IN', zip: '47932' };
  const danville = { street: '2 Sample St', city: 'Danville', state: 'IL', zip: '61832' };
  for (const address of [covington, danville]) await postShift(await server.createOffice({ address }), '2027-03-10');

  expect(await searchShifts(await server.createProvider({ address: danville }))).toMatchObject([
    { address: covington, isShortNotice: true },
    { address: danville, isShortNotice: false },
  ]);
});

test('a shift is listed until its end', async ({ server, provider, shiftId }) => {
  setAustinTime(server, NEXT_MONDAY, '16:59');
  expect(pickIds(await searchShifts(provider))).toEqual([shiftId]);

  setAustinTime(server, NEXT_MONDAY, '17:00');
  expect(await searchShifts(provider)).toEqual([]);
});

test("a shift clashes when its arrival is before a booking's end", async ({ office, provider, shiftId }) => {
  await bookShift(office, provider, shiftId);
  await postShift(office, NEXT_MONDAY, { arrivalTime: '16:59', startTime: '17:00', endTime: '20:00' });
  await postShift(office, NEXT_MONDAY, { arrivalTime: '17:00', startTime: '17:15', endTime: '20:00' });

  expect(await searchShifts(provider)).toMatchObject([{ hasClash: true }, { hasClash: false }]);
});

test("a shift's detail shows its branch's software, parking and dress notes", async ({ server, provider }) => {
  const branch = { software: ['Dentrix' as const], parkingNotes: 'Free lot', dressNotes: 'Navy scrubs' };
  const shiftId = await postShift(await server.createOffice(branch), NEXT_MONDAY);

  expect(await getProviderShift(provider, shiftId)).toMatchObject({ branch });
});
