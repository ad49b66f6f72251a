import { listDates } from '@dental-shifts/domain/local-date';
import { expect } from '@playwright/test';
import { applyToShift, bookShift, postSeries, postShift } from '../../dev/fixtures/shifts';
import { getDateCheckbox, getShiftCards } from './support/booking-locators';
import { test } from './support/booking-test';
import { getButton, getScreen, getSheet, getToast } from './support/locators';

const MAX_MOUNTED_ROW_COUNT = 25;

test('bulk delete reports each shift that was booked after it was selected', async ({ office, provider, openApp }) => {
  const mondayShiftId = await postShift(office, '2027-03-08');
  await postShift(office, '2027-03-09');
  const wednesdayShiftId = await postShift(office, '2027-03-10');
  const page = await openApp(office);
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await bookShift(office, provider, mondayShiftId);
  await bookShift(office, provider, wednesdayShiftId);

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete 3 shifts').click();

  await expect(page.getByRole('alert')).toContainText('Mar 8, Mar 10: Shift has a confirmed provider — cancel first.');
  await expect(page.getByRole('alert')).toContainText('Deleted Mar 9');
});

test('a long Marketplace keeps its scroll position and few rows under an open shift', async ({
  office,
  provider,
  openApp,
}) => {
  await Promise.all(listDates('2027-03-02', '2027-05-20').map((date) => postShift(office, date)));
  const page = await openApp(provider);
  const mountedRows = page.getByText(/^Arrive 7:45 AM/);
  const card = getShiftCards(page, 'Thursday, May 20');
  await getShiftCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await card.count()).toBe(1);
  }).toPass({ intervals: [50] });
  await card.click({ trial: true });
  const initialBox = await card.boundingBox();

  await card.click();
  await getButton(page, 'Apply').click();
  await expect(getToast(page)).toHaveText('Application sent');
  expect(await mountedRows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  await getButton(page, 'Back').click();

  await expect(card).toContainText('Applied');
  expect((await card.boundingBox())?.y).toBe(initialBox?.y);
  expect(await mountedRows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a series is one card in My Schedule, from which a weekday can be withdrawn', async ({
  office,
  provider,
  openApp,
}) => {
  const shiftIds = await postSeries(office, listDates('2027-03-08', '2027-03-31'));
  await Promise.all(shiftIds.map((shiftId) => applyToShift(provider, shiftId)));
  const page = await openApp(provider, '/schedule');
  await expect(getShiftCards(page)).toHaveText([/Mar 8 · .*23 more dates/]);

  await getShiftCards(page).click();
  await getButton(page, 'Withdraw').click();
  await page.getByRole('checkbox', { name: 'Tue', exact: true }).click();
  await getButton(page, 'Withdraw from 4 dates').click();
  await getButton(page, 'Back').click();

  await expect(getShiftCards(page)).toHaveText([/19 more dates/]);
});

test('a series is one card on the Dashboard, and Select reaches each of its dates', async ({ office, openApp }) => {
  await postSeries(office, listDates('2027-03-08', '2027-03-31'));
  const page = await openApp(office);
  await expect(getShiftCards(page)).toHaveText([/23 more dates/]);

  await getButton(page, 'Select').click();
  await getDateCheckbox(page, 'Tuesday, March 9').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete 1 shift').click();

  await expect(getShiftCards(page)).toHaveText([/22 more dates/]);
});

test('applying to a series without a license for its state leads to the license form', async ({
  server,
  office,
  openApp,
}) => {
  await postSeries(office, ['2027-03-08', '2027-03-09']);
  const page = await openApp(await server.createProvider({ license: { state: 'OK' } }));
  await getShiftCards(page).click();
  await getButton(page, /^See all dates/).click();

  await getButton(page, 'Apply to 2 dates').click();
  await getButton(getSheet(page), 'Add license').click();

  await expect(getButton(getScreen(page), /Texas/)).toBeVisible();
});
