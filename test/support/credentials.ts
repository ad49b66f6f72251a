import { randomUUID } from 'node:crypto';
import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { authApi } from '@dental-shifts/domain/auth/api';
import { GUEST_TOKEN_PREFIX } from '@dental-shifts/domain/support/api';
import { createApiClient } from '@dental-shifts/server/api-client';
import { SAMPLE_PASSWORD, type Account } from '../../dev/fixtures/accounts';
import type { TestServer } from './test-server';

export function createUniqueEmail() {
  return `new-${randomUUID().slice(0, 8)}@example.com`;
}

/** A device without an account. */
export function createGuest(server: TestServer) {
  const guestToken = GUEST_TOKEN_PREFIX + randomUUID();
  return { guestToken, ...createApiClient(server.url, guestToken) };
}

/** Returns a client with a session of its own, like a second device. */
export async function signIn(
  server: TestServer,
  email: string,
  { password = SAMPLE_PASSWORD, staySignedIn = true } = {},
): Promise<Account> {
  const { token, user } = await server.anonymous.call(authApi.signIn, { email, password, staySignedIn });
  return { id: user.id, email: user.email, token, ...createApiClient(server.url, token) };
}

/** `phone` is in E.164 format. */
export async function readTextedCode(server: TestServer, phone: string) {
  await server.drainJobs();
  const code = /\b\d{6}\b/.exec(server.standIns.twilio.texts.findLast(({ to }) => to === phone)?.body ?? '')?.[0];
  if (!code) throw new Error(`the latest SMS to phone=${phone} has no code`);
  return code;
}

export async function addMobileNumber(server: TestServer, account: Account, phone: string) {
  const { challengeId } = await account.call(accountsApi.startPhoneVerification, { phone, password: SAMPLE_PASSWORD });
  await account.call(accountsApi.verifyPhone, { challengeId, code: await readTextedCode(server, phone) });
}
