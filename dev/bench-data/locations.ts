import type { Address } from '@dental-shifts/domain/address';
import type { Coordinates } from '@dental-shifts/domain/distance';
import { measureMiles, toGridPosition } from '@dental-shifts/server/geo/grid';
import { findTimeZone } from '@dental-shifts/server/geo/time-zones';
import zipcodes, { type ZipCode } from 'zipcodes';
import { jitterCoordinates, pickItem, type Random } from './random';

export const NEW_YORK_ZIP = '10018';

/** The 30 largest metros: a downtown ZIP, and the approximate population in millions. */
// prettier-ignore
const METRO_POPULATIONS: [zip: string, millions: number][] = [
  [NEW_YORK_ZIP, 20], ['90012', 13], ['60602', 9], ['75201', 8], ['77002', 7], ['30303', 6], ['20001', 6], ['19107', 6],
  ['33130', 6], ['85004', 5], ['02108', 5], ['92501', 5], ['94102', 5], ['48226', 4], ['98101', 4], ['55401', 4],
  ['33602', 3], ['92101', 3], ['80202', 3], ['21201', 3], ['63101', 3], ['32801', 3], ['28202', 3], ['78205', 3],
  ['97204', 3], ['95814', 2], ['15222', 2], ['78701', 2], ['89101', 2], ['45202', 2],
];
const REMAINING_POPULATION_MILLIONS = 185;
const METRO_RADIUS_MILES = 40;
const ZIP_RADIUS_MILES = 1;

const CONTIGUOUS_US_ZIPS = Object.values(zipcodes.codes).filter(
  ({ country, latitude, longitude }) =>
    country === 'US' && latitude > 24 && latitude < 49 && longitude > -125 && longitude < -66,
);

type Position = Coordinates & ReturnType<typeof toGridPosition>;

interface Location extends Omit<Address, 'street'>, Position {
  timeZone: string;
  zipCenter: Position;
}

export function getZipCode(zip: string): ZipCode {
  const zipCode = zipcodes.lookup(zip);
  if (!zipCode) throw new Error(`unknown zip=${zip}`);
  return zipCode;
}

/** One list of ZIPs per million people, so that a uniform choice of list follows the population. */
function listPopulationAreas(): ZipCode[][] {
  const metroAreas = METRO_POPULATIONS.flatMap(([zip, millions]) => {
    const center = getZipCode(zip);
    const area = CONTIGUOUS_US_ZIPS.filter((zipCode) => measureMiles(center, zipCode) <= METRO_RADIUS_MILES);
    return Array.from({ length: millions }, () => area);
  });
  return [...metroAreas, ...Array.from({ length: REMAINING_POPULATION_MILLIONS }, () => CONTIGUOUS_US_ZIPS)];
}

function toPosition({ latitude, longitude }: Coordinates): Position {
  return { latitude, longitude, ...toGridPosition({ latitude, longitude }) };
}

/** The first location is in New York. The rest are sorted by ZIP, so that close indexes are close on the map. */
export function generateLocations(random: Random, count: number): Location[] {
  const areas = listPopulationAreas();
  const sampledZipCodes = Array.from({ length: count - 1 }, () => pickItem(random, pickItem(random, areas)));
  sampledZipCodes.sort((first, second) => Number(first.zip) - Number(second.zip));

  return [getZipCode(NEW_YORK_ZIP), ...sampledZipCodes].map((zipCode) => ({
    city: zipCode.city,
    state: zipCode.state,
    zip: zipCode.zip,
    timeZone: findTimeZone(zipCode),
    zipCenter: toPosition(zipCode),
    ...toPosition(jitterCoordinates(random, zipCode, ZIP_RADIUS_MILES)),
  }));
}
