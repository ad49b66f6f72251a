/** Formats instants in the device's time zone. A shift's own times are local strings and never pass through here. */
import dayjs from 'dayjs';
import { formatTime } from './clock-time';
import { addDays, formatDate, getDeviceDate } from './local-date';

/** "7:12 AM". */
export function formatDeviceTime(instant: string): string {
  return formatTime(dayjs(instant).format('HH:mm'));
}

/** "Today", "Tomorrow" or "Yesterday", and undefined for any other date. */
export function findRelativeDayName(date: string, today: string): string | undefined {
  return { [today]: 'Today', [addDays(today, 1)]: 'Tomorrow', [addDays(today, -1)]: 'Yesterday' }[date];
}

/** "Today", "Thu, Jan 7", or "January 7, 2026" in another year. */
export function formatDeviceDay(instant: string): string {
  const [date, today] = [getDeviceDate(instant), getDeviceDate(new Date())];
  return (
    findRelativeDayName(date, today) ?? formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'withYear')
  );
}

/** "Today, 7:12 AM". */
export function formatInstant(instant: string): string {
  return `${formatDeviceDay(instant)}, ${formatDeviceTime(instant)}`;
}
