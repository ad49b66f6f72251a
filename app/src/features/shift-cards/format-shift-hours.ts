import { formatHours, formatTime, preventTimeWrapping } from '@dental-shifts/domain/clock-time';
import { formatDeviceTime } from '@dental-shifts/domain/instant';
import { formatDate } from '@dental-shifts/domain/local-date';
import type { ShiftSummary } from '@dental-shifts/domain/shifts/shift-summary';

/** The hours in branch time, with the zone named when it is not the viewer's. */
export function formatShiftHours({ terms, startsAt, timeZoneLabel }: ShiftSummary): string {
  const isViewerZone = formatDeviceTime(startsAt) === formatTime(terms.startTime);
  const hours = preventTimeWrapping(formatHours(terms));
  return isViewerZone ? hours : `${hours} ${timeZoneLabel}`;
}

/** "Thu, Jan 7 · 8:00 AM – 5:00 PM". */
export function formatShiftDateAndHours(shift: ShiftSummary): string {
  return `${formatDate(shift.localDate, 'medium')} · ${formatShiftHours(shift)}`;
}
