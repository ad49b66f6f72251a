import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database';
import type { DB } from '../../core/database-types';

/** Every statement that waits for several bell items locks them by user id, so that no two of them deadlock. */
export function selectLockedNotificationIds(db: Database): SelectQueryBuilder<DB, 'notifications', { id: string }> {
  return db.selectFrom('notifications').select('id').orderBy('userId').forUpdate();
}
