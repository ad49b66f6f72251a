import { MAX_COMMUTE_MILES, MIN_COMMUTE_MILES, formatMiles } from '@dental-shifts/domain/distance';

export const DISTANCE_OPTIONS = [MIN_COMMUTE_MILES, 10, 15, 25, 35, 50, 75, MAX_COMMUTE_MILES].map((miles) => ({
  value: miles,
  label: formatMiles(miles),
}));
