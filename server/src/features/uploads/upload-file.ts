import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@dental-shifts/domain/duration';
import { uploadsApi } from '@dental-shifts/domain/uploads/api';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { sanitizeFile } from './sanitize-file';

const UPLOADS_PER_USER: RateLimit = { name: 'uploads-per-user', maxCount: 60, windowMs: HOUR_MS };

export const uploadFile = defineRoute(uploadsApi.uploadFile, async (context, input) => {
  const { actor, services } = context;
  await enforceRateLimit(context, UPLOADS_PER_USER, actor.userId);
  const { fileName, contentType, content } = await sanitizeFile(context.uploadContent, input.fileName);

  // The row comes first, so that no stored file is ever without one. A retry gets the same id and rewrites the file.
  const id = await context.transact(async (tx) => {
    const upload = {
      id: randomUUID(),
      ownerUserId: actor.userId,
      fileName,
      contentType,
      byteCount: content.length,
      createdAt: tx.now,
    };
    await tx.db.insertInto('uploads').values(upload).execute();
    return upload.id;
  });
  await services.fileStore.writeFile(id, content);
  return { id, fileName, contentType };
});
