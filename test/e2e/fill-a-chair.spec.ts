import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { expect, type Page } from '@playwright/test';
import { bookShift, postShift } from '../../dev/fixtures/shifts';
import { addFavorite, runSweepsAt, setAvailability } from '../support/booking-steps';
import { NEXT_MONDAY, TODAY, TOMORROW } from '../support/test-server';
import { getDateCheckbox, getShiftCards } from './support/booking-locators';
import { test } from './support/booking-test';
import { getButton, getScreen, getSheet, getToast } from './support/locators';

/** Counts the events that the page receives from now on. */
async function recordInput(page: Page) {
  const counts = await page.evaluateHandle(() => {
    const counts = { tapCount: 0, textInputCount: 0 };
    addEventListener('pointerdown', () => counts.tapCount++, { capture: true });
    addEventListener('input', () => counts.textInputCount++, { capture: true });
    return counts;
  });
  return { readCounts: () => counts.jsonValue() };
}

async function toggleWeekdays(page: Page, weekdays: string[]) {
  for (const name of weekdays) await page.getByRole('checkbox', { name, exact: true }).click();
}

test('a sick call takes three taps to post and three to book', async ({ server, office, provider, openApp }) => {
  await postShift(office, TODAY, { allowsInstantBooking: true });
  await runSweepsAt(server, TOMORROW, '06:10');
  await addFavorite(office, provider);
  const officePage = await openApp(office);
  const providerPage = await openApp(provider, '/notifications');
  const officeInput = await recordInput(officePage);
  const providerInput = await recordInput(providerPage);

  await getButton(officePage, 'Post a shift').click();
  await getDateCheckbox(officePage, 'Tuesday, March 2, today').click();
  await getButton(officePage, 'Post shift').click();
  await expect(getShiftCards(officePage)).toContainText('Short notice');

  await getButton(providerPage, /^New shift at Lakeview Dental.*Mar(ch)? 2\b/).click();
  await getButton(providerPage, 'Book now').click();
  await expect(getSheet(providerPage)).toContainText('That is a commitment');
  await getButton(providerPage, 'Yes, book me').click();

  await expect(getToast(providerPage)).toHaveText("You're booked");
  await expect(officePage.getByRole('tab', { name: 'Booked 1' })).toBeVisible();
  expect(await officeInput.readCounts()).toEqual({ tapCount: 3, textInputCount: 0 });
  expect(await providerInput.readCounts()).toEqual({ tapCount: 3, textInputCount: 0 });
});

test('two providers split a 12-week leave, and one cancelled day reopens alone', async ({
  server,
  office,
  openApp,
}) => {
  const officePage = await openApp(office, '/post');
  await getDateCheckbox(officePage, 'Monday, March 8').click();
  await getButton(officePage, 'Repeat weekly').click();
  await toggleWeekdays(officePage, ['Tue', 'Wed', 'Thu']);
  await officePage.getByRole('radio', { name: '12 weeks' }).click();
  await getButton(officePage, 'Use 48 dates').click();
  await officePage.getByLabel('Hourly rate').fill('55');
  await officePage.getByRole('radio', { name: 'W-2' }).click();
  await getButton(officePage, 'Post 48 shifts').click();
  await expect(getShiftCards(officePage)).toHaveText([/47 more dates/]);

  async function applyToSeries(fullName: string, excludedWeekdays: string[]) {
    const page = await openApp(await server.createProvider({ fullName }));
    await getShiftCards(page).click();
    await getButton(page, /^See all dates/).click();
    await toggleWeekdays(page, excludedWeekdays);
    await getButton(page, 'Apply to 24 dates').click();
    await expect(getToast(page)).toHaveText('Applied to 24 shifts');
    return page;
  }
  const providerPage = await applyToSeries('Ada First', ['Wed', 'Thu']);
  await applyToSeries('Bo Second', ['Mon', 'Tue']);

  await getShiftCards(officePage).click();
  for (const name of ['Ada First', 'Bo Second']) {
    await getButton(officePage.getByRole('group', { name }), 'Review dates').click();
    await getButton(officePage, 'Confirm 24 dates').click();
  }
  await expect(getScreen(officePage)).toContainText('48 booked, 0 open');

  await providerPage.goto('/schedule');
  await getShiftCards(providerPage, 'Tuesday, March 9').click();
  await getButton(providerPage, 'Cancel').click();
  await getButton(providerPage, 'Cancel shift').click();

  await expect(getScreen(officePage)).toContainText('47 booked, 1 open');
  await expect(getButton(officePage, /^Tuesday, March 9 /)).toContainText('Open');
});

test('suggestions leave out whoever cannot work, and five are pinged in two taps', async ({
  server,
  office,
  openApp,
}) => {
  const freeNames = ['Free A', 'Free B', 'Free C', 'Free D', 'Free E'];
  await Promise.all(freeNames.map((fullName) => server.createProvider({ fullName })));
  const booked = await server.createProvider();
  const unavailable = await server.createProvider();
  const blocked = await server.createProvider();
  await server.createProvider({ license: { state: 'OK' } });
  await bookShift(office, booked, await postShift(office, NEXT_MONDAY));
  await setAvailability(unavailable, { daysOff: [NEXT_MONDAY] });
  await office.call(moderationApi.blockCounterpart, { counterpartId: blocked.id });
  const page = await openApp(office, `/shifts/${await postShift(office, NEXT_MONDAY)}`);
  const input = await recordInput(page);

  await getButton(page, /^Who can work this shift/).click();
  await expect(page.getByRole('checkbox')).toHaveText(freeNames.map(() => /Free [A-E]/));
  await getButton(page, 'Ping 5 professionals').click();

  await expect(getToast(page)).toHaveText('Pinged 5 professionals');
  expect(await input.readCounts()).toEqual({ tapCount: 2, textInputCount: 0 });
  await getButton(page, 'Back').click();
  await expect(getScreen(page)).toContainText('5 pinged and yet to answer');
  await page.goto('/pings');
  await expect(page.getByRole('group')).toHaveText(freeNames.map(() => /Free [A-E].*Waiting/));
});
