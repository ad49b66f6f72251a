import { expect, type Page } from '@playwright/test';
import { SAMPLE_PASSWORD } from '../../../dev/fixtures/accounts';
import { getButton, getField } from './locators';

/** Goes from Welcome to the code step. */
export async function startSignUp(page: Page, welcomeLabel: string, email: string) {
  await getButton(page, welcomeLabel).click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(SAMPLE_PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(getField(page, '6-digit code')).toBeVisible();
}

export async function submitCode(page: Page, code: string) {
  await getField(page, '6-digit code').fill(code);
  await getButton(page, 'Verify').click();
}
