import { callsApi } from '@dental-shifts/domain/calls/api';
import { DAY_MS } from '@dental-shifts/domain/duration';
import { createFieldError, type ApiError } from '@dental-shifts/domain/errors';
import type { Transaction } from '../../core/context';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { queueStaffMail } from '../notifications/queue-mail';
import { formatCallSlot, listCallSlots } from './call-slots';

const CALL_BOOKINGS_PER_USER: RateLimit = { name: 'call-bookings-per-user', maxCount: 20, windowMs: DAY_MS };

function createSlotTakenError(): ApiError {
  return createFieldError('startsAt', 'That time is no longer free. Choose another.');
}

export async function deleteCall(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('onboardingCalls').where('userId', '=', userId).execute();
}

export const bookCall = defineRoute(callsApi.bookCall, async (context, input) => {
  const { userId } = context.actor;
  await enforceRateLimit(context, CALL_BOOKINGS_PER_USER, userId);
  await context.transact(async (tx) => {
    const startsAt = listCallSlots(tx.config, tx.now).find((slot) => slot.getTime() === Date.parse(input.startsAt));
    if (!startsAt) throw createSlotTakenError();

    await deleteCall(tx, userId);
    await tx.db
      .insertInto('onboardingCalls')
      .values({ userId, startsAt, phone: input.phone })
      .onConflict((conflict) => conflict.doNothing())
      .returning('userId')
      .executeTakeFirstOrThrow(createSlotTakenError);
    await queueStaffMail(tx, {
      subject: 'An onboarding call was booked',
      details: formatCallSlot(tx.config, startsAt),
      command: 'calls',
    });
  });
});

export const cancelCall = defineRoute(callsApi.cancelCall, ({ actor, transact }) =>
  transact((tx) => deleteCall(tx, actor.userId)),
);
