import { DAY_MS, MINUTE_MS } from '@dental-shifts/domain/duration';
import { listDates } from '@dental-shifts/domain/local-date';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { expect } from 'vitest';
import { type Account } from '../../dev/fixtures/accounts';
import { bookShift, postSeries, postShift } from '../../dev/fixtures/shifts';
import { test } from '../support/api-test';
import { createAddressAtMiles } from '../support/booking-steps';
import { NEXT_MONDAY, TOMORROW, type TestServer } from '../support/test-server';

const TWO_DATES = [TOMORROW, NEXT_MONDAY];

async function getRateRange(viewer: Account, branchId: string) {
  const { range } = await viewer.call(shiftsApi.getRateRange, { branchId, role: 'hygienist' });
  return range;
}

/** Creates one office per rate, which posts `dates` at that rate. */
function postMarketRates(server: TestServer, ratesCents: number[], dates = TWO_DATES) {
  return Promise.all(
    ratesCents.map(async (rateCents) => postSeries(await server.createOffice(), dates, { rateCents })),
  );
}

test('both sides see the same middle range from the tenth shift on', async ({ server, office, provider }) => {
  await postMarketRates(server, [40_00, 48_00, 56_00, 90_00]);
  await postShift(office, TOMORROW);
  expect(await getRateRange(office, office.branchId)).toBeNull();

  await postShift(office, NEXT_MONDAY);

  expect(await getRateRange(office, office.branchId)).toEqual({ lowCents: 48_00, highCents: 56_00 });
  expect(await getRateRange(provider, office.branchId)).toEqual({ lowCents: 48_00, highCents: 56_00 });
});

test('four offices give no range, however many shifts they post', async ({ server, office }) => {
  await postMarketRates(server, [40_00, 48_00, 56_00, 90_00], listDates(TOMORROW, NEXT_MONDAY));

  expect(await getRateRange(office, office.branchId)).toBeNull();
});

test('a long series counts as one rate', async ({ server, office }) => {
  await postMarketRates(server, [40_00, 48_00, 50_00, 56_00]);

  await postSeries(office, listDates(TOMORROW, '2027-04-30'), { rateCents: 90_00 });

  expect(await getRateRange(office, office.branchId)).toEqual({ lowCents: 48_00, highCents: 56_00 });
});

test('negotiated rates, other roles and distant offices do not enter the range', async ({
  server,
  office,
  provider,
}) => {
  await postMarketRates(server, [50_00, 50_00, 50_00, 50_00]);
  const threeDates = listDates(TOMORROW, '2027-03-04');
  for (const shiftId of await postSeries(office, threeDates))
    await bookShift(office, provider, shiftId, { rateCents: 99_00 });
  await postSeries(office, threeDates, { role: 'dentist', rateCents: 99_00 });
  await postSeries(await server.createOffice({ address: createAddressAtMiles(server, 26) }), threeDates, {
    rateCents: 99_00,
  });

  expect(await getRateRange(office, office.branchId)).toEqual({ lowCents: 50_00, highCents: 50_00 });
});

test('a posted rate counts for 90 days', async ({ server }) => {
  await postMarketRates(server, [40_00, 48_00, 50_00, 56_00, 90_00]);

  server.clock.advanceBy(90 * DAY_MS);
  const office = await server.createOffice();
  expect(await getRateRange(office, office.branchId)).not.toBeNull();

  server.clock.advanceBy(MINUTE_MS);
  expect(await getRateRange(office, office.branchId)).toBeNull();
});
