import { ApiError } from '@dental-shifts/domain/errors';
import { isSameOffer, pickOffer, type Offer } from '@dental-shifts/domain/shifts/terms';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { openConversation } from '../messaging/open-conversation';
import { markPingApplied } from '../pings/resolve-pings';

/** Stores the provider's offer in place of any earlier one. The caller holds the provider's and the shift's locks. */
export async function saveApplication(
  tx: Transaction,
  shift: Row<'shifts'>,
  providerId: string,
  offer: Offer,
): Promise<Row<'applications'>> {
  const status = isSameOffer(offer, shift) ? 'pending' : 'countered';
  const values = { ...pickOffer(offer), status, endReason: null, appliedAt: tx.now } as const;
  const application = await tx.db
    .insertInto('applications')
    .values({ shiftId: shift.id, providerId, ...values })
    .onConflict((conflict) =>
      conflict
        .columns(['shiftId', 'providerId'])
        .doUpdateSet(values)
        .where('applications.endReason', 'is distinct from', 'officeDeclined'),
    )
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ApiError('conflict', 'The office has declined your application for this shift.'),
    );

  await openConversation(tx, shift, providerId);
  await markPingApplied(tx, shift.id, providerId);
  return application;
}
