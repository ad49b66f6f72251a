import { z } from 'zod';

/** A wall-clock time as `HH:MM`. Such strings compare in chronological order. */
export const clockTimeSchema = z.iso.time({ precision: -1, error: 'Enter a time like 8:00 AM.' });

export function toMinutes(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

export function toClockTime(minutesSinceMidnight: number): string {
  const parts = [Math.floor(minutesSinceMidnight / 60), minutesSinceMidnight % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** "8:00 AM". */
export function formatTime(clockTime: string): string {
  const hour = Number(clockTime.slice(0, 2));
  return `${hour % 12 || 12}:${clockTime.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Puts a no-break space between each time in `text` and its AM or PM, so that a narrow card does not wrap there. */
export function preventTimeWrapping(text: string): string {
  return text.replace(/(\d) ([AP]M)/g, '$1\u00a0$2');
}

/** "8:00 AM – 5:00 PM". */
export function formatHours({ startTime, endTime }: { startTime: string; endTime: string }): string {
  return `${formatTime(startTime)} – ${formatTime(endTime)}`;
}
