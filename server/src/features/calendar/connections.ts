import type { Database, Row } from '../../core/database';

export function findConnection(db: Database, providerId: string): Promise<Row<'calendarConnections'> | undefined> {
  return db.selectFrom('calendarConnections').selectAll().where('providerId', '=', providerId).executeTakeFirst();
}

/** Returns undefined also while a disconnect is in progress. */
export async function findActiveConnection(
  db: Database,
  providerId: string,
): Promise<Row<'calendarConnections'> | undefined> {
  const connection = await findConnection(db, providerId);
  return connection?.isDisconnecting ? undefined : connection;
}
