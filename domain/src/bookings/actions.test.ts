import { expect, test } from 'vitest';
import { listBookingActions } from './actions';

function toInstant(clockTime: string) {
  return new Date(`2027-03-08T${clockTime}-06:00`);
}

test.each([
  ['confirmed', '07:44', ['cancel']],
  ['confirmed', '07:45', ['cancel', 'reportProblem']],
  ['confirmed', '07:59', ['cancel', 'reportProblem']],
  ['confirmed', '08:00', ['reportProblem']],
  ['disputed', '07:50', []],
  ['cancelled', '07:00', []],
  ['completed', '19:00', ['rate']],
] as const)('a %s booking at %s offers %j', (status, now, expected) => {
  const booking = { status, arrivesAt: toInstant('07:45'), startsAt: toInstant('08:00') };
  expect(listBookingActions(booking, toInstant(now))).toEqual(expected);
});
