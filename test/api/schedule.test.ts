import { listDates } from '@dental-shifts/domain/local-date';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { scheduleApi } from '@dental-shifts/domain/schedule/api';
import { expect } from 'vitest';
import { type Account } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, postSeries, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { bookSeries, cancelAsProvider, setAustinTime } from '../support/booking-steps';
import { pickIds } from '../support/results';
import { TODAY } from '../support/test-server';

async function listUpcomingIds(provider: Account, list: 'booked' | 'applied' | 'pinged') {
  const { items } = await provider.call(scheduleApi.listUpcomingShifts, { list });
  return pickIds(items);
}

test('a month lists every booking and pending application of its local dates', async ({ office, provider }) => {
  const eveningHours = { arrivalTime: '19:30', startTime: '19:30', endTime: '22:00' };
  await bookShift(office, provider, await postShift(office, '2027-03-31', eveningHours), { rateCents: 60_00 });
  await bookShift(office, provider, await postShift(office, '2027-03-31'));
  await bookShift(office, provider, await postShift(office, '2027-04-01'));
  await applyToShift(provider, await postShift(office, '2027-03-01'));

  expect(await provider.call(scheduleApi.listMonthShifts, { date: '2027-03-15' })).toMatchObject([
    { localDate: '2027-03-01', status: 'open', application: { status: 'pending' } },
    { localDate: '2027-03-31', status: 'filled', terms: { startTime: '08:00' } },
    { localDate: '2027-03-31', status: 'filled', terms: { startTime: '19:30', rateCents: 60_00 } },
  ]);
});

test('a month omits cancelled bookings and applications to closed shifts', async ({
  server,
  office,
  provider,
  bookingId,
}) => {
  await cancelAsProvider(provider, bookingId);
  await applyToShift(provider, await postShift(office, TODAY));

  setAustinTime(server, TODAY, '17:00');

  expect(await provider.call(scheduleApi.listMonthShifts, { date: TODAY })).toEqual([]);
});

test('the upcoming lists separate bookings, applications and pings that have not ended', async ({
  server,
  office,
  provider,
}) => {
  const [endedId, bookedId, appliedId, pingedId] = await postSeries(office, listDates(TODAY, '2027-03-04'));
  await bookShift(office, provider, endedId!);
  await bookShift(office, provider, bookedId!);
  await applyToShift(provider, appliedId!);
  await office.call(pingsApi.sendPings, { shiftId: pingedId!, providerIds: [provider.id] });

  setAustinTime(server, TODAY, '17:00');

  expect(await listUpcomingIds(provider, 'booked')).toEqual([bookedId]);
  expect(await listUpcomingIds(provider, 'applied')).toEqual([appliedId]);
  expect(await listUpcomingIds(provider, 'pinged')).toEqual([pingedId]);
});

test('a grouped series represents only the dates that the provider applied to', async ({ office, provider }) => {
  const [, firstAppliedId, , lastAppliedId] = await postSeries(office, listDates(TODAY, '2027-03-05'));
  await applyToShift(provider, firstAppliedId!);
  await applyToShift(provider, lastAppliedId!);

  const { items } = await provider.call(scheduleApi.listUpcomingShifts, { list: 'applied', groupBy: 'series' });

  expect(items).toMatchObject([{ id: firstAppliedId, laterDateCount: 1 }]);
});

test('bookings are never grouped', async ({ office, provider }) => {
  await bookSeries(office, provider, ['2027-03-02', '2027-03-03']);

  const { items } = await provider.call(scheduleApi.listUpcomingShifts, { list: 'booked', groupBy: 'series' });

  expect(items).toMatchObject([{ laterDateCount: 0 }, { laterDateCount: 0 }]);
});
