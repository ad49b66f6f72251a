import { ApiError } from '@dental-shifts/domain/errors';

/** Each waiting conversion holds an upload of up to 10 MB. */
export const MAX_QUEUE_LENGTH = 20;

let queueLength = 0;
let lastConversion: Promise<unknown> = Promise.resolve();

/** Runs `convert` once every earlier conversion has settled, so that only one decoded image is in use at a time. */
export async function enqueueConversion(convert: () => Promise<Buffer>): Promise<Buffer> {
  if (queueLength >= MAX_QUEUE_LENGTH)
    throw new ApiError('rateLimited', "We're processing a lot of photos. Try again in a minute.");

  queueLength++;
  const conversion = lastConversion.then(convert);
  lastConversion = Promise.allSettled([conversion]);
  try {
    return await conversion;
  } finally {
    queueLength--;
  }
}
