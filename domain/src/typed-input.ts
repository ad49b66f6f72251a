/** Schemas that turn text, as people type it, into the values that the API takes. */
import Big from 'big.js';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import { z } from 'zod';
import { localDateSchema } from './local-date';
import { rateCentsSchema } from './money';
import { parseTypedTime, type TimeAnchor } from './typed-time';

dayjs.extend(customParseFormat);

/** NFKC folds full-width digits and the no-break spaces that phones insert. */
const normalizedText = z
  .string()
  .max(40, { error: 'This is too long.', abort: true })
  .normalize('NFKC')
  .trim()
  .toLowerCase();

const PER_HOUR_SUFFIX = /\s*[/\\]?\s*(?:per|p[./]?|an?)?[\s/]*(?:h|hrs?|hour|hourly|hrly)\.?$/;
const RATE_PATTERN = /^(?:usd|us)?\s*\$?\s*(\d+(?:\.\d*|,\d{1,2})?|\.\d+)\s*(?:\$|usd|dollars?|bucks)?$/;

export const rateInput = normalizedText
  .min(1, { error: 'Enter an hourly rate.', abort: true })
  .overwrite((text) => text.replace(PER_HOUR_SUFFIX, '').replace(/,(?=\d{3}\b)/g, ''))
  .refine((text) => !/^\$?\s*[-−–]/.test(text), { error: "The rate can't be negative.", abort: true })
  .refine((text) => !/\d\s*(?:[-–—]|to)\s*\$?\d/.test(text), { error: 'Enter one rate, not a range.', abort: true })
  .regex(RATE_PATTERN, { error: 'Enter a rate in dollars, like 55 or 52.50.', abort: true })
  .transform((text) => new Big(text.replace(RATE_PATTERN, '$1').replace(',', '.')).times(100).toNumber())
  .refine(Number.isInteger, { error: 'Use at most two decimal places.', abort: true })
  .pipe(rateCentsSchema);

/** A time that is read relative to `anchor` when it has no AM or PM. */
export function createTimeInput(anchor?: TimeAnchor): z.ZodType<string, string> {
  return normalizedText
    .min(1, { error: 'Enter a time.', abort: true })
    .transform((text) => parseTypedTime(text, anchor))
    .pipe(z.string("That isn't a time of day. Try 8:00 AM."));
}

export const timeInput = createTimeInput();

const DATE_FORMATS = ['M D', 'MMM D', 'D MMM']
  .flatMap((format) => [`${format} YYYY`, `${format} YY`])
  .concat('YYYY M D', 'YYYY MMM D');

/** Reduces a date to space-separated numbers without leading zeros and a three-letter month. */
function normalizeDateText(text: string): string {
  return text
    .replace(/^exp[a-z]*(?: date| on)?[.:\s]*/, '')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/^(\d\d)(\d\d)(\d\d|\d{4})$/, '$1 $2 $3')
    .replace(/^([2-9])(\d\d)(20\d\d)$/, '$1 $2 $3')
    .replace(/^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b/g, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/g, '$1')
    .replace(/([a-z])([a-z]{2})[a-z]*/g, (_, initial: string, rest: string) => ` ${initial.toUpperCase()}${rest} `)
    .replace(/[\s,./\\'‘’\-–—]+/g, ' ')
    .replace(/\b0(\d)\b/g, '$1')
    .trim();
}

/** Numeric dates are month first. */
export const dateInput = normalizedText
  .min(1, { error: 'Enter a date.', abort: true })
  .overwrite(normalizeDateText)
  .refine((text) => text.split(' ').length === 3, {
    error: 'Enter the month, day and year, like 03/31/2028.',
    abort: true,
  })
  .transform((text) => dayjs(text, DATE_FORMATS, true))
  .refine((date) => date.isValid(), {
    error: "That date doesn't exist. Put the month first, like 03/31/2028.",
    abort: true,
  })
  .transform((date) => date.format('YYYY-MM-DD'))
  .pipe(localDateSchema);

const DURATION_PATTERN = /^(?:(\d*\.?\d+)\s*(?::|h|hrs?|hours?))?\s*(?:(\d+)\s*(?:m|mins?|minutes?)?)?$/;

/** Reduces a length of time to numbers and units. */
function normalizeDurationText(text: string): string {
  return text
    .replace(/^(?:no|none|no break|n\/a)$/, '')
    .replace(/^(?:half(?: an)?|1[/⁄]2)(?=\s*h)/, '0.5')
    .replace(/^(?:an|one)(?= h)/, '1')
    .replace(/([a-z])(?:[.,]| and\b)/g, '$1');
}

/** A length of time, such as "45", "45 min" or "1.5 h", in minutes. Empty text is 0. */
export const minutesInput = normalizedText
  .overwrite(normalizeDurationText)
  .regex(DURATION_PATTERN, { error: 'Enter minutes, like 60.', abort: true })
  .transform((text) => {
    const [, hours = '0', minutes = '0'] = DURATION_PATTERN.exec(text) ?? [];
    return Math.round(Number(hours) * 60) + Number(minutes);
  });
