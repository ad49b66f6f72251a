import { findCounterViolation } from '@dental-shifts/domain/applications/counter';
import { HOUR_MS } from '@dental-shifts/domain/duration';
import type { InputOf, OutputOf } from '@dental-shifts/domain/endpoint';
import { ApiError, createFieldError, createNotFoundError } from '@dental-shifts/domain/errors';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { applyOffer, type Offer } from '@dental-shifts/domain/shifts/terms';
import { lockOpenOffice } from '../../access/offices';
import { lockProvider } from '../../access/providers';
import { loadShift, lockShift } from '../../access/shifts';
import { transactEachShift } from '../../core/batch';
import type { Transaction } from '../../core/context';
import { evaluateCondition, type Row } from '../../core/database';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { describeShift } from '../../views/describe-shift';
import { checkEligibility, isProviderReachable } from '../../views/eligibility';
import { hasOverlappingBooking, isFavorite } from '../../views/provider-conditions';
import { assertShiftOpen, assertShiftVersion } from '../../views/shift-status';
import { saveApplication } from '../applications/save-application';
import { notifyOffice } from '../notifications/notify';
import { toInstants } from '../shifts/derived-columns';
import { bookShift, type LockedParties } from './book-shift';

type ApplyEndpoint = typeof hiringApi.applyToShift;

const APPLICATIONS_PER_USER: RateLimit = { name: 'applications-per-user', maxCount: 300, windowMs: HOUR_MS };

function assertCounterAllowed(shift: Row<'shifts'>, counter: Offer): void {
  if (!shift.isNegotiable) throw new ApiError('conflict', "This shift's terms aren't negotiable.");
  const violation = findCounterViolation(shift, counter);
  if (violation) throw createFieldError(`counter.${violation.field}`, violation.message);
}

async function assertProviderCanWork(tx: Transaction, { provider, shift }: LockedParties, offer: Offer): Promise<void> {
  const ineligibility = await checkEligibility(tx.db, provider, shift);
  if (ineligibility) throw new ApiError('conflict', ineligibility.message);

  const period = toInstants(shift, applyOffer(shift, offer));
  if (period.endsAt <= tx.now) throw createFieldError('counter.endTime', 'That end time has already passed today.');
  if (await evaluateCondition(tx.db, hasOverlappingBooking(provider.id, period))) {
    throw new ApiError('conflict', "You're already booked during those hours.");
  }
}

async function notifyOfApplication(
  tx: Transaction,
  { provider, shift }: LockedParties,
  application: Row<'applications'>,
): Promise<void> {
  const isCounter = application.status === 'countered';
  await notifyOffice(tx, shift.officeId, {
    type: isCounter ? 'counterReceived' : 'applicationReceived',
    title: `${provider.fullName} ${isCounter ? 'sent a counter' : 'applied'}`,
    body: describeShift(shift, application),
    shift,
    namedUserId: provider.id,
  });
}

async function submitApplication(
  tx: Transaction,
  providerId: string,
  input: InputOf<ApplyEndpoint>,
): Promise<OutputOf<ApplyEndpoint>> {
  const { officeId } = await loadShift(tx.db, input.shiftId);
  const parties: LockedParties = {
    office: await lockOpenOffice(tx, officeId),
    provider: await lockProvider(tx, providerId),
    shift: await lockShift(tx, input.shiftId),
  };
  const { shift } = parties;
  if (!(await isProviderReachable(tx.db, providerId, officeId))) throw createNotFoundError('shift');
  assertShiftOpen(shift, tx.now);
  assertShiftVersion(shift, input.shiftVersion);
  if (input.counter) assertCounterAllowed(shift, input.counter);
  const offer = input.counter ?? shift;
  await assertProviderCanWork(tx, parties, offer);

  const application = await saveApplication(tx, shift, providerId, offer);
  const isInstant =
    input.acceptsInstantBooking &&
    shift.allowsInstantBooking &&
    application.status === 'pending' &&
    (await evaluateCondition(tx.db, isFavorite(providerId, officeId)));
  if (isInstant)
    return {
      applicationId: application.id,
      bookingId: await bookShift(tx, parties, application, application.providerId),
    };

  await notifyOfApplication(tx, parties, application);
  return { applicationId: application.id, bookingId: null };
}

export const applyToShift = defineRoute(hiringApi.applyToShift, async (context, input) => {
  const { userId } = context.actor;
  await enforceRateLimit(context, APPLICATIONS_PER_USER, userId);
  return context.transact((tx) => submitApplication(tx, userId, input));
});

export const applyToShifts = defineRoute(hiringApi.applyToShifts, async (context, { shifts }) => {
  const { userId } = context.actor;
  await enforceRateLimit(context, APPLICATIONS_PER_USER, userId);
  return transactEachShift(context, shifts, (tx, input) => submitApplication(tx, userId, input));
});
