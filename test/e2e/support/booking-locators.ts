import type { Locator, Page } from '@playwright/test';
import { getButton, getScreen } from './locators';

/** The shift cards on the screen in front. A card's name starts with its date, as in "Monday, March 8". */
export function getShiftCards(page: Page, date = String.raw`\w+day, \w+ \d+`) {
  return getButton(getScreen(page), new RegExp(`^${date} .*/h`));
}

/** A calendar day or a row of a date checklist. */
export function getDateCheckbox(scope: Page | Locator, date: string) {
  return scope.getByRole('checkbox', { name: new RegExp(String.raw`^${date}\b`) });
}

export function getBell(page: Page) {
  return getButton(page, /^Notifications/);
}
