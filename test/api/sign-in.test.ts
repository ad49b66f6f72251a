import { authApi } from '@dental-shifts/domain/auth/api';
import { DAY_MS, HOUR_MS } from '@dental-shifts/domain/duration';
import { expect } from 'vitest';
import { sharedServerTest as test } from '../support/api-test';
import { createUniqueEmail, signIn } from '../support/credentials';

const IDLE_TIMEOUTS = [
  { staySignedIn: false, timeoutMs: 12 * HOUR_MS },
  { staySignedIn: true, timeoutMs: 90 * DAY_MS },
];

test('an email is trimmed and compared without letter case', async ({ server }) => {
  const { id } = await server.createAccount('officeOwner', { email: 'owner@example.com' });

  expect(await signIn(server, ' Owner@Example.COM ')).toMatchObject({ id });
});

test('a wrong password and an unknown address get the same error', async ({ server }) => {
  const { email } = await server.createAccount('provider');

  const expected = { code: 'unauthenticated', message: "That email and password don't match." };
  await expect(signIn(server, email, { password: 'wrong-password' })).rejects.toMatchObject(expected);
  await expect(signIn(server, createUniqueEmail())).rejects.toMatchObject(expected);
});

test('signing out ends only that session', async ({ server }) => {
  const firstDevice = await server.createAccount('provider');
  const secondDevice = await signIn(server, firstDevice.email);

  await firstDevice.call(authApi.signOut, {});

  await expect(firstDevice.call(authApi.getCurrentUser, {})).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await secondDevice.call(authApi.getCurrentUser, {})).toMatchObject({ id: firstDevice.id });
});

test.for(IDLE_TIMEOUTS)(
  'a session with staySignedIn=$staySignedIn expires at its idle timeout',
  async ({ staySignedIn, timeoutMs }, { server }) => {
    const { email } = await server.createAccount('provider');
    const device = await signIn(server, email, { staySignedIn });

    server.clock.advanceBy(timeoutMs);

    await expect(device.call(authApi.getCurrentUser, {})).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);

test.for(IDLE_TIMEOUTS)(
  'a request restarts the idle timeout of a session with staySignedIn=$staySignedIn',
  async ({ staySignedIn, timeoutMs }, { server }) => {
    const { email } = await server.createAccount('provider');
    const device = await signIn(server, email, { staySignedIn });

    server.clock.advanceBy(timeoutMs - 1);
    await device.call(authApi.getCurrentUser, {});
    server.clock.advanceBy(timeoutMs - 1);

    expect(await device.call(authApi.getCurrentUser, {})).toMatchObject({ email });
  },
);
