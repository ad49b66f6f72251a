import { expect, test } from 'vitest';
import { describeTotalChange, findCounterViolation } from './counter';

const POSTED = { rateCents: 50_00, arrivalTime: '07:45', startTime: '08:00', endTime: '17:00', breakMinutes: 60 };

test.each([
  [50_00, 25_00, undefined],
  [50_00, 100_00, undefined],
  [50_00, 24_99, "That's under 50% of the posted rate. Ask for at least $25/h."],
  [50_00, 100_01, "That's over 200% of the posted rate. Ask for at most $100/h."],
  [50_01, 25_01, undefined],
  [50_01, 25_00, "That's under 50% of the posted rate. Ask for at least $25.01/h."],
])('at %i cents posted, a counter of %i cents has the error %j', (postedCents, rateCents, expected) => {
  const violation = findCounterViolation({ ...POSTED, rateCents: postedCents }, { ...POSTED, rateCents });
  expect(violation?.message).toBe(expected);
});

test.each([
  ['09:01', undefined],
  ['09:00', 'The hours must be longer than the 60-minute unpaid break.'],
  ['08:00', 'The end must be after the start.'],
  ['02:00', 'The end must be after the start.'],
])('a counter from 08:00 to %s has the error %j', (endTime, expected) => {
  expect(findCounterViolation(POSTED, { ...POSTED, endTime })?.message).toBe(expected);
});

test.each([
  [{ rateCents: 52_00 }, '$16 more for the day'],
  [{ endTime: '16:45' }, '$12.50 less for the day'],
  [{ startTime: '09:00', endTime: '18:00' }, 'same total for the day'],
])('the counter %j reads %j', (changes, expected) => {
  expect(describeTotalChange(POSTED, { ...POSTED, ...changes })).toBe(expected);
});
