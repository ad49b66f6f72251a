import type { Coordinates } from '@dental-shifts/domain/distance';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { DeviceLocation } from './types';

async function readCoordinates(
  { granted }: { granted: boolean },
  mayShowUserSettingsDialog: boolean,
): Promise<Coordinates | null> {
  // This rejects when location services are off.
  const position = granted
    ? await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog }).catch(() => null)
    : null;
  return position && { latitude: position.coords.latitude, longitude: position.coords.longitude };
}

export const deviceLocation: DeviceLocation = {
  readIfPermitted: async () => readCoordinates(await getForegroundPermissionsAsync(), false),
  requestLocation: async () => readCoordinates(await requestForegroundPermissionsAsync(), true),
};
