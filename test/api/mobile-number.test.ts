import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { authApi } from '@dental-shifts/domain/auth/api';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { expect } from 'vitest';
import { SAMPLE_PASSWORD } from '../../dev/fixtures/accounts';
import { sharedServerTest as test, test as isolatedTest } from '../support/api-test';
import { addMobileNumber, readTextedCode } from '../support/credentials';

const PHONE = '+15125550142';
const VERIFICATION = { phone: PHONE, password: SAMPLE_PASSWORD };

const testWithoutSms = isolatedTest.extend({
  settings: { TWILIO_ACCOUNT_SID: '', TWILIO_AUTH_TOKEN: '', TWILIO_FROM: '' },
});
const testWithRateLimits = isolatedTest.extend({ settings: { RATE_LIMIT_MULTIPLIER: '1' } });

test('a number is saved only once its texted code is entered', async ({ server, office }) => {
  const challenge = await office.call(accountsApi.startPhoneVerification, { ...VERIFICATION, phone: '(512) 555-0142' });
  expect(await office.call(authApi.getCurrentUser, {})).toMatchObject({ phone: null });

  await office.call(accountsApi.verifyPhone, { ...challenge, code: await readTextedCode(server, PHONE) });

  expect(await office.call(authApi.getCurrentUser, {})).toMatchObject({ phone: PHONE });
});

test('adding a number needs the password', async ({ office }) => {
  await expect(
    office.call(accountsApi.startPhoneVerification, { phone: PHONE, password: 'wrong-password' }),
  ).rejects.toMatchObject({ fieldErrors: { password: "That password isn't right." } });
});

test("one account's code verifies no number for another", async ({ server, office }) => {
  const otherAccount = await server.createAccount('provider');
  const challenge = await office.call(accountsApi.startPhoneVerification, VERIFICATION);

  await expect(
    otherAccount.call(accountsApi.verifyPhone, { ...challenge, code: await readTextedCode(server, PHONE) }),
  ).rejects.toMatchObject({ code: 'notFound' });
});

test('a reset code can go to the verified number', async ({ server, office }) => {
  await addMobileNumber(server, office, PHONE);

  const challenge = await server.anonymous.call(authApi.requestPasswordReset, { email: office.email, channel: 'sms' });

  const reset = { ...challenge, code: await readTextedCode(server, PHONE), password: 'a-new-password' };
  expect(await server.anonymous.call(authApi.resetPassword, reset)).toMatchObject({ user: { id: office.id } });
});

test('a removed number gets no more reset codes', async ({ server, office }) => {
  await addMobileNumber(server, office, PHONE);
  const challenge = await server.anonymous.call(authApi.requestPasswordReset, { email: office.email, channel: 'sms' });
  await server.drainJobs();

  await office.call(accountsApi.removePhone, {});

  server.clock.advanceBy(MINUTE_MS);
  expect(await office.call(authApi.getCurrentUser, {})).toMatchObject({ phone: null });
  await expect(server.anonymous.call(authApi.resendCode, challenge)).rejects.toMatchObject({ code: 'expired' });
});

test('a replaced number gets no more reset codes', async ({ server, office }) => {
  await addMobileNumber(server, office, PHONE);
  const challenge = await server.anonymous.call(authApi.requestPasswordReset, { email: office.email, channel: 'sms' });

  await addMobileNumber(server, office, '+15125550143');

  server.clock.advanceBy(MINUTE_MS);
  await expect(server.anonymous.call(authApi.resendCode, challenge)).rejects.toMatchObject({ code: 'expired' });
});

testWithRateLimits('resends count toward the daily limit of an unverified number', async ({ server, office }) => {
  const otherAccount = await server.createAccount('provider');
  const challenge = await office.call(accountsApi.startPhoneVerification, VERIFICATION);
  for (let index = 0; index < 9; index++) {
    server.clock.advanceBy(MINUTE_MS);
    await office.call(authApi.resendCode, challenge);
  }

  await expect(otherAccount.call(accountsApi.startPhoneVerification, VERIFICATION)).rejects.toMatchObject({
    code: 'rateLimited',
  });
});

testWithoutSms('a server without SMS settings says so', async ({ office }) => {
  await expect(office.call(accountsApi.startPhoneVerification, VERIFICATION)).rejects.toThrow(
    'Text messages are unavailable.',
  );
});
