import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { ApiError } from '@dental-shifts/domain/errors';
import { lockProvider } from '../../access/providers';
import { loadShift, lockShift } from '../../access/shifts';
import { transactEachShift } from '../../core/batch';
import type { Transaction } from '../../core/context';
import { evaluateCondition, type Row } from '../../core/database';
import { publishEvent } from '../../core/events';
import { defineRoute } from '../../core/route';
import { describeShift } from '../../views/describe-shift';
import { isBlockedPair } from '../../views/provider-conditions';
import { notifyOffice } from '../notifications/notify';
import { buildEndApplications } from './end-applications';

export async function notifyOfWithdrawal(
  tx: Transaction,
  shift: Row<'shifts'>,
  provider: Row<'providers'>,
): Promise<void> {
  if (await evaluateCondition(tx.db, isBlockedPair(provider.id, shift.officeId))) return;
  await notifyOffice(tx, shift.officeId, {
    type: 'applicationWithdrawn',
    title: `${provider.fullName} is no longer available`,
    body: describeShift(shift),
    shift,
    namedUserId: provider.id,
  });
}

async function withdrawFromShift(tx: Transaction, providerId: string, shiftId: string): Promise<void> {
  const provider = await lockProvider(tx, providerId);
  const shift = await lockShift(tx, shiftId);
  await buildEndApplications(tx, 'providerWithdrew')
    .where('shiftId', '=', shiftId)
    .where('providerId', '=', providerId)
    .executeTakeFirstOrThrow(() => new ApiError('conflict', 'You have no application waiting for this shift.'));
  if (shift.status === 'open') await notifyOfWithdrawal(tx, shift, provider);
}

export const withdrawApplication = defineRoute(
  applicationsApi.withdrawApplication,
  ({ actor, transact }, { shiftId }) => transact((tx) => withdrawFromShift(tx, actor.userId, shiftId)),
);

export const withdrawApplications = defineRoute(applicationsApi.withdrawApplications, (context, { shifts }) =>
  transactEachShift(context, shifts, (tx, { shiftId }) => withdrawFromShift(tx, context.actor.userId, shiftId)),
);

/** For an account that is deleted or suspended. The caller has run `lockApplications` for the provider. */
export async function withdrawAllApplications(tx: Transaction, providerId: string): Promise<void> {
  const withdrawn = await buildEndApplications(tx, 'providerWithdrew').where('providerId', '=', providerId).execute();
  for (const { shiftId } of withdrawn) {
    const { officeId } = await loadShift(tx.db, shiftId);
    await publishEvent(tx, { type: 'dataChanged', userId: null, officeId });
  }
}
