import type { Database, Row } from '../../core/database';

export function findConnection(db: Database, providerId: string): Promise<Row<'calendarConnections'> | undefined> {
  return db.selectFrom('calendarConnections').selectAll().where('providerId', '=', providerId).executeTakeFirst();
}
