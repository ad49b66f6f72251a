import type { Coordinates } from '@dental-shifts/domain/distance';
import { DAY_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import type { Role } from '@dental-shifts/domain/roles';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database';
import { paginateQuery } from '../../core/paging';
import { isInsideCircle, listCellsWithin } from '../../geo/grid';
import { isBlockedPair } from '../../views/provider-conditions';
import { selectProviderShifts, type ProviderShiftRow } from '../../views/provider-shift';
import { isShiftOpen } from '../../views/shift-status';
import type { ShiftSummaryQuery } from '../../views/shift-summary';

export interface Search {
  providerId: string;
  role: Role;
  origin: Coordinates;
  maxMiles: number;
  fromDate: string;
  toDate: string;
  cursor: string | undefined;
  now: Date;
}

/** SQL: the FROM and WHERE clauses for the shifts of the same series that match the search too. */
function buildSiblingSource({ now, fromDate, toDate }: Search): RawBuilder<unknown> {
  return sql`FROM shifts AS sibling
    WHERE sibling.series_id = shifts.series_id AND sibling.status = 'open' AND sibling.ends_at > ${now}
      AND sibling.local_date BETWEEN ${fromDate} AND ${toDate}`;
}

/** SQL: one page of ids. It takes a page from each grid cell with an index-only scan, then merges those. */
function buildPageIds(db: Database, search: Search): RawBuilder<unknown> {
  const { providerId, role, origin, maxMiles, fromDate, toDate, cursor, now } = search;
  const matchesInCell = db
    .selectFrom('shifts')
    .select(['id', 'startsAt'])
    .where(isShiftOpen(now))
    .where('role', '=', role)
    .where('cell', '=', sql.ref<number>('cells.cell'))
    // Every US time zone is behind UTC, so these bounds only narrow the index range; `local_date` decides.
    .where('startsAt', '>=', new Date(fromDate))
    .where('startsAt', '<', addMilliseconds(new Date(toDate), 2 * DAY_MS))
    .where((eb) => eb.between('localDate', fromDate, toDate))
    .where(isInsideCircle('shifts.', origin, maxMiles))
    .where((eb) => eb.not(isBlockedPair(providerId, eb.ref('shifts.officeId'))))
    // A series is listed once, under its first matching date, so that it does not bury other offices' shifts.
    .where(
      sql<boolean>`(shifts.series_id IS NULL OR NOT EXISTS (
        SELECT ${buildSiblingSource(search)} AND (sibling.starts_at, sibling.id) < (shifts.starts_at, shifts.id)
      ))`,
    );

  const pagePerCell = paginateQuery(matchesInCell, { columns: ['startsAt', 'id'], direction: 'asc', cursor });
  const merged = db
    .selectFrom(sql`unnest(${listCellsWithin(origin, maxMiles)}::integer[])`.as<'cells'>(sql`cells (cell)`))
    .crossJoinLateral(pagePerCell.as('matches'))
    .select('matches.id');
  return sql`${paginateQuery(merged, { columns: ['matches.startsAt', 'matches.id'], direction: 'asc', cursor: undefined })}`;
}

/** Joins last, so that the joins run for one page only. */
export function selectListings(
  db: Database,
  search: Search,
): ShiftSummaryQuery<ProviderShiftRow & { laterDateCount: number }> {
  return selectProviderShifts(db, search.providerId)
    .select(
      sql<number>`CASE WHEN shifts.series_id IS NULL THEN 0 ELSE (SELECT count(*) - 1 ${buildSiblingSource(search)}) END`.as(
        'laterDateCount',
      ),
    )
    .where(sql<boolean>`shifts.id = ANY(ARRAY${buildPageIds(db, search)})`)
    .orderBy('shifts.startsAt')
    .orderBy('shifts.id');
}
