import type { Feature } from '../../core/feature';
import { listRequestedRewards, markRewardSent } from './fulfill-rewards';
import { getRewards, redeemReward } from './redeem-reward';

export const rewardsFeature: Feature = { routes: [getRewards, redeemReward, listRequestedRewards, markRewardSent] };
