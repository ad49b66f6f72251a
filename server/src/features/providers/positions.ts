import type { Address } from '@dental-shifts/domain/address';
import type { Coordinates } from '@dental-shifts/domain/distance';
import type { Row } from '../../core/database';
import { toGridPosition } from '../../geo/grid';
import { findZipArea } from '../../geo/locate-address';

type ProfileColumns<Prefix extends string> = Pick<
  Row<'providerProfiles'>,
  Extract<keyof Row<'providerProfiles'>, `${Prefix}${string}`>
>;

export function toOriginColumns(origin: Coordinates): ProfileColumns<'origin'> {
  const { cell, x, y, z } = toGridPosition(origin);
  return {
    originLatitude: origin.latitude,
    originLongitude: origin.longitude,
    originCell: cell,
    originX: x,
    originY: y,
    originZ: z,
  };
}

/** For a ZIP that is newer than the data set: a tenth of a degree hides the home about as well as a ZIP's center. */
function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(1)), longitude: Number(longitude.toFixed(1)) };
}

export function toHomeColumns(address: Address, home: Coordinates): Address & ProfileColumns<'home' | 'zip'> {
  const { cell, x, y, z } = toGridPosition(findZipArea(address.zip)?.center ?? roundCoordinates(home));
  return {
    ...address,
    homeLatitude: home.latitude,
    homeLongitude: home.longitude,
    zipCell: cell,
    zipX: x,
    zipY: y,
    zipZ: z,
  };
}
