export interface Coordinates {
  latitude: number;
  longitude: number;
}

export const MIN_COMMUTE_MILES = 5;
export const MAX_COMMUTE_MILES = 100;

/** "3.2 mi" below ten miles, "14 mi" from there on. */
export function formatMiles(miles: number): string {
  return `${Number(miles.toFixed(miles < 10 ? 1 : 0))} mi`;
}
