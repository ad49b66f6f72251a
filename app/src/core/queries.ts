import { HOUR_MS } from '@dental-shifts/domain/duration';
import type { Endpoint, OutputOf, RequestOf } from '@dental-shifts/domain/endpoint';
import type { Page } from '@dental-shifts/domain/paging';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi } from './api';
import { useDeferredIsFocused } from './deferred-focus';

export const API_QUERY_KEY = 'api';
export const POLL_INTERVAL_MS = 30_000;
const KEPT_PAGE_COUNT = 3;

type ItemOf<E extends Endpoint> = OutputOf<E> extends Page<infer Item> ? Item : never;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function createQueryOptions<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
): { queryKey: QueryKey; queryFn: () => Promise<OutputOf<E>> } {
  return { queryKey: [API_QUERY_KEY, endpoint.path, input], queryFn: () => callApi(endpoint, input) };
}

/**
 * Refetches what is on screen, or only the queries of `endpoint`. Everything else is refetched when its screen is
 * next shown.
 */
export async function refreshApiQueries(queryClient: QueryClient, endpoint?: Endpoint): Promise<void> {
  const filters: QueryFilters = {
    queryKey: endpoint ? [API_QUERY_KEY, endpoint.path] : [API_QUERY_KEY],
    predicate: ({ meta }) => !meta?.changesRarely,
  };
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries(filters);
  // Invalidation restarts a refetch but only awaits a first load, whose response may predate the change.
  void queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) && !query.state.error });
}

interface QueryOptions<E extends Endpoint> {
  isEnabled?: boolean;
  isPolled?: boolean;
  /** The data is kept for an hour, and commands and socket frames do not refetch it. */
  changesRarely?: boolean;
  /** Sent with the request but left out of the cache key, so that the cached copy is found offline whatever it is. */
  unkeyedInput?: Partial<RequestOf<E>>;
}

/** Reads an endpoint while the calling screen is in front. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  { isEnabled = true, isPolled = false, changesRarely = false, unkeyedInput }: QueryOptions<E> = {},
): UseQueryResult<OutputOf<E>> {
  return useQuery({
    ...createQueryOptions(endpoint, input),
    queryFn: () => callApi(endpoint, { ...input, ...unkeyedInput }),
    enabled: isEnabled,
    refetchInterval: isPolled && POLL_INTERVAL_MS,
    staleTime: changesRarely ? HOUR_MS : 0,
    meta: { changesRarely },
    subscribed: useDeferredIsFocused(),
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

export function createPagedQueryOptions<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
): UseInfiniteQueryOptions<Page<ItemOf<E>>, Error, ItemOf<E>[], QueryKey, string | null> {
  return {
    queryKey: createQueryOptions(endpoint, input).queryKey,
    queryFn: async ({ pageParam }) =>
      (await callApi(endpoint, { ...input, cursor: pageParam ?? undefined })) as Page<ItemOf<E>>,
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
  };
}

/** Like `useApiQuery`, for a paged endpoint. `data` holds the items of every page loaded so far. */
export function usePagedQuery<E extends Endpoint>(endpoint: E, input: RequestOf<E>): PagedQuery<ItemOf<E>> {
  return useInfiniteQuery({ ...createPagedQueryOptions(endpoint, input), subscribed: useDeferredIsFocused() });
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Bounds a paged query's size, and with it the number of requests in each refetch. Other data passes unchanged. */
export function keepFirstPages(data: unknown): unknown {
  if (!isPagedData(data) || data.pages.length <= KEPT_PAGE_COUNT) return data;
  return { pages: data.pages.slice(0, KEPT_PAGE_COUNT), pageParams: data.pageParams.slice(0, KEPT_PAGE_COUNT) };
}
