import { authApi } from '@dental-shifts/domain/auth/api';
import { expect, type Page } from '@playwright/test';
import { bookShift, postShift } from '../../dev/fixtures/shifts';
import { NEXT_MONDAY, TOMORROW } from '../support/test-server';
import { getTitle, signInAs } from './support/account-steps';
import { test } from './support/conversation-test';
import { getButton, getField, getScreen } from './support/locators';

async function readDeviceStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** Writes to the device's cache are throttled. */
async function waitUntilCached(page: Page, text: string) {
  await expect.poll(() => readDeviceStorage(page)).toContain(text);
}

async function waitForServiceWorker(page: Page) {
  await page.evaluate('navigator.serviceWorker.ready');
}

test("offline, the cached list and a booked shift's address are readable and writes are disabled", async ({
  office,
  provider,
  openApp,
}) => {
  await postShift(office, NEXT_MONDAY);
  await bookShift(office, provider, await postShift(office, TOMORROW, { notes: 'Use the side door' }));
  const page = await openApp(provider);
  await getButton(page, /Monday, March 8/).click();
  await expect(getButton(page, /^Apply/)).toBeEnabled();
  await waitUntilCached(page, 'Use the side door');

  await page.context().setOffline(true);

  await expect(getButton(page, /^Apply/)).toBeDisabled();
  await getButton(page, 'Back').click();
  await expect(getScreen(page)).toContainText("You're offline");
  await expect(getButton(page, /Monday, March 8/)).toBeVisible();
  await page.getByRole('tab', { name: 'My Schedule' }).click();
  await expect(getButton(page, 'Tuesday, March 2, booked')).toBeVisible();
  await getButton(page.getByRole('group', { name: 'Next shift' }), /Lakeview Dental/).click();
  await expect(getScreen(page)).toContainText('12 Sample Rd');
  await expect(getButton(page, 'Cancel')).toBeDisabled();
});

test('offline, a month that was never loaded is not shown as free', async ({ provider, openApp }) => {
  const page = await openApp(provider, '/schedule');
  await expect(getScreen(page)).toContainText('None waiting for an answer.');
  await page.context().setOffline(true);

  await getButton(page, 'Next month').click();

  await expect(getScreen(page)).toContainText('Your shifts for this month could not be loaded.');
});

test('a message typed offline can be sent once the connection returns', async ({
  provider,
  conversationId,
  openApp,
}) => {
  const page = await openApp(provider, `/messages/${conversationId}`);
  await expect(getField(page, 'Message')).toBeVisible();
  await page.context().setOffline(true);
  await getField(page, 'Message').fill('On my way');
  await expect(getButton(page, 'Send')).toBeDisabled();

  await page.context().setOffline(false);
  await getButton(page, 'Send').click();

  await expect(getButton(page, 'On my way')).toBeVisible();
});

test('a reload with the API unreachable shows cached data and signs nobody out', async ({
  office,
  provider,
  openApp,
}) => {
  const shiftId = await postShift(office, NEXT_MONDAY);
  const page = await openApp(provider);
  await waitUntilCached(page, shiftId);
  await page.context().route('/api/**', (route) => route.abort());

  await page.reload();

  await expect(getScreen(page)).toContainText('This may be out of date.');
  await expect(getButton(page, /Monday, March 8/)).toBeVisible();
});

// Uses `page`, because the fake clock of `openApp` hides the resource timings from which the app lists its scripts.
test('with no network at all, a link to a booked shift still opens', async ({ server, office, provider, page }) => {
  const shiftId = await postShift(office, TOMORROW, { notes: 'Use the side door' });
  await bookShift(office, provider, shiftId);
  await page.goto(server.url);
  await signInAs(page, provider.email);
  await waitUntilCached(page, 'Use the side door');
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  // Routing disables the HTTP cache, which could otherwise supply the scripts.
  await page.context().route('**', (route) => route.abort());

  await page.goto(`${server.url}/shifts/${shiftId}`);

  await expect(getScreen(page)).toContainText('12 Sample Rd');
});

test('a new release replaces the page that was saved for offline use', async ({ provider, openApp }) => {
  const page = await openApp(provider);
  await waitForServiceWorker(page);
  await page.context().route('/', (route) => route.fulfill({ contentType: 'text/html', body: '<h1>New release</h1>' }));

  const response = await page.goto('/');

  expect(response?.fromServiceWorker()).toBe(true);
  await expect(getTitle(page)).toHaveText('New release');
});

test("after signing out offline, the next person gets none of the first one's data", async ({
  server,
  provider,
  openApp,
}) => {
  const nextProvider = await server.createProvider({ fullName: 'Omar Example' });
  const page = await openApp(provider, '/profile');
  await waitUntilCached(page, 'Hana Sample');
  await page.context().setOffline(true);

  await getButton(page, 'Sign out').click();
  await expect.poll(() => readDeviceStorage(page)).not.toContain('Hana Sample');
  await page.context().setOffline(false);
  await signInAs(page, nextProvider.email);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(getScreen(page)).toContainText('Omar Example');
  await expect.poll(() => readDeviceStorage(page)).not.toContain(provider.token);
  expect(await readDeviceStorage(page)).not.toContain(provider.email);
  await expect(provider.call(authApi.getCurrentUser, {})).rejects.toMatchObject({ code: 'unauthenticated' });
});
