import type { Coordinates } from '@dental-shifts/domain/distance';
import { computeDestinationPoint } from 'geolib';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const METERS_PER_MILE = 1609;

/** Returns an integer from 0 up to, but not including, `limit`. */
export type Random = (limit: number) => number;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  return (limit) => unsafeUniformIntDistribution(0, limit - 1, generator);
}

export function pickItem<Item>(random: Random, items: Item[]): Item {
  const item = items[random(items.length)];
  if (item === undefined) throw new Error('items is empty');
  return item;
}

export function jitterCoordinates(random: Random, center: Coordinates, maxMiles: number): Coordinates {
  return computeDestinationPoint(center, random(maxMiles * METERS_PER_MILE), random(360));
}
