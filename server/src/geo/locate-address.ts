import type { Address } from '@dental-shifts/domain/address';
import type { Coordinates } from '@dental-shifts/domain/distance';
import { createFieldError } from '@dental-shifts/domain/errors';
import { getStateName } from '@dental-shifts/domain/us-states';
import zipcodes from 'zipcodes';
import type { ServerContext } from '../core/context';

interface ZipArea {
  city: string;
  state: string;
  center: Coordinates;
}

export function findZipArea(zip: string): ZipArea | null {
  const entry = zipcodes.lookup(zip.slice(0, 5));
  // The data set has 0 or nothing as the coordinates of some ZIPs.
  if (!entry?.latitude || !entry.longitude) return null;
  return { city: entry.city, state: entry.state, center: { latitude: entry.latitude, longitude: entry.longitude } };
}

/**
 * Geocodes `address`, and falls back to its ZIP's center when the street is not found or the geocoder is down.
 * Only that fallback can fail, with an error on the input at `zipPath`.
 */
export async function locateAddress(
  { services, log }: ServerContext,
  address: Address,
  zipPath: string,
): Promise<Coordinates> {
  const match = await services.geocoder.geocodeAddress(address).catch((error: unknown) => {
    log.warn({ err: error }, 'geocoder failed; using the ZIP center');
    return null;
  });
  if (match) return match;

  const area = findZipArea(address.zip);
  if (!area) throw createFieldError(zipPath, `We couldn't find the ZIP code ${address.zip}.`);
  if (area.state !== address.state) {
    throw createFieldError(
      zipPath,
      `${address.zip} is in ${getStateName(area.state)}, not ${getStateName(address.state)}.`,
    );
  }
  return area.center;
}
