import { DAY_MS } from '@dental-shifts/domain/duration';
import { expect } from '@playwright/test';
import { postShift } from '../../dev/fixtures/shifts';
import { signIn } from '../support/credentials';
import { NEXT_MONDAY, readLatestCode } from '../support/test-server';
import { getTitle, signInAs, submitEmailAndPassword } from './support/account-steps';
import { test } from './support/booking-test';
import { getButton, getField, getScreen } from './support/locators';

test("a wrong password shows the server's message and keeps the email", async ({ server, provider, openApp }) => {
  const serverError = await signIn(server, provider.email, { password: 'wrong-password' }).catch((error) => error);
  const page = await openApp(null, '/sign-in');

  await submitEmailAndPassword(page, provider.email, 'wrong-password');

  await expect(page.getByRole('alert')).toHaveText(serverError.message);
  await expect(getField(page, 'Email')).toHaveValue(provider.email);
});

test('with "Stay signed in" off, the session survives a reload but ends with the tab', async ({
  provider,
  openApp,
}) => {
  const page = await openApp(null, '/sign-in');
  await page.getByRole('switch', { name: 'Stay signed in' }).click();
  await submitEmailAndPassword(page, provider.email);
  await expect(getTitle(page)).toHaveText('Marketplace');

  await page.reload();
  await expect(getTitle(page)).toHaveText('Marketplace');

  const newTab = await page.context().newPage();
  await newTab.goto('/');
  await expect(getButton(newTab, 'Sign in')).toBeVisible();
});

test('a password reset resumes after a reload and signs in', async ({ server, provider, openApp }) => {
  const page = await openApp(null, '/sign-in');
  await getButton(page, 'Forgot your password?').click();
  await getField(page, 'Email').fill(provider.email);
  await getButton(page, 'Send code').click();
  await expect(getScreen(page)).toContainText(`Check ${provider.email}`);

  await page.reload();
  await getField(page, '6-digit code').fill(await readLatestCode(server, provider.email));
  await getField(page, 'New password').fill('a-new-password');
  await getButton(page, 'Set new password').click();

  await expect(getTitle(page)).toHaveText('Marketplace');
  await expect(signIn(server, provider.email, { password: 'a-new-password' })).resolves.toMatchObject({
    id: provider.id,
  });
});

test('a link opened while signed out opens after sign-in', async ({ office, provider, openApp }) => {
  const shiftId = await postShift(office, NEXT_MONDAY);
  const page = await openApp(null, `/shifts/${shiftId}`);

  await submitEmailAndPassword(page, provider.email);

  await expect(getScreen(page)).toContainText('Monday, March 8');
  await expect(page).toHaveURL(`/shifts/${shiftId}`);
});

test('a link opened with an expired session opens after sign-in', async ({ server, provider, openApp }) => {
  const page = await openApp(provider, '/healthz');
  server.clock.advanceBy(91 * DAY_MS);
  await page.goto('/profile/reliability');

  await signInAs(page, provider.email);

  await expect(getTitle(page)).toHaveText('Reliability history');
});

test("after a sign-out, the next person starts at home and not on the previous one's screen", async ({
  server,
  provider,
  openApp,
}) => {
  const nextProvider = await server.createProvider();
  const page = await openApp(provider, '/messages');
  await page.getByRole('tab', { name: 'Profile' }).click();

  await getButton(page, 'Sign out').click();
  await expect(page).toHaveURL('/');
  await page.goBack();
  await expect(page).toHaveURL('/');
  await signInAs(page, nextProvider.email);

  await expect(getTitle(page)).toHaveText('Marketplace');
});

test('signing out in one tab signs out the other, even offline', async ({ provider, openApp }) => {
  const page = await openApp(provider, '/profile');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(getTitle(otherTab)).toHaveText('Marketplace');
  await expect(getTitle(page)).toHaveText('Profile');
  await page.context().setOffline(true);

  await getButton(page, 'Sign out').click();

  await expect(getButton(otherTab, 'Sign in')).toBeVisible();
});
