import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { ratingsApi } from '@dental-shifts/domain/ratings/api';
import { expect } from 'vitest';
import { SAMPLE_PASSWORD, type Account } from '../../dev/fixtures/accounts';
import { bookShift, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems, listNotifiedNames } from '../support/bell-items';
import { getProfile, getProviderShift, runSweepsAt, setAustinTime } from '../support/booking-steps';
import { NEXT_MONDAY, TODAY } from '../support/test-server';

function rateCounterpart(rater: Account, bookingId: string, stars: number) {
  return rater.call(ratingsApi.rateCounterpart, { bookingId, stars });
}

test("each side's rating is the average of the stars that it received", async ({
  server,
  office,
  provider,
  shiftId,
  bookingId,
}) => {
  const earlierBookingId = await bookShift(office, provider, await postShift(office, TODAY));
  await runSweepsAt(server, NEXT_MONDAY, '19:00');

  await rateCounterpart(office, earlierBookingId, 5);
  await rateCounterpart(office, bookingId, 4);
  await rateCounterpart(provider, bookingId, 3);

  expect(await getProfile(provider)).toMatchObject({ rating: { average: 4.5, count: 2 } });
  expect(await getProviderShift(provider, shiftId)).toMatchObject({
    officeRecord: { rating: { average: 3, count: 1 } },
  });
});

test('a shift cannot be rated before it completes', async ({ office, bookingId }) => {
  await expect(rateCounterpart(office, bookingId, 5)).rejects.toThrow('You can rate once the shift has completed.');
});

test('an owner and a delegate share one rating per shift', async ({ server, office, bookingId }) => {
  const delegate = await server.createDelegate(office);
  await runSweepsAt(server, NEXT_MONDAY, '19:00');

  await rateCounterpart(office, bookingId, 5);

  await expect(rateCounterpart(delegate, bookingId, 1)).rejects.toThrow('This shift was already rated.');
  expect(await delegate.call(bookingsApi.getBooking, { bookingId })).toMatchObject({ ownStars: 5, actions: [] });
});

test('a reminder goes at completion, and once two days later to the side that has not rated', async ({
  server,
  office,
  provider,
  bookingId,
}) => {
  const listRemindedNames = () => listNotifiedNames({ office, provider }, 'ratingReminder');
  await runSweepsAt(server, NEXT_MONDAY, '19:00');
  await rateCounterpart(office, bookingId, 5);

  await runSweepsAt(server, '2027-03-10', '18:59');
  expect(await listRemindedNames()).toEqual(['office', 'provider']);

  await runSweepsAt(server, '2027-03-10', '19:00');
  expect(await listRemindedNames()).toEqual(['office', 'provider', 'provider']);

  await runSweepsAt(server, '2027-03-20', '19:00');
  expect(await listRemindedNames()).toEqual(['office', 'provider', 'provider']);
});

test('nobody is reminded to rate a provider who deleted their account', async ({
  server,
  office,
  provider,
  bookingId,
}) => {
  setAustinTime(server, NEXT_MONDAY, '17:00');
  await provider.call(accountsApi.deleteAccount, { password: SAMPLE_PASSWORD });

  await runSweepsAt(server, NEXT_MONDAY, '19:00');

  expect(await office.call(bookingsApi.getBooking, { bookingId })).toMatchObject({ status: 'completed' });
  expect(await listBellItems(office, 'ratingReminder')).toEqual([]);
});
