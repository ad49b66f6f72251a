import { expect } from '@playwright/test';
import { bookShift, postShift } from '../../dev/fixtures/shifts';
import { listCalendarEvents, runSweepsAt, setAustinTime } from '../support/booking-steps';
import { connectCalendar } from '../support/google-consent';
import { NEXT_MONDAY, TOMORROW } from '../support/test-server';
import { getDateCheckbox } from './support/booking-locators';
import { test as bookingTest } from './support/booking-test';
import { getButton, getField, getScreen, getSheet } from './support/locators';

const test = bookingTest.extend<{ bookedShiftPath: string }>({
  bookedShiftPath: async ({ office, provider }, provide) => {
    const shiftId = await postShift(office, NEXT_MONDAY);
    await bookShift(office, provider, shiftId, { rateCents: 60_00 });
    await provide(`/shifts/${shiftId}`);
  },
});

test('an office that cancels can post the date again at its posted rate', async ({
  office,
  bookedShiftPath,
  openApp,
}) => {
  const page = await openApp(office, bookedShiftPath);
  await getButton(page, 'Cancel shift').click();
  await getButton(page, 'Yes, cancel').click();
  await expect(getScreen(page)).toContainText('This shift was cancelled.');

  await getButton(page, 'Post again').click();

  await expect(getDateCheckbox(page, 'Monday, March 8')).toBeChecked();
  await expect(getField(page, 'Hourly rate')).toHaveValue('$50');
});

test('a reported no-show puts the shift on hold', async ({ server, office, bookedShiftPath, openApp }) => {
  setAustinTime(server, NEXT_MONDAY, '08:30');
  const page = await openApp(office, bookedShiftPath);

  await getButton(page, 'Report a problem').click();
  await page.getByRole('switch', { name: "They didn't show up" }).click();
  await getField(page, 'What happened?').fill('Nobody came.');
  await getButton(page, 'Send report').click();

  await expect(getScreen(page)).toContainText('The shift is on hold');
});

test('five stars lead to the offer of a favorite', async ({ server, office, bookedShiftPath, openApp }) => {
  await runSweepsAt(server, NEXT_MONDAY, '20:00');
  const page = await openApp(office, bookedShiftPath);

  await page.getByRole('radio', { name: '5 stars' }).click();
  await getButton(page, 'Submit rating').click();
  await getButton(page, 'Add to favorites').click();

  await expect(getButton(page, /^Hana Sample/)).toContainText('Favorite');
});

test("a free day in My Schedule offers that day's open shifts", async ({ office, provider, openApp }) => {
  await postShift(office, TOMORROW, { rateCents: 51_00 });
  await postShift(office, NEXT_MONDAY, { rateCents: 52_00 });
  const page = await openApp(provider, '/schedule');

  await getButton(page, 'Monday, March 8').click();

  await expect(getButton(getSheet(page), /Lakeview Dental/)).toHaveText([/\$52\/h/]);
});

test('"Add to calendar" offers an .ics file', async ({ provider, bookedShiftPath, openApp }) => {
  const page = await openApp(provider, bookedShiftPath);
  const download = page.waitForEvent('download');

  await getButton(page, 'Add to calendar').click();
  await getButton(page, 'Apple or Outlook (.ics file)').click();

  expect((await download).suggestedFilename()).toBe('dental-shift.ics');
});

test('Retry adds the event after "Calendar sync failed"', async ({ server, provider, bookedShiftPath, openApp }) => {
  const fault = { status: 503, reason: 'backendError' };
  server.standIns.googleCalendar.faults.push(fault, fault, fault, fault);
  await connectCalendar(provider);
  await server.drainJobs();
  const page = await openApp(provider, bookedShiftPath);
  await expect(getScreen(page)).toContainText('Calendar sync failed');

  await getButton(page, 'Retry').click();

  await expect(getScreen(page)).not.toContainText('Calendar sync failed');
  expect(await listCalendarEvents(server)).toHaveLength(1);
});
