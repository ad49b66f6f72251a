import { z } from 'zod';
import { defineEndpoint, noInput, noOutput } from '../endpoint';
import { idSchema } from '../fields';
import { createPageSchema, pageInput } from '../paging';

export const SHIFTS_PER_REWARD = 10;
export const REWARD_AMOUNT_CENTS = 10_00;
export const GIFT_CARD_BRANDS = ['Amazon', 'Starbucks', 'Target', 'Walmart', 'DoorDash', 'Uber'] as const;

const rewardSchema = z.object({
  id: z.string(),
  milestone: z.number(),
  amountCents: z.number(),
  status: z.enum(['earned', 'requested', 'sent']),
  brand: z.string().nullable(),
});

export type Reward = z.infer<typeof rewardSchema>;

export const rewardsApi = {
  getRewards: defineEndpoint({
    method: 'GET',
    path: '/rewards',
    summary: "Read the provider's progress toward the next reward, and the rewards so far, newest first",
    access: 'provider',
    input: noInput,
    output: z.object({ progressCount: z.number(), rewards: z.array(rewardSchema) }),
  }),
  redeemReward: defineEndpoint({
    method: 'POST',
    path: '/rewards/:rewardId/redeem',
    summary: 'Request an earned gift card in a chosen brand',
    access: 'provider',
    input: z.object({ rewardId: idSchema, brand: z.enum(GIFT_CARD_BRANDS, 'Choose a brand.') }),
    output: noOutput,
  }),
  listRequestedRewards: defineEndpoint({
    method: 'GET',
    path: '/staff/rewards',
    summary: 'List the gift cards to send, oldest first, each with the ten shifts that earned it',
    access: 'staff',
    input: pageInput,
    output: createPageSchema(
      rewardSchema.extend({
        providerName: z.string(),
        email: z.string().nullable(),
        shifts: z.array(z.object({ localDate: z.string(), officeName: z.string() })),
      }),
    ),
  }),
  markRewardSent: defineEndpoint({
    method: 'POST',
    path: '/staff/rewards/:rewardId/sent',
    summary: 'Mark a gift card as sent, after emailing it',
    access: 'staff',
    input: z.object({ rewardId: idSchema }),
    output: noOutput,
  }),
};
