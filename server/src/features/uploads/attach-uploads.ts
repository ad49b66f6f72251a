import { createFieldError } from '@dental-shifts/domain/errors';
import { sql } from 'kysely';
import { isOwnedBy, type Owner } from '../../access/requester';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';

/** Claims the owner's unattached uploads for one document or message. */
export async function attachUploads(tx: Transaction, owner: Owner, uploadIds: string[]): Promise<Row<'uploads'>[]> {
  const attached = await tx.db
    .updateTable('uploads')
    .set({ attachedAt: tx.now })
    .where('id', '=', sql<string>`ANY(${uploadIds})`)
    .where(isOwnedBy(owner))
    .where('attachedAt', 'is', null)
    .returningAll()
    .execute();
  if (attached.length !== uploadIds.length)
    throw createFieldError('uploadIds', 'A file is no longer available. Remove it and add it again.');
  return attached;
}

export async function transferUploads(
  tx: Transaction,
  uploadIds: string[],
  { ownerUserId = null, guestTokenHash = null }: Owner,
): Promise<void> {
  await tx.db
    .updateTable('uploads')
    .set({ ownerUserId, guestTokenHash })
    .where('id', '=', sql<string>`ANY(${uploadIds})`)
    .execute();
}
