import { createNotFoundError } from '@dental-shifts/domain/errors';
import { uploadsApi } from '@dental-shifts/domain/uploads/api';
import { defineRoute } from '../../core/route';

export const downloadFile = defineRoute(uploadsApi.downloadFile, async ({ db, actor, services }, { uploadId }) => {
  const upload = await db.selectFrom('uploads').selectAll().where('id', '=', uploadId).executeTakeFirst();
  if (!upload || (upload.ownerUserId !== actor.userId && actor.kind !== 'staff')) throw createNotFoundError('file');
  return { ...upload, content: await services.fileStore.readFile(upload.id) };
});
