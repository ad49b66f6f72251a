import { authApi } from '@dental-shifts/domain/auth/api';
import { expect } from 'vitest';
import { sharedServerTest as test } from '../support/api-test';
import { createUniqueEmail, signIn } from '../support/credentials';
import { readLatestCode, type TestServer } from '../support/test-server';

const NEW_PASSWORD = 'a-new-password';

/** Returns the input that completes the reset. */
async function requestReset(server: TestServer, email: string, channel: 'email' | 'sms' = 'email') {
  const { challengeId } = await server.anonymous.call(authApi.requestPasswordReset, { email, channel });
  return { challengeId, code: await readLatestCode(server, email), password: NEW_PASSWORD };
}

test('a reset replaces the password', async ({ server }) => {
  const { id, email } = await server.createAccount('provider');

  await server.anonymous.call(authApi.resetPassword, await requestReset(server, email));

  await expect(signIn(server, email)).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await signIn(server, email, { password: NEW_PASSWORD })).toMatchObject({ id });
});

test('a reset signs out other devices', async ({ server }) => {
  const otherDevice = await server.createAccount('provider');

  await server.anonymous.call(authApi.resetPassword, await requestReset(server, otherDevice.email));

  await expect(otherDevice.call(authApi.getCurrentUser, {})).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("a reset invalidates the account's other reset codes", async ({ server }) => {
  const { email } = await server.createAccount('provider');
  const earlierReset = await requestReset(server, email);

  await server.anonymous.call(authApi.resetPassword, await requestReset(server, email));

  await expect(server.anonymous.call(authApi.resetPassword, earlierReset)).rejects.toMatchObject({ code: 'expired' });
});

test('a refused password does not spend the code', async ({ server }) => {
  const { email } = await server.createAccount('provider');
  const reset = await requestReset(server, email);

  await expect(server.anonymous.call(authApi.resetPassword, { ...reset, password: 'short' })).rejects.toThrow(
    'at least 8',
  );

  expect(await server.anonymous.call(authApi.resetPassword, reset)).toHaveProperty('token');
});

test('a reset code does not complete a sign-up', async ({ server }) => {
  const { email } = await server.createAccount('provider');
  const reset = await requestReset(server, email);

  await expect(server.anonymous.call(authApi.verifySignUp, reset)).rejects.toMatchObject({ code: 'expired' });
});

test('only the mail reveals that an address has no account', async ({ server }) => {
  const email = createUniqueEmail();

  const { challengeId } = await server.anonymous.call(authApi.requestPasswordReset, { email });

  expect(await server.readMails(email)).toMatchObject([{ subject: 'No Dental Shifts account uses this address' }]);
  await expect(
    server.anonymous.call(authApi.resetPassword, { challengeId, code: '000000', password: NEW_PASSWORD }),
  ).rejects.toThrow('4 tries left');
});

test('an account without a mobile number gets its code by email when SMS is asked for', async ({ server }) => {
  const { email } = await server.createAccount('provider');

  const reset = await requestReset(server, email, 'sms');

  expect(await server.anonymous.call(authApi.resetPassword, reset)).toHaveProperty('token');
});
