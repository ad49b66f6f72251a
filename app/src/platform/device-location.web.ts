import type { Coordinates } from '@dental-shifts/domain/distance';
import type { DeviceLocation } from './types';

const LOCATION_TIMEOUT_MS = 10_000;

function requestLocation(): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) => resolve({ latitude, longitude }),
      () => resolve(null),
      { timeout: LOCATION_TIMEOUT_MS },
    );
  });
}

export const deviceLocation: DeviceLocation = {
  requestLocation,
  async readIfPermitted() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted' ? requestLocation() : null;
  },
};
