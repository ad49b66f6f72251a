import { DAY_MS } from '@dental-shifts/domain/duration';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider, type PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { cacheStore } from '../platform/cache-store';
import { shouldRetry } from './api';
import { API_QUERY_KEY, keepFirstPages } from './queries';
import { QUERY_CACHE_KEY, getSession, type StoredSession } from './session';

const CACHE_LIFETIME_MS = 21 * DAY_MS;

/** By default a failed refetch would drop a query's data, just when it is needed offline. */
function shouldPersistQuery({ queryKey, meta, state }: Query): boolean {
  // Nothing invalidates the data that changes rarely, so each launch fetches it anew.
  if (state.data === undefined || meta?.changesRarely) return false;
  return queryKey[0] === API_QUERY_KEY || meta?.isPersisted === true;
}

function createCache(session: StoredSession | null): PersistQueryClientProviderProps {
  const persister = createAsyncStoragePersister({
    key: QUERY_CACHE_KEY,
    // Without "Stay signed in" the device may be shared, so nothing is written to disk.
    storage: session?.isPersistent
      ? {
          getItem: (key) => cacheStore.getItem(key),
          removeItem: (key) => cacheStore.removeItem(key),
          // Writes are throttled, so one can fall due after a sign-out has wiped the cache.
          setItem: (key, value) => (getSession()?.token === session.token ? cacheStore.setItem(key, value) : undefined),
        }
      : null,
  });
  return {
    client: new QueryClient({ defaultOptions: { queries: { retry: shouldRetry, gcTime: CACHE_LIFETIME_MS } } }),
    persistOptions: {
      persister,
      maxAge: CACHE_LIFETIME_MS,
      buster: `${session?.user.id ?? ''}:${Constants.expoConfig?.version ?? ''}`,
      dehydrateOptions: {
        shouldDehydrateQuery: shouldPersistQuery,
        serializeData: keepFirstPages,
      },
    },
  };
}

/** One cache per session. Give it the session's token as its `key`, so that no account sees another's data. */
export function QueryCacheProvider({
  session,
  children,
}: {
  session: StoredSession | null;
  children: ReactNode;
}): ReactNode {
  const [cache] = useState(() => createCache(session));
  return <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>;
}
