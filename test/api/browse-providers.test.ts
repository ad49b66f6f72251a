import { browseApi } from '@dental-shifts/domain/browse/api';
import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { PAGE_SIZE } from '@dental-shifts/domain/paging';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { expect } from 'vitest';
import { AUSTIN_ADDRESS, type Account, type OfficeAccount } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, postShift } from '../../dev/fixtures/shifts';
import { test } from '../support/api-test';
import {
  addFavorite,
  cancelAsProvider,
  createAddressAtMiles,
  runSweepsAt,
  setAvailability,
} from '../support/booking-steps';
import { pickIds } from '../support/results';
import { NEXT_MONDAY, TODAY, TOMORROW } from '../support/test-server';
import { ROUND_ROCK_ADDRESS } from './fixtures/addresses';

/** Its ZIP's center is 74 miles from the default branch. */
const SAN_ANTONIO_ADDRESS = { ...AUSTIN_ADDRESS, city: 'San Antonio', zip: '78205' };

function searchProviders(office: OfficeAccount, filters = {}) {
  return office.call(browseApi.searchProviders, { branchId: office.branchId, maxMiles: 25, ...filters });
}

function getProvider(office: OfficeAccount, provider: Account) {
  return office.call(browseApi.getProvider, { branchId: office.branchId, providerId: provider.id });
}

test('the search lists verified providers of the role within the distance, nearest first', async ({
  server,
  office,
}) => {
  const [roundRock, austin] = await Promise.all([
    server.createProvider({ address: ROUND_ROCK_ADDRESS }),
    server.createProvider(),
    server.createProvider({ address: SAN_ANTONIO_ADDRESS }),
    server.createProvider({ role: 'dentist' }),
    server.createProvider({ isVerified: false }),
  ]);

  const { items } = await searchProviders(office, { role: 'hygienist' });

  expect(items).toMatchObject([
    { id: austin.id, distanceMiles: 0 },
    { id: roundRock.id, distanceMiles: 17 },
  ]);
});

test('the search pages through providers at the same distance', async ({ server, office }) => {
  const providers = await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => server.createProvider()));

  const firstPage = await searchProviders(office);
  const lastPage = await searchProviders(office, { cursor: firstPage.nextCursor });

  expect(pickIds([...firstPage.items, ...lastPage.items]).toSorted()).toEqual(pickIds(providers).toSorted());
  expect(lastPage.nextCursor).toBeNull();
});

test("a profile shows only the public fields, with the distance from the ZIP's center", async ({ server, office }) => {
  const provider = await server.createProvider({ address: createAddressAtMiles(server, 3) });
  await provider.call(providersApi.setExperience, { software: ['Dentrix'], skills: ['Laser'], experienceYears: 7 });

  expect(await getProvider(office, provider)).toEqual({
    id: provider.id,
    fullName: 'Hana Sample',
    role: 'hygienist',
    verifiedStates: ['TX'],
    reliability: 100,
    completedShiftCount: 0,
    rating: null,
    distanceMiles: 0,
    isFavorite: false,
    software: ['Dentrix'],
    skills: ['Laser'],
    experienceYears: 7,
  });
});

test('an unverified provider can be neither read nor made a favorite', async ({ server, office }) => {
  const provider = await server.createProvider({ isVerified: false });

  await expect(getProvider(office, provider)).rejects.toMatchObject({ code: 'notFound' });
  await expect(addFavorite(office, provider)).rejects.toMatchObject({ code: 'notFound' });
});

test("a provider is in one office's favorites until it unmarks them", async ({ server, office, provider }) => {
  await addFavorite(await server.createOffice(), provider);

  await addFavorite(office, provider);
  expect(await searchProviders(office, { list: 'favorites' })).toMatchObject({
    items: [{ id: provider.id, isFavorite: true }],
  });

  await office.call(browseApi.setFavorite, { providerId: provider.id, isFavorite: false });
  expect(await searchProviders(office, { list: 'favorites' })).toMatchObject({ items: [] });
});

test('suggestions omit whoever cannot or will not work the shift', async ({ server, office, provider, shiftId }) => {
  const [booked, onDayOff, offOnMondays, expensive, blocked, applicant] = await Promise.all([
    ...Array.from({ length: 6 }, () => server.createProvider()),
    server.createProvider({ license: { state: 'OK' } }),
    server.createProvider({ address: SAN_ANTONIO_ADDRESS }),
  ]);
  await bookShift(office, booked!, await postShift(office, NEXT_MONDAY));
  await setAvailability(onDayOff!, { daysOff: [NEXT_MONDAY] });
  await setAvailability(offOnMondays!, { workWeekdays: [0, 2, 3, 4, 5, 6] });
  await setAvailability(expensive!, { minRateCents: 50_01 });
  await blocked!.call(moderationApi.blockCounterpart, { counterpartId: office.officeId });
  await applyToShift(applicant!, shiftId);
  await setAvailability(provider, { workWeekdays: [1], daysOff: [TOMORROW], minRateCents: 50_00 });

  expect(await office.call(browseApi.suggestProviders, { shiftId })).toMatchObject([{ provider: { id: provider.id } }]);
});

test('suggestions rank by favorite, past work, reliability and distance', async ({ server, office, shiftId }) => {
  const [unreliable, distant, nearby, returning, favorite] = await Promise.all([
    server.createProvider(),
    server.createProvider({ address: ROUND_ROCK_ADDRESS }),
    server.createProvider(),
    server.createProvider({ address: ROUND_ROCK_ADDRESS }),
    server.createProvider({ address: ROUND_ROCK_ADDRESS }),
  ]);
  await addFavorite(office, favorite);
  const pastShiftId = await postShift(office, TODAY);
  await cancelAsProvider(unreliable, await bookShift(office, unreliable, pastShiftId));
  await bookShift(office, returning, pastShiftId);
  await runSweepsAt(server, TODAY, '19:00');

  expect(await office.call(browseApi.suggestProviders, { shiftId })).toMatchObject([
    { provider: { id: favorite.id, isFavorite: true } },
    { provider: { id: returning.id }, workedHereCount: 1 },
    { provider: { id: nearby.id, distanceMiles: 0 } },
    { provider: { id: distant.id, distanceMiles: 17 } },
    { provider: { id: unreliable.id, reliability: 80 } },
  ]);
});
