import { randomUUID } from 'node:crypto';
import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { addDays, listDates } from '@dental-shifts/domain/local-date';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { expect } from 'vitest';
import { type OfficeAccount } from '../../dev/fixtures/accounts';
import { applyToShift, postSeries, postShift } from '../../dev/fixtures/shifts';
import { test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import {
  bookSeries,
  cancelAsOffice,
  cancelAsProvider,
  getOfficeShift,
  getProviderShift,
} from '../support/booking-steps';
import { pickIds } from '../support/results';
import { NEXT_MONDAY } from '../support/test-server';

const DATES = listDates(NEXT_MONDAY, '2027-03-11');

function toFirstVersions(shiftIds: string[]) {
  return shiftIds.map((shiftId) => ({ shiftId, shiftVersion: 1 }));
}

async function getSeriesId(office: OfficeAccount, shiftIds: string[]) {
  const { seriesId } = await getOfficeShift(office, shiftIds[0]!);
  return seriesId!;
}

test("a series of 60 dates is one listing, so it does not bury another office's shift", async ({
  server,
  office,
  provider,
}) => {
  const shiftIds = await postSeries(office, listDates(NEXT_MONDAY, addDays(NEXT_MONDAY, 59)));
  const otherShiftId = await postShift(await server.createOffice(), '2027-04-30');

  const { items } = await provider.call(marketplaceApi.searchShifts, {});

  expect(items).toMatchObject([
    { id: shiftIds[0], laterDateCount: 59 },
    { id: otherShiftId, laterDateCount: 0 },
  ]);
  expect(pickIds(await provider.call(marketplaceApi.listSeriesDates, { seriesId: items[0]!.seriesId! }))).toEqual(
    shiftIds,
  );
});

test('a series is listed under its first open date within the date filter', async ({ office, provider }) => {
  const shiftIds = await postSeries(office, listDates('2027-03-08', '2027-03-12'));
  await cancelAsOffice(office, shiftIds[1]!);

  const { items } = await provider.call(marketplaceApi.searchShifts, { fromDate: '2027-03-09', toDate: '2027-03-11' });

  expect(items).toMatchObject([{ localDate: '2027-03-10', laterDateCount: 1 }]);
});

test('applying to several dates gives a result for each, and the office one bell item', async ({
  office,
  provider,
}) => {
  const shiftIds = await postSeries(office, DATES);
  await cancelAsOffice(office, shiftIds[1]!);

  const { results } = await provider.call(hiringApi.applyToShifts, { shifts: toFirstVersions(shiftIds) });

  expect(results.map(({ error }) => error)).toEqual([null, 'This shift was cancelled.', null, null]);
  expect(await listBellItems(office, 'applicationReceived')).toMatchObject([
    { body: expect.stringContaining('and 2 more dates') },
  ]);
});

test('withdrawing from several dates gives a result for each, and the office one bell item', async ({
  office,
  provider,
}) => {
  const shifts = toFirstVersions(await postSeries(office, DATES));
  await provider.call(hiringApi.applyToShifts, { shifts: shifts.slice(1) });

  const { results } = await provider.call(applicationsApi.withdrawApplications, { shifts });

  expect(results.map(({ error }) => error)).toEqual([
    expect.stringContaining('no application waiting'),
    null,
    null,
    null,
  ]);
  expect(await listBellItems(office, 'applicationWithdrawn')).toMatchObject([
    { body: expect.stringContaining('and 2 more dates') },
  ]);
});

test('the office sees first who covers the most dates', async ({ server, office, provider }) => {
  const shiftIds = await postSeries(office, DATES);
  const laterApplicant = await server.createProvider();
  await applyToShift(provider, shiftIds[0]!);
  server.clock.advanceBy(MINUTE_MS);
  await laterApplicant.call(hiringApi.applyToShifts, { shifts: toFirstVersions(shiftIds.slice(2)) });

  const seriesId = await getSeriesId(office, shiftIds);

  expect(await office.call(applicationsApi.listSeriesApplicants, { seriesId })).toMatchObject([
    { provider: { id: laterApplicant.id }, applications: [{ localDate: DATES[2] }, { localDate: DATES[3] }] },
    { provider: { id: provider.id }, applications: [{ localDate: DATES[0] }] },
  ]);
});

test('confirming several dates gives a result for each, and the same results on a retry', async ({
  office,
  provider,
}) => {
  const shiftIds = await postSeries(office, DATES);
  const shifts = await Promise.all(shiftIds.map((shiftId) => applyToShift(provider, shiftId)));
  await provider.call(applicationsApi.withdrawApplication, { shiftId: shiftIds[1]! });
  const requestId = randomUUID();

  const { results } = await office.call(hiringApi.confirmApplicants, { shifts }, { requestId });

  expect(results.map(({ error }) => error)).toEqual([
    null,
    expect.stringContaining('no longer an applicant'),
    null,
    null,
  ]);
  expect(await office.call(hiringApi.confirmApplicants, { shifts }, { requestId })).toEqual({ results });
  expect(await listBellItems(provider, 'bookingConfirmed')).toMatchObject([
    { body: expect.stringContaining('and 2 more dates') },
  ]);
});

test('a date that the provider cancels reopens alone', async ({ office, provider }) => {
  const shiftIds = await bookSeries(office, provider, DATES);
  const { bookingId, seriesId } = await getProviderShift(provider, shiftIds[2]!);

  await cancelAsProvider(provider, bookingId!);

  const shifts = await office.call(shiftsApi.listSeriesShifts, { seriesId: seriesId! });
  expect(shifts.map(({ status }) => status)).toEqual(['filled', 'filled', 'open', 'filled']);
});

test('the office cancels several dates with one notice to the provider', async ({ office, provider }) => {
  const shiftIds = await bookSeries(office, provider, DATES);
  const seriesId = await getSeriesId(office, shiftIds);
  const [firstShift, ...laterShifts] = await office.call(shiftsApi.listSeriesShifts, { seriesId });

  await office.call(bookingsApi.cancelShifts, {
    shifts: laterShifts.map(({ id, version }) => ({ shiftId: id, shiftVersion: version })),
  });

  expect(await office.call(shiftsApi.listSeriesShifts, { seriesId })).toEqual([firstShift]);
  expect(await listBellItems(provider, 'bookingCancelled')).toMatchObject([
    { body: expect.stringContaining('and 2 more dates') },
  ]);
});
