import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { expect } from 'vitest';
import { postSeries, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems, listNotifiedNames } from '../support/bell-items';
import { addFavorite, createAddressAtMiles, setAustinTime, setAvailability } from '../support/booking-steps';
import { NEXT_MONDAY, TODAY, TOMORROW } from '../support/test-server';

test('a shift for today alerts the eligible providers within 25 miles', async ({ server, office }) => {
  const [nearby, distant, unverified, dentist, blocked] = await Promise.all([
    server.createProvider({ address: createAddressAtMiles(server, 24.9) }),
    server.createProvider({ address: createAddressAtMiles(server, 25.1) }),
    server.createProvider({ isVerified: false }),
    server.createProvider({ role: 'dentist' }),
    server.createProvider(),
  ]);
  await blocked.call(moderationApi.blockCounterpart, { counterpartId: office.officeId });

  await postShift(office, TODAY);

  expect(await listNotifiedNames({ nearby, distant, unverified, dentist, blocked }, 'shiftPosted')).toEqual(['nearby']);
});

test('a shift for tomorrow alerts nearby providers only if it starts within 24 hours', async ({
  server,
  office,
  provider,
}) => {
  setAustinTime(server, TODAY, '08:00');

  await postShift(office, TOMORROW, { startTime: '08:01' });
  const urgentShiftId = await postShift(office, TOMORROW, { startTime: '08:00' });

  expect(await listBellItems(provider, 'shiftPosted')).toMatchObject([{ shiftId: urgentShiftId }]);
});

test('a favorite hears of any new shift, at any distance', async ({ server, office }) => {
  const favorite = await server.createProvider({ address: createAddressAtMiles(server, 60) });
  await addFavorite(office, favorite);

  const shiftId = await postShift(office, NEXT_MONDAY);

  expect(await listBellItems(favorite, 'shiftPosted')).toMatchObject([{ shiftId }]);
});

test('a provider who asks for every match hears only of the shifts that fit', async ({ server, office, provider }) => {
  await setAvailability(provider, {
    alertsOnEveryMatch: true,
    workWeekdays: [1],
    daysOff: ['2027-03-15'],
    minRateCents: 50_00,
  });
  const distantOffice = await server.createOffice({ address: createAddressAtMiles(server, 26) });

  await postShift(office, '2027-03-09');
  await postShift(office, '2027-03-15');
  await postShift(office, NEXT_MONDAY, { rateCents: 49_99 });
  await postShift(distantOffice, NEXT_MONDAY);
  const matchingShiftId = await postShift(office, NEXT_MONDAY);

  expect(await listBellItems(provider, 'shiftPosted')).toMatchObject([{ shiftId: matchingShiftId }]);
});

test('a series is one alert, also for a provider with three reasons to get it', async ({ office, provider }) => {
  await addFavorite(office, provider);
  await setAvailability(provider, { alertsOnEveryMatch: true });

  await postSeries(office, [TODAY, TOMORROW, NEXT_MONDAY]);

  expect(await listBellItems(provider, 'shiftPosted')).toMatchObject([{ title: '3 new shifts at Lakeview Dental' }]);
});
