/** Writes to the `providers` row for other features. The caller holds the provider's lock. */
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';

export const DELETED_PROVIDER_NAME = 'Former professional';

export async function updateProvider(
  tx: Transaction,
  providerId: string,
  changes: Partial<Omit<Row<'providers'>, 'id'>>,
): Promise<void> {
  await tx.db.updateTable('providers').set(changes).where('id', '=', providerId).execute();
}

/** Past shifts keep pointing at the row, which no longer says who it was. */
export async function anonymizeProvider(tx: Transaction, providerId: string): Promise<void> {
  await updateProvider(tx, providerId, { fullName: DELETED_PROVIDER_NAME });
  await tx.db.deleteFrom('providerProfiles').where('providerId', '=', providerId).execute();
}
