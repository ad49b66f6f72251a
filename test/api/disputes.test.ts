import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { expect } from 'vitest';
import { type Account } from '../../dev/fixtures/accounts';
import { SUPPORT_EMAIL } from '../../dev/stand-ins/start-stand-ins';
import { test } from '../support/api-test';
import { listNotifiedNames } from '../support/bell-items';
import { cancelAsProvider, getOfficeShift, getProfile, runSweepsAt, setAustinTime } from '../support/booking-steps';
import { collectErrorMessages } from '../support/results';
import { NEXT_MONDAY } from '../support/test-server';

function reportProblem(reporter: Account, bookingId: string) {
  return reporter.call(bookingsApi.reportProblem, { bookingId, body: 'The door was locked.' });
}

test('a problem can be reported from the arrival time on', async ({ server, office, provider, bookingId }) => {
  setAustinTime(server, NEXT_MONDAY, '07:44');
  await expect(reportProblem(provider, bookingId)).rejects.toThrow('from the arrival time');

  setAustinTime(server, NEXT_MONDAY, '07:45');
  await reportProblem(provider, bookingId);
  expect(await listNotifiedNames({ office, provider }, 'problemReported')).toEqual(['office']);
});

test("the office's shift shows an open dispute", async ({ server, office, shiftId, bookingId }) => {
  setAustinTime(server, NEXT_MONDAY, '08:30');
  expect(await getOfficeShift(office, shiftId)).toMatchObject({ isDisputed: false });

  await reportProblem(office, bookingId);

  expect(await getOfficeShift(office, shiftId)).toMatchObject({ isDisputed: true });
});

test('a problem cannot be reported after completion', async ({ server, office, bookingId }) => {
  await runSweepsAt(server, NEXT_MONDAY, '19:00');

  await expect(reportProblem(office, bookingId)).rejects.toThrow('until the shift completes');
});

test('a report holds completion and reaches staff with a ticket', async ({ server, office, provider, bookingId }) => {
  setAustinTime(server, NEXT_MONDAY, '18:59');
  const { ticketId } = await office.call(bookingsApi.reportProblem, {
    bookingId,
    isNoShow: true,
    body: 'Nobody came.',
  });

  await runSweepsAt(server, NEXT_MONDAY, '19:00');

  expect(await office.call(bookingsApi.getBooking, { bookingId })).toMatchObject({
    status: 'disputed',
    isNoShowReported: true,
  });
  const { items } = await server.staff.call(bookingsApi.listOpenDisputes, {});
  expect(items).toMatchObject([
    {
      bookingId,
      ticketId,
      reportedBy: 'office',
      isNoShow: true,
      ownerEmail: office.email,
      providerEmail: provider.email,
    },
  ]);
});

test('staff are emailed that a dispute needs a ruling', async ({ server, provider, bookingId }) => {
  setAustinTime(server, NEXT_MONDAY, '08:00');

  await reportProblem(provider, bookingId);

  const mails = await server.readMails(SUPPORT_EMAIL);
  expect(mails.filter(({ text }) => text.includes(bookingId))).toMatchObject([
    { subject: 'A dispute awaits a ruling' },
  ]);
});

test('a disputed booking takes no second report and no cancellation', async ({
  server,
  office,
  provider,
  bookingId,
}) => {
  setAustinTime(server, NEXT_MONDAY, '07:50');

  await reportProblem(office, bookingId);

  await expect(reportProblem(provider, bookingId)).rejects.toThrow('A problem was already reported.');
  await expect(cancelAsProvider(provider, bookingId)).rejects.toThrow('Support is reviewing a problem');
});

test.for([
  { ruling: 'worked', status: 'completed', reliability: 100, completedShiftCount: 1 },
  { ruling: 'noShow', status: 'cancelled', reliability: 70, completedShiftCount: 0 },
  { ruling: 'officeFault', status: 'cancelled', reliability: 100, completedShiftCount: 0 },
] as const)(
  'the ruling $ruling takes effect once',
  async ({ ruling, status, ...expectedProfile }, { server, office, provider, shiftId, bookingId }) => {
    setAustinTime(server, NEXT_MONDAY, '17:00');
    await reportProblem(office, bookingId);
    const ruleDispute = () => server.staff.call(bookingsApi.ruleDispute, { bookingId, ruling });

    const errorMessages = await collectErrorMessages([ruleDispute(), ruleDispute()]);

    expect(errorMessages).toEqual(['This booking has no open dispute.']);
    expect(await getOfficeShift(office, shiftId)).toMatchObject({ status });
    expect(await getProfile(provider)).toMatchObject(expectedProfile);
    expect(await listNotifiedNames({ office, provider }, 'disputeRuled')).toEqual(['office', 'provider']);
    expect(await server.staff.call(bookingsApi.listOpenDisputes, {})).toMatchObject({ items: [] });
  },
);
