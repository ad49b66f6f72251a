import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import { DAY_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import type { Reader } from '../../core/context';
import { defineRoute } from '../../core/route';

const CHECK_IN_INTERVAL_MS = 30 * DAY_MS;

async function isCheckInDue({ db, now }: Reader, userId: string): Promise<boolean> {
  const { createdAt, shownAt } = await db
    .selectFrom('users')
    .leftJoin('checkInPrompts', 'userId', 'id')
    .select(['createdAt', 'shownAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return addMilliseconds(shownAt ?? createdAt, CHECK_IN_INTERVAL_MS) <= now;
}

export const getCheckInStatus = defineRoute(checkInsApi.getCheckInStatus, async (context) => ({
  isDue: await isCheckInDue(context, context.actor.userId),
}));

export const claimCheckInPrompt = defineRoute(checkInsApi.claimCheckInPrompt, ({ actor: { userId }, transact }) =>
  transact(async (tx) => {
    if (!(await isCheckInDue(tx, userId))) return { shouldShow: false };
    const claim = await tx.db
      .insertInto('checkInPrompts')
      .values({ userId, shownAt: tx.now })
      .onConflict((conflict) =>
        conflict
          .column('userId')
          .doUpdateSet({ shownAt: tx.now })
          .where('checkInPrompts.shownAt', '<=', addMilliseconds(tx.now, -CHECK_IN_INTERVAL_MS)),
      )
      .returning('userId')
      .executeTakeFirst();
    return { shouldShow: claim !== undefined };
  }),
);
