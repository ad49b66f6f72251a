import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { expect } from 'vitest';
import { applyToShift, bookShift, postSeries } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { getProfile, getProviderShift, runSweepsAt } from '../support/booking-steps';
import { NEXT_MONDAY, TODAY, TOMORROW, type TestServer } from '../support/test-server';

const SWEPT_TABLES = [
  'shifts',
  'applications',
  'bookings',
  'providers',
  'reliabilityChanges',
  'officeRecords',
  'notifications',
] as const;

function readSweptTables({ db }: TestServer) {
  return Promise.all(SWEPT_TABLES.map(async (table) => new Set(await db.selectFrom(table).selectAll().execute())));
}

test('a booking completes 2 hours after its agreed end', async ({ server, office, provider, shiftId }) => {
  await bookShift(office, provider, shiftId, { endTime: '18:00' });

  await runSweepsAt(server, NEXT_MONDAY, '19:59');
  expect(await getProviderShift(provider, shiftId)).toMatchObject({ status: 'filled' });

  await runSweepsAt(server, NEXT_MONDAY, '20:00');
  expect(await getProviderShift(provider, shiftId)).toMatchObject({
    status: 'completed',
    officeRecord: { completedShiftCount: 1 },
  });
  expect(await getProfile(provider)).toMatchObject({ completedShiftCount: 1, reliability: 100 });
});

test('an open shift expires at its end', async ({ server, shiftId }) => {
  // The API derives the status from the time, so only the row shows what the sweep did.
  const statusQuery = server.db.selectFrom('shifts').select('status').where('id', '=', shiftId);

  await runSweepsAt(server, NEXT_MONDAY, '16:59');
  expect(await statusQuery.execute()).toEqual([{ status: 'open' }]);

  await runSweepsAt(server, NEXT_MONDAY, '17:00');
  expect(await statusQuery.execute()).toEqual([{ status: 'expired' }]);
});

test("an application is stale 24 hours after its shift's end, however late the expiry ran", async ({
  server,
  provider,
  shiftId,
}) => {
  await applyToShift(provider, shiftId);

  await runSweepsAt(server, '2027-03-09', '16:59');
  expect(await getProviderShift(provider, shiftId)).toMatchObject({ application: { status: 'pending' } });

  await runSweepsAt(server, '2027-03-09', '17:00');
  expect(await getProviderShift(provider, shiftId)).toMatchObject({ application: { status: 'stale' } });
});

test('a counter is stale 24 hours after its shift was deleted', async ({ server, office, provider, shiftId }) => {
  await applyToShift(provider, shiftId, { rateCents: 55_00 });
  await office.call(shiftsApi.deleteShifts, { shifts: [{ shiftId }] });

  await runSweepsAt(server, TOMORROW, '05:59');
  expect(await getProviderShift(provider, shiftId)).toMatchObject({ application: { status: 'countered' } });

  await runSweepsAt(server, TOMORROW, '06:00');
  expect(await getProviderShift(provider, shiftId)).toMatchObject({ application: { status: 'stale' } });
});

test('running the sweeps a second time changes nothing', async ({ server, office, provider }) => {
  const [bookedId, unfilledId] = await postSeries(office, [TODAY, TOMORROW]);
  await bookShift(office, provider, bookedId!);
  await applyToShift(provider, unfilledId!);

  // Completion and expiry are due on the first date, and staleness and the rating reminder on the second.
  for (const date of [TOMORROW, NEXT_MONDAY]) {
    const rowsBefore = await readSweptTables(server);
    await runSweepsAt(server, date, '19:00');
    const rowsAfterFirstRun = await readSweptTables(server);
    await server.runSweeps();

    expect(rowsAfterFirstRun).not.toEqual(rowsBefore);
    expect(await readSweptTables(server)).toEqual(rowsAfterFirstRun);
  }
});
