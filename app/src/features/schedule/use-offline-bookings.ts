import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { HOUR_MS } from '@dental-shifts/domain/duration';
import type { Endpoint, RequestOf } from '@dental-shifts/domain/endpoint';
import { getMonthStart } from '@dental-shifts/domain/local-date';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { scheduleApi } from '@dental-shifts/domain/schedule/api';
import { noop, useInfiniteQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createPagedQueryOptions, createQueryOptions } from '../../core/queries';
import { useCurrentUser } from '../../core/session';

const PREFETCHED_SHIFT_COUNT = 3;

function prefetchEndpoint<E extends Endpoint>(queryClient: QueryClient, endpoint: E, input: RequestOf<E>): void {
  queryClient.query({ ...createQueryOptions(endpoint, input), staleTime: HOUR_MS }).catch(noop);
}

/** Keeps a provider's coming bookings in the cache, so that their addresses can be read offline without a prior visit. */
export function useOfflineBookings(): void {
  const queryClient = useQueryClient();
  const { data: shifts } = useInfiniteQuery({
    ...createPagedQueryOptions(scheduleApi.listUpcomingShifts, { list: 'booked' }),
    enabled: useCurrentUser().kind === 'provider',
  });
  useEffect(() => {
    for (const { id: shiftId, bookingId, localDate } of shifts?.slice(0, PREFETCHED_SHIFT_COUNT) ?? []) {
      prefetchEndpoint(queryClient, scheduleApi.listMonthShifts, { date: getMonthStart(localDate) });
      prefetchEndpoint(queryClient, marketplaceApi.getShift, { shiftId });
      if (bookingId) prefetchEndpoint(queryClient, bookingsApi.getBooking, { bookingId });
    }
  }, [shifts, queryClient]);
}
