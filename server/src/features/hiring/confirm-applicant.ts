import { hasApplicationLapsed, isActiveApplication } from '@dental-shifts/domain/applications/application-status';
import type { InputOf } from '@dental-shifts/domain/endpoint';
import { ApiError, createNotFoundError } from '@dental-shifts/domain/errors';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { isSameOffer, type Offer } from '@dental-shifts/domain/shifts/terms';
import type { OfficeActor } from '../../access/actor';
import { lockOpenOffice } from '../../access/offices';
import { lockProvider } from '../../access/providers';
import { lockOwnShift } from '../../access/shifts';
import { transactEachShift } from '../../core/batch';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { defineRoute } from '../../core/route';
import { toInstant } from '../../geo/time-zones';
import { checkEligibility, isProviderReachable } from '../../views/eligibility';
import { assertShiftOpen, assertShiftVersion } from '../../views/shift-status';
import { createProviderBusyError } from '../bookings/create-booking';
import { bookShift, type LockedParties } from './book-shift';

type Confirmation = InputOf<typeof hiringApi.confirmApplicant>;

function loadApplication(tx: Transaction, { applicationId, shiftId }: Confirmation): Promise<Row<'applications'>> {
  return tx.db
    .selectFrom('applications')
    .selectAll()
    .where('id', '=', applicationId)
    .where('shiftId', '=', shiftId)
    .executeTakeFirstOrThrow(() => createNotFoundError('application'));
}

function assertOfferStands(
  { provider, shift }: LockedParties,
  application: Row<'applications'>,
  expectedOffer: Offer,
  now: Date,
): void {
  const { fullName } = provider;
  if (application.endReason === 'bookedElsewhere') throw createProviderBusyError(provider);
  if (!isActiveApplication(application))
    throw new ApiError('conflict', `${fullName} is no longer an applicant for this shift.`);
  if (!isSameOffer(application, expectedOffer))
    throw new ApiError('conflict', `${fullName} just changed their terms. Check them and confirm again.`);
  if (
    hasApplicationLapsed(application, shift, now) ||
    toInstant(shift.localDate, application.endTime, shift.timeZone) <= now
  ) {
    throw new ApiError('conflict', `The arrival time has passed since ${fullName} applied. Ask them to apply again.`);
  }
}

async function assertProviderBookable(tx: Transaction, { office, provider, shift }: LockedParties): Promise<void> {
  if (!(await isProviderReachable(tx.db, provider.id, office.id)))
    throw new ApiError('conflict', `${provider.fullName} is no longer available.`);
  if (await checkEligibility(tx.db, provider, shift))
    throw new ApiError('conflict', `${provider.fullName} no longer has a verified license for this shift.`);
}

async function confirmApplication(
  tx: Transaction,
  actor: OfficeActor,
  confirmation: Confirmation,
): Promise<{ bookingId: string }> {
  // The provider is locked before the shift, so the application is read once for its provider and again under the locks.
  const { providerId } = await loadApplication(tx, confirmation);
  const parties: LockedParties = {
    office: await lockOpenOffice(tx, actor.officeId),
    provider: await lockProvider(tx, providerId),
    shift: await lockOwnShift(tx, actor, confirmation.shiftId),
  };
  assertShiftOpen(parties.shift, tx.now);
  assertShiftVersion(parties.shift, confirmation.shiftVersion);

  const application = await loadApplication(tx, confirmation);
  assertOfferStands(parties, application, confirmation.offer, tx.now);
  await assertProviderBookable(tx, parties);
  return { bookingId: await bookShift(tx, parties, application, actor.userId) };
}

export const confirmApplicant = defineRoute(hiringApi.confirmApplicant, ({ actor, transact }, confirmation) =>
  transact((tx) => confirmApplication(tx, actor, confirmation)),
);

export const confirmApplicants = defineRoute(hiringApi.confirmApplicants, (context, { shifts }) =>
  transactEachShift(context, shifts, (tx, confirmation) => confirmApplication(tx, context.actor, confirmation)),
);
