import { CALL_MINUTES, callsApi } from '@dental-shifts/domain/calls/api';
import { MINUTE_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import type { SelectQueryBuilder } from 'kysely';
import type { Reader } from '../../core/context';
import type { DB } from '../../core/database-types';
import { defineRoute } from '../../core/route';
import { DISPLAY_NAME } from '../auth/users';
import { listCallSlots } from './call-slots';

function selectUpcomingCalls({ db, now }: Reader): SelectQueryBuilder<DB, 'onboardingCalls', { startsAt: Date }> {
  return db
    .selectFrom('onboardingCalls')
    .select('startsAt')
    .where('startsAt', '>', addMilliseconds(now, -CALL_MINUTES * MINUTE_MS))
    .orderBy('startsAt');
}

export const getCallSchedule = defineRoute(callsApi.getCallSchedule, async (context) => {
  const calls = await selectUpcomingCalls(context).select('userId').execute();
  const takenSlots = new Set(calls.map(({ startsAt }) => startsAt.toISOString()));
  return {
    bookedSlot: calls.find(({ userId }) => userId === context.actor.userId)?.startsAt.toISOString() ?? null,
    freeSlots: listCallSlots(context.config, context.now)
      .map((slot) => slot.toISOString())
      .filter((slot) => !takenSlots.has(slot)),
  };
});

export const listUpcomingCalls = defineRoute(callsApi.listUpcomingCalls, async (context) => {
  const calls = await selectUpcomingCalls(context)
    .innerJoin('users', 'users.id', 'userId')
    .select(['onboardingCalls.phone', 'email', 'kind', DISPLAY_NAME.as('name')])
    .execute();
  return calls.map((call) => ({ ...call, startsAt: call.startsAt.toISOString() }));
});
