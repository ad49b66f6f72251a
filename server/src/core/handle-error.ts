import { ApiError, type ErrorCode } from '@dental-shifts/domain/errors';
import { MAX_UPLOAD_BYTES, uploadsApi } from '@dental-shifts/domain/uploads/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailableError } from './database-errors';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalidInput: 400,
  unauthenticated: 401,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  expired: 410,
  tooLarge: 413,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
};

function createTooLargeError(request: FastifyRequest): ApiError {
  const upload = uploadsApi.uploadFile.input.safeParse(request.query);
  if (!upload.success) return new ApiError('tooLarge', 'That is too large to send.');
  return new ApiError('tooLarge', `“${upload.data.fileName}” is larger than ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`);
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return createTooLargeError(request);
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalidInput', error.message);
  if (error instanceof DatabaseUnavailableError)
    return new ApiError('unavailable', 'The server is busy. Try again in a moment.');
  return new ApiError('internal', 'Something went wrong on our side. Try again.');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fieldErrors } = toApiError(error, request);
  const status = STATUS_BY_CODE[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  // Fastify would close the connection, and a client that is still sending would get a reset instead of the message.
  if (code === 'tooLarge') reply.removeHeader('connection');
  reply.code(status).send({ code, message, fieldErrors });
}
