import { expect } from '@playwright/test';
import { readLatestCode } from '../support/test-server';
import { attachFiles, createImageFile, getTitle } from './support/account-steps';
import { test } from './support/e2e-test';
import { getButton, getField, getScreen } from './support/locators';
import { submitCode, startSignUp } from './support/sign-up-steps';

const EMAIL = 'noa@example.com';

test('an assistant with no license signs up, and each step resumes after a reload', async ({ server, openApp }) => {
  const page = await openApp(null);
  await startSignUp(page, "I'm a professional", EMAIL);
  await expect(getScreen(page)).toContainText(`We sent a code to ${EMAIL}`);

  await page.reload();
  await submitCode(page, await readLatestCode(server, EMAIL));
  await expect(getTitle(page)).toHaveText('About you');

  await page.reload();
  await page.getByRole('radio', { name: 'Assistant' }).click();
  await getField(page, 'Full name').fill("Noé O'Hara");
  await getField(page, 'Street address').fill('40 Example Ln');
  await getField(page, 'ZIP code').fill('78701');
  await expect(getButton(page, 'State: Texas')).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(getTitle(page)).toHaveText('Your license');

  await page.reload();
  await page.getByRole('switch', { name: 'My state issues no license' }).click();
  await attachFiles(page, 'Add a photo or PDF', [await createImageFile('certificate.png')]);
  await getButton(page, 'Finish').click();

  await expect(getScreen(page)).toContainText('We are reviewing');
});
