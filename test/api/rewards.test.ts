import { listDates } from '@dental-shifts/domain/local-date';
import { rewardsApi } from '@dental-shifts/domain/rewards/api';
import { expect } from 'vitest';
import { type Account, type OfficeAccount } from '../../dev/fixtures/accounts';
import { SUPPORT_EMAIL } from '../../dev/stand-ins/start-stand-ins';
import { test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { bookSeries, runSweepsAt } from '../support/booking-steps';
import { TODAY, type TestServer } from '../support/test-server';

const TEN_DATES = listDates(TODAY, '2027-03-10');

function getRewards(provider: Account) {
  return provider.call(rewardsApi.getRewards, {});
}

/** Completes 11 shifts, and returns the id of the reward for the first 10. */
async function earnReward(server: TestServer, office: OfficeAccount, provider: Account) {
  await bookSeries(office, provider, [...TEN_DATES, '2027-03-11']);
  await runSweepsAt(server, '2027-03-11', '19:00');
  const { rewards } = await getRewards(provider);
  return rewards[0]!.id;
}

test('the tenth completed shift earns $10', async ({ server, office, provider }) => {
  await bookSeries(office, provider, TEN_DATES);

  await runSweepsAt(server, '2027-03-09', '19:00');
  expect(await getRewards(provider)).toEqual({ progressCount: 9, rewards: [] });

  await runSweepsAt(server, '2027-03-10', '19:00');
  expect(await getRewards(provider)).toMatchObject({
    progressCount: 0,
    rewards: [{ milestone: 10, amountCents: 10_00, status: 'earned' }],
  });
  expect(await listBellItems(provider, 'rewardEarned')).toHaveLength(1);
});

test('a reward moves from earned to requested to sent, and in no other way', async ({ server, office, provider }) => {
  const rewardId = await earnReward(server, office, provider);
  const redeemReward = () => provider.call(rewardsApi.redeemReward, { rewardId, brand: 'Target' });
  const markSent = () => server.staff.call(rewardsApi.markRewardSent, { rewardId });
  await expect(markSent()).rejects.toMatchObject({ code: 'notFound' });

  await redeemReward();
  expect(await getRewards(provider)).toMatchObject({ rewards: [{ status: 'requested', brand: 'Target' }] });

  await markSent();
  await expect(redeemReward()).rejects.toThrow('This gift card was already redeemed.');
  expect(await getRewards(provider)).toMatchObject({ rewards: [{ status: 'sent' }] });
  expect(await listBellItems(provider, 'rewardSent')).toHaveLength(1);
});

test('staff hear of a requested reward and see its ten shifts', async ({ server, office, provider }) => {
  const rewardId = await earnReward(server, office, provider);

  await provider.call(rewardsApi.redeemReward, { rewardId, brand: 'Amazon' });

  const { items } = await server.staff.call(rewardsApi.listRequestedRewards, {});
  expect(items).toMatchObject([
    { id: rewardId, email: provider.email, shifts: TEN_DATES.map((localDate) => ({ localDate })) },
  ]);
  expect(await server.readMails(SUPPORT_EMAIL)).toContainEqual(
    expect.objectContaining({ text: expect.stringContaining(rewardId) }),
  );
});
