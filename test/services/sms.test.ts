import { createTwilioSms } from '@dental-shifts/server/services/sms';
import { expect } from 'vitest';
import { test } from '../support/stand-in-test';

const MESSAGE = { to: '+15125550142', body: 'Code 012345 & more' };

test('a message arrives with its plus sign and ampersand intact', async ({ standIns }) => {
  expect(await createTwilioSms(standIns.settings)!.sendText(MESSAGE)).toBe('sent');

  expect(standIns.twilio.texts).toEqual([MESSAGE]);
});

test.for([21211, 21610, 21614])('error code %i is a permanent rejection', async (code, { standIns }) => {
  standIns.twilio.failure = { status: 400, code };

  expect(await createTwilioSms(standIns.settings)!.sendText(MESSAGE)).toBe('rejected');
});

test('status 429 throws, so that the job is retried', async ({ standIns }) => {
  standIns.twilio.failure = { status: 429, code: 20429 };

  await expect(createTwilioSms(standIns.settings)!.sendText(MESSAGE)).rejects.toThrow('status=429');
});

test('status 500 does not throw, because a retry could deliver twice', async ({ standIns }) => {
  standIns.twilio.failure = { status: 500, code: 20500 };

  expect(await createTwilioSms(standIns.settings)!.sendText(MESSAGE)).toBe('unknown');
});

test('incomplete settings give no adapter', ({ standIns }) => {
  expect(createTwilioSms({ ...standIns.settings, TWILIO_FROM: undefined })).toBeNull();
});
