import { shiftsApi, type DashboardList } from '@dental-shifts/domain/shifts/api';
import type { ShiftStatus } from '@dental-shifts/domain/shifts/shift-summary';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database';
import type { DB } from '../../core/database-types';
import { loadPage, paginateQuery, type PageOrder } from '../../core/paging';
import { defineRoute } from '../../core/route';
import { SINGLE_SHIFT_GROUP, buildSeriesGroup } from '../../views/shift-group';
import { isShiftOpen } from '../../views/shift-status';
import { selectOfficeShifts, toOfficeShift } from './office-shift';

/** Expired and deleted shifts are in no list. */
const STATUSES_BY_LIST: Record<DashboardList, ShiftStatus[]> = {
  open: ['open'],
  booked: ['filled'],
  past: ['completed', 'cancelled'],
};

function selectBranchShifts(
  db: Database,
  officeId: string,
  branchId: string | undefined,
): SelectQueryBuilder<DB, 'shifts', object> {
  const query = db.selectFrom('shifts').where('officeId', '=', officeId);
  return branchId ? query.where('branchId', '=', branchId) : query;
}

export const listOfficeShifts = defineRoute(
  shiftsApi.listOfficeShifts,
  async ({ db, actor, now }, { branchId, list, groupBy, cursor }) => {
    const group = groupBy === 'series' && list === 'open' ? buildSeriesGroup(now) : SINGLE_SHIFT_GROUP;
    const order: PageOrder = {
      columns: ['shifts.startsAt', 'shifts.id'],
      direction: list === 'past' ? 'desc' : 'asc',
      cursor,
    };
    // One index range per status, each cut to a page, so that the cost does not grow with the office's history.
    const idsPerStatus = STATUSES_BY_LIST[list].map((status) => {
      const query = selectBranchShifts(db, actor.officeId, branchId).select('id');
      return paginateQuery(
        status === 'open' ? query.where(isShiftOpen(now)).where(group.isFirst) : query.where('status', '=', status),
        order,
      );
    });
    const query = selectOfficeShifts(db, actor, group).where(
      sql<boolean>`shifts.id IN (${sql.join(idsPerStatus, sql` UNION ALL `)})`,
    );
    return loadPage(query, order, (row) => toOfficeShift(row, now));
  },
);

export const countOfficeShifts = defineRoute(shiftsApi.countOfficeShifts, ({ db, actor, now }, { branchId }) => {
  const isToday = sql<boolean>`local_date = (${now}::timestamptz AT TIME ZONE time_zone)::date`;
  return selectBranchShifts(db, actor.officeId, branchId)
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere(isShiftOpen(now)).as('openCount'),
      fn.countAll<number>().filterWhere(isShiftOpen(now)).filterWhere(isToday).as('openTodayCount'),
      fn.countAll<number>().filterWhere('status', '=', 'filled').as('bookedCount'),
    ])
    .where('status', 'in', ['open', 'filled'])
    .executeTakeFirstOrThrow();
});

export const listSeriesShifts = defineRoute(shiftsApi.listSeriesShifts, async ({ db, actor, now }, { seriesId }) => {
  const rows = await selectOfficeShifts(db, actor)
    .where('shifts.seriesId', '=', seriesId)
    .where((eb) => eb.or([isShiftOpen(now), eb('shifts.status', '=', 'filled')]))
    .orderBy('shifts.startsAt')
    .execute();
  return rows.map((row) => toOfficeShift(row, now));
});
