import type { Transaction } from '../../core/context';
import { selectLockedNotificationIds } from './lock-notifications';

/** Deletes the user's own bell items, and other people's items that name the user. */
export async function eraseNotifications(tx: Transaction, userId: string): Promise<void> {
  const erasedIds = selectLockedNotificationIds(tx.db).where((eb) => eb.or({ userId, namedUserId: userId }));
  await tx.db.deleteFrom('notifications').where('id', 'in', erasedIds).execute();
}
