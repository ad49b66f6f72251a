/** The specification's twelve acceptance checks. */
import { HOUR_MS, MINUTE_MS } from '@dental-shifts/domain/duration';
import { listDates } from '@dental-shifts/domain/local-date';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { expect, type Page, type Route } from '@playwright/test';
import { AUSTIN_ADDRESS } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, getConversationId, postShift } from '../../dev/fixtures/shifts';
import { bookSeries, createAddressAtMiles, listCalendarEvents, runSweepsAt } from '../support/booking-steps';
import { NEXT_MONDAY, TODAY, TOMORROW, readLatestCode } from '../support/test-server';
import { getBell, getShiftCards } from './support/booking-locators';
import { test } from './support/booking-test';
import { getButton, getField, getScreen, getSheet, getToast } from './support/locators';
import { startSignUp, submitCode } from './support/sign-up-steps';

test('1. five wrong codes invalidate the code, and a resend is offered', async ({ server, openApp }) => {
  const page = await openApp(null);
  await startSignUp(page, "I'm an office", 'new@example.com');
  const code = await readLatestCode(server, 'new@example.com');
  const wrongCode = code === '000000' ? '111111' : '000000';

  for (const message of ['4 tries left', '3 tries left', '2 tries left', '1 try left', 'Send a new code']) {
    await submitCode(page, wrongCode);
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await submitCode(page, code);
  await expect(page.getByRole('alert')).toContainText('This code is no longer valid');

  server.clock.advanceBy(MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);
  await getButton(page, 'Resend code').click();
  await expect(getToast(page)).toHaveText('We sent a new code');
});

test('2. an expired license blocks Apply with a prompt to update it', async ({ server, office, openApp }) => {
  const provider = await server.createProvider({ license: { expiresOn: TODAY } });
  const shiftId = await postShift(office, NEXT_MONDAY);
  await runSweepsAt(server, TOMORROW, '12:00');
  const page = await openApp(provider, `/shifts/${shiftId}`);

  await getButton(page, 'Apply').click();

  await expect(getSheet(page)).toContainText('Update your license to apply');
  await getButton(page, 'Update license').click();
  await expect(getField(page, 'Expiry date')).toBeVisible();
});

test('3. a shift dated today shows "Short notice"', async ({ office, provider, openApp }) => {
  await postShift(office, TODAY);
  await postShift(office, TOMORROW);

  const page = await openApp(provider);

  await expect(getShiftCards(page, 'Monday, March 1')).toContainText('Short notice');
  await expect(getShiftCards(page, 'Tuesday, March 2')).not.toContainText('Short notice');
});

test('4. a 10 mi commute leaves out a shift 15 mi away', async ({ server, provider, openApp }) => {
  await postShift(await server.createOffice({ address: createAddressAtMiles(server, 15) }), NEXT_MONDAY);
  const page = await openApp(provider);
  await expect(getShiftCards(page)).toContainText('15 mi');

  await getButton(page, 'Distance: 25 mi').click();
  await page.getByRole('radio', { name: '10 mi' }).click();

  await expect(getScreen(page)).toContainText('No shifts match — widen your distance.');
});

test('5. a $120 counter on a $50 shift is rejected as over 200%', async ({ office, provider, openApp }) => {
  const page = await openApp(provider, `/shifts/${await postShift(office, NEXT_MONDAY, { rateCents: 50_00 })}`);

  await getButton(page, 'Counter').click();
  await getField(page, 'Hourly rate').fill('120');
  await getButton(page, 'Send counter').click();

  await expect(getField(page, 'Hourly rate')).toHaveAccessibleDescription(/over 200% of the posted rate/);
});

test('6. of two devices that confirm at once, one sees "Shift already filled"', async ({ server, office, openApp }) => {
  const shiftId = await postShift(office, NEXT_MONDAY);
  const heldRequests: Route[] = [];
  const pages: Page[] = [];

  for (const fullName of ['Ada First', 'Bo Second']) {
    await applyToShift(await server.createProvider({ fullName }), shiftId);
    const page = await openApp(office, `/shifts/${shiftId}`);
    await page.route('**/confirm', (route) => heldRequests.push(route));
    await getButton(page.getByRole('group', { name: fullName }), 'Confirm').click();
    pages.push(page);
  }
  await expect.poll(() => heldRequests.length).toBe(2);
  await Promise.all(heldRequests.map((route) => route.continue()));

  const toasts = await Promise.all(pages.map((page) => getToast(page).getByText(/./).innerText()));
  expect(toasts.toSorted()).toEqual([expect.stringMatching(/ is booked$/), 'Shift already filled']);
});

test('7. cancelling 12 h ahead warns, costs 20, reopens the shift and alerts others', async ({
  server,
  office,
  provider,
  openApp,
}) => {
  const shiftId = await postShift(office, TOMORROW);
  await bookShift(office, provider, shiftId);
  server.clock.advanceBy(14 * HOUR_MS);
  const nearbyPage = await openApp(await server.createProvider());
  const page = await openApp(provider, `/shifts/${shiftId}`);

  await getButton(page, 'Cancel').click();
  await expect(getSheet(page)).toContainText('lowers your reliability rating by 20 points');
  await getButton(page, 'Cancel shift').click();
  await expect(getToast(page)).toHaveText('Shift cancelled');

  await page.goto('/profile/reliability');
  await expect(getScreen(page)).toContainText(/−20\s*now 80/);
  await getBell(nearbyPage).click();
  await getButton(nearbyPage, /^A shift just opened up/).click();
  await expect(getButton(nearbyPage, 'Apply')).toBeVisible();
});

test('8. the tenth completed shift earns $10, and redeeming requests it', async ({
  server,
  office,
  provider,
  openApp,
}) => {
  await bookSeries(office, provider, listDates('2027-03-01', '2027-03-10'));
  await runSweepsAt(server, '2027-03-09', '20:00');
  const page = await openApp(provider, '/schedule');
  await expect(getScreen(page)).toContainText('9/10 toward next $10');

  await runSweepsAt(server, '2027-03-10', '20:00');
  await expect(getScreen(page)).toContainText('You earned a gift card');

  await getButton(page, 'Redeem').click();
  await page.getByRole('radio', { name: 'Amazon' }).click();
  await getButton(page, 'Request gift card').click();
  await expect(getScreen(page)).toContainText('Amazon gift card requested');
});

test("9. inviting the owner's own email shows an error", async ({ office, openApp }) => {
  const page = await openApp(office, '/settings/delegates');

  await getField(page, "Delegate's email").fill(office.email);
  await getButton(page, 'Send invite').click();

  await expect(page.getByRole('alert')).toContainText("That's the office's primary email");
});

test('10. deleting a branch cancels its two filled shifts and tells both providers', async ({
  server,
  office,
  openApp,
}) => {
  await office.call(officesApi.addBranch, { name: 'Oak Branch', address: AUSTIN_ADDRESS });
  const providers = [await server.createProvider(), await server.createProvider()];
  for (const provider of providers) await bookShift(office, provider, await postShift(office, NEXT_MONDAY));
  const page = await openApp(office, '/settings');

  await getButton(page, /^Maple Branch/).click();
  await getButton(page, 'Delete this branch').click();
  await expect(getSheet(page)).toContainText('2 bookings');
  await getButton(page, 'Delete branch').click();
  await expect(getToast(page)).toHaveText('Branch deleted');

  for (const provider of providers) {
    const providerPage = await openApp(provider, '/notifications');
    await getButton(providerPage, /^Lakeview Dental cancelled your shift/).click();
    await expect(getScreen(providerPage)).toContainText('This shift was cancelled.');
  }
});

test('11. the recipient sees a phone number masked', async ({ office, provider, openApp }) => {
  const { shiftId } = await applyToShift(provider, await postShift(office, NEXT_MONDAY));
  const path = `/messages/${await getConversationId(provider, shiftId)}`;
  const senderPage = await openApp(provider, path);
  const recipientPage = await openApp(office, path);

  await getField(senderPage, 'Message').fill('call 555 123 4567');
  await getButton(senderPage, 'Send').click();

  await expect(recipientPage.getByText('call ••••••••••', { exact: true })).toBeVisible();
});

test('12. a confirmation adds an event with the branch address to the connected calendar', async ({
  server,
  office,
  provider,
  openApp,
}) => {
  const { shiftId } = await applyToShift(provider, await postShift(office, NEXT_MONDAY));
  const providerPage = await openApp(provider, '/profile');
  await providerPage.getByRole('switch', { name: 'Google Calendar' }).click();
  await getButton(providerPage, 'Allow').click();
  await expect(providerPage.getByRole('switch', { name: 'Google Calendar' })).toBeChecked();

  const officePage = await openApp(office, `/shifts/${shiftId}`);
  await getButton(officePage, 'Confirm').click();
  await expect(getToast(officePage)).toHaveText('Hana Sample is booked');

  expect(await listCalendarEvents(server)).toMatchObject([
    { summary: 'Hygienist shift – Maple Branch', location: '12 Sample Rd, Austin, TX 78701' },
  ]);
});
