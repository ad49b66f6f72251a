import { formatHours, formatTime } from '@dental-shifts/domain/clock-time';
import { formatDeviceTime } from '@dental-shifts/domain/instant';
import type { ShiftSummary } from '@dental-shifts/domain/shifts/shift-summary';

/** The hours in branch time, with the zone named when it is not the viewer's. */
export function formatShiftHours({ terms, startsAt, timeZoneLabel }: ShiftSummary): string {
  const isViewerZone = formatDeviceTime(startsAt) === formatTime(terms.startTime);
  return isViewerZone ? formatHours(terms) : `${formatHours(terms)} ${timeZoneLabel}`;
}
