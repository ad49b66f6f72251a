import { officesApi } from '@dental-shifts/domain/offices/api';
import { expect } from 'vitest';
import { bookShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { getProviderShift, listCalendarEvents } from '../support/booking-steps';
import { connectCalendar } from '../support/google-consent';

test("a practice's new name shows on its shifts", async ({ office, provider, shiftId }) => {
  await office.call(officesApi.renameOffice, { name: 'Lakeside Dental' });

  expect(await getProviderShift(provider, shiftId)).toMatchObject({ officeName: 'Lakeside Dental' });
});

test("a practice's new name updates the calendar event", async ({ server, office, provider, shiftId }) => {
  await connectCalendar(provider);
  await bookShift(office, provider, shiftId);
  await server.drainJobs();

  await office.call(officesApi.renameOffice, { name: 'Lakeside Dental' });

  expect(await listCalendarEvents(server)).toMatchObject([{ description: expect.stringContaining('Lakeside Dental') }]);
});
