import { createFieldError } from '@dental-shifts/domain/errors';
import { sql } from 'kysely';
import type { Transaction } from '../../core/context';

/** Claims the user's unattached uploads for one document or message. */
export async function attachUploads(tx: Transaction, ownerUserId: string, uploadIds: string[]): Promise<void> {
  const attached = await tx.db
    .updateTable('uploads')
    .set({ attachedAt: tx.now })
    .where('id', '=', sql<string>`ANY(${uploadIds})`)
    .where('ownerUserId', '=', ownerUserId)
    .where('attachedAt', 'is', null)
    .returning('id')
    .execute();
  if (attached.length !== uploadIds.length)
    throw createFieldError('uploadIds', 'A file is no longer available. Remove it and add it again.');
}
