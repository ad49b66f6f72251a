import { ApiError } from '@dental-shifts/domain/errors';
import pLimit from 'p-limit';

/** Each waiting conversion holds an upload of up to 10 MB. */
export const MAX_QUEUE_LENGTH = 20;

const queue = pLimit(1);

/** Runs `convert` once every earlier conversion has settled, so that only one decoded image is in use at a time. */
export async function enqueueConversion(convert: () => Promise<Buffer>): Promise<Buffer> {
  if (queue.activeCount + queue.pendingCount >= MAX_QUEUE_LENGTH)
    throw new ApiError('rateLimited', "We're processing a lot of photos. Try again in a minute.");
  return queue(convert);
}
