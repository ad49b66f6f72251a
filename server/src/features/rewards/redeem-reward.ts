import { ApiError, createNotFoundError } from '@dental-shifts/domain/errors';
import { SHIFTS_PER_REWARD, rewardsApi } from '@dental-shifts/domain/rewards/api';
import { loadOwnProfile } from '../../access/providers';
import { defineRoute } from '../../core/route';
import { queueStaffMail } from '../notifications/queue-mail';

export const getRewards = defineRoute(rewardsApi.getRewards, async ({ db, actor }) => {
  const { completedShiftCount } = await loadOwnProfile(db, actor.userId);
  const rewards = await db
    .selectFrom('rewards')
    .selectAll()
    .where('providerId', '=', actor.userId)
    .orderBy('milestone', 'desc')
    .execute();
  return { progressCount: completedShiftCount % SHIFTS_PER_REWARD, rewards };
});

export const redeemReward = defineRoute(rewardsApi.redeemReward, ({ actor, transact }, { rewardId, brand }) =>
  transact(async (tx) => {
    const { status } = await tx.db
      .selectFrom('rewards')
      .select('status')
      .where('id', '=', rewardId)
      .where('providerId', '=', actor.userId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('reward'));
    if (status !== 'earned') throw new ApiError('conflict', 'This gift card was already redeemed.');

    await tx.db
      .updateTable('rewards')
      .set({ status: 'requested', brand, requestedAt: tx.now })
      .where('id', '=', rewardId)
      .execute();
    await queueStaffMail(tx, {
      subject: 'A gift card was requested',
      details: `Reward id: ${rewardId}`,
      command: 'rewards list',
    });
  }),
);
