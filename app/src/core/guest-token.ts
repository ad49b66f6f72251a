/** Identifies this device to Support before an account exists. */
import { GUEST_TOKEN_PREFIX } from '@dental-shifts/domain/support/api';
import { randomUUID } from 'expo-crypto';
import { secretStores } from '../platform/secret-stores';

const GUEST_TOKEN_KEY = 'guest-token';

/** Shared, so that simultaneous first requests agree on one token. */
let tokenPromise: Promise<string> | null = null;

export function findGuestToken(): Promise<string | null> {
  return secretStores.persistent.getItem(GUEST_TOKEN_KEY);
}

async function loadOrCreateToken(): Promise<string> {
  const token = (await findGuestToken()) ?? GUEST_TOKEN_PREFIX + randomUUID();
  await secretStores.persistent.setItem(GUEST_TOKEN_KEY, token);
  return token;
}

export function ensureGuestToken(): Promise<string> {
  return (tokenPromise ??= loadOrCreateToken());
}

export async function deleteGuestToken(): Promise<void> {
  tokenPromise = null;
  await secretStores.persistent.removeItem(GUEST_TOKEN_KEY);
}
