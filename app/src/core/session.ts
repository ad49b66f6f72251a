import type { CurrentUser, Session } from '@dental-shifts/domain/auth/api';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { cacheStore } from '../platform/cache-store';
import { localFiles } from '../platform/local-files';
import { push } from '../platform/push';
import { secretStores } from '../platform/secret-stores';
import type { KeyValueStore } from '../platform/types';

const SESSION_KEY = 'session';
export const QUERY_CACHE_KEY = 'query-cache';

export interface StoredSession extends Session {
  /** The user chose "Stay signed in". */
  isPersistent: boolean;
}

export const useSessionStore = create<{ isRestored: boolean; session: StoredSession | null }>(() => ({
  isRestored: false,
  session: null,
}));

/** Set by the shell, so that signed-in screens keep their user while they unmount after a sign-out. */
export const CurrentUserContext = createContext<CurrentUser | null>(null);

export function useCurrentUser(): CurrentUser {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called outside the signed-in screens');
  return user;
}

export function useIsGuest(): boolean {
  return useSessionStore(({ session }) => session === null);
}

export function getSession(): StoredSession | null {
  return useSessionStore.getState().session;
}

function getStore({ isPersistent }: StoredSession): KeyValueStore {
  return isPersistent ? secretStores.persistent : secretStores.temporary;
}

async function readSession(store: KeyValueStore): Promise<StoredSession | null> {
  // Secure storage throws when it cannot decrypt a value, as after restoring a backup to another phone.
  return JSON.parse((await store.getItem(SESSION_KEY).catch(() => null)) ?? 'null') as StoredSession | null;
}

/** Asks the server nothing, so that an unreachable server signs nobody out. */
export async function restoreSession(): Promise<void> {
  const session = (await readSession(secretStores.temporary)) ?? (await readSession(secretStores.persistent));
  useSessionStore.setState({ isRestored: true, session });
}

export async function saveSession(session: StoredSession): Promise<void> {
  useSessionStore.setState({ session });
  await getStore(session).setItem(SESSION_KEY, JSON.stringify(session));
}

/** Removes the account from this device: its session, cache, pushes and files. Needs no network. */
export async function clearSession(): Promise<void> {
  const session = getSession();
  if (!session) return;
  useSessionStore.setState({ session: null });

  // Another browser tab may have stored a newer session meanwhile.
  const stored = await readSession(getStore(session));
  if (stored?.token === session.token) await getStore(session).removeItem(SESSION_KEY);
  await Promise.all([cacheStore.removeItem(QUERY_CACHE_KEY), push.unregisterDevice()]);
  localFiles.deleteCachedCopies?.();
}
