import type { Coordinates } from '@dental-shifts/domain/distance';
import { DAY_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import { PAGE_SIZE } from '@dental-shifts/domain/paging';
import type { Role } from '@dental-shifts/domain/roles';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database';
import type { DB } from '../../core/database-types';
import { decodeCursor, paginateQuery, type PageOrder } from '../../core/paging';
import { definePreparedQuery, type Bind } from '../../core/prepared-query';
import { isInsideCircle, listCellsWithin, toCircle, type Circle } from '../../geo/grid';
import { buildBlockedOfficeIds } from '../../views/provider-conditions';
import { selectProviderShifts, type ProviderShiftRow } from '../../views/provider-shift';
import { buildSeriesGroup, type ShiftGroup } from '../../views/shift-group';
import { isShiftOpen } from '../../views/shift-status';
import type { ShiftSummaryQuery } from '../../views/shift-summary';

/** Defaults that exclude nothing, so that one statement serves every filter and page. */
const MIN_DATE = '2000-01-01';
const MAX_DATE = '2099-12-31';
const MIN_ID = '00000000-0000-0000-0000-000000000000';

export const LISTING_ORDER: PageOrder = { columns: ['startsAt', 'id'], direction: 'asc', cursor: undefined };

interface Search {
  providerId: string;
  role: Role;
  origin: Coordinates;
  maxMiles: number;
  fromDate?: string;
  toDate?: string;
  cursor?: string;
  now: Date;
}

export interface SearchParameters extends Circle {
  providerId: string;
  role: Role;
  now: Date;
  cells: number[];
  fromDate: string;
  toDate: string;
  afterStartsAt: Date;
  afterId: string;
  maxStartsAt: Date;
}

export interface ListingRow extends ProviderShiftRow {
  laterDateCount: number;
}

export function toSearchParameters(search: Search): SearchParameters {
  const { providerId, role, origin, maxMiles, fromDate = MIN_DATE, toDate = MAX_DATE, cursor, now } = search;
  // Every US time zone is behind UTC, so the instants only narrow the index range; `local_date` decides.
  const [afterMs, afterId] = cursor === undefined ? [Date.parse(fromDate), MIN_ID] : decodeCursor(cursor);
  return {
    providerId,
    role,
    now,
    cells: listCellsWithin(origin, maxMiles),
    fromDate,
    toDate,
    afterStartsAt: new Date(afterMs),
    afterId,
    maxStartsAt: addMilliseconds(new Date(toDate), 2 * DAY_MS),
    ...toCircle(origin, maxMiles),
  };
}

function buildListingGroup(bind: Bind<SearchParameters>): ShiftGroup {
  return buildSeriesGroup(bind('now'), sql`sibling.local_date BETWEEN ${bind('fromDate')} AND ${bind('toDate')}`);
}

/**
 * SQL on `shifts`: every condition of the search except distance. A series is listed once, under its first matching
 * date, so that it does not bury other offices' shifts.
 */
export function isListed(bind: Bind<SearchParameters>): RawBuilder<boolean> {
  return sql`(
    ${isShiftOpen(bind('now'))}
    AND shifts.role = ${bind('role')}
    AND (shifts.starts_at, shifts.id) > (${bind('afterStartsAt')}, ${bind('afterId')})
    AND shifts.local_date BETWEEN ${bind('fromDate')} AND ${bind('toDate')}
    AND shifts.office_id <> ALL(${buildBlockedOfficeIds(bind('providerId'))})
    AND ${buildListingGroup(bind).isFirst}
  )`;
}

/** An index-only scan, which returns the cell's shifts in listing order. */
function selectMatchesInCell(
  db: Database,
  bind: Bind<SearchParameters>,
  cell: Expression<number>,
): SelectQueryBuilder<DB, 'shifts', { startsAt: Date }> {
  const circle = { x: bind('x'), y: bind('y'), z: bind('z'), minDotProduct: bind('minDotProduct') };
  return db
    .selectFrom('shifts')
    .select('startsAt')
    .where('cell', '=', cell)
    .where(isInsideCircle('shifts.', circle))
    .where(isListed(bind));
}

/** Takes a page from each grid cell, then merges those. */
function selectPageIds(db: Database, bind: Bind<SearchParameters>): Expression<unknown> {
  // If the origin's cell fills a page by itself, no cell needs to be read beyond that page's last start time.
  const lastStartInOriginCell = selectMatchesInCell(db, bind, bind('cell'))
    .orderBy('startsAt')
    .offset(sql.lit(PAGE_SIZE))
    .limit(sql.lit(1));
  const matchesPerCell = selectMatchesInCell(db, bind, sql.ref('cells.cell'))
    .select('id')
    .where('startsAt', '<=', sql<Date>`coalesce(${lastStartInOriginCell}, ${bind('maxStartsAt')})`);

  // The subquery hides the array's length. A short array makes a custom plan look cheaper than the kept one,
  // and PostgreSQL would then plan every execution, which takes longer than running it.
  const merged = db
    .selectFrom(sql`unnest((SELECT ${bind('cells')}::integer[]))`.as<'cells'>(sql`cells (cell)`))
    .crossJoinLateral(paginateQuery(matchesPerCell, LISTING_ORDER).as('matches'))
    .select('matches.id');
  return paginateQuery(merged, LISTING_ORDER);
}

/** Joins last, so that the joins run for one page only. */
export function selectListings(
  db: Database,
  bind: Bind<SearchParameters>,
  pageIds: Expression<unknown>,
): ShiftSummaryQuery<ListingRow> {
  return selectProviderShifts(db, bind('providerId'))
    .select(buildListingGroup(bind).laterDateCount.as('laterDateCount'))
    .where(sql<boolean>`shifts.id = ANY(${pageIds})`)
    .orderBy('shifts.startsAt')
    .orderBy('shifts.id');
}

export const findListings = definePreparedQuery((db, bind: Bind<SearchParameters>) =>
  selectListings(db, bind, sql`ARRAY${selectPageIds(db, bind)}`),
);
