import { sql } from 'kysely';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { describeShift } from '../../views/describe-shift';
import { selectReachableProviders } from '../../views/provider-conditions';
import { notifyUsers, type NewNotification } from '../notifications/notify';

/** An application outlives a block, so this skips the applicants whom the office can no longer reach. */
export async function notifyApplicants(
  tx: Transaction,
  shift: Row<'shifts'>,
  providerIds: string[],
  { type, title }: Pick<NewNotification, 'type' | 'title'>,
): Promise<void> {
  if (providerIds.length === 0) return;
  const recipients = selectReachableProviders(tx.db, shift.officeId)
    .select('providers.id as userId')
    .where('providers.id', '=', sql<string>`ANY(${providerIds})`);
  await notifyUsers(tx, recipients, { type, title, body: describeShift(shift), shift });
}
