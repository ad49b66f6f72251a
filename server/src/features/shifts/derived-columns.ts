import { pickAddress, type Address } from '@dental-shifts/domain/address';
import { createFieldError } from '@dental-shifts/domain/errors';
import { addDays, formatDate } from '@dental-shifts/domain/local-date';
import type { Terms } from '@dental-shifts/domain/shifts/terms';
import type { Row } from '../../core/database';
import { toGridPosition } from '../../geo/grid';
import { getDateInZone, toInstant } from '../../geo/time-zones';

const MAX_DAYS_AHEAD = 365;

type ClockTimes = Pick<Terms, 'arrivalTime' | 'startTime' | 'endTime'>;
type Instants = Pick<Row<'shifts'>, 'arrivesAt' | 'startsAt' | 'endsAt'>;
type DateInZone = Pick<Row<'shifts'>, 'localDate' | 'timeZone'>;
type BranchColumns = Address &
  Pick<Row<'shifts'>, 'branchId' | 'officeId' | 'timeZone' | 'latitude' | 'longitude' | 'cell' | 'x' | 'y' | 'z'>;

/** The columns that a shift copies from its branch. */
export function toBranchColumns(branch: Row<'branches'>): BranchColumns {
  const { id: branchId, officeId, timeZone, latitude, longitude } = branch;
  return { branchId, officeId, timeZone, latitude, longitude, ...pickAddress(branch), ...toGridPosition(branch) };
}

export function toInstants({ localDate, timeZone }: DateInZone, times: ClockTimes): Instants {
  const arrivesAt = toInstant(localDate, times.arrivalTime, timeZone);
  const startsAt = toInstant(localDate, times.startTime, timeZone);
  const endsAt = toInstant(localDate, times.endTime, timeZone);
  // A clock time inside the hour that daylight saving skips resolves to an hour later, which can reverse the order.
  if (arrivesAt > startsAt || startsAt >= endsAt) {
    throw createFieldError(
      'startTime',
      `Clocks skip from 2:00 to 3:00 AM on ${formatDate(localDate, 'monthDay')}. Choose other hours.`,
    );
  }
  return { arrivesAt, startsAt, endsAt };
}

/** The instants of a shift being posted or edited. A date out of range is an error on the input at `datePath`. */
export function toFutureInstants(date: DateInZone, times: ClockTimes, now: Date, datePath: string): Instants {
  const today = getDateInZone(now, date.timeZone);
  if (date.localDate < today)
    throw createFieldError(datePath, `${formatDate(date.localDate, 'withYear')} has already passed.`);
  if (date.localDate > addDays(today, MAX_DAYS_AHEAD))
    throw createFieldError(datePath, 'Shifts can be posted up to a year ahead.');

  const instants = toInstants(date, times);
  if (instants.endsAt <= now) throw createFieldError('endTime', 'That end time has already passed today.');
  return instants;
}
