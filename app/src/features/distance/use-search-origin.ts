import type { Coordinates } from '@dental-shifts/domain/distance';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApiQuery } from '../../core/queries';
import { showToast } from '../../core/toasts';
import { deviceLocation } from '../../platform/device-location';

const DEVICE_LOCATION_KEY = ['device-location'];

interface SearchOrigin {
  /** To send with a search. Empty when the server measures from a location that it has. */
  coordinates: Partial<Coordinates>;
  /** Completes "3.2 mi from …". */
  label: string;
  isHome: boolean;
}

/** Rounding to under a mile keeps the exact position off the wire, and lets a cached search match again. */
function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(2)), longitude: Number(longitude.toFixed(2)) };
}

export function useSearchOrigin(): SearchOrigin {
  const savedLabel = useApiQuery(providersApi.getProfile, {}).data?.searchLocationLabel;
  const { data: coordinates } = useQuery({
    queryKey: DEVICE_LOCATION_KEY,
    queryFn: deviceLocation.readIfPermitted,
    staleTime: 5 * MINUTE_MS,
    meta: { isPersisted: true },
  });
  if (savedLabel) return { coordinates: {}, label: savedLabel, isHome: false };
  return coordinates
    ? { coordinates: roundCoordinates(coordinates), label: 'your current location', isHome: false }
    : { coordinates: {}, label: 'home', isHome: true };
}

/** The only place that asks for location permission. */
export function useRequestLocation(onLocated: () => void): UseMutationResult<Coordinates | null, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deviceLocation.requestLocation,
    onSuccess(coordinates) {
      queryClient.setQueryData(DEVICE_LOCATION_KEY, coordinates);
      if (coordinates) onLocated();
      else showToast("We couldn't get your location. Allow it in your device's settings to use it.", 'error');
    },
  });
}
