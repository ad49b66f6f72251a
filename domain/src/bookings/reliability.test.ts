import { expect, test } from 'vitest';
import { addReliabilityPoints, calculatePenaltyPoints } from './reliability';

test.each([
  [100, -10, 90],
  [90, 2, 92],
  [99, 2, 100],
  [20, -30, 0],
])('reliability %i with %i points is %i', (reliability, points, expected) => {
  expect(addReliabilityPoints(reliability, points)).toBe(expected);
});

test.each([
  ['2027-03-01T08:00:00.000-06:00', 10],
  ['2027-03-07T07:59:59.999-06:00', 10],
  ['2027-03-07T08:00:00.000-06:00', 20],
  ['2027-03-08T07:59:00.000-06:00', 20],
])('cancelling a shift of March 8, 8:00 AM at %s costs %i points', (now, expected) => {
  expect(calculatePenaltyPoints(new Date('2027-03-08T08:00-06:00'), new Date(now))).toBe(expected);
});
