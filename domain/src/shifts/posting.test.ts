import { expect, test } from 'vitest';
import { listDates } from '../local-date';
import { checkPosting, isMaterialChange, postingSchema, shiftDatesSchema } from './posting';

const POSTING = postingSchema.parse({
  role: 'hygienist',
  arrivalTime: '07:45',
  startTime: '08:00',
  endTime: '17:00',
  rateCents: 50_00,
  payrollType: 'W2',
  isNegotiable: true,
});

test.each([
  [{ arrivalTime: '08:00' }, []],
  [{ arrivalTime: '08:01' }, ['arrivalTime']],
  [{ endTime: '08:01' }, []],
  [{ endTime: '08:00' }, ['endTime']],
  [{ endTime: '09:00', breakMinutes: 59 }, []],
  [{ endTime: '09:00', breakMinutes: 60 }, ['breakMinutes']],
  [{ recareMinutes: 60 }, []],
  [{ recareMinutes: 60, role: 'dentist' }, ['recareMinutes']],
  [{ rateCents: 500_00 }, []],
  [{ rateCents: 500_01 }, ['rateCents']],
  [{ payrollType: null }, ['payrollType']],
])('a posting with %j has errors on %j', (changes, expected) => {
  const { error } = postingSchema.superRefine(checkPosting).safeParse({ ...POSTING, ...changes });
  expect(error?.issues.flatMap(({ path }) => path) ?? []).toEqual(expected);
});

test.each([
  ['60 dates', true, listDates('2027-03-01', '2027-04-29')],
  ['61 dates', false, listDates('2027-03-01', '2027-04-30')],
  ['no date', false, []],
  ['a repeated date', false, ['2027-03-01', '2027-03-01']],
  ['February 30', false, ['2027-02-30']],
])('a post with %s is valid: %s', (_, expected, dates) => {
  expect(shiftDatesSchema.safeParse(dates).success).toBe(expected);
});

test.each([
  [{ notes: 'Park behind the building' }, false],
  [{ rateCents: 50_01 }, false],
  [{ allowsInstantBooking: true }, false],
  [{ rateCents: 49_99 }, true],
  [{ rateCents: 60_00, endTime: '18:00' }, true],
  [{ arrivalTime: '07:30' }, true],
  [{ breakMinutes: 30 }, true],
  [{ payrollType: '1099' }, true],
  [{ localDate: '2027-03-09' }, true],
  [{ branchId: 'oak' }, true],
] as const)('the edit %j is material: %s', (changes, expected) => {
  const before = { ...POSTING, branchId: 'maple', localDate: '2027-03-08' };
  expect(isMaterialChange(before, { ...before, ...changes })).toBe(expected);
});
