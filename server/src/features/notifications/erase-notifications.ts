import type { Transaction } from '../../core/context';

/** Deletes the user's own bell items, and other people's items that name the user. */
export async function eraseNotifications(tx: Transaction, userId: string): Promise<void> {
  await tx.db
    .deleteFrom('notifications')
    .where((eb) => eb.or({ userId, namedUserId: userId }))
    .execute();
}
