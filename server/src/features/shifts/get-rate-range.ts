import { DAY_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import { createNotFoundError } from '@dental-shifts/domain/errors';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { sql } from 'kysely';
import { defineRoute } from '../../core/route';
import { isWithinMiles } from '../../geo/grid';

const RADIUS_MILES = 25;
const PERIOD_MS = 90 * DAY_MS;
/** Below these counts, the range would expose what single offices pay. */
const MIN_SHIFT_COUNT = 10;
const MIN_OFFICE_COUNT = 5;

/** Reads `shifts`, which holds only posted rates, so a negotiated rate cannot enter the range. */
export const getRateRange = defineRoute(shiftsApi.getRateRange, async ({ db, now }, { branchId, role }) => {
  const branch = await db
    .selectFrom('branches')
    .select(['latitude', 'longitude'])
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow(() => createNotFoundError('branch'));
  // A series is one post, so that one office's 60 dates cannot set both ends of the range.
  const posts = db
    .selectFrom('shifts')
    .select(({ fn }) => ['officeId', fn.min('rateCents').as('rateCents'), fn.countAll().as('shiftCount')])
    .where('role', '=', role)
    .where('status', '<>', 'deleted')
    .where('postedAt', '>=', addMilliseconds(now, -PERIOD_MS))
    .where(isWithinMiles('shifts.', branch, RADIUS_MILES))
    .groupBy(({ fn }) => [fn.coalesce('seriesId', 'id'), 'officeId']);
  const range = await db
    .selectFrom(posts.as('posts'))
    .select([
      sql<number>`percentile_disc(0.25) WITHIN GROUP (ORDER BY rate_cents)`.as('lowCents'),
      sql<number>`percentile_disc(0.75) WITHIN GROUP (ORDER BY rate_cents)`.as('highCents'),
    ])
    .having(sql<boolean>`sum(shift_count) >= ${MIN_SHIFT_COUNT} AND count(DISTINCT office_id) >= ${MIN_OFFICE_COUNT}`)
    .executeTakeFirst();
  return { range: range ?? null };
});
