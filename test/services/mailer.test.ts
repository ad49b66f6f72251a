import { inspect } from 'node:util';
import { createSmtpMailer } from '@dental-shifts/server/services/mailer';
import { expect } from 'vitest';
import { test } from '../support/stand-in-test';

const FROM = 'Dental Shifts <no-reply@example.com>';
const MAIL = { to: "renee.o'hara@example.com", subject: 'Renée is booked', text: '8:00 AM – 5:00 PM\n' };

test('a mail arrives with its non-ASCII text intact', async ({ standIns: { smtp } }) => {
  expect(await createSmtpMailer(smtp.url, FROM).sendMail(MAIL)).toBe('sent');

  expect(smtp.mails).toEqual([MAIL]);
});

test('line breaks in a subject inject neither a header nor a body', async ({ standIns: { smtp } }) => {
  await createSmtpMailer(smtp.url, FROM).sendMail({ ...MAIL, subject: 'Hi\r\nBcc: other@example.com\r\n\r\nBody' });

  expect(smtp.mails).toEqual([{ ...MAIL, subject: expect.stringContaining('Bcc: other@example.com') }]);
});

test('status 550 is a permanent rejection', async ({ standIns: { smtp } }) => {
  smtp.failureCode = 550;

  expect(await createSmtpMailer(smtp.url, FROM).sendMail(MAIL)).toBe('rejected');
});

test("status 451 throws an error without the recipient's address", async ({ standIns: { smtp } }) => {
  smtp.failureCode = 451;

  const error = await createSmtpMailer(smtp.url, FROM)
    .sendMail(MAIL)
    .catch((reason) => reason);

  expect(error.message).toContain('responseCode=451');
  expect(inspect(error, { depth: null })).not.toContain('renee');
});

test('credentials are not sent to a server that offers no STARTTLS', async ({ standIns: { smtp } }) => {
  const mailer = createSmtpMailer(smtp.url.replace('//', '//user:secret@'), FROM);

  await expect(mailer.sendMail(MAIL)).rejects.toThrow('code=ETLS');
});
