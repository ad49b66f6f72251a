import { authApi } from '@dental-shifts/domain/auth/api';
import { randomUUID } from 'expo-crypto';
import { secretStores } from '../platform/secret-stores';
import { callApi, isUnavailableError } from './api';
import { clearSession, getSession } from './session';

const PENDING_TOKENS_KEY = 'pending-sign-outs';

async function readPendingTokens(): Promise<string[]> {
  return JSON.parse((await secretStores.persistent.getItem(PENDING_TOKENS_KEY)) ?? '[]') as string[];
}

async function updatePendingTokens(update: (tokens: string[]) => string[]): Promise<void> {
  await secretStores.persistent.setItem(PENDING_TOKENS_KEY, JSON.stringify(update(await readPendingTokens())));
}

/** Ends, on the server, the sessions that were signed out on this device. Call whenever the network may be back. */
export async function flushPendingSignOuts(): Promise<void> {
  for (const token of await readPendingTokens()) {
    const isStillPending = await callApi(authApi.signOut, {}, { token, requestId: randomUUID() }).then(
      () => false,
      isUnavailableError,
    );
    if (!isStillPending) await updatePendingTokens((tokens) => tokens.filter((other) => other !== token));
  }
}

/** Works offline: the device forgets the account at once, and the server is told when it can be reached. */
export async function signOut(): Promise<void> {
  const session = getSession();
  if (!session) return;
  await updatePendingTokens((tokens) => [...tokens, session.token]);
  await Promise.all([clearSession(), flushPendingSignOuts()]);
}
