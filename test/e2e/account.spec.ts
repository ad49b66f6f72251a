import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import { DAY_MS } from '@dental-shifts/domain/duration';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { expect } from '@playwright/test';
import { SAMPLE_PASSWORD } from '../../dev/fixtures/accounts';
import { bookShift, postShift } from '../../dev/fixtures/shifts';
import { signIn } from '../support/credentials';
import { NEXT_MONDAY } from '../support/test-server';
import { attachFiles, createImageFile } from './support/account-steps';
import { test } from './support/booking-test';
import { getButton, getField, getScreen, getSheet, getToast } from './support/locators';

test('the check-in opens by itself after 30 days, and staff get the entry', async ({ server, provider, openApp }) => {
  server.clock.advanceBy(30 * DAY_MS);
  const page = await openApp(await signIn(server, provider.email));

  await getSheet(page).getByRole('radio', { name: 'Idea' }).click();
  await getField(page, 'Tell us more').fill('Show shifts on a map');
  await getButton(page, 'Send').click();

  await expect(getSheet(page)).toBeHidden();
  const { items } = await server.staff.call(checkInsApi.listCheckIns, {});
  expect(items).toMatchObject([{ type: 'idea', body: 'Show shifts on a map' }]);
  expect(await provider.call(checkInsApi.getCheckInStatus, {})).toEqual({ isDue: false });
});

test('a license renewed from its expiry notice goes to review while the verified one stays', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createProvider({ license: { expiresOn: NEXT_MONDAY } }));
  await expect(getScreen(page)).toContainText('Your Texas license expires on March 8.');

  await getButton(page, 'Renew').click();
  await getField(page, 'Expiry date').fill('3/31/2030');
  await attachFiles(page, 'Add a photo or PDF', [await createImageFile('renewal.png')]);
  await getButton(page, 'Send for review').click();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(getScreen(page)).toContainText('Texas · In review');
  await expect(getScreen(page)).toContainText('Texas · Expires March 8, 2027');
});

test('resubmitting a rejected license starts from its reason and its values', async ({ server, openApp }) => {
  const provider = await server.createProvider({
    isVerified: false,
    license: { expiresOn: '2030-03-31', identity: { role: 'dentist', fullName: 'Hana Renamed' } },
  });
  await server.staff.call(licensesApi.rejectLicense, { licenseId: provider.licenseId, reason: 'The photo is blurry.' });
  const page = await openApp(provider);

  await getButton(page, 'Resubmit').click();

  await expect(getField(page, 'Expiry date')).toHaveValue('March 31, 2030');
  await expect(getScreen(page)).toContainText('The photo is blurry.');
  await expect(getScreen(page)).toContainText(/Hana Renamed\s*Dentist/);
});

test('a suspension leaves an open app only Support and account deletion', async ({ server, provider, openApp }) => {
  const page = await openApp(provider, '/profile');
  await expect(getScreen(page)).toContainText('Hana Sample');

  await server.staff.call(accountsApi.suspendUser, { userId: provider.id });

  await expect(getScreen(page)).toContainText('Your account is suspended');
  await expect(page.getByRole('button')).toHaveText(['Support', 'Sign out', 'Delete account']);
});

test('deleting an account lists what will happen, takes the password and signs out', async ({
  server,
  office,
  provider,
  openApp,
}) => {
  await bookShift(office, provider, await postShift(office, NEXT_MONDAY));
  const page = await openApp(provider, '/profile');
  await getButton(page, 'Delete account').click();
  await expect(getScreen(page)).toContainText('1 future booking');

  await getField(page, 'Your password').fill(SAMPLE_PASSWORD);
  await getButton(page, 'Delete my account').click();

  await expect(getToast(page)).toHaveText('Your account was deleted');
  await expect(getButton(page, "I'm a professional")).toBeVisible();
  await expect(signIn(server, provider.email)).rejects.toThrow(/password/i);
});

test('closing a sheet with typed text asks first', async ({ provider, openApp }) => {
  const page = await openApp(provider, '/profile');
  await getButton(page, /^Check-in/).click();
  await getField(page, 'Tell us more').fill('More shifts in Round Rock');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Tell us more')).toHaveValue('More shifts in Round Rock');

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(getSheet(page)).toBeHidden();
});
