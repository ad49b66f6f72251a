import { createNotFoundError } from '@dental-shifts/domain/errors';
import { uploadsApi } from '@dental-shifts/domain/uploads/api';
import { isReadableBy } from '../../access/requester';
import { defineRoute } from '../../core/route';

export const downloadFile = defineRoute(uploadsApi.downloadFile, async (context, { uploadId }) => {
  const upload = await context.db
    .selectFrom('uploads')
    .selectAll()
    .where('id', '=', uploadId)
    .where(isReadableBy(context))
    .executeTakeFirstOrThrow(() => createNotFoundError('file'));
  return { ...upload, content: await context.services.fileStore.readFile(upload.id) };
});
