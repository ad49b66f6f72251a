import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { expect, type Page } from '@playwright/test';
import { readLatestCode, type TestServer } from '../support/test-server';
import { attachFiles, createImageFile } from './support/account-steps';
import { getDateCheckbox, getShiftCards } from './support/booking-locators';
import { DESKTOP, test } from './support/e2e-test';
import { getButton, getField, getScreen, getSheet, getToast } from './support/locators';
import { startSignUp, submitCode } from './support/sign-up-steps';

async function fillAddress(page: Page, street: string) {
  await getField(page, 'Street address').fill(street);
  await getField(page, 'City').fill('Austin');
  await getButton(page, /^State:/).click();
  await getField(page, 'Search').fill('tx');
  await page.getByRole('radio', { name: 'Texas' }).click();
  await getField(page, 'ZIP code').fill('78701');
}

async function signUpOffice(server: TestServer, page: Page) {
  await startSignUp(page, "I'm an office", 'office@example.com');
  await submitCode(page, await readLatestCode(server, 'office@example.com'));
  await getField(page, 'Practice name').fill('Cedar Smiles');
  await getField(page, 'Branch name').fill('Downtown');
  await fillAddress(page, '12 Sample Rd');
  await getButton(page, 'Finish').click();
}

async function signUpProvider(server: TestServer, page: Page) {
  await startSignUp(page, "I'm a professional", 'hygienist@example.com');
  await submitCode(page, await readLatestCode(server, 'hygienist@example.com'));
  await page.getByRole('radio', { name: 'Hygienist' }).click();
  await getField(page, 'Full name').fill("Inés O'Tarrow");
  await fillAddress(page, '40 Example Ln');
  await getButton(page, 'Continue').click();

  await getField(page, 'License number').fill('DH-204817');
  await getField(page, 'Expiry date').fill('3/31/28');
  await attachFiles(page, 'Add a photo or PDF', [await createImageFile('license.png')]);
  await getButton(page, 'Finish').click();
  await expect(getToast(page)).toHaveText('Sent for review');
}

async function verifyPendingLicense(server: TestServer) {
  const { id: licenseId } = await server.db.selectFrom('licenses').select('id').executeTakeFirstOrThrow();
  await server.staff.call(licensesApi.verifyLicense, { licenseId });
}

test('a new office and a new provider go from sign-up to agreed terms', async ({ server, openApp }) => {
  const officePage = await openApp(null, '/', DESKTOP);
  const providerPage = await openApp(null);
  await signUpOffice(server, officePage);
  await signUpProvider(server, providerPage);
  await verifyPendingLicense(server);

  await getButton(officePage, 'Post a shift').click();
  await getDateCheckbox(officePage, 'Monday, March 8').click();
  await getField(officePage, 'Hourly rate').fill('50');
  await officePage.getByRole('radio', { name: 'W-2' }).click();
  await officePage.getByRole('switch', { name: 'Rate is negotiable' }).click();
  await getButton(officePage, 'Post shift').click();
  await expect(getToast(officePage)).toHaveText('Shift posted');

  await providerPage.reload();
  await getShiftCards(providerPage).click();
  await getButton(providerPage, 'Counter').click();
  await getField(providerPage, 'Hourly rate').fill('60');
  await getField(providerPage, 'Start').fill('9');
  await expect(getSheet(providerPage)).toContainText('$30 more for the day');
  await getButton(providerPage, 'Send counter').click();

  await getButton(officePage, 'Accept counter').click();

  for (const view of [officePage.getByRole('region', { name: 'Selected shift' }), getScreen(providerPage)]) {
    await expect(view).toContainText('Confirmed');
    await expect(view).toContainText('9:00 AM – 5:00 PM');
    await expect(view).toContainText('$60/h');
    await expect(view).toContainText('$480 for 8 paid hours');
    await expect(view).not.toContainText('$50');
  }
});
