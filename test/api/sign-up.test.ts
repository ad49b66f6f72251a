import { authApi } from '@dental-shifts/domain/auth/api';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@dental-shifts/domain/duration';
import { signText } from '@dental-shifts/server/core/secrets';
import { expect } from 'vitest';
import { SAMPLE_PASSWORD } from '../../dev/fixtures/accounts';
import { sharedServerTest as test } from '../support/api-test';
import { createUniqueEmail, signIn } from '../support/credentials';
import { readLatestCode, type TestServer } from '../support/test-server';

const WRONG_CODE_MESSAGES = [
  "That code isn't right. 4 tries left.",
  "That code isn't right. 3 tries left.",
  "That code isn't right. 2 tries left.",
  "That code isn't right. 1 try left.",
  'Too many wrong tries, so this code is no longer valid. Send a new code to continue.',
];

async function startSignUp(server: TestServer, { email = createUniqueEmail(), password = SAMPLE_PASSWORD } = {}) {
  const { challengeId } = await server.anonymous.call(authApi.signUp, { kind: 'provider', email, password });
  return {
    email,
    challengeId,
    readCode: () => readLatestCode(server, email),
    submitCode: (code: string) => server.anonymous.call(authApi.verifySignUp, { challengeId, code }),
    resendCode: () => server.anonymous.call(authApi.resendCode, { challengeId }),
  };
}

function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/** Returns the error message of each attempt. */
async function submitWrongCode(signUp: Awaited<ReturnType<typeof startSignUp>>, code: string, attemptCount: number) {
  const messages = [];
  for (let index = 0; index < attemptCount; index++)
    messages.push(await signUp.submitCode(code).catch(({ message }) => message));
  return messages;
}

test('the emailed code creates the account and signs in', async ({ server }) => {
  const signUp = await startSignUp(server);

  const { user } = await signUp.submitCode(await signUp.readCode());

  expect(user).toMatchObject({ email: signUp.email, kind: 'provider', onboardingStep: 'profile' });
  expect(await signIn(server, signUp.email)).toMatchObject({ id: user.id });
});

test('the code 012345 pasted with spaces is accepted', async ({ server }) => {
  const { challengeId, submitCode } = await startSignUp(server);
  const codeHash = signText(server.context.config, `${challengeId}:012345`);
  await server.db.updateTable('challenges').set({ codeHash }).where('id', '=', challengeId).execute();

  expect(await submitCode(' 012 345 ')).toHaveProperty('token');
});

test('a code works once', async ({ server }) => {
  const signUp = await startSignUp(server);
  const code = await signUp.readCode();
  await signUp.submitCode(code);

  await expect(signUp.submitCode(code)).rejects.toMatchObject({ code: 'expired' });
});

test('a code works until just before 10 minutes', async ({ server }) => {
  const signUp = await startSignUp(server);
  server.clock.advanceBy(10 * MINUTE_MS - 1);

  expect(await signUp.submitCode(await signUp.readCode())).toHaveProperty('token');
});

test('a code expires at 10 minutes', async ({ server }) => {
  const signUp = await startSignUp(server);
  server.clock.advanceBy(10 * MINUTE_MS);

  await expect(signUp.submitCode(await signUp.readCode())).rejects.toMatchObject({ code: 'expired' });
});

test('the fifth attempt can still succeed', async ({ server }) => {
  const signUp = await startSignUp(server);
  const code = await signUp.readCode();
  await submitWrongCode(signUp, createWrongCode(code), 4);

  expect(await signUp.submitCode(code)).toHaveProperty('token');
});

test('five wrong attempts invalidate the code', async ({ server }) => {
  const signUp = await startSignUp(server);
  const code = await signUp.readCode();

  expect(await submitWrongCode(signUp, createWrongCode(code), 5)).toEqual(WRONG_CODE_MESSAGES);
  await expect(signUp.submitCode(code)).rejects.toMatchObject({ code: 'expired' });
});

test('only five of 30 parallel guesses are compared', async ({ server }) => {
  const signUp = await startSignUp(server);
  const wrongCode = createWrongCode(await signUp.readCode());

  const messages = await Promise.all(
    Array.from({ length: 30 }, () => signUp.submitCode(wrongCode).catch(({ message }) => message)),
  );

  expect(messages.filter((message) => WRONG_CODE_MESSAGES.includes(message))).toHaveLength(5);
});

test('a resend is refused for 60 seconds', async ({ server }) => {
  const signUp = await startSignUp(server);
  server.clock.advanceBy(59 * SECOND_MS);

  await expect(signUp.resendCode()).rejects.toThrow('You can send a new code in 1 second.');
});

test('a resend replaces the code and its attempt count', async ({ server }) => {
  const signUp = await startSignUp(server);
  const oldCode = await signUp.readCode();
  await submitWrongCode(signUp, createWrongCode(oldCode), 5);
  server.clock.advanceBy(60 * SECOND_MS);

  await signUp.resendCode();

  await expect(signUp.submitCode(oldCode)).rejects.toThrow('4 tries left');
  expect(await signUp.submitCode(await signUp.readCode())).toHaveProperty('token');
});

test('an interrupted sign-up can resume within a day', async ({ server }) => {
  const signUp = await startSignUp(server);
  server.clock.advanceBy(24 * HOUR_MS);
  await server.runSweeps();

  await signUp.resendCode();

  expect(await signUp.submitCode(await signUp.readCode())).toHaveProperty('token');
});

test('an abandoned sign-up is purged after a day', async ({ server }) => {
  const signUp = await startSignUp(server);
  server.clock.advanceBy(24 * HOUR_MS + 1);

  await server.runSweeps();

  await expect(signUp.resendCode()).rejects.toMatchObject({ code: 'expired' });
});

test('an unverified sign-up neither reserves the address nor sets its password', async ({ server }) => {
  const { email, readCode } = await startSignUp(server, { password: 'first-password' });
  await readCode();
  const secondSignUp = await startSignUp(server, { email, password: 'second-password' });

  await secondSignUp.submitCode(await secondSignUp.readCode());

  await expect(signIn(server, email, { password: 'first-password' })).rejects.toThrow("don't match");
  expect(await signIn(server, email, { password: 'second-password' })).toMatchObject({ email });
});

test('a code completes only the attempt that asked for it', async ({ server }) => {
  const firstSignUp = await startSignUp(server);
  const firstCode = await firstSignUp.readCode();
  const secondSignUp = await startSignUp(server, { email: firstSignUp.email });

  await expect(secondSignUp.submitCode(firstCode)).rejects.toThrow("That code isn't right");
});

test('an address that has an account is emailed what to do instead of a code', async ({ server }) => {
  const { email } = await server.createAccount('provider');

  await startSignUp(server, { email });

  expect(await server.readMails(email)).toMatchObject([{ subject: 'You already have a Dental Shifts account' }]);
});

test('an address that has an account gets the same responses as a new one', async ({ server }) => {
  const { email } = await server.createAccount('provider');

  const signUp = await startSignUp(server, { email });

  expect(await submitWrongCode(signUp, '000000', 5)).toEqual(WRONG_CODE_MESSAGES);
  await expect(signUp.resendCode()).rejects.toThrow('You can send a new code in 60 seconds.');
});

test.for([
  { name: '7 characters', password: 'a'.repeat(7), message: 'at least 8' },
  { name: '73 bytes', password: 'a'.repeat(73), message: 'too long' },
  { name: '37 two-byte characters', password: 'é'.repeat(37), message: 'too long' },
])('a password of $name is refused', async ({ password, message }, { server }) => {
  await expect(startSignUp(server, { password })).rejects.toMatchObject({
    fieldErrors: { password: expect.stringContaining(message) },
  });
});
