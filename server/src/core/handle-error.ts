import { ApiError, type ErrorCode } from '@dental-shifts/domain/errors';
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

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('tooLarge', 'That is too large to send.');
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalidInput', error.message);
  if (error instanceof DatabaseUnavailableError)
    return new ApiError('unavailable', 'The server is busy. Try again in a moment.');
  return new ApiError('internal', 'Something went wrong on our side. Try again.');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fieldErrors } = toApiError(error);
  const status = STATUS_BY_CODE[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  reply.code(status).send({ code, message, fieldErrors });
}
