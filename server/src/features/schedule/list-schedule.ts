import { DAY_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import { getMonthEnd, getMonthStart } from '@dental-shifts/domain/local-date';
import { scheduleApi, type ScheduleList } from '@dental-shifts/domain/schedule/api';
import { sql, type RawBuilder } from 'kysely';
import { getSearchProfile } from '../../access/providers';
import { loadPage } from '../../core/paging';
import { defineRoute, type RequestContext } from '../../core/route';
import { isBlockedPair } from '../../views/provider-conditions';
import { chooseOrigin, selectProviderShifts, toProviderShift, type ProviderShiftRow } from '../../views/provider-shift';
import { SINGLE_SHIFT_GROUP, buildSeriesGroup } from '../../views/shift-group';
import { isShiftOpen } from '../../views/shift-status';
import type { ShiftSummaryQuery } from '../../views/shift-summary';

/** `earliestEnd` only bounds the index range over the provider's booking history. */
function buildScheduleShiftIds(providerId: string, lists: ScheduleList[], earliestEnd: Date): RawBuilder<string[]> {
  const isOwn = sql`provider_id = ${providerId}`;
  const shiftIdsByList: Record<ScheduleList, RawBuilder<unknown>> = {
    booked: sql`SELECT shift_id FROM bookings WHERE ${isOwn} AND status <> 'cancelled' AND ends_at >= ${earliestEnd}`,
    applied: sql`SELECT shift_id FROM applications WHERE ${isOwn} AND status IN ('pending', 'countered')`,
    pinged: sql`SELECT shift_id FROM pings WHERE ${isOwn} AND status = 'sent'`,
  };
  const selections = lists.map((list) => shiftIdsByList[list]);
  return sql`ARRAY(${sql.join(selections, sql` UNION ALL `)})`;
}

function selectScheduleShifts(
  { db, actor, now }: RequestContext<'provider'>,
  shiftIds: RawBuilder<string[]>,
): ShiftSummaryQuery<ProviderShiftRow> {
  return selectProviderShifts(db, actor.userId)
    .where(sql<boolean>`shifts.id = ANY(${shiftIds})`)
    .where((eb) =>
      eb.or([
        eb('bookings.id', 'is not', null),
        eb.and([isShiftOpen(now), eb.not(isBlockedPair(actor.userId, eb.ref('shifts.officeId')))]),
      ]),
    );
}

export const listMonthShifts = defineRoute(scheduleApi.listMonthShifts, async (context, { date }) => {
  const origin = chooseOrigin(getSearchProfile(context.actor));
  const shiftIds = buildScheduleShiftIds(context.actor.userId, ['booked', 'applied'], new Date(getMonthStart(date)));
  const rows = await selectScheduleShifts(context, shiftIds)
    .where((eb) => eb.between('localDate', getMonthStart(date), getMonthEnd(date)))
    .orderBy('shifts.startsAt')
    .execute();
  return rows.map((row) => toProviderShift(row, origin, context.now));
});

export const listUpcomingShifts = defineRoute(scheduleApi.listUpcomingShifts, async (context, input) => {
  const { actor, now } = context;
  const { list, groupBy, cursor } = input;
  const origin = chooseOrigin(getSearchProfile(actor));
  const shiftIds = buildScheduleShiftIds(actor.userId, [list], addMilliseconds(now, -2 * DAY_MS));
  const group = groupBy === 'series' ? buildSeriesGroup(now, sql`sibling.id = ANY(${shiftIds})`) : SINGLE_SHIFT_GROUP;
  const query = selectScheduleShifts(context, shiftIds)
    .select(group.laterDateCount.as('laterDateCount'))
    .where(group.isFirst)
    .where(({ fn }) => fn.coalesce('bookings.endsAt', 'shifts.endsAt'), '>', now);
  return loadPage(query, { columns: ['shifts.startsAt', 'shifts.id'], direction: 'asc', cursor }, (row) => ({
    ...toProviderShift(row, origin, now),
    laterDateCount: row.laterDateCount,
  }));
});
