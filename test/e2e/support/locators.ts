/** Covered screens and inactive tabs stay in the DOM, so these match only what the user can see. */
import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Scope, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** The screen in front. */
export function getScreen(page: Page) {
  return page.getByRole('main');
}

export function getSheet(page: Page) {
  return page.getByRole('dialog');
}

export function getToast(page: Page) {
  return page.getByRole('status');
}
