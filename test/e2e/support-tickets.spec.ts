import { supportApi } from '@dental-shifts/domain/support/api';
import { MAX_UPLOAD_BYTES } from '@dental-shifts/domain/uploads/api';
import { expect } from '@playwright/test';
import { uploadSampleImage } from '../../dev/fixtures/accounts';
import { readLatestCode } from '../support/test-server';
import { attachFiles, createImageFile, getTitle, signInAs } from './support/account-steps';
import { test } from './support/booking-test';
import { getButton, getField, getScreen } from './support/locators';
import { submitCode, startSignUp } from './support/sign-up-steps';

const EMAIL = 'noa@example.com';

test('a ticket sent from the code screen gets a reply with an image, and joins the account', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  const screenshots = page.getByRole('img', { name: /^screenshot/ });
  await startSignUp(page, "I'm a professional", EMAIL);
  const code = await readLatestCode(server, EMAIL);

  await test.step('send the ticket', async () => {
    await getButton(page, 'Support').click();
    await getButton(page, 'New request').click();
    await getField(page, 'Your email').fill(EMAIL);
    await getField(page, 'Subject').fill('No code yet');
    await getField(page, 'What happened?').fill('My inbox is empty.');
    await attachFiles(page, 'Add screenshots', [await createImageFile('inbox.png'), await createImageFile('app.png')]);
    await getButton(page, 'Send request').click();
    await expect(screenshots).toHaveCount(2);
  });

  await test.step('read the reply', async () => {
    const { items } = await server.staff.call(supportApi.listAllTickets, {});
    const uploadIds = [await uploadSampleImage(server.staff)];
    await server.staff.call(supportApi.replyToTicket, { ticketId: items[0]!.id, body: 'Look under Spam.', uploadIds });
    await page.clock.fastForward(30_000);
    await expect(getScreen(page)).toContainText('Look under Spam.');
    await expect(screenshots).toHaveCount(3);
  });

  await test.step('find the ticket in the new account', async () => {
    await page.goBack();
    await page.goBack();
    await submitCode(page, code);
    await expect(getTitle(page)).toHaveText('About you');
    await getButton(page, 'Support').click();
    await getButton(page, /No code yet/).click();
    await expect(screenshots).toHaveCount(3);
  });
});

test('refused uploads are named, and the rest of the form stays', async ({ provider, openApp }) => {
  const page = await openApp(provider, '/support/new');
  await getField(page, 'Subject').fill('Blank screen');

  await attachFiles(page, 'Add screenshots', [
    { name: 'damaged.png', mimeType: 'image/png', buffer: Buffer.from('not an image') },
    { name: 'huge.png', mimeType: 'image/png', buffer: Buffer.alloc(MAX_UPLOAD_BYTES + 1) },
    await createImageFile('valid.png'),
  ]);

  await expect(page.getByRole('alert')).toContainText('damaged.png');
  await expect(page.getByRole('alert')).toContainText('“huge.png” is larger than 10 MB');
  await expect(getButton(page, 'Remove valid.png')).toBeVisible();
  await expect(getField(page, 'Subject')).toHaveValue('Blank screen');
});

test("an account's ticket link, opened while signed out, leads through sign-in", async ({ provider, openApp }) => {
  const { ticketId } = await provider.call(supportApi.createTicket, { subject: 'Gift card', body: 'Where is it?' });
  const page = await openApp(null, `/support/${ticketId}`);

  await signInAs(page, provider.email);

  await expect(page.getByRole('heading', { name: 'Gift card' })).toBeVisible();
});
