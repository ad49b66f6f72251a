import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import { DAY_MS } from '@dental-shifts/domain/duration';
import type { Transaction } from '../../core/context';
import { loadPage } from '../../core/paging';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';

const CHECK_INS_PER_USER: RateLimit = { name: 'check-ins-per-user', maxCount: 20, windowMs: DAY_MS };

export const submitCheckIn = defineRoute(checkInsApi.submitCheckIn, async (context, entry) => {
  const { userId } = context.actor;
  await enforceRateLimit(context, CHECK_INS_PER_USER, userId);
  await context.transact(async (tx) => {
    await tx.db
      .insertInto('checkIns')
      .values({ ...entry, userId, createdAt: tx.now })
      .execute();
  });
});

export const listCheckIns = defineRoute(checkInsApi.listCheckIns, ({ db }, { cursor }) => {
  const query = db
    .selectFrom('checkIns')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('checkIns')
    .select('email');
  return loadPage(query, { columns: ['checkIns.createdAt', 'checkIns.id'], direction: 'desc', cursor }, (row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
});

export async function eraseCheckIns(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('checkIns').where('userId', '=', userId).execute();
}
