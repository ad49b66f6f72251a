import { createNotFoundError } from '@dental-shifts/domain/errors';
import { SHIFTS_PER_REWARD, rewardsApi } from '@dental-shifts/domain/rewards/api';
import { sql, type NotNull } from 'kysely';
import { loadPage } from '../../core/paging';
import { defineRoute } from '../../core/route';
import { notifyUser } from '../notifications/notify';

export const listRequestedRewards = defineRoute(rewardsApi.listRequestedRewards, ({ db }, { cursor }) => {
  const shifts = sql<{ localDate: string; officeName: string }[]>`to_json(ARRAY(
    SELECT json_build_object('localDate', shifts.local_date, 'officeName', offices.name)
    FROM bookings JOIN shifts ON shifts.id = bookings.shift_id JOIN offices ON offices.id = bookings.office_id
    WHERE bookings.provider_id = rewards.provider_id
      AND completion_number > milestone - ${SHIFTS_PER_REWARD} AND completion_number <= milestone
    ORDER BY completion_number
  ))`;
  const query = db
    .selectFrom('rewards')
    .innerJoin('providers', 'providers.id', 'rewards.providerId')
    .innerJoin('users', 'users.id', 'rewards.providerId')
    .selectAll('rewards')
    .select(['fullName as providerName', 'email', shifts.as('shifts')])
    .where('status', '=', 'requested')
    .where('deletedAt', 'is', null)
    .$narrowType<{ requestedAt: NotNull }>();
  return loadPage(query, { columns: ['requestedAt', 'rewards.id'], direction: 'asc', cursor }, (row) => row);
});

export const markRewardSent = defineRoute(rewardsApi.markRewardSent, ({ transact }, { rewardId }) =>
  transact(async (tx) => {
    const { providerId } = await tx.db
      .updateTable('rewards')
      .set({ status: 'sent' })
      .where('id', '=', rewardId)
      .where('status', '=', 'requested')
      .returning('providerId')
      .executeTakeFirstOrThrow(() => createNotFoundError('requested reward'));
    await notifyUser(tx, providerId, {
      type: 'rewardSent',
      title: 'Your gift card is on its way',
      body: 'Look for it in your email.',
    });
  }),
);
