/** What people type into a field, and the value that it means. The cases are model-labelled. */
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { z } from 'zod';
import { formatTime, toClockTime } from './clock-time';
import { addDays, formatDate } from './local-date';
import { formatRate } from './money';
import { createTimeInput, dateInput, minutesInput, rateInput, timeInput } from './typed-input';

function getErrorMessage(schema: z.ZodType, text: string) {
  return schema.safeParse(text).error?.issues[0]?.message;
}

/** Turns rows of an expected value and its spellings into one `[text, expected]` case per spelling. */
function toCases<Expected>(rows: [Expected, string[]][]) {
  return rows.flatMap(([expected, texts]) => texts.map((text) => [text, expected] as const));
}

describe('rateInput', () => {
  test.each(
    toCases([
      [55_00, ['55', '$55', ' 55.00 ', '55.', '$ 55', '55$', 'US$55', '55 USD', '５５', '55 bucks']],
      [55_00, ['$55/hr', '55 per hour', '55/h', '55 / hour', '$55.00/Hr.', '55hr', '55/hrs', '55\\hr', '55 hourly']],
      [55_00, ['55 an hour', '55 dollars an hour', '55ph', '55 p/h', '55 p.h.', '$55/per hour', '55 per/hr']],
      [40_30, ['40.30']],
      [52_50, ['52.5', '52,50', '52,5']],
      [19_99, ['19.99']],
      [500_00, ['500']],
    ]),
  )('reads %j as %i cents', (text, expected) => {
    expect(rateInput.parse(text)).toBe(expected);
  });

  test.each(
    toCases([
      ['Enter an hourly rate.', ['', '  ']],
      ['The rate must be more than $0.', ['0', '$0.00']],
      ["The rate can't be negative.", ['-55', '$-55', '-$55']],
      ['Use at most two decimal places.', ['55.555']],
      ['Enter one rate, not a range.', ['50-55', '$50 – $55/hr', '50 to 55']],
      ['The rate can be at most $500/h.', ['500.01', '5500', '1,000']],
      ['Enter a rate in dollars, like 55 or 52.50.', ['1e3', '$', 'hourly', '5 5', '55.5.5', '400/day', '€55', '0x37']],
    ]),
  )('refuses %j with %j', (text, expected) => {
    expect(getErrorMessage(rateInput, text)).toBe(expected);
  });

  test('reads back any formatted rate', () => {
    const property = fc.property(fc.integer({ min: 1, max: 500_00 }), (rateCents) => {
      expect(rateInput.parse(formatRate(rateCents))).toBe(rateCents);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('timeInput', () => {
  test.each(
    toCases([
      ['08:00', ['8', '8:00 AM', '8am', '0800', '8:00\u202fAM', '8a', '8 A.M.', '8:', '08:00:00', '0800 hrs']],
      ['08:00', ["8 o'clock", '8 o’clock', '8 oclock am', '8 in the morning', 'at 8']],
      ['07:45', ['745', '7 45', '7;45', '7,45', '7: 45', '745am', 'by 7:45']],
      ['07:30', ['7.30', '7h30']],
      ['06:00', ['6']],
      ['05:00', ['05:00', '5am']],
      ['17:00', ['5', '17:00', '5 p.m.', '1700', '17h', '05:00 PM', '17:00 pm', '5 in the afternoon']],
      ['17:59', ['5:59']],
      ['16:30', ['4:30p', '430', '430 pm']],
      ['12:00', ['12', '12 pm', 'noon', '12 noon', '12:00 Noon']],
      ['00:00', ['12 am', 'midnight', '00:00']],
    ]),
  )('reads %j as %s', (text, expected) => {
    expect(timeInput.parse(text)).toBe(expected);
  });

  test.each(
    toCases([
      ['Enter a time.', ['']],
      ["That isn't a time of day. Try 8:00 AM.", ['25:00', '8:75', '8:5', '7.5', '13am', '0pm', '8-10', 'am', '12345']],
    ]),
  )('refuses %j with %j', (text, expected) => {
    expect(getErrorMessage(timeInput, text)).toBe(expected);
  });

  test('reads back every formatted time', () => {
    const times = Array.from({ length: 24 * 60 }, (_, minutes) => toClockTime(minutes));
    expect(times.map((time) => timeInput.parse(formatTime(time)))).toEqual(times);
  });
});

describe('createTimeInput', () => {
  test.each([
    ['09:00', '6', '18:00'],
    ['08:00', '11:30', '11:30'],
    ['08:00', '12', '12:00'],
    ['08:00', '8', '20:00'],
    ['08:00', '05:00', '17:00'],
    ['13:00', '7', '19:00'],
    ['09:00', '6am', '06:00'],
    ['09:00', '00:30', '00:30'],
  ])('with a start of %s, reads the end %j as %s', (startTime, text, expected) => {
    expect(createTimeInput({ relation: 'after', startTime }).parse(text)).toBe(expected);
  });

  test.each([
    ['06:00', '5:45', '05:45'],
    ['12:00', '11:45', '11:45'],
    ['13:00', '12:45', '12:45'],
    ['14:00', '01:45', '13:45'],
    ['19:00', '6:45', '18:45'],
    ['08:00', '8', '08:00'],
    ['13:00', '1:15', '13:15'],
    ['08:00', '12:45', '12:45'],
    ['06:00', '5:45 pm', '17:45'],
  ])('with a start of %s, reads the arrival %j as %s', (startTime, text, expected) => {
    expect(createTimeInput({ relation: 'before', startTime }).parse(text)).toBe(expected);
  });
});

describe('dateInput', () => {
  test.each(
    toCases([
      ['2028-03-31', ['03/31/2028', '3-31-2028', '3.31.28', '3 31 2028', '03 / 31 / 2028', '3\\31\\2028']],
      ['2028-03-31', ['2028-03-31', '2028/3/31', '03312028', '3312028', '033128', '20280331']],
      ['2028-03-31', ['March 31, 2028', '31 mar 2028', 'Mar. 31st 2028', '31-MAR-28', '31MAR2028', 'March 31 ‘28']],
      ['2028-03-31', ['Friday, March 31, 2028', '31st of March 2028', 'Exp. 03/31/2028', 'Expires: 3/31/28']],
      ['2028-03-04', ['3/4/28']],
      ['2028-09-05', ['Sept 5 2028']],
      ['2028-02-29', ['2/29/2028', 'Febuary 29 2028']],
    ]),
  )('reads %j as %s', (text, expected) => {
    expect(dateInput.parse(text)).toBe(expected);
  });

  test.each(
    toCases([
      ['Enter a date.', ['']],
      ['Enter the month, day and year, like 03/31/2028.', ['03/2028', 'March 2028', '3/31', '2028', '1112028', 'soon']],
      ["That date doesn't exist. Put the month first, like 03/31/2028.", ['2/30/2028', '2/29/2027', '31/03/2028']],
      ['Enter a year between 2000 and 2099.', ['3/31/1998', '3/31/2208']],
    ]),
  )('refuses %j with %j', (text, expected) => {
    expect(getErrorMessage(dateInput, text)).toBe(expected);
  });

  test('reads back any formatted date', () => {
    const property = fc.property(fc.nat(36_500), (dayCount) => {
      const date = addDays('2000-01-01', dayCount);
      expect(dateInput.parse(formatDate(date, 'withYear'))).toBe(date);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('minutesInput', () => {
  test.each(
    toCases([
      [0, ['', '0', 'none', 'No break', 'n/a']],
      [30, ['30', '30m', '30 min.', '30 minutes', '.5 hr', '0:30', 'half an hour', '1/2 hour', '½ hr']],
      [60, ['60', '1h', '1 hr.', '1 hour', '1:00', 'an hour', 'one hour']],
      [90, ['1.5 h', '1h30', '1 hr 30 min', '1 hr, 30 min', '1 hour and 30 minutes']],
    ]),
  )('reads %j as %i minutes', (text, expected) => {
    expect(minutesInput.parse(text)).toBe(expected);
  });

  test.each(['-30', '1.5', '30-60', 'lunch', '.'])('refuses %j', (text) => {
    expect(getErrorMessage(minutesInput, text)).toBe('Enter minutes, like 60.');
  });
});
