import { ACTIVE_APPLICATION_STATUSES } from '@dental-shifts/domain/applications/application-status';
import { sql } from 'kysely';
import { lockApplications } from '../../access/locks';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { buildEndApplications } from './end-applications';
import { notifyApplicants } from './notify-applicants';

/** After an edit that changed what the applicants agreed to. */
export async function withdrawApplicationsAfterEdit(tx: Transaction, shift: Row<'shifts'>): Promise<void> {
  await lockApplications(tx, [shift.id]);
  const withdrawn = await buildEndApplications(tx, 'shiftChanged').where('shiftId', '=', shift.id).execute();
  const providerIds = withdrawn.map(({ providerId }) => providerId);
  await notifyApplicants(tx, shift, providerIds, {
    type: 'shiftChanged',
    title: 'A shift changed. Apply again if it still suits you',
  });
}

/** Lifts every offer below the shift's new rate. A counter that now equals the posted terms is no longer a counter. */
export async function liftApplicationRates(tx: Transaction, shift: Row<'shifts'>): Promise<void> {
  await lockApplications(tx, [shift.id]);
  const lifted = await tx.db
    .updateTable('applications')
    .set({
      rateCents: shift.rateCents,
      status: sql`CASE WHEN start_time = ${shift.startTime} AND end_time = ${shift.endTime} THEN 'pending' ELSE status END`,
    })
    .where('shiftId', '=', shift.id)
    .where('status', 'in', ACTIVE_APPLICATION_STATUSES)
    .where('rateCents', '<=', shift.rateCents)
    .returning('providerId')
    .execute();
  const providerIds = lifted.map(({ providerId }) => providerId);
  await notifyApplicants(tx, shift, providerIds, {
    type: 'shiftChanged',
    title: 'The rate went up on a shift you applied for',
  });
}
