import { ApiError } from '@dental-shifts/domain/errors';
import { MAX_UPLOAD_BYTES, uploadsApi, type Upload } from '@dental-shifts/domain/uploads/api';
import { randomUUID } from 'expo-crypto';
import { callApi } from '../../core/api';
import type { PickedFile } from '../../platform/types';

/** Rejects with a message that names the file. */
export async function uploadFile(
  { name, content }: PickedFile,
  { isImageOnly }: { isImageOnly: boolean },
): Promise<Upload> {
  if (content.size > MAX_UPLOAD_BYTES) throw new ApiError('tooLarge', `“${name}” is larger than 10 MB.`);

  const upload = await callApi(uploadsApi.uploadFile, { fileName: name }, { content, requestId: randomUUID() }).catch(
    (error: unknown) => {
      const { message } = error as Error;
      throw new Error(message.includes(name) ? message : `“${name}” wasn't added. ${message}`, { cause: error });
    },
  );
  if (isImageOnly && !upload.contentType.startsWith('image/'))
    throw new ApiError('invalidInput', `“${name}” isn't an image.`);
  return upload;
}
