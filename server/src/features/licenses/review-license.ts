import { ApiError, createNotFoundError } from '@dental-shifts/domain/errors';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { getStateName } from '@dental-shifts/domain/us-states';
import { lockProvider } from '../../access/providers';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { defineRoute } from '../../core/route';
import { checkEligibility } from '../../views/eligibility';
import { releaseFutureBookings } from '../bookings/release-bookings';
import { notifyUser } from '../notifications/notify';
import { updateProvider } from '../providers/provider-record';
import { getExpiryCutoffDate } from './license-expiry';

/** A resubmission supersedes the pending row, so a review of a revision that is no longer current fails here. */
async function lockLicense(
  tx: Transaction,
  licenseId: string,
  expectedStatus: 'pending' | 'verified',
): Promise<Row<'licenses'>> {
  const loadLicense = (): Promise<Row<'licenses'>> =>
    tx.db
      .selectFrom('licenses')
      .selectAll()
      .where('id', '=', licenseId)
      .executeTakeFirstOrThrow(() => createNotFoundError('license'));
  await lockProvider(tx, (await loadLicense()).providerId);
  const license = await loadLicense();
  if (license.status !== expectedStatus)
    throw new ApiError('conflict', `This license is ${license.status}, not ${expectedStatus}.`);
  return license;
}

async function releaseUncoveredBookings(tx: Transaction, providerId: string): Promise<void> {
  const provider = await lockProvider(tx, providerId);
  await releaseFutureBookings(
    tx,
    providerId,
    async (shift) => (await checkEligibility(tx.db, provider, shift)) !== null,
  );
}

/** A verified license replaces the others for its state, and those for any role that the provider no longer has. */
async function supersedeOtherLicenses(tx: Transaction, license: Row<'licenses'>): Promise<void> {
  const others = tx.db
    .updateTable('licenses')
    .set({ status: 'superseded' })
    .where('providerId', '=', license.providerId)
    .where('id', '<>', license.id);
  await others.where('state', '=', license.state).execute();
  if (license.changesIdentity) await others.where('role', '<>', license.role).execute();
}

async function refuseLicense(
  tx: Transaction,
  license: Row<'licenses'>,
  status: 'rejected' | 'revoked',
  reviewReason: string,
): Promise<void> {
  await tx.db
    .updateTable('licenses')
    .set({ status, reviewReason, reviewedAt: tx.now })
    .where('id', '=', license.id)
    .execute();
  await notifyUser(tx, license.providerId, {
    type: 'licenseRejected',
    title: `Your ${getStateName(license.state)} license needs attention`,
    body: 'See why in the app, and submit it again.',
  });
}

export const verifyLicense = defineRoute(licensesApi.verifyLicense, ({ transact }, { licenseId }) =>
  transact(async (tx) => {
    const license = await lockLicense(tx, licenseId, 'pending');
    const { providerId, role, fullName, expiresOn } = license;
    if (expiresOn !== null && expiresOn < getExpiryCutoffDate(tx.now))
      throw new ApiError('conflict', `This license expired on ${expiresOn}. Reject it instead.`);
    await supersedeOtherLicenses(tx, license);
    await tx.db
      .updateTable('licenses')
      .set({ status: 'verified', reviewedAt: tx.now })
      .where('id', '=', licenseId)
      .execute();
    if (license.changesIdentity) await updateProvider(tx, providerId, { role, fullName });

    // A new role or an earlier expiry date can leave a booking without a license.
    await releaseUncoveredBookings(tx, providerId);
    await notifyUser(tx, providerId, {
      type: 'licenseVerified',
      title: `You're verified in ${getStateName(license.state)}`,
      body: 'You can apply for shifts now.',
    });
  }),
);

export const rejectLicense = defineRoute(licensesApi.rejectLicense, ({ transact }, { licenseId, reason }) =>
  transact(async (tx) => refuseLicense(tx, await lockLicense(tx, licenseId, 'pending'), 'rejected', reason)),
);

export const revokeLicense = defineRoute(licensesApi.revokeLicense, ({ transact }, { licenseId, reason }) =>
  transact(async (tx) => {
    const license = await lockLicense(tx, licenseId, 'verified');
    await refuseLicense(tx, license, 'revoked', reason);
    await releaseUncoveredBookings(tx, license.providerId);
  }),
);
