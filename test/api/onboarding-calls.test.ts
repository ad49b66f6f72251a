import { callsApi } from '@dental-shifts/domain/calls/api';
import { expect } from 'vitest';
import { SUPPORT_EMAIL } from '../../dev/stand-ins/start-stand-ins';
import { sharedServerTest as test } from '../support/api-test';

const phone = '512-555-0142';

test('slots begin two hours from now', async ({ server, office }) => {
  server.clock.setTime('2027-03-01T10:00:00-06:00');

  const { freeSlots } = await office.call(callsApi.getCallSchedule, {});

  expect(new Date(freeSlots[0])).toEqual(new Date('2027-03-01T12:00:00-06:00'));
});

test('slots follow the support hours over a weekend on which the clocks change', async ({ office }) => {
  const { freeSlots } = await office.call(callsApi.getCallSchedule, {});

  const lastFridayIndex = freeSlots.indexOf(new Date('2027-03-12T16:30:00-06:00').toISOString());
  expect(new Date(freeSlots[lastFridayIndex + 1])).toEqual(new Date('2027-03-15T09:00:00-05:00'));
});

test('a time outside the support hours is refused', async ({ office }) => {
  await expect(office.call(callsApi.bookCall, { startsAt: '2027-03-02T03:00:00.000Z', phone })).rejects.toHaveProperty(
    'fieldErrors.startsAt',
  );
});

test('staff see a booked call with its callback number', async ({ server, office }) => {
  const startsAt = '2027-03-02T15:00:00.000Z';

  await office.call(callsApi.bookCall, { startsAt, phone });

  expect(await server.staff.call(callsApi.listUpcomingCalls, {})).toContainEqual({
    startsAt,
    phone: '+15125550142',
    email: office.email,
    kind: 'officeOwner',
    name: 'Lakeview Dental',
  });
});

test("staff are emailed a call's time in the support time zone", async ({ server, office }) => {
  await office.call(callsApi.bookCall, { startsAt: '2027-03-02T20:30:00.000Z', phone });

  expect(await server.readMails(SUPPORT_EMAIL)).toContainEqual(
    expect.objectContaining({ text: 'Tuesday, March 2 at 2:30 PM CT\n\nnpm run staff -- calls\n' }),
  );
});

test('one of two simultaneous bookings of a slot succeeds', async ({ office, provider }) => {
  const call = { startsAt: '2027-03-03T15:00:00.000Z', phone };

  const results = await Promise.allSettled([office, provider].map((account) => account.call(callsApi.bookCall, call)));

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { message: 'That time is no longer free. Choose another.' } },
  ]);
});

test('rebooking frees the earlier slot', async ({ office }) => {
  const [earlierSlot, laterSlot] = ['2027-03-04T15:00:00.000Z', '2027-03-04T16:00:00.000Z'];
  await office.call(callsApi.bookCall, { startsAt: earlierSlot, phone });

  await office.call(callsApi.bookCall, { startsAt: laterSlot, phone });

  const { bookedSlot, freeSlots } = await office.call(callsApi.getCallSchedule, {});
  expect(bookedSlot).toBe(laterSlot);
  expect(freeSlots).toContain(earlierSlot);
  expect(freeSlots).not.toContain(laterSlot);
});

test('a refused rebooking keeps the earlier slot', async ({ office, provider }) => {
  const [ownSlot, takenSlot] = ['2027-03-05T15:00:00.000Z', '2027-03-05T16:00:00.000Z'];
  await office.call(callsApi.bookCall, { startsAt: ownSlot, phone });
  await provider.call(callsApi.bookCall, { startsAt: takenSlot, phone });

  await expect(office.call(callsApi.bookCall, { startsAt: takenSlot, phone })).rejects.toThrow('no longer free');

  expect(await office.call(callsApi.getCallSchedule, {})).toMatchObject({ bookedSlot: ownSlot });
});

test('cancelling frees the slot', async ({ office }) => {
  const startsAt = '2027-03-08T15:00:00.000Z';
  await office.call(callsApi.bookCall, { startsAt, phone });

  await office.call(callsApi.cancelCall, {});

  expect(await office.call(callsApi.getCallSchedule, {})).toEqual({
    bookedSlot: null,
    freeSlots: expect.arrayContaining([startsAt]),
  });
});
