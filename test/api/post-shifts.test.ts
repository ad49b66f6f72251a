import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { expect } from 'vitest';
import { AUSTIN_ADDRESS } from '../../dev/fixtures/accounts';
import { DEFAULT_POSTING, postSeries, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { getOfficeShift, setAustinTime } from '../support/booking-steps';
import { NEXT_MONDAY, TODAY, TOMORROW } from '../support/test-server';

test("a shift keeps its local date and times, and takes its branch's address and zone", async ({ office }) => {
  const shiftId = await postShift(office, '2027-03-15', { recareMinutes: 60 });

  expect(await getOfficeShift(office, shiftId)).toMatchObject({
    status: 'open',
    localDate: '2027-03-15',
    startsAt: '2027-03-15T13:00:00.000Z',
    timeZoneLabel: 'CT',
    address: AUSTIN_ADDRESS,
    posting: { ...DEFAULT_POSTING, recareMinutes: 60 },
  });
});

test("a post's date must be between the branch's today and a year later", async ({ server, office }) => {
  setAustinTime(server, TODAY, '22:00');

  await expect(postSeries(office, [TODAY, '2028-02-29'], { endTime: '22:01' })).resolves.toHaveLength(2);
  await expect(postShift(office, '2027-02-28')).rejects.toMatchObject({
    fieldErrors: { dates: 'February 28, 2027 has already passed.' },
  });
  await expect(postShift(office, '2028-03-01')).rejects.toMatchObject({
    fieldErrors: { dates: 'Shifts can be posted up to a year ahead.' },
  });
});

test('a series with an end that has passed posts none of its dates', async ({ server, office }) => {
  setAustinTime(server, TODAY, '17:00');

  await expect(postSeries(office, [TODAY, TOMORROW])).rejects.toMatchObject({
    fieldErrors: { endTime: 'That end time has already passed today.' },
  });
  expect(await office.call(shiftsApi.countOfficeShifts, {})).toMatchObject({ openCount: 0 });
});

test('hours that daylight saving reverses are refused', async ({ office }) => {
  const hours = { arrivalTime: '02:45', startTime: '03:00' };

  await expect(postShift(office, '2027-03-14', hours)).rejects.toThrow('Clocks skip from 2:00 to 3:00 AM on March 14');
});

test('contact details in the notes are masked', async ({ office }) => {
  const shiftId = await postShift(office, NEXT_MONDAY, { notes: 'Arrive by 7:45, or call 555 123 4567' });

  const { posting } = await getOfficeShift(office, shiftId);
  expect(posting.notes).toMatch(/^Arrive by 7:45, or call \D+$/);
});

test('notes that masking lengthens beyond 2,000 characters can be read back', async ({ office }) => {
  const shiftId = await postShift(office, NEXT_MONDAY, { notes: ' Call 555-0142'.padStart(2000, 'Navy scrubs. ') });

  const expected = { notes: expect.stringMatching(/Call •{10}$/) };
  expect(await getOfficeShift(office, shiftId)).toMatchObject({ posting: expected });
  expect(await office.call(shiftsApi.listLastPostings, { branchId: office.branchId })).toMatchObject([expected]);
});

test("the last postings hold the branch's newest shift of each role", async ({ server, office }) => {
  await postShift(office, NEXT_MONDAY, { rateCents: 50_00 });
  server.clock.advanceBy(MINUTE_MS);
  await postShift(office, NEXT_MONDAY, { role: 'assistant', rateCents: 28_00 });
  server.clock.advanceBy(MINUTE_MS);
  await postShift(office, TOMORROW, { rateCents: 56_00, allowsInstantBooking: true });

  expect(await office.call(shiftsApi.listLastPostings, { branchId: office.branchId })).toMatchObject([
    { role: 'hygienist', rateCents: 56_00, allowsInstantBooking: true },
    { role: 'assistant', rateCents: 28_00, allowsInstantBooking: false },
  ]);
});
