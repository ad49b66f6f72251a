import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';

/** An application or a ping opens the conversation of its shift and provider, unless it exists. */
export async function openConversation(tx: Transaction, shift: Row<'shifts'>, providerId: string): Promise<void> {
  await tx.db
    .insertInto('conversations')
    .values({ shiftId: shift.id, officeId: shift.officeId, providerId, lastActivityAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
