import { officesApi } from '@dental-shifts/domain/offices/api';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { expect } from 'vitest';
import { AUSTIN_ADDRESS, type OfficeAccount } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import {
  getOfficeShift,
  getProviderShift,
  listCalendarEvents,
  runSweepsAt,
  setAustinTime,
} from '../support/booking-steps';
import { connectCalendar } from '../support/google-consent';
import { NEXT_MONDAY, TODAY } from '../support/test-server';
import { ROUND_ROCK_ADDRESS, TULSA_ADDRESS } from './fixtures/addresses';

const NEARBY_ADDRESS = { ...AUSTIN_ADDRESS, street: '90 Other St' };
const EL_PASO_ADDRESS = { street: '3 Example Way', city: 'El Paso', state: 'TX', zip: '79901' };

async function addBranch(office: OfficeAccount, fields = {}) {
  const input = { name: 'Oak Branch', address: ROUND_ROCK_ADDRESS, ...fields };
  return (await office.call(officesApi.addBranch, input)).branchId;
}

function editFirstBranch({ call, branchId }: OfficeAccount, fields: object) {
  return call(officesApi.editBranch, { branchId, name: 'Maple Branch', address: AUSTIN_ADDRESS, ...fields });
}

async function listBranches(office: OfficeAccount) {
  return (await office.call(officesApi.getOffice, {})).branches;
}

test("a shift carries its own branch's name and address", async ({ office }) => {
  const shiftId = await postShift(office, NEXT_MONDAY, { branchId: await addBranch(office) });

  expect(await getOfficeShift(office, shiftId)).toMatchObject({
    branchName: 'Oak Branch',
    address: ROUND_ROCK_ADDRESS,
  });
});

test("contact details in a branch's notes are masked", async ({ office }) => {
  await editFirstBranch(office, { parkingNotes: 'Gate: call 512-555-0142', dressNotes: 'Ask hr@example.com' });

  expect(await listBranches(office)).toMatchObject([
    { parkingNotes: 'Gate: call ••••••••••', dressNotes: 'Ask ••••••••••' },
  ]);
});

test('a new address updates future shifts and tells those booked', async ({ office, provider, shiftId }) => {
  await bookShift(office, provider, shiftId);

  await editFirstBranch(office, { address: NEARBY_ADDRESS });

  expect(await getProviderShift(provider, shiftId)).toMatchObject({ address: NEARBY_ADDRESS });
  expect(await listBellItems(provider, 'shiftChanged')).toMatchObject([{ title: 'Your shift moved to 90 Other St' }]);
});

test('a new address updates the calendar event', async ({ server, office, provider, shiftId }) => {
  await connectCalendar(provider);
  await bookShift(office, provider, shiftId);
  await server.drainJobs();

  await editFirstBranch(office, { address: NEARBY_ADDRESS });

  expect(await listCalendarEvents(server)).toMatchObject([{ location: '90 Other St, Austin, TX 78701' }]);
});

test('a completed shift keeps the address that it had', async ({ server, office, provider }) => {
  const shiftId = await postShift(office, TODAY);
  await bookShift(office, provider, shiftId);
  await runSweepsAt(server, TODAY, '19:00');

  await editFirstBranch(office, { address: ROUND_ROCK_ADDRESS });

  expect(await getOfficeShift(office, shiftId)).toMatchObject({
    status: 'completed',
    address: AUSTIN_ADDRESS,
  });
});

test.for([
  { name: 'over 5 miles', fields: { address: ROUND_ROCK_ADDRESS } },
  { name: 'to another time zone', fields: { timeZone: 'America/Denver' } },
])('a branch with a booking cannot move $name', async ({ fields }, { office, provider, shiftId }) => {
  await bookShift(office, provider, shiftId);

  await expect(editFirstBranch(office, fields)).rejects.toThrow('This branch has bookings');

  expect(await listBranches(office)).toMatchObject([{ address: AUSTIN_ADDRESS, timeZone: 'America/Chicago' }]);
});

test('a branch with a booking cannot move across the street into another state', async ({ server, provider }) => {
  const address = { street: '1 State Line Ave', city: 'Texarkana', state: 'TX', zip: '75501' };
  server.standIns.geocoder.coordinatesByStreet.set(address.street, { latitude: 33.425, longitude: -94.043 });
  const office = await server.createOffice({ address });
  await bookShift(office, provider, await postShift(office, NEXT_MONDAY));

  await expect(editFirstBranch(office, { address: { ...address, state: 'AR', zip: '71854' } })).rejects.toThrow(
    'This branch has bookings',
  );
});

test("a distant move withdraws the applications to the branch's open shifts", async ({ office, provider, shiftId }) => {
  await applyToShift(provider, shiftId);

  await editFirstBranch(office, { address: ROUND_ROCK_ADDRESS });

  expect(await getProviderShift(provider, shiftId)).toMatchObject({
    application: { status: 'withdrawn', endReason: 'shiftChanged' },
  });
});

test("a move to another state ends the pings for the branch's open shifts", async ({ office, provider, shiftId }) => {
  await office.call(pingsApi.sendPings, { shiftId, providerIds: [provider.id] });

  await editFirstBranch(office, { address: TULSA_ADDRESS });

  expect(await office.call(pingsApi.listPings, {})).toMatchObject({ items: [{ status: 'ignored' }] });
});

test('an open shift keeps its clock times when its branch changes time zone', async ({ office, shiftId }) => {
  await editFirstBranch(office, { address: EL_PASO_ADDRESS });

  expect(await getOfficeShift(office, shiftId)).toMatchObject({
    terms: { startTime: '08:00' },
    startsAt: '2027-03-08T15:00:00.000Z',
  });
});

test('an edit that leaves the address alone keeps a corrected time zone', async ({ server }) => {
  const office = await server.createOffice({ timeZone: 'America/Denver' });

  await editFirstBranch(office, { name: 'Elm Branch' });

  expect(await listBranches(office)).toMatchObject([{ name: 'Elm Branch', timeZone: 'America/Denver' }]);
});

test("the deletion preview counts only that branch's shifts and bookings", async ({ office, provider }) => {
  await postShift(office, NEXT_MONDAY, { branchId: await addBranch(office) });
  await postShift(office, NEXT_MONDAY);
  await bookShift(office, provider, await postShift(office, NEXT_MONDAY));

  const counts = await office.call(officesApi.previewBranchDeletion, { branchId: office.branchId });

  expect(counts).toEqual({ openShiftCount: 1, bookingCount: 1 });
});

test('deleting a branch cancels both of its filled shifts and notifies both providers', async ({ server, office }) => {
  await addBranch(office);
  const bookings = [
    { provider: await server.createProvider(), shiftId: await postShift(office, NEXT_MONDAY) },
    { provider: await server.createProvider(), shiftId: await postShift(office, NEXT_MONDAY) },
  ];
  for (const { provider, shiftId } of bookings) await bookShift(office, provider, shiftId);

  await office.call(officesApi.deleteBranch, { branchId: office.branchId });

  expect(await listBranches(office)).toMatchObject([{ name: 'Oak Branch' }]);
  for (const { provider, shiftId } of bookings) {
    expect(await getProviderShift(provider, shiftId)).toMatchObject({ status: 'cancelled' });
    expect(await listBellItems(provider, 'bookingCancelled')).toMatchObject([{ shiftId }]);
  }
});

test('deleting a branch leaves a shift under way to run its course', async ({ server, office, provider }) => {
  await addBranch(office);
  const shiftId = await postShift(office, TODAY);
  await bookShift(office, provider, shiftId);
  setAustinTime(server, TODAY, '08:00');

  await office.call(officesApi.deleteBranch, { branchId: office.branchId });

  expect(await getProviderShift(provider, shiftId)).toMatchObject({ status: 'filled' });
});

test('two simultaneous deletions leave one branch', async ({ office }) => {
  const branchIds = [office.branchId, await addBranch(office)];

  const results = await Promise.allSettled(
    branchIds.map((branchId) => office.call(officesApi.deleteBranch, { branchId })),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { message: 'An office must keep at least one branch.' } },
  ]);
  expect(await listBranches(office)).toHaveLength(1);
});

test('posts that race a deletion leave no open shift at the deleted branch', async ({ server, office }) => {
  const { branchId } = office;
  await addBranch(office);

  const posts = Promise.allSettled(Array.from({ length: 8 }, () => postShift(office, NEXT_MONDAY)));
  await office.call(officesApi.deleteBranch, { branchId });
  await posts;

  const shifts = await server.db.selectFrom('shifts').select('status').where('branchId', '=', branchId).execute();
  expect(shifts).not.toContainEqual({ status: 'open' });
});
