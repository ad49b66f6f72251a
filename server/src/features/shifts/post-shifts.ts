import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@dental-shifts/domain/duration';
import { maskContacts } from '@dental-shifts/domain/messaging/mask-contacts';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { loadOwnBranch } from '../../access/branches';
import { lockOpenOffice } from '../../access/offices';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { announcePostedShifts } from './announce-shifts';
import { toBranchColumns, toFutureInstants } from './derived-columns';

const POSTS_PER_USER: RateLimit = { name: 'posts-per-user', maxCount: 300, windowMs: HOUR_MS };

export const postShifts = defineRoute(shiftsApi.postShifts, async (context, { branchId, dates, ...posting }) => {
  const { actor } = context;
  await enforceRateLimit(context, POSTS_PER_USER, actor.userId);

  return context.transact(async (tx) => {
    const office = await lockOpenOffice(tx, actor.officeId);
    const branch = await loadOwnBranch(tx.db, actor, branchId);
    const sharedColumns = {
      ...posting,
      ...toBranchColumns(branch),
      notes: maskContacts(posting.notes),
      seriesId: dates.length > 1 ? randomUUID() : null,
      postedBy: actor.userId,
      postedAt: tx.now,
    };
    const rows = dates.toSorted().map((localDate) => ({
      ...sharedColumns,
      ...toFutureInstants({ localDate, timeZone: branch.timeZone }, posting, tx.now, 'dates'),
      localDate,
    }));

    const shifts = await tx.db.insertInto('shifts').values(rows).returningAll().execute();
    await announcePostedShifts(tx, office.name, shifts);
    return { shiftIds: shifts.map(({ id }) => id) };
  });
});
