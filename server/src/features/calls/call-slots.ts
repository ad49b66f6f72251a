import { CALL_MINUTES } from '@dental-shifts/domain/calls/api';
import { formatTime, toClockTime, toMinutes } from '@dental-shifts/domain/clock-time';
import { HOUR_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import { addDays, formatDate, getWeekday, listDates } from '@dental-shifts/domain/local-date';
import type { Config } from '../../config';
import { getClockTimeInZone, getDateInZone, getTimeZoneLabel, toInstant } from '../../geo/time-zones';

const DAYS_AHEAD = 14;
const MIN_NOTICE_MS = 2 * HOUR_MS;

/** Every slot within the support hours, booked or not. */
export function listCallSlots(config: Config, now: Date): Date[] {
  const clockTimes: string[] = [];
  for (
    let minutes = toMinutes(config.SUPPORT_OPENS_AT);
    minutes + CALL_MINUTES <= toMinutes(config.SUPPORT_CLOSES_AT);
    minutes += CALL_MINUTES
  ) {
    clockTimes.push(toClockTime(minutes));
  }

  const today = getDateInZone(now, config.SUPPORT_TIME_ZONE);
  return listDates(today, addDays(today, DAYS_AHEAD))
    .filter((date) => config.SUPPORT_WEEKDAYS.includes(getWeekday(date)))
    .flatMap((date) => clockTimes.map((clockTime) => toInstant(date, clockTime, config.SUPPORT_TIME_ZONE)))
    .filter((slot) => slot >= addMilliseconds(now, MIN_NOTICE_MS));
}

/** "Tuesday, March 2 at 9:00 AM CT", in the support team's time zone. */
export function formatCallSlot({ SUPPORT_TIME_ZONE: timeZone }: Config, slot: Date): string {
  const date = formatDate(getDateInZone(slot, timeZone), 'long');
  return `${date} at ${formatTime(getClockTimeInZone(slot, timeZone))} ${getTimeZoneLabel(timeZone)}`;
}
