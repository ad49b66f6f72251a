import { formatMoney } from '@dental-shifts/domain/money';
import { REWARD_AMOUNT_CENTS, SHIFTS_PER_REWARD } from '@dental-shifts/domain/rewards/api';
import type { Transaction } from '../../core/context';
import { notifyUser } from '../notifications/notify';

export async function grantRewardIfDue(
  tx: Transaction,
  providerId: string,
  completedShiftCount: number,
): Promise<void> {
  if (completedShiftCount % SHIFTS_PER_REWARD !== 0) return;
  await tx.db
    .insertInto('rewards')
    .values({ providerId, milestone: completedShiftCount, amountCents: REWARD_AMOUNT_CENTS })
    .execute();
  await notifyUser(tx, providerId, {
    type: 'rewardEarned',
    title: `You earned a ${formatMoney(REWARD_AMOUNT_CENTS)} gift card`,
    body: `That's ${completedShiftCount} shifts completed. Redeem it in My Schedule.`,
  });
}
