import { find, setCache } from 'geo-tz';
import type { Coordinates } from '@dental-shifts/domain/distance';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { DateTime } from 'luxon';

interface LocalTime {
  epochMinute: number;
  date: string;
  clockTime: string;
}

const lastLocalTimesByTimeZone = new Map<string, LocalTime>();
const labelsByTimeZone = new Map<string, string>();

// geo-tz would keep every boundary that it has read, about 50 MB for the US. A lookup is rare, and fast without it.
setCache({ store: { get: () => undefined, set: () => undefined } });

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

/** A list asks for the same instant on every row, and a conversion is slow, so each zone's last result is kept. */
function toLocalTime(instant: Date, timeZone: string): LocalTime {
  const epochMinute = Math.floor(instant.getTime() / MINUTE_MS);
  let localTime = lastLocalTimesByTimeZone.get(timeZone);
  if (localTime?.epochMinute !== epochMinute) {
    const dateTime = DateTime.fromJSDate(instant, { zone: timeZone });
    localTime = { epochMinute, date: dateTime.toFormat('yyyy-MM-dd'), clockTime: dateTime.toFormat('HH:mm') };
    lastLocalTimesByTimeZone.set(timeZone, localTime);
  }
  return localTime;
}

export function getDateInZone(instant: Date, timeZone: string): string {
  return toLocalTime(instant, timeZone).date;
}

export function getClockTimeInZone(instant: Date, timeZone: string): string {
  return toLocalTime(instant, timeZone).clockTime;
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
