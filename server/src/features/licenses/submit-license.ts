import { DAY_MS } from '@dental-shifts/domain/duration';
import { ApiError, createFieldError } from '@dental-shifts/domain/errors';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { getStateName } from '@dental-shifts/domain/us-states';
import { lockProvider } from '../../access/providers';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { queueStaffMail } from '../notifications/queue-mail';
import { updateProvider } from '../providers/provider-record';
import { insertDocuments } from './documents';
import { getExpiryCutoffDate } from './license-expiry';

const SUBMISSIONS_PER_USER: RateLimit = { name: 'license-submissions-per-user', maxCount: 30, windowMs: DAY_MS };

function assertLicenseComplete(
  { role, licenseNumber, expiresOn }: Pick<Row<'licenses'>, 'role' | 'licenseNumber' | 'expiresOn'>,
  now: Date,
): void {
  if (licenseNumber === null && role !== 'assistant')
    throw createFieldError('licenseNumber', 'Enter your license number.');
  if (licenseNumber !== null && expiresOn === null) throw createFieldError('expiresOn', 'Enter the expiry date.');
  if (expiresOn !== null && expiresOn < getExpiryCutoffDate(now))
    throw createFieldError('expiresOn', 'That date has passed. Enter a license that is still valid.');
}

/** With two different changes in review, the order of the reviews would decide the provider's name and role. */
async function assertNoOtherIdentityInReview(
  tx: Transaction,
  { providerId, role, fullName }: Pick<Row<'licenses'>, 'providerId' | 'role' | 'fullName'>,
): Promise<void> {
  const conflictingLicense = await tx.db
    .selectFrom('licenses')
    .select('state')
    .where((eb) => eb.and({ providerId, status: 'pending', changesIdentity: true }))
    .where((eb) => eb.not(eb.and({ role, fullName })))
    .executeTakeFirst();
  if (conflictingLicense)
    throw new ApiError(
      'conflict',
      `Your ${getStateName(conflictingLicense.state)} license is in review with a different name or role. Use the same ones here, or wait for that review.`,
    );
}

async function hasCurrentLicense(tx: Transaction, providerId: string): Promise<boolean> {
  const license = await tx.db
    .selectFrom('licenses')
    .select('id')
    .where('providerId', '=', providerId)
    .where('status', '<>', 'superseded')
    .executeTakeFirst();
  return license !== undefined;
}

export const submitLicense = defineRoute(
  licensesApi.submitLicense,
  async (context, { uploadIds, identity, ...submission }) => {
    const providerId = context.actor.userId;
    await enforceRateLimit(context, SUBMISSIONS_PER_USER, providerId);

    return context.transact(async (tx) => {
      const provider = await lockProvider(tx, providerId);
      const { role, fullName } = identity ?? provider;
      assertLicenseComplete({ ...submission, role }, tx.now);

      await tx.db
        .updateTable('licenses')
        .set({ status: 'superseded' })
        .where('providerId', '=', providerId)
        .where('state', '=', submission.state)
        .where('status', 'in', ['pending', 'rejected'])
        .execute();

      // With no other license, a new name or role only corrects the sign-up, and nothing is verified under the old one.
      const isNewIdentity = role !== provider.role || fullName !== provider.fullName;
      const changesIdentity = isNewIdentity && (await hasCurrentLicense(tx, providerId));
      if (changesIdentity) await assertNoOtherIdentityInReview(tx, { providerId, role, fullName });
      else if (isNewIdentity) await updateProvider(tx, providerId, { role, fullName });

      const { id: licenseId } = await tx.db
        .insertInto('licenses')
        .values({ ...submission, providerId, role, fullName, changesIdentity, submittedAt: tx.now })
        .returning('id')
        .executeTakeFirstOrThrow();
      await insertDocuments(tx, { providerId, licenseId, kind: 'license', expiresOn: submission.expiresOn }, uploadIds);
      await queueStaffMail(tx, {
        subject: 'A license awaits review',
        details: `License id: ${licenseId}`,
        command: 'licenses list',
      });
      return { licenseId };
    });
  },
);
