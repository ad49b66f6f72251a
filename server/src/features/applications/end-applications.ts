import {
  ACTIVE_APPLICATION_STATUSES,
  type ApplicationEndReason,
} from '@dental-shifts/domain/applications/application-status';
import type { UpdateQueryBuilder } from 'kysely';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import type { DB } from '../../core/database-types';

type ApplicationUpdate = UpdateQueryBuilder<DB, 'applications', 'applications', Row<'applications'>>;

/** An update that declines or withdraws unanswered applications. The caller adds which, and executes it. */
export function buildEndApplications(tx: Transaction, endReason: ApplicationEndReason): ApplicationUpdate {
  const status = endReason === 'officeDeclined' || endReason === 'shiftFilled' ? 'declined' : 'withdrawn';
  return tx.db
    .updateTable('applications')
    .set({ status, endReason })
    .where('status', 'in', ACTIVE_APPLICATION_STATUSES)
    .returningAll();
}
