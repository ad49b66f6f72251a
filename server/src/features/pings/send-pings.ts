import { HOUR_MS } from '@dental-shifts/domain/duration';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { lockProviders } from '../../access/locks';
import { lockOpenOffice } from '../../access/offices';
import { lockOwnShift } from '../../access/shifts';
import type { Transaction } from '../../core/context';
import { evaluateCondition, type Row } from '../../core/database';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { describeShift } from '../../views/describe-shift';
import { checkEligibility, isProviderReachable } from '../../views/eligibility';
import { hasStandingApplication } from '../../views/provider-conditions';
import { assertShiftOpen } from '../../views/shift-status';
import { openConversation } from '../messaging/open-conversation';
import { notifyUsers, selectUserIds } from '../notifications/notify';

const PINGS_PER_USER: RateLimit = { name: 'pings-per-user', maxCount: 300, windowMs: HOUR_MS };

/** Returns why the provider cannot be pinged, or null once they are. The reason is stored, so it has no name. */
async function pingProvider(
  tx: Transaction,
  shift: Row<'shifts'>,
  provider: Row<'providers'> | undefined,
  sentBy: string,
): Promise<string | null> {
  const { id: shiftId, officeId } = shift;
  if (!provider || !(await isProviderReachable(tx.db, provider.id, officeId)))
    return 'This professional is no longer available.';
  if (await checkEligibility(tx.db, provider, shift))
    return "This professional isn't verified for the shift's role, state and date.";
  if (await evaluateCondition(tx.db, hasStandingApplication(provider.id, shiftId)))
    return 'This professional has already applied for this shift.';

  const ping = await tx.db
    .insertInto('pings')
    .values({ shiftId, officeId, providerId: provider.id, sentBy, sentAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!ping) return 'This professional was already pinged for this shift.';
  await openConversation(tx, shift, provider.id);
  return null;
}

export const sendPings = defineRoute(pingsApi.sendPings, async (context, { shiftId, providerIds }) => {
  const { actor } = context;
  await enforceRateLimit(context, PINGS_PER_USER, actor.userId, providerIds.length);

  return context.transact(async (tx) => {
    const office = await lockOpenOffice(tx, actor.officeId);
    const providers = await lockProviders(tx, providerIds);
    const shift = await lockOwnShift(tx, actor, shiftId);
    assertShiftOpen(shift, tx.now);

    const results = [];
    for (const providerId of providerIds) {
      const provider = providers.find(({ id }) => id === providerId);
      results.push({ providerId, error: await pingProvider(tx, shift, provider, actor.userId) });
    }
    const pingedIds = results.filter(({ error }) => error === null).map(({ providerId }) => providerId);
    await notifyUsers(tx, selectUserIds(pingedIds), {
      type: 'pingReceived',
      title: `${office.name} invited you to a shift`,
      body: describeShift(shift),
      shift,
    });
    return { results };
  });
});
