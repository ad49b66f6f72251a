import { MAX_COMMUTE_MILES, MIN_COMMUTE_MILES, type Coordinates } from '@dental-shifts/domain/distance';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { toGridPosition } from '@dental-shifts/server/geo/grid';
import fc from 'fast-check';
import { expect } from 'vitest';
import { postShift } from '../../dev/fixtures/shifts';
import { test } from '../support/api-test';
import { pickIds } from '../support/results';
import { NEXT_MONDAY } from '../support/test-server';

const EARTH_RADIUS_MILES = 3963.19;
const RADIANS_PER_DEGREE = Math.PI / 180;
const SHIFT_COUNT = 12;

/** The haversine formula, which shares no code with the grid. */
function calculateMiles(from: Coordinates, to: Coordinates) {
  const haversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct = Math.cos(from.latitude * RADIANS_PER_DEGREE) * Math.cos(to.latitude * RADIANS_PER_DEGREE);
  const sum = haversine(to.latitude - from.latitude) + cosineProduct * haversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(sum));
}

/** A point roughly `miles` from `origin`. */
function offsetCoordinates(origin: Coordinates, miles: number, bearingDegrees: number): Coordinates {
  const degrees = miles / EARTH_RADIUS_MILES / RADIANS_PER_DEGREE;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const longitude = origin.longitude + (degrees * Math.sin(bearing)) / Math.cos(origin.latitude * RADIANS_PER_DEGREE);
  return { latitude: origin.latitude + degrees * Math.cos(bearing), longitude: ((longitude + 540) % 360) - 180 };
}

function generateDecimal(min: number, max: number) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);
}

/** Origins from Hawaii to northern Alaska, some at the antimeridian, with shifts around the edge of the circle. */
const searchArbitrary = fc.record({
  origin: fc.record({
    latitude: generateDecimal(18, 72),
    longitude: fc.oneof(generateDecimal(-180, -66), generateDecimal(-180, -179), generateDecimal(179, 180)),
  }),
  maxMiles: fc.integer({ min: MIN_COMMUTE_MILES, max: MAX_COMMUTE_MILES }),
  // The ratio is never exactly 1, where rounding would decide.
  offsets: fc.array(
    fc.record({
      bearingDegrees: fc.nat(359),
      radiusRatio: fc.oneof(generateDecimal(0.75, 0.999), generateDecimal(1.002, 1.25)),
    }),
    { minLength: SHIFT_COUNT, maxLength: SHIFT_COUNT },
  ),
});

test('the grid search finds exactly the shifts that a brute-force distance check finds', async ({
  server: { db },
  office,
  provider,
}) => {
  const shiftIds = await Promise.all(Array.from({ length: SHIFT_COUNT }, () => postShift(office, NEXT_MONDAY)));

  const property = fc.asyncProperty(searchArbitrary, async ({ origin, maxMiles, offsets }) => {
    const shifts = offsets.map(({ bearingDegrees, radiusRatio }, index) => ({
      id: shiftIds[index]!,
      ...offsetCoordinates(origin, maxMiles * radiusRatio, bearingDegrees),
    }));
    await Promise.all(
      shifts.map(({ id, ...coordinates }) =>
        db
          .updateTable('shifts')
          .set({ ...coordinates, ...toGridPosition(coordinates) })
          .where('id', '=', id)
          .execute(),
      ),
    );

    const { items } = await provider.call(marketplaceApi.searchShifts, { ...origin, maxMiles });

    const expected = shifts.filter((shift) => calculateMiles(origin, shift) <= maxMiles);
    expect(new Set(pickIds(items))).toEqual(new Set(pickIds(expected)));
  });
  await fc.assert(property, { seed: 1, numRuns: 80 });
});
