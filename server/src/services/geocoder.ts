import { formatAddress, type Address } from '@dental-shifts/domain/address';
import type { Coordinates } from '@dental-shifts/domain/distance';
import { z } from 'zod';

const GEOCODER_TIMEOUT_MS = 4000;
const MAX_ADDRESS_LENGTH = 100;

export interface Geocoder {
  /** Null when the address is not found. */
  geocodeAddress: (address: Address) => Promise<Coordinates | null>;
}

const responseSchema = z.object({
  result: z.object({ addressMatches: z.array(z.object({ coordinates: z.object({ x: z.number(), y: z.number() }) })) }),
});

export function createCensusGeocoder(baseUrl: string): Geocoder {
  return {
    async geocodeAddress(address) {
      const addressLine = formatAddress(address);
      if (addressLine.length > MAX_ADDRESS_LENGTH) return null;

      const query = new URLSearchParams({ address: addressLine, benchmark: 'Public_AR_Current', format: 'json' });
      const response = await fetch(`${baseUrl}/geocoder/locations/onelineaddress?${query.toString()}`, {
        signal: AbortSignal.timeout(GEOCODER_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`geocoder responded with status=${response.status}`);

      const [match] = responseSchema.parse(await response.json()).result.addressMatches;
      return match ? { latitude: match.coordinates.y, longitude: match.coordinates.x } : null;
    },
  };
}
