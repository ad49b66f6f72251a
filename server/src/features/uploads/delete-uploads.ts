import { DAY_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import { sql, type Expression } from 'kysely';
import type { Transaction } from '../../core/context';
import { defineJob, defineSweep, enqueueJob } from '../../core/jobs';

export const deleteFile = defineJob<{ uploadId: string }>('delete-file', ({ services }, { uploadId }) =>
  services.fileStore.deleteFile(uploadId),
);

/** Deletes the rows that match `condition` now, and their files after the transaction commits. */
export async function deleteUploads(tx: Transaction, condition: Expression<boolean>): Promise<void> {
  const deleted = await tx.db.deleteFrom('uploads').where(condition).returning('id').execute();
  for (const { id } of deleted) await enqueueJob(tx, deleteFile, { uploadId: id });
}

/** Files from forms that were never submitted. */
export const purgeUnattachedUploads = defineSweep('purge-unattached-uploads', ({ transact }) =>
  transact((tx) => {
    const expiredIds = tx.db
      .selectFrom('uploads')
      .select('id')
      .where('attachedAt', 'is', null)
      .where('createdAt', '<', addMilliseconds(tx.now, -DAY_MS))
      .forUpdate()
      .skipLocked();
    return deleteUploads(tx, sql`id IN ${expiredIds}`);
  }),
);
