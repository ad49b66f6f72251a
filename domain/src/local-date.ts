import dayjs from 'dayjs';
import { z } from 'zod';

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** A calendar date as `YYYY-MM-DD`, with no time zone. Such strings compare in chronological order. */
export const localDateSchema = z.iso
  .date({ error: 'Enter a date like 03/31/2028.', abort: true })
  .refine((date) => date.startsWith('20'), 'Enter a year between 2000 and 2099.');

/** The date of `instant` in the device's time zone. The server uses `getDateInZone` instead. */
export function getDeviceDate(instant: Date | string): string {
  return dayjs(instant).format(LOCAL_DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

export function addMonths(date: string, monthCount: number): string {
  return dayjs(date).add(monthCount, 'month').format(LOCAL_DATE_FORMAT);
}

export function getMonthStart(date: string): string {
  return dayjs(date).startOf('month').format(LOCAL_DATE_FORMAT);
}

export function getMonthEnd(date: string): string {
  return dayjs(date).endOf('month').format(LOCAL_DATE_FORMAT);
}

/** Indexed by `getWeekday`. */
export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return dayjs(date).day();
}

/** Both ends are included. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const dates: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

const DATE_STYLES = {
  /** Thursday, January 7 */
  long: 'dddd, MMMM D',
  /** Thu, Jan 7 */
  medium: 'ddd, MMM D',
  /** Jan 7 */
  short: 'MMM D',
  /** January 7 */
  monthDay: 'MMMM D',
  /** January 7, 2027 */
  withYear: 'MMMM D, YYYY',
  /** January 2027 */
  month: 'MMMM YYYY',
  weekday: 'ddd',
  day: 'D',
};

export function formatDate(date: string, style: keyof typeof DATE_STYLES): string {
  return dayjs(date).format(DATE_STYLES[style]);
}
