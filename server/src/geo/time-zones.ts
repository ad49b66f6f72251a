import { find } from 'geo-tz';
import type { Coordinates } from '@dental-shifts/domain/distance';
import { DateTime } from 'luxon';

const labelsByTimeZone = new Map<string, string>();

export function findTimeZone({ latitude, longitude }: Coordinates): string {
  const [timeZone] = find(latitude, longitude);
  if (!timeZone) throw new Error(`no time zone at latitude=${latitude} longitude=${longitude}`);
  return timeZone;
}

/** Whether `timeZone` exists and lies between Hawaii and the East Coast. */
export function isUsTimeZone(timeZone: string, now: Date): boolean {
  const offsetHours = DateTime.fromJSDate(now, { zone: timeZone }).offset / 60;
  return offsetHours >= -10 && offsetHours <= -4;
}

export function toInstant(localDate: string, clockTime: string, timeZone: string): Date {
  return DateTime.fromISO(`${localDate}T${clockTime}`, { zone: timeZone }).toJSDate();
}

export function getDateInZone(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('yyyy-MM-dd');
}

export function getClockTimeInZone(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('HH:mm');
}

/** "CT" for America/Chicago. Cached, because creating a formatter is slow. */
export function getTimeZoneLabel(timeZone: string): string {
  let label = labelsByTimeZone.get(timeZone);
  if (label === undefined) {
    const parts = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'shortGeneric' }).formatToParts();
    label = parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
    labelsByTimeZone.set(timeZone, label);
  }
  return label;
}
