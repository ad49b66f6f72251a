import { expect } from '@playwright/test';
import { SAMPLE_PASSWORD } from '../../dev/fixtures/accounts';
import { postShift } from '../../dev/fixtures/shifts';
import { TOMORROW } from '../support/test-server';
import { getThread, getTitle } from './support/account-steps';
import { test } from './support/conversation-test';
import { getButton, getField, getScreen, getToast } from './support/locators';

const DELEGATE_EMAIL = 'front-desk@example.com';

test('a delegate goes from the invite link to posting a shift', async ({ server, office, openApp }) => {
  // An earlier shift prefills the terms.
  await postShift(office, TOMORROW, { recareMinutes: 60 });
  const ownerPage = await openApp(office, '/settings/delegates');
  await getField(ownerPage, "Delegate's email").fill(DELEGATE_EMAIL);
  await getButton(ownerPage, 'Send invite').click();
  await expect(getScreen(ownerPage)).toContainText('Invited');
  const [invite] = await server.readMails(DELEGATE_EMAIL);

  const page = await openApp(null, /\/invite\/\S+/.exec(invite!.text)![0]);
  await expect(getScreen(page)).toContainText('12 Sample Rd');
  await getField(page, 'Password').fill(SAMPLE_PASSWORD);
  await getButton(page, 'Join the office').click();
  await getButton(page, 'Post a shift').click();
  await page.getByRole('checkbox', { name: 'Monday, March 8' }).click();
  await getButton(page, 'Post shift').click();

  await getButton(ownerPage, 'Back').click();
  await expect(getTitle(ownerPage)).toHaveText('Settings');
  await ownerPage.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(getButton(ownerPage, /Monday, March 8/)).toBeVisible();
});

test('a delegate with a thread open is signed out on removal', async ({ server, office, conversationId, openApp }) => {
  const delegatePage = await openApp(await server.createDelegate(office), `/messages/${conversationId}`);
  const ownerPage = await openApp(office, '/settings/delegates');
  await expect(getThread(delegatePage)).toBeVisible();

  await getButton(ownerPage, 'Remove').click();
  await getButton(ownerPage, 'Remove delegate').click();

  await expect(getToast(delegatePage)).toHaveText('You were signed out');
  await expect(getButton(delegatePage, 'Sign in')).toBeVisible();
  await expect(delegatePage).toHaveURL('/');
});
