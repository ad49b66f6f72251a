import { MAX_COMMUTE_MILES } from '@dental-shifts/domain/distance';
import fc from 'fast-check';
import { computeDestinationPoint, earthRadius } from 'geolib';
import { expect, test } from 'vitest';
import { listCellsWithin, toGridPosition } from './grid';

const METERS_PER_MILE = 1609.344;

function generateDegrees(max: number) {
  return fc.integer({ min: -max * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);
}

test('the cells of a circle include every point just inside its edge', () => {
  const centers = fc.record({ latitude: generateDegrees(89), longitude: generateDegrees(180) });
  const property = fc.property(centers, fc.integer({ min: 1, max: MAX_COMMUTE_MILES }), (center, radiusMiles) => {
    const cells = listCellsWithin(center, radiusMiles);
    const edgePoints = Array.from({ length: 360 }, (_, bearingDegrees) =>
      computeDestinationPoint({ ...center }, radiusMiles * METERS_PER_MILE - 1, bearingDegrees, earthRadius),
    );

    expect(edgePoints.filter((point) => !cells.includes(toGridPosition(point).cell))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("a circle's cells leave out the corners of its bounding box", () => {
  const cells = listCellsWithin({ latitude: 40.75, longitude: -74 }, 100);

  expect(cells).not.toContain(toGridPosition({ latitude: 42.1, longitude: -75.8 }).cell);
});
