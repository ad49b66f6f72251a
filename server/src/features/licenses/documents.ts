import { ApiError, createNotFoundError } from '@dental-shifts/domain/errors';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { sql } from 'kysely';
import { lockProvider } from '../../access/providers';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { defineRoute } from '../../core/route';
import { attachUploads } from '../uploads/attach-uploads';
import { deleteUploads } from '../uploads/delete-uploads';

const MAX_DOCUMENT_COUNT = 20;

/** One document per upload. */
export async function insertDocuments(
  tx: Transaction,
  document: Omit<Row<'documents'>, 'id' | 'uploadId'>,
  uploadIds: string[],
): Promise<void> {
  await attachUploads(tx, { ownerUserId: document.providerId }, uploadIds);
  await tx.db
    .insertInto('documents')
    .values(uploadIds.map((uploadId) => ({ ...document, uploadId })))
    .execute();
}

export const addDocuments = defineRoute(licensesApi.addDocuments, ({ actor, transact }, { uploadIds, ...document }) =>
  transact(async (tx) => {
    const { id: providerId } = await lockProvider(tx, actor.userId);
    const existing = await tx.db
      .selectFrom('documents')
      .select('id')
      .where('providerId', '=', providerId)
      .where('licenseId', 'is', null)
      .execute();
    if (existing.length + uploadIds.length > MAX_DOCUMENT_COUNT)
      throw new ApiError('conflict', `You can keep at most ${MAX_DOCUMENT_COUNT} documents. Delete one first.`);
    await insertDocuments(tx, { ...document, providerId, licenseId: null }, uploadIds);
  }),
);

export const deleteDocument = defineRoute(licensesApi.deleteDocument, ({ actor, transact }, { documentId }) =>
  transact(async (tx) => {
    const { uploadId } = await tx.db
      .deleteFrom('documents')
      .where('id', '=', documentId)
      .where('providerId', '=', actor.userId)
      .where('licenseId', 'is', null)
      .returning('uploadId')
      .executeTakeFirstOrThrow(() => createNotFoundError('document'));
    await deleteUploads(tx, sql`id = ${uploadId}`);
  }),
);

/** The caller deletes the provider's uploads afterwards. */
export async function eraseCredentials(tx: Transaction, providerId: string): Promise<void> {
  await tx.db.deleteFrom('documents').where('providerId', '=', providerId).execute();
  await tx.db.deleteFrom('licenses').where('providerId', '=', providerId).execute();
}
