import { z } from 'zod';

export const errorBodySchema = z.object({
  code: z.enum([
    'invalidInput',
    'unauthenticated',
    'forbidden',
    'notFound',
    'conflict',
    'expired',
    'tooLarge',
    'rateLimited',
    'internal',
    'unavailable',
  ]),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()),
});

export type ErrorCode = z.infer<typeof errorBodySchema>['code'];

/** Messages by input path, such as `address.zip`. */
export type FieldErrors = Record<string, string>;

/** A failure whose message is written for the user, and which the app shows verbatim. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fieldErrors: FieldErrors;

  constructor(code: ErrorCode, message: string, fieldErrors: FieldErrors = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export function createFieldError(path: string, message: string): ApiError {
  return new ApiError('invalidInput', message, { [path]: message });
}

/** Also the response for a row that exists but belongs to someone else, so that ids cannot be probed. */
export function createNotFoundError(noun: string): ApiError {
  return new ApiError('notFound', `We couldn't find that ${noun}.`);
}

/** A long array of invalid items would otherwise produce a response many times the size of its request. */
const MAX_FIELD_ERROR_COUNT = 100;

/** Keeps the first message for each path. */
export function collectFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues.slice(0, MAX_FIELD_ERROR_COUNT)) fieldErrors[issue.path.join('.')] ??= issue.message;
  return fieldErrors;
}
