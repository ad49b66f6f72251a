import { z } from 'zod';
import { defineEndpoint, fileOutput } from '../endpoint';
import { createRequiredTextSchema, idSchema } from '../fields';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

export const uploadSchema = z.object({ id: z.string(), fileName: z.string(), contentType: z.string() });

export type Upload = z.infer<typeof uploadSchema>;

export const uploadsApi = {
  uploadFile: defineEndpoint({
    method: 'POST',
    path: '/uploads',
    summary: 'Upload a photo or PDF of at most 10 MB',
    access: 'accountOrGuest',
    isUpload: true,
    input: z.object({ fileName: createRequiredTextSchema(255, 'The file has no name.') }),
    output: uploadSchema,
  }),
  downloadFile: defineEndpoint({
    method: 'GET',
    path: '/uploads/:uploadId',
    summary: 'Download a file, as its owner or as staff',
    access: 'accountOrGuest',
    input: z.object({ uploadId: idSchema }),
    output: fileOutput,
  }),
};
