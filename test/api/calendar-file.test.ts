import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { expect } from 'vitest';
import { bookShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { cancelAsProvider } from '../support/booking-steps';

test('the .ics file holds the agreed hours and the escaped address', async ({ office, provider, shiftId }) => {
  const bookingId = await bookShift(office, provider, shiftId, { startTime: '09:00' });

  const response = await provider.send(calendarApi.downloadCalendarFile, { bookingId });

  expect(response.headers.get('content-type')).toContain('text/calendar');
  expect((await response.text()).split('\r\n')).toEqual(
    expect.arrayContaining([
      `UID:${bookingId}`,
      'DTSTART:20270308T150000Z',
      'DTEND:20270308T230000Z',
      'SUMMARY:Hygienist shift – Maple Branch',
      'LOCATION:12 Sample Rd\\, Austin\\, TX 78701',
    ]),
  );
});

test('a cancelled booking has no .ics file', async ({ provider, bookingId }) => {
  await cancelAsProvider(provider, bookingId);

  await expect(provider.call(calendarApi.downloadCalendarFile, { bookingId })).rejects.toThrow(
    'This booking was cancelled.',
  );
});
