import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@dental-shifts/domain/duration';
import { uploadsApi } from '@dental-shifts/domain/uploads/api';
import { getRequester } from '../../access/requester';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { sanitizeFile } from './sanitize-file';

const UPLOADS_PER_REQUESTER: RateLimit = { name: 'uploads-per-requester', maxCount: 60, windowMs: HOUR_MS };

export const uploadFile = defineRoute(uploadsApi.uploadFile, async (context, input) => {
  const { actor, services } = context;
  await enforceRateLimit(context, UPLOADS_PER_REQUESTER, actor?.userId ?? context.clientIp);
  const { fileName, contentType, content } = await sanitizeFile(context.uploadContent, input.fileName);

  // The row comes first, so that no stored file is ever without one. A retry gets the same id and rewrites the file.
  const id = await context.transact(async (tx) => {
    const upload = { id: randomUUID(), ...getRequester(context), fileName, contentType, createdAt: tx.now };
    await tx.db.insertInto('uploads').values(upload).execute();
    return upload.id;
  });
  await services.fileStore.writeFile(id, content);
  return { id, fileName, contentType };
});
