import { expect, test } from 'vitest';
import { hasApplicationLapsed } from './application-status';

function toInstant(clockTime: string) {
  return new Date(`2027-03-08T${clockTime}-06:00`);
}

test.each([
  { appliedAt: '07:00', startTime: '08:00', now: '07:45', expected: false },
  { appliedAt: '07:00', startTime: '08:00', now: '07:46', expected: true },
  { appliedAt: '07:50', startTime: '08:00', now: '10:00', expected: false },
  { appliedAt: '07:00', startTime: '10:00', now: '09:45', expected: false },
  { appliedAt: '07:50', startTime: '10:00', now: '09:46', expected: true },
])(
  'an application of $appliedAt to start at $startTime has lapsed at $now: $expected',
  ({ appliedAt, startTime, now, expected }) => {
    const shift = { arrivesAt: toInstant('07:45'), startTime: '08:00' };
    expect(hasApplicationLapsed({ appliedAt: toInstant(appliedAt), startTime }, shift, toInstant(now))).toBe(expected);
  },
);
