import { expect, type Locator } from '@playwright/test';
import { getDateCheckbox, getShiftCards } from './support/booking-locators';
import { test } from './support/booking-test';
import { DESKTOP } from './support/e2e-test';
import { getButton, getField, getScreen, getToast } from './support/locators';

const MAX_TAB_COUNT = 60;

async function focusWithTab(control: Locator) {
  await expect(control).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element.matches(':focus'))) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`control has no focus after MAX_TAB_COUNT=${MAX_TAB_COUNT} Tab presses`);
}

async function activateWithKey(control: Locator, key: 'Enter' | 'Space') {
  await focusWithTab(control);
  await control.page().keyboard.press(key);
}

test('posting, applying and confirming need only the keyboard', async ({ office, provider, openApp }) => {
  const officePage = await openApp(office, '/', DESKTOP);
  await activateWithKey(getButton(officePage, 'Post a shift'), 'Enter');
  await activateWithKey(getDateCheckbox(officePage, 'Monday, March 8'), 'Space');
  await focusWithTab(getField(officePage, 'Hourly rate'));
  await officePage.keyboard.type('55');
  await activateWithKey(officePage.getByRole('radio', { name: 'W-2' }), 'Space');
  await activateWithKey(getButton(officePage, 'Post shift'), 'Enter');
  await expect(getToast(officePage)).toHaveText('Shift posted');

  const providerPage = await openApp(provider, '/', DESKTOP);
  await activateWithKey(getShiftCards(providerPage), 'Enter');
  await activateWithKey(getButton(providerPage, 'Apply'), 'Enter');

  await activateWithKey(getButton(officePage, 'Confirm'), 'Enter');
  await expect(getScreen(providerPage)).toContainText('Confirmed');
});
