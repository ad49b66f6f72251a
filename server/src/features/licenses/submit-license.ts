import { DAY_MS } from '@dental-shifts/domain/duration';
import { createFieldError } from '@dental-shifts/domain/errors';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { lockProvider } from '../../access/providers';
import type { Row } from '../../core/database';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { queueStaffMail } from '../notifications/queue-mail';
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

export const submitLicense = defineRoute(
  licensesApi.submitLicense,
  async (context, { uploadIds, identity, ...submission }) => {
    const providerId = context.actor.userId;
    await enforceRateLimit(context, SUBMISSIONS_PER_USER, providerId);

    return context.transact(async (tx) => {
      const provider = await lockProvider(tx, providerId);
      const { role, fullName } = identity ?? provider;
      const changesIdentity = role !== provider.role || fullName !== provider.fullName;
      assertLicenseComplete({ ...submission, role }, tx.now);

      await tx.db
        .updateTable('licenses')
        .set({ status: 'superseded' })
        .where('providerId', '=', providerId)
        .where('state', '=', submission.state)
        .where('status', 'in', ['pending', 'rejected'])
        .execute();
      const { id: licenseId } = await tx.db
        .insertInto('licenses')
        .values({ ...submission, providerId, role, fullName, changesIdentity, submittedAt: tx.now })
        .returning('id')
        .executeTakeFirstOrThrow();
      await insertDocuments(tx, { providerId, licenseId, kind: 'license', expiresOn: submission.expiresOn }, uploadIds);
      await queueStaffMail(tx, { subject: 'A license awaits review', text: `License id: ${licenseId}\n` });
      return { licenseId };
    });
  },
);
