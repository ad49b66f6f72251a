import { RENEWAL_NOTICE_DAYS } from '@dental-shifts/domain/licenses/api';
import { addDays, formatDate } from '@dental-shifts/domain/local-date';
import { getStateName } from '@dental-shifts/domain/us-states';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../../core/context';
import type { DB } from '../../core/database-types';
import { defineSweep } from '../../core/jobs';
import { getDateInZone } from '../../geo/time-zones';
import { notifyUser } from '../notifications/notify';

/** Many licenses share an expiry date. The rest follow on the next runs. */
const MAX_LICENSES_PER_RUN = 1000;

/** A license is good through its expiry date, so it expires once that date has ended in every state. */
export function getExpiryCutoffDate(now: Date): string {
  return getDateInZone(now, 'Pacific/Honolulu');
}

/** A license that is being reviewed is skipped until the next run, which rules out a deadlock with the review. */
function selectVerifiedIds(tx: Transaction): SelectQueryBuilder<DB, 'licenses', { id: string }> {
  return tx.db
    .selectFrom('licenses')
    .select('id')
    .where('status', '=', 'verified')
    .limit(MAX_LICENSES_PER_RUN)
    .forNoKeyUpdate()
    .skipLocked();
}

export const expireLicenses = defineSweep('expire-licenses', ({ transact }) =>
  transact(async (tx) => {
    const dueIds = selectVerifiedIds(tx).where('expiresOn', '<', getExpiryCutoffDate(tx.now));
    const expired = await tx.db
      .updateTable('licenses')
      .set({ status: 'expired' })
      .where('id', 'in', dueIds)
      .returningAll()
      .execute();
    for (const { providerId, state } of expired) {
      await notifyUser(tx, providerId, {
        type: 'licenseExpired',
        title: `Your ${getStateName(state)} license has expired`,
        body: 'Update it to apply for shifts again.',
      });
    }
  }),
);

export const sendExpiryReminders = defineSweep('send-expiry-reminders', ({ transact }) =>
  transact(async (tx) => {
    const today = getExpiryCutoffDate(tx.now);
    const hasNoRenewalInReview = sql<boolean>`NOT EXISTS (
      SELECT FROM licenses AS renewal
      WHERE renewal.provider_id = licenses.provider_id AND renewal.state = licenses.state AND renewal.status = 'pending'
    )`;
    const dueIds = selectVerifiedIds(tx)
      .where((eb) => eb.between('expiresOn', today, addDays(today, RENEWAL_NOTICE_DAYS)))
      .where('expiryRemindedAt', 'is', null)
      .where(hasNoRenewalInReview);
    const expiring = await tx.db
      .updateTable('licenses')
      .set({ expiryRemindedAt: tx.now })
      .where('id', 'in', dueIds)
      .returningAll()
      .$narrowType<{ expiresOn: NotNull }>()
      .execute();
    for (const { providerId, state, expiresOn } of expiring) {
      await notifyUser(tx, providerId, {
        type: 'licenseExpiring',
        title: `Your ${getStateName(state)} license expires on ${formatDate(expiresOn, 'monthDay')}`,
        body: 'Send us the renewed one to keep working without a gap.',
      });
    }
  }),
);
