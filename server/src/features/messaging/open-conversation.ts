import { sql } from 'kysely';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';

/** An application or a ping opens the conversation of its shift and provider, unless it exists. */
export async function openConversation(tx: Transaction, shift: Row<'shifts'>, providerId: string): Promise<void> {
  const isFirstOfSeries = sql<boolean>`NOT EXISTS (
    SELECT FROM conversations JOIN shifts ON shifts.id = conversations.shift_id
    WHERE shifts.series_id = ${shift.seriesId} AND conversations.provider_id = ${providerId}
  )`;
  await tx.db
    .insertInto('conversations')
    .values({
      shiftId: shift.id,
      officeId: shift.officeId,
      providerId,
      lastActivityAt: tx.now,
      isListed: isFirstOfSeries,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
