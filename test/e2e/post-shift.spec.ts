import { officesApi } from '@dental-shifts/domain/offices/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { expect, type Page } from '@playwright/test';
import { AUSTIN_ADDRESS } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, postShift } from '../../dev/fixtures/shifts';
import { NEXT_MONDAY } from '../support/test-server';
import { getDateCheckbox, getShiftCards } from './support/booking-locators';
import { test } from './support/booking-test';
import { getButton, getField, getScreen, getSheet } from './support/locators';

async function fillAndBlur(page: Page, label: string, text: string) {
  await getField(page, label).fill(text);
  await getField(page, label).blur();
}

async function fillRequiredFields(page: Page, date: string, rate: string) {
  await getDateCheckbox(page, date).click();
  await getField(page, 'Hourly rate').fill(rate);
  await page.getByRole('radio', { name: 'W-2' }).click();
}

test('an end or arrival without AM or PM is read relative to the start', async ({ office, openApp }) => {
  const page = await openApp(office, '/post');

  await fillAndBlur(page, 'Start', '9');
  await fillAndBlur(page, 'End', '6');
  await expect(getField(page, 'Start')).toHaveValue('9:00 AM');
  await expect(getField(page, 'End')).toHaveValue('6:00 PM');

  await fillAndBlur(page, 'Start', '6');
  await fillAndBlur(page, 'Arrival', '5:45');
  await expect(getField(page, 'Arrival')).toHaveValue('5:45 AM');
});

test('March 15 tapped in Los Angeles is stored and shown as March 15', async ({ office, openApp }) => {
  const page = await openApp(office, '/post', { timezoneId: 'America/Los_Angeles' });

  await fillRequiredFields(page, 'Monday, March 15', '$55/hr');
  await getButton(page, 'Post shift').click();

  await expect(getShiftCards(page, 'Monday, March 15')).toContainText('Mar 15 · 8:00 AM – 5:00 PM CT');
  const { items } = await office.call(shiftsApi.listOfficeShifts, { list: 'open' });
  expect(items).toMatchObject([{ localDate: '2027-03-15' }]);
});

test('a rate over $500 gets a message on its field, and the focus', async ({ office, openApp }) => {
  const page = await openApp(office, '/post');

  await fillRequiredFields(page, 'Monday, March 8', '550');
  await getButton(page, 'Post shift').click();

  await expect(getField(page, 'Hourly rate')).toHaveAccessibleDescription(/\$500/);
  await expect(getField(page, 'Hourly rate')).toBeFocused();
});

test('the form keeps what was typed when the server refuses it', async ({ office, openApp }) => {
  const page = await openApp(office, '/post');
  await fillRequiredFields(page, 'Monday, March 1', '52.5');
  await fillAndBlur(page, 'Start', '4am');
  await fillAndBlur(page, 'End', '5am');
  await getField(page, 'Notes').fill('Use the side door.');

  await getButton(page, 'Post shift').click();

  await expect(page.getByRole('alert')).toContainText(/already/);
  await expect(getDateCheckbox(page, 'Monday, March 1')).toBeChecked();
  await expect(getField(page, 'Hourly rate')).toHaveValue('$52.50');
  await expect(getField(page, 'Notes')).toHaveValue('Use the side door.');
});

test('Return on a touch keyboard formats the rate and does not submit', async ({ office, openApp }) => {
  const page = await openApp(office, '/post', { hasTouch: true, isMobile: true });
  await getField(page, 'Hourly rate').fill('55');

  await getField(page, 'Hourly rate').press('Enter');

  await expect(getField(page, 'Hourly rate')).toHaveValue('$55');
  await expect(getScreen(page)).not.toContainText('Pick a date.');
});

test('a start time that has passed today gets a warning', async ({ office, openApp }) => {
  const page = await openApp(office, '/post');
  await getDateCheckbox(page, 'Monday, March 1').click();
  await expect(getScreen(page)).not.toContainText('start time has passed');

  await fillAndBlur(page, 'Start', '4am');

  await expect(getScreen(page)).toContainText('start time has passed');
});

test('the form starts at the branch that was selected before a restart', async ({ office, openApp }) => {
  await office.call(officesApi.addBranch, { name: 'Oak Branch', address: AUSTIN_ADDRESS });
  const page = await openApp(office);
  await getButton(page, 'Branch: All branches').click();
  await page.getByRole('radio', { name: 'Oak Branch' }).click();
  // Cache writes are throttled.
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toContain('selected-branch-id');

  await page.goto('/post');

  await expect(getButton(page, 'Branch: Oak Branch')).toBeVisible();
});

test("switching the role prefills that role's last posting, except in edited fields", async ({ office, openApp }) => {
  await postShift(office, NEXT_MONDAY, { role: 'assistant', rateCents: 27_00, endTime: '15:00' });
  const page = await openApp(office, '/post');
  await page.getByRole('radio', { name: 'Dentist' }).click();
  await expect(getField(page, 'Hourly rate')).toBeEmpty();

  await fillAndBlur(page, 'End', '4');
  await page.getByRole('radio', { name: 'Assistant' }).click();

  await expect(getField(page, 'Hourly rate')).toHaveValue('$27');
  await expect(getField(page, 'End')).toHaveValue('4:00 PM');
});

test("the last posting's notes are offered but not prefilled", async ({ office, openApp }) => {
  await postShift(office, NEXT_MONDAY, { notes: 'Our hygienist is out sick.' });
  const page = await openApp(office, '/post');
  await expect(getField(page, 'Notes')).toBeEmpty();

  await getButton(page, /^Use your last notes/).click();

  await expect(getField(page, 'Notes')).toHaveValue('Our hygienist is out sick.');
});

test('an edit warns before it withdraws an application', async ({ office, provider, openApp }) => {
  const { shiftId } = await applyToShift(provider, await postShift(office, NEXT_MONDAY));
  const page = await openApp(office, `/shifts/${shiftId}`);

  await getButton(page, 'Edit shift').click();
  await fillAndBlur(page, 'End', '3');
  await expect(getScreen(page)).toContainText('This change withdraws 1 application');
  await getButton(page, 'Save changes').click();

  await expect(getScreen(page)).toContainText('8:00 AM – 3:00 PM');
  await expect(getScreen(page)).toContainText('Waiting for applicants');
});

test('a copied shift keeps its terms when its branch changes', async ({ office, openApp }) => {
  const { branchId } = await office.call(officesApi.addBranch, { name: 'Oak Branch', address: AUSTIN_ADDRESS });
  await postShift(office, NEXT_MONDAY, { branchId, rateCents: 40_00, notes: 'Park behind Oak.' });
  const page = await openApp(office, `/shifts/${await postShift(office, NEXT_MONDAY, { rateCents: 61_00 })}`);
  await getButton(page, 'Post again').click();

  await getButton(page, 'Branch: Maple Branch').click();
  await getSheet(page).getByText('Oak Branch').click();

  // The button appears once the new branch's last posting has loaded.
  await expect(getButton(page, /^Use your last notes/)).toBeVisible();
  await expect(getField(page, 'Hourly rate')).toHaveValue('$61');
});

test('a shift that is filled during an edit can still have its notes saved', async ({ office, provider, openApp }) => {
  const shiftId = await postShift(office, NEXT_MONDAY);
  const page = await openApp(office, `/shifts/${shiftId}`);
  await getButton(page, 'Edit shift').click();
  await getField(page, 'Notes').fill('Use the side door.');

  await bookShift(office, provider, shiftId);
  await expect(getScreen(page)).toContainText('Shift already filled');
  await getButton(page, 'Save notes').click();

  await expect(getScreen(page)).toContainText('Hana Sample');
  await expect(getScreen(page)).toContainText('Use the side door.');
});
