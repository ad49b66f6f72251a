import { expect, test } from 'vitest';
import { applyOffer, calculateTotalCents, formatPaidHours } from './terms';

const POSTED = { rateCents: 50_00, arrivalTime: '07:45', startTime: '08:00', endTime: '17:00', breakMinutes: 60 };

test.each([
  ['08:00', '07:45'],
  ['09:30', '09:15'],
  ['07:00', '06:45'],
  ['00:10', '00:00'],
])('an offer that starts at %s has its arrival at %s', (startTime, expected) => {
  expect(applyOffer(POSTED, { ...POSTED, startTime }).arrivalTime).toBe(expected);
});

test.each([
  [{}, 400_00],
  [{ breakMinutes: 0 }, 450_00],
  [{ rateCents: 40_30, endTime: '16:30' }, 302_25],
  [{ rateCents: 50_01, endTime: '16:30' }, 375_08],
  [{ endTime: '09:20' }, 16_67],
])("the day's total with %j is %i cents", (changes, expected) => {
  expect(calculateTotalCents({ ...POSTED, ...changes })).toBe(expected);
});

test.each([
  ['17:00', '8 paid hours'],
  ['16:30', '7.5 paid hours'],
  ['16:20', '7.33 paid hours'],
  ['10:00', '1 paid hour'],
])('an end at %s gives %j', (endTime, expected) => {
  expect(formatPaidHours({ ...POSTED, endTime })).toBe(expected);
});
